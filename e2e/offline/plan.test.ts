import { startShift } from '../../src/store/commands/day';
import {
  leaveForLater,
  makeNext,
  moveGroup,
  restoreSuggestedOrder,
  setFolded,
} from '../../src/store/commands/plan';
import { signOut } from '../../src/store/commands/session';
import { selectGroups, selectLater, selectPlan } from '../../src/store/selectors/plan';
import { selectRouteRows } from '../../src/store/selectors/routeRows';
import { App } from './harness/app';
import { office, parcel, useStandIn } from './harness/platform';

useStandIn();

let app: App;
beforeEach(async () => void (app = await App.onShift()));

const SUGGESTED = [9, 11, 10, 12, 7, 8, 3, 1, 2, 5, 4, 6];

/** The open stops as the route lists them, by their numbers in the demo data. */
const listed = () =>
  selectRouteRows(app.state, '', 'unresolved').flatMap((row) =>
    row.kind === 'heading' ? [] : Number(row.key.replace('shipment-', '')),
  );

function putFirst(area: string) {
  const groups = selectGroups(app.state);
  const group = groups.find(([stop]) => stop.area.key === area);
  return app.run(moveGroup(group ?? [], 'before', groups[0] ?? []));
}

const disk = () => [...app.phone.storage.values()].join();

test("a restart without signal keeps the courier's moves, folds and marks, and nothing is sent", async () => {
  expect(listed()).toEqual(SUGGESTED);
  app.goOffline();
  await putFirst('podgorica/centar');
  await app.run(setFolded('podgorica/zabjelo', true));
  await app.run(makeNext('shipment-12'));
  await app.run(leaveForLater('shipment-9', { time: '16:00' }));
  await app.relaunch();
  expect([listed(), app.queue]).toEqual([[12, 1, 2, 11, 10, 7, 8, 3, 5, 9], []]);
});

test('a parcel that the office adds slots in, one that it takes goes, and a restart agrees', async () => {
  await putFirst('podgorica/centar');
  // Its id is shipment-18.
  await office('assign', parcel(41));
  await office('reassign', parcel(10));
  await app.retry();
  const order = [1, 18, 2, 9, 11, 12, 7, 8, 3, 5, 4, 6];
  expect(listed()).toEqual(order);
  await app.relaunch();
  expect(listed()).toEqual(order);
});

test('a failed parcel that the office sends out again does not displace the next stop', async () => {
  await app.fail(9);
  await app.deliver(11);
  await office('assign', parcel(9));
  await app.retry();
  const order = listed();
  expect([order[0], order.includes(9)]).toEqual([10, true]);
  await app.relaunch();
  expect(listed()).toEqual(order);
});

test("the office's new sequence applies, and the stop that was made next stays next", async () => {
  await app.run(makeNext('shipment-5'));
  for (const [sequence, number] of [1, 9, 2].entries()) {
    await office('change', { ...parcel(number), sequence });
  }
  await app.retry();
  expect(listed()).toEqual([5, 1, 9, 2, 11, 10, 12, 7, 8, 3, 4, 6]);
});

test('the next day keeps the order of groups, and no fold, choice or Later note', async () => {
  await putFirst('podgorica/zabjelo');
  await app.run(setFolded('podgorica/centar', true));
  await app.run(makeNext('shipment-12'));
  await app.run(leaveForLater('shipment-9', { note: 'Zvati 067 555 010' }));
  await app.settle();
  expect(disk()).not.toContain('067 555 010');

  await app.relaunch();
  await app.run(startShift());
  expect(listed()).toEqual([4, 6, 9, 11, 10, 12, 7, 8, 3, 1, 2, 5]);
  await app.run(restoreSuggestedOrder());
  expect(listed()).toEqual(SUGGESTED);
});

test("signing out leaves no Later note, and another courier gets none of the first one's plan", async () => {
  await putFirst('podgorica/zabjelo');
  await app.run(leaveForLater('shipment-9', { note: 'Zvati 067 555 010' }));
  await app.run(signOut());
  expect(disk()).not.toContain('067 555 010');
  await app.signIn('courier2');
  expect(app.state.plan.areaOrder).toEqual([]);
  await app.signIn('courier');
  expect(listed().slice(0, 3)).toEqual([4, 6, 9]);
});

test('putting a group first ends the choice of a next stop', async () => {
  await app.run(makeNext('shipment-12'));
  await putFirst('podgorica/centar');
  expect(listed().slice(0, 6)).toEqual([1, 2, 9, 11, 10, 12]);
});

test('Later stops go by their time, and those with none come last', async () => {
  await app.run(leaveForLater('shipment-9', {}));
  await app.run(leaveForLater('shipment-11', { time: '17:00' }));
  await app.run(leaveForLater('shipment-10', { time: '09:30' }));
  expect(listed().slice(-3)).toEqual([10, 11, 9]);
});

test('an outcome ends a Later mark without writing the plan, also if the parcel is sent out again', async () => {
  await app.run(leaveForLater('shipment-9', { time: '16:00' }));
  const plan = () => [...app.phone.storage].filter(([key]) => key.includes('/plan/'));
  const before = plan();
  await app.fail(9);
  await app.retry();
  expect(plan()).toEqual(before);

  await office('assign', parcel(9));
  await app.retry();
  expect([app.stop(9)?.status, selectLater(app.state, 'shipment-9')]).toEqual([
    'out_for_delivery',
    undefined,
  ]);
});

test('a move that the disk refuses is reported, and not shown', async () => {
  app.phone.diskFull = true;
  expect(await putFirst('podgorica/centar')).toBe('storage');
  expect([listed(), app.state.disk.writeFailed]).toEqual([SUGGESTED, true]);
});

test('a damaged plan is reported, and the route is ordered afresh', async () => {
  await app.run(makeNext('shipment-12'));
  const key = [...app.phone.storage.keys()].find((one) => one.endsWith('/plan/order/0'));
  app.phone.storage.set(key ?? '', '{');
  await app.relaunch();
  expect([listed(), app.state.disk.unreadable]).toEqual([SUGGESTED, 1]);
});

test('a stored order is not worked out again by the shift, an outcome, a mark or a launch', async () => {
  app = await App.signedIn('route');
  app.goOffline();
  const steps = [
    () => app.run(startShift()),
    () => app.deliver(32),
    () => app.reopen(32),
    () => app.run(leaveForLater('shipment-42', {})),
    () => app.relaunch(),
  ];
  for (const step of steps) {
    await step();
    expect(selectPlan(app.state).order).toBe(app.state.plan.order);
  }
  expect(app.state.plan.order).toHaveLength(64);
});
