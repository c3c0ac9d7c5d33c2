import {
  delivery,
  expense,
  failure,
  onShift,
  opening,
  photo,
  prepare,
  reopening,
  settlement,
  upload,
  WAREHOUSE_WRITES,
  WRITES,
} from '../../e2e/support/wire/bodies';
import {
  anyone,
  arrivals,
  bearer,
  invalid,
  JPEG,
  must,
  office,
  refusal,
  signedIn,
  standIn,
  useStandIn,
  type Client,
} from '../../e2e/support/wire/client';

useStandIn();

let courier: Client;
beforeEach(async () => void (courier = await onShift()));

test('amounts are two-decimal strings, times are UTC and lists are plain arrays', async () => {
  const [, second, third] = await must(courier<object[]>('GET /shipments?scope=today'));
  expect(second).toMatchObject({
    codAmount: '35.50',
    updatedAt: expect.stringMatching(/^\d{4}-\d\d-\d\dT[\d:.]+Z$/),
    contentsNote: 'Kozmetika, lomljivo',
    senderName: 'Primjer Shop',
  });
  expect(third).toMatchObject({ codAmount: '0.00' });
});

test.each(['/workdays/current', '/shipments/NONE'])(
  'the answer of %s is never cached',
  async (path) => {
    const response = await fetch(`${standIn().url}/api${path}`, {
      headers: await bearer('courier'),
    });
    expect(response.headers.get('Cache-Control')).toBe('no-store');
  },
);

test('a read is compressed on request, and is a 304 until it changes', async () => {
  const token = await bearer('courier');
  const read = (headers: object) =>
    fetch(`${standIn().url}/api/shipments?scope=today`, { headers: { ...token, ...headers } });
  const first = await read({ 'Accept-Encoding': 'gzip' });
  expect(first.headers.get('Content-Encoding')).toBe('gzip');
  expect(await first.json()).toHaveLength(12);

  const known = { 'If-None-Match': first.headers.get('ETag'), 'Accept-Encoding': 'identity' };
  expect((await read(known)).status).toBe(304);
  await must(courier('POST /delivery-events', delivery()));
  const changed = await read(known);
  expect([changed.status, changed.headers.get('Content-Encoding')]).toEqual([200, null]);

  await office('expire-tokens');
  expect((await read({ 'If-None-Match': '*' })).status).toBe(401);
});

test('an unknown route is a 404 with the usual error body', async () => {
  expect(await courier('GET /nothing')).toEqual(refusal(404, 'not_found'));
});

test.each([' rb 100-000-001 me ', ']C1RB100000001ME', '\u001dRB100000001ME\r\n'])(
  'the lookup finds a shipment by %j',
  async (typed) => {
    const found = await must(courier(`GET /shipments/${encodeURIComponent(typed)}`));
    expect(found).toMatchObject({ id: 'shipment-1' });
  },
);

test.each([encodeURIComponent('https://example.com/a?b#c'), '%E0%A4%A', '9'.repeat(4000)])(
  'the lookup of an odd code is a 404 (%#)',
  async (code) => {
    expect(await courier(`GET /shipments/${code}`)).toEqual(refusal(404, 'not_found'));
  },
);

test('an uploaded photo is served back byte for byte', async () => {
  const response = await fetch(await upload(courier), { headers: await bearer('courier') });
  expect(response.headers.get('Content-Type')).toBe('image/jpeg');
  expect([...new Uint8Array(await response.arrayBuffer())]).toEqual([...JPEG]);
});

describe('idempotency', () => {
  const key = { 'Idempotency-Key': 'key' };

  describe.each([
    ...WRITES.map(([route, body]) => ({ name: 'courier', route, body })),
    ...WAREHOUSE_WRITES.map(([route, body]) => ({ name: 'operator', route, body })),
  ])('of $route', ({ name, route, body }) => {
    let user: Client;
    beforeEach(async () => void (user = await signedIn(name)));
    beforeEach(() => prepare(courier, route));

    test('needs a key', async () => {
      expect(await user(route, body, { 'Idempotency-Key': '' })).toEqual(
        invalid('Idempotency-Key'),
      );
    });

    test('repeats the first answer before any other rule, also in a later session', async () => {
      const first = await must(user(route, body, key));
      const arrived = await arrivals();
      await office('expire-tokens');
      expect(await user(route, body, key)).toEqual(refusal(401, 'unauthorised'));

      const later = await signedIn(name);
      expect(await must(later(route, 'not even JSON', key))).toEqual(first);
      expect(await arrivals()).toEqual(arrived);
    });
  });

  test('two uploads at once under one key store one photo', async () => {
    const answers = await Promise.all([1, 2].map(() => must(courier('POST /media', photo(), key))));
    const { photos } = await arrivals();
    expect(photos).toHaveLength(1);
    expect(answers).toEqual([{ url: photos[0] }, { url: photos[0] }]);
  });

  test('a late repeat of an addition does not undo the edit after it', async () => {
    await must(courier('POST /expenses', expense(), key));
    await must(courier('PUT /expenses/fuel', expense({ amount: '6.00' })));
    await must(courier('POST /expenses', expense(), key));
    expect((await arrivals()).expenses).toMatchObject([{ amount: '6.00' }]);
  });

  test('a key belongs to one route', async () => {
    await must(courier('POST /expenses', expense(), key));
    await must(courier('POST /delivery-events', delivery(), key));
    expect(await arrivals()).toMatchObject({
      expenses: [{ id: 'fuel' }],
      events: [{ id: 'event' }],
    });
  });

  test('a refusal is not remembered', async () => {
    expect(await courier('POST /expenses', expense({ amount: '5' }), key)).toEqual(
      invalid('amount'),
    );
    expect(await courier('POST /expenses', expense(), key)).toEqual({
      status: 200,
      body: expense(),
    });
  });
});

describe('a 422 names the field and changes nothing', () => {
  type Case = [field: string, what: string, body: unknown];
  const ROUTES: Record<string, Case[]> = {
    'GET /shipments?scope=all': [['scope', 'another scope', undefined]],
    'GET /payouts': [['workDayId', 'no day', undefined]],
    'POST /workdays/open': [
      ['date', 'a local spelling', { ...opening('new'), date: '06.01.2027' }],
      ['date', '30 February', { ...opening('new'), date: '2027-02-30' }],
      ['openedAt', 'no zone', { ...opening('new'), openedAt: '2027-01-06T07:00:00' }],
      ['id', 'an empty id', opening('')],
    ],
    'POST /delivery-events': [
      ['body', 'no body', undefined],
      ['body', 'JSON cut short', '{"id":'],
      ['body', 'a list', []],
      ['outcome', 'an unknown outcome', delivery({ outcome: 'lost' })],
      ['codCollected', 'a JSON number', delivery({ codCollected: 20 })],
      ['note', 'another amount', delivery({ codCollected: '19.99' })],
      ['note', 'no amount', delivery({ codCollected: null })],
      ['note', '501 characters', delivery({ note: 'a'.repeat(501) })],
      [
        'exchangeTakenBack',
        'an exchange',
        delivery({ shipmentId: 'shipment-4', codCollected: null }),
      ],
      ['codCollected', 'cash for a return', delivery({ outcome: 'returned_to_warehouse' })],
      ['reason', 'a failure with no reason', failure('url', { reason: null })],
      ['note', 'the reason "other"', failure('url', { reason: 'other' })],
      ['photoUrl', 'a failure with no photo', failure()],
      ['photoUrl', 'a photo never uploaded', failure('file:///photo.jpg')],
    ],
    'POST /reopenings': [
      ['eventId', 'no event', reopening({ eventId: undefined })],
      ['reason', 'an empty reason', reopening({ reason: '' })],
      ['cashHeld', 'no word on the cash', reopening({ cashHeld: undefined })],
      ['note', '501 characters', reopening({ note: 'a'.repeat(501) })],
    ],
    'POST /expenses': [
      ['category', 'an unknown category', expense({ category: 'lunch' })],
      ...['5', '5.0', '5,00', '-5.00', '5.001', '100000.00'].map((amount): Case => [
        'amount',
        amount,
        expense({ amount }),
      ]),
    ],
    'PUT /expenses/toll': [['id', "an id that is not the path's", expense()]],
    'POST /settlements': [
      ['takings', 'no takings', settlement({ takings: undefined })],
      [
        'unacceptedCash.0.amount',
        'no amount',
        settlement({ unacceptedCash: [{ shipmentId: 's' }] }),
      ],
    ],
    'POST /media': [
      ['file', 'JSON', {}],
      ['file', 'another part name', photo(JPEG, 'image')],
      ['file', 'a PNG', photo(new Uint8Array([0x89, 0x50, 0x4e, 0x47]))],
      ['file', 'an empty file', photo(new Uint8Array())],
    ],
  };

  describe.each(Object.entries(ROUTES))('%s', (route, cases) => {
    test.each(cases)('%s, for %s', async (field, _, body) => {
      const before = await arrivals();
      expect(await courier(route, body)).toEqual(invalid(field));
      expect(await arrivals()).toEqual(before);
    });
  });

  test('POST /auth/sign-in', async () => {
    const body = { companyCode: 'demo', email: 'courier@example.com' };
    expect(await anyone('POST /auth/sign-in', body)).toEqual(invalid('password'));
  });
});
