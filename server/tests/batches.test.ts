import {
  anyone,
  arrivals,
  invalid,
  must,
  office,
  refusal,
  signedIn,
  useStandIn,
  type Client,
} from '../../e2e/support/wire/client';
import { inboundNumber } from '../demo/generate';

useStandIn();

let operator: Client;
beforeEach(async () => void (operator = await signedIn('operator')));

const listed = (user = operator) =>
  must(user<{ id: string; expectedTrackingNumbers: string[] }[]>('GET /intake-batches?state=open'));
const close = (scannedTrackingNumbers: unknown, note?: string, user = operator) =>
  user('POST /intake-batches/PG-1001/close', { scannedTrackingNumbers, note });

test("an operator sees the company's open batches", async () => {
  const untouched = { scannedTrackingNumbers: [], state: 'open', note: null };
  expect(await listed()).toEqual([
    {
      id: 'PG-1001',
      expectedTrackingNumbers: [41, 42, 43, 44, 45].map((serial) => `RB1000000${serial}ME`),
      ...untouched,
    },
    { id: 'NK-1002', expectedTrackingNumbers: ['RB100000047ME', 'RB100000048ME'], ...untouched },
  ]);
  expect(await listed(await signedIn('other-operator'))).toMatchObject([{ id: 'BA-2001' }]);
});

test.each(['', '?state=closed'])('the list refuses %j', async (query) => {
  expect(await operator(`GET /intake-batches${query}`)).toEqual(invalid('state'));
});

test('closing stores each number once, also extra and unknown ones, and ends the batch', async () => {
  const scans = ['rb 100000041 me', ']C1RB100000041ME', 'RB100000046ME', 'x-1'];
  const closed = await must(close(scans, ' Kutija oštećena '));
  expect(closed).toMatchObject({
    id: 'PG-1001',
    scannedTrackingNumbers: ['RB100000041ME', 'RB100000046ME', 'X1'],
    state: 'closed',
    note: 'Kutija oštećena',
  });
  expect((await arrivals()).batches[0]).toEqual(closed);
  expect(await listed()).toMatchObject([{ id: 'NK-1002' }]);
});

test("closing changes no shipment's status", async () => {
  await must(close(['RB100000041ME']));
  expect(await must(operator('GET /shipments/RB100000041ME'))).toMatchObject({ status: 'created' });
});

test('a batch of which nothing came can be closed', async () => {
  expect(await must(close([]))).toMatchObject({ state: 'closed', note: null });
});

test("a second operator's closing unites the lists", async () => {
  await must(close(['A', 'B']));
  expect(await must(close(['b', 'C'], undefined, await signedIn('operator2')))).toMatchObject({
    scannedTrackingNumbers: ['A', 'B', 'C'],
    state: 'closed',
  });
});

test.each([
  [['Prva', 'Druga'], 'Prva\nDruga'],
  [['Prva', ' Prva '], 'Prva'],
  [['Prva', 'Druga', 'Prva'], 'Prva\nDruga'],
  [[undefined, 'Druga', ' '], 'Druga'],
  [['Dva\nreda', 'Dva\nreda'], 'Dva\nreda'],
  [['Fali jedna', 'Fali'], 'Fali jedna\nFali'],
])('the notes %j are kept as %j', async (notes, note) => {
  for (const each of notes) await must(close([], each));
  expect((await arrivals()).batches[0]).toMatchObject({ note });
});

test('two notes of full length are both kept', async () => {
  await must(close([], 'a'.repeat(500)));
  expect(await must(close([], 'b'.repeat(500)))).toMatchObject({
    note: expect.stringMatching(/^a{500}\nb{500}$/),
  });
});

test.each([
  ['scannedTrackingNumbers.1', ['A', ' '], undefined],
  ['scannedTrackingNumbers.0', ['1'.repeat(101)], undefined],
  ['scannedTrackingNumbers', 'A', undefined],
  ['note', [], 'a'.repeat(501)],
])('a bad %s is named, and the batch stays as it was', async (field, scans, note) => {
  const before = await listed();
  expect(await close(scans, note)).toEqual(invalid(field));
  expect(await listed()).toEqual(before);
});

test("another company's batch answers exactly as an unknown one does", async () => {
  const body = { scannedTrackingNumbers: [] };
  const unknown = await operator('POST /intake-batches/NONE/close', body);
  expect(unknown).toEqual(refusal(404, 'not_found'));
  expect(await operator('POST /intake-batches/BA-2001/close', body)).toEqual(unknown);
  expect(await listed(await signedIn('other-operator'))).toHaveLength(1);
});

test('a forced 409 is a plain conflict, and closes nothing', async () => {
  await office('faults', { status: 409 });
  expect(await close([])).toEqual(refusal(409, 'conflict'));
  expect(await listed()).toHaveLength(2);
});

describe('the office', () => {
  test('opens a batch under any name, with its numbers normalised', async () => {
    const id = 'Nikšić 6/1';
    await office('batches', { id, expectedTrackingNumbers: ['a-1', 'A1', 'b 2'] });
    expect((await listed())[2]).toMatchObject({ id, expectedTrackingNumbers: ['A1', 'B2'] });
    const route = `POST /intake-batches/${encodeURIComponent(id)}/close`;
    expect(await must(operator(route, { scannedTrackingNumbers: [] }))).toMatchObject({ id });
  });

  test.each([
    ['id', 'batches', { id: 'PG-1001', expectedTrackingNumbers: [] }],
    ['expectedTrackingNumbers.0', 'batches', { id: 'new', expectedTrackingNumbers: [''] }],
    ['inboundSize', 'reset', { inboundSize: 10_001 }],
    ['inboundSize', 'reset', { inboundSize: -1 }],
  ])('refuses a bad %s for %s', async (field, command, body) => {
    expect(await anyone(`POST /office/${command}`, body)).toEqual(invalid(field));
  });

  test('generates inbound parcels, whose batch closes in one request', async () => {
    await office('reset', { inboundSize: 10_000 });
    operator = await signedIn('operator');
    const bulk = (await listed()).find(({ id }) => id === 'BULK')?.expectedTrackingNumbers ?? [];
    expect([bulk.length, bulk[0], bulk[9999]]).toEqual([10_000, 'RB300000001ME', 'RB300010000ME']);
    expect(await must(operator(`GET /shipments/${inboundNumber(10_000)}`))).toMatchObject({
      trackingNumber: 'RB300010000ME',
      status: 'created',
    });
    await must(operator('POST /intake-batches/BULK/close', { scannedTrackingNumbers: bulk }));
  }, 30_000);
});
