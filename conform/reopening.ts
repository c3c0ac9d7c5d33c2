import { randomUUID } from 'node:crypto';
import { endpoints } from '../src/utils/api/endpoints';
import { cashIn } from '../src/utils/domain/courier/cash';
import type { DayWork, DeliveryEvent, Shipment } from '../src/utils/domain/model';
import type { Shift, Stop } from './outcomes';
import { checkDay } from './reads';
import { lookUp, readRoute } from './session';
import { NOTE, now, send, sendTwice } from './write';

const REOPENED = 'An outcome can be reopened, as `offers` announces';

const reopeningOf = ({ id: eventId, workDayId, shipmentId }: DeliveryEvent) => ({
  body: {
    ...{ id: randomUUID(), workDayId, eventId, shipmentId },
    ...{ reason: 'wrong_outcome', note: NOTE, cashHeld: false, occurredAt: now() },
  },
});

function faultInLists({ events, reopened }: DayWork, eventId: string, reopeningId: string) {
  if (events.some(({ id }) => id === eventId)) return 'It is still among the `events`.';
  const listed = reopened.filter(({ event }) => event.id === eventId);
  if (listed.length !== 1) return `It is in \`reopened\` ${listed.length} times.`;
  if (listed[0]?.reopening.id !== reopeningId) return 'It is not listed with its first reopening.';
  return !listed[0].event.syncedAt && 'It has no `syncedAt`, so the app takes it for refused.';
}

function faultInShipment({ trackingNumber, status, codCollected }: Shipment, event: DeliveryEvent) {
  if (status !== 'out_for_delivery') return `${trackingNumber} is \`${status}\`.`;
  const showsCash = Boolean(codCollected) && codCollected === event.codCollected;
  return showsCash && `${trackingNumber} still has the withdrawn \`codCollected\`.`;
}

/**
 * Withdraws an accepted delivery, and delivers its parcel again. Returns the event that then counts
 * in its place, or nothing if none does.
 */
async function reopenDelivery(shift: Shift, shipment: Shipment, event: DeliveryEvent) {
  const { call, findings } = shift;
  findings.requireSuccess(
    'A platform that offers `reopenings` keeps finished shipments on the route',
    await readRoute(call),
    ({ shipments }) =>
      !shipments.some(({ id }) => id === shipment.id) &&
      `${shipment.trackingNumber} has left it, so the app would not offer Reopen.`,
  );
  const first = reopeningOf(event);
  if (!(await sendTwice(shift, REOPENED, endpoints.reopen, first)).ok) return event;

  // A second phone may reopen the event too, and a phone that lost an answer may repeat it.
  findings.requireSuccess(
    'A second reopening of one event succeeds',
    await send(shift, endpoints.reopen, reopeningOf(event)),
  );
  findings.requireSuccess(
    'A repeat of a reopened event succeeds',
    await send(shift, endpoints.recordOutcome, { body: event }),
  );

  findings.requireSuccess(
    'A reopened shipment is out for delivery, without the cash, also after a repeat of its event',
    await lookUp(call, shipment.trackingNumber),
    (reopened) => faultInShipment(reopened, event),
  );
  const work = (await checkDay(shift))?.work;
  if (work) {
    findings.require(
      "A reopened event moves from the day's `events` to its `reopened`",
      faultInLists(work, event.id, first.body.id),
    );
  }

  const body = { ...event, id: randomUUID(), occurredAt: now() };
  const again = await send(shift, endpoints.recordOutcome, { body });
  return findings.requireSuccess('A reopened shipment takes a new outcome', again) && body;
}

/** Returns the day's events as they count afterwards, and the cash that was withdrawn. */
export async function checkReopening(shift: Shift, stops: Stop[], events: DeliveryEvent[]) {
  const shipment = stops.find(({ outcome }) => outcome === 'delivered')?.shipment;
  const event = events.filter(({ shipmentId }) => shipmentId === shipment?.id).pop();
  if (!shipment || event?.outcome !== 'delivered') {
    shift.findings.skip(REOPENED, 'It needs a delivery that the platform accepted.');
    return { events, withdrawn: 0 };
  }
  const standing = await reopenDelivery(shift, shipment, event);
  return {
    events: events.flatMap((one) => (one === event ? standing || [] : one)),
    withdrawn: standing === event ? 0 : cashIn(event),
  };
}
