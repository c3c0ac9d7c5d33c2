import { upload } from '../support/wire/bodies';
import { must, signedIn } from '../support/wire/client';
import { selectGroups } from '../../src/store/selectors/plan';
import { cashToHandOver } from '../../src/utils/domain/courier/cash';
// A courier's phone as 0.3.0 leaves it, on the second day on a plain platform. Every later release
// must pass these tests with the fixture unchanged.
import phone from './fixtures/format2.json';
import type { App } from './harness/app';
import { honourToken, phoneWith } from './harness/fixture';
import { arrivals, useStandIn } from './harness/platform';

useStandIn();

let app: App;

beforeEach(async () => {
  app = phoneWith(phone);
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

/** The open stops in driving order, by their numbers in the demo data. */
const toDrive = () =>
  selectGroups(app.state)
    .flat()
    .map(({ ids: [id] }) => Number(id.replace('shipment-', '')));

test('format 2 has no plan, and gets a driving order that holds through work and a restart', async () => {
  expect(toDrive()).toEqual([9, 11, 7, 8, 5, 4]);
  expect(await app.deliver(11)).toBe('saved');
  await app.relaunch();
  expect(toDrive()).toEqual([9, 7, 8, 5, 4]);
});

const ROUTES: Record<string, string> = {
  openDay: 'POST /workdays/open',
  recordOutcome: 'POST /delivery-events',
  addExpense: 'POST /expenses',
  settle: 'POST /settlements',
};

/** Gives the stand-in all that the fixture's platform had acknowledged, under its ids for the days. */
async function restorePlatform() {
  const courier = await signedIn('courier');
  for (const [key, text] of Object.entries(phone.storage)) {
    const { id, kind, state, payload, officeDayId, photoUrl } = JSON.parse(text).data;
    if (!key.includes('/actions/') || state !== 'acknowledged') continue;
    const send = (body: object) => must(courier(ROUTES[kind] ?? '', { id, ...payload, ...body }));
    if (officeDayId) await send({ id: officeDayId });
    await send({ photoUrl: photoUrl && (await upload(courier)) });
  }
  honourToken(phone);
}

test('format 2 gets Reopen with its first refresh from a platform that offers it', async () => {
  await restorePlatform();
  expect(app.mending(2)).toBe('askOffice');

  await app.goOnline();
  expect(app.mending(2)).toBe('reopen');
  await app.reopen(2);
  expect((await arrivals()).reopenings).toMatchObject([{ shipmentId: 'shipment-2' }]);
  expect(app.stop(2)).toMatchObject({ status: 'out_for_delivery', toCollect: 3550 });
});
