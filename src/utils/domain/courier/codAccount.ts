import { isUnresolved, type Cents, type Shipment, type ShipmentCash } from '../model.ts';
import type { Day } from './day.ts';
import { heldOf, NO_PAYMENT, type Payment } from './payment.ts';

export const COD_PARTS = [
  'collected',
  'outstanding',
  'short',
  'undelivered',
  'paidEarlier',
  'over',
] as const;

/**
 * Splits the day's cash on delivery into parts that add up to the amounts due. Overpayments
 * (`over`) are therefore negative.
 */
export type CodAccount = Record<(typeof COD_PARTS)[number], ShipmentCash[]>;

function unpaidPart(stop: Shipment | undefined) {
  if (!stop || stop.status === 'delivered') return 'short';
  return isUnresolved(stop) ? 'outstanding' : 'undelivered';
}

/** Covers the route, and each parcel that has left it while the courier holds its cash. */
export function accountForCod(
  { shipments, payments }: Pick<Day, 'shipments' | 'payments'>,
  codOffRoute: (shipmentId: string) => Cents | undefined,
): CodAccount {
  const account: CodAccount = {
    collected: [],
    outstanding: [],
    short: [],
    undelivered: [],
    paidEarlier: [],
    over: [],
  };
  function enter(shipmentId: string, stop: Shipment | undefined, payment: Payment) {
    if (!stop && heldOf(payment) === 0) return;
    const add = (part: keyof CodAccount, amount: Cents) =>
      amount !== 0 && account[part].push({ shipmentId, amount });
    const unpaid = (stop?.codAmount ?? codOffRoute(shipmentId) ?? payment.paid) - payment.paid;
    add('collected', heldOf(payment));
    add('paidEarlier', payment.settled);
    add(unpaid < 0 ? 'over' : unpaidPart(stop), unpaid);
  }
  payments.forEach((payment, id) => enter(id, shipments.get(id), payment));
  shipments.forEach((stop, id) => payments.has(id) || enter(id, stop, NO_PAYMENT));
  return account;
}
