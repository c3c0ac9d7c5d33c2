import { openStorage } from '../../src/store/commands/launch';
import { cashToHandOver } from '../../src/utils/domain/courier/cash';
// Three couriers' phones as 0.2.0 left them. Every later release must pass these tests with the
// fixture unchanged.
import phones from './fixtures/format1-days.json';
import type { App } from './harness/app';
import { phoneWith } from './harness/fixture';
import { useStandIn } from './harness/platform';

useStandIn();

test('a settled day becomes the first of the history, and its paid parcel is not asked for', async () => {
  const app = phoneWith(phones.settled);
  await app.relaunch();
  expect([app.day.workDay, app.collected, app.stop(7)?.toCollect]).toEqual([null, 0, 0]);
  expect(app.pastDays.map(({ state, sums }) => [state, cashToHandOver(sums)])).toEqual([
    ['confirmed', 5390],
  ]);
});

test('a shift that the records do not show yet keeps its work apart from the settled day', async () => {
  const app = phoneWith(phones.nextShift);
  await app.relaunch();
  expect([app.day.workDay?.state, app.takings, app.collected]).toEqual(['open', 8440, 8440]);
  expect([[...app.day.expenses.keys()], app.queue.length]).toEqual([['toll'], 1]);
  expect(app.pastDays.map(({ sums }) => cashToHandOver(sums))).toEqual([5390]);
});

test("work under the phone's own name for the day counts with another phone's", async () => {
  const app = phoneWith(phones.sharedDay);
  await app.relaunch();
  expect([app.takings, app.unaccepted, app.queue.length]).toEqual([5550, [], 1]);
});

test.each([
  ['its write', (app: App, fails: boolean) => (app.phone.diskFull = fails)],
  [
    'deleting the old records',
    (app: App, fails: boolean) => (app.phone.undeletable = fails ? /records\/0$/ : undefined),
  ],
])('a migration that fails at %s loses nothing, and is finished later', async (_, hinder) => {
  const app = phoneWith(phones.nextShift);
  hinder(app, true);
  await app.relaunch();
  expect(app.state.disk.phase).toBe('failed');

  hinder(app, false);
  await app.run(openStorage());
  await app.relaunch();
  expect([app.collected, app.pastDays.length, app.state.disk.unreadable]).toEqual([8440, 1, 0]);
  expect([...app.phone.storage.keys()].join()).not.toContain('/records');
});
