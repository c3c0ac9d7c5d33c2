import { Hono } from 'hono';
import { listenWith } from '../../server/listen';
import { openDay } from '../../server/platform/days';
import { saveExpense } from '../../server/platform/expenses';
import { arrivals, courierAccount } from '../../server/platform/office';
import { platformWith, run, stopAll } from './rig';

afterEach(stopAll);

const ALL_WRITES = ['--write', '--reassigned', 'RB100000021ME', '--batch', 'PG-1001'];
const COURIER = ['--company', 'demo', '--courier', 'courier@example.com'];

describe.each(['full', 'plain'] as const)('the stand-in in %s mode', (mode) => {
  test('passes, and is sent nothing but sign-ins and reads', async () => {
    const { url, routes } = await platformWith(mode);
    const { code, titles } = await run([url]);
    expect([code, titles('Required and missing')]).toEqual([0, []]);
    expect(titles('Not checked')).toContain('All writes');
    expect([...new Set(routes.filter((route) => !route.startsWith('GET')))]).toEqual([
      'POST /auth/sign-in',
    ]);
  });

  test('passes with --write, which changes what it said it would', async () => {
    const { url, platform } = await platformWith(mode);
    const { code, titles } = await run([url, ...ALL_WRITES]);
    expect([code, titles('Required and missing'), titles('Not checked')]).toEqual([0, [], []]);
    expect(titles('This run changes')).toEqual(
      expect.arrayContaining([
        'records RB100000001ME as delivered',
        'records RB100000002ME as failed',
        'records RB100000006ME as returned_to_warehouse',
      ]),
    );
    const reopened = mode === 'full' ? [{ shipmentId: 'shipment-1' }] : [];
    expect(arrivals(platform)).toMatchObject({
      events: [
        { shipmentId: 'shipment-1' },
        { shipmentId: 'shipment-2' },
        { shipmentId: 'shipment-6' },
        ...reopened,
      ],
      reopenings: reopened,
      expenses: [{ amount: 150 }],
      settlements: [{ takings: 2000, cashToHandOver: 850 }],
      shipments: [{ status: 'created' }, { status: 'in_warehouse' }],
      batches: [{ state: 'closed' }, { state: 'open' }, { state: 'open' }],
    });
  });

  test('passes on a day that was already open, and again after it', async () => {
    const { url, platform } = await platformWith(mode);
    const { user } = courierAccount(platform, 'courier@example.com');
    openDay(platform, user, { id: 'day', date: '2027-01-06', openedAt: '2027-01-06T07:00:00Z' });
    saveExpense(platform, user, { id: 'fuel', workDayId: 'day', category: 'fuel', amount: 500 });
    expect([(await run([url, '--write'])).code, (await run([url, '--write'])).code]).toEqual([
      0, 0,
    ]);
    expect(arrivals(platform).settlements).toMatchObject([
      { expensesTotal: 650 },
      { expensesTotal: 150 },
    ]);
  });
});

test('full mode lacks no option', async () => {
  const { url } = await platformWith('full');
  expect((await run([url, ...ALL_WRITES])).titles('Optional and absent')).toEqual([]);
});

test("plain mode's absent options come with what they buy", async () => {
  const { titles, section } = await run([(await platformWith('plain')).url]);
  expect(titles('Optional and absent')).toEqual([
    'A refusal has a `message`',
    'Reads are compressed with gzip',
    'Reads have an `ETag`, and answer `If-None-Match` with 304',
    'The current day comes with its `events`, `expenses` and `settlement`',
    '`GET /settlements`, announced in `offers`',
    '`POST /reopenings`, announced in `offers`',
    'The current day lists `refused` deliveries',
  ]);
  expect(section('Optional and absent')).toContain('History shows a confirmation');
});

test('an account may come from the environment, and an option overrides it', async () => {
  const { url } = await platformWith('full');
  const { code, text, titles } = await run([url, '--operator', 'operator2@example.com'], {
    CONFORM_COMPANY: 'demo',
    CONFORM_OPERATOR: 'nobody@example.com',
    CONFORM_PASSWORD: 'wrong',
    CONFORM_OPERATOR_PASSWORD: 'demo',
  });
  expect([code, text.split('\n')[0]]).toEqual([
    0,
    `Checking ${url} as operator2@example.com, changing nothing.`,
  ]);
  expect(titles('Not checked')).toContain("The courier's routes");
});

test.each([
  [['--help'], 0, 'It only reads'],
  [[], 2, "Expected the API's address"],
  [['localhost:4000'], 2, "Expected the API's address"],
  [['URL', 'demo'], 2, 'Expected one address'],
  [['URL', '--wirte'], 2, "Unknown option '--wirte'"],
  [['URL', '--batch', 'PG-1001'], 2, 'need --write'],
  [['URL', '--company', 'demo'], 2, 'Name an account'],
  [['URL', '--courier', 'a@example.com'], 2, 'Name the test company'],
  [['URL', ...COURIER], 2, 'The courier needs a password'],
  [['URL', ...COURIER, '--password', 'hunter2'], 2, 'email or password is wrong'],
  [
    ['URL', ...COURIER, '--password', 'demo', '--courier', 'disabled@example.com'],
    2,
    'is disabled',
  ],
  [
    ['URL', ...COURIER, '--password', 'demo', '--courier', 'operator@example.com'],
    2,
    'has the role operator',
  ],
  [['URL/v2'], 2, "the API's own address"],
])('%j exits with %i and says "%s"', async (args, expected, words) => {
  const { url } = await platformWith('full');
  const { code, text } = await run(args.map((arg) => arg.replace('URL', url)));
  expect([code, text]).toEqual([expected, expect.stringContaining(words)]);
  expect(text).not.toContain('hunter2');
});

test('a server that is not running is named as such', async () => {
  const stopped = await listenWith(new Hono());
  await stopped.close();
  expect(await run([stopped.url])).toMatchObject({
    code: 2,
    text: expect.stringContaining('ECONNREFUSED'),
  });
});
