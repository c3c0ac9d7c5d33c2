import { cashIn, paidWith } from '../../src/utils/domain/courier/cash';
import { checkReopeningNote } from '../../src/utils/domain/courier/reopening';
import type { DeliveryEvent, ReopenedEvent, Reopening, User } from '../../src/utils/domain/model';
import { ownDay, stillOpen } from './days';
import { invalid, notFound, Refusal } from './refusal';
import { forgetRefused, refusedEvent } from './refusedCash';
import { companyShipment, reassigned } from './shipments';
import { timestamp, updateShipment, type Platform } from './state';

const LISTED_FOR_MS = 7 * 24 * 60 * 60 * 1000;

/** Takes the event out of its day's takings, and sends its shipment out for delivery again. */
function withdraw(platform: Platform, courier: User, event: DeliveryEvent) {
  const shipment = companyShipment(platform, courier, event.shipmentId);
  if (shipment.courierId !== courier.id) throw reassigned(shipment);
  const [latest, before] = [...platform.events.values()]
    .filter(({ id, shipmentId }) => shipmentId === shipment.id && !platform.reopened.has(id))
    .reverse();
  const hasMovedOn =
    latest?.id !== event.id ||
    shipment.status !== event.outcome ||
    platform.finalisedByOffice.has(shipment.id);
  if (hasMovedOn) {
    throw new Refusal(409, 'finalised', 'The shipment has moved on since this outcome.', shipment);
  }
  const day = stillOpen(ownDay(platform, courier, event.workDayId));

  day.events = day.events.filter(({ id }) => id !== event.id);
  const codCollected = before?.codCollected ?? null;
  updateShipment(platform, { ...shipment, status: 'out_for_delivery', codCollected });
}

/** Withdraws an outcome, and keeps both records. A refused one only stops being listed as such. */
export function reopen(platform: Platform, courier: User, reported: Reopening) {
  const accepted = platform.events.get(reported.eventId);
  const known = platform.reopened.get(reported.eventId);
  const event = known?.event ?? accepted ?? refusedEvent(platform, courier, reported.eventId);
  if (event?.courierId !== courier.id) throw notFound('event');
  if (event.shipmentId !== reported.shipmentId) {
    throw invalid('shipmentId', "Expected the event's shipment");
  }
  if (checkReopeningNote(reported)) throw invalid('note', 'Required when the reason is "other"');

  if (!known && accepted) withdraw(platform, courier, event);
  const reopening = known?.reopening ?? {
    ...reported,
    workDayId: event.workDayId,
    syncedAt: timestamp(platform),
  };
  if (!known) {
    platform.reopened.set(event.id, { event, reopening });
    const wentBack = cashIn(event) > 0 && !reopening.cashHeld;
    // The reopening now speaks for the parcel's refused cash, as far as its own amount goes.
    const isVoid = (refused: DeliveryEvent) => wentBack || paidWith(refused) <= paidWith(event);
    forgetRefused(platform, courier, (one) => one.shipmentId === event.shipmentId && isVoid(one));
  }
  return { reopening, shipment: companyShipment(platform, courier, event.shipmentId) };
}

export const recentlyReopened = (platform: Platform, courier: User): ReopenedEvent[] =>
  [...platform.reopened.values()].filter(
    ({ event, reopening }) =>
      event.courierId === courier.id &&
      platform.now() - Date.parse(reopening.syncedAt ?? '') <= LISTED_FOR_MS,
  );
