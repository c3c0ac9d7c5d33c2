import type { Cents, DeliveryEvent, Shipment } from '../model.ts';
import {
  isAccepted,
  isDropped,
  isQueued,
  isUnanswered,
  stands,
  type OutcomeAction,
} from '../queue/action.ts';
import { cashIn } from './cash.ts';
import type { ParcelPast } from './history.ts';
import type { Journal, Reopened } from './journal.ts';
import { asReopened } from './reopening.ts';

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
  reopened: readonly Reopened[];
  shipment: Shipment | undefined;
  past: ParcelPast | undefined;
  courierId: string;
}

export const reopenedWithCash = (reopened: readonly Reopened[]) =>
  reopened.filter(({ outcome }) => cashIn(outcome.payload) > 0);

/** The part of the parcel's cash that other days account for. */
function settledOf(deliveries: OutcomeAction[], sources: Sources) {
  const { journal, reopened, shipment, past, courierId } = sources;
  // The stored route may show a delivery of this journal's own, so only a refusal's copy is asked.
  const recorded = [...deliveries, ...reopenedWithCash(reopened).map(({ outcome }) => outcome)];
  const copies = recorded.length > 0 ? recorded.map(({ officeCopy }) => officeCopy) : [shipment];
  const onShipment = Math.max(
    ...copies.map((copy) => countedOn(asReopened(copy, reopened, journal), courierId)),
  );

  // A shipment shows its cash without a day, so it tells of another day only if today has none.
  const accepted = deliveries.filter(isAccepted);
  const mayHaveArrived = (one: OutcomeAction) =>
    isUnanswered(one) &&
    accepted.length === 0 &&
    onShipment > 0 &&
    cashIn(one.payload) === onShipment;
  const isOfToday =
    accepted.some(journal.isCurrent) ||
    deliveries.some((one) => one.missing || mayHaveArrived(one));
  const countedElsewhere = isOfToday ? 0 : Math.max(total(accepted), onShipment);

  const { carried = 0, counted = 0 } = past ?? {};
  // The platform may have accepted the very cash that a settlement carried as not accepted.
  const known = carried + Math.max(counted, countedElsewhere === carried ? 0 : countedElsewhere);
  // A new phone learns of earlier cash from the shipment, which its own delivery then overwrites.
  const paidBefore = recorded.map(({ payload }) => payload.paidBefore ?? 0);
  const beforeAllRecords = recorded.length > 0 ? Math.min(...paidBefore) : 0;
  return { settled: Math.max(known, beforeAllRecords), countedElsewhere };
}

/** This phone's last delivery of the parcel, as a list of one or none. */
function lastOwn(deliveries: OutcomeAction[]) {
  // A correction keeps its place, ahead of the queued records that it made void.
  const isVoid = (one: OutcomeAction) => one.state === 'discarded' && one.resent && !one.lastError;
  return deliveries
    .filter(({ adopted }) => !adopted)
    .filter((one, index) => index === 0 || !isVoid(one))
    .slice(-1);
}

const isDelivery = ({ payload }: OutcomeAction) => payload.outcome === 'delivered';

/** The deliveries whose amounts the courier may still hold. The highest of them stands. */
function stillStated(deliveries: OutcomeAction[], reopened: readonly Reopened[]) {
  const withdrawn = reopened.filter(({ outcome }) => isDelivery(outcome));
  const all = [...deliveries, ...withdrawn.map(({ outcome }) => outcome)];
  const [latest] = lastOwn(all.sort((a, b) => a.seq - b.seq));
  const givenBack = reopenedWithCash(reopened)
    .map(({ reopening }) => reopening)
    .filter(({ payload }) => !payload.cashHeld);

  // This phone's latest amount replaces its earlier ones. Other phones' amounts stand beside it.
  const isStated = (one: OutcomeAction) => one === latest || one.adopted || isAccepted(one);
  // Refused cash goes back with the rest, unless the phone that gave it back could not know of it.
  const wentBack = (one: OutcomeAction) =>
    !stands(one) &&
    givenBack.some(({ seq, adopted }) => seq > one.seq && (one.adopted || !adopted));
  // A reopened delivery's cash is held until it is given back or the next delivery states it anew.
  const restatements = [...givenBack, ...all.filter((one) => !(one.adopted && isDropped(one)))];
  const isHeld = ({ reopening }: Reopened) => restatements.every(({ seq }) => seq < reopening.seq);

  return [
    ...deliveries.filter((one) => isStated(one) && !wentBack(one)),
    ...withdrawn.filter(isHeld).map(({ outcome }) => outcome),
  ];
}

export function paymentOf(sources: Sources): Payment {
  const { journal, outcomes, reopened, past } = sources;
  const deliveries = outcomes.filter(isDelivery);
  const { settled, countedElsewhere } = settledOf(deliveries, sources);

  const stated = stillStated(deliveries, reopened).map(({ payload }) => payload);
  const [highest] = stated.sort((a, b) => paidWith(b) - paidWith(a));
  const paid = Math.max(settled, highest ? paidWith(highest) : 0);

  const accepted = total(deliveries.filter((one) => isAccepted(one) && journal.isCurrent(one)));
  const queued = lastOwn(deliveries)
    .filter((one) => isQueued(one) && !isAccepted(one) && journal.isCurrent(one))
    // The platform will refuse a second record of a delivery that it already counts.
    .filter(({ payload }) => (payload.paidBefore ?? 0) >= accepted + countedElsewhere);
  return {
    paid,
    paidAt: highest && cashIn(highest) > 0 ? highest.occurredAt : past?.paidAt,
    settled,
    inTakings: accepted + total(queued),
    // An accepted delivery and a settlement may both account for the same cash.
    onRecord: Math.min(paid, settled + accepted),
  };
}
