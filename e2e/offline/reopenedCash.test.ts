// Cases around Reopen that the simulation found, each cut down to its cause.
import { startShift } from '../../src/store/commands/day';
import { App } from './harness/app';
import { office, parcel, refuse, SEND_EVENT, useStandIn } from './harness/platform';

useStandIn();

// Stop 1 has 20.00 to collect and stop 2 has 35.50.
let app: App;
beforeEach(async () => void (app = await App.onShift()));

const HELD = { cashHeld: true };
const stating = (codCollected: number) => ({ codCollected, note: 'Po dogovoru' });

test('a delivery counts after midnight has closed its day and refused its reopening', async () => {
  await app.deliver(1);
  app.goOffline();
  await app.reopen(1);
  await office('midnight', { how: 'close' });
  await app.goOnline();
  expect([app.day.workDay, app.collected]).toEqual([null, 2000]);
});

test('a reopening of a day that midnight has hidden is not sent over and over', async () => {
  await app.deliver(1);
  await app.reopen(1);
  await office('midnight');
  await app.retry();
  await refuse('/settlements', 409);
  await app.settle();
  expect(app.attemptsAt(SEND_EVENT)).toHaveLength(1);
});

describe('held cash that the next delivery stated lower', () => {
  beforeEach(async () => {
    await app.deliver(2);
    await app.reopen(2, HELD);
  });

  test('does not come back when a delivery with no cash is reopened', async () => {
    await app.deliver(2, stating(0));
    await app.reopen(2);
    expect(app.collected).toBe(0);
  });

  test('does not come back after the settlement, though that delivery was refused', async () => {
    await office('reassign', parcel(2));
    await app.deliver(2, stating(3000));
    expect(app.collected).toBe(3000);
    await app.settle();
    await app.run(startShift());
    expect(app.collected).toBe(0);
  });
});

test('refused cash that went back is not asked for, though the platform still lists it', async () => {
  app.goOffline();
  await app.deliver(1);
  await app.reopen(1);
  await office('reassign', parcel(1));
  await refuse('/reopenings', 403);
  await app.goOnline();
  await app.settle();
  await app.run(startShift());
  await app.retry();
  expect(app.collected).toBe(0);
});
