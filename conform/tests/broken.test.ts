import { randomUUID } from 'node:crypto';
import type { Mode } from '../../server/platform/state';
import { platformWith, run, stopAll, type Defect, type Exchange } from './rig';

afterEach(stopAll);

const json = (body: unknown, status = 200, headers = {}) =>
  new Response(JSON.stringify(body), { status, headers });
const page = (status: number) => new Response('<html><h1>Hello</h1></html>', { status });

const on =
  (wanted: string, defect: Defect): Defect =>
  (exchange) =>
    exchange.route.startsWith(wanted) && defect(exchange);

/** Changes the JSON of an answer that has this status. */
const editing =
  <T>(status: number, edit: (answer: T) => Response): Defect =>
  async ({ pass }) => {
    const answer = await pass();
    return answer.status === status ? edit(await answer.json()) : answer;
  };

const route =
  (edit: (shipments: object[]) => Response): Defect =>
  (exchange) =>
    exchange.route === 'GET /shipments' && editing(200, edit)(exchange);

/** Takes every request for a new one. */
function forgetful({ body, headers, pass }: Exchange) {
  headers.set('Idempotency-Key', randomUUID());
  return pass({ ...body, id: randomUUID() });
}

/** Lists a reopening as it should, and puts the cash back in time for the settlement. */
const countingReopened = on('POST /settlements', ({ platform }) => {
  for (const { event } of platform.reopened.values()) {
    const day = platform.daysByName.get(event.workDayId);
    if (day && !day.events.includes(event)) day.events.push(event);
  }
  return undefined;
});

/** Reopens, and then undoes a part of that. */
const reopeningBut = (spoil: (platform: Exchange['platform']) => void) =>
  on('POST /reopenings', async ({ pass, platform }) => {
    const answer = await pass();
    spoil(platform);
    return answer;
  });

type Case = [what: string, defect: Defect, words: string, mode?: Mode];

test.each<Case>([
  [
    'a session with no user',
    on('POST /auth', () => json({ token: 'abc' })),
    'cannot read, at: user',
  ],
  [
    'any password',
    on('POST /auth', ({ body, pass }) => pass({ ...body, password: 'demo' })),
    'A wrong password is a 401',
  ],
  [
    'a page for an expired token',
    on('GET /intake', async ({ pass }) => ((await pass()).status === 401 ? page(401) : undefined)),
    'answered 401 with a page',
  ],
  ['a wrapped route', route((data) => json({ data })), '{"data": […]} instead of […]'],
  [
    'a part of the route',
    route((all) => json(all.slice(0, 5), 200, { 'X-Total-Count': '12' })),
    'only a part of the list',
  ],
  [
    'an unknown status',
    route(([first, ...rest]) => json([{ ...first, status: 'lost' }, ...rest])),
    '`status` of RB100000001ME',
  ],
  [
    "a colleague's shipment",
    route(([first]) => json([{ ...first, courierId: 'x' }])),
    "only this courier's shipments",
  ],
  [
    'a page for an unknown number',
    on('GET /shipments/CONFORM', () => page(404)),
    'An unknown tracking number is a 404',
  ],
  [
    'a failing day',
    on('GET /workdays', () => json({}, 500)),
    'GET /workdays/current failed with 500',
  ],
  [
    'an offer with no route',
    on('GET /settlements', () => json({}, 404)),
    'that `offers` announces',
  ],
])('reading finds %s', async (_, defect, words) => {
  const { code, section, titles } = await run([(await platformWith('full', defect)).url]);
  expect([code, section('Required and missing')]).toEqual([1, expect.stringContaining(words)]);
  expect(titles('Required and missing')).toHaveLength(1);
});

test.each<Case>([
  [
    'a day that is never current',
    on('GET /workdays', () => json(null)),
    'An opened day is the current one',
  ],
  ['no payouts', on('GET /payouts', () => json({}, 404)), "the day's payouts"],
  [
    'a repeated event refused',
    on('POST /delivery', forgetful),
    'A repeated POST /delivery-events',
    'plain',
  ],
  [
    'a repeated expense listed twice',
    on('POST /expenses', forgetful),
    'expenses are not listed as they were',
  ],
  [
    'a repeated shipment made twice',
    on('POST /shipments', forgetful),
    'answered with a second record',
  ],
  [
    'an edit that is ignored',
    on('PUT /expenses', () => json({})),
    'It settled with takings 20.00, expenses 1.00',
    'plain',
  ],
  [
    'an outcome that is dropped',
    on('POST /delivery', () => json({}, 201)),
    'RB100000001ME is `out_for_delivery` after `delivered`',
  ],
  [
    'a 409 with no shipment',
    on(
      'POST /delivery',
      editing(409, ({ code }: { code: string }) => json({ code }, 409)),
    ),
    'no readable `shipment`',
  ],
  [
    'a 409 with another code',
    on(
      'POST /delivery',
      editing(409, () => json({ code: 'conflict' }, 409)),
    ),
    '`code` is not `reassigned`',
  ],
  ['an upload with no url', on('POST /media', () => json({ id: 1 })), 'cannot read, at: url'],
  [
    'an empty 200 for a deletion',
    on('DELETE', () => new Response('')),
    'An expense can be deleted',
  ],
  [
    'a settlement refused',
    on('POST /settlements', () => json({ message: 'No' }, 422)),
    'refused with 422, saying "No"',
  ],
  [
    'a day left open',
    on('POST /settlements', () => json({}, 201)),
    'The current day is still `open`',
  ],
  [
    'an unknown parcel received',
    on('POST /warehouse', () => json({})),
    'Receiving an unknown number is a 404',
  ],
  [
    'an announced reopening with no route',
    on('POST /reopenings', () => json({}, 404)),
    'An outcome can be reopened',
  ],
  [
    'a reopening that is ignored',
    on('POST /reopenings', () => json({})),
    'It is still among the `events`',
  ],
  [
    'reopened cash that is still counted',
    countingReopened,
    'may still count the 20.00 that was withdrawn',
  ],
  [
    'reopened cash left on the shipment',
    reopeningBut(({ shipments }) => {
      const shipment = shipments.get('shipment-1');
      if (shipment) shipments.set(shipment.id, { ...shipment, codCollected: 2000 });
    }),
    'still has the withdrawn `codCollected`',
  ],
  [
    'reopenings with no finished stops',
    route((all) => json(all.filter((one) => 'status' in one && one.status !== 'delivered'))),
    'the app would not offer Reopen',
  ],
  ['a batch left open', on('POST /intake', () => json({})), 'PG-1001 is still open'],
])('writing finds %s', async (...[, defect, words, mode = 'full']) => {
  const { url } = await platformWith(mode, defect);
  const { code, section } = await run([
    url,
    '--write',
    '--reassigned',
    'RB100000021ME',
    '--batch',
    'PG-1001',
  ]);
  expect([code, section('Required and missing')]).toEqual([1, expect.stringContaining(words)]);
});

test('a platform that stores a settlement unchecked passes, with its sums not checked', async () => {
  const echo = on('POST /settlements', ({ body, pass }) => pass().then(() => json(body, 201)));
  const { code, titles } = await run([(await platformWith('plain', echo)).url, '--write']);
  expect(code).toBe(0);
  expect(titles('Not checked')).toContain(
    "The platform's sums count each delivery and expense once",
  );
});

test.each<[string, Defect, string]>([
  ['a login page', () => page(200), 'answered 200 with a page'],
  ['a gateway with nothing behind it', () => page(502), 'failed with 502'],
  ['a rate limit', on('GET /workdays', () => json({}, 429)), 'answered 429'],
])('%s gives no verdict', async (_, defect, words) => {
  const { code, section } = await run([(await platformWith('full', defect)).url]);
  expect([code, section('The check could not finish')]).toEqual([
    2,
    expect.stringContaining(words),
  ]);
});

test.each([0, 160])(
  'a password or token that the platform quotes after %i characters stays out',
  async (length) => {
    const quoting = on('GET /workdays', ({ headers }) =>
      json(
        { message: `${'x'.repeat(length)} \u001b[2J hunter2 ${headers.get('Authorization')}` },
        400,
      ),
    );
    const { url, platform } = await platformWith('full', quoting);
    platform.accounts.forEach((account) => (account.password = 'hunter2'));
    const { text } = await run([url, '--company', 'demo', '--courier', 'courier@example.com'], {
      CONFORM_PASSWORD: 'hunter2',
    });
    const [token = ''] = platform.tokens.keys();
    expect(text).toContain('*** Bearer');
    expect(
      ['hunter2', token.slice(0, 8), '\u001b'].filter((secret) => text.includes(secret)),
    ).toEqual([]);
  },
);

test('a token that fits in no header stays out', async () => {
  const user = { id: 'courier', companyId: 'demo', role: 'courier' };
  const odd = on('POST /auth', () => json({ token: 'top\nsecret', user }));
  const { text } = await run([(await platformWith('full', odd)).url]);
  expect(text).toContain('the request could not be made');
  expect(text).not.toContain('secret');
});
