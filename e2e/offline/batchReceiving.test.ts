import { inboundNumber } from '../../server/demo/generate';
import { closeBatch } from '../../src/store/commands/intake';
import { clearList, receive } from '../../src/store/commands/parcels';
import { selectResultProgress } from '../../src/store/selectors/intake';
import { selectClearable } from '../../src/store/selectors/runningList';
import { isUnited } from '../../src/utils/domain/warehouse/intake';
import { App } from './harness/app';
import { arrivals, office, refuse, useStandIn } from './harness/platform';
import { count, RECEIVE, rows, scannedOnPlatform, statuses } from './harness/warehouse';

useStandIn();

const BATCH = 'PG-1001';
const CLOSE = `/intake-batches/${BATCH}/close`;
const [A, B, C, D, E] = [
  'RB100000041ME',
  'RB100000042ME',
  'RB100000043ME',
  'RB100000044ME',
  'RB100000045ME',
] as const;
const EXTRA = 'RB100000046ME';

let app: App;
beforeEach(async () => void (app = await App.signedIn('operator')));

const writes = () =>
  app.phone.attempts
    .filter(({ route }) => route === `POST ${RECEIVE}` || route === `POST ${CLOSE}`)
    .map(({ body }) => JSON.parse(String(body)).trackingNumber ?? 'closing');

const batchState = async () => (await arrivals()).batches.find(({ id }) => id === BATCH)?.state;

const results = (phone: App) =>
  selectResultProgress(phone.state).map(({ intake, count: { scanned, missing } }) => ({
    scanned: scanned.length,
    missing,
    isUnited: isUnited(intake),
  }));

test.each(['full', 'plain'])(
  'closing a batch receives its parcels and extras first, on a %s platform',
  async (mode) => {
    await office('reset', { mode });
    app = await App.signedIn('operator');
    await count(app, BATCH, [A, EXTRA, 'X1', 'RB100000001ME']);
    expect(writes()).toEqual([]);

    await app.run(closeBatch(BATCH, ''));
    expect(writes()).toEqual([A, EXTRA, 'X1', 'RB100000001ME', 'closing']);
    expect(statuses(A, EXTRA, B)).toEqual(['in_warehouse', 'in_warehouse', 'created']);
    expect(rows(app)).toEqual([
      'RB100000001ME refused',
      'X1 unknown',
      `${EXTRA} received`,
      `${A} received`,
    ]);
  },
);

test('the closing waits for a parcel that the platform keeps failing on', async () => {
  await count(app, BATCH, [A, B]);
  await refuse(RECEIVE, 503, 5);
  await app.run(closeBatch(BATCH, ''));
  await app.wait(30);
  expect([rows(app), await batchState()]).toEqual([[`${B} received`, `${A} stuck`], 'open']);

  await app.wait(32);
  expect([statuses(A), await batchState(), app.queue]).toEqual([['in_warehouse'], 'closed', []]);
});

test('the closing does not wait for a parcel that the platform refused', async () => {
  await count(app, BATCH, [A, B]);
  await refuse(RECEIVE, 422);
  await app.run(closeBatch(BATCH, ''));
  expect([rows(app), await batchState()]).toEqual([[`${B} received`, `${A} stuck`], 'closed']);
});

test.each([
  [`POST ${RECEIVE}`, 'request'],
  [`POST ${RECEIVE}`, 'reply'],
  [`POST ${CLOSE}`, 'request'],
  [`POST ${CLOSE}`, 'reply'],
] as const)('a kill during %s (%s) loses nothing', async (route, leg) => {
  await count(app, BATCH, [A, B]);
  app.phone.stall(route, leg);
  await app.run(closeBatch(BATCH, ''));
  await app.relaunch();
  expect([statuses(A, B), await scannedOnPlatform(BATCH), app.queue]).toEqual([
    ['in_warehouse', 'in_warehouse'],
    [A, B],
    [],
  ]);
});

test('a closing that the disk refuses receives nothing, and can be made again', async () => {
  await count(app, BATCH, [A]);
  app.phone.diskFull = true;
  expect([await app.run(closeBatch(BATCH, '')), writes()]).toEqual(['storage', []]);
  app.phone.diskFull = false;
  await app.run(closeBatch(BATCH, ''));
  expect(writes()).toEqual([A, 'closing']);
});

test.each(['corrected', 'discarded'])(
  'after a refused closing is %s, only newer scans are received, and ahead of it',
  async (how) => {
    await count(app, BATCH, [A]);
    await refuse(CLOSE, 422);
    await app.run(closeBatch(BATCH, ''));
    if (how === 'discarded') await app.discardFirst();
    await app.run(clearList(selectClearable(app.state)));
    await app.relaunch();

    await count(app, BATCH, [B]);
    await app.run(closeBatch(BATCH, ''));
    expect(writes()).toEqual([A, 'closing', B, 'closing']);
    expect([await scannedOnPlatform(BATCH), app.queue]).toEqual([[A, B], []]);
  },
);

test("a parcel from the morning's batch is no repeat in Receive just after the closing", async () => {
  await count(app, BATCH, [A]);
  await app.wait(3600);
  await count(app, BATCH, [B]);
  await app.run(closeBatch(BATCH, ''));
  expect([await app.run(receive(A)), await app.run(receive(B))]).toEqual([
    'saved',
    'alreadyScanned',
  ]);
});

describe('a batch too large for one write', () => {
  const numbers = Array.from({ length: 250 }, (_, index) => inboundNumber(index + 1));
  const sent = () =>
    app.phone.attempts
      .filter(({ route }) => /^POST \/(warehouse|intake)/.test(route))
      .map(({ body }) => JSON.parse(String(body)).trackingNumber ?? 'closing');

  beforeEach(async () => {
    await office('reset', { inboundSize: 250 });
    app = await App.signedIn('operator');
    await count(app, 'BULK', numbers);
  });

  test('is wholly on the running list while still offline', async () => {
    app.goOffline();
    await app.run(closeBatch('BULK', ''));
    expect([rows(app).length, app.queue.length]).toEqual([250, 251]);
  });

  test('has each parcel received once and then closes, though killed between writes', async () => {
    // A hanging refresh keeps the sync loop from storing the later receipts.
    app.phone.stall('GET /intake-batches');
    await app.retry();
    await app.run(closeBatch('BULK', ''));
    expect(app.queue).toHaveLength(101);

    await app.relaunch();
    expect([sent(), app.queue]).toEqual([[...numbers, 'closing'], []]);
  }, 60_000);
});

describe('what 0.4.0 stored', () => {
  /** Takes from the disk what that release did not write. */
  async function asOlderRelease() {
    for (const [key, text] of app.phone.storage) {
      const value = JSON.parse(text);
      if (value.data?.kind === 'receive') app.phone.storage.delete(key);
      else if (/\/(actions|intake)\//.test(key)) {
        const data = { ...value.data, scanned: undefined, expected: undefined };
        app.phone.storage.set(key, JSON.stringify({ ...value, data }));
      }
    }
    await app.relaunch();
    app.phone.attempts = [];
  }

  beforeEach(async () => {
    app.goOffline();
    await count(app, BATCH, [A]);
  });

  test('scans with no time are received when their batch is closed', async () => {
    await asOlderRelease();
    await app.goOnline();
    await app.run(closeBatch(BATCH, ''));
    expect([writes(), statuses(A)]).toEqual([[A, 'closing'], ['in_warehouse']]);
  });

  test('a queued closing receives nothing, as its operator was told', async () => {
    await app.run(closeBatch(BATCH, ''));
    await asOlderRelease();
    await app.goOnline();
    expect([writes(), await batchState(), results(app)]).toEqual([['closing'], 'closed', []]);
  });
});

describe('two operators who share a batch', () => {
  async function share(mode: string) {
    await office('reset', { mode });
    const [first, second] = [await App.signedIn('operator'), await App.signedIn('operator2')];
    await count(first, BATCH, [A, B, C]);
    await count(second, BATCH, [C, D, E]);
    await first.run(closeBatch(BATCH, ''));
    return { first, second };
  }

  test('both learn the united result, which stays for a day', async () => {
    const { first, second } = await share('full');
    expect(results(first)).toEqual([{ scanned: 3, missing: [D, E], isUnited: true }]);
    await second.run(closeBatch(BATCH, ''));
    expect(results(second)).toEqual([{ scanned: 5, missing: [], isUnited: true }]);

    await first.wait(300);
    await first.relaunch();
    expect(results(first)).toEqual([{ scanned: 5, missing: [], isUnited: true }]);
    expect(first.attemptsAt(`GET /intake-batches/${BATCH}`)).toHaveLength(2);

    first.phone.clock.setWallTime('2027-01-07T08:00');
    await first.wait(300);
    expect(results(first)).toEqual([]);
  });

  test("keep their own phone's count where the platform tells no other", async () => {
    const { first, second } = await share('plain');
    await second.run(closeBatch(BATCH, ''));
    await first.retry();
    expect(results(first)).toEqual([{ scanned: 3, missing: [D, E], isUnited: false }]);
    expect(first.attemptsAt(`GET /intake-batches/${BATCH}`)).toEqual([]);
    expect(new Set(statuses(A, B, C, D, E))).toEqual(new Set(['in_warehouse']));
  });
});
