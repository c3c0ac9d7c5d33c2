import { startShift } from '../../src/store/commands/day';
import { deleteExpense } from '../../src/store/commands/expenses';
import { lookUpShipment } from '../../src/store/commands/lookup';
import { receive } from '../../src/store/commands/parcels';
import { clearLog, readLog } from '../../src/utils/report';
import { App } from './harness/app';
import { NO_CONTENT, onSpecPlatform, shipment, shipments } from './harness/specPlatform';
import { rows } from './harness/warehouse';
import { WatchedPhone } from './harness/watchedPhone';
import { closePlatforms, otherPlatform } from '../support/otherPlatform';

const HOUR = 3600;

afterEach(closePlatforms);

async function onShift(stock = shipments(3), written = NO_CONTENT) {
  const world = await onSpecPlatform('courier', stock, written);
  await world.app.run(startShift());
  return world;
}

const page = (status: number) => () =>
  new Response('<!doctype html><h1>Sign in to Wi-Fi</h1>', { status });

test.each([
  ['a 204', NO_CONTENT],
  ['any JSON', () => Response.json({ ok: true }, { status: 201 })],
])("a courier's day comes to 40.50 where a write is answered with %s", async (_, written) => {
  const { app, db } = await onSpecPlatform('courier', shipments(3), written);
  expect([app.state.sync.problem, app.day.workDay, app.day.shipments.size]).toEqual([
    null,
    null,
    3,
  ]);

  app.goOffline();
  await app.run(startShift());
  await app.deliver(1);
  await app.spend('fuel', 700);
  await app.goOnline();
  await app.deliver(2);
  await app.fail(3);
  await app.spend('fuel', 500);
  await app.spend('toll', 250);
  await app.run(deleteExpense('toll'));
  await app.relaunch();
  await app.wait(HOUR);
  expect([app.queue, app.changes, app.toHandOver]).toEqual([[], [], 4050]);

  expect(await app.settle()).toBe('saved');
  expect([...db.events.values()]).toMatchObject([
    { codCollected: '20.00' },
    { codCollected: '35.50' },
    { outcome: 'failed', photoUrl: 'https://files.example/1.jpg' },
  ]);
  expect([...db.expenses.values()]).toMatchObject([{ workDayId: '501', amount: '5.00' }]);
  expect([...db.settlements.values()]).toMatchObject([
    { workDayId: '501', takings: '55.50', cashToHandOver: '40.50', unacceptedCash: [] },
  ]);
  await app.wait(HOUR);
  expect([app.queue, app.collected, db.days.length]).toEqual([[], 0, 1]);
  expect(app.pastDays).toMatchObject([{ state: 'submitted', sums: { takings: 5550 } }]);
});

test('a null phone, an unknown status or a huge address costs at most its own shipment', async () => {
  const { app, db } = await onShift(shipments(80));
  await app.deliver(1);
  Object.assign(db.shipments[77] ?? {}, { recipientPhone: null });
  db.shipments.push(
    shipment(81, { status: 'held_at_customs' }),
    shipment(82, { address: 'x'.repeat(2_200_000) }),
  );
  await app.retry();
  app.goOffline();
  await app.relaunch();

  expect(app.day.shipments.size).toBe(80);
  expect(app.stop(78)?.recipientPhone).toBe('');
  expect(app.state.records?.unreadable).toMatchObject([
    { trackingNumber: 'pg-81/me', field: 'status' },
    { trackingNumber: 'pg-82/me', field: 'address' },
  ]);
  await app.goOnline();
  expect([app.toHandOver, await app.settle()]).toEqual([1000, 'saved']);
});

test("an event's reason may be free text", async () => {
  const { app, db, intercept } = await onShift();
  const event = { id: 9, shipmentId: 'shipment-3', outcome: 'failed', reason: 'Pas u dvorištu' };
  const events = [{ ...event, occurredAt: '2027-01-06T08:00:00' }];
  Object.assign(db.shipments[2] ?? {}, { status: 'failed' });
  intercept(
    ({ pathname }) =>
      pathname.endsWith('/current') && Response.json({ workDay: db.days[0], events, expenses: [] }),
  );
  await app.retry();
  expect(app.state.sync.problem).toBeNull();
  expect(app.day.outcomes.get('shipment-3')?.payload.reason).toBe('Pas u dvorištu');
});

describe.each([401, 403, 404, 405])('behind a page with status %i', (status) => {
  test('the day goes on, and 100 outcomes and their photos arrive by themselves', async () => {
    const { app, db, intercept, recover } = await onShift(shipments(100));
    intercept(page(status));
    for (let stop = 1; stop <= 100; stop++) await (stop % 10 ? app.deliver(stop) : app.fail(stop));
    await app.wait(HOUR);
    await app.relaunch();
    expect([app.state.session.ended, app.queue.length, app.collected]).toEqual([null, 100, 5550]);

    recover();
    await app.wait(60);
    expect([app.queue, db.events.size, db.photos]).toEqual([[], 100, 10]);
  });

  test('400 scans arrive by themselves, and none is called unknown', async () => {
    const stock = shipments(400, { status: 'created' });
    const { app, intercept, recover } = await onSpecPlatform('operator', stock);
    intercept(page(status));
    for (let id = 1; id <= 400; id++) await app.run(receive(`pg-${id}/me`));
    await app.wait(HOUR);
    recover();
    await app.wait(60);
    expect(stock.filter((one) => one.status === 'in_warehouse')).toHaveLength(400);
    expect(rows(app).filter((row) => row.endsWith(' received'))).toHaveLength(400);
  });
});

test('a 409 with no message is a change by the office, and its cash stays in hand', async () => {
  const { app, db } = await onShift();
  Object.assign(db.shipments[1] ?? {}, { courierId: 3 });
  await app.deliver(2);
  expect(app.state.outbox.actions.at(-1)).toMatchObject({
    state: 'rejected',
    lastError: 'reassigned',
    officeCopy: { courierId: '3' },
  });
  expect([app.queue, app.toHandOver]).toEqual([[], 2550]);
});

describe('a route that comes 25 at a time', () => {
  async function inPages(headers: (next: number) => Record<string, string>) {
    const { app, db, intercept } = await onShift();
    db.shipments.push(...shipments(80, { status: 'out_for_delivery' }).slice(3));
    intercept(({ pathname, searchParams }) => {
      const from = Number(searchParams.get('from'));
      const init = { headers: from + 25 < 80 ? headers(from + 25) : {} };
      return (
        pathname === '/api/shipments' && Response.json(db.shipments.slice(from, from + 25), init)
      );
    });
    await app.retry();
    return [app.day.shipments.size, app.state.sync.problem?.fault];
  }

  test('loads whole by its links', async () => {
    const link = (next: number) => ({ Link: `<?scope=today&from=${next}>; rel="next"` });
    expect(await inPages(link)).toEqual([80, undefined]);
  });

  test('is never shown in part when it has none', async () => {
    expect(await inPages(() => ({ 'X-Total-Count': '80' }))).toEqual([3, 'paged']);
  });
});

test('an hour of 429 gets a handful of requests, and then all 50 actions arrive', async () => {
  const { app, phone, db, intercept, recover } = await onShift(shipments(50));
  intercept(() => new Response(null, { status: 429, headers: { 'Retry-After': '120' } }));
  phone.attempts = [];
  for (let stop = 1; stop <= 50; stop++) await app.deliver(stop);
  await app.wait(HOUR);
  expect(phone.attempts.map(({ second }) => second)).toEqual([0, 120, 360, 840, 1740, 2640, 3540]);
  recover();
  await app.wait(900);
  expect([app.queue, db.events.size]).toEqual([[], 50]);
});

test('a 150 MB answer is refused early, and the outbox stays whole', async () => {
  const { app: before, phone } = await onShift();
  before.goOffline();
  await before.deliver(1);
  const megabyte = Buffer.alloc(1_000_000, ' ');
  let mostSent = 0;
  const { device } = await otherPlatform((response, { url }) => {
    if (!url?.includes('/shipments')) return void response.writeHead(503).end();
    let sent = 0;
    const pour = () => {
      mostSent = Math.max(mostSent, ++sent);
      if (sent > 150) response.end();
      else response.write(megabyte, (error) => error || pour());
    };
    pour();
  });

  const { storage, credentials } = phone;
  const app = new App(Object.assign(new WatchedPhone(device.apiUrl), { storage, credentials }));
  await app.relaunch();
  expect(app.state.sync.problem).toMatchObject({ fault: 'tooLarge' });
  expect(mostSent).toBeLessThan(50);
  expect([app.queue.length, app.day.shipments.size, app.collected]).toEqual([1, 3, 2000]);
});

test.each([
  [400, { fault: 'invalid', detail: 'Too short' }],
  [422, { fault: 'invalid', detail: 'Too short' }],
  [403, { fault: 'notAllowed', detail: 'Too short' }],
  [503, { fault: 'serverError' }],
  [404, 'unknown'],
])('a lookup that meets a %i tells the true cause', async (status, told) => {
  const { app, intercept } = await onShift();
  intercept(() => Response.json({ message: 'Too short' }, { status }));
  expect(await app.run(lookUpShipment('X1'))).toEqual(told);
});

test('a throw inside the loop is logged, and sending goes on', async () => {
  const { app, phone, db } = await onShift();
  const after = jest.spyOn(phone.clock, 'after');
  app.goOffline();
  await app.deliver(1);
  clearLog();
  after.mockImplementationOnce(() => {
    throw new RangeError('Too many timers');
  });
  await app.goOnline();
  expect(readLog()).toMatch(/sync\.loop.*RangeError/);
  expect([app.state.sync.refreshing, db.events.size]).toEqual([false, 0]);
  await app.wait(32);
  expect([app.queue, db.events.size, app.state.sync.problem]).toEqual([[], 1, null]);
});
