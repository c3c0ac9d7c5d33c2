import type { Cents, Payout, Records, Shipment, ShipmentCash } from '../model.ts';
import { sumOf } from '../money.ts';
import { isQueued, type Action } from '../queue/action.ts';
import type { Sums } from './cash.ts';
import { deriveExpenses, type ExpenseEntry } from './expenseList.ts';
import type { History } from './history.ts';
import { outcomesByShipment, settlementsIn, type Journal } from './journal.ts';
import { heldOf, paymentOf, unacceptedOf, type Payment } from './payment.ts';
import { deriveStops, type Stops } from './stops.ts';

/** What the screens show: the platform's records with the journal applied on top. */
export interface Day extends Stops {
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

export function deriveDay(
  records: Pick<Records, 'shipments' | 'payouts'> | null,
  journal: Journal,
  history: History,
  courierId: string,
): Day {
  const route = records?.shipments ?? [];
  const byShipment = outcomesByShipment(journal);
  // The copy of a shipment that has left the route may show cash that the platform has since lost.
  const listed = new Map(route.flatMap((one) => (one.offRoute ? [] : [[one.id, one] as const])));
  const payments = new Map<string, Payment>();
  for (const id of [...byShipment.keys(), ...route.map((shipment) => shipment.id)]) {
    const [outcomes, past] = [byShipment.get(id) ?? [], history.parcels.get(id)];
    const shipment = listed.get(id);
    if (payments.has(id) || !(outcomes.length > 0 || past || shipment?.codCollected)) continue;
    payments.set(id, paymentOf({ journal, outcomes, shipment, past, courierId }));
  }

  const { opening, openDayId } = journal;
  const settling = settlementsIn(journal).find(
    (action) => isQueued(action) && !action.resent && journal.isCurrent(action),
  );
  const state = settling ? 'settling' : 'open';
  return {
    ...deriveStops(route, byShipment, journal, history, courierId),
    workDay: opening ? { id: opening.payload.id, date: opening.payload.date, state } : null,
    payments,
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
