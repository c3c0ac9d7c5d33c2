import { inboundNumber } from '../../server/demo/generate';
import { acknowledgeDamage } from '../../src/store/commands/books';
import { countScan, removeScan } from '../../src/store/commands/intake';
import { clearList, receive } from '../../src/store/commands/parcels';
import { selectActions } from '../../src/store/selectors/outbox';
import { selectClearable } from '../../src/store/selectors/runningList';
import type { App } from './harness/app';
import { linkedApp, type Linked } from './harness/linkedApp';
import { count, rows, scanned } from './harness/warehouse';

const NUMBERS = Array.from({ length: 205 }, (_, index) => inboundNumber(index + 1));

let app: App;
let phone: Linked['phone'];

const keysLike = (pattern: RegExp) => [...phone.storage.keys()].filter((key) => pattern.test(key));
const stateCounts = () =>
  ['pending', 'received'].map((state) => rows(app).filter((row) => row.endsWith(state)).length);

beforeEach(async () => {
  ({ app, phone } = await linkedApp({ inboundSize: 206 }, 'operator'));
  app.goOffline();
  await count(app, 'BULK', NUMBERS);
  for (const number of NUMBERS) await app.run(receive(number));
});

test('scans are gathered into a few keys, and straight after a launch each is still a repeat', async () => {
  const before = [rows(app), scanned(app, 'BULK')];
  await app.wait(300);
  expect([keysLike(/actions/).length, keysLike(/scans/).length]).toEqual([7, 7]);

  await app.relaunch();
  expect([rows(app), scanned(app, 'BULK')]).toEqual(before);
  expect(await app.run(receive(inboundNumber(1)))).toBe('alreadyScanned');
  expect(await app.run(countScan('BULK', inboundNumber(1)))).toBe('alreadyScanned');
});

test('each bundled scan keeps its own shipment and time', async () => {
  await app.goOnline();
  app.goOffline();
  const before = [selectActions(app.state), app.state.intake.scans];
  await app.wait(300);
  await app.relaunch();
  expect(keysLike(/actions/)).toHaveLength(7);
  expect([selectActions(app.state), app.state.intake.scans]).toEqual(before);
});

test('an answer outranks the bundled scan, and a cleared row stays away', async () => {
  await app.relaunch();
  await app.goOnline();
  app.goOffline();
  await app.relaunch();
  expect(stateCounts()).toEqual([0, 205]);

  await app.run(receive(inboundNumber(206)));
  await app.run(clearList(selectClearable(app.state)));
  await app.relaunch();
  expect([rows(app), keysLike(/actions/)]).toEqual([
    ['RB300000206ME pending'],
    ['demo.operator/actions/206'],
  ]);
});

test('a scan that is removed from a bundle stays removed, and can be made again', async () => {
  await app.relaunch();
  await app.run(removeScan('BULK', inboundNumber(7)));
  await app.relaunch();
  expect(scanned(app, 'BULK')).toHaveLength(204);
  expect(await app.run(countScan('BULK', inboundNumber(7)))).toBe('saved');
  await app.relaunch();
  expect(scanned(app, 'BULK')[0]).toBe('RB300000007ME');
});

test.each([
  ['is full', () => (phone.diskFull = true)],
  ['cannot delete', () => (phone.undeletable = /actions\/50$/)],
])('a disk that %s while bundling loses and doubles nothing', async (_, breakDisk) => {
  breakDisk();
  await app.wait(300);
  [phone.diskFull, phone.undeletable] = [false, undefined];
  await app.relaunch();
  expect([app.queue.length, keysLike(/actions\/~/).length]).toEqual([205, 2]);
});

test('a clearing that stops half way brings no answered scan back as unsent', async () => {
  await app.relaunch();
  await app.goOnline();
  app.goOffline();
  phone.undeletable = /actions\/50$/;
  expect(await app.run(clearList(selectClearable(app.state)))).toBe('storage');
  phone.undeletable = undefined;
  await app.relaunch();
  expect(stateCounts()).toEqual([0, 156]);
});

test('an emptied bundle that cannot be deleted fails no clearing, and goes later', async () => {
  await app.relaunch();
  await app.goOnline();
  phone.undeletable = /~/;
  expect(await app.run(clearList(selectClearable(app.state)))).toBe('saved');
  expect([rows(app), keysLike(/actions/).length]).toEqual([[], 2]);

  phone.undeletable = undefined;
  await app.run(removeScan('BULK', inboundNumber(7)));
  expect(keysLike(/actions/)).toEqual([]);
});

test.each([
  ['one value garbled', (text: string) => text.replace('",7,"', '",?,"'), 204, 1],
  ['one field missing', (text: string) => text.replace('",7,"', '","'), 204, 1],
  ['one field of a wrong type', (text: string) => text.replace('",7,"', '","7","'), 204, 1],
  ['a shared field garbled', (text: string) => text.replace(/waiting/g, 'wa?ting'), 105, 100],
  ['its end cut off', (text: string) => text.split('\n').slice(0, -3).join('\n'), 202, 3],
  ['its list of keys garbled', (text: string) => text.slice(1), 105, 1],
])('a bundle with %s is reported, and what is damaged is kept', async (_, damage, left, told) => {
  await app.relaunch();
  const [key = ''] = keysLike(/actions\/~/);
  phone.storage.set(key, damage(phone.storage.get(key) ?? ''));
  await app.relaunch();
  expect([app.queue.length, app.state.disk.damagedKeys.length]).toEqual([left, told]);

  await app.run(acknowledgeDamage());
  await app.relaunch();
  expect([app.queue.length, app.state.disk.damagedKeys]).toEqual([left, []]);
  expect(keysLike(/^unreadable/)).toHaveLength(told);
});
