import type { DeliveryEvent, Shipment } from '../model.ts';
import {
  isAccepted,
  isDropped,
  needsCorrection,
  stands,
  type Action,
  type OutcomeAction,
} from '../queue/action.ts';
import { isLater } from '../time.ts';
import { cashIn, paidWith } from './cash.ts';
import type { Journal, Reopened } from './journal.ts';

// A parcel can have several deliveries on record: refused, reopened, or from another phone. They
// all describe the same cash, so their amounts are never added. This file picks those that apply.

export const isDelivery = ({ payload }: OutcomeAction) => payload.outcome === 'delivered';

export const reopenedWithCash = (reopened: readonly Reopened[]) =>
  reopened.filter(({ outcome }) => cashIn(outcome.payload) > 0);

/** Outcomes whose reopening was refused or discarded. If they did arrive, the platform counts them. */
export const neverWithdrawn = (reopened: readonly Reopened[]) =>
  reopened.flatMap(({ outcome, reopening }) => (isDropped(reopening) ? outcome : []));

/** Orders actions as they were made. A correction has the sequence number of what it replaced. */
const turnOf = ({ seq, correctedAfter }: Action) =>
  correctedAfter === undefined ? seq : correctedAfter + 0.5;

/** This phone's last delivery of the parcel, as a list of one or none. */
export const lastOwn = (deliveries: OutcomeAction[]) =>
  deliveries
    .filter(({ adopted }) => !adopted)
    .sort((a, b) => turnOf(a) - turnOf(b))
    .slice(-1);

/**
 * The ids of this phone's refused or discarded deliveries that state more cash than a new one. The
 * platform must be told of them, or it goes on listing the higher amount as held by the courier.
 */
export const loweredBy = (delivery: DeliveryEvent, { recorded }: Journal) =>
  recorded
    .filter((one) => !one.adopted && (isDropped(one) || needsCorrection(one)))
    .filter(({ payload }) => payload.shipmentId === delivery.shipmentId)
    .flatMap(({ id, payload }) => [
      // A correction overwrites its action, so what that one lowered is passed on.
      ...(payload.replacesEventIds ?? []),
      ...(paidWith(payload) > paidWith(delivery) ? [id] : []),
    ]);

/** All that was recorded for one parcel. */
interface Trail {
  journal: Journal;
  /** Its deliveries, reopened or not, oldest first. */
  deliveries: OutcomeAction[];
  /** The reopening of each delivery that has one. */
  reopeningOf: Map<OutcomeAction, Action<'reopen'>>;
  /** Its reopenings in which the courier gave the cash back. */
  refunds: Action<'reopen'>[];
}

/** Whether the amount of a delivery that was not reopened still applies. */
function applies(delivery: OutcomeAction, { journal, deliveries, refunds }: Trail) {
  const { id, state, adopted, officeCopy } = delivery;
  // If its reopening failed, the platform still counts the delivery, even in a day left unsettled.
  const failedToReopen = () => journal.reopenings.some(({ payload }) => payload.eventId === id);
  if (isAccepted(delivery) || (state === 'acknowledged' && failedToReopen())) return true;

  // Each phone's latest amount replaces that phone's earlier ones.
  const isReplaced = adopted
    ? deliveries.some(({ payload }) => payload.replacesEventIds?.includes(id))
    : delivery !== lastOwn(deliveries)[0];
  // A refund includes refused cash, unless it was made on a phone that may not know of that cash,
  // or the platform still listed that cash once it had the refund.
  const isListedSince = ({ syncedAt }: Action<'reopen'>) =>
    syncedAt && officeCopy && !isLater(syncedAt, officeCopy.updatedAt);
  const isRefunded = refunds
    .filter((refund) => refund.seq > turnOf(delivery))
    .some((refund) => (adopted ? !isListedSince(refund) : !refund.adopted));
  return !isReplaced && (stands(delivery) || !isRefunded);
}

/** Whether a refund, or a new delivery with its own amount, is on record since this reopening. */
function isFollowed({ outcome, reopening }: Reopened, { deliveries, reopeningOf, refunds }: Trail) {
  // What another phone did follows the reopening only if that phone could know of it.
  const isShared = reopening.adopted || (reopening.syncedAt && !isDropped(outcome));
  // Another phone's work is numbered when this phone hears of it, which can be in any order. So
  // the platform's times decide where there are any.
  function follows(next: Action, arrivedAt: string | undefined) {
    if (!next.adopted && !reopening.adopted) return turnOf(next) >= reopening.seq;
    if (!isShared || isLater(reopening.syncedAt, arrivedAt)) return false;
    return isLater(arrivedAt, reopening.syncedAt) || turnOf(next) >= reopening.seq;
  }
  // A parcel has one accepted delivery at a time, so their reopenings arrived in the same order.
  const restates = (one: OutcomeAction) =>
    isDropped(one)
      ? !one.adopted && follows(one, undefined)
      : follows(one, reopeningOf.get(one)?.syncedAt);
  return refunds.some((one) => follows(one, one.syncedAt)) || deliveries.some(restates);
}

/** Whether the platform shows that it accepted another delivery after this reopened one. */
function isRedelivered(
  { outcome, reopening }: Reopened,
  { deliveries, reopeningOf }: Trail,
  officeCopy: Shipment | undefined,
) {
  if (isDropped(outcome)) return false;
  if (officeCopy?.codCollected && isLater(officeCopy.updatedAt, reopening.syncedAt)) return true;
  // A delivery that the platform counts now is later than any that another phone has reopened.
  const paidBefore = ({ payload }: OutcomeAction) => payload.paidBefore ?? 0;
  function isNext(one: OutcomeAction) {
    const its = reopeningOf.get(one);
    const isCounted = isAccepted(one) && !(its && isAccepted(its));
    return isCounted && paidBefore(one) >= paidBefore(outcome);
  }
  return Boolean(reopening.adopted) && deliveries.some(isNext);
}

/** The deliveries of one parcel whose amounts still apply. The highest is what was paid. */
export function stillStated(
  standing: readonly OutcomeAction[],
  { reopened, journal }: { reopened: readonly Reopened[]; journal: Journal },
  officeCopy: Shipment | undefined,
) {
  const takenBack = reopened.filter(({ outcome }) => isDelivery(outcome));
  const reopeningOf = new Map(takenBack.map(({ outcome, reopening }) => [outcome, reopening]));
  const trail: Trail = {
    journal,
    deliveries: [...standing, ...reopeningOf.keys()].sort((a, b) => a.seq - b.seq),
    reopeningOf,
    refunds: reopenedWithCash(reopened)
      .map(({ reopening }) => reopening)
      .filter(({ payload }) => !payload.cashHeld),
  };
  // The courier holds a reopened delivery's cash until it is refunded or recorded again.
  const held = takenBack.filter(
    (one) => !isFollowed(one, trail) && !isRedelivered(one, trail, officeCopy),
  );
  return [...held.map(({ outcome }) => outcome), ...standing.filter((one) => applies(one, trail))];
}
