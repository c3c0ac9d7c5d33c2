import { startShift } from '../../src/store/commands/day';
import { deleteExpense } from '../../src/store/commands/expenses';
import { lookUpShipment } from '../../src/store/commands/lookup';
import { selectOutstanding } from '../../src/store/selectors/cash';
import { App } from './harness/app';
import { arrivals, office, parcel, useStandIn } from './harness/platform';

useStandIn();

const statuses = (app: App) => [...app.day.shipments.values()].map(({ status }) => status);

test('a shift starts offline from the cached list, whose age is known', async () => {
  const app = await App.signedIn();
  app.goOffline();
  app.phone.clock.setWallTime('2027-01-07T06:30');
  await app.relaunch();
  expect(await app.deliver(1)).toBe('dayNotOpen');
  expect(await app.run(startShift())).toBe('saved');
  expect(await app.run(startShift())).toBe('dayAlreadyOpen');
  expect(statuses(app)).toEqual(Array(12).fill('out_for_delivery'));
  expect(app.state.records?.fetchedAt).toBe(new Date('2027-01-06T08:00').toISOString());

  await app.goOnline();
  expect((await arrivals()).workDays).toMatchObject([{ date: '2027-01-07', state: 'open' }]);
});

test('work behind an offline opening lands in the day that another phone opened', async () => {
  const app = await App.signedIn();
  app.goOffline();
  await app.run(startShift());
  await app.deliver(1);
  await app.spend('fuel', 500);
  const other = await App.onShift();
  await other.deliver(2);

  await app.goOnline();
  expect(app.takings).toBe(5550);
  await app.settle();
  expect(await arrivals()).toMatchObject({
    workDays: [{ state: 'closed' }],
    settlements: [{ takings: '55.50', cashToHandOver: '40.50' }],
  });
});

describe('an open day', () => {
  let app: App;
  beforeEach(async () => void (app = await App.onShift()));

  test('keeps its date and its cash past midnight, and still takes outcomes', async () => {
    await app.deliver(1);
    app.phone.clock.setWallTime('2027-01-07T00:10');
    await app.relaunch();
    expect(await app.run(startShift())).toBe('dayAlreadyOpen');
    await app.deliver(2);
    await app.settle();
    expect(await arrivals()).toMatchObject({
      workDays: [{ date: '2027-01-06' }],
      settlements: [{ takings: '55.50' }],
    });
  });

  test('is rebuilt on a replacement phone, which can settle it', async () => {
    await app.deliver(1);
    await app.deliver(2);
    await app.spend('fuel', 400);
    await app.spend('fuel', 500);
    await app.spend('mistake', 900);
    await app.run(deleteExpense('mistake'));

    const replacement = await App.signedIn();
    expect(replacement.stop(2)).toMatchObject({ status: 'delivered', codCollected: 3550 });
    await replacement.settle();
    expect((await arrivals()).settlements).toMatchObject([
      { takings: '55.50', expensesTotal: '5.00', payoutsTotal: '10.00', cashToHandOver: '40.50' },
    ]);
  });

  test('announces what the office adds and removes', async () => {
    expect(app.changes).toEqual([]);
    await office('assign', parcel(31));
    await office('reassign', parcel(2));
    await app.retry();
    expect(app.state.books.changes).toMatchObject([
      { ...parcel(2), kind: 'removed' },
      { ...parcel(31), kind: 'added' },
    ]);
  });

  test('keeps a delivery saved during a slow refresh, whose answer does not have it', async () => {
    const release = app.phone.stall('GET /shipments', 'reply');
    await app.retry();
    await app.deliver(1);
    await release();
    app.goOffline();
    await app.relaunch();
    expect([app.stop(1)?.status, app.takings]).toEqual(['delivered', 2000]);
  });

  test('counts a looked-up shipment in no total', async () => {
    expect(await app.run(lookUpShipment(' rb100000021me'))).toMatchObject({ codAmount: 1500 });
    expect(await app.run(lookUpShipment('RB100000091ME'))).toBe('unknown');
    expect([app.day.shipments.size, selectOutstanding(app.state)]).toEqual([12, 30889]);
    app.goOffline();
    expect(await app.run(lookUpShipment('RB100000021ME'))).toEqual({ fault: 'offline' });
  });

  test.each([
    ['on the same day', async () => undefined],
    ['on the next day', () => app.settle()],
  ])('takes a failed parcel again %s, as its second attempt', async (_, meanwhile) => {
    await app.fail(1);
    await meanwhile();
    await office('assign', parcel(1));
    await app.retry();
    await app.run(startShift());
    expect(app.stop(1)).toMatchObject({ status: 'out_for_delivery', attemptCount: 1 });

    expect(await app.deliver(1)).toBe('saved');
    expect((await arrivals()).events).toMatchObject([
      { outcome: 'failed' },
      { outcome: 'delivered' },
    ]);
  });

  test('is locked while its settlement is queued, and closes when that is accepted', async () => {
    await app.deliver(1);
    app.goOffline();
    expect(await app.settle()).toBe('saved');
    await app.relaunch();
    expect([app.day.workDay?.state, app.pastDays]).toEqual(['settling', []]);
    expect(await app.deliver(2)).toBe('dayNotOpen');
    expect(await app.spend('fuel', 500)).toBe('dayNotOpen');
    expect(await app.run(startShift())).toBe('dayAlreadyOpen');

    await app.goOnline();
    expect([app.day.workDay, app.pastDays]).toMatchObject([null, [{ state: 'submitted' }]]);
    await office('confirm');
    await app.retry();
    expect(app.pastDays).toMatchObject([{ state: 'confirmed', sums: { takings: 2000 } }]);

    expect(await app.run(startShift())).toBe('saved');
    expect([app.takings, app.day.shipments.size]).toEqual([0, 11]);
  });
});
