import {
  delivery,
  expense,
  failure,
  onShift,
  opening,
  settlement,
  upload,
} from '../../e2e/support/wire/bodies';
import {
  arrivals,
  AT,
  invalid,
  must,
  office,
  refusal,
  signedIn,
  standIn,
  useStandIn,
  type Client,
} from '../../e2e/support/wire/client';

useStandIn();

const MARKO = { trackingNumber: 'RB100000001ME' };
const ANA = { id: 'second', shipmentId: 'shipment-2', codCollected: '35.50' };

let courier: Client;
const route = () => must(courier<{ id: string; status: string }[]>('GET /shipments?scope=today'));
const stop = async (id: string) => (await route()).find((shipment) => shipment.id === id);
const current = () => must(courier('GET /workdays/current'));
const report = (body: object) => courier('POST /delivery-events', body);

describe('before the first shift', () => {
  beforeEach(async () => void (courier = await signedIn('courier')));

  test('there is no day, and nothing can be booked', async () => {
    expect(await current()).toEqual({
      workDay: null,
      events: [],
      expenses: [],
      settlement: null,
      offers: ['settlements', 'reopenings'],
    });
    expect(await report(delivery())).toEqual(refusal(404, 'not_found'));
  });

  test("opening adopts the app's id and takes out this courier's shipments only", async () => {
    expect((await route()).map(({ status }) => status)).toEqual(Array(12).fill('assigned'));
    expect(await must(courier('POST /workdays/open', opening()))).toEqual({
      id: 'day',
      date: '2027-01-06',
      openedAt: AT,
      courierId: 'courier',
      closedAt: null,
      state: 'open',
    });
    expect((await route()).map(({ status }) => status)).toEqual(Array(12).fill('out_for_delivery'));
    expect(await must(courier('GET /shipments/RB100000021ME'))).toMatchObject({
      status: 'assigned',
    });
  });
});

describe('during a shift', () => {
  beforeEach(async () => void (courier = await onShift()));

  test('a second opening, even on a later date, is another name for the open day', async () => {
    const again = { ...opening('alias'), date: '2027-01-07' };
    expect(await must(courier('POST /workdays/open', again))).toMatchObject(opening());
    await must(report(delivery({ workDayId: 'alias' })));
    await must(courier('POST /expenses', expense({ workDayId: 'alias' })));

    const booked = [{ workDayId: 'day' }];
    expect(await must(courier('GET /payouts?workDayId=alias'))).toMatchObject(booked);
    expect(await arrivals()).toMatchObject({
      workDays: [{ id: 'day' }],
      events: booked,
      expenses: booked,
    });
  });

  test('the day keeps its date and its finished stops past midnight', async () => {
    await must(report(delivery()));
    const { platform } = standIn();
    const later = jest.spyOn(platform, 'now').mockReturnValue(Date.parse('2027-01-08T00:30:00Z'));
    await must(report(delivery(ANA))).finally(() => later.mockRestore());

    expect(await route()).toHaveLength(12);
    expect(await current()).toMatchObject({
      workDay: { date: '2027-01-06', state: 'open' },
      events: [{ id: 'event' }, { id: 'second', syncedAt: '2027-01-08T00:30:00.000Z' }],
    });
  });

  test.each([
    ['delivered', {}],
    ['delivered', { codCollected: '15.00', note: 'Popust' }],
    ['delivered', { shipmentId: 'shipment-4', codCollected: null, exchangeTakenBack: true }],
    ['delivered', { shipmentId: 'shipment-5', codCollected: null }],
    ['returned_to_warehouse', { codCollected: null }],
  ])('%s with %j answers with the event and the shipment', async (outcome, fields) => {
    const event = delivery({ outcome, ...fields });
    expect(await must(report(event))).toMatchObject({
      event: { ...event, syncedAt: expect.any(String) },
      shipment: { id: event.shipmentId, status: outcome, codCollected: event.codCollected },
    });
  });

  test.each([
    'not_at_home',
    'unreachable',
    'wrong_address',
    'refused',
    'cannot_pay',
    'postponed',
    'Kiša',
  ])('the reason %s needs no note', async (reason) => {
    await must(report(failure(await upload(courier), { reason })));
    expect(await stop('shipment-1')).toMatchObject({ status: 'failed', attemptCount: 0 });
  });

  test('an event counts once, even under a new key', async () => {
    expect(await must(report(delivery()))).toEqual(await must(report(delivery())));
    expect((await arrivals()).events).toHaveLength(1);
  });

  test.each([
    ['reassigned', () => office('reassign', MARKO), { courierId: 'courier2', status: 'assigned' }],
    ['finalised', () => office('change', { ...MARKO, status: 'failed' }), { status: 'failed' }],
    ['finalised', () => must(report(delivery({ id: 'first' }))), { status: 'delivered' }],
  ])('a late event is a 409 %s with the present shipment (%#)', async (code, meanwhile, now) => {
    await meanwhile();
    const shipment = expect.objectContaining({ id: 'shipment-1', ...now });
    expect(await report(delivery())).toEqual(refusal(409, code, { shipment }));
    expect((await arrivals()).events.map(({ id }) => id)).not.toContain('event');
  });

  test('the amount that was due before the office changed it needs no note', async () => {
    await office('change', { ...MARKO, codAmount: '25.00' });
    expect(await report(delivery({ codCollected: '22.00' }))).toEqual(invalid('note'));
    expect(await must(report(delivery()))).toMatchObject({
      shipment: { codAmount: '25.00', codCollected: '20.00' },
    });
  });

  test('a parcel assigned now arrives out for delivery, and one reassigned leaves', async () => {
    await office('assign', { trackingNumber: 'rb 100 000 031 me' });
    await office('reassign', MARKO);
    expect(await stop('shipment-15')).toMatchObject({
      status: 'out_for_delivery',
      attemptCount: 0,
    });
    expect(await stop('shipment-1')).toBeUndefined();
  });

  test('an expense is replaced whole by an edit, and can be deleted twice', async () => {
    await must(
      courier('POST /expenses', expense({ note: 'Dizel', receiptUrl: await upload(courier) })),
    );
    const edited = expense({ category: 'toll', amount: '2.50' });
    await must(courier('PUT /expenses/fuel', edited));
    expect((await arrivals()).expenses).toEqual([edited]);

    expect(await courier('DELETE /expenses/fuel')).toEqual({ status: 200, body: edited });
    expect(await courier('DELETE /expenses/fuel')).toEqual({ status: 200, body: { id: 'fuel' } });
    expect((await arrivals()).expenses).toEqual([]);
  });

  test('cash to hand over stops at 0.00, and unaccepted cash enters no sum', async () => {
    const unacceptedCash = [{ shipmentId: 'shipment-9', amount: '124.00' }];
    await must(courier('POST /settlements', settlement({ unacceptedCash })));
    expect((await arrivals()).settlements).toMatchObject([
      { cashToHandOver: '0.00', unacceptedCash },
    ]);
  });
});

describe('settling two deliveries, a failure, an expense and a payout', () => {
  const sums = {
    takings: '55.50',
    expensesTotal: '5.00',
    payoutsTotal: '10.00',
    cashToHandOver: '40.50',
  };
  const settle = (fields = {}) => courier('POST /settlements', settlement({ ...sums, ...fields }));

  beforeEach(async () => {
    courier = await onShift();
    await must(report(delivery()));
    await must(report(delivery(ANA)));
    await must(report(failure(await upload(courier), { id: 'third', shipmentId: 'shipment-7' })));
    await must(courier('POST /expenses', expense()));
  });

  test('closes the day at 40.50 despite unresolved stops, and the office confirms it', async () => {
    expect(await must(settle())).toMatchObject({ ...sums, state: 'submitted' });
    await office('confirm');
    expect(await current()).toMatchObject({
      workDay: { state: 'closed', closedAt: expect.any(String) },
      events: [{ codCollected: '20.00' }, { codCollected: '35.50' }, { outcome: 'failed' }],
      expenses: [{ amount: '5.00' }],
      settlement: { cashToHandOver: '40.50', state: 'confirmed' },
    });
    expect(await route()).toHaveLength(9);
  });

  test.each(Object.keys(sums))('leaves the day open when %s differs', async (figure) => {
    expect(await settle({ [figure]: '40.49' })).toEqual(refusal(409, 'totals_changed'));
    expect(await current()).toMatchObject({ workDay: { state: 'open' }, settlement: null });
  });

  test('a late payout calls for new sums', async () => {
    await office('payouts', { amount: '0.50' });
    expect(await settle()).toEqual(refusal(409, 'totals_changed'));
    expect((await settle({ payoutsTotal: '10.50', cashToHandOver: '40.00' })).status).toBe(200);
  });

  test.each([
    [
      'POST /delivery-events',
      delivery({ id: 'late', shipmentId: 'shipment-3', codCollected: null }),
    ],
    ['POST /expenses', expense({ id: 'late' })],
    ['PUT /expenses/fuel', expense({ amount: '6.00' })],
    ['DELETE /expenses/fuel', undefined],
    ['POST /settlements', settlement({ ...sums, id: 'late' })],
  ])('the closed day refuses %s', async (call, body) => {
    await must(settle());
    const settled = await arrivals();
    expect(await courier(call, body)).toEqual(refusal(409, 'day_closed'));
    expect(await arrivals()).toEqual(settled);
  });

  test('the next day starts empty, with the redelivery and any payout set overnight', async () => {
    await must(settle());
    await office('assign', { trackingNumber: 'RB100000007ME' });
    await office('payouts', { amount: '3.00', description: 'Putarina' });
    expect(await stop('shipment-7')).toMatchObject({ status: 'assigned', attemptCount: 1 });

    await must(courier('POST /workdays/open', opening('next')));
    expect(await stop('shipment-7')).toMatchObject({ status: 'out_for_delivery', attemptCount: 1 });
    expect(await current()).toMatchObject({ workDay: { id: 'next' }, events: [], expenses: [] });
    expect(await must(courier('GET /payouts?workDayId=next'))).toMatchObject([
      { amount: '3.00', description: 'Putarina' },
    ]);
  });
});
