import { closeBatch } from '../../src/store/commands/intake';
import { receive } from '../../src/store/commands/parcels';
import { sendAll } from '../../src/store/commands/pending';
import { selectRowGroups } from '../../src/store/selectors/runningList';
import { App } from './harness/app';
import { office, parcel, refuse, standIn, useStandIn } from './harness/platform';
import { onSpecPlatform, shipment } from './harness/specPlatform';
import { count, create, RECEIVE, rows, statuses } from './harness/warehouse';

useStandIn();

const A = 'RB100000041ME';
const EXCHANGE = 'RB100000004ME';
const RETURN = 'RB100000005ME';
const TAKEN = 'RB100000048ME';
const HOUR = 3600;

let app: App;

async function start(mode = 'full') {
  await office('reset', { mode });
  app = await App.signedIn('operator');
  const began = Date.now();
  standIn().platform.now = () => began + app.phone.clock.elapsed;
}

beforeEach(() => start());
afterEach(() => void (standIn().platform.now = Date.now));

const flaggedCount = () => selectRowGroups(app.state).flagged.length;

async function goesOutAnd(status: string, trackingNumber = A) {
  await app.wait(HOUR);
  await office('assign', { trackingNumber });
  await app.wait(HOUR);
  await office('change', { trackingNumber, status });
}

describe('a scan from before the parcel last went out', () => {
  test.each([
    ['a true clock', undefined],
    ['a clock that is set back', '2027-01-05T08:00'],
    ['a clock that is set forward', '2027-01-09T08:00'],
  ])('does not bring it back in, with %s, and a new scan does', async (_, time) => {
    app.goOffline();
    await app.run(receive(A));
    await goesOutAnd('failed');
    if (time) app.phone.clock.setWallTime(time);
    await app.goOnline();
    expect([rows(app), statuses(A)]).toEqual([[`${A} outdated`], ['failed']]);

    await app.run(receive(A));
    expect([rows(app), statuses(A)]).toEqual([[`${A} received`], ['in_warehouse']]);
  });

  test('in a batch is dated by the scan and not by the closing, also after a restart', async () => {
    await count(app, 'PG-1001', [A, 'RB100000042ME']);
    await goesOutAnd('failed');
    await app.relaunch();
    await app.run(closeBatch('PG-1001', ''));
    expect(rows(app)).toEqual(['RB100000042ME received', `${A} outdated`]);
  });

  test('is no take-back, though the exchange has been delivered since', async () => {
    await office('unassign', parcel(4));
    app.goOffline();
    await app.run(receive(EXCHANGE));
    await goesOutAnd('delivered', EXCHANGE);
    await app.goOnline();
    expect(rows(app)).toEqual([`${EXCHANGE} outdated`]);
  });

  test('is received by a platform that ignores the age', async () => {
    await start('plain');
    app.goOffline();
    await app.run(receive(A));
    await goesOutAnd('failed');
    await app.goOnline();
    expect(rows(app)).toEqual([`${A} received`]);
  });
});

test('a scan from after the parcel came back is received however late, on a wrong clock', async () => {
  app.phone.clock.setWallTime('2020-01-01T08:00');
  await goesOutAnd('failed');
  app.goOffline();
  await app.run(receive(A));
  await app.wait(5 * HOUR);
  await app.goOnline();
  expect(rows(app)).toEqual([`${A} received`]);
});

test('the age grows with each attempt, under one key and one body', async () => {
  await refuse(RECEIVE, 503, 2);
  await app.run(receive(A));
  await app.wait(6);
  const attempts = app.attemptsAt(`POST ${RECEIVE}`);
  expect(attempts.map(({ scanAge }) => scanAge)).toEqual(['0', '2000', '6000']);
  expect(new Set(attempts.map(({ key, body }) => `${key} ${body}`)).size).toBe(1);
});

describe('a take-back', () => {
  test('is a delivered return or exchange, which is not flagged and keeps its status', async () => {
    for (const number of [1, 4, 5])
      await office('change', { ...parcel(number), status: 'delivered' });
    await app.wait(1);
    await app.run(receive('RB100000001ME'));
    await app.run(receive(EXCHANGE));
    await count(app, 'PG-1001', [RETURN]);
    await app.run(closeBatch('PG-1001', ''));
    expect(rows(app)).toEqual([
      `${RETURN} takeBack`,
      `${EXCHANGE} takeBack`,
      'RB100000001ME refused',
    ]);
    expect([flaggedCount(), statuses(EXCHANGE, RETURN)]).toEqual([1, ['delivered', 'delivered']]);
    expect(await app.run(receive(EXCHANGE))).toBe('alreadyScanned');
  });

  test.each([
    [409, { code: 'not_receivable' }],
    [409, { code: 'wrong_status' }],
    [422, {}],
  ])('is told by a lookup where the refusal is a bare %i %j', async (status, body) => {
    const stock = [shipment(1, { type: 'return', status: 'delivered' })];
    const world = await onSpecPlatform('operator', stock);
    world.intercept((_, method) => method === 'POST' && Response.json(body, { status }));
    await world.app.run(receive('pg-1/me'));
    expect([rows(world.app), world.app.queue]).toEqual([['PG1/ME takeBack'], []]);
  });
});

describe('a scan of a parcel that was created under a taken number', () => {
  beforeEach(async () => {
    app.goOffline();
    await create(app, 'parcel', TAKEN);
    await app.run(receive(TAKEN));
    await app.goOnline();
  });

  test.each([
    ['', 'UR000000001ME created'],
    ['X1', 'X1 created'],
  ])('is dropped when the number is corrected to %j', async (number, row) => {
    await create(app, 'parcel', number);
    expect([rows(app), statuses(TAKEN), app.queue]).toEqual([[row], ['failed'], []]);
  });

  test("is also taken off a batch's extras when the number is corrected", async () => {
    await count(app, 'PG-1001', [A, TAKEN]);
    await create(app, 'parcel', '');
    await app.run(closeBatch('PG-1001', ''));
    expect(statuses(A, TAKEN)).toEqual(['in_warehouse', 'failed']);
  });

  test('is flagged meanwhile, and receives the known shipment if the creation is discarded', async () => {
    expect([rows(app), flaggedCount()]).toEqual([[`${TAKEN} stuck`], 1]);
    await app.discardFirst();
    expect([rows(app), statuses(TAKEN)]).toEqual([[`${TAKEN} received`], ['in_warehouse']]);
  });
});

test("a closed batch's parcel is flagged, not dropped, when a new shipment gives up its number", async () => {
  await create(app, 'mistyped', A);
  await count(app, 'PG-1001', [A]);
  await app.run(closeBatch('PG-1001', ''));
  await create(app, 'mistyped', 'X1');
  expect([rows(app), statuses(A)]).toEqual([[`${A} stuck`, 'X1 created'], ['created']]);

  await app.run(sendAll());
  expect([rows(app), statuses(A)]).toEqual([[`${A} received`, 'X1 created'], ['in_warehouse']]);
});

test('a scan outlasts a correction of its shipment that keeps the number', async () => {
  await refuse('/shipments', 422);
  await create(app, 'parcel', 'X1');
  await app.run(receive('X1'));
  await create(app, 'parcel', 'X1');
  expect([rows(app), statuses('X1')]).toEqual([['X1 received'], ['in_warehouse']]);
});

test.each(['Receive', 'a batch'])(
  'an unknown code that is scanned offline in %s, and then created, is received',
  async (place) => {
    app.goOffline();
    if (place === 'Receive') await app.run(receive('X1'));
    else {
      await count(app, 'PG-1001', ['X1']);
      await app.run(closeBatch('PG-1001', ''));
    }
    await create(app, 'parcel', 'X1');
    await app.relaunch();
    await app.goOnline();
    expect([rows(app), statuses('X1'), app.queue]).toEqual([['X1 received'], ['in_warehouse'], []]);
  },
);
