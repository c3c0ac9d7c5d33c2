import { clearList } from '../../src/store/commands/parcels';
import { selectClearable, selectCreatedRows } from '../../src/store/selectors/runningList';
import { numberOf } from '../../src/utils/domain/warehouse/runningList';
import { onSpecPlatform } from './harness/specPlatform';
import { create, rows } from './harness/warehouse';

// This platform answers a creation with a 204, and offers nothing beyond the lookup by number.

const REFRESH = 300;

async function withCreated(...numbers: string[]) {
  const world = await onSpecPlatform('operator', []);
  const { app, db, phone } = world;
  for (const [index, number] of numbers.entries()) await create(app, `new-${index}`, number);
  return {
    ...world,
    awaited: () => selectCreatedRows(app.state).map(numberOf),
    lookups: () => phone.attempts.filter(({ route }) => route.startsWith('GET /shipments/')).length,
    colleagueReceives: (index: number) =>
      Object.assign(db.shipments[index] ?? {}, { status: 'in_warehouse' }),
  };
}

test('what a colleague received stops being awaited, and is not asked about again', async () => {
  const { app, awaited, lookups, colleagueReceives } = await withCreated('pg-1/me', 'pg-2/me');
  colleagueReceives(0);
  await app.wait(REFRESH);
  expect([awaited(), lookups()]).toEqual([['PG2/ME'], 2]);
  await app.relaunch();
  expect([awaited(), lookups()]).toEqual([['PG2/ME'], 3]);
});

test('Clear list takes a row that a refresh renewed while the question was open', async () => {
  const { app, colleagueReceives } = await withCreated('N1');
  const agreed = selectClearable(app.state);
  colleagueReceives(0);
  await app.wait(REFRESH);
  await app.run(clearList(agreed));
  expect(rows(app)).toEqual([]);
});

test('a refresh asks about ten shipments at most, and all get their turn', async () => {
  const numbers = Array.from({ length: 25 }, (_, index) => `N${index}`);
  const { app, awaited, lookups, colleagueReceives } = await withCreated(...numbers);
  colleagueReceives(0);
  await app.wait(2 * REFRESH);
  expect([awaited().length, lookups()]).toEqual([25, 20]);
  await app.wait(REFRESH);
  expect([awaited().includes('N0'), lookups()]).toEqual([false, 30]);
});

test.each([403, 404, 500])('a lookup that gets a %i changes nothing', async (status) => {
  const { app, awaited, intercept } = await withCreated('N1');
  intercept(({ pathname }) => pathname.includes('/shipments/') && new Response(null, { status }));
  await app.wait(REFRESH);
  expect([awaited(), app.state.sync.problem]).toEqual([['N1'], null]);
});

test('nothing is asked about a shipment with no known number, or of a failing platform', async () => {
  const { app, lookups, intercept } = await withCreated('');
  await app.wait(REFRESH);
  await create(app, 'numbered', 'N1');
  intercept(() => new Response(null, { status: 503 }));
  await app.wait(2 * REFRESH);
  expect(lookups()).toBe(0);
});
