import { delivery, expense, newShipment, opening, settlement } from '../../e2e/support/wire/bodies';
import {
  anyone,
  arrivals,
  AT,
  bearer,
  must,
  office,
  signedIn,
  standIn,
  useStandIn,
  type Client,
} from '../../e2e/support/wire/client';

useStandIn('plain');

const NOT_FOUND = { status: 404, body: { code: 'not_found' } };
const DAY_CLOSED = { status: 409, body: { code: 'day_closed' } };
const NO_KEY = { 'Idempotency-Key': '' };

let courier: Client;
let workDayId: string;
beforeEach(async () => void (courier = await signedIn('courier')));

const open = async (id?: string) =>
  (await must(courier<{ id: string }>('POST /workdays/open', opening(id)))).id;
const route = () => must(courier<object[]>('GET /shipments?scope=today'));
const report = (fields?: object) => courier('POST /delivery-events', delivery(fields));
const settle = (fields?: object) =>
  courier('POST /settlements', settlement({ workDayId, ...fields }));

test('with no day, the current one is a 404 and an event a 409', async () => {
  expect(await courier('GET /workdays/current')).toEqual(NOT_FOUND);
  expect(await report()).toEqual(DAY_CLOSED);
});

test('a return is taken without the confirmation that earlier releases did not send', async () => {
  await open();
  expect((await report({ shipmentId: 'shipment-5', codCollected: null })).status).toBeLessThan(300);
});

test('a shipment has none of the optional fields, and its amount is a number', async () => {
  expect((await route())[1]).toEqual({
    id: 'shipment-2',
    trackingNumber: 'RB100000002ME',
    companyId: 'demo',
    courierId: 'courier',
    recipientName: 'Ana Đurović',
    recipientPhone: '+38269000202',
    address: 'Slobode 74',
    city: 'Podgorica',
    neighborhood: 'Centar',
    codAmount: 35.5,
    type: 'standard',
    status: 'assigned',
    attemptCount: 0,
    updatedAt: expect.any(String),
  });
});

test('there is no list of settlements, no ETag and no compression', async () => {
  expect(await courier('GET /settlements')).toEqual(NOT_FOUND);
  const { headers } = await fetch(`${standIn().url}/api/shipments?scope=today`, {
    headers: { ...(await bearer('courier')), 'Accept-Encoding': 'gzip' },
  });
  expect([headers.get('ETag'), headers.get('Content-Encoding')]).toEqual([null, null]);
});

test("the office's refusals keep their messages", async () => {
  expect((await anyone('POST /office/restore')).body).toEqual({
    code: 'not_found',
    message: 'No such backup.',
  });
});

test('a reset changes the mode until the next reset', async () => {
  await office('reset', { mode: 'full' });
  expect(standIn().platform.mode).toBe('full');
  await office('reset');
  expect(standIn().platform.mode).toBe('plain');
});

describe('during a shift', () => {
  beforeEach(async () => void (workDayId = await open()));

  test("the day is bare, and known only by the platform's own id", async () => {
    expect(await must(courier('GET /workdays/current'))).toEqual({
      id: workDayId,
      date: '2027-01-06',
      openedAt: AT,
      courierId: 'courier',
      closedAt: null,
      state: 'open',
    });
    expect(await open('another')).toBe(workDayId);
    expect(await courier('GET /payouts?workDayId=day')).toEqual(NOT_FOUND);
    expect(await courier('POST /expenses', expense())).toEqual(NOT_FOUND);
    expect(await courier('POST /settlements', settlement())).toEqual(NOT_FOUND);
    expect(await must(courier(`GET /payouts?workDayId=${workDayId}`))).toMatchObject([
      { amount: 10 },
    ]);
  });

  test.each([
    { workDayId: 'unknown', paidBefore: '1.00' },
    { workDayId: undefined, codCollected: 20 },
  ])('an event with %j is booked to the open day, and answered bare', async (fields) => {
    expect(await must(report(fields))).toEqual(
      delivery({ workDayId: undefined, codCollected: 20, syncedAt: expect.any(String) }),
    );
    expect((await arrivals()).events).toMatchObject([{ workDayId, codCollected: '20.00' }]);
  });

  test('an error is only its code, and a conflict also has the shipment', async () => {
    expect(await report({ codCollected: 20.001 })).toEqual({
      status: 422,
      body: { code: 'invalid' },
    });
    await office('reassign', { trackingNumber: 'RB100000001ME' });
    expect((await report()).body).toEqual({
      code: 'reassigned',
      shipment: expect.objectContaining({ courierId: 'courier2', codAmount: 20 }),
    });
  });

  test('the id in the body tells a repeat, with no key or under a new one', async () => {
    const fuel = expense({ workDayId });
    await must(courier('POST /expenses', fuel, NO_KEY));
    await must(courier('PUT /expenses/fuel', { ...fuel, amount: 6 }, NO_KEY));
    await must(courier('PUT /expenses/fuel', { ...fuel, amount: 7 }, NO_KEY));
    expect(await must(courier('POST /expenses', fuel))).toMatchObject({ amount: 5 });
    expect((await arrivals()).expenses).toMatchObject([{ amount: '7.00' }]);

    await must(settle());
    expect(await open()).toBe(workDayId);
    expect(await courier('GET /workdays/current')).toEqual(NOT_FOUND);
  });

  test('a deletion is a 204, and an unknown expense a 404', async () => {
    const key = { 'Idempotency-Key': 'key' };
    await must(courier('POST /expenses', expense({ workDayId })));
    expect(await courier('DELETE /expenses/fuel', undefined, key)).toEqual({
      status: 204,
      body: '',
    });
    expect((await courier('DELETE /expenses/fuel', undefined, key)).status).toBe(204);
    expect(await courier('DELETE /expenses/fuel')).toEqual(NOT_FOUND);
    expect(await courier('PUT /expenses/fuel', expense({ workDayId }))).toEqual(NOT_FOUND);
  });

  test("the day is settled with the platform's sums, whatever was sent", async () => {
    await must(report());
    expect(await must(settle({ unacceptedCash: undefined }))).toEqual({
      id: 'settlement',
      workDayId,
      takings: 20,
      expensesTotal: 0,
      payoutsTotal: 10,
      cashToHandOver: 10,
      submittedAt: expect.any(String),
      state: 'submitted',
    });
    expect(await report({ id: 'late', shipmentId: 'shipment-3', codCollected: 0 })).toEqual(
      DAY_CLOSED,
    );
  });

  test('a finished shipment stays on the route after the settlement, until midnight', async () => {
    await must(report());
    await must(settle());
    expect(await route()).toHaveLength(12);
    await office('midnight');
    expect(await route()).toHaveLength(11);
  });

  test('after midnight an event goes to the latest unclosed day', async () => {
    await office('midnight');
    expect(await courier('GET /workdays/current')).toEqual(NOT_FOUND);
    await must(report());
    const next = await open('next');
    await must(report({ id: 'second', shipmentId: 'shipment-2', codCollected: 35.5 }));
    expect(next).not.toBe(workDayId);
    expect((await arrivals()).events).toMatchObject([{ workDayId }, { workDayId: next }]);
  });
});

test('a new shipment comes back without its sender, and closing a batch is a 204', async () => {
  const operator = await signedIn('operator');
  const created = await must(operator('POST /shipments', newShipment({ senderName: 'Shop' })));
  expect(created).toMatchObject({ id: 'parcel', codAmount: 42.9 });
  expect(created).not.toHaveProperty('senderName');
  expect(
    await operator('POST /intake-batches/PG-1001/close', { scannedTrackingNumbers: [] }),
  ).toEqual({ status: 204, body: '' });
});

test("the office's sequence is never sent", async () => {
  await office('change', { trackingNumber: 'RB100000001ME', sequence: 1 });
  expect((await route())[0]).not.toHaveProperty('sequence');
});
