import {
  isUnresolved,
  parcelOf,
  type DayWork,
  type DeliveryEvent,
  type Parcel,
  type Shipment,
  type WorkDay,
} from '../../model.ts';
import {
  isAccepted,
  isDropped,
  isUnanswered,
  needsCorrection,
  type OutcomeAction,
} from '../../queue/action.ts';
import { REQUEUED } from '../../queue/retry.ts';
import { isLater } from '../../time.ts';
import type { Draft } from '../books.ts';
import { cashIn, paidWith } from '../cash.ts';
import { outcomesByShipment, reopenedByShipment } from '../journal.ts';
import { countedOn } from '../payment.ts';
import { asReopened } from '../reopening.ts';
import { neverWithdrawn, reopenedWithCash } from '../statedCash.ts';
import { hasChangedSince, isOutAgain, latestOf } from '../stops.ts';
import { shipmentsIn, type Reading } from './reading.ts';
import { BRIEF_PATIENCE_MS, confirm, isLost, LONG_PATIENCE_MS, resend } from './resend.ts';

type Route = NonNullable<Reading['route']>;

const UNKNOWN_PARCEL: Parcel = {
  trackingNumber: '',
  recipientName: '',
  codAmount: 0,
  type: 'standard',
};

export const outcomeOf = (event: DeliveryEvent, shipment: Shipment | undefined) =>
  ({
    kind: 'recordOutcome',
    payload: { ...event, syncedAt: undefined },
    parcel: shipment ? parcelOf(shipment) : UNKNOWN_PARCEL,
  }) as const;

/** Without its number, a parcel's cash has no name on screen and cannot be looked up. */
export function describeUnknown(draft: Draft) {
  const { recorded, reopenings } = draft.journal;
  for (const action of [...recorded, ...reopenings].filter((one) => !one.parcel.trackingNumber)) {
    const shipment = draft.records?.shipments.find(({ id }) => id === action.payload.shipmentId);
    // This copy may be older than the action, so it cannot tell what has changed since.
    const undated = { attemptCount: undefined, updatedAt: undefined };
    if (shipment) draft.describe(action, { ...parcelOf(shipment), ...undated });
  }
}

/** Resends an outcome that the platform lacks, until it counts as lost. True while it is awaited. */
function chase(draft: Draft, outcome: OutcomeAction, patienceMs: number): boolean {
  if (outcome.missing) return false;
  const isOver = isLost(draft, outcome, patienceMs);
  if (isOver) draft.update(outcome, { missing: true });
  else resend(draft, outcome);
  return !isOver;
}

/** Enters the events that the platform lists for the open day. */
export function mergeEvents(draft: Draft, events: DeliveryEvent[], route: Route | undefined) {
  const { journal } = draft;
  const known = new Map(journal.recorded.map((outcome) => [outcome.id, outcome]));
  for (const event of events) {
    const [outcome, shipment] = [known.get(event.id), route?.get(event.shipmentId)];
    // An open shipment was sent out again only if it changed after the event arrived. Otherwise
    // the route merely lags. Both times are from the platform's clock.
    const isSentOutAgain =
      shipment &&
      isUnresolved(shipment) &&
      (event.syncedAt
        ? !isLater(event.syncedAt, shipment.updatedAt)
        : outcome && hasChangedSince(shipment, outcome.parcel));
    const news = isSentOutAgain ? { sentOutAgain: true } : {};
    if (!outcome) {
      draft.adopt(event.id, outcomeOf(event, shipment), news);
      continue;
    }
    confirm(draft, outcome);
    draft.update(outcome, news);
    if (!journal.isCurrent(outcome)) draft.update(outcome, { officeDayId: journal.openDayId });
  }
}

/** Chases the open day's outcomes that its list lacks, and says whether any is still awaited. */
export function chaseUnlisted(draft: Draft, { events }: DayWork, isClosed: boolean): boolean {
  const { journal } = draft;
  const listed = new Set(events.map(({ id }) => id));
  return journal.outcomes
    .filter((one) => journal.isCurrent(one) && isAccepted(one) && !listed.has(one.id))
    .map((outcome) => chase(draft, outcome, isClosed ? 0 : LONG_PATIENCE_MS))
    .includes(true);
}

export const readsAsUnvisited = (shipment: Shipment, outcome: OutcomeAction) =>
  isUnresolved(shipment) && !isOutAgain(shipment, outcome);

/** With no list of events, each shipment tells whether the platform has its outcome. */
export function followShipments(draft: Draft, route: Route, isDayShown: boolean): boolean {
  const { journal, courierId } = draft;
  let isAwaiting = false;
  for (const [id, recorded] of outcomesByShipment(journal)) {
    const [shipment, outcome] = [route.get(id), latestOf(recorded.filter(journal.isCurrent))];
    if (!shipment || !outcome || outcome.state !== 'acknowledged') continue;
    const { payload, parcel } = outcome;
    const showsOutcome =
      shipment.status === payload.outcome &&
      (shipment.codCollected == null || countedOn(shipment, courierId) === cashIn(payload));

    if (readsAsUnvisited(shipment, outcome)) {
      const mayBeOutAgain = payload.outcome !== 'delivered' && hasChangedSince(shipment, parcel);
      const patienceMs = mayBeOutAgain ? BRIEF_PATIENCE_MS : LONG_PATIENCE_MS;
      isAwaiting = chase(draft, outcome, patienceMs) || isAwaiting;
    } else if (showsOutcome) {
      // `resent` stays while the platform does not show the day, or resending would never stop.
      draft.update(outcome, {
        missing: undefined,
        resent: isDayShown ? undefined : outcome.resent,
      });
    }
  }
  return isAwaiting;
}

/** With no list of events, another phone's deliveries show only as their shipments' cash. */
export function inferDeliveries(draft: Draft, workDay: WorkDay, route: Iterable<Shipment>) {
  const { journal, courierId, history } = draft;
  const byShipment = outcomesByShipment(journal);
  for (const shipment of route) {
    const { id: shipmentId, updatedAt } = shipment;
    const codCollected = countedOn(shipment, courierId);
    const isKnown = byShipment
      .get(shipmentId)
      ?.some((one) => cashIn(one.payload) > 0 && !isDropped(one));
    const past = history.parcels.get(shipmentId);
    const wasHandedOver = past?.last?.outcome === 'delivered' && past.counted + past.carried > 0;
    const beginsAfter = journal.opening?.beginsAfter;
    const isEarlier =
      isLater(workDay.openedAt, updatedAt) || (beginsAfter && !isLater(updatedAt, beginsAfter));
    const isOfThisDay = !isEarlier && !wasHandedOver;
    if (codCollected === 0 || isKnown || !isOfThisDay) continue;

    const id = draft.newId();
    const event: DeliveryEvent = {
      ...{ id, workDayId: workDay.id, shipmentId, courierId, codCollected },
      outcome: 'delivered',
      paidBefore: past?.carried,
      occurredAt: updatedAt,
    };
    draft.adopt(id, outcomeOf(event, shipment), { isInferred: true });
  }
}

/** Enters the refused deliveries whose cash the platform remembers. */
export function mergeRefused(draft: Draft, { refused }: DayWork) {
  const known = new Map(draft.journal.recorded.map((outcome) => [outcome.id, outcome]));
  const withdrawnIds = new Set([
    ...draft.journal.reopenings.map(({ payload }) => payload.eventId),
    ...draft.journal.recorded.flatMap(({ payload }) => payload.replacesEventIds ?? []),
  ]);
  for (const { event, shipment } of refused) {
    const outcome = known.get(event.id);
    const past = draft.history.parcels.get(event.shipmentId);
    const counted = Math.max(past?.counted ?? 0, countedOn(shipment, draft.courierId));
    if (outcome) draft.update(outcome, { isCashOnRecord: true });
    else if (!withdrawnIds.has(event.id) && paidWith(event) > counted + (past?.carried ?? 0)) {
      draft.adopt(event.id, outcomeOf(event, shipment), {
        state: 'rejected',
        lastError: shipment.courierId === draft.courierId ? 'finalised' : 'reassigned',
        officeCopy: shipment,
        isCashOnRecord: true,
      });
    }
  }
}

const isConflict = ({ state, lastError }: OutcomeAction) =>
  state === 'rejected' || lastError === 'dayClosed';

/** The platform may count cash for a parcel whose deliveries were all refused or discarded. */
export function followDropped(draft: Draft, reading: Reading) {
  const { journal, courierId } = draft;
  const [outcomesOf, reopenedOf] = [outcomesByShipment(journal), reopenedByShipment(journal)];
  const shipments = shipmentsIn(reading);
  for (const id of new Set([...outcomesOf.keys(), ...reopenedOf.keys()])) {
    const [outcomes = [], reopened = []] = [outcomesOf.get(id), reopenedOf.get(id)];
    const countedIn = (copy?: Shipment) =>
      countedOn(asReopened(copy, reopened, journal), courierId);
    const counted = countedIn(shipments.get(id));
    const deliveries = outcomes.filter(({ payload }) => payload.outcome === 'delivered');
    const recorded = [...reopenedWithCash(reopened).map(({ outcome }) => outcome), ...deliveries];
    const last = recorded.at(-1);
    if (!last || !counted || !deliveries.every((one) => isDropped(one) || needsCorrection(one)))
      continue;

    const isNews = counted > Math.max(...recorded.map(({ officeCopy }) => countedIn(officeCopy)));
    // A late copy of a request may be accepted after the first one met a closed day or a conflict.
    const own = [...deliveries, ...neverWithdrawn(reopened)].find(
      (one) =>
        cashIn(one.payload) === counted &&
        (isUnanswered(one) || (isNews && !one.adopted && isConflict(one))),
    );
    // The shipment leaves the route when its day ends, so this proof of its cash is stored.
    if (isNews) draft.update(last, { officeCopy: shipments.get(id) });
    // Resending tells whether that cash is this delivery's. A finished shipment takes no new event.
    const isOld = own && isUnanswered(own) && !journal.isCurrent(own);
    const resent = isOld ? { at: draft.now, seq: draft.lastSeq, reusesPhoto: false } : undefined;
    if (own) draft.update(own, { ...REQUEUED, resent });
  }
}
