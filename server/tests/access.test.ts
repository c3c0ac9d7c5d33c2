import {
  delivery,
  expense,
  failure,
  mediaRoute,
  onShift,
  opening,
  prepare,
  settlement,
  upload,
  WAREHOUSE_WRITES,
  WRITES,
} from '../../e2e/support/wire/bodies';
import {
  anyone,
  arrivals,
  client,
  credentials,
  invalid,
  must,
  office,
  refusal,
  signedIn,
  standIn,
  useStandIn,
  type Client,
} from '../../e2e/support/wire/client';
import { openApiDocument } from '../openapi';

useStandIn();

let courier: Client;
let photoUrl: string;

beforeEach(async () => {
  courier = await onShift();
  photoUrl = await upload(courier);
});

describe('signing in', () => {
  test('returns a token and the user, whatever the case and spaces', async () => {
    const typed = { companyCode: ' DEMO ', email: 'Courier@Example.com ', password: 'demo' };
    expect(await anyone('POST /auth/sign-in', typed)).toMatchObject({
      status: 200,
      body: {
        token: expect.any(String),
        user: { id: 'courier', companyId: 'demo', role: 'courier' },
      },
    });
  });

  test.each([
    [{ password: 'DEMO' }, 401, 'wrong_credentials'],
    [{ email: 'nobody@example.com' }, 401, 'wrong_credentials'],
    [{ companyCode: 'other' }, 401, 'wrong_credentials'],
    [{ email: 'disabled@example.com', password: 'x' }, 401, 'wrong_credentials'],
    [{ email: 'disabled@example.com' }, 403, 'account_disabled'],
  ])('with %j is a %i %s', async (change, status, code) => {
    const given = { ...credentials('courier'), ...change };
    expect(await anyone('POST /auth/sign-in', given)).toEqual(refusal(status, code));
  });
});

type Route = [route: string, body: unknown];

const only = (allowed: string, refused: string, routes: Route[]) =>
  routes.map(([route, body]) => ({ route, body, allowed: [allowed], refused: [refused] }));

const ROUTES = [
  {
    route: 'GET /shipments/RB100000001ME',
    body: undefined,
    allowed: ['courier', 'operator'],
    refused: [],
  },
  ...only('courier', 'operator', [
    ['GET /shipments?scope=today', undefined],
    ['GET /workdays/current', undefined],
    ['GET /payouts?workDayId=day', undefined],
    ['GET /settlements', undefined],
    ['GET /media/{id}', undefined],
    ...WRITES,
  ]),
  ...only('operator', 'courier', [
    ['GET /intake-batches?state=open', undefined],
    ['GET /intake-batches/PG-1001', undefined],
    ...WAREHOUSE_WRITES,
  ]),
];

test('every route of the contract but sign-in is checked here', () => {
  const operations = Object.values(openApiDocument().paths).flatMap(Object.keys);
  expect(ROUTES).toHaveLength(operations.length - 1);
});

describe.each(ROUTES)('$route', ({ route, body, allowed, refused }) => {
  beforeEach(() => prepare(courier, route));

  const callAs = (user: Client) =>
    user(route.includes('{id}') ? mediaRoute(photoUrl) : route, body);

  const after = (change: () => unknown) => async () => {
    const user = await signedIn(allowed[0] ?? '');
    await change();
    return user;
  };
  const expired = after(() => office('expire-tokens'));
  const disabled = after(() =>
    standIn().platform.accounts.forEach((account) => (account.disabled = true)),
  );

  test.each(allowed)('serves the %s', async (name) => {
    expect((await callAs(await signedIn(name))).status).toBe(200);
  });

  type Case = [who: string, caller: () => Promise<Client>, status: number, code: string];

  test.each<Case>([
    ['no token', async () => anyone, 401, 'unauthorised'],
    ['an unknown token', async () => client({ Authorization: 'Bearer x' }), 401, 'unauthorised'],
    ['an expired token', expired, 401, 'unauthorised'],
    ['an account disabled since sign-in', disabled, 403, 'account_disabled'],
    ...refused.map((name): Case => [`the ${name}`, () => signedIn(name), 403, 'forbidden']),
  ])('refuses %s', async (_, caller, status, code) => {
    const before = await arrivals();
    expect(await callAs(await caller())).toEqual(refusal(status, code));
    expect(await arrivals()).toEqual(before);
  });
});

describe.each([
  { who: 'a colleague', name: 'courier2', own: ['shipment-13', 'shipment-14'] },
  { who: "another company's courier", name: 'other', own: ['shipment-17'] },
])('$who', ({ name, own }) => {
  const theirs = { workDayId: 'theirs', courierId: name, shipmentId: own[0] };
  let stranger: Client;

  beforeEach(async () => {
    await must(courier('POST /expenses', expense()));
    stranger = await onShift(name, 'theirs');
  });

  test('sees only their own route and day', async () => {
    expect(await must(stranger('GET /shipments?scope=today'))).toMatchObject(
      own.map((id) => ({ id })),
    );
    expect(await must(stranger('GET /workdays/current'))).toMatchObject({
      workDay: { id: 'theirs' },
      expenses: [],
    });
  });

  test.each([
    ['the payouts', 'GET /payouts?workDayId=day', undefined],
    ["the day's id", 'POST /workdays/open', opening()],
    ['the day', 'POST /delivery-events', delivery({ ...theirs, workDayId: 'day' })],
    ['the day', 'POST /expenses', expense({ id: 'new' })],
    ['the day', 'PUT /expenses/new', expense({ id: 'new' })],
    ['the day', 'POST /settlements', settlement({ expensesTotal: '5.00' })],
    ['an expense', 'POST /expenses', expense(theirs)],
    ['an expense', 'PUT /expenses/fuel', expense(theirs)],
    ['an expense', 'DELETE /expenses/fuel', undefined],
  ])("cannot reach %s of the courier's through %s", async (_, route, body) => {
    const before = await arrivals();
    expect(await stranger(route, body)).toEqual(refusal(404, 'not_found'));
    expect(await arrivals()).toEqual(before);
  });

  test("cannot read or attach the courier's photo", async () => {
    const receipt = expense({ ...theirs, id: 'new', receiptUrl: photoUrl });
    expect(await stranger(mediaRoute(photoUrl))).toEqual(refusal(404, 'not_found'));
    expect(await stranger('POST /expenses', receipt)).toEqual(invalid('receiptUrl'));
    expect(await stranger('POST /delivery-events', failure(photoUrl, theirs))).toEqual(
      invalid('photoUrl'),
    );
  });

  test("cannot report in the courier's name, or under the id of the courier's event", async () => {
    await must(courier('POST /delivery-events', delivery()));
    const inTheName = delivery({ ...theirs, id: 'new', courierId: 'courier' });
    expect(await stranger('POST /delivery-events', inTheName)).toEqual(invalid('courierId'));
    expect(await stranger('POST /delivery-events', delivery(theirs))).toEqual(invalid('id'));
  });

  test("is not given the courier's answer for the same idempotency key", async () => {
    const key = { 'Idempotency-Key': 'same' };
    await must(courier('POST /workdays/open', opening(), key));
    expect(await must(stranger('POST /workdays/open', opening('theirs'), key))).toMatchObject({
      id: 'theirs',
    });
  });
});

test("a colleague's shipment can be looked up, but not delivered", async () => {
  const shipment = expect.objectContaining({ id: 'shipment-13', courierId: 'courier2' });
  expect(await must(courier('GET /shipments/RB100000021ME'))).toEqual(shipment);
  expect(await courier('POST /delivery-events', delivery({ shipmentId: 'shipment-13' }))).toEqual(
    refusal(409, 'reassigned', { shipment }),
  );
  expect((await arrivals()).events).toEqual([]);
});

test("another company's shipment answers exactly as an unknown one does", async () => {
  const unknown = await courier('GET /shipments/NOSUCHNUMBER');
  expect(unknown).toEqual(refusal(404, 'not_found'));
  expect(await courier('GET /shipments/RB100000091ME')).toEqual(unknown);
  expect(await courier('POST /delivery-events', delivery({ shipmentId: 'shipment-17' }))).toEqual(
    unknown,
  );
});
