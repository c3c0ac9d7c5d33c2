import type { Cents, DeliveryEvent, SettlementRequest, ShipmentCash, Totals } from '../model.ts';
import { sumOf } from '../money.ts';

/** The cash that an event brought in. Only a delivery carries any. */
export const cashIn = ({ outcome, codCollected }: DeliveryEvent): Cents =>
  outcome === 'delivered' ? (codCollected ?? 0) : 0;

/** All that the recipient has paid by this event, with earlier attempts. */
export const paidWith = (event: DeliveryEvent): Cents => (event.paidBefore ?? 0) + cashIn(event);

export const collectedIn = (events: Iterable<DeliveryEvent>): ShipmentCash[] =>
  [...events]
    .map((event) => ({ shipmentId: event.shipmentId, amount: cashIn(event) }))
    .filter(({ amount }) => amount > 0);

type Amounts = readonly { amount: Cents }[];

/** The platform's formula. It leaves out cash that was not accepted, and never goes below zero. */
export function wireTotals(sums: Omit<Totals, 'cashToHandOver'>): Totals {
  const { takings, expensesTotal, payoutsTotal } = sums;
  const cashToHandOver = Math.max(0, takings - expensesTotal - payoutsTotal);
  return { takings, expensesTotal, payoutsTotal, cashToHandOver };
}

export const totalsOf = (collected: Amounts, expenses: Amounts, payouts: Amounts) =>
  wireTotals({
    takings: sumOf(collected),
    expensesTotal: sumOf(expenses),
    payoutsTotal: sumOf(payouts),
  });

export const sameTotals = (a: Totals, b: Totals) =>
  a.takings === b.takings &&
  a.expensesTotal === b.expensesTotal &&
  a.payoutsTotal === b.payoutsTotal &&
  a.cashToHandOver === b.cashToHandOver;

/** The lines of a settlement. */
export interface Sums {
  takings: Cents;
  /** Cash that the courier holds and the takings leave out. */
  unaccepted: ShipmentCash[];
  /**
   * Cash in the other lines that an earlier settlement already handed over, and that is therefore
   * subtracted. Almost always 0.
   */
  settledEarlier: Cents;
  expensesTotal: Cents;
  payoutsTotal: Cents;
}

/** The one figure that changes hands. Below zero it is owed to the courier. */
export const cashToHandOver = (sums: Sums): Cents =>
  sums.takings +
  sumOf(sums.unaccepted) -
  sums.settledEarlier -
  sums.expensesTotal -
  sums.payoutsTotal;

export const sameSums = (a: Sums, b: Sums) =>
  sameTotals(wireTotals(a), wireTotals(b)) && cashToHandOver(a) === cashToHandOver(b);

export function sumsIn(settlement: SettlementRequest, settledEarlier: Cents = 0): Sums {
  const { takings, unacceptedCash, expensesTotal, payoutsTotal } = settlement;
  return { takings, unaccepted: unacceptedCash, settledEarlier, expensesTotal, payoutsTotal };
}
