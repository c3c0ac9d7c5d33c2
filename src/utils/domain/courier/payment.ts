import type { Cents, DeliveryEvent, Shipment } from '../model.ts';
import { isAccepted, isQueued, isUnanswered, type OutcomeAction } from '../queue/action.ts';
import { cashIn } from './cash.ts';
import type { ParcelPast } from './history.ts';
import type { Journal } from './journal.ts';

/** Where one parcel's cash stands. It belongs to the parcel, not to a day or a phone. */
export interface Payment {
  /** All that the recipient has paid. */
  paid: Cents;
  paidAt: string | undefined;
  /** The part that other days account for. */
  settled: Cents;
  /** What the open day's takings count, with a delivery that is still queued. */
  inTakings: Cents;
  /** What the platform has accepted or the courier has handed over. A new delivery omits it. */
  onRecord: Cents;
}

export const NO_PAYMENT: Payment = {
  paid: 0,
  paidAt: undefined,
  settled: 0,
  inTakings: 0,
  onRecord: 0,
};

/** What is in the courier's pocket for this parcel. */
export const heldOf = ({ paid, settled }: Payment) => paid - settled;

export const unacceptedOf = (payment: Payment) => Math.max(0, heldOf(payment) - payment.inTakings);

export const paidWith = (event: DeliveryEvent) => (event.paidBefore ?? 0) + cashIn(event);

/** What a shipment says that the platform counts for this courier, on whichever day. */
export const countedOn = (shipment: Shipment | undefined, courierId: string): Cents =>
  (shipment?.courierId === courierId && shipment.codCollected) || 0;

const total = (actions: OutcomeAction[]) =>
  actions.reduce((sum, { payload }) => sum + cashIn(payload), 0);

interface Sources {
  journal: Journal;
  /** The journal's outcomes for this parcel. */
  outcomes: readonly OutcomeAction[];
  shipment: Shipment | undefined;
  past: ParcelPast | undefined;
  courierId: string;
}

export function paymentOf({ journal, outcomes, shipment, past, courierId }: Sources): Payment {
  const deliveries = outcomes.filter(({ payload }) => payload.outcome === 'delivered');
  const accepted = deliveries.filter((one) => isAccepted(one) && journal.isCurrent(one));

  // The stored route may show a delivery of this journal's own, so only a refusal's copy is asked.
  const copies =
    deliveries.length > 0 ? deliveries.map(({ officeCopy }) => officeCopy) : [shipment];
  const onShipment = Math.max(...copies.map((copy) => countedOn(copy, courierId)));
  // A shipment shows its cash without a day, so it tells of another day only if today has none.
  const mayHaveArrived = (one: OutcomeAction) =>
    isUnanswered(one) &&
    !deliveries.some(isAccepted) &&
    onShipment > 0 &&
    cashIn(one.payload) === onShipment;
  const isOfToday =
    accepted.length > 0 || deliveries.some((one) => one.missing || mayHaveArrived(one));
  const countedElsewhere = isOfToday
    ? 0
    : Math.max(total(deliveries.filter(isAccepted)), onShipment);
  const { carried = 0, counted = 0 } = past ?? {};
  // The platform may have accepted the very cash that a settlement carried as not accepted.
  const settled = carried + Math.max(counted, countedElsewhere === carried ? 0 : countedElsewhere);

  // This phone's latest word replaces its earlier ones. Of two phones, the higher amount stands.
  const recorded = deliveries.filter(({ adopted }) => !adopted);
  // A correction keeps its place, ahead of the queued records that it made void.
  const isVoid = (one: OutcomeAction) => one.state === 'discarded' && one.resent && !one.lastError;
  const own = recorded.filter((one, index) => index === 0 || !isVoid(one)).slice(-1);
  const [highest] = [...own, ...deliveries.filter((one) => one.adopted || isAccepted(one))]
    .map(({ payload }) => payload)
    .sort((a, b) => paidWith(b) - paidWith(a));

  const queued = own.filter((one) => isQueued(one) && !isAccepted(one) && journal.isCurrent(one));
  // The platform will refuse a second record of a delivery that it already counts.
  const expected = queued.filter(
    ({ payload }) => (payload.paidBefore ?? 0) >= total(accepted) + countedElsewhere,
  );
  const paid = Math.max(settled, highest ? paidWith(highest) : 0);
  return {
    paid,
    paidAt: highest && cashIn(highest) > 0 ? highest.occurredAt : past?.paidAt,
    settled,
    inTakings: total(accepted) + total(expected),
    // An accepted delivery and a settlement may both account for the same cash.
    onRecord: Math.min(paid, settled + total(accepted)),
  };
}
