import { isUnresolved, type Parcel, type RouteShipment, type Shipment } from '../model.ts';
import { isAccepted, isQueued, stands, type OutcomeAction } from '../queue/action.ts';
import { isLater } from '../time.ts';
import { cashIn } from './cash.ts';
import type { ParcelPast } from './history.ts';
import type { Journal, Reopened } from './journal.ts';
import { withOutcome } from './outcome.ts';
import { asReopened } from './reopening.ts';

/** Whether the platform has changed the shipment since an outcome kept this `parcel` copy of it. */
export const hasChangedSince = (shipment: Shipment, parcel: Parcel) =>
  isLater(shipment.updatedAt, parcel.updatedAt);

const isNewAttempt = (shipment: Shipment, parcel: Parcel) =>
  shipment.attemptCount > (parcel.attemptCount ?? Infinity);

/**
 * Whether the office sent the parcel out again after this outcome. For a delivery with cash a
 * higher attempt count is not enough, since it may have risen before the delivery arrived. The
 * shipment must also show collected cash.
 */
export const isOutAgain = (shipment: Shipment, { sentOutAgain, payload, parcel }: OutcomeAction) =>
  sentOutAgain ||
  (isNewAttempt(shipment, parcel) && (cashIn(payload) === 0 || shipment.codCollected != null));

/** The outcome that happened last. One that was learned from another phone may be listed late. */
export const latestOf = (outcomes: readonly OutcomeAction[]) =>
  outcomes.reduce<OutcomeAction | undefined>((latest, next) => {
    if (!latest) return next;
    const isFinal = isQueued(latest) || latest.payload.outcome === 'delivered';
    const isOlder = next.adopted ? isFinal || next.sentOutAgain : isFinal && next.sentOutAgain;
    return isOlder ? latest : next;
  }, undefined);

/** A read that lags, or a platform that lost the outcome, must not reopen a finished stop. */
function withOwnOutcome(shipment: Shipment, outcome: OutcomeAction | undefined): Shipment {
  if (!outcome) return shipment;
  const isOvertaken = !isUnresolved(shipment) || isOutAgain(shipment, outcome);
  return isAccepted(outcome) && isOvertaken ? shipment : withOutcome(shipment, outcome.payload);
}

/** All that the phone knows of one parcel. */
export interface ParcelFacts {
  /** As the route was last read. */
  read: RouteShipment | undefined;
  /** The journal's outcomes for it. */
  outcomes: readonly OutcomeAction[];
  reopened: readonly Reopened[];
  past: ParcelPast | undefined;
  journal: Journal;
  courierId: string;
}

/** With no shipment, the parcel is not shown. */
export interface Placing {
  shipment?: RouteShipment;
  /** The office took it away after the courier had acted on it. */
  isWithdrawn?: boolean;
  /** The outcome that stands in the open day. */
  outcome: OutcomeAction | undefined;
}

/** A parcel as the courier sees it: the platform's shipment with the journal applied on top. */
export function placeStop(facts: ParcelFacts): Placing {
  const { read, outcomes, reopened, past, journal, courierId } = facts;
  const { opening, isCurrent } = journal;
  const today = latestOf(outcomes.filter((one) => isCurrent(one) && stands(one)));
  const earlier = latestOf(outcomes.filter((one) => !isCurrent(one) && stands(one)));
  // While an earlier day's outcome is unsent, another phone's attempt must not open the stop again.
  // The courier's next outcome could then overwrite the unsent one, and erase its cash.
  const isOutranked = today?.adopted && today.sentOutAgain && earlier && !isAccepted(earlier);
  const outcome = isOutranked ? undefined : today;

  const recorded = [...reopened.map((one) => one.outcome), ...outcomes];
  const copy = recorded.filter(({ officeCopy }) => officeCopy).pop()?.officeCopy;
  const isOnRoute = read !== undefined && !read.offRoute;
  const isCopyNewer = copy && (!isOnRoute || isLater(copy.updatedAt, read.updatedAt));
  const known = asReopened(isCopyNewer ? copy : read, reopened, journal);
  const isGone = !isOnRoute || (isCopyNewer && copy.courierId !== courierId);
  if (!known || (isGone && recorded.length === 0)) return { outcome };
  if (isGone && !outcome) return { outcome, shipment: known, isWithdrawn: true };

  // The stored route may still show a stop as open that was finished on an earlier day.
  const isStale =
    earlier &&
    (!isAccepted(earlier) ||
      earlier.payload.outcome === 'delivered' ||
      !hasChangedSince(known, earlier.parcel));
  const shipment = withOwnOutcome(known, outcome ?? (isStale ? earlier : undefined));

  if (!isUnresolved(shipment)) {
    const isOfToday = outcome || (opening && (recorded.some(isCurrent) || !past));
    return isOfToday ? { outcome, shipment } : { outcome };
  }
  if (isGone) return { outcome, shipment, isWithdrawn: true };
  const isTakenOver = opening && shipment.status === 'assigned';
  return {
    outcome,
    shipment: isTakenOver ? { ...shipment, status: 'out_for_delivery' } : shipment,
  };
}
