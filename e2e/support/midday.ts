import { randomUUID } from 'node:crypto';
import { unclosedDay } from '../../server/platform/days';
import { courierAccount } from '../../server/platform/office';
import { recordOutcome, todaysShipments } from '../../server/platform/shipments';
import type { Platform } from '../../server/platform/state';

/** Delivers every other shipment of the demo courier's open day, on the platform itself. */
export function reachMidday(platform: Platform) {
  const { user } = courierAccount(platform, 'courier@example.com');
  const workDayId = unclosedDay(platform, user)?.workDay.id ?? '';
  for (const [index, { id, type, codAmount }] of todaysShipments(platform, user).entries()) {
    if (index % 2 === 0) continue;
    recordOutcome(platform, user, {
      id: randomUUID(),
      workDayId,
      shipmentId: id,
      courierId: user.id,
      outcome: 'delivered',
      codCollected: codAmount,
      exchangeTakenBack: type === 'exchange',
      occurredAt: new Date().toISOString(),
    });
  }
}
