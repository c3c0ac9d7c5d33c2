import type { Cents, Settlement, Totals } from '../model.ts';
import { sumOf } from '../money.ts';
import { isAccepted, isUnanswered, type Action, type OutcomeAction } from '../queue/action.ts';
import { isoTime } from '../time.ts';
import type { Draft } from './books.ts';
import { cashIn, sameTotals, sumsIn, wireTotals, type Sums } from './cash.ts';
import { afterDayEnd, expenseChange } from './changes.ts';
import type { Day } from './day.ts';
import { goodsBack } from './goodsBack.ts';
import { wasSettled, type PastDay, type PastParcel } from './history.ts';
import { groupBy } from '../lists.ts';
import type { Journal } from './journal.ts';
import { heldOf, NO_PAYMENT } from './payment.ts';
import { latestOf } from './stops.ts';

export type Ending = Pick<PastDay, 'state'> &
  Partial<Pick<PastDay, 'id' | 'sums' | 'officeTotals' | 'payouts'>> & {
    /** The sequence number of this phone's settlement, which covers all cash recorded before it. */
    approvedAt?: number;
  };

export const ifDifferent = (office: Totals | undefined, approved: Sums) =>
  office && !sameTotals(wireTotals(office), wireTotals(approved)) ? wireTotals(office) : undefined;

/** How the day ends when the platform accepts this phone's settlement. */
export function endingBy({
  payload,
  seq,
  settledEarlier,
  officeTotals,
  payouts,
}: Action<'settle'>): Ending {
  const sums = sumsIn(payload, settledEarlier);
  return {
    id: payload.id,
    state: 'submitted',
    sums,
    approvedAt: seq,
    payouts,
    officeTotals: ifDifferent(officeTotals, sums),
  };
}

export const stateOf = ({ state }: Settlement): PastDay['state'] =>
  state === 'confirmed' ? state : 'submitted';

/** The part of a parcel's cash that was handed over as this day's takings. */
function takingsFor(shipmentId: string, { payments }: Day, ending: Ending): Cents {
  if (!wasSettled(ending)) return 0;
  const payment = payments.get(shipmentId) ?? NO_PAYMENT;
  const carried = ending.sums?.unaccepted.filter((line) => line.shipmentId === shipmentId);
  const rest = Math.max(0, heldOf(payment) - sumOf(carried ?? []));
  return ending.approvedAt ? rest : Math.min(payment.onRecord - payment.settled, rest);
}

function pastParcel({ payload, parcel }: OutcomeAction, day: Day, ending: Ending): PastParcel {
  const { shipmentId, outcome, reason, note, occurredAt } = payload;
  const { trackingNumber, recipientName } = day.shipments.get(shipmentId) ?? parcel;

  return {
    ...{ shipmentId, trackingNumber, recipientName, outcome, reason, note, occurredAt },
    amount: cashIn(payload),
    inTakings: takingsFor(shipmentId, day, ending),
  };
}

/** Marks outcomes that no settlement covers as `missing`, so that their cash stays held. */
function leaveOut(draft: Draft, journal: Journal, isLeftOut: (outcome: OutcomeAction) => boolean) {
  for (const outcome of journal.outcomes.filter(journal.isCurrent).filter(isLeftOut)) {
    if (isAccepted(outcome) || isUnanswered(outcome)) draft.update(outcome, { missing: true });
  }
}

/** Moves the open day into the history. */
export function endDay(draft: Draft, ending: Ending) {
  const { journal } = draft;
  const { opening, openDayId } = journal;
  if (!opening || !openDayId) return;
  const id = ending.id ?? openDayId;
  const filed = draft.history.days.find((day) => day.id === id && wasSettled(day));
  if (filed) {
    // After a restore from backup, the platform closed this day with an earlier day's settlement.
    // That settlement does not cover the new work, whose cash therefore stays held.
    leaveOut(draft, journal, ({ seq, adopted }) => seq > filed.lastSeq && !adopted);
    return draft.file({ ...filed, lastSeq: draft.lastSeq });
  }

  const { approvedAt = Infinity, ...facts } = ending;
  const day = draft.deriveDay(approvedAt);
  const isSettled = wasSettled(ending);
  const carried = new Set(ending.sums?.unaccepted.map(({ shipmentId }) => shipmentId));
  const [recorded, standing] = [journal.recorded, new Set(journal.outcomes)];
  const byShipment = groupBy(recorded, ({ payload }) => payload.shipmentId);
  const parcels = [...byShipment].flatMap(([shipmentId, outcomes]) => {
    const holdsCash = carried.has(shipmentId) || takingsFor(shipmentId, day, ending) > 0;
    const withCash = holdsCash ? outcomes.filter(({ payload }) => cashIn(payload)) : [];
    const paid = latestOf(withCash.filter((one) => standing.has(one)));
    const kept = paid ? undefined : withCash.pop();
    const outcome = paid ?? day.outcomes.get(shipmentId) ?? kept;
    if (!outcome) return [];
    const cash = kept && { amount: cashIn(kept.payload), keptSince: kept.payload.occurredAt };
    return { ...pastParcel(outcome, day, ending), ...cash };
  });
  const accepted = new Set(
    journal.actions.flatMap((action) =>
      isAccepted(action) && (action.kind === 'addExpense' || action.kind === 'editExpense')
        ? action.payload.id
        : [],
    ),
  );
  const booked = [...day.expenses.values()].filter((expense) => accepted.has(expense.id));
  const [expenses, payouts] = isSettled ? [booked, ending.payouts ?? day.payouts ?? []] : [[], []];

  draft.file({
    sums: {
      takings: sumOf(parcels.map(({ inTakings }) => ({ amount: inTakings }))),
      unaccepted: [],
      settledEarlier: 0,
      expensesTotal: sumOf(expenses),
      payoutsTotal: sumOf(payouts),
    },
    ...facts,
    id,
    workDayId: openDayId,
    date: opening.payload.date,
    endedAt: isoTime(draft.now),
    lastSeq: draft.lastSeq,
    parcels,
    goodsBack: goodsBack(day, journal, draft.changes),
    expenses: expenses.map(({ id, category, amount, note }) => ({ id, category, amount, note })),
    payouts,
  });
  draft.changes = afterDayEnd(draft.changes);

  leaveOut(draft, journal, ({ seq, adopted }) => !isSettled || (seq > approvedAt && !adopted));
  if (!isSettled) draft.announce(booked.map((expense) => expenseChange('expenseLapsed', expense)));
}

/** A day that was filed as unsettled was settled after all, so its cash is no longer held. */
export function settleAfterAll(draft: Draft, day: PastDay, ending: Omit<Ending, 'id'>) {
  const { journal } = draft;
  for (const outcome of journal.recorded) {
    if (journal.dayIdOf(outcome) === day.workDayId) draft.update(outcome, { missing: undefined });
  }
  draft.file({ ...day, ...ending });
  draft.changes = draft.changes.filter(({ kind }) => kind !== 'expenseLapsed');
}
