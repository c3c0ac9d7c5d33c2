// Cases that the simulation found on a plain platform, each cut down to its cause.
import { startShift } from '../../src/store/commands/day';
import { deleteExpense } from '../../src/store/commands/expenses';
import { loseAnswer, onShift } from './harness/mishaps';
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

describe('on a plain platform', () => {
  beforeEach(() => office('reset', { mode: 'plain' }));

  test('a delivery whose answer is lost stays collected when its shipment shows the cash', async () => {
    const app = await onShift();
    app.phone.stall(SEND_EVENT, 'reply');
    await app.deliver(1);
    await refuse('/delivery-events', 503, ALWAYS);
    await app.relaunch();
    expect([app.queue.length, app.collected]).toEqual([1, 2000]);
  });

  test('a delivery that was discarded after it had arrived is in the takings', async () => {
    const app = await onShift();
    await loseAnswer(app, SEND_EVENT, () => app.deliver(1));
    await app.discardFirst();
    expect([app.takings, app.unaccepted, app.queue]).toEqual([2000, [], []]);
  });

  test('a settlement that was discarded after it had arrived covers only what came before it', async () => {
    const app = await onShift();
    await app.deliver(1);
    await loseAnswer(app, SETTLE, () => app.settle());
    await app.discardFirst();
    await app.deliver(2);
    await app.retry();
    expect(app.pastDays.map(({ state, sums }) => [state, sums.takings])).toEqual([
      ['submitted', 2000],
    ]);
    expect(app.collected).toBe(3550);
  });

  test('a delivery that is accepted on a retry after its day has ended is still held', async () => {
    const app = await onShift();
    await office('midnight', { how: 'close' });
    await app.deliver(1);
    await app.retry();
    await app.run(startShift());
    await app.sendAll();
    expect([(await arrivals()).events.length, app.collected]).toEqual([1, 2000]);
  });

  test('a settlement that crosses a restore is not asked for again', async () => {
    const app = await onShift();
    await office('backup');
    await app.deliver(1);
    await office('restore');
    app.phone.stall(SETTLE, 'reply');
    await app.settle();
    await refuse('/settlements', 503, 2);
    await app.wait(60);
    expect([app.day.workDay, app.collected]).toEqual([null, 0]);
  });

  test('a refused edit with a deletion behind it is corrected by an edit', async () => {
    const app = await onShift();
    await app.spend('fuel', 500);
    await refuse('/expenses/fuel', 422);
    app.goOffline();
    await app.spend('fuel', 600);
    await app.run(deleteExpense('fuel'));
    await app.goOnline();
    await app.spend('fuel', 700);
    expect((await arrivals()).expenses.map(({ amount }) => Number(amount))).toEqual([7]);
  });

  test("a late delivery is in the takings of the other phone's next day", async () => {
    const a = await onShift();
    a.goOffline();
    await a.deliver(1);
    const b = await onShift();
    await b.settle();
    await b.run(startShift());
    await a.goOnline();
    await a.relaunch();
    expect([a.takings, a.unaccepted]).toEqual([2000, []]);
  });

  test("the other phone's delivery counts though this one failed the parcel before", async () => {
    const a = await onShift();
    await a.fail(1);
    await office('assign', parcel(1));
    const b = await onShift();
    await b.deliver(1);
    await a.retry();
    expect(a.takings).toBe(2000);
  });
});
