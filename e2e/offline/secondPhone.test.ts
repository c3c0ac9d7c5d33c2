import { startShift } from '../../src/store/commands/day';
import { deleteExpense } from '../../src/store/commands/expenses';
import { selectCashOnlyHere } from '../../src/store/selectors/cash';
import { App } from './harness/app';
import { arrivals, office, parcel, refuse, useStandIn } from './harness/platform';

useStandIn();

let a: App;

/** The stand-in goes by the real clock, and a real phone's is close to that. */
async function signedIn() {
  const app = await App.signedIn();
  app.phone.clock.now = () => Date.now() + app.phone.clock.elapsed;
  return app;
}

async function onShift() {
  const app = await signedIn();
  await app.run(startShift());
  return app;
}

const PART = { codCollected: 1500, note: 'Ostatak sjutra' };

describe.each(['full', 'plain'])('on a %s platform, phone B works the day again', (mode) => {
  beforeEach(() => office('reset', { mode }));

  test.each([
    ['and starts another', true],
    ['and stops', false],
  ])('settles %s: phone A owes nothing', async (_, startsAnother) => {
    a = await onShift();
    a.goOffline();
    await a.deliver(7);
    await a.deliver(12);
    const b = await onShift();
    await b.deliver(7);
    await b.deliver(12);
    await b.settle();
    if (startsAnother) await b.run(startShift());

    expect(a.collected).toBe(10890);
    await a.goOnline();
    await a.relaunch();
    expect([a.collected, a.unaccepted, a.queue]).toEqual([0, [], []]);
    expect((await arrivals()).workDays).toHaveLength(startsAnother ? 2 : 1);
  });

  test("with 15.00 of phone A's 20.00, and settles: 5.00 is owed, once", async () => {
    a = await onShift();
    a.goOffline();
    await a.deliver(1);
    const b = await onShift();
    await b.deliver(1, PART);
    await b.settle();
    await b.run(startShift());

    await a.goOnline();
    await a.relaunch();
    expect([a.collected, a.toHandOver]).toEqual([500, 500]);
    await a.settle();
    await b.retry();
    expect([a.collected, b.collected]).toEqual([0, 0]);
    expect((await arrivals()).settlements).toMatchObject([
      { takings: '15.00' },
      { takings: '0.00', unacceptedCash: [{ shipmentId: 'shipment-1', amount: '5.00' }] },
    ]);
  });

  test('a replacement phone finds the takings', async () => {
    a = await onShift();
    await a.deliver(1);
    await a.deliver(2);
    expect((await signedIn()).toHandOver).toBe(4550);
  });
});

test('on a plain platform, a shift that arrives after the other phone has settled owes nothing', async () => {
  await office('reset', { mode: 'plain' });
  a = await signedIn();
  a.goOffline();
  await a.run(startShift());
  await a.deliver(7);
  await a.deliver(12);
  const b = await onShift();
  await b.deliver(7);
  await b.deliver(12);
  await b.settle();

  await a.goOnline();
  await a.relaunch();
  expect([a.collected, a.takings, a.queue]).toEqual([0, 0, []]);
  await a.deliver(1);
  expect(a.toHandOver).toBe(2000);
});

describe('a shift started with no signal, and closed on another phone', () => {
  beforeEach(async () => {
    a = await signedIn();
    a.goOffline();
    await a.run(startShift());
    await a.deliver(7);
    const b = await signedIn();
    await b.run(startShift());
    await b.deliver(7);
    await b.settle();
  });

  test('opens no second day', async () => {
    await a.goOnline();
    expect([a.day.workDay, a.collected, a.queue]).toEqual([null, 0, []]);
    expect((await arrivals()).workDays).toHaveLength(1);
  });

  test('opens one for the work that only it has', async () => {
    await a.deliver(1);
    await a.goOnline();
    expect([a.day.workDay?.state, a.toHandOver, a.queue]).toEqual(['open', 2000, []]);
  });
});

describe('with a shift open on phone A', () => {
  beforeEach(async () => void (a = await onShift()));

  test('a second phone hands over a refused 124.00, and the first does not ask for it again', async () => {
    await a.deliver(1);
    await office('reassign', parcel(9));
    await a.deliver(9);
    expect(selectCashOnlyHere(a.state)).toBe(0);

    const b = await signedIn();
    expect(b.toHandOver).toBe(13400);
    await b.settle();
    await b.run(startShift());
    await a.retry();
    expect([a.collected, a.toHandOver, b.toHandOver]).toEqual([0, 0, 0]);
  });

  test('a discarded delivery is known only here, until another phone delivers and settles it', async () => {
    await refuse('/delivery-events', 422);
    await a.deliver(1);
    await a.discardFirst();
    expect(selectCashOnlyHere(a.state)).toBe(2000);

    const b = await signedIn();
    await b.deliver(1, PART);
    await b.settle();
    await b.run(startShift());
    await a.retry();
    expect(a.toHandOver).toBe(500);
  });

  test("a replacement phone takes every one of a long day's events, and keeps them", async () => {
    await office('reset', { routeSize: 450 });
    a = await onShift();
    for (let stop = 1; stop <= 450; stop++) await a.deliver(stop, { ...PART, codCollected: 100 });

    const b = await signedIn();
    b.goOffline();
    await b.relaunch();
    expect([b.takings, b.day.shipments.size]).toEqual([45000, 450]);
    await b.settle();
    await b.goOnline();
    await b.relaunch();
    expect(b.pastDays[0]?.parcels).toHaveLength(450);
  });

  describe('and an expense that both phones show', () => {
    let b: App;
    beforeEach(async () => {
      await a.spend('fuel', 500);
      b = await signedIn();
    });

    test('a deletion on the other phone is announced', async () => {
      await b.run(deleteExpense('fuel'));
      await a.retry();
      await a.wait(10);
      expect([a.totals?.expensesTotal, a.changes]).toEqual([0, ['expenseRemoved fuel']]);
      expect((await arrivals()).expenses).toEqual([]);
    });

    test('an edit after a deletion brings it back, and the phone that deleted it is told', async () => {
      await b.run(deleteExpense('fuel'));
      await a.spend('fuel', 700);
      await b.retry();
      expect([a.totals?.expensesTotal, b.totals?.expensesTotal]).toEqual([700, 700]);
      expect(b.changes).toEqual(['expenseAdded fuel']);
    });

    test('an edit after the other phone has settled is refused once, and no new day counts it', async () => {
      await b.settle();
      await b.run(startShift());
      await a.spend('fuel', 700);
      await a.retry();
      expect([a.queue, a.changes]).toEqual([[], ['expenseSettled fuel']]);
      expect([a.day.workDay?.state, a.toHandOver]).toEqual(['open', 0]);
      expect(await a.spend('fuel', 800)).toBe('expenseSettled');
    });
  });
});

test('cash that a new phone knows only from the shipment is not handed over twice', async () => {
  const old = await App.onShift();
  await old.deliver(1);
  await old.settle();
  await old.run(startShift());
  await office('change', { ...parcel(1), status: 'failed' });
  await office('assign', parcel(1));

  const fresh = await App.signedIn();
  expect(fresh.stop(1)).toMatchObject({ toCollect: 0, onRecord: 2000 });
  await fresh.deliver(1, { codCollected: 0, paidBefore: 2000, note: 'Paid earlier' });
  expect(fresh.collected).toBe(0);
});
