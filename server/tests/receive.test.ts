import { delivery, failure, onShift, settlement, upload } from '../../e2e/support/wire/bodies';
import {
  arrivals,
  invalid,
  must,
  office,
  refusal,
  signedIn,
  useStandIn,
  type Client,
} from '../../e2e/support/wire/client';

useStandIn();

let operator: Client;
beforeEach(async () => void (operator = await signedIn('operator')));

const receive = (trackingNumber: unknown, headers = {}) =>
  operator<object>('POST /warehouse/receive', { trackingNumber }, headers);
const lookUp = (number: string) => must(operator<object>(`GET /shipments/${number}`));

const MARKO = 'RB100000001ME';

test.each([
  ['created', 'RB100000041ME'],
  ['returned_to_warehouse', 'RB100000047ME'],
  ['failed', 'RB100000048ME'],
])(
  'a %s parcel goes into the warehouse, and nothing else about it changes',
  async (status, number) => {
    const before = await lookUp(number);
    expect(before).toMatchObject({ status, courierId: null });
    const received = await must(receive(number));
    expect(received).toEqual({ ...before, status: 'in_warehouse', updatedAt: expect.any(String) });
    expect(await lookUp(number)).toEqual(received);
    expect((await arrivals()).shipments).toEqual([received]);
  },
);

test('a parcel that is already there succeeds unchanged', async () => {
  const before = await lookUp('RB100000031ME');
  expect(await receive('RB100000031ME')).toEqual({ status: 200, body: before });
});

test.each([' rb 100-000-041 me ', ']C1RB100000041ME', '\u001dRB100000041ME\r\n'])(
  '%j is read as the bare number',
  async (scanned) => {
    expect(await must(receive(scanned))).toMatchObject({ trackingNumber: 'RB100000041ME' });
  },
);

test.each([
  ['assigned', async () => undefined],
  ['out_for_delivery', onShift],
  ['delivered', () => office('change', { trackingNumber: MARKO, status: 'delivered' })],
])('a late scan does not rewind a parcel that is %s', async (status, prepare) => {
  await prepare();
  const shipment = await lookUp(MARKO);
  expect(shipment).toMatchObject({ status });
  expect(await receive(MARKO)).toEqual(refusal(409, 'not_receivable', { shipment }));
  expect(await lookUp(MARKO)).toEqual(shipment);
  expect((await arrivals()).shipments).toEqual([]);
});

test.each(['RB100000051ME', 'RB100000052ME', 'X'.repeat(100), 'X-'.repeat(100)])(
  'an unknown number is a 404 (%#)',
  async (number) => expect(await receive(number)).toEqual(refusal(404, 'not_found')),
);

test("another company's number answers exactly as an unknown one does", async () => {
  expect(await receive('RB100000092ME')).toEqual(await receive('NOSUCHNUMBER'));
  const owner = await signedIn('other-operator');
  expect(await must(owner('GET /shipments/RB100000092ME'))).toMatchObject({ status: 'created' });
});

test.each(['', ' - ', ']C1', 'X'.repeat(101), 41, null])('%j is no number', async (number) => {
  expect(await receive(number)).toEqual(invalid('trackingNumber'));
});

test('a late repeat gets the first answer, and leaves the parcel with its courier', async () => {
  const key = { 'Idempotency-Key': 'key' };
  const first = await receive('RB100000041ME', key);
  await office('assign', { trackingNumber: 'RB100000041ME' });
  expect(await receive('RB100000041ME', key)).toEqual(first);
  expect((await arrivals()).shipments).toMatchObject([{ status: 'assigned' }]);
});

test('a forced 409 carries the shipment, as a real one does, and applies nothing', async () => {
  const shipment = await lookUp('RB100000041ME');
  expect(await receive('RB100000041ME', { 'X-Force-Status': '409' })).toEqual(
    refusal(409, 'not_receivable', { shipment }),
  );
  await office('faults', { path: '/warehouse', status: 409 });
  expect(await receive('RB100000041ME')).toEqual(refusal(409, 'not_receivable', { shipment }));
});

describe('a parcel that failed, received while its courier is on shift', () => {
  let courier: Client;
  let dayBefore: unknown;
  const route = () => must(courier<object[]>('GET /shipments?scope=today'));

  beforeEach(async () => {
    courier = await onShift();
    const paid = delivery({ id: 'paid', shipmentId: 'shipment-2', codCollected: '35.50' });
    await must(courier('POST /delivery-events', paid));
    await must(courier('POST /delivery-events', failure(await upload(courier))));
    dayBefore = await must(courier('GET /workdays/current'));
    await must(receive(MARKO));
  });

  test("stays on the courier's list until the day is settled, with the same cash", async () => {
    expect((await route())[0]).toMatchObject({ trackingNumber: MARKO, status: 'in_warehouse' });
    expect(await must(courier('GET /workdays/current'))).toEqual(dayBefore);
    const totals = settlement({ takings: '35.50', cashToHandOver: '25.50' });
    await must(courier('POST /settlements', totals));
    expect(await route()).toHaveLength(10);
  });

  test('takes no further outcome', async () => {
    expect(await courier('POST /delivery-events', delivery({ id: 'late' }))).toEqual(
      refusal(409, 'finalised', { shipment: expect.objectContaining({ status: 'in_warehouse' }) }),
    );
  });

  test('counts one more attempt when assigned again, however often it is scanned or moved', async () => {
    await must(receive(MARKO));
    expect(await lookUp(MARKO)).toMatchObject({ attemptCount: 0 });
    await office('assign', { trackingNumber: MARKO });
    expect(await lookUp(MARKO)).toMatchObject({ status: 'out_for_delivery', attemptCount: 1 });
    await office('reassign', { trackingNumber: MARKO });
    expect(await lookUp(MARKO)).toMatchObject({ courierId: 'courier2', attemptCount: 1 });
  });
});

test.each(['RB100000041ME', 'RB100000047ME'])(
  '%s, which did not fail, counts no attempt when assigned',
  async (trackingNumber) => {
    await must(receive(trackingNumber));
    await office('assign', { trackingNumber });
    expect(await lookUp(trackingNumber)).toMatchObject({ status: 'assigned', attemptCount: 0 });
  },
);

test.each([
  ['60000', { status: 409, body: { code: 'stale_scan', shipment: { status: 'failed' } } }],
  ['0', { status: 200, body: { status: 'in_warehouse' } }],
  ['-1', invalid('Scan-Age-Ms')],
  ['soon', invalid('Scan-Age-Ms')],
])('a scan aged %s ms of a parcel that has just gone out and failed', async (age, answer) => {
  await office('assign', { trackingNumber: 'RB100000041ME' });
  await office('change', { trackingNumber: 'RB100000041ME', status: 'failed' });
  expect(await receive('RB100000041ME', { 'Scan-Age-Ms': age })).toMatchObject(answer);
});
