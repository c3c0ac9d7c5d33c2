import { collectedIn, paidWith } from '../../src/utils/domain/courier/cash';
import type {
  DeliveryEvent,
  RefusedDelivery,
  ShipmentCash,
  User,
} from '../../src/utils/domain/model';
import { sumOf } from '../../src/utils/domain/money';
import { daysOf } from './days';
import type { Platform } from './state';

// The courier holds a refused delivery's cash all the same, and a second phone has to know.

export function rememberRefused(platform: Platform, event: DeliveryEvent): void {
  // One with no cash is never listed, but may take an earlier one off the list.
  const affectsCash = event.codCollected || event.replacesEventIds?.length;
  if (event.outcome !== 'delivered' || !affectsCash) return;
  platform.refusedEvents.set(`${event.courierId}/${event.id}`, event);
}

export const refusedEvent = (platform: Platform, courier: User, id: string) =>
  platform.refusedEvents.get(`${courier.id}/${id}`);

export function forgetRefused(
  { refusedEvents }: Platform,
  courier: User,
  isVoid: (event: DeliveryEvent) => boolean,
): void {
  for (const [key, event] of refusedEvents) {
    if (event.courierId === courier.id && isVoid(event)) refusedEvents.delete(key);
  }
}

/** What the platform had counted or been told of by the courier's latest settled day. */
function settledCash(platform: Platform, courier: User): ShipmentCash[] {
  const days = daysOf(platform, courier);
  const latestSettled = days.map(({ settlement }) => settlement !== null).lastIndexOf(true);
  return days
    .slice(0, latestSettled + 1)
    .flatMap(({ events, settlement }) => [
      ...collectedIn(events),
      ...(settlement?.unacceptedCash ?? []),
    ]);
}

/** The courier's refused deliveries whose cash no settlement covers. */
export function refusedDeliveries(platform: Platform, courier: User): RefusedDelivery[] {
  const settled = settledCash(platform, courier);
  const reopened = [...platform.reopened.values()].map(({ event }) => event);
  const replaced = new Set(
    [...platform.events.values(), ...platform.refusedEvents.values(), ...reopened]
      .filter(({ courierId }) => courierId === courier.id)
      .flatMap((event) => event.replacesEventIds ?? []),
  );
  return [...platform.refusedEvents.values()].flatMap((event) => {
    const shipment = platform.shipments.get(event.shipmentId);
    const isSuperseded = platform.events.has(event.id) || replaced.has(event.id);
    if (!shipment || event.courierId !== courier.id || isSuperseded) return [];

    const covered = sumOf(settled.filter(({ shipmentId }) => shipmentId === shipment.id));
    return event.codCollected && paidWith(event) > covered ? [{ event, shipment }] : [];
  });
}
