import { startShift } from '../../src/store/commands/day';
import { deleteExpense } from '../../src/store/commands/expenses';
import { selectDropped } from '../../src/store/selectors/outbox';
import { App } from './harness/app';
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
const states = () => app.queue.map(({ kind, state }) => `${kind} ${state}`);

describe("a flagged day's opening", () => {
  beforeEach(async () => {
    app = await App.signedIn();
    await refuse('/workdays/open', 422);
    await app.run(startShift());
    await app.deliver(1);
    await app.spend('fuel', 500);
  });

  test('holds back everything, and cannot be discarded', async () => {
    expect(await app.discardFirst()).toBe('ignored');
    await app.retry();
    expect(states()).toEqual(['openDay flagged', 'recordOutcome waiting', 'addExpense waiting']);
  });

  test('releases the work behind it once corrected', async () => {
    expect(await app.run(startShift())).toBe('saved');
    expect(await arrivals()).toMatchObject({
      workDays: [{ state: 'open' }],
      events: [{ codCollected: '20.00' }],
      expenses: [{ amount: '5.00' }],
    });
  });
});

describe('on an open day', () => {
  beforeEach(async () => void (app = await App.onShift()));

  test('a double tap makes one action', async () => {
    app.goOffline();
    expect(await Promise.all([app.deliver(1), app.deliver(1)])).toEqual(['saved', 'ignored']);
    expect(await app.deliver(1)).toBe('alreadyRecorded');
    expect([states(), app.takings]).toEqual([['recordOutcome waiting'], 2000]);
  });

  test('an action holds back all others until it is flagged', async () => {
    await refuse('/expenses', 503, ALWAYS);
    await app.spend('fuel', 500);
    await app.deliver(1);
    await app.wait(29);
    expect(await stopsReported()).toEqual([]);
    await app.wait(1);
    expect(await stopsReported()).toEqual([1]);
  });

  test('a flagged expense holds back its own edit, and nothing else', async () => {
    await refuse('/expenses', 503, 5);
    await app.spend('fuel', 500);
    await app.wait(30);
    await app.spend('fuel', 600);
    await app.spend('toll', 250);
    await app.deliver(1);
    expect(states()).toEqual(['addExpense flagged', 'editExpense waiting']);

    await app.retry();
    expect((await arrivals()).expenses).toMatchObject([
      { id: 'toll', amount: '2.50' },
      { id: 'fuel', amount: '6.00' },
    ]);
  });

  test('a flagged outcome holds back no other shipment, but blocks the settlement', async () => {
    await refuse('/delivery-events', 422);
    await app.deliver(1);
    await app.deliver(2);
    expect(await stopsReported()).toEqual([2]);
    expect(app.stop(1)).toMatchObject({ status: 'delivered', unsent: 'flagged' });
    expect(await app.settle()).toBe('queueNotEmpty');
  });

  test('a correction has a new id and keeps its place in the order', async () => {
    await app.deliver(1, { codCollected: 1500 });
    const [refused] = app.queue;
    expect(refused).toMatchObject({ state: 'flagged', lastError: 'invalid' });
    app.goOffline();
    await app.deliver(2);
    expect(await app.deliver(1, { codCollected: 1500, note: 'Popust' })).toBe('saved');
    await app.relaunch();
    expect(app.takings).toBe(5050);

    await app.goOnline();
    expect(await stopsReported()).toEqual([1, 2]);
    expect((await arrivals()).events.map(({ id }) => id)).not.toContain(refused?.id);
  });

  test('a retaken photo replaces the refused one', async () => {
    await refuse('/media', 422);
    await app.fail(1, 'blurred');
    app.goOffline();
    await app.fail(1, 'sharp');
    expect([...app.phone.photos.values()]).toEqual(['sharp']);
    await app.goOnline();
    expect(await stopsReported()).toEqual([1]);
  });

  test.each([
    ['corrected', () => app.spend('fuel', 700), [{ amount: '7.00' }]],
    ['deleted', () => app.run(deleteExpense('fuel')), []],
  ])(
    'a refused expense that is %s is not undone by an edit held behind it',
    async (_, mend, left) => {
      app.goOffline();
      await app.spend('fuel', 500);
      await app.spend('fuel', 600);
      await refuse('/expenses', 422);
      await app.goOnline();
      expect(await mend()).toBe('saved');
      expect(app.queue).toEqual([]);
      expect((await arrivals()).expenses).toMatchObject(left);
    },
  );

  test('an action that is only waiting cannot be discarded', async () => {
    app.goOffline();
    await app.deliver(1);
    expect(await app.discardFirst()).toBe('ignored');
    expect(app.queue).toHaveLength(1);
  });

  test('a discarded outcome reopens its stop and frees its photo', async () => {
    await refuse('/delivery-events', 422);
    await app.fail(1);
    expect(await app.discardFirst()).toBe('saved');
    expect(app.stop(1)).toMatchObject({ status: 'out_for_delivery', unsent: undefined });
    expect(app.phone.photos.size).toBe(0);
  });

  test('rejected and discarded actions block nothing, and stay until the day closes', async () => {
    await office('reassign', parcel(1));
    await app.deliver(1);
    await refuse('/expenses', 422);
    await app.spend('fuel', 500);
    await app.discardFirst();
    await app.relaunch();
    expect(selectDropped(app.state)).toMatchObject([{ state: 'rejected' }, { state: 'discarded' }]);

    expect(await app.settle()).toBe('saved');
    expect([app.day.workDay, selectDropped(app.state)]).toEqual([null, []]);
    await app.relaunch();
    expect(selectDropped(app.state)).toEqual([]);
  });
});

test('an expense that came too late for its day is corrected into the next', async () => {
  app = await App.onShift();
  await (await App.signedIn()).settle();
  app.goOffline();
  await app.spend('fuel', 500);
  await app.spend('fuel', 600);
  await app.goOnline();
  expect(app.queue[0]).toMatchObject({ kind: 'addExpense', lastError: 'dayClosed' });

  await refuse('/workdays/open', 503, 2);
  expect(await app.run(startShift())).toBe('saved');
  await app.spend('fuel', 700);
  await app.wait(6);
  expect((await arrivals()).expenses).toMatchObject([{ amount: '7.00' }]);
  expect(app.toHandOver).toBe(-700);
  expect(await app.settle()).toBe('saved');
  expect(selectDropped(app.state)).toEqual([]);
});
