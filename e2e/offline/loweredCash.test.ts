import { startShift } from '../../src/store/commands/day';
import { App } from './harness/app';
import { arrivals, office, parcel, refuse, useStandIn } from './harness/platform';

useStandIn();

const LOWER = { codCollected: 3000, note: 'Popust' };

let app: App;

async function deliverTooLate(report = {}) {
  app.goOffline();
  await app.deliver(2, report);
  await office('reassign', parcel(2));
  await app.goOnline();
}

async function getParcelBack() {
  await office('assign', parcel(2));
  await app.retry();
}

async function settleAndStartAgain() {
  await app.settle();
  await app.run(startShift());
  await app.retry();
  await app.retry();
}

describe('a refused delivery of 35.50 that is recorded again as 30.00', () => {
  beforeEach(async () => {
    app = await App.onShift();
    await deliverTooLate();
    await getParcelBack();
  });

  test('leaves nothing to hand over on the next day, on this phone or a new one', async () => {
    await app.deliver(2, LOWER);
    expect([app.takings, app.unaccepted]).toEqual([3000, []]);
    await settleAndStartAgain();
    expect([app.toHandOver, app.unaccepted]).toEqual([0, []]);
    expect((await App.onShift()).unaccepted).toEqual([]);
  });

  test('is carried once as 30.00 if it is refused again', async () => {
    await deliverTooLate(LOWER);
    expect(app.unaccepted).toEqual([{ shipmentId: 'shipment-2', amount: 3000 }]);
    await settleAndStartAgain();
    expect([app.toHandOver, app.unaccepted]).toEqual([0, []]);
  });

  test('leaves nothing if it is lowered to 0.00 and refused again', async () => {
    await deliverTooLate({ ...LOWER, codCollected: 0 });
    expect(app.unaccepted).toEqual([]);
    await settleAndStartAgain();
    expect([app.toHandOver, app.unaccepted]).toEqual([0, []]);
  });

  test('is carried once as 30.00 if that is refused and was reopened with its cash held', async () => {
    app.goOffline();
    await app.deliver(2, LOWER);
    await app.reopen(2, { cashHeld: true });
    await office('reassign', parcel(2));
    await app.goOnline();
    await settleAndStartAgain();
    expect([app.toHandOver, app.unaccepted]).toEqual([0, []]);
    expect((await App.onShift()).unaccepted).toEqual([]);
  });

  test('is carried once as 30.00 if that is discarded before it arrives', async () => {
    await refuse('/delivery-events', 422);
    await app.deliver(2, LOWER);
    await app.discardFirst();
    expect(app.unaccepted).toEqual([{ shipmentId: 'shipment-2', amount: 3000 }]);
    await settleAndStartAgain();
    expect([app.toHandOver, app.unaccepted]).toEqual([0, []]);
  });

  test('stays at 25.00 if the 30.00 is discarded and the 25.00 is refused', async () => {
    await refuse('/delivery-events', 422);
    await app.deliver(2, LOWER);
    await app.discardFirst();
    await deliverTooLate({ ...LOWER, codCollected: 2500 });
    expect(app.unaccepted).toEqual([{ shipmentId: 'shipment-2', amount: 2500 }]);
    await settleAndStartAgain();
    expect([app.toHandOver, app.unaccepted]).toEqual([0, []]);
  });

  test('is lowered on a second phone that had heard of the 35.50', async () => {
    const second = await App.onShift();
    expect(second.collected).toBe(3550);
    await app.deliver(2, LOWER);
    await second.retry();
    expect([second.takings, second.unaccepted]).toEqual([3000, []]);
  });

  test('names no earlier delivery if the amount stays', async () => {
    await app.deliver(2);
    expect((await arrivals()).events.map((event) => event.replacesEventIds)).toEqual([undefined]);
  });
});
