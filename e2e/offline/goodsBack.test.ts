import { MODES } from '../../server/platform/state';
import { markChangesSeen } from '../../src/store/commands/books';
import { startShift } from '../../src/store/commands/day';
import { receive } from '../../src/store/commands/parcels';
import { selectUnseenChanges } from '../../src/store/selectors/books';
import { selectGoodsBack } from '../../src/store/selectors/goodsBack';
import type { GoodBack } from '../../src/utils/domain/courier/history';
import { App } from './harness/app';
import { office, parcel, useStandIn } from './harness/platform';

useStandIn();

describe.each(MODES)('what goes back to the warehouse, on the %s platform', (mode) => {
  let app: App;
  beforeEach(async () => {
    await office('reset', { mode });
    app = await App.onShift();
  });

  const lines = (goods: GoodBack[] = selectGoodsBack(app.state)) =>
    goods.map(({ shipmentId, why, item }) => [shipmentId, why, item].filter(Boolean).join(' '));
  const seeChanges = () => app.run(markChangesSeen(selectUnseenChanges(app.state)));
  const giveUp = (number: number) =>
    app.deliver(number, { outcome: 'returned_to_warehouse', codCollected: undefined });

  async function officeDoes(command: string, number: number, more = {}) {
    await office(command, { ...parcel(number), ...more });
    await app.retry();
  }

  test('is every kind of goods, by name and number, and stays on the closed day', async () => {
    await app.deliver(4);
    await app.deliver(5);
    await app.deliver(1);
    await giveUp(3);
    await app.fail(2);
    await officeDoes('reassign', 7);
    const expected = [
      'shipment-2 failed',
      'shipment-3 returned_to_warehouse',
      'shipment-7 withdrawn',
      'shipment-4 takenBack Patike, broj 42, u kutiji',
      'shipment-5 takenBack Mikser sa kablom',
    ];
    expect(lines()).toEqual(expected);

    await app.settle();
    await app.relaunch();
    const { goodsBack = [] } = app.pastDays[0] ?? {};
    expect(lines(goodsBack)).toEqual(expected);
    expect(goodsBack[2]).toEqual({
      shipmentId: 'shipment-7',
      trackingNumber: 'RB100000007ME',
      recipientName: 'Ivana Kovačević',
      why: 'withdrawn',
    });
  });

  test('has an untouched parcel that was taken away, once seen and restarted, until it is given back', async () => {
    await officeDoes('unassign', 1);
    await officeDoes('change', 2, { status: 'returned_to_warehouse' });
    await seeChanges();
    await app.relaunch();
    expect(app.changes).toEqual([]);
    expect(lines()).toEqual(['shipment-1 withdrawn', 'shipment-2 withdrawn']);

    await officeDoes('assign', 1);
    expect(lines()).toEqual(['shipment-2 withdrawn']);
  });

  test('lacks what was taken away before the shift began', async () => {
    await app.settle();
    await officeDoes('reassign', 1);
    expect(await app.run(startShift())).toBe('saved');
    expect(lines()).toEqual([]);
  });

  test('lacks a failed parcel that the warehouse has since received', async () => {
    await app.fail(1);
    await app.fail(2);
    const operator = await App.signedIn('operator');
    await operator.run(receive(parcel(1).trackingNumber));
    await app.retry();
    expect(lines()).toEqual(['shipment-2 failed']);
  });

  test('lacks a delivery that the office refused, but has its take-back and a refused failure', async () => {
    app.goOffline();
    await app.deliver(1);
    await app.deliver(4);
    await app.fail(2);
    await office('reassign', parcel(1));
    await office('reassign', parcel(4));
    await office('unassign', parcel(2));
    await app.goOnline();
    await app.retry();
    expect(lines()).toEqual([
      'shipment-2 withdrawn',
      'shipment-4 takenBack Patike, broj 42, u kutiji',
    ]);
  });

  test('keeps a failed parcel that is then given to another courier', async () => {
    await app.fail(1);
    await officeDoes('reassign', 1);
    expect(lines()).toEqual(['shipment-1 failed']);
  });

  test('lacks a failed parcel that went out again, and was then delivered', async () => {
    await app.fail(1);
    await officeDoes('assign', 1);
    expect(lines()).toEqual([]);
    expect(await app.deliver(1)).toBe('saved');
    expect(lines()).toEqual([]);
  });

  // The plain platform has no Reopen, and does not tell that another phone settled the day.
  if (mode === 'full') {
    test('lacks what was taken away on an earlier day, though that news is still unseen', async () => {
      await officeDoes('reassign', 1);
      await (await App.signedIn()).settle();
      await app.retry();
      expect(lines(app.pastDays[0]?.goodsBack ?? [])).toEqual(['shipment-1 withdrawn']);
      expect(await app.run(startShift())).toBe('saved');
      expect(app.changes).toEqual(['removed shipment-1']);
      expect(lines()).toEqual([]);
    });

    test('lacks what was reopened, until the office takes it away', async () => {
      await app.fail(1);
      await app.deliver(4);
      await app.reopen(1);
      await app.reopen(4);
      expect(lines()).toEqual([]);
      await officeDoes('reassign', 4);
      expect(lines()).toEqual(['shipment-4 withdrawn']);
    });
  }

  test('lacks a parcel that the courier delivered on another phone', async () => {
    const other = await App.signedIn();
    await other.deliver(1);
    await other.deliver(3);
    await app.retry();
    expect(lines()).toEqual([]);
  });
});
