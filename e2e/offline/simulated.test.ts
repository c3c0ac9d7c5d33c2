// Cases that the simulation found, each cut down to its cause.
import { startShift } from '../../src/store/commands/day';
import { recordOutcomes } from '../../src/store/commands/outcomes';
import { App } from './harness/app';
import { loseAnswer, onShift, PART } from './harness/mishaps';
import {
  ALWAYS,
  arrivals,
  office,
  parcel,
  refuse,
  SEND_EVENT,
  SETTLE,
  useStandIn,
} from './harness/platform';

useStandIn();

describe('on a full platform', () => {
  describe('a discarded delivery that had arrived, and whose reopening never does', () => {
    let app: App;
    beforeEach(async () => {
      app = await onShift();
      await loseAnswer(app, SEND_EVENT, () => app.deliver(1));
      app.goOffline();
      await app.reopen(1, { cashHeld: true });
      await app.discardFirst();
      await office('midnight');
    });

    test('is in the takings if the reopening is refused', async () => {
      await refuse('/reopenings', 422);
      await app.goOnline();
      await app.retry();
      expect([app.collected, app.takings]).toEqual([2000, 2000]);
    });

    test('is in the takings if the reopening is discarded, and a new delivery refused', async () => {
      await app.deliver(1);
      await refuse('/reopenings', 503, ALWAYS);
      await app.goOnline();
      await app.wait(46);
      expect(await app.discardFirst()).toBe('saved');
      await app.retry();
      expect([app.collected, app.takings]).toEqual([2000, 2000]);
    });
  });

  test('a correction replaces the work that waited behind its refused outcome', async () => {
    const app = await onShift();
    await office('backup');
    await app.deliver(1, { outcome: 'returned_to_warehouse', codCollected: undefined });
    await office('assign', parcel(1));
    await app.retry();
    await office('restore');
    const release = app.phone.stall(SEND_EVENT);
    await app.retry();
    await app.deliver(1);
    await app.reopen(1);
    await app.deliver(1);
    await refuse('/delivery-events', 422);
    await release();
    app.goOffline();
    await app.wait(1);
    await app.deliver(1, PART);
    expect([app.collected, app.takings]).toEqual([1500, 1500]);

    await refuse('/delivery-events', 422);
    await app.goOnline();
    expect(await app.discardFirst()).toBe('saved');
    expect([app.collected, app.takings]).toEqual([1500, 0]);
  });

  test('cash stays when a restored platform refuses the delivery that it lost', async () => {
    const app = await onShift();
    await office('backup');
    await app.deliver(1);
    await app.retry();
    await office('restore');
    await refuse('/shipments', 503, ALWAYS);
    await refuse('/delivery-events', 404);
    await app.retry();
    expect([app.queue.length, app.collected]).toEqual([1, 2000]);
  });

  test('a settlement that a restore lost does not close the next day', async () => {
    await office('backup');
    const app = await onShift();
    await app.deliver(1);
    await app.settle();
    app.goOffline();
    await office('restore');
    await onShift();
    await app.goOnline();
    await app.relaunch();
    expect([app.day.workDay?.state, app.collected]).toEqual(['open', 0]);
    expect(app.attemptsAt(SETTLE)).toHaveLength(1);
  });

  test('cash stays when a lost settlement closes the day that the platform joined to its own', async () => {
    await office('backup');
    const app = await onShift();
    await app.settle();
    await app.run(startShift());
    await app.deliver(1);
    await office('restore');
    // The old settlement is flagged, so the next day's start overtakes it.
    app.phone.stall(SETTLE);
    await refuse('/delivery-events', 503, ALWAYS);
    await app.retry();
    await refuse('/settlements', 503, 6);
    await app.wait(300);
    expect(app.collected).toBe(2000);
  });

  test("a refused change to yesterday's expense does not end today while reads lag", async () => {
    const app = await onShift();
    await app.spend('fuel', 2000);
    await refuse('/expenses', 422);
    await app.spend('fuel', 2500);
    await office('midnight', { how: 'close' });
    await app.retry();
    await office('lag', { on: true });
    await app.run(startShift());
    await app.retry();
    await app.spend('fuel', 3000);
    await app.retry();
    expect([app.day.workDay?.state, app.pastDays.length]).toEqual(['open', 1]);
  });

  test('a parcel that went to another courier is no open stop, whatever was recorded before', async () => {
    const app = await onShift();
    await app.fail(1);
    await office('assign', parcel(1));
    await app.retry();
    await office('reassign', parcel(1));
    await refuse('/shipments', 503, ALWAYS);
    await app.deliver(1);
    expect(app.stop(1)).toMatchObject({ withdrawn: true, paid: 2000 });
  });

  test('a delivery stays delivered though a new attempt began while it waited', async () => {
    const app = await onShift();
    await refuse('/delivery-events', 422);
    await app.deliver(1, PART);
    await office('change', { ...parcel(1), status: 'failed' });
    await office('assign', parcel(1));
    await app.retry();
    await refuse('/shipments', 503, ALWAYS);
    await app.sendAll();
    expect([app.queue, app.stop(1)?.status]).toEqual([[], 'delivered']);
  });
});

test('a delivery with no cash that the settled day lacks is flagged, not lost', async () => {
  const phone = await App.onShift();
  await office('backup');
  await phone.deliver(8);
  await office('restore');
  await phone.settle();
  expect(phone.queue).toMatchObject([{ state: 'flagged', lastError: 'dayClosed' }]);

  await phone.run(startShift());
  const [flagged] = phone.queue.filter((action) => action.kind === 'recordOutcome');
  if (!flagged) throw new Error('The flagged delivery is gone');
  const report = { outcome: 'delivered' } as const;
  await phone.run(recordOutcomes([{ shipmentId: 'shipment-8', parcel: flagged.parcel, report }]));
  expect((await arrivals()).events).toMatchObject([{ shipmentId: 'shipment-8' }]);
});

test("a delivery that another phone put back into a restored platform's other day is not asked for", async () => {
  const a = await App.signedIn();
  await office('backup');
  a.goOffline();
  await a.run(startShift());
  await a.deliver(1);
  const b = await App.onShift();
  await a.goOnline();
  await b.retry();
  await office('restore');
  await a.retry();
  await a.settle();
  await a.run(startShift());

  await b.retry();
  await b.wait(400);
  expect([b.collected, b.unaccepted]).toEqual([0, []]);
});

describe('when the other phone has settled the day', () => {
  test('its start is not sent again, which could open a new one', async () => {
    const a = await onShift();
    const b = await App.signedIn();
    await b.settle();
    await b.run(startShift());
    await a.retry();
    expect(a.attemptsAt('POST /workdays/open')).toHaveLength(1);
  });

  test('cash that it carried as not accepted is not also filed as takings', async () => {
    const a = await onShift();
    const b = await App.signedIn();
    await office('backup');
    await a.deliver(1);
    a.goOffline();
    await office('restore');
    await office('change', { ...parcel(1), status: 'failed' });
    await b.deliver(1);
    // With the same takings on both phones, neither has a reason to send its work again.
    await b.deliver(2, { ...PART, codCollected: 2000 });
    await b.settle();
    await b.run(startShift());
    await a.goOnline();
    expect(a.pastDays).toMatchObject([{ parcels: [{ amount: 2000, inTakings: 0 }] }]);
  });

  test('a delivery that was discarded after it had arrived is not handed over again', async () => {
    const a = await onShift();
    await loseAnswer(a, SEND_EVENT, () => a.deliver(1));
    a.goOffline();
    await a.discardFirst();
    const b = await App.signedIn();
    await b.settle();
    await b.run(startShift());
    await refuse('/shipments', 503);
    await a.goOnline();
    await a.retry();
    expect([a.queue, a.collected]).toEqual([[], 0]);
  });
});
