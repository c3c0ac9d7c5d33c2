import fc from 'fast-check';
import {
  closePlatforms,
  json,
  otherPlatform,
  plainShipment,
  raw,
  type Respond,
} from '../../../e2e/support/otherPlatform';
import { endpoints, type Endpoint } from './endpoints';
import { encodeJson } from './json';
import * as schemas from './schemas';
import { amount } from './spellings';

afterEach(closePlatforms);

const ask = async <E extends Endpoint>(endpoint: E, respond: Respond) =>
  (await otherPlatform(respond)).api(endpoint);

async function read<E extends Endpoint>(endpoint: E, answer: unknown) {
  const reply = await ask(endpoint, json(200, answer));
  if (!reply.ok) throw new Error(JSON.stringify(reply.failure));
  return reply.data;
}

const unreadable = (detail: string) => ({
  ok: false,
  failure: { type: 'transient', fault: 'unreadable', status: 200, detail },
});

const manyShipments = (length: number) => Array.from({ length }, (_, n) => plainShipment(n));

describe('a shipment', () => {
  test.each([
    ['codAmount', 35.5, 3550],
    ['codAmount', 19.99, 1999],
    ['codAmount', 0.1 + 0.2, 30],
    ['codAmount', 0, 0],
    ['codAmount', '35', 3500],
    ['codAmount', '35.5', 3550],
    ['codAmount', '35.500', 3550],
    ['codCollected', null, null],
    ['id', 7, '7'],
    ['trackingNumber', 100200300, '100200300'],
    ['companyId', undefined, 'unstated'],
    ['courierId', '', null],
    ['recipientPhone', null, ''],
    ['recipientPhone', 67123456, '67123456'],
    ['city', undefined, ''],
    ['lat', '42.4411', 42.4411],
    ['lat', '', undefined],
    ['lat', 420, undefined],
    ['lng', 'east', undefined],
    ['sequence', 7, 7],
    ['sequence', '12', 12],
    ['sequence', 'first', undefined],
    ['sequence', '', undefined],
    ['sequence', 'Infinity', undefined],
    ['status', 'OUT_FOR_DELIVERY', 'out_for_delivery'],
    ['attemptCount', undefined, 0],
    ['attemptCount', '2', 2],
    ['updatedAt', '2026-03-02T07:15:00', '2026-03-02T07:15:00.000Z'],
    ['updatedAt', '2026-03-02 07:15:00.123456', '2026-03-02T07:15:00.123Z'],
    ['updatedAt', '2026-03-02T07:15:00+0100', '2026-03-02T06:15:00.000Z'],
    ['updatedAt', undefined, '1970-01-01T00:00:00.000Z'],
  ] as const)('reads %s %p as %p, and can be stored', async (field, sent, expected) => {
    const shipment = await read(endpoints.findShipment, plainShipment(1, { [field]: sent }));
    expect(shipment[field]).toBe(expected);
    expect(() => encodeJson(schemas.shipment, shipment)).not.toThrow();
  });

  test.each([
    ['codAmount', 35.505],
    ['codAmount', '35.505'],
    ['codAmount', -1],
    ['codAmount', 1e21],
    ['codAmount', '1,250'],
    ['codAmount', ''],
    ['codAmount', null],
    ['codAmount', undefined],
    ['codCollected', 'all'],
    ['id', 2 ** 53],
    ['id', 'x'.repeat(129)],
    ['status', 'on_hold'],
    ['type', 'pallet'],
    ['type', undefined],
  ])('is unreadable with %s %p', async (field, sent) => {
    const answer = json(200, plainShipment(1, { [field]: sent }));
    expect(await ask(endpoints.findShipment, answer)).toEqual(unreadable(field));
  });

  test('has every number of whole cents read exactly', () => {
    fc.assert(
      fc.property(fc.integer({ min: 0, max: 1e9 }), (cents) => amount.parse(cents / 100) === cents),
    );
  });
});

describe('the route', () => {
  test('loses only the shipments that cannot be read, and names them', async () => {
    const route = await read(endpoints.listShipments, [
      ...manyShipments(77),
      plainShipment(77, { recipientPhone: null }),
      plainShipment(78, { status: 'on_hold' }),
      plainShipment(79, { address: 'x'.repeat(2_200_000) }),
      plainShipment(80, { trackingNumber: 'x'.repeat(2_200_000) }),
      null,
    ]);
    expect(route.shipments).toHaveLength(78);
    expect(route.unreadable).toEqual([
      { id: 's78', trackingNumber: 'RB78ME', field: 'status' },
      { id: 's79', trackingNumber: 'RB79ME', field: 'address' },
      { id: 's80', field: 'trackingNumber' },
      { field: '$' },
    ]);
  });

  test('keeps the later copy of a shipment that is listed twice', async () => {
    const answer = [plainShipment(1), plainShipment(1, { codAmount: 40 })];
    const { shipments } = await read(endpoints.listShipments, answer);
    expect(shipments.map(({ codAmount }) => codAmount)).toEqual([4000]);
  });

  test('cuts a long note, and drops fields that the app does not use', async () => {
    const answer = [plainShipment(1, { handOverNote: '📦'.repeat(3000), invoice: 'x' })];
    const [shipment] = (await read(endpoints.listShipments, answer)).shipments;
    expect(shipment?.handOverNote).toBe(`${'📦'.repeat(1999)}…`);
    expect(shipment).not.toHaveProperty('invoice');
  });

  test('may have 5,000 stops', async () => {
    expect((await read(endpoints.listShipments, manyShipments(5000))).shipments).toHaveLength(5000);
  });

  test.each([
    [{ data: [plainShipment(1)], total: 80 }, '{"data": […]} instead of […]'],
    [{ RB100000002ME: [] }, '$'],
    ['ok', '$'],
  ])('is not guessed from %j', async (answer, detail) => {
    expect(await ask(endpoints.listShipments, json(200, answer))).toEqual(unreadable(detail));
  });
});

describe('the current day', () => {
  const day = {
    id: 41,
    courierId: 7,
    date: '2026-03-02T00:00:00+01:00',
    openedAt: '2026-03-02 07:00:00',
    state: 'open',
  };
  const workDay = {
    id: '41',
    courierId: '7',
    date: '2026-03-02',
    openedAt: '2026-03-02T07:00:00.000Z',
    state: 'open',
  };
  const event = { id: 'e1', shipmentId: 1, outcome: 'failed', occurredAt: '2026-03-02T09:00:00Z' };

  test.each([
    ['a bare WorkDay', day],
    ['a day with no lists', { workDay: day }],
    ['a day with events only', { workDay: day, events: [] }],
  ])('tells no work if it is %s', async (_, answer) => {
    expect(await read(endpoints.currentDay, answer)).toEqual({ workDay, work: null, offers: [] });
  });

  test.each([
    ['null', json(200, null)],
    ['a 204', raw(204)],
    ['an empty 404', raw(404)],
    ['a JSON 404', json(404, { error: 'No open day' })],
  ])('is none if the answer is %s', async (_, answer) => {
    const data = { workDay: null, work: null, offers: [] };
    expect(await ask(endpoints.currentDay, answer)).toEqual({ ok: true, data });
  });

  test('is unknown, not none, if a proxy answers 404 with a page', async () => {
    const reply = await ask(endpoints.currentDay, raw(404, '<h1>Not Found</h1>'));
    expect(reply).toMatchObject({ failure: { fault: 'garbled' } });
  });

  test('gives its work the ids that were left out', async () => {
    const totals = { takings: 55.5, expensesTotal: 5, payoutsTotal: 10, cashToHandOver: 40.5 };
    const { work, offers } = await read(endpoints.currentDay, {
      workDay: day,
      events: [{ ...event, reason: 'Pas u dvorištu', note: 'x'.repeat(501), exchangeTakenBack: 0 }],
      expenses: [{ id: 'x1', category: 'car wash', amount: 5 }],
      settlement: { id: 3, ...totals, state: 'submitted' },
      refused: [{ event: { ...event, workDayId: 40 }, shipment: plainShipment(1) }],
      offers: ['settlements'],
    });
    expect(offers).toEqual(['settlements']);
    expect(work).toMatchObject({
      events: [
        {
          workDayId: '41',
          courierId: '7',
          reason: 'Pas u dvorištu',
          note: `${'x'.repeat(499)}…`,
          exchangeTakenBack: false,
        },
      ],
      expenses: [{ workDayId: '41', category: 'other', amount: 500 }],
      settlement: { id: '3', workDayId: '41', cashToHandOver: 4050, unacceptedCash: [] },
      refused: [{ event: { workDayId: '40' }, shipment: { id: 's1' } }],
    });
    expect(() => encodeJson(schemas.deliveryEvent.array(), work?.events ?? [])).not.toThrow();
  });

  const reopening = { id: 5, eventId: 'e1', cashHeld: 1, occurredAt: '2026-03-02T09:00:00' };
  const withReopened = (fields: object = {}) => ({
    ...{ workDay: day, events: [], expenses: [] },
    reopened: [{ event: { ...event, workDayId: 40 }, reopening: { ...reopening, ...fields } }],
  });

  test("gives a reopening its event's day and shipment, and can store it", async () => {
    const [entry] = (await read(endpoints.currentDay, withReopened())).work?.reopened ?? [];
    expect(entry?.event.syncedAt).toBeUndefined();
    expect(entry?.reopening).toMatchObject({
      ...{ id: '5', workDayId: '40', shipmentId: '1', reason: 'other', cashHeld: true },
      occurredAt: '2026-03-02T09:00:00.000Z',
    });
    expect(() => entry && encodeJson(schemas.reopening, entry.reopening)).not.toThrow();
  });

  test.each([undefined, null])('reads `reopened` %p as none', async (reopened) => {
    const { work } = await read(endpoints.currentDay, { ...withReopened(), reopened });
    expect(work?.reopened).toEqual([]);
  });

  test.each([
    [json(200, { reopening: { syncedAt: '2026-03-02T09:00:00' } }), '2026-03-02T09:00:00.000Z'],
    [json(201, {}), null],
    [raw(204, ''), null],
  ])("takes a reopening's time from its answer, if that tells it (%#)", async (respond, data) => {
    expect(await ask({ ...endpoints.reopen, body: undefined }, respond)).toEqual({
      ok: true,
      data,
    });
  });

  test.each([
    [withReopened({ cashHeld: undefined }), 'reopened[0].reopening.cashHeld'],
    [{ ...day, state: 'paused' }, 'state'],
    [{ ...day, openedAt: '2026-13-02T07:00:00' }, 'openedAt'],
    [
      { workDay: day, events: [event, { ...event, codCollected: 1.005 }], expenses: [] },
      'events[1].codCollected',
    ],
    [{ data: day }, '{"data": {…}} instead of {…}'],
  ])('names what it cannot read in %j', async (answer, detail) => {
    expect(await ask(endpoints.currentDay, json(200, answer))).toEqual(unreadable(detail));
  });
});

describe('other lists', () => {
  const numbers = (length: number) => Array.from({ length }, (_, n) => `RB${100000000 + n}ME`);

  test.each([
    ['null', json(200, null)],
    ['a 204', raw(204)],
  ])('are empty if the answer is %s', async (_, answer) => {
    expect(await ask(endpoints.listPayouts, answer)).toEqual({ ok: true, data: [] });
  });

  test('fail whole on one unreadable payout, since a sum needs them all', async () => {
    const answer = json(200, [
      { id: 1, amount: 10, description: null },
      { id: 2, amount: '-5.00' },
    ]);
    expect(await ask(endpoints.listPayouts, answer)).toEqual(unreadable('[1].amount'));
  });

  test('hold a batch of 10,000 numbers, but none too large to store', async () => {
    const batch = (length: number) => [{ id: 1, expectedTrackingNumbers: numbers(length) }];
    const [small] = await read(endpoints.listBatches, batch(10_000));
    expect(small).toMatchObject({ id: '1', scannedTrackingNumbers: [], state: 'open' });
    expect(small?.expectedTrackingNumbers).toHaveLength(10_000);
    expect(await ask(endpoints.listBatches, json(200, batch(100_000)))).toEqual(unreadable('[0]'));
  });
});

test('a user needs no phone', async () => {
  const user = { id: 7, companyId: 1, role: 'courier', displayName: 'Marko', phone: null };
  const { api } = await otherPlatform(json(200, { token: 't', user }));
  const body = { companyCode: 'c', email: 'e', password: 'p' };
  expect(await api(endpoints.signIn, { body })).toEqual({
    ok: true,
    data: { token: 't', user: { ...user, id: '7', companyId: '1', phone: '' } },
  });
});
