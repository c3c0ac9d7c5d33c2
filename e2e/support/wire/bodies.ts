import { AT, JPEG, must, signedIn, type Client } from './client';

// Valid request bodies for the demo data. The first courier's day is named `day`.

export const opening = (id = 'day') => ({ id, date: '2027-01-06', openedAt: AT });

export const delivery = (fields: object = {}) => ({
  id: 'event',
  workDayId: 'day',
  shipmentId: 'shipment-1',
  courierId: 'courier',
  outcome: 'delivered',
  codCollected: '20.00',
  occurredAt: AT,
  ...fields,
});

export const failure = (photoUrl?: string, fields: object = {}) =>
  delivery({ outcome: 'failed', reason: 'refused', codCollected: null, photoUrl, ...fields });

/** Withdraws `delivery()`. */
export const reopening = (fields: object = {}) => ({
  id: 'reopening',
  workDayId: 'day',
  eventId: 'event',
  shipmentId: 'shipment-1',
  reason: 'wrong_outcome',
  cashHeld: false,
  occurredAt: AT,
  ...fields,
});

export const expense = (fields: object = {}) => ({
  id: 'fuel',
  workDayId: 'day',
  category: 'fuel',
  amount: '5.00',
  ...fields,
});

/** Right for a day with nothing but the demo payout. */
export const settlement = (fields: object = {}) => ({
  id: 'settlement',
  workDayId: 'day',
  takings: '0.00',
  expensesTotal: '0.00',
  payoutsTotal: '10.00',
  cashToHandOver: '0.00',
  unacceptedCash: [],
  ...fields,
});

export function photo(bytes: Uint8Array<ArrayBuffer> = JPEG, part = 'file') {
  const form = new FormData();
  form.append(part, new Blob([bytes], { type: 'image/jpeg' }), 'photo.jpg');
  return form;
}

export const upload = async (user: Client) =>
  (await must(user<{ url: string }>('POST /media', photo()))).url;

export const mediaRoute = (url: string) => `GET ${url.slice(url.indexOf('/media/'))}`;

/** Each of a courier's writes, with a body that succeeds on a day just opened and `prepare`d. */
export const WRITES: [route: string, body: unknown][] = [
  ['POST /workdays/open', opening()],
  ['POST /delivery-events', delivery()],
  ['POST /reopenings', reopening()],
  ['POST /expenses', expense()],
  ['PUT /expenses/fuel', expense({ amount: '6.00' })],
  ['DELETE /expenses/fuel', undefined],
  ['POST /settlements', settlement()],
  ['POST /media', photo()],
];

/** Does the work that a route's body builds on. */
export async function prepare(courier: Client, route: string) {
  if (route === 'POST /reopenings') await must(courier('POST /delivery-events', delivery()));
}

export const newShipment = (fields: object = {}) => ({
  id: 'parcel',
  recipientName: 'Milena Vujošević',
  recipientPhone: '+38269005151',
  address: 'Vasa Raičkovića 18',
  city: 'Podgorica',
  codAmount: '42.90',
  ...fields,
});

/** Each of an operator's writes, with a body that succeeds on the demo data. */
export const WAREHOUSE_WRITES: [route: string, body: unknown][] = [
  ['POST /warehouse/receive', { trackingNumber: 'RB100000041ME' }],
  ['POST /shipments', newShipment()],
  ['POST /intake-batches/PG-1001/close', { scannedTrackingNumbers: ['RB100000041ME'] }],
];

export async function onShift(name = 'courier', day = 'day') {
  const courier = await signedIn(name);
  await must(courier('POST /workdays/open', opening(day)));
  return courier;
}
