import { isUnresolved, type Cents, type Shipment, type ShipmentCash } from '../model.ts';
import type { Day } from './day.ts';
import { heldOf, NO_PAYMENT } from './payment.ts';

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
  for (const shipmentId of new Set([...payments.keys(), ...shipments.keys()])) {
    const [stop, payment] = [shipments.get(shipmentId), payments.get(shipmentId) ?? NO_PAYMENT];
    if (!stop && heldOf(payment) === 0) continue;
    const unpaid = (stop?.codAmount ?? codOffRoute(shipmentId) ?? payment.paid) - payment.paid;
    const shares = [
      ['collected', heldOf(payment)],
      ['paidEarlier', payment.settled],
      [unpaid < 0 ? 'over' : unpaidPart(stop), unpaid],
    ] as const;
    for (const [part, amount] of shares)
      if (amount !== 0) account[part].push({ shipmentId, amount });
  }
  return account;
}
