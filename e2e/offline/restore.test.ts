import { confirmHandedOver } from '../../src/store/commands/books';
import { startShift } from '../../src/store/commands/day';
import { App } from './harness/app';
import { PART } from './harness/mishaps';
import {
  ALWAYS,
  arrivals,
  office,
  parcel,
  refuse,
  stopsReported,
  useStandIn,
} from './harness/platform';

useStandIn();

let app: App;

const statuses = () => [app.stop(1)?.status, app.stop(2)?.status];
const settled = async () => (await arrivals()).settlements.map(({ takings }) => takings);

async function deliverTwo() {
  await app.deliver(1);
  await app.deliver(2);
}

describe.each(['full', 'plain'])('on a %s platform', (mode) => {
  beforeEach(() => office('reset', { mode }));

  async function expectAllIsSettled() {
    await app.retry();
    await app.relaunch();
    expect([app.collected, app.toHandOver, app.outstanding]).toEqual([5550, 4550, 25339]);
    expect([statuses(), app.changes]).toEqual([['delivered', 'delivered'], []]);
    expect(await app.settle()).toBe('saved');
    expect([await settled(), await stopsReported()]).toEqual([['55.50'], [1, 2]]);
    expect([app.day.workDay, app.collected, app.queue]).toEqual([null, 0, []]);
  }

  test.each([
    ['before the deliveries', () => app.run(startShift()).then(() => office('backup'))],
    ['before the shift', () => office('backup').then(() => app.run(startShift()))],
  ])('55.50 stays and is settled after a restore to %s', async (_, begin) => {
    app = await App.signedIn();
    await begin();
    await deliverTwo();
    await office('restore');
    await expectAllIsSettled();
  });

  test('55.50 stays and is settled while reads lag', async () => {
    app = await App.onShift();
    await office('lag', { on: true });
    await deliverTwo();
    await expectAllIsSettled();
    await app.retry();
    expect([app.day.workDay, app.day.shipments.size, app.outstanding]).toEqual([null, 10, 25339]);
  });

  test('55.50 stays and is settled when the current day ends at midnight', async () => {
    app = await App.onShift();
    await deliverTwo();
    await office('midnight');
    await expectAllIsSettled();
  });

  test('the cash of a day that was closed with no settlement travels with the next', async () => {
    app = await App.onShift();
    await deliverTwo();
    await app.spend('fuel', 500);
    await office('midnight', { how: 'close' });
    await app.retry();
    if (app.day.workDay) await app.settle();
    expect([app.day.workDay, app.collected, app.changes]).toEqual([
      null,
      5550,
      ['expenseLapsed fuel'],
    ]);

    await app.run(startShift());
    expect([app.takings, app.toHandOver]).toEqual([0, 5550]);
    await app.settle();
    expect((await arrivals()).settlements).toMatchObject([
      { unacceptedCash: [{ amount: '20.00' }, { amount: '35.50' }] },
    ]);
    expect(app.collected).toBe(0);
  });

  test('a restore loses no expense, outcome or photo', async () => {
    app = await App.onShift();
    await office('backup');
    await app.fail(1);
    await app.spend('fuel', 500, { photoId: await app.takePhoto('receipt') });
    await office('restore');
    await app.retry();
    await app.wait(20);
    const { events, expenses, photos } = await arrivals();
    expect([app.queue, app.toHandOver, expenses.length]).toEqual([[], -1500, 1]);
    expect(photos).toEqual([events[0]?.photoUrl, expenses[0]?.receiptUrl]);
  });

  test('work that meets a restored platform first arrives with no tap', async () => {
    app = await App.signedIn();
    await office('backup');
    await app.run(startShift());
    await app.deliver(1);
    await office('restore');
    await app.deliver(2);
    await app.wait(20);
    expect([app.queue, await stopsReported(), app.takings]).toEqual([[], [1, 2], 5550]);
  });

  test('a settled day that the platform lost is sent again, and not asked for again', async () => {
    app = await App.onShift();
    await office('backup');
    await deliverTwo();
    await app.settle();
    await office('restore');
    await app.retry();
    expect([app.day.workDay, app.collected, app.outstanding]).toEqual([null, 0, 25339]);
    expect([await settled(), app.pastDays.length]).toEqual([['55.50'], 1]);
  });

  test('a shift that reopens a day whose settlement was lost hands over only its own cash', async () => {
    app = await App.onShift();
    await deliverTwo();
    await app.spend('fuel', 500);
    await office('backup');
    await app.settle();
    await office('restore');
    await app.run(startShift());
    await app.deliver(7);
    expect([app.collected, app.toHandOver]).toEqual([4890, 4890]);
    await app.settle();
    expect([await settled(), app.day.workDay]).toEqual([['104.40'], null]);
  });

  test('a returned parcel that the office sends out again reopens, and is announced', async () => {
    app = await App.onShift();
    await app.deliver(1, { outcome: 'returned_to_warehouse', codCollected: undefined });
    await office('assign', parcel(1));
    await app.retry();
    await app.wait(20);
    expect([app.stop(1)?.status, app.changes]).toEqual([
      'out_for_delivery',
      ['sentOutAgain shipment-1'],
    ]);
    expect(await app.deliver(1)).toBe('saved');
    expect(app.takings).toBe(2000);
  });
});

test('a delivery that stays missing is not accepted, and is never asked for again', async () => {
  app = await App.onShift();
  await office('lag', { on: true });
  await app.deliver(1);
  await app.spend('fuel', 500);
  await app.retry();
  await app.wait(320);
  expect([app.takings, app.toHandOver, app.stop(1)?.toCollect]).toEqual([0, 1000, 0]);
  expect(app.changes).toEqual(['expenseRemoved fuel', 'overruled shipment-1']);

  await office('lag', { on: false });
  await app.retry();
  expect([app.takings, app.toHandOver, app.unaccepted]).toEqual([2000, 500, []]);
});

test('a lost delivery whose parcel was reassigned meanwhile keeps its cash', async () => {
  app = await App.onShift();
  await office('backup');
  await deliverTwo();
  await office('restore');
  await office('reassign', parcel(2));
  await app.retry();
  expect([app.takings, app.toHandOver]).toEqual([2000, 4550]);
});

test('a plain platform that does not say who closed the day leaves it to the courier', async () => {
  await office('reset', { mode: 'plain' });
  app = await App.onShift();
  await deliverTwo();
  await (await App.signedIn()).settle();
  await app.retry();
  await app.settle();
  expect([app.pastDays[0]?.state, app.collected]).toEqual(['inDoubt', 5550]);

  await app.run(confirmHandedOver(app.pastDays[0]?.id ?? ''));
  await app.relaunch();
  expect([app.pastDays[0]?.state, app.collected]).toEqual(['settledElsewhere', 0]);
});

test('a plain platform that settles with other figures has both kept', async () => {
  await office('reset', { mode: 'plain' });
  app = await App.onShift();
  await deliverTwo();
  await office('payouts', { amount: '3.00' });
  await app.settle();
  expect(app.pastDays).toMatchObject([
    { sums: { payoutsTotal: 1000 }, officeTotals: { payoutsTotal: 1300, cashToHandOver: 4250 } },
  ]);
});

describe('a delivery of 15.00 that a restore lost, and whose 20.00 replacement was refused', () => {
  beforeEach(async () => {
    app = await App.onShift();
    await office('change', { ...parcel(1), status: 'failed' });
    await office('backup');
    await office('assign', parcel(1));
    await app.deliver(1, PART);
    await refuse('/reopenings', 422);
    app.goOffline();
    await app.reopen(1, { cashHeld: true });
    await app.deliver(1);
    await app.goOnline();
    expect([app.collected, app.takings]).toEqual([2000, 1500]);
    await office('restore');
  });

  test('leaves 20.00 held when it is refused too', async () => {
    await app.retry();
    expect([app.collected, app.takings]).toEqual([2000, 0]);
  });

  test('leaves 20.00 held when it is flagged, and then discarded', async () => {
    await refuse('/delivery-events', 404);
    await app.retry();
    expect(await app.discardFirst()).toBe('saved');
    expect([app.collected, app.takings]).toEqual([2000, 0]);
  });
});

test('a correction counts though a delivery was refunded after what it corrects', async () => {
  app = await App.onShift();
  await office('backup');
  await app.deliver(1, { outcome: 'returned_to_warehouse', codCollected: undefined });
  await office('assign', parcel(1));
  await app.retry();
  await office('restore');
  await refuse('/workdays/current', 503, ALWAYS);
  await app.deliver(1);
  await app.reopen(1);
  await office('faults/clear');
  await refuse('/delivery-events', 422);
  await app.retry();

  app.goOffline();
  await app.deliver(1, PART);
  await app.relaunch();
  expect([app.queue.length, app.collected, app.takings]).toEqual([1, 1500, 1500]);
});
