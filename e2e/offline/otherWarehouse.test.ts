import { closeBatch } from '../../src/store/commands/intake';
import { lookUpShipment } from '../../src/store/commands/lookup';
import { receive } from '../../src/store/commands/parcels';
import { retry } from '../../src/store/commands/pending';
import { NO_CONTENT, onSpecPlatform, shipment, shipments } from './harness/specPlatform';
import { batchesShown, count, create, intakeKeys, rows } from './harness/warehouse';

// This platform knows `pg-1/me`, and not `PG1/ME`, which is the phone's key for it.

/** Batch 12 announces the first five of six parcels. */
async function inWarehouse(written = NO_CONTENT) {
  const stock = shipments(6, { status: 'created', courierId: null });
  const world = await onSpecPlatform('operator', stock, written);
  const expectedTrackingNumbers = stock.slice(0, 5).map(({ trackingNumber }) => trackingNumber);
  world.db.batches.push({ id: 12, expectedTrackingNumbers, state: 'open' });
  await world.app.retry();
  const inStock = () =>
    stock.flatMap(({ status, trackingNumber }) =>
      status === 'in_warehouse' ? trackingNumber : [],
    );
  return { ...world, inStock };
}

describe.each([
  ['a 204', NO_CONTENT],
  ['any JSON', () => Response.json({ ok: true })],
])('where a write is answered with %s', (_, written) => {
  test("a scan goes in the platform's spelling, or else as it was scanned", async () => {
    const { app, inStock } = await inWarehouse(written);
    app.goOffline();
    for (const code of ['PG 1/ME', ' ]d2pg-6/me\u001d\r\n', 'pg-9/me'])
      await app.run(receive(code));
    expect(await app.run(receive('PG6/ME'))).toBe('alreadyScanned');
    await app.relaunch();
    await app.goOnline();
    expect(inStock()).toEqual(['pg-1/me', 'pg-6/me']);
    expect(rows(app)).toEqual(['PG9/ME unknown', 'PG6/ME received', 'PG1/ME received']);
    expect(await create(app, 'new', 'PG6/ME')).toBe('numberTaken');
  });

  test('a created number keeps its spelling, also when it is then typed another way', async () => {
    const { app, inStock } = await inWarehouse(written);
    await create(app, 'new', ' Ab-77 12 ');
    expect(rows(app)).toEqual(['AB7712 created']);
    await app.run(receive('ab7712'));
    expect([rows(app), inStock()]).toEqual([['AB7712 received'], ['Ab-77 12']]);
  });

  test('a batch closes with the numbers as announced, and an extra one as scanned', async () => {
    const { app, db } = await inWarehouse(written);
    await count(app, '12', ['PG1/ME', 'pg-2/me', 'Pg 3/Me', 'PG-4/ME', 'pg-6/me\n']);
    await app.relaunch();
    await app.run(closeBatch('12', 'Kiša'));
    expect(db.batches).toMatchObject([
      { scannedTrackingNumbers: ['pg-1/me', 'pg-2/me', 'pg-3/me', 'pg-4/me', 'pg-6/me'] },
    ]);
    expect([app.queue, batchesShown(app), intakeKeys(app)]).toEqual([[], [], []]);
  });
});

test('Retry sends a refused scan in the same spelling', async () => {
  const { app, intercept, recover, inStock } = await inWarehouse();
  intercept(() => new Response(null, { status: 422 }));
  await app.run(receive('pg-6/me'));
  recover();
  await app.run(retry(app.queue[0]?.id ?? ''));
  expect(inStock()).toEqual(['pg-6/me']);
});

test('the longest spelling still writes at most 2 KB', async () => {
  const code = 'ab-'.repeat(33);
  const parcel = shipment(1, { trackingNumber: code });
  const { app, phone } = await onSpecPlatform('operator', [parcel], () => Response.json(parcel));
  phone.bytesWritten = 0;
  await app.run(receive(code));
  expect(rows(app)).toEqual([`${'AB'.repeat(33)} received`]);
  expect(phone.bytesWritten).toBeLessThanOrEqual(2048);
});

test("a courier's lookup goes as it was scanned", async () => {
  const { app } = await onSpecPlatform('courier', [shipment(1, { courierId: 3 })]);
  expect(await app.run(lookUpShipment(']C1pg-1/me\n'))).toMatchObject({ id: 'shipment-1' });
});
