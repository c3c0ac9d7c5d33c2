import {
  isUnresolved,
  type Cents,
  type Payout,
  type Records,
  type RouteShipment,
  type Shipment,
  type ShipmentCash,
} from '../model.ts';
import { sumOf } from '../money.ts';
import { isQueued, type Action, type OutcomeAction } from '../queue/action.ts';
import type { Sums } from './cash.ts';
import { deriveExpenses, type ExpenseEntry } from './expenseList.ts';
import type { History } from './history.ts';
import { outcomesByShipment, reopenedByShipment, type Journal, type Reopened } from './journal.ts';
import { viewOf } from './parcelView.ts';
import { heldOf, NO_PAYMENT, unacceptedOf, type Payment } from './payment.ts';

/** What the screens show: the platform's records with the journal applied on top. */
export interface Day {
  shipments: Map<string, RouteShipment>;
  /** Shipments that the office took away after the courier had acted on them. */
  withdrawn: Map<string, Shipment>;
  /** By shipment, the outcome that stands in the open day. */
  outcomes: Map<string, OutcomeAction>;
  /** By shipment, the outcomes of any day that were not reopened, oldest first. */
  unreopened: Map<string, OutcomeAction[]>;
  /** By shipment, the outcomes that the courier has reopened, oldest first. */
  reopened: Map<string, Reopened[]>;
  /** Null while no day is open on this phone. */
  workDay: { id: string; date: string; state: 'open' | 'settling' } | null;
  /** By shipment. One that nobody has paid for may be absent. */
  payments: Map<string, Payment>;
  expenses: Map<string, ExpenseEntry>;
  /** Null until they have loaded for this day. */
  payouts: Payout[] | null;
  /** The settlement that is on its way to the office. */
  settling: Action<'settle'> | undefined;
}

/**
 * Shared by all parcels with nothing recorded. A new empty list would make `viewOf` derive each
 * again.
 */
const NONE: never[] = [];

function deriveParcels(
  route: RouteShipment[],
  journal: Journal,
  history: History,
  courierId: string,
) {
  const [outcomesOf, reopenedOf] = [outcomesByShipment(journal), reopenedByShipment(journal)];
  const parcels: Pick<Day, 'shipments' | 'withdrawn' | 'outcomes' | 'payments'> = {
    shipments: new Map(),
    withdrawn: new Map(),
    outcomes: new Map(),
    payments: new Map(),
  };
  // Cash is listed in the order in which it was taken.
  for (const { payload } of journal.recorded) parcels.payments.set(payload.shipmentId, NO_PAYMENT);

  function enter(id: string, read?: RouteShipment) {
    const outcomes = outcomesOf.get(id) ?? NONE;
    const reopened = reopenedOf.get(id) ?? NONE;
    const past = history.parcels.get(id);
    const view = viewOf({ read, outcomes, reopened, past, journal, courierId });
    if (view.shipment) parcels[view.isWithdrawn ? 'withdrawn' : 'shipments'].set(id, view.shipment);
    if (view.outcome) parcels.outcomes.set(id, view.outcome);
    if (view.payment) parcels.payments.set(id, view.payment);
  }

  for (const shipment of route) enter(shipment.id, shipment);
  // Every recorded parcel has a payment by now, unless it is not on the route.
  parcels.payments.forEach((payment, id) => payment === NO_PAYMENT && enter(id));
  return { ...parcels, unreopened: outcomesOf, reopened: reopenedOf };
}

export function deriveDay(
  records: Pick<Records, 'shipments' | 'payouts'> | null,
  journal: Journal,
  history: History,
  courierId: string,
): Day {
  const { opening, openDayId } = journal;
  const settling = journal.settlements.find(
    (action) => isQueued(action) && !action.resent && journal.isCurrent(action),
  );
  const state = settling ? 'settling' : 'open';
  return {
    ...deriveParcels(records?.shipments ?? [], journal, history, courierId),
    workDay: opening ? { id: opening.payload.id, date: opening.payload.date, state } : null,
    expenses: deriveExpenses(journal, history),
    payouts: records?.payouts?.workDayId === openDayId ? (records?.payouts?.list ?? null) : null,
    settling,
  };
}

/** Whether the parcel is this courier's and still to be delivered. */
export function isOpenIn({ shipments }: Day, id: string) {
  const shipment = shipments.get(id);
  return shipment !== undefined && isUnresolved(shipment);
}

/** What the recipient still owes. A parcel that was paid for is never asked for again. */
export const toCollect = ({ payments }: Day, { id, codAmount }: Shipment): Cents =>
  Math.max(0, codAmount - (payments.get(id)?.paid ?? 0));

/** One line for each parcel for which this amount is above zero. */
export function cashLines({ payments }: Day, amountOf: (payment: Payment) => Cents) {
  const lines: ShipmentCash[] = [];
  for (const [shipmentId, payment] of payments) {
    const amount = amountOf(payment);
    if (amount > 0) lines.push({ shipmentId, amount });
  }
  return lines;
}

/** The lines of the day's settlement. Payouts count as 0 until they have loaded. */
export function sumsOf(day: Day, { deductions }: History): Sums {
  const [expenses, payouts] = [[...day.expenses.values()], day.payouts ?? []];
  const countedTwice = cashLines(day, (payment) => payment.inTakings - heldOf(payment));
  const deductedTwice = [...expenses, ...payouts].map(({ id }) => ({
    amount: deductions.get(id) ?? 0,
  }));
  return {
    takings: sumOf(cashLines(day, ({ inTakings }) => inTakings)),
    unaccepted: cashLines(day, unacceptedOf),
    settledEarlier: sumOf(countedTwice) - sumOf(deductedTwice),
    expensesTotal: sumOf(expenses),
    payoutsTotal: sumOf(payouts),
  };
}
