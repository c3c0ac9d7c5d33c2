import {
  closePlatforms,
  inOrder,
  json,
  otherPlatform,
  plainShipment,
  raw,
  type Respond,
} from '../../../e2e/support/otherPlatform';
import { endpoints } from './endpoints';
import { followLink } from './paging';

afterEach(closePlatforms);

const stops = (from: number, to: number) =>
  Array.from({ length: to - from }, (_, n) => plainShipment(from + n));
const next = (link: string) => ({ Link: `<${link}>; rel="next"` });

/** The number of stops that the client gives, or its fault. */
async function route(respond: Respond) {
  const { api, requests } = await otherPlatform(respond);
  const load = async () => {
    const reply = await api(endpoints.listShipments, { query: { scope: 'today' } });
    if (reply.ok) return reply.data.shipments.length;
    return 'fault' in reply.failure ? reply.failure.fault : reply.failure.type;
  };
  return { result: await load(), load, requests };
}

test('a route in pages of 25 arrives whole', async () => {
  const { result, requests } = await route(
    inOrder(
      (response, request) => {
        const list = `http://${request.headers.host}/v1/shipments`;
        const Link = `<${list}?page=4>; rel="last", <${list}?page=2>; title="a"; rel=next`;
        json(206, stops(0, 25), { Link, 'X-Total-Count': '80' })(response, request);
      },
      json(206, stops(25, 50), next('/v1/shipments?page=3')),
      json(206, stops(50, 75), next('?page=4')),
      json(206, stops(75, 80), { Link: '<?page=3>; rel="prev"' }),
    ),
  );
  expect(result).toBe(80);
  expect(requests.map(({ url, headers }) => `${url} ${headers.authorization}`)).toEqual([
    '/v1/shipments?scope=today Bearer secret',
    '/v1/shipments?page=2 Bearer secret',
    '/v1/shipments?page=3 Bearer secret',
    '/v1/shipments?page=4 Bearer secret',
  ]);
});

test('a link to another origin is not followed', async () => {
  const stranger = await otherPlatform(json(200, []));
  const { result } = await route(json(200, stops(0, 25), next(`${stranger.device.apiUrl}/more`)));
  expect([result, stranger.requests]).toEqual(['paged', []]);
});

test.each([
  ['https://API.example:443/v1/shipments?page=2', 'https://api.example/v1/shipments?page=2'],
  ['//api.example/v2/more#top', 'https://api.example/v2/more'],
  ['shipments?after=10:30', 'https://api.example/v1/shipments?after=10:30'],
  ['?next=https://other.example', 'https://api.example/v1/shipments?next=https://other.example'],
  ['http://api.example/v1/shipments', undefined],
  ['https://api.example:8443/v1', undefined],
  ['https://api.example.other.example/v1', undefined],
  ['https://api.example@other.example/v1', undefined],
  ['//other.example/v1', undefined],
  ['/\\other.example', undefined],
  ['file:///photos', undefined],
  ['', undefined],
])('the link %p leads to %p', (link, expected) => {
  expect(followLink('https://api.example/v1/shipments?scope=today', link)).toBe(expected);
});

test.each([
  [200, { 'X-Total-Count': '80' }, 'paged'],
  [200, { 'Content-Range': 'shipments 0-24/80' }, 'paged'],
  [206, {}, 'paged'],
  [200, { 'X-Total-Count': '25' }, 25],
  [206, { 'Content-Range': 'items 0-24/25' }, 25],
])('25 stops with status %i and %j give %p', async (status, headers, expected) => {
  expect((await route(json(status, stops(0, 25), headers))).result).toBe(expected);
});

test.each([
  ['fails', raw(503), 'serverError'],
  ['is gone', raw(404), 'paged'],
  ['is no list', json(200, { data: [] }), 'paged'],
  ['links to itself', json(200, stops(25, 50), next('?page=2')), 'paged'],
  ['falls short of the total', json(200, stops(25, 50)), 'paged'],
  ['ends the session', raw(401), 'unauthorised'],
])('no part of a route is given if its second page %s', async (_, second, expected) => {
  const first = json(200, stops(0, 25), { ...next('?page=2'), 'X-Total-Count': '80' });
  const { result, requests } = await route(inOrder(first, second));
  expect([result, requests.length]).toEqual([expected, 2]);
});

test.each([
  ['500 pages', '', 'paged', 500],
  ['20 MB', ' '.repeat(6_000_000), 'tooLarge', 4],
])('an endless list is given up after %s', async (_, padding, expected, pages) => {
  let page = 1;
  const { result, requests } = await route((...exchange) =>
    raw(200, `[${padding}]`, next(`?page=${++page}`))(...exchange),
  );
  expect([result, requests.length]).toEqual([expected, pages]);
});

test('a list of several pages is never asked for conditionally', async () => {
  const { load, requests } = await route(
    inOrder(
      json(200, stops(0, 25), { ETag: '"a"' }),
      raw(304, '', next('?page=2')),
      json(200, stops(0, 25), { ETag: '"a"', ...next('?page=2') }),
      json(200, stops(25, 26), { ETag: '"b"' }),
      json(200, stops(0, 3)),
    ),
  );
  expect([await load(), await load()]).toEqual([26, 3]);
  const conditions = requests.map(({ headers }) => headers['if-none-match'] ?? null);
  expect(conditions).toEqual([null, '"a"', null, null, null]);
});
