import type { Expense } from '../../model.ts';
import { isDropped, isExpenseAction, isQueued, type ExpenseAction } from '../../queue/action.ts';
import type { Draft } from '../books.ts';
import { groupBy } from '../../lists.ts';
import { type Journal } from '../journal.ts';
import { BRIEF_PATIENCE_MS, confirm, isLost, resend } from './resend.ts';

/** Whether this action leaves the expense as the platform lists it. Undefined is no expense. */
function matches(action: ExpenseAction | undefined, listed: Expense | undefined) {
  const entered = action?.kind === 'deleteExpense' ? undefined : action?.payload;
  if (!entered || !listed) return !entered && !listed;
  return (
    entered.amount === listed.amount &&
    entered.category === listed.category &&
    (entered.note ?? '') === (listed.note ?? '')
  );
}

/** By expense, all that was done to it in this day. */
const expenseVersions = (journal: Journal, dayId: string | undefined) =>
  groupBy(
    journal.actions.filter(isExpenseAction).filter((one) => journal.dayIdOf(one) === dayId),
    ({ payload }) => payload.id,
  );

const lastStanding = (versions: readonly ExpenseAction[]) =>
  versions.filter((one) => !isDropped(one)).pop();

/** This phone's last changes of the day's expenses that the list does not show. */
export const unlistedExpenses = (journal: Journal, dayId: string, list: Expense[] | undefined) =>
  [...expenseVersions(journal, dayId)].flatMap(([id, versions]) => {
    const last = lastStanding(versions);
    const listed = list?.find((expense) => expense.id === id);
    return last && !last.adopted && !(list && matches(last, listed)) ? last : [];
  });

/** Merges the open day's listed expenses by id, and says whether any is still awaited. */
export function mergeExpenses(draft: Draft, list: Expense[], isClosed: boolean): boolean {
  const byId = expenseVersions(draft.journal, draft.journal.openDayId);
  const listedById = new Map(list.map((expense) => [expense.id, expense]));
  let isAwaiting = false;

  for (const id of new Set([...byId.keys(), ...listedById.keys()])) {
    const [versions, listed] = [byId.get(id) ?? [], listedById.get(id)];
    if (versions.some(isQueued)) continue;
    const last = lastStanding(versions);
    if (matches(last, listed)) {
      if (last) confirm(draft, last);
      continue;
    }
    // A discarded change had arrived, and only its answer was lost.
    const arrived = versions
      .filter((one) => one.state === 'discarded' && one.seq > (last?.seq ?? 0))
      .find((one) => matches(one, listed));
    if (arrived) {
      confirm(draft, arrived);
      continue;
    }
    // A version that this phone has never seen is another phone's edit, and no sign of lag.
    const isBehind = !listed || versions.some((one) => matches(one, listed));
    const patienceMs = isClosed ? 0 : BRIEF_PATIENCE_MS;
    if (last && !last.adopted && isBehind && !isLost(draft, last, patienceMs)) {
      resend(draft, last);
      isAwaiting = true;
    } else if (listed) {
      const hasSameReceipt = last?.photoUrl !== undefined && last.photoUrl === listed.receiptUrl;
      const receipt = hasSameReceipt ? { photoId: last.photoId } : {};
      const edit = { kind: 'editExpense', payload: listed, ...receipt } as const;
      draft.adopt(draft.newId(), edit, { photoUrl: listed.receiptUrl ?? undefined });
    } else if (last) {
      draft.adopt(draft.newId(), { kind: 'deleteExpense', payload: last.payload });
    }
  }
  return isAwaiting;
}
