import { closeBatch, removeScan } from '../../src/store/commands/intake';
import { receive } from '../../src/store/commands/parcels';
import { App } from './harness/app';
import { refuse, useStandIn } from './harness/platform';
import {
  batchesShown,
  count,
  create,
  intakeKeys,
  RECEIVE,
  rows,
  scanned,
  scannedOnPlatform,
} from './harness/warehouse';

useStandIn();

const BATCH = 'PG-1001';
const CLOSE = `/intake-batches/${BATCH}/close`;

let app: App;
beforeEach(async () => void (app = await App.signedIn('operator')));

test.each([
  ['from its scan is received', true, 'X1 received'],
  ['from Home is only created', false, 'X1 created'],
])('an unknown parcel whose shipment is made %s', async (_, isFromScan, row) => {
  await app.run(receive('X1'));
  await create(app, 'parcel', 'X1', isFromScan);
  expect([rows(app), app.queue]).toEqual([[row], []]);
});

describe('a correction', () => {
  test('of a refused scan waits for a creation of its number that was made since', async () => {
    await refuse(RECEIVE, 422);
    await app.run(receive('X1'));
    app.goOffline();
    await create(app, 'parcel', 'X1');
    await app.run(receive('X1'));

    await app.goOnline();
    expect([rows(app), app.queue]).toEqual([['X1 received'], []]);
  });

  test('of a duplicate to a number that was scanned as unknown shows it as created', async () => {
    await create(app, 'parcel', 'RB100000041ME');
    await app.run(receive('X1'));
    expect(rows(app)).toEqual(['X1 unknown', 'RB100000041ME stuck']);

    await create(app, 'parcel', 'X1');
    expect([rows(app), app.queue]).toEqual([['X1 created'], []]);
  });
});

test("a batch's last scan shows as removed once it is off the disk, whatever else fails", async () => {
  await count(app, BATCH, ['X1']);
  app.phone.undeletable = /\/intake\/batches\//;
  expect(await app.run(removeScan(BATCH, 'X1'))).toBe('saved');

  await count(app, BATCH, ['X1']);
  await app.relaunch();
  expect(scanned(app, BATCH)).toEqual(['X1']);
});

describe('a discarded closing that arrives anyway', () => {
  let arrive: () => Promise<void>;

  beforeEach(async () => {
    await count(app, BATCH, ['X1']);
    await refuse(CLOSE, 503, 5);
    await app.run(closeBatch(BATCH, ''));
    await app.wait(30);
    arrive = app.phone.stall(`POST ${CLOSE}`);
    await app.retry();
    expect(await app.discardFirst()).toBe('saved');
  });

  test('takes the batch away if nothing was scanned since', async () => {
    await arrive();
    expect([batchesShown(app), intakeKeys(app)]).toEqual([['NK-1002'], []]);
    expect(await scannedOnPlatform(BATCH)).toEqual(['X1']);
  });

  test('leaves newer scans on the phone, until a second closing adds them', async () => {
    await count(app, BATCH, ['X2']);
    await arrive();
    await app.relaunch();
    expect([scanned(app, BATCH), await scannedOnPlatform(BATCH)]).toEqual([['X2', 'X1'], ['X1']]);

    await app.run(closeBatch(BATCH, ''));
    expect([batchesShown(app), intakeKeys(app)]).toEqual([['NK-1002'], []]);
    expect(await scannedOnPlatform(BATCH)).toEqual(['X1', 'X2']);
  });
});

describe.each([
  ['cut short', (text: string) => text.slice(0, -10)],
  ['of a future format', (text: string) => text.replace('"format":2', '"format":99')],
])('a stored value that is %s', (_, spoil) => {
  async function relaunchWithSpoiled(name: RegExp) {
    const [key = '', text = ''] = [...app.phone.storage].find(([one]) => name.test(one)) ?? [];
    app.phone.storage.set(key, spoil(text));
    await app.relaunch();
    const { phase, unreadable, damagedKeys } = app.state.disk;
    expect([phase, unreadable + damagedKeys.length]).toEqual(['open', 1]);
    return spoil(text);
  }

  test('in a queued scan is reported and kept, and the other scans are sent', async () => {
    app.goOffline();
    await app.run(receive('RB100000041ME'));
    await app.run(receive('RB100000042ME'));
    const spoiled = await relaunchWithSpoiled(/\/actions\//);

    await app.goOnline();
    expect(rows(app)).toEqual(['RB100000042ME received']);
    expect([...app.phone.storage.values()]).toContain(spoiled);
  });

  test.each([
    ["a batch's scan", /\/intake\/scans\//, ['X2']],
    ['a begun batch', /\/intake\/batches\//, ['X1', 'X2']],
  ])('in %s is reported and set aside, and the rest is sent', async (_, name, sent) => {
    await count(app, BATCH, ['X1', 'X2']);
    const spoiled = await relaunchWithSpoiled(name);

    await app.run(closeBatch(BATCH, ''));
    await app.relaunch();
    expect([await scannedOnPlatform(BATCH), app.state.disk.unreadable]).toEqual([sent, 0]);
    expect([...app.phone.storage.values()]).toContain(spoiled);
  });
});
