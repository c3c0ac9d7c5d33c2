import type { Shipment } from '../model.ts';
import { isAccepted, isDropped, stands, type OutcomeAction } from '../queue/action.ts';
import { isLater } from '../time.ts';
import { cashIn } from './cash.ts';
import type { Journal, Reopened } from './journal.ts';

export const isDelivery = ({ payload }: OutcomeAction) => payload.outcome === 'delivered';

export const reopenedWithCash = (reopened: readonly Reopened[]) =>
  reopened.filter(({ outcome }) => cashIn(outcome.payload) > 0);

/** This phone's last delivery of the parcel, as a list of one or none. */
export function lastOwn(deliveries: OutcomeAction[]) {
  // A correction keeps its place, ahead of the queued records that it made void.
  const isVoid = (one: OutcomeAction) => one.state === 'discarded' && one.resent && !one.lastError;
  return deliveries
    .filter(({ adopted }) => !adopted)
    .filter((one, index) => index === 0 || !isVoid(one))
    .slice(-1);
}

/** Whether this copy shows the cash of a delivery that the platform took after the reopening. */
const showsNextDelivery = (copy: Shipment | undefined, { outcome, reopening }: Reopened) =>
  !isDropped(outcome) &&
  Boolean(copy?.codCollected) &&
  isLater(copy?.updatedAt, reopening.syncedAt);

/** The deliveries of one parcel whose amounts the courier may hold. The highest of them stands. */
export function stillStated(
  deliveries: readonly OutcomeAction[],
  { reopened, journal }: { reopened: readonly Reopened[]; journal: Journal },
  officeCopy: Shipment | undefined,
) {
  const reopenedDeliveries = reopened.filter(({ outcome }) => isDelivery(outcome));
  const all = [...deliveries, ...reopenedDeliveries.map(({ outcome }) => outcome)];
  const [latest] = lastOwn(all.sort((a, b) => a.seq - b.seq));
  const givenBack = reopenedWithCash(reopened)
    .map(({ reopening }) => reopening)
    .filter(({ payload }) => !payload.cashHeld);

  function counts(delivery: OutcomeAction) {
    const { id, seq, state, adopted } = delivery;
    // The platform counts a delivery that it would not reopen, even in a day that has lapsed.
    const wasUpheld = () => journal.reopenings.some(({ payload }) => payload.eventId === id);
    if (isAccepted(delivery) || (state === 'acknowledged' && wasUpheld())) return true;
    // Refused cash goes back with the rest, unless another phone gave back only what it knew of.
    const wentBack = givenBack.some((later) => later.seq > seq && (adopted || !later.adopted));
    // This phone's latest amount replaces its earlier ones. Other phones' amounts stand beside it.
    return (delivery === latest || adopted) && (stands(delivery) || !wentBack);
  }

  /** Reopened cash is held until it is given back, or the next delivery states it anew. */
  function isHeld(one: Reopened) {
    const { seq, syncedAt, adopted } = one.reopening;
    const isCounted = (next: OutcomeAction) =>
      isAccepted(next) && (next.payload.paidBefore ?? 0) >= (one.outcome.payload.paidBefore ?? 0);
    // The platform takes one delivery at a time, so one that it counts came after this one.
    if (adopted && !isDropped(one.outcome) && deliveries.some(isCounted)) return false;
    // The other phone's delivery may be the very one that got this phone's refused.
    const isKnownElsewhere = adopted || (syncedAt && !isDropped(one.outcome));
    const isRestated = [...givenBack, ...all.filter((next) => !(next.adopted && isDropped(next)))]
      .filter((next) => isKnownElsewhere || !next.adopted)
      .some((next) => next.seq >= seq);
    return !isRestated && !showsNextDelivery(officeCopy, one);
  }

  return [
    ...reopenedDeliveries.filter(isHeld).map(({ outcome }) => outcome),
    ...deliveries.filter(counts),
  ];
}
