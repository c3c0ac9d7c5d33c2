// Cases around Reopen that the simulation found, each cut down to its cause.
import { startShift } from '../../src/store/commands/day';
import { App } from './harness/app';
import {
  ALWAYS,
  arrivals,
  office,
  parcel,
  refuse,
  SEND_EVENT,
  useStandIn,
} from './harness/platform';

useStandIn();

// Stop 1 has 20.00 to collect and stop 2 has 35.50.
let app: App;
beforeEach(async () => void (app = await App.onShift()));

const HELD = { cashHeld: true };
const stating = (codCollected: number) => ({ codCollected, note: 'Po dogovoru' });

describe('when midnight closes the day before a reopening arrives', () => {
  beforeEach(async () => {
    await app.deliver(1);
    app.goOffline();
    await app.reopen(1);
    await office('midnight', { how: 'close' });
  });

  test('the delivery still counts once the day has lapsed', async () => {
    await app.goOnline();
    expect([app.day.workDay, app.collected]).toEqual([null, 2000]);
  });

  test('a lower amount that was refused does not replace it', async () => {
    await app.deliver(1, stating(1500));
    await app.goOnline();
    expect([app.day.workDay, app.collected]).toEqual([null, 2000]);
  });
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

  test('does not come back on a phone that saw only the reopening', async () => {
    const spare = await App.signedIn();
    spare.goOffline();
    await app.deliver(2, stating(3000));
    await app.settle();
    await app.run(startShift());
    await spare.goOnline();
    for (let read = 0; read < 2; read++) {
      await spare.retry();
      expect(spare.collected).toBe(0);
    }
  });
});

test('cash that was refused before a reopened delivery is not listed beside it', async () => {
  await office('reassign', parcel(1));
  await app.deliver(1);
  await office('assign', parcel(1));
  await app.retry();
  await app.deliver(1);
  await app.reopen(1, HELD);
  await app.deliver(1, stating(1500));
  expect((await App.signedIn()).collected).toBe(1500);
});

test('refused cash that went back is not asked for, though the platform still lists it', async () => {
  app.goOffline();
  await app.deliver(1);
  await app.reopen(1);
  await office('reassign', parcel(1));
  await refuse('/reopenings', 422);
  await app.goOnline();
  await app.settle();
  await app.run(startShift());
  await app.retry();
  expect(app.collected).toBe(0);
});

test('the later answer about the cash stands if a reopening that seemed lost arrives too', async () => {
  await app.deliver(1);
  await office('lag', { on: true });
  await app.reopen(1);
  await refuse('/settlements', 422);
  await app.settle();
  await app.wait(310);
  await app.retry();
  expect(await app.reopen(1, HELD)).toBe('saved');
  await office('lag', { on: false });
  await app.retry();
  expect(app.stop(1)).toMatchObject({ status: 'out_for_delivery', paid: 2000 });
});

describe('with two phones', () => {
  let second: App;
  beforeEach(async () => {
    await app.deliver(1);
    second = await App.signedIn();
  });

  test('an outcome that both reopen does not take the cash of a later one with it', async () => {
    app.goOffline();
    await app.reopen(1);
    await app.deliver(1);
    await app.reopen(1, HELD);
    await second.reopen(1);
    await app.goOnline();
    expect(app.stop(1)).toMatchObject({ paid: 2000, toCollect: 0 });
  });

  test('held cash that only this phone knows of outlasts a reopening on the other', async () => {
    second.goOffline();
    await second.deliver(2);
    await second.reopen(2, HELD);
    await app.deliver(2);
    await app.reopen(2);
    await refuse('/delivery-events', 422);
    await second.goOnline();
    expect(second.stop(2)).toMatchObject({ paid: 3550, toCollect: 0 });
  });

  test("held cash outlasts the other phone's lower delivery, which got it refused", async () => {
    second.goOffline();
    await second.deliver(2);
    await second.reopen(2, HELD);
    await app.deliver(2, stating(1000));
    await second.goOnline();
    expect(second.unaccepted).toEqual([{ shipmentId: 'shipment-2', amount: 2550 }]);
  });

  test('held cash ends with a delivery that was saved before the phone heard of it', async () => {
    second.goOffline();
    await app.deliver(2);
    await app.reopen(2, HELD);
    await second.deliver(2, stating(3000));
    await second.goOnline();
    await app.retry();
    expect([app.collected, second.collected]).toEqual([5000, 5000]);
  });

  test("refused cash is held again once the other phone's delivery is reopened", async () => {
    second.goOffline();
    await second.deliver(2);
    await app.deliver(2);
    await office('midnight');
    await second.goOnline();
    await app.reopen(2, HELD);
    await second.retry();
    expect(second.unaccepted).toEqual([{ shipmentId: 'shipment-2', amount: 3550 }]);
  });
});

describe('after a restore', () => {
  beforeEach(async () => {
    await office('backup');
    await app.deliver(1);
  });

  test('an outcome goes again with its reopening, though lag had used up its second try', async () => {
    await office('lag', { on: true });
    await app.reopen(1);
    await app.retry();
    app.goOffline();
    await office('lag', { on: false });
    await office('restore');
    await app.goOnline();
    expect(await arrivals()).toMatchObject({ events: [{}], reopenings: [{}] });
  });

  test('cash stays held while its reopening waits to go again', async () => {
    const second = await App.signedIn();
    await app.reopen(1, HELD);
    await office('restore');
    await second.retry();
    await refuse('/reopenings', 503, ALWAYS);
    await app.retry();
    expect(app.stop(1)).toMatchObject({ paid: 2000, toCollect: 0 });
  });

  test('what an old refusal said of the lost delivery does not make its cash settled', async () => {
    app.goOffline();
    await app.reopen(1, HELD);
    await app.deliver(1);
    await refuse('/reopenings', 422);
    await app.goOnline();
    await office('restore');
    await office('change', { ...parcel(1), status: 'delivered' });
    await app.retry();
    expect(app.unaccepted).toEqual([{ shipmentId: 'shipment-1', amount: 2000 }]);
  });

  test('a phone learns that a delivery which it saw accepted is now refused', async () => {
    const spare = await App.signedIn();
    spare.goOffline();
    await app.reopen(1, HELD);
    await office('restore');
    await app.deliver(1);
    await app.retry();
    await app.settle();
    await app.run(startShift());
    await spare.goOnline();
    await spare.retry();
    expect(spare.collected).toBe(0);
  });
});
