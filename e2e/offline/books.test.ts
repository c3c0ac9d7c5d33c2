import { markChangesSeen } from '../../src/store/commands/books';
import { startShift } from '../../src/store/commands/day';
import { refreshIfOld, retry } from '../../src/store/commands/pending';
import { signOut } from '../../src/store/commands/session';
import { selectUnseenChanges } from '../../src/store/selectors/books';
import { App } from './harness/app';
import { arrivals, office, parcel, refuse, stopsReported, useStandIn } from './harness/platform';

useStandIn();

let app: App;

beforeEach(async () => void (app = await App.onShift()));

const DAY_SECONDS = 24 * 3600;

describe('a delivery of 48.90 that was refused and discarded', () => {
  beforeEach(async () => {
    await refuse('/delivery-events', 422);
    await app.deliver(7);
    await app.discardFirst();
  });

  test('is held, and is not Outstanding', () => {
    expect([app.collected, app.outstanding]).toEqual([4890, 25999]);
    expect(app.stop(7)).toMatchObject({ toCollect: 0, paid: 4890, onRecord: 0 });
  });

  test.each([
    ['48.90', 0],
    ['60.00', 1110],
  ])('is not asked for on the next day, when %s is due', async (codAmount, rest) => {
    await app.settle();
    await office('change', { ...parcel(7), codAmount });
    await app.run(startShift());
    await app.relaunch();
    expect(app.stop(7)).toMatchObject({ toCollect: rest, paid: 4890, onRecord: 4890 });
    expect([app.collected, app.outstanding]).toEqual([0, 25999 + rest]);

    await app.deliver(7, { codCollected: rest, paidBefore: 4890, note: 'Plaćeno ranije' });
    expect([app.queue, app.toHandOver]).toEqual([[], rest]);
  });
});

test.each([
  [0, 2550],
  [4000, -1450],
])('a refused 35.50, the payout and %i cents of fuel make one figure, %i', async (fuel, figure) => {
  app.goOffline();
  await office('reassign', parcel(2));
  await app.deliver(2);
  if (fuel) await app.spend('fuel', fuel);
  expect(app.toHandOver).toBe(figure);
  await app.goOnline();
  expect([app.toHandOver, app.collected]).toEqual([figure, 3550]);
});

test('discarding a refused expense takes its edit with it', async () => {
  app.goOffline();
  await app.spend('fuel', 500);
  await app.spend('fuel', 700);
  await refuse('/expenses', 422);
  await app.goOnline();
  await app.discardFirst();
  expect([app.queue, app.day.expenses.size, (await arrivals()).expenses]).toEqual([[], 0, []]);
});

test('a receipt stays when its retake is refused and the expense is saved again', async () => {
  await app.spend('fuel', 500, { photoId: await app.takePhoto('good') });
  await refuse('/media', 422);
  await app.spend('fuel', 500, { photoId: await app.takePhoto('bad') });
  await app.spend('fuel', 500);
  const { expenses, photos } = await arrivals();
  expect([app.queue, photos]).toEqual([[], [expenses[0]?.receiptUrl]]);
  expect([...app.phone.photos.values()]).toEqual(['good']);
});

test('Retry sends one refused action again under its key, and Send now all', async () => {
  await refuse('/delivery-events', 422, 3);
  for (const stop of [1, 2, 3]) await app.deliver(stop);
  const id = app.queue[1]?.id ?? '';
  await app.run(retry(id));
  expect((await arrivals()).events).toMatchObject([{ id }]);
  await app.sendAll();
  expect([app.queue, await stopsReported()]).toEqual([[], [2, 1, 3]]);
});

describe("the office's changes", () => {
  test('are all listed until seen, through a restart', async () => {
    await app.fail(1);
    await app.deliver(2);
    await office('change', { ...parcel(2), status: 'failed' });
    await office('change', { ...parcel(3), address: 'Slobode 1', recipientPhone: '+38267999999' });
    await office('change', { ...parcel(4), takeBackNote: 'Patike, broj 41' });
    await office('change', { ...parcel(9), codAmount: '142.00' });
    for (const number of [1, 31]) await office('assign', parcel(number));
    for (const number of [5, 6, 7, 8, 10]) await office('reassign', parcel(number));
    await app.deliver(10);
    await app.relaunch();
    expect([...app.changes].sort()).toEqual(
      [
        'sentOutAgain shipment-1',
        'overruled shipment-2',
        'address shipment-3',
        'phone shipment-3',
        'instruction shipment-4',
        ...[5, 6, 7, 8].map((number) => `removed shipment-${number}`),
        'amount shipment-9',
        'refused shipment-10',
        'added shipment-15',
      ].sort(),
    );

    await app.run(markChangesSeen(selectUnseenChanges(app.state)));
    await app.relaunch();
    expect(app.changes).toEqual([]);
    expect(app.state.books.changes).toContainEqual(
      expect.objectContaining({ ...parcel(9), amounts: { was: 12400, now: 14200 } }),
    );
  });

  test('that come while the list is being read stay listed', async () => {
    await office('assign', parcel(31));
    await app.retry();
    const shown = selectUnseenChanges(app.state);
    await office('reassign', parcel(1));
    await app.retry();
    await app.run(markChangesSeen(shown));
    expect(app.changes).toEqual(['removed shipment-1']);
  });

  test('reach a card that is opened on a route older than a minute', async () => {
    await office('change', { ...parcel(8), codAmount: '75.00' });
    await app.wait(59);
    await app.run(refreshIfOld());
    expect(app.stop(8)?.toCollect).toBe(0);
    await app.wait(2);
    await app.run(refreshIfOld());
    expect(app.stop(8)?.toCollect).toBe(7500);
  });
});

describe('a settled day', () => {
  beforeEach(async () => {
    await app.deliver(1, { note: 'Kod komšije' });
    await office('reassign', parcel(9));
    await app.deliver(9);
    await app.fail(2);
    await app.settle();
  });

  test('keeps its parcels through a sign-out, with no phone, address or photo', async () => {
    await app.run(signOut());
    const stored = [...app.phone.storage.values()].join();
    expect([/\+382|Njegoševa|"address"/.test(stored), app.phone.photos.size]).toEqual([false, 0]);

    await app.signIn('courier2');
    expect(app.pastDays).toEqual([]);
    await app.signIn('courier');
    expect(app.pastDays[0]?.parcels).toMatchObject([
      { ...parcel(1), recipientName: 'Marko Petrović', note: 'Kod komšije', amount: 2000 },
      { ...parcel(9), amount: 12400, inTakings: 0 },
      { ...parcel(2), outcome: 'failed', reason: 'not_at_home' },
    ]);
  });

  test('follows a confirmation that comes after the next shift has begun', async () => {
    await app.run(startShift());
    await office('confirm');
    await app.retry();
    expect(app.pastDays).toMatchObject([{ state: 'confirmed' }]);
  });

  test('leaves the phone after 35 days', async () => {
    const ownKeys = () =>
      [...app.phone.storage.keys()].filter((key) => /actions|history/.test(key));
    const later = (days: number) =>
      new Date(Date.parse('2027-01-06T08:00') + days * DAY_SECONDS * 1000);
    app.phone.clock.setWallTime(later(34).toISOString());
    await app.retry();
    expect(app.pastDays).toHaveLength(1);

    app.phone.clock.setWallTime(later(36).toISOString());
    await refuse('/workdays/current', 503);
    await app.retry();
    expect([app.pastDays, ownKeys()]).toEqual([[], []]);
  });
});

test('a Keychain that fails at launch leaves the route open, and is asked again', async () => {
  app.phone.keychainFails = true;
  await app.relaunch();
  expect([app.state.session.ended, await app.deliver(1)]).toEqual([null, 'saved']);

  app.phone.keychainFails = false;
  await app.wait(32);
  expect([await stopsReported(), app.state.sync.offersSignIn]).toEqual([[1], false]);
});
