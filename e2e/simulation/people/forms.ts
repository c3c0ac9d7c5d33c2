import { confirmHandedOver } from '../../../src/store/commands/books';
import { startShift, submitSettlement } from '../../../src/store/commands/day';
import { newSubjectId } from '../../../src/store/commands/enqueue';
import { deleteExpense, saveExpense } from '../../../src/store/commands/expenses';
import { discardAction } from '../../../src/store/commands/pending';
import { EXPENSE_CATEGORIES } from '../../../src/utils/domain/model';
import { needsNewPhoto, type Action } from '../../../src/utils/domain/queue/action';
import { isApplied, SAME_PHOTO } from '../ledger/entry';
import { fillOutcome } from './doorstep';
import type { Hands } from './hands';

export const openDay = (hands: Hands) => hands.save({ kind: 'opening' }, startShift());

export async function fillExpense(hands: Hands, existingId?: string, mayKeepReceipt = true) {
  const { random } = hands;
  const expenseId = existingId ?? hands.tap(newSubjectId());
  const keeps = existingId !== undefined && mayKeepReceipt && random.chance(0.6);
  const photo = !keeps && random.chance(0.35) ? await hands.takePhoto() : null;
  await hands.linger();

  const report = { category: random.oneOf(EXPENSE_CATEGORIES), amount: random.between(1, 4000) };
  await hands.save(
    {
      kind: 'expense',
      expenseId,
      amount: report.amount,
      photo: keeps ? SAME_PHOTO : (photo?.capture ?? null),
    },
    saveExpense(expenseId, report, keeps ? 'unchanged' : photo ? { photoId: photo.id } : 'none'),
  );
}

export async function removeExpense(hands: Hands, expenseId: string) {
  await hands.linger();
  await hands.save({ kind: 'deletion', expenseId }, deleteExpense(expenseId));
}

/** The day that the app asks about and that the courier remembers having settled. */
export const settledDayInDoubt = ({ screen, stage }: Hands) =>
  screen.pastDays.find(
    ({ isInDoubt, officeId }) => isInDoubt && stage.platform.daysByName.get(officeId)?.settlement,
  );

export async function answerDoubt(hands: Hands) {
  const day = settledDayInDoubt(hands);
  if (!day) return;
  hands.note(`says that day ${day.officeId} was settled`);
  await hands.tapAndWait(confirmHandedOver(day.id));
}

/** After a midnight both phones may have a day to settle, so the courier lets one finish first. */
const awaitsOtherPhone = ({ ledger, view, stage }: Hands) =>
  stage.plot.midnight !== null &&
  ledger
    .ofKind('settlement')
    .some((one) => !view.knows(one) && (isApplied(one) || !(one.givenUp || one.refusals.size > 0)));

export async function reviewAndSettle(hands: Hands) {
  if (awaitsOtherPhone(hands)) return void (await hands.catchUp());
  hands.openSettlement();
  await hands.linger();
  const { sums, figure, expenses, payouts, queue, day } = hands.screen;
  if (settledDayInDoubt(hands)) return answerDoubt(hands);
  if (!sums || figure === null || queue.length > 0 || day?.state !== 'open') return;

  const deductions = [...expenses, ...(payouts ?? [])];
  await hands.linger();
  hands.stage.faults.temptFate();
  await hands.save({ kind: 'settlement', figure, deductions }, submitSettlement(sums));
}

/** Opens the form of a refused action again. */
export function correct(hands: Hands, action: Action) {
  hands.note(`corrects ${action.id}`);
  switch (action.kind) {
    case 'recordOutcome': {
      const { photoId: id, payload, parcel } = action;
      const refused = hands.ledger.find(action.id);
      const [capture] = refused?.photos ?? [];
      const kept =
        id && capture && !needsNewPhoto(action) ? hands.hold({ id, capture }) : undefined;
      return fillOutcome(
        hands,
        [{ ...parcel, id: payload.shipmentId }],
        refused && { refused, kept },
      );
    }
    case 'addExpense':
    case 'editExpense':
      return fillExpense(hands, action.payload.id, !needsNewPhoto(action));
    case 'deleteExpense':
      return removeExpense(hands, action.payload.id);
    case 'openDay':
      return openDay(hands);
    case 'settle':
      return reviewAndSettle(hands);
    default:
      throw new Error(`A courier has no form for ${action.kind}`);
  }
}

/** Discarding a new expense also gives up the changes that wait behind it. */
export async function discard(hands: Hands, { id, kind }: Action) {
  await hands.linger();
  const entry = hands.ledger.find(id);
  const isListed = (one: { id: string }) => hands.screen.queue.some((other) => other.id === one.id);
  if (!entry) return;
  const doomed = (kind === 'addExpense' ? hands.ledger.onTopicOf(entry) : [entry]).filter(isListed);
  hands.note(`discards ${id}`);
  for (const one of doomed) one.isDiscarding = true;
  await hands.tapAndWait(discardAction(id));
  hands.stage.audit.check();
  for (const one of doomed) one.isDiscarding = false;
}
