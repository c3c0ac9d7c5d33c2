import { closeBatch } from '../../src/store/commands/intake';
import { receive } from '../../src/store/commands/parcels';
import { signOut } from '../../src/store/commands/session';
import { selectActions } from '../../src/store/selectors/outbox';
import fixture from './fixtures/format2-warehouse.json';
import type { App } from './harness/app';
import { depot } from './harness/depot';
import { linkedApp, type Linked } from './harness/linkedApp';
import { batchesShown, count, create, rows, scanned } from './harness/warehouse';

const HOUR = 3600;

let app: App;
let phone: Linked['phone'];

beforeEach(async () => ({ app, phone } = await linkedApp({}, 'operator')));

const onDisk = (text: string) => [...phone.storage.values()].some((one) => one.includes(text));

/** The phone is off meanwhile, so no timer runs. */
async function returnAfter(hours: number) {
  phone.kill();
  phone.clock.elapsed += hours * HOUR * 1000;
  await app.relaunch();
}

async function scanGoodAndBad() {
  await app.run(receive('RB100000041ME'));
  await app.run(receive('XX999'));
}

test('a received row leaves the list and the disk after a day, with no signal and no tap', async () => {
  await app.run(receive('RB100000041ME'));
  app.goOffline();
  await app.wait(23.9 * HOUR);
  expect([rows(app), onDisk('Mugoša')]).toEqual([['RB100000041ME received'], true]);
  await app.wait(0.2 * HOUR);
  expect([rows(app), onDisk('Mugoša')]).toEqual([[], false]);
});

test('unsent work never goes, and its day starts when it is sent', async () => {
  app.goOffline();
  await app.run(receive('RB100000041ME'));
  await create(app, 'new', 'NEW1');
  await count(app, 'PG-1001', ['RB100000042ME']);
  for (let month = 0; month < 9; month++) await returnAfter(30 * 24);
  expect(rows(app)).toEqual(['NEW1 created', 'RB100000041ME pending']);

  await app.goOnline();
  await returnAfter(23);
  expect(rows(app)).toEqual(['NEW1 created', 'RB100000041ME received']);
  expect(scanned(app, 'PG-1001')).toEqual(['RB100000042ME']);
});

test('a flagged row and a shipment that is still to be received outlast a weekend by a day', async () => {
  await scanGoodAndBad();
  await create(app, 'new', '');
  await returnAfter(65);
  await returnAfter(23);
  expect(rows(app)).toEqual(['UR000000001ME created', 'XX999 unknown']);
  await returnAfter(1);
  expect([rows(app), onDisk('Šoć')]).toEqual([[], false]);
});

test('a clock that is set back a year keeps a row for one more day, and not for a year', async () => {
  await scanGoodAndBad();
  phone.clock.setWallTime('2026-01-06T08:00');
  await app.wait(23 * HOUR);
  expect(rows(app)).toEqual(['XX999 unknown', 'RB100000041ME received']);
  await app.wait(2 * HOUR);
  expect(rows(app)).toEqual(['XX999 unknown']);
});

test('a clock that is set forward a year and back again takes no flagged or unsent row', async () => {
  await scanGoodAndBad();
  app.goOffline();
  await app.run(receive('RB100000042ME'));
  for (const time of ['2028-01-06T08:00', '2027-01-06T09:00']) {
    phone.clock.setWallTime(time);
    await app.wait(HOUR);
    expect(rows(app)).toEqual(['RB100000042ME pending', 'XX999 unknown']);
  }
  await app.wait(24 * HOUR);
  expect(rows(app)).toEqual(['RB100000042ME pending']);
});

test('what a row replaced never comes back as the row, and discarded work goes too', async () => {
  await app.run(receive('NEW1'));
  await create(app, 'new', 'NEW1');
  await app.run(receive('NEW1'));
  await create(app, 'duplicate', 'RB100000032ME');
  await app.discardFirst();
  await returnAfter(24);
  expect(selectActions(app.state)).toEqual([]);
});

test('a closed batch goes after a day with no signal', async () => {
  await count(app, 'NK-1002', ['RB100000047ME', 'RB100000048ME']);
  await app.run(closeBatch('NK-1002', ''));
  app.goOffline();
  await returnAfter(24);
  expect(onDisk('RB100000047ME')).toBe(false);
});

test('a sent batch whose deletion was cut short is never listed again', async () => {
  await count(app, 'NK-1002', ['RB100000047ME']);
  phone.undeletable = /intake\/batches/;
  await app.run(closeBatch('NK-1002', ''));
  await returnAfter(24);
  expect(batchesShown(app)).toEqual(['PG-1001']);
});

test('the flagged rows of an operator who has signed out go as well', async () => {
  await app.run(receive('RB100000001ME'));
  app.goOffline();
  await app.run(receive('RB100000041ME'));
  await app.run(signOut());
  const kept = [];
  for (let day = 0; day < 2; day++) {
    await returnAfter(24);
    phone.lockScreen();
    await phone.rest();
    phone.returnToForeground();
    kept.push([onDisk('Petrović'), onDisk('RB100000041ME')]);
  }
  expect(kept).toEqual([
    [true, true],
    [false, true],
  ]);
});

test('a phone that 0.4.0 filled for 250 days opens with only its last day and its unsent work', async () => {
  const received = fixture.storage['demo.operator/actions/1'];
  phone.storage = new Map(Object.entries(fixture.storage));
  phone.clock.setWallTime('2027-09-13T09:00');
  for (let seq = 100; seq < 100 + 250 * 40; seq++) {
    const day = Math.floor((seq - 100) / 40) + 1;
    const row = received
      .replace('"seq":1,', `"seq":${seq},`)
      .replaceAll('RB100000041ME', `OLD${seq}`)
      .replace('2027-01-06T08:00:00.000Z', new Date(2027, 0, 6 + day, 8).toISOString());
    phone.storage.set(`demo.operator/actions/${seq}`, row);
  }
  app.goOffline();
  await app.relaunch();
  expect(rows(app).slice(39)).toEqual([
    'OLD10060 received',
    'RB100000042ME pending',
    'RB100000032ME stuck',
  ]);
  expect([app.queue.length, app.state.disk.unreadable, onDisk('OLD10059')]).toEqual([3, 0, false]);
});

test("an update over the weekend keeps 0.4.0's flagged rows and issued numbers for a day", async () => {
  phone.storage = new Map(Object.entries(fixture.storage));
  app.goOffline();
  await returnAfter(65);
  const unsent = ['RB100000042ME pending', 'RB100000032ME stuck'];
  expect(rows(app)).toEqual([
    ...unsent,
    'UR000000001ME created',
    'RB100000001ME refused',
    'XX999 unknown',
  ]);
  await returnAfter(24);
  expect(rows(app)).toEqual(unsent);
});

test('day 12 holds and reads no more than day 2', async () => {
  const operator = await depot(10);
  await operator.workUntilDay(2);
  const early = await operator.costs();
  await operator.workUntilDay(12);
  const late = await operator.costs();
  expect([early.actions, late.actions, late.keys]).toEqual([16, 16, early.keys]);
  // A few sequence numbers gain a digit.
  expect(late.bytes - early.bytes).toBeLessThan(100);
  expect(late.bytesRead - early.bytesRead).toBeLessThan(100);
});
