import { startShift } from '../../src/store/commands/day';
import { selectRefusedSettlement } from '../../src/store/selectors/day';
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

let app: App;

describe('payouts', () => {
  test('are unknown until they have loaded, and no settlement is made without them', async () => {
    await refuse('/payouts', 500, ALWAYS);
    app = await App.onShift();
    expect([app.totals, app.state.sync.problem]).toEqual([null, { fault: 'serverError' }]);
    const zeros = { takings: 0, expensesTotal: 0, payoutsTotal: 0, cashToHandOver: 0 };
    expect(await app.settle({ ...zeros, unaccepted: [], settledEarlier: 0 })).toBe('totalsChanged');

    await office('faults/clear');
    await app.retry();
    expect(app.totals).toEqual({ ...zeros, payoutsTotal: 1000 });
  });

  test("are unknown on a day opened offline, and are not yesterday's", async () => {
    app = await App.onShift();
    await app.settle();
    app.goOffline();
    await app.run(startShift());
    expect(app.totals).toBeNull();
    await app.goOnline();
    expect(app.totals?.payoutsTotal).toBe(0);
  });

  test('stay known when a later read of them fails', async () => {
    app = await App.onShift();
    await refuse('/payouts', 500);
    await app.retry();
    expect([app.totals?.payoutsTotal, app.state.sync.problem?.fault]).toEqual([
      1000,
      'serverError',
    ]);
  });
});

describe('with 20.00 collected', () => {
  const ANA = [{ shipmentId: 'shipment-2', amount: 3550 }];

  beforeEach(async () => {
    app = await App.onShift();
    await app.deliver(1);
  });

  test('a failure and a return add nothing', async () => {
    await app.fail(2);
    await app.deliver(9, { outcome: 'returned_to_warehouse', codCollected: undefined });
    expect([app.queue, app.takings]).toEqual([[], 2000]);
  });

  test('a queued delivery that the platform lists is acknowledged, and counts once', async () => {
    await office('faults', { path: '/delivery-events', reply: 'drop', times: ALWAYS });
    await app.deliver(2);
    await app.retry();
    expect(app.queue).toEqual([]);
    expect([app.takings, app.unaccepted]).toEqual([5550, []]);
  });

  test('a delivery stands although the office changed the amount due meanwhile', async () => {
    await office('change', { ...parcel(2), codAmount: '40.00' });
    await app.deliver(2);
    await app.retry();
    expect([app.queue, app.takings, app.stop(2)?.codAmount]).toEqual([[], 5550, 4000]);
  });

  test.each([
    ['the phone', () => app.retry(), 'totalsChanged', undefined],
    ['only the platform', async () => undefined, 'saved', 'totalsChanged'],
  ])('a late payout that %s knows of brings a second review', async (_, learn, result, refusal) => {
    const review = app.review();
    await office('payouts', { amount: '3.00' });
    await learn();
    expect(await app.settle(review)).toBe(result);
    expect([app.day.workDay?.state, selectRefusedSettlement(app.state)?.lastError]).toEqual([
      'open',
      refusal,
    ]);
    expect((await arrivals()).settlements).toEqual([]);

    await app.settle();
    expect((await arrivals()).settlements).toMatchObject([
      { payoutsTotal: '13.00', cashToHandOver: '7.00' },
    ]);
  });

  test('a settlement whose reply is lost closes the day once', async () => {
    await office('faults', { path: '/settlements', reply: 'drop' });
    await app.settle();
    expect(app.day.workDay?.state).toBe('settling');
    await app.wait(2);
    expect([app.day.workDay, app.pastDays.length, app.queue]).toEqual([null, 1, []]);
    expect((await arrivals()).settlements).toMatchObject([{ cashToHandOver: '10.00' }]);
  });

  async function deliverAndDiscard() {
    await refuse('/delivery-events', 422);
    await app.deliver(2);
    await app.discardFirst();
  }

  test.each([
    [
      'reassigned',
      () => office('reassign', parcel(2)).then(() => app.deliver(2)),
      { status: 'assigned', changedByOffice: true, withdrawn: true },
    ],
    [
      'finalised',
      () => office('change', { ...parcel(2), status: 'failed' }).then(() => app.deliver(2)),
      { status: 'failed', changedByOffice: true },
    ],
    ['discarded', deliverAndDiscard, { status: 'out_for_delivery', changedByOffice: false }],
  ])(
    'cash for a %s delivery leaves the takings and travels with the settlement',
    async (_, lose, stop) => {
      await lose();
      await app.relaunch();
      expect(app.stop(2)).toMatchObject(stop);
      expect([app.takings, app.unaccepted]).toEqual([2000, ANA]);

      await app.settle();
      expect((await arrivals()).settlements).toMatchObject([
        {
          cashToHandOver: '10.00',
          unacceptedCash: [{ shipmentId: 'shipment-2', amount: '35.50' }],
        },
      ]);
      await app.run(startShift());
      expect(app.unaccepted).toEqual([]);
    },
  );

  test.each([
    [3550, 5550],
    [3000, 5000],
    [4000, 6000],
  ])(
    'recording a discarded 35.50 again as %i cents counts the latest amount, once',
    async (codCollected, takings) => {
      await deliverAndDiscard();
      await app.deliver(2, { codCollected, note: 'Ponovo' });
      await app.retry();
      expect([app.takings, app.unaccepted]).toEqual([takings, []]);
    },
  );

  test('a delivery refused twice is unaccepted once', async () => {
    await deliverAndDiscard();
    await deliverAndDiscard();
    expect(app.unaccepted).toEqual(ANA);
  });

  test('a discarded delivery that had in fact arrived returns to the takings', async () => {
    app.phone.stall(SEND_EVENT, 'reply');
    await app.deliver(2);
    await refuse('/delivery-events', 503, ALWAYS);
    await app.wait(45);
    expect(await app.discardFirst()).toBe('saved');
    expect([app.takings, app.unaccepted, app.stop(2)?.status]).toEqual([5550, [], 'delivered']);
  });

  test('unaccepted cash outlasts a change of user', async () => {
    await deliverAndDiscard();
    await app.signIn('courier2');
    expect(app.unaccepted).toEqual([]);
    await app.signIn('courier');
    expect(app.unaccepted).toEqual(ANA);
  });
});
