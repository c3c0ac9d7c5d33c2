import { randomUUID } from 'node:crypto';
import { ADDITIONS } from '../server/contract/additions';
import { endpoints, SCAN_AGE_HEADER } from '../src/utils/api/endpoints';
import type { NewShipment } from '../src/utils/domain/model';
import { isRefused } from './explain';
import { lookUp, readBatches, unknownNumber, type Session } from './session';
import { NOTE, send, sendTwice } from './write';

const CREATED = 'A shipment can be created';
const RECEIVED = 'A shipment can be received';
const BATCH_CLOSED = 'An intake batch can be closed';

const A_YEAR_OLD = { [SCAN_AGE_HEADER]: String(365 * 24 * 3_600_000) };

const newShipment = (trackingNumber?: string): { body: NewShipment } => ({
  body: {
    id: randomUUID(),
    trackingNumber,
    recipientName: NOTE,
    recipientPhone: '+38267000000',
    address: 'Probna 1',
    city: 'Podgorica',
    codAmount: 100,
    senderName: NOTE,
  },
});

/** Creates a shipment with a label's number and one without. Returns a number that can be scanned. */
async function create(session: Session) {
  const { call, findings } = session;
  const plain = await sendTwice(session, CREATED, endpoints.createShipment, newShipment());
  if (!plain.ok) return undefined;
  findings.option('shipmentInAnswer', plain.data !== null);

  const label = unknownNumber();
  const labelled = await sendTwice(
    session,
    `${CREATED} when it is sent with a \`trackingNumber\``,
    endpoints.createShipment,
    newShipment(label),
  );
  const keepsLabel = labelled.ok && (await lookUp(call, label)).ok;
  findings.option('labelNumber', keepsLabel);
  if (!keepsLabel) return plain.data?.trackingNumber;

  findings.option(
    'duplicate',
    isRefused(await send(session, endpoints.createShipment, newShipment(label)), 'duplicate'),
  );
  return label;
}

async function requireStatus(
  { call, findings }: Session,
  title: string,
  trackingNumber: string,
  expected: string,
) {
  findings.requireSuccess(
    title,
    await lookUp(call, trackingNumber),
    ({ status }) => status !== expected && `${trackingNumber} is \`${status}\`.`,
  );
}

/** `delivered` is the number of a shipment that this run has delivered. */
export async function receiveParcels(session: Session, delivered?: string) {
  const { call, findings } = session;
  const scan = (trackingNumber: string, headers?: Record<string, string>) =>
    send(session, endpoints.receive, { body: { trackingNumber }, headers });
  const unknown = await scan(unknownNumber());
  findings.requireRefusal(
    'Receiving an unknown number is a 404',
    unknown,
    isRefused(unknown, 'notFound'),
  );

  const parcel = delivered && (await lookUp(call, delivered));
  if (parcel && parcel.ok && parcel.data.status === 'delivered') {
    findings.option('notReceivable', isRefused(await scan(delivered), 'notReceivable'));
    findings.option('scanAge', isRefused(await scan(delivered, A_YEAR_OLD), 'staleScan'));
  } else {
    for (const { what } of [ADDITIONS.notReceivable, ADDITIONS.scanAge]) {
      findings.skip(what, "It needs a test courier's delivery.");
    }
  }

  const trackingNumber = await create(session);
  if (!trackingNumber) return findings.skip(RECEIVED, "It needs a new shipment's number.");
  await requireStatus(session, 'A new shipment is `created`', trackingNumber, 'created');
  const received = await sendTwice(session, RECEIVED, endpoints.receive, {
    body: { trackingNumber },
  });
  if (!received.ok) return;
  findings.option('shipmentInAnswer', received.data !== null);
  await requireStatus(
    session,
    'A received shipment is `in_warehouse`',
    trackingNumber,
    'in_warehouse',
  );
}

export async function closeBatch(session: Session, id?: string) {
  const { call, findings } = session;
  if (!id) return findings.skip(BATCH_CLOSED, 'Name an open batch with --batch.');
  const open = await readBatches(call);
  const batch = open.ok && open.data.find((one) => one.id === id);
  if (!batch) return findings.skip(BATCH_CLOSED, `${id} is not among the open batches.`);

  const body = { scannedTrackingNumbers: batch.expectedTrackingNumbers, note: NOTE };
  const params = { id };
  const closed = await sendTwice(session, BATCH_CLOSED, endpoints.closeBatch, { params, body });
  if (!closed.ok) return;
  findings.option('batchInAnswer', closed.data !== null);
  const read = await call(endpoints.findBatch, { params });
  findings.option('findBatch', read.ok && read.data !== null);
  findings.requireSuccess(
    'A closed batch is no longer open',
    await readBatches(call),
    (batches) =>
      batches.some((one) => one.id === id && one.state === 'open') && `${id} is still open.`,
  );
}
