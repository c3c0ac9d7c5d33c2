import type { Settlement, WorkDay } from '../../model.ts';
import {
  isAccepted,
  isExpenseAction,
  isQueued,
  isUnanswered,
  type Action,
} from '../../queue/action.ts';
import { subjectOf } from '../../queue/kinds.ts';
import { sendable } from '../../queue/order.ts';
import { REQUEUED } from '../../queue/retry.ts';
import { isLater, localDate } from '../../time.ts';
import type { Draft } from '../books.ts';
import { cashIn, sameTotals, sumsIn } from '../cash.ts';
import { sumsOf } from '../day.ts';
import { endDay, endingBy, ifDifferent, stateOf, type Ending } from '../endDay.ts';
import type { Journal, Opening } from '../journal.ts';
import { unlistedExpenses } from './expenses.ts';
import { settlementOf, showsDay, workOf, type Reading } from './reading.ts';
import { lostReopenings } from './reopenings.ts';
import { confirm, refusalsSince, resend } from './resend.ts';

const MINUTE_MS = 60_000;

/** A day that was closed before its last minute was closed by a settlement, and not by midnight. */
const closedWithinItsDate = ({ date, closedAt }: WorkDay, now: number) =>
  localDate((closedAt ? Date.parse(closedAt) : now) + MINUTE_MS) <= date;

/** A change to an earlier day's expense is refused because that day is closed, not this one. */
const changesEarlierExpense = ({ actions, isCurrent }: Journal, action: Action) =>
  isExpenseAction(action) &&
  actions.some((one) => subjectOf(one) === subjectOf(action) && !isCurrent(one));

/** Whether the platform's refusals show that it will never settle this day, and in which way. */
function refusedForGood(journal: Journal, opening: Opening) {
  if (!opening.resent || isQueued(opening)) return undefined;
  const isClosed = journal.actions
    .filter((one) => journal.isCurrent(one) && one.lastError === 'dayClosed')
    .some((one) => one.state !== 'discarded' && !changesEarlierExpense(journal, one));
  if (isClosed) return 'closed';
  const [latest, before] = refusalsSince(journal, opening).reverse();
  const isRepeated = latest && before && sameTotals(latest.payload, before.payload);
  return latest?.lastError === 'notFound' || isRepeated ? 'refused' : undefined;
}

/** How the open day has ended, if the platform shows no settlement for it and yet it is over. */
function stateWithoutSettlement(draft: Draft, opening: Opening, reading: Reading) {
  const { day, settlements } = reading;
  if (!day || (day.offers.includes('settlements') && !settlements)) return undefined;
  const current = day.workDay;
  if (current && showsDay(reading, draft.journal.openDayId)) {
    if (current.state !== 'closed') return undefined;
    if (day.work) return 'lapsed';
    return closedWithinItsDate(current, draft.now) ? 'settledElsewhere' : 'inDoubt';
  }

  // A courier has one open day per date, so a later day of the same date follows a settlement.
  const isSucceeded =
    !settlements &&
    opening.resent &&
    current?.date === opening.payload.date &&
    isLater(current.openedAt, opening.payload.openedAt) &&
    !draft.history.days.some(({ workDayId }) => workDayId === current.id);
  if (isSucceeded) return 'settledElsewhere';

  const verdict = refusedForGood(draft.journal, opening);
  return verdict && (verdict === 'closed' && !settlements ? 'inDoubt' : 'lapsed');
}

/** Sends the open day's cash again where no list shows whether the platform has it. */
function verify(draft: Draft, dayId: string, reading: Reading) {
  const { journal } = draft;
  const deliveries = journal.outcomes.filter(
    (one) => journal.isCurrent(one) && cashIn(one.payload) > 0,
  );
  const expenses = unlistedExpenses(journal, dayId, undefined);
  const reopenings = lostReopenings(journal, dayId, reading);
  for (const action of [...deliveries, ...expenses, ...reopenings]) resend(draft, action);
}

/**
 * Another phone's settlement handed over this cash as "not accepted". A delivery that waits here to
 * be resent must then stay out of the takings, or the cash would count twice.
 */
function markCarriedAsMissing(draft: Draft, { unacceptedCash }: Settlement) {
  for (const outcome of draft.journal.outcomes.filter(isQueued).filter(isAccepted)) {
    const isCarried = unacceptedCash.some((one) => one.shipmentId === outcome.payload.shipmentId);
    if (isCarried) draft.update(outcome, { missing: true });
  }
}

function endingWith(draft: Draft, settlement: Settlement): Ending {
  const own = draft.journal.settlements.find(({ id }) => id === settlement.id);
  const state = stateOf(settlement);
  if (!own) {
    markCarriedAsMissing(draft, settlement);
    draft.adopt(settlement.id, { kind: 'settle', payload: settlement });
    return { id: settlement.id, state, sums: sumsIn(settlement) };
  }
  confirm(draft, own);
  return { ...endingBy(own), state, officeTotals: ifDifferent(settlement, sumsIn(own.payload)) };
}

/** A platform that lists no work books a late delivery to the next day, or else to none. */
function moveLateArrivals(draft: Draft, current: WorkDay, route: Reading['route']) {
  const { journal } = draft;
  const isNext = current.id !== journal.openDayId;
  if (isNext && draft.history.days.some(({ workDayId }) => workDayId === current.id)) return;
  const endedAt = isNext ? current.openedAt : (current.closedAt ?? undefined);
  for (const outcome of journal.outcomes.filter(journal.isCurrent).filter(isAccepted)) {
    const arrivedAt = route?.get(outcome.payload.shipmentId)?.updatedAt;
    if (cashIn(outcome.payload) === 0 || !isLater(arrivedAt, endedAt)) continue;
    draft.update(outcome, isNext ? { officeDayId: current.id } : { missing: true });
  }
}

/** Ends the open day if the platform shows that it is over. */
export function followEnding(draft: Draft, reading: Reading) {
  const { opening, openDayId } = draft.journal;
  if (!opening || !openDayId) return;
  const settlement = settlementOf(reading, openDayId);
  const state = settlement ? undefined : stateWithoutSettlement(draft, opening, reading);

  if (!workOf(reading, openDayId)) {
    const { takings, expensesTotal } = sumsOf(draft.deriveDay(), draft.history);
    const isInDispute = settlement
      ? settlement.takings !== takings || settlement.expensesTotal !== expensesTotal
      : refusalsSince(draft.journal, opening).length > 0;
    if (isInDispute) verify(draft, openDayId, reading);
    // The settlement's takings are higher, so deliveries that seemed lost had arrived.
    if (settlement && settlement.takings > takings) {
      for (const one of draft.journal.outcomes.filter(draft.journal.isCurrent)) {
        if (one.state === 'acknowledged') draft.update(one, { missing: undefined });
      }
    }
  }
  // Work with no answer yet may turn out to be in the day, or too late for it.
  const { actions, isCurrent } = draft.journal;
  const unanswered = sendable(actions.filter(isQueued)).filter(isCurrent);
  if (unanswered.some(({ id }) => id !== settlement?.id)) return;
  if (settlement) return endDay(draft, endingWith(draft, settlement));
  if (!state) return;

  // A discarded settlement may have arrived and closed the day. Resending it finds out.
  const discarded = draft.journal.settlements.find((one) => isCurrent(one) && isUnanswered(one));
  if (discarded && state !== 'lapsed') return draft.update(discarded, REQUEUED);
  const bare = !reading.day?.work && reading.day?.workDay;
  if (bare && !reading.route) return;
  if (bare) moveLateArrivals(draft, bare, reading.route);
  endDay(draft, { state });
}
