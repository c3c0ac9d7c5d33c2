import { isUnresolved, type Parcel, type RouteShipment, type Shipment } from '../model.ts';
import { isAccepted, isQueued, type OutcomeAction } from '../queue/action.ts';
import { cashIn } from './cash.ts';
import type { History } from './history.ts';
import type { Journal } from './journal.ts';
import { withOutcome } from './outcome.ts';

export const isLater = (time: string | undefined, than: string | undefined) =>
  Date.parse(time ?? '') > Date.parse(than ?? '');

/** Whether the platform has touched the shipment since the courier saw it as this parcel. */
export const hasChangedSince = (shipment: Shipment, parcel: Parcel) =>
  isLater(shipment.updatedAt, parcel.updatedAt);

const isNewAttempt = (shipment: Shipment, parcel: Parcel) =>
  shipment.attemptCount > (parcel.attemptCount ?? Infinity);

/** A new attempt may have begun before a delivery arrived, unless it shows that delivery's cash. */
export const isOutAgain = (shipment: Shipment, { sentOutAgain, payload, parcel }: OutcomeAction) =>
  sentOutAgain ||
  (isNewAttempt(shipment, parcel) && (cashIn(payload) === 0 || shipment.codCollected != null));

/** The last of a parcel's outcomes. One learned from another phone may be older than its place. */
export const latestOf = (outcomes: readonly OutcomeAction[]) =>
  outcomes.reduce<OutcomeAction | undefined>(
    (latest, next) =>
      latest && next.adopted && (isQueued(latest) || latest.payload.outcome === 'delivered')
        ? latest
        : next,
    undefined,
  );

/** Neither refused, given up nor lost by the platform. */
export const stands = (outcome: OutcomeAction) => isQueued(outcome) || isAccepted(outcome);

/** A read that lags, or a platform that lost the outcome, must not reopen a finished stop. */
function withOwnOutcome(shipment: Shipment, outcome: OutcomeAction | undefined): Shipment {
  if (!outcome) return shipment;
  const isOvertaken = !isUnresolved(shipment) || isOutAgain(shipment, outcome);
  return isAccepted(outcome) && isOvertaken ? shipment : withOutcome(shipment, outcome.payload);
}

export interface Stops {
  shipments: Map<string, Shipment>;
  /** Shipments that the office took away after the courier had acted on them. */
  withdrawn: Map<string, Shipment>;
  /** By shipment, the outcome that stands in the open day. */
  outcomes: Map<string, OutcomeAction>;
}

/** The route as the courier sees it: the platform's shipments with the journal applied on top. */
export function deriveStops(
  route: readonly RouteShipment[],
  byShipment: ReadonlyMap<string, OutcomeAction[]>,
  { opening, isCurrent }: Journal,
  history: History,
  courierId: string,
): Stops {
  const listed = new Map(route.map((shipment) => [shipment.id, shipment]));
  const stops: Stops = { shipments: new Map(), withdrawn: new Map(), outcomes: new Map() };

  function place(id: string, recorded: readonly OutcomeAction[]) {
    const outcome = latestOf(recorded.filter((one) => isCurrent(one) && stands(one)));
    if (outcome) stops.outcomes.set(id, outcome);

    const read = listed.get(id);
    const copy = recorded.filter(({ officeCopy }) => officeCopy).pop()?.officeCopy;
    const isOnRoute = read !== undefined && !read.offRoute;
    const isCopyNewer = copy && (!isOnRoute || isLater(copy.updatedAt, read.updatedAt));
    const known = isCopyNewer ? copy : read;
    if (!known) return;
    const isAnothers = isCopyNewer && copy.courierId !== courierId;
    if (!outcome && (!isOnRoute || isAnothers)) {
      if (recorded.length > 0) stops.withdrawn.set(id, known);
      return;
    }

    const earlier = latestOf(recorded.filter((one) => !isCurrent(one) && stands(one)));
    const isStale =
      earlier &&
      (!isAccepted(earlier) ||
        earlier.payload.outcome === 'delivered' ||
        !hasChangedSince(known, earlier.parcel));
    const shipment = withOwnOutcome(known, outcome ?? (isStale ? earlier : undefined));
    if (isUnresolved(shipment) && (!isOnRoute || isAnothers)) stops.withdrawn.set(id, shipment);
    else if (isUnresolved(shipment)) {
      const isTakenOver = opening && shipment.status === 'assigned';
      stops.shipments.set(id, isTakenOver ? { ...shipment, status: 'out_for_delivery' } : shipment);
    } else if (outcome || (opening && (recorded.some(isCurrent) || !history.parcels.has(id)))) {
      stops.shipments.set(id, shipment);
    }
  }

  for (const id of listed.keys()) place(id, byShipment.get(id) ?? []);
  for (const [id, recorded] of byShipment) if (!listed.has(id)) place(id, recorded);
  return stops;
}
