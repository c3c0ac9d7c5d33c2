import type { Cents, DeliveryEvent, ShipmentCash, Totals } from '../model.ts';
import { sumOf } from '../money.ts';

/** The cash that these events brought in. Only a delivery carries any. */
export const collectedIn = (events: Iterable<DeliveryEvent>): ShipmentCash[] =>
  [...events].flatMap(({ outcome, shipmentId, codCollected }) =>
    outcome === 'delivered' && codCollected != null ? [{ shipmentId, amount: codCollected }] : [],
  );

type Amounts = readonly { amount: Cents }[];

export function totalsOf(collected: Amounts, expenses: Amounts, payouts: Amounts): Totals {
  const takings = sumOf(collected);
  const expensesTotal = sumOf(expenses);
  const payoutsTotal = sumOf(payouts);
  const cashToHandOver = Math.max(0, takings - expensesTotal - payoutsTotal);
  return { takings, expensesTotal, payoutsTotal, cashToHandOver };
}

export const sameTotals = (a: Totals, b: Totals) =>
  a.takings === b.takings &&
  a.expensesTotal === b.expensesTotal &&
  a.payoutsTotal === b.payoutsTotal &&
  a.cashToHandOver === b.cashToHandOver;

/** Refused amounts less what the takings count for the same shipment, so none counts twice. */
export function unacceptedCash(
  refused: ReadonlyMap<string, Cents>,
  collected: readonly ShipmentCash[],
): ShipmentCash[] {
  return [...refused].flatMap(([shipmentId, taken]) => {
    const amount = taken - sumOf(collected.filter((cash) => cash.shipmentId === shipmentId));
    return amount > 0 ? [{ shipmentId, amount }] : [];
  });
}

/** Unaccepted cash is netted first: nothing is owed to a courier who holds enough. */
export function balanceOf(totals: Totals, unaccepted: Amounts) {
  const net = totals.takings + sumOf(unaccepted) - totals.expensesTotal - totals.payoutsTotal;
  return { inHand: Math.max(0, net), owedToCourier: Math.max(0, -net) };
}
