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

// Stop 1 has 20.00 to collect and stop 2 has 35.50. The day's payout is 10.00.
let app: App;
beforeEach(async () => void (app = await App.onShift()));

const open = (toCollect: number) => ({ status: 'out_for_delivery', toCollect });
const outcomesAtOffice = async () => (await arrivals()).events.map(({ outcome }) => outcome);

test('a delivery saved on the wrong parcel is taken back, and the cash is right', async () => {
  await app.deliver(2);
  expect(await app.reopen(2)).toBe('saved');
  await app.deliver(1);
  expect(app.stop(2)).toMatchObject(open(3550));
  expect(app.changes).toEqual([]);

  await app.settle();
  expect(await arrivals()).toMatchObject({
    events: [{ codCollected: '35.50' }, { codCollected: '20.00' }],
    reopenings: [{ shipmentId: 'shipment-2', reason: 'wrong_outcome', cashHeld: false }],
    settlements: [{ takings: '20.00', cashToHandOver: '10.00', unacceptedCash: [] }],
  });
});

test('a recipient who turns up after Failed is served, with no signal and a restart', async () => {
  await app.fail(2);
  await app.retry();
  app.goOffline();
  await app.relaunch();
  await app.reopen(2);
  await app.relaunch();
  expect(app.stop(2)).toMatchObject(open(3550));
  await app.deliver(2);
  expect(app.toHandOver).toBe(2550);

  await app.goOnline();
  expect(app.stop(2)).toMatchObject({ status: 'delivered', attemptCount: 0 });
  expect(app.toHandOver).toBe(2550);
  expect(await outcomesAtOffice()).toEqual(['failed', 'delivered']);
});

test('an outcome that was reopened before it could be sent still leaves both records', async () => {
  app.goOffline();
  await app.deliver(1);
  await app.reopen(1);
  expect(app.collected).toBe(0);
  await app.goOnline();
  expect(await arrivals()).toMatchObject({ events: [{}], reopenings: [{}] });
  expect(app.stop(1)).toMatchObject(open(2000));
});

describe('cash that the courier still holds', () => {
  beforeEach(async () => {
    await app.deliver(2, { codCollected: 5000, note: 'Slip' });
    await app.reopen(2, { cashHeld: true });
  });

  test('is not asked for again, and the next delivery states it anew', async () => {
    expect(app.stop(2)).toMatchObject({ ...open(0), paid: 5000 });
    expect(app.unaccepted).toEqual([{ shipmentId: 'shipment-2', amount: 5000 }]);
    const second = await App.signedIn();
    expect(second.toHandOver).toBe(4000);

    await app.deliver(2);
    await second.retry();
    const third = await App.signedIn();
    expect([app, second, third].map(({ toHandOver }) => toHandOver)).toEqual([2550, 2550, 2550]);
  });

  test('is handed over once if the parcel is delivered only the next day', async () => {
    await app.settle();
    expect(app.pastDays).toMatchObject([{ parcels: [{ amount: 5000, inTakings: 0 }] }]);
    await app.run(startShift());
    expect(app.stop(2)).toMatchObject({ ...open(0), settled: 5000 });
    expect(app.toHandOver).toBe(0);
  });

  test('stays in the books when the office gives the parcel to someone else', async () => {
    await office('reassign', parcel(2));
    await app.retry();
    expect(app.stop(2)?.withdrawn).toBe(true);
    expect(app.toHandOver).toBe(4000);
  });

  test('goes if a second reopening says that it was given back', async () => {
    await app.deliver(2);
    await app.reopen(2);
    expect([app.collected, (await App.signedIn()).collected]).toEqual([0, 0]);
  });
});

describe('when the office has moved on', () => {
  test.each([
    ['reassigned', () => office('reassign', parcel(1))],
    ['finalised', () => office('change', { ...parcel(1), status: 'failed' })],
  ])('the reopening of a %s parcel is refused, and its new cash is kept', async (_, moveOn) => {
    await app.fail(1);
    app.goOffline();
    await moveOn();
    await app.reopen(1);
    await app.deliver(1);
    await app.goOnline();
    expect(app.unaccepted).toEqual([{ shipmentId: 'shipment-1', amount: 2000 }]);
    expect(await arrivals()).toMatchObject({ reopenings: [] });
  });

  test('a delivery that cannot be reopened counts again, and the courier is told', async () => {
    await app.deliver(1);
    await office('change', { ...parcel(1), status: 'delivered' });
    await app.reopen(1);
    expect(app.stop(1)?.status).toBe('delivered');
    expect(app.takings).toBe(2000);
    expect(app.changes).toEqual(['reopenRefused shipment-1']);
  });

  test('a refused delivery that was reopened leaves no cash on any phone', async () => {
    app.goOffline();
    await app.deliver(1);
    await app.reopen(1);
    await office('change', { ...parcel(1), status: 'delivered' });
    await app.goOnline();
    const second = await App.signedIn();
    expect([app.collected, second.collected]).toEqual([0, 0]);
    expect(app.stop(1)?.status).toBe('delivered');
  });
});

test('a reopened outcome that the platform finds invalid does not hold up the next', async () => {
  app.goOffline();
  await app.fail(1);
  await app.reopen(1);
  await app.deliver(1);
  await refuse('/delivery-events', 422);
  await app.goOnline();
  expect(app.queue).toEqual([]);
  expect(await outcomesAtOffice()).toEqual(['delivered']);
  expect(app.takings).toBe(2000);
});

test('a reopening that is given up leaves its outcome standing', async () => {
  await app.deliver(1);
  await refuse('/reopenings', 503, ALWAYS);
  await app.reopen(1);
  await app.wait(30);
  await app.discardFirst();
  expect([app.stop(1)?.status, app.takings]).toEqual(['delivered', 2000]);
});

describe('a second phone', () => {
  test('learns of the reopening, and does not blame the office', async () => {
    await app.deliver(1);
    const second = await App.signedIn();
    await second.reopen(1);
    await app.retry();
    expect(app.stop(1)).toMatchObject(open(2000));
    expect(app.changes).toEqual(['reopened shipment-1']);
  });

  test('still asks for the cash if it hears only after the next shift has begun', async () => {
    await app.deliver(1);
    const second = await App.signedIn();
    await second.reopen(1);
    await second.settle();
    await second.run(startShift());
    await app.retry();
    expect(app.stop(1)).toMatchObject(open(2000));
  });
});

describe('a platform that is restored from a backup', () => {
  test.each(['outcome', 'reopening'])('made before the %s gets it all again', async (lost) => {
    if (lost === 'outcome') await office('backup');
    await app.deliver(1);
    if (lost === 'reopening') await office('backup');
    await app.reopen(1);
    await office('restore');
    await app.deliver(1, { codCollected: 1500, note: 'Discount' });
    await app.retry();
    await app.wait(20);

    expect(app.toHandOver).toBe(500);
    await app.settle();
    expect(await arrivals()).toMatchObject({
      reopenings: [{}],
      settlements: [{ takings: '15.00', unacceptedCash: [] }],
    });
  });

  test('gets the reopening of a day that was already settled', async () => {
    await app.deliver(1);
    await app.deliver(2);
    await office('backup');
    await app.reopen(1);
    await app.settle();
    await office('restore');
    await app.retry();
    expect(await arrivals()).toMatchObject({ settlements: [{ takings: '35.50' }] });
    expect(app.stop(1)?.toCollect).toBe(2000);
  });
});

test('reads that lag behind a reopening do not bring its outcome back', async () => {
  await app.deliver(1);
  await office('lag', { on: true });
  await app.reopen(1);
  await app.wait(900);
  expect(app.stop(1)).toMatchObject(open(2000));
  expect(app.collected).toBe(0);
  expect(app.attemptsAt(SEND_EVENT)).toHaveLength(1);
});

test('a platform that does not announce Reopen leaves it to the office', async () => {
  await office('reset', { mode: 'plain' });
  app = await App.onShift();
  await app.save([1]);
  expect(app.mending(1)).toBe('undo');
  await app.wait(8);
  expect(app.mending(1)).toBe('askOffice');
  expect(await app.reopen(1)).toBe('notReopenable');
});
