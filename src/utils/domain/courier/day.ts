import type { Cents, Payout, Records, RouteShipment, Shipment, ShipmentCash } from '../model.ts';
import { sumOf } from '../money.ts';
import { isQueued, type Action, type OutcomeAction } from '../queue/action.ts';
import type { Sums } from './cash.ts';
import { deriveExpenses, type ExpenseEntry } from './expenseList.ts';
import type { History } from './history.ts';
import { outcomesByShipment, settlementsIn, type Journal } from './journal.ts';
import { viewOf } from './parcelView.ts';
import { heldOf, NO_PAYMENT, unacceptedOf, type Payment } from './payment.ts';

/** What the screens show: the platform's records with the journal applied on top. */
export interface Day {
  shipments: Map<string, Shipment>;
  /** Shipments that the office took away after the courier had acted on them. */
  withdrawn: Map<string, Shipment>;
  /** By shipment, the outcome that stands in the open day. */
  outcomes: Map<string, OutcomeAction>;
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

function deriveParcels(
  route: RouteShipment[],
  journal: Journal,
  history: History,
  courierId: string,
) {
  const parcels: Pick<Day, 'shipments' | 'withdrawn' | 'outcomes' | 'payments'> = {
    shipments: new Map(),
    withdrawn: new Map(),
    outcomes: new Map(),
    payments: new Map(),
  };
  function enter(id: string, read: RouteShipment | undefined, outcomes: readonly OutcomeAction[]) {
    const view = viewOf({ read, outcomes, past: history.parcels.get(id), journal, courierId });
    if (view.shipment) parcels[view.isWithdrawn ? 'withdrawn' : 'shipments'].set(id, view.shipment);
    if (view.outcome) parcels.outcomes.set(id, view.outcome);
    if (view.payment) parcels.payments.set(id, view.payment);
  }

  const unplaced = outcomesByShipment(journal);
  // Cash is listed in the order in which it was taken.
  for (const id of unplaced.keys()) parcels.payments.set(id, NO_PAYMENT);
  for (const shipment of route) {
    enter(shipment.id, shipment, unplaced.get(shipment.id) ?? []);
    unplaced.delete(shipment.id);
  }
  for (const [id, outcomes] of unplaced) enter(id, undefined, outcomes);
  return parcels;
}

export function deriveDay(
  records: Pick<Records, 'shipments' | 'payouts'> | null,
  journal: Journal,
  history: History,
  courierId: string,
): Day {
  const { opening, openDayId } = journal;
  const settling = settlementsIn(journal).find(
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

/** The day's lines, with payouts that have not loaded as none. */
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
