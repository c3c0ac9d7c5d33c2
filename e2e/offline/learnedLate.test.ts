// A phone hears of another's work in any order. The cash must not depend on that order.
import { startShift } from '../../src/store/commands/day';
import { App } from './harness/app';
import { office, parcel, refuse, useStandIn } from './harness/platform';

useStandIn();

// Stop 2 has 35.50 to collect.
let a: App;
let b: App;
beforeEach(async () => {
  a = await App.onShift();
  b = await App.signedIn();
});

const HELD = { cashHeld: true };
const stating = (codCollected: number) => ({ codCollected, note: 'Po dogovoru' });

async function collectedOnEach() {
  await a.retry();
  await b.retry();
  return [a.collected, b.collected, (await App.signedIn()).collected];
}

test('held cash outlasts an earlier delivery with no cash', async () => {
  a.goOffline();
  await b.deliver(2, stating(0));
  await b.reopen(2);
  await a.deliver(2);
  await a.reopen(2, HELD);
  await a.goOnline();
  expect(await collectedOnEach()).toEqual([3550, 3550, 3550]);
});

test('held cash that was lowered stays so when the lower delivery is reopened', async () => {
  a.goOffline();
  await b.deliver(2);
  await b.reopen(2, HELD);
  await a.deliver(2, stating(3000));
  await a.goOnline();
  a.goOffline();
  await a.reopen(2, HELD);
  expect(a.collected).toBe(3000);
  await a.goOnline();
  expect(await collectedOnEach()).toEqual([3000, 3000, 3000]);
});

test('held cash ends with a refund that was saved before the phone heard of it', async () => {
  b.goOffline();
  await a.deliver(2);
  await a.reopen(2, HELD);
  await b.deliver(2);
  await b.reopen(2);
  await b.goOnline();
  expect(await collectedOnEach()).toEqual([0, 0, 0]);
});

test('refused cash outlasts an earlier refund, though the refund is heard of later', async () => {
  a.goOffline();
  await b.settle();
  await b.run(startShift());
  await b.deliver(2);
  await b.reopen(2);
  await office('reassign', parcel(2));
  await b.deliver(2);
  await a.goOnline();
  expect(await collectedOnEach()).toEqual([3550, 3550, 3550]);
});

test('a delivery that was heard of before the route had loaded is followed up by its number', async () => {
  await a.deliver(2);
  await refuse('/shipments', 503);
  const spare = await App.signedIn();
  await spare.retry();
  spare.goOffline();
  await a.reopen(2, HELD);
  await a.deliver(2);
  await a.settle();
  await a.run(startShift());
  await spare.goOnline();
  await spare.retry();
  await spare.retry();
  expect(spare.collected).toBe(0);
});

test('a delivery that awaits its correction is not opened again by a failure in the next day', async () => {
  a.goOffline();
  await b.settle();
  await b.run(startShift());
  await b.fail(2);
  await office('assign', parcel(2));
  await a.deliver(2);
  await a.goOnline();
  await a.retry();
  expect(a.queue.map(({ lastError }) => lastError)).toEqual(['dayClosed']);
  expect([a.day.workDay?.state, a.collected]).toEqual(['open', 3550]);
  expect(a.stop(2)?.status).toBe('delivered');
});
