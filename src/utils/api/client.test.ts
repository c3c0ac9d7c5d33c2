import { gzipSync } from 'node:zlib';
import {
  closePlatforms,
  inOrder,
  json,
  otherPlatform,
  plainShipment,
  raw,
} from '../../../e2e/support/otherPlatform';
import { clearLog, logEntries } from '../report';
import { createApi } from './client';
import { endpoints } from './endpoints';

beforeEach(clearLog);
afterEach(closePlatforms);

const logged = () => logEntries().map(({ place, cause }) => `${place}: ${cause}`);
const expense = { id: 'x1', workDayId: 'd1', category: 'fuel', amount: 500 } as const;

describe('a write', () => {
  test.each([
    ['a 204', raw(204)],
    ['an empty 201', raw(201)],
    ['any object', json(200, { ok: true })],
    ['null', json(200, null)],
    ['JSON with a byte order mark and no label', raw(200, '\uFEFF{}')],
  ])('succeeds with %s', async (_, answer) => {
    const { api, requests } = await otherPlatform(answer);
    const reply = await api(endpoints.addExpense, { body: expense, idempotencyKey: 'k1' });
    expect(reply).toEqual({ ok: true, data: null });
    expect(requests[0]?.headers).toMatchObject({
      authorization: 'Bearer secret',
      'idempotency-key': 'k1',
      'cache-control': 'no-store',
    });
    expect(logged()).toEqual([]);
  });

  test.each([
    [{ id: 41 }, { id: '41' }],
    [{ workDay: { id: 'own' }, shipments: [] }, { id: 'own' }],
    [{ ok: true }, null],
  ])('learns the id of the day from %j', async (answer, data) => {
    const { api } = await otherPlatform(json(201, answer));
    const body = { id: 'd1', date: '2026-03-02', openedAt: '2026-03-02T07:00:00.000Z' };
    expect(await api(endpoints.openDay, { body })).toEqual({ ok: true, data });
  });

  test('learns the figures of a settlement only if all four come back', async () => {
    const figures = { takings: 55.5, expensesTotal: '5', payoutsTotal: 20, cashToHandOver: 30.5 };
    const { api } = await otherPlatform(inOrder(json(201, figures), json(201, { takings: 55.5 })));
    const sent = { takings: 5550, expensesTotal: 500, payoutsTotal: 1000, cashToHandOver: 4050 };
    const body = { id: 't1', workDayId: 'd1', ...sent, unacceptedCash: [] };
    expect([await api(endpoints.settle, { body }), await api(endpoints.settle, { body })]).toEqual([
      { ok: true, data: { ...sent, payoutsTotal: 2000, cashToHandOver: 3050 } },
      { ok: true, data: null },
    ]);
  });

  test('of a photo needs its address back', async () => {
    const { api } = await otherPlatform(json(201, { id: 9 }));
    expect(await api(endpoints.uploadPhoto, { form: new FormData() })).toEqual({
      ok: false,
      failure: { type: 'transient', fault: 'unreadable', status: 201, detail: 'url' },
    });
  });

  test('that breaks the contract is refused on the phone, not blamed on the network', async () => {
    const { api, requests } = await otherPlatform(raw(204));
    expect(await api(endpoints.addExpense, { body: { ...expense, amount: -1 } })).toEqual({
      ok: false,
      failure: { type: 'refused', fault: 'invalid', status: 0, detail: 'amount' },
    });
    expect(requests).toEqual([]);
    expect(logged()).toEqual(['POST /expenses (not sent): ZodError: amount too_small']);
  });
});

describe('a conditional read', () => {
  const tagged = (etag: string, amount: number) => json(200, [{ id: 1, amount }], { ETag: etag });
  const day = (workDayId: string) => ({ query: { workDayId } });

  test('gives the very same data after a 304, also after a failure in between', async () => {
    const { api, requests } = await otherPlatform(
      inOrder(tagged('W/"a"', 10), raw(503), raw(304), tagged('"b"', 20), raw(304)),
    );
    const load = async () => {
      const reply = await api(endpoints.listPayouts, day('d1'));
      return reply.ok ? reply.data : undefined;
    };
    const reads = [await load(), await load(), await load(), await load(), await load()];
    expect(reads.map((read) => read?.[0]?.amount)).toEqual([1000, undefined, 1000, 2000, 2000]);
    expect(reads[2]).toBe(reads[0]);
    const conditions = requests.map(({ headers }) => headers['if-none-match'] ?? null);
    expect(conditions).toEqual([null, 'W/"a"', 'W/"a"', 'W/"a"', '"b"']);
  });

  test('is not shared with another query or another user', async () => {
    const { api, device, requests } = await otherPlatform(tagged('"a"', 10));
    await api(endpoints.listPayouts, day('d1'));
    await api(endpoints.listPayouts, day('d2'));
    await createApi(device, 'another')(endpoints.listPayouts, day('d2'));
    expect(requests.map(({ headers }) => 'if-none-match' in headers)).toEqual([
      false,
      false,
      false,
    ]);
  });
});

describe('an answer is too large', () => {
  const tooLarge = { ok: false, failure: { type: 'transient', fault: 'tooLarge' } };

  test('as soon as it announces 150 MB, and its connection is closed', async () => {
    let closed: Promise<unknown> | undefined;
    const { api } = await otherPlatform((response) => {
      closed = new Promise((resolve) => response.on('close', resolve));
      response.writeHead(200, { 'Content-Length': 150_000_000 }).write('[');
    });
    expect(await api(endpoints.listShipments)).toEqual(tooLarge);
    await closed;
  });

  test('if it unpacks to more than 20 MB', async () => {
    const { api } = await otherPlatform((response) =>
      response
        .writeHead(200, { 'Content-Encoding': 'gzip' })
        .end(gzipSync(`[${' '.repeat(20_000_000)}]`)),
    );
    expect(await api(endpoints.listShipments)).toEqual(tooLarge);
  });

  test('with more than 20,000 entries', async () => {
    const { api } = await otherPlatform(json(200, Array(20_001).fill(0)));
    expect(await api(endpoints.listShipments)).toEqual(tooLarge);
  });
});

test('each failure is logged without the number, the recipient or the message', async () => {
  const { api } = await otherPlatform(
    inOrder(
      json(422, { message: 'Ana Vuković has moved' }),
      json(200, plainShipment(1, { codAmount: 'Ana' })),
      raw(403, '<p>Blocked: /shipments/RB1ME</p>'),
      raw(401),
      (response) => response.destroy(),
    ),
  );
  for (let tries = 0; tries < 5; tries++) {
    await api(endpoints.findShipment, { params: { trackingNumber: 'RB1ME' } });
  }
  expect(logged()).toEqual(
    [
      'invalid 422',
      'unreadable 200 codAmount',
      'garbled 403',
      'unauthorised',
      'noAnswer TypeError: no network',
    ].map((cause) => `GET /shipments/{trackingNumber}: ${cause}`),
  );
});

test('an unreadable shipment on a route is logged by its field', async () => {
  const { api } = await otherPlatform(json(200, [plainShipment(1, { status: 'on_hold' })]));
  await api(endpoints.listShipments);
  expect(logged()).toEqual(['GET /shipments: unreadable shipment status']);
});
