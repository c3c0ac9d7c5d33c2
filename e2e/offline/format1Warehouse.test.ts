import { must, signedIn } from '../support/wire/client';
import { closeBatch } from '../../src/store/commands/intake';
import { createShipment, receive } from '../../src/store/commands/parcels';
import { selectIntakeCount, selectProgress } from '../../src/store/selectors/intake';
import { selectRows } from '../../src/store/selectors/runningList';
import { numberOf, stateOf } from '../../src/utils/domain/warehouse/runningList';
// Operators' phones hold data like this, written by 0.2.0. Every later release must pass these
// tests with the fixture unchanged.
import { alreadySent, phone } from './fixtures/format1-warehouse.json';
import type { App } from './harness/app';
import { honourToken, phoneWith } from './harness/fixture';
import { arrivals, office, useStandIn } from './harness/platform';

useStandIn();

let app: App;

beforeEach(async () => {
  app = phoneWith(phone);
  await app.relaunch();
});

/** Brings the stand-in to where the platform was when the phone lost its signal. */
async function restorePlatform() {
  const operator = await signedIn('operator');
  for (const batch of alreadySent.batches) await office('batches', batch);
  for (const scan of alreadySent.scans) await must(operator('POST /warehouse/receive', scan));
  for (const shipment of alreadySent.shipments) await must(operator('POST /shipments', shipment));
  honourToken(phone);
}

test("an operator's format 1 opens offline with its session and running list", () => {
  expect(app.state).toMatchObject({
    disk: { phase: 'open', unreadable: 0 },
    session: { account: { user: { id: 'operator', role: 'operator' } }, ended: null },
  });
  const rows = selectRows(app.state);
  expect(rows.map((row) => [numberOf(row), stateOf(row), row.officeCopy?.status])).toEqual([
    [undefined, 'created', undefined],
    ['RB100000051ME', 'pending', undefined],
    ['RB100000042ME', 'pending', undefined],
    ['RB100000043ME', 'stuck', undefined],
    ['RB100000032ME', 'stuck', undefined],
    ['UR000000001ME', 'created', 'created'],
    ['RB100000001ME', 'refused', 'assigned'],
    ['XX999', 'unknown', undefined],
    ['RB100000041ME', 'received', 'in_warehouse'],
  ]);
  expect(rows.at(-1)?.officeCopy).toMatchObject({ recipientName: 'Nađa Mugoša', codAmount: 2490 });
  expect(app.queue.filter(({ state }) => state === 'flagged')).toMatchObject([
    { lastError: 'duplicate', payload: { recipientName: 'Vesna Lučić', codAmount: 1200 } },
    { lastError: 'invalid', payload: { trackingNumber: 'RB100000043ME' } },
  ]);
});

test("an operator's format 1 keeps its cached, begun and closed batches", () => {
  const progress = selectProgress(app.state).map(({ intake, count }) => ({
    intake,
    expected: count.expected.length,
    scanned: count.scanned.length,
  }));
  expect(progress).toMatchObject([
    { expected: 5, scanned: 3, intake: { batch: { id: 'PG-1001' }, closing: undefined } },
    {
      expected: 2,
      scanned: 1,
      intake: { batch: { id: 'NK-1002' }, closing: { state: 'waiting' } },
    },
    { expected: 1, scanned: 0, intake: { batch: { id: 'BR-1003' }, closing: undefined } },
  ]);
  expect(selectIntakeCount(app.state, 'PG-1001')).toMatchObject({
    scanned: ['RB100000042ME', 'RB100000046ME', 'RB100000041ME'],
    missing: ['RB100000043ME', 'RB100000044ME', 'RB100000045ME'],
    extra: ['RB100000046ME'],
  });
});

test("an operator's format 1 drains, and its flagged and begun work can be finished", async () => {
  await restorePlatform();
  await app.goOnline();
  const [duplicate] = app.queue;
  expect(app.queue.map(({ state }) => state)).toEqual(['flagged', 'flagged']);
  if (duplicate?.kind !== 'createShipment') throw new Error('The duplicate is not first');

  const { id, ...details } = duplicate.payload;
  await app.run(createShipment(id, { ...details, trackingNumber: 'RB100000052ME' }));
  await app.run(receive('RB100000043ME'));
  await app.run(closeBatch('PG-1001', ''));
  expect(app.queue).toEqual([]);

  const { shipments, batches } = await arrivals();
  expect(shipments).toMatchObject([
    { trackingNumber: 'RB100000041ME', status: 'in_warehouse' },
    { trackingNumber: 'UR000000001ME', status: 'created', recipientName: 'Goran Đurišić' },
    { trackingNumber: 'RB100000042ME', status: 'in_warehouse' },
    {
      trackingNumber: 'RB100000051ME',
      status: 'in_warehouse',
      recipientName: 'Milena Vujošević',
      recipientPhone: '+38269005151',
      address: 'Vasa Raičkovića 18',
      city: 'Podgorica',
      codAmount: '42.90',
      senderName: 'Primjer Shop',
    },
    { trackingNumber: 'UR000000002ME', status: 'created', recipientName: 'Jovan Šoć' },
    { trackingNumber: 'RB100000052ME', status: 'created', codAmount: '12.00' },
    { trackingNumber: 'RB100000043ME', status: 'in_warehouse' },
    { trackingNumber: 'RB100000046ME', status: 'in_warehouse' },
  ]);
  expect(batches.filter(({ state }) => state === 'closed')).toMatchObject([
    { id: 'PG-1001', scannedTrackingNumbers: ['RB100000041ME', 'RB100000046ME', 'RB100000042ME'] },
    { id: 'NK-1002', scannedTrackingNumbers: ['RB100000047ME'], note: 'Nedostaje jedna' },
  ]);
});
