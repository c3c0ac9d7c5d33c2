import { cashToHandOver } from '../../src/utils/domain/courier/cash';
// A courier's phone as 0.3.0 leaves it, on the second day on a plain platform. Every later release
// must pass these tests with the fixture unchanged.
import phone from './fixtures/format2.json';
import { App } from './harness/app';
import { useStandIn } from './harness/platform';

useStandIn();

let app: App;

beforeEach(async () => {
  app = new App();
  app.phone.storage = new Map(Object.entries(phone.storage));
  app.phone.photos = new Map(Object.entries(phone.photos));
  app.phone.credentials = phone.credentials;
  app.goOffline();
  await app.relaunch();
});

test('format 2 opens with its day, cash, queue and photos', () => {
  expect(app.state.disk).toMatchObject({ phase: 'open', unreadable: 0, damagedKeys: [] });
  expect([app.day.workDay?.state, app.takings, app.toHandOver]).toEqual(['open', 9550, 10050]);
  expect(app.queue.map(({ state }) => state)).toEqual(['flagged', 'waiting']);
  expect([...app.phone.photos.values()]).toEqual(['toll receipt', 'closed door']);
});

test("format 2 keeps its history, a paid parcel and the office's changes", () => {
  expect(app.pastDays.map(({ sums, parcels }) => [cashToHandOver(sums), parcels.length])).toEqual([
    [5390, 3],
  ]);
  expect(app.stop(7)).toMatchObject({ toCollect: 0, onRecord: 4890 });
  expect(app.changes).toEqual(['refused shipment-10', 'amount shipment-9']);
});
