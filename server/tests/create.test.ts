import { newShipment } from '../../e2e/support/wire/bodies';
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

const create = (fields: object = {}, user = operator) =>
  user<{ trackingNumber: string }>('POST /shipments', newShipment(fields));
const created = async () => (await arrivals()).shipments;

test("a new shipment is tidied as in the form, and keeps the app's id", async () => {
  const shipment = await must(
    create({
      trackingNumber: ' rb 100-000-051 me',
      recipientName: ' Milena\n Vujošević ',
      recipientPhone: '069/005-151',
      city: 'NIKSIC',
      senderName: 'Primjer  Shop',
    }),
  );
  expect(shipment).toEqual({
    id: 'parcel',
    trackingNumber: 'RB100000051ME',
    companyId: 'demo',
    courierId: null,
    recipientName: 'Milena Vujošević',
    recipientPhone: '+38269005151',
    address: 'Vasa Raičkovića 18',
    city: 'Nikšić',
    codAmount: '42.90',
    senderName: 'Primjer Shop',
    type: 'standard',
    status: 'created',
    attemptCount: 0,
    updatedAt: expect.any(String),
  });
  expect(await must(operator('GET /shipments/RB100000051ME'))).toEqual(shipment);
  expect(await created()).toEqual([shipment]);
});

test('the body cannot choose the company, the courier, the type or the status', async () => {
  const chosen = { companyId: 'other', courierId: 'courier', type: 'return', status: 'delivered' };
  expect(await must(create(chosen))).toMatchObject({
    companyId: 'demo',
    courierId: null,
    type: 'standard',
    status: 'created',
  });
});

test.each(['0.00', '0.05', '1234.00', '99999.99'])('an amount of %s is kept', async (codAmount) => {
  expect(await must(create({ codAmount }))).toMatchObject({ codAmount });
});

test('it can be received, assigned and seen on the route', async () => {
  const scan = { trackingNumber: (await must(create())).trackingNumber };
  await must(operator('POST /warehouse/receive', scan));
  await office('assign', scan);
  const courier = await signedIn('courier');
  expect(await must(courier('GET /shipments?scope=today'))).toContainEqual(
    expect.objectContaining({ id: 'parcel', status: 'assigned' }),
  );
});

test('without a number the platform issues the next one that is free', async () => {
  await must(create({ id: 'typed', trackingNumber: 'UR000000002ME' }));
  const issued = [];
  for (const [id, trackingNumber] of Object.entries({ a: undefined, b: null, c: ' ' })) {
    issued.push((await must(create({ id, trackingNumber }))).trackingNumber);
  }
  expect(issued).toEqual(['UR000000001ME', 'UR000000003ME', 'UR000000004ME']);
});

test('a number that the company has is a duplicate, however it is typed', async () => {
  expect(await create({ trackingNumber: 'rb 100000001 me' })).toEqual(refusal(409, 'duplicate'));
  expect(await created()).toEqual([]);
});

test("another company's number is no conflict, and each company finds its own", async () => {
  await must(create({ trackingNumber: 'RB100000091ME' }));
  const owner = await signedIn('other-operator');
  expect(await must(operator('GET /shipments/RB100000091ME'))).toMatchObject({ id: 'parcel' });
  expect(await must(owner('GET /shipments/RB100000091ME'))).toMatchObject({ id: 'shipment-17' });
});

test('the same id under a new key returns the shipment as it is now', async () => {
  const { trackingNumber } = await must(create());
  const received = await must(operator('POST /warehouse/receive', { trackingNumber }));
  expect(await must(create())).toEqual(received);
  expect(await must(create({ city: 'Bar' }, await signedIn('operator2')))).toEqual(received);
  expect(await created()).toEqual([received]);
});

test("another company's id neither overwrites nor shows its shipment", async () => {
  const owner = await signedIn('other-operator');
  const before = await owner('GET /shipments/RB100000091ME');
  expect(await create({ id: 'shipment-17' })).toEqual(
    refusal(422, 'invalid', { message: 'id: Expected a new id' }),
  );
  expect(await owner('GET /shipments/RB100000091ME')).toEqual(before);
  expect(await created()).toEqual([]);
});

test.each([
  ['id', ''],
  ['recipientName', ' '],
  ['recipientName', 'a'.repeat(201)],
  ['recipientPhone', ''],
  ['recipientPhone', '067 123 45'],
  ['address', '\n'],
  ['address', undefined],
  ['city', ''],
  ['city', 'Beograd'],
  ['codAmount', '42,90'],
  ['codAmount', '100000.00'],
  ['senderName', 'a'.repeat(201)],
  ['trackingNumber', '1'.repeat(101)],
])('a bad %s is named, and nothing is created (%#)', async (field, value) => {
  expect(await create({ [field]: value })).toEqual(invalid(field));
  expect(await created()).toEqual([]);
});

test('a forced 409 is a duplicate, and creates nothing', async () => {
  const forced = await operator('POST /shipments', newShipment(), { 'X-Force-Status': '409' });
  expect(forced).toEqual(refusal(409, 'duplicate'));
  await office('faults', { path: '/shipments', status: 409 });
  expect(await create()).toEqual(refusal(409, 'duplicate'));
  expect(await created()).toEqual([]);
});
