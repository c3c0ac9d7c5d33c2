import { randomUUID } from 'node:crypto';
import { endpoints } from '../src/utils/api/endpoints';
import {
  isUnresolved,
  OUTCOMES,
  type DeliveryEvent,
  type Outcome,
  type Shipment,
} from '../src/utils/domain/model';
import type { Fault } from '../src/utils/domain/queue/action';
import { refusalOf } from './explain';
import { photoForm } from './photo';
import { checkDay } from './reads';
import { lookUp, readRoute, type Session } from './session';
import { NOTE, now, send, sendTwice } from './write';

export interface Shift extends Session {
  workDayId: string;
}

export interface Stop {
  shipment: Shipment;
  outcome: Outcome;
}

export const REASSIGNED =
  "An outcome for another courier's shipment is a 409 `reassigned` with the shipment";

const accepted = (outcome: Outcome) => `The outcome \`${outcome}\` is accepted`;

/** A shipment for each outcome, as far as the route goes. The delivery has cash if any has. */
export function chooseStops(route: Shipment[]): Stop[] {
  const open = route.filter(isUnresolved);
  const ordered = [
    ...open.filter(({ codAmount }) => codAmount),
    ...open.filter(({ codAmount }) => !codAmount),
  ];
  return OUTCOMES.flatMap((outcome, index) => {
    const shipment = ordered[index];
    return shipment ? [{ shipment, outcome }] : [];
  });
}

export async function uploadPhoto(session: Session): Promise<string | undefined> {
  const input = { form: photoForm(), idempotencyKey: randomUUID() };
  const first = await send(session, endpoints.uploadPhoto, input);
  if (!session.findings.requireSuccess('Uploading a JPEG gives its `url`', first)) return undefined;

  const again = await send(session, endpoints.uploadPhoto, input);
  if (session.findings.requireSuccess(`A repeated ${first.route} succeeds`, again)) {
    session.findings.option('photoKey', again.data.url === first.data.url);
  }
  return first.data.url;
}

function eventFor({ user, workDayId }: Shift, { shipment, outcome }: Stop): DeliveryEvent {
  const isDelivery = outcome === 'delivered';
  return {
    id: randomUUID(),
    workDayId,
    shipmentId: shipment.id,
    courierId: user.id,
    outcome,
    reason: outcome === 'failed' ? 'not_at_home' : undefined,
    note: NOTE,
    codCollected: isDelivery && shipment.codAmount > 0 ? shipment.codAmount : undefined,
    exchangeTakenBack: isDelivery && shipment.type === 'exchange' ? true : undefined,
    occurredAt: now(),
  };
}

/** Sends an event that the platform has to refuse. */
async function conflict(shift: Shift, title: string, stop: Stop, fault: Fault) {
  const body = eventFor(shift, stop);
  const result = await send(shift, endpoints.recordOutcome, { body });
  const refusal = refusalOf(result);
  const lack =
    refusal?.fault !== fault
      ? result.status === 409 && ` Its \`code\` is not \`${fault}\`.`
      : refusal.shipment?.id !== stop.shipment.id && ' It has no readable `shipment`.';
  const isRight = refusal?.fault === fault && !lack;
  shift.findings.require(title, !isRight && shift.findings.explain(result) + (lack || ''));
  return { event: body, wasAccepted: result.ok };
}

async function checkStanding({ call, findings }: Shift, { shipment, outcome }: Stop, cash: number) {
  findings.requireSuccess(
    "An outcome sets the shipment's `status`",
    await lookUp(call, shipment.trackingNumber),
    ({ status }) =>
      status !== outcome && `${shipment.trackingNumber} is \`${status}\` after \`${outcome}\`.`,
  );
  const route = await readRoute(call);
  if (!route.ok || outcome !== 'delivered') return;
  const listed = route.data.shipments.find(({ id }) => id === shipment.id);
  findings.option('finishedStops', listed !== undefined && (listed.codCollected ?? 0) === cash);
}

/** Records the outcomes, and returns the events that the platform accepted. */
export async function recordOutcomes(shift: Shift, stops: Stop[]): Promise<DeliveryEvent[]> {
  const { findings } = shift;
  const events: DeliveryEvent[] = [];
  for (const outcome of OUTCOMES)
    findings.skip(
      accepted(outcome),
      'It needs one more open shipment on the route, and a failure needs a photo.',
    );

  for (const stop of stops) {
    const photoUrl = stop.outcome === 'failed' ? await uploadPhoto(shift) : undefined;
    if (stop.outcome === 'failed' && !photoUrl) continue;
    const body = { ...eventFor(shift, stop), photoUrl };
    if (!(await sendTwice(shift, accepted(stop.outcome), endpoints.recordOutcome, { body })).ok)
      continue;
    events.push(body);
    await checkStanding(shift, stop, body.codCollected ?? 0);
    if (stop.outcome !== 'delivered') continue;

    const second = await conflict(
      shift,
      'A second outcome for a shipment is a 409 `finalised` with the shipment',
      stop,
      'finalised',
    );
    if (second.wasAccepted) events.push(second.event);
    else if (second.event.codCollected) {
      const refused = (await checkDay(shift))?.work?.refused ?? [];
      findings.option(
        'refusedCash',
        refused.some(({ event }) => event.id === second.event.id),
      );
    }
  }
  return events;
}

export async function checkReassigned(shift: Shift, trackingNumber: string) {
  const found = await lookUp(shift.call, trackingNumber);
  if (!found.ok) return shift.findings.skip(REASSIGNED, shift.findings.explain(found));
  if ((found.data.courierId ?? shift.user.id) === shift.user.id) {
    return shift.findings.skip(REASSIGNED, `${trackingNumber} is not with another courier.`);
  }
  await conflict(
    shift,
    REASSIGNED,
    { shipment: found.data, outcome: 'returned_to_warehouse' },
    'reassigned',
  );
}
