import { Hono } from 'hono';
import { photo } from '../../e2e/support/wire/bodies';
import { bearer, JPEG, standIn, useStandIn } from '../../e2e/support/wire/client';
import { readApiUrl } from '../apiUrl';
import { listenWith } from '../listen';
import { createProxy, portFor } from '../proxy';

useStandIn();

const running: { close(): Promise<void> }[] = [];
afterEach(() => Promise.all(running.splice(0).map((server) => server.close())));

async function start(app: Hono, port?: number) {
  const server = await listenWith(app, { port });
  running.push(server);
  return server.url;
}

const inFrontOf = (apiUrl: string) => start(createProxy(apiUrl));

test("the platform's reads, 304s and refusals pass through, and there are no labels", async () => {
  const url = await inFrontOf(`${standIn().url}/api`);
  const headers = await bearer('courier');
  const route = `${url}/api/shipments?scope=today`;
  const first = await fetch(route, { headers });
  expect(await first.json()).toHaveLength(12);

  const known = { ...headers, 'If-None-Match': first.headers.get('ETag') ?? '' };
  expect((await fetch(route, { headers: known })).status).toBe(304);
  expect(await (await fetch(route)).json()).toMatchObject({ code: 'unauthorised' });
  expect((await fetch(`${url}/labels`)).status).toBe(404);
});

test('an upload arrives byte for byte, once for its key', async () => {
  const url = await inFrontOf(`${standIn().url}/api`);
  const headers = { ...(await bearer('courier')), 'Idempotency-Key': 'key' };
  for (const body of [photo(), photo()])
    await fetch(`${url}/api/media`, { method: 'POST', headers, body });
  expect([...standIn().platform.photos.values()].map(({ bytes }) => [...bytes])).toEqual([
    [...JPEG],
  ]);
});

test.each([
  ['ORIGIN/v1/shipments?page=2', '/api/shipments?page=2'],
  ['/v1/shipments?page=2', '/api/shipments?page=2'],
  ['?page=2', '/api/shipments?page=2'],
  ['https://elsewhere.invalid/v1/shipments', 'https://elsewhere.invalid/v1/shipments'],
])('a link to %s becomes %s', async (given, expected) => {
  const platform: string = await start(
    new Hono().get('/v1/shipments', (c) =>
      c.json([], 200, { Link: `<${given.replace('ORIGIN', platform)}>; rel="next"` }),
    ),
  );
  const { headers } = await fetch(`${await inFrontOf(`${platform}/v1`)}/api/shipments`);
  expect(headers.get('Link')).toBe(`<${expected}>; rel="next"`);
});

test("the path stays encoded, and a browser's cookies pass neither way", async () => {
  const platform = await start(
    new Hono().all('*', (c) =>
      c.json({ url: c.req.url, ...c.req.header() }, 200, { 'Set-Cookie': 'a=b' }),
    ),
  );
  const answer = await fetch(`${await inFrontOf(platform)}/api/shipments/A%2FB?c=%26`, {
    method: 'POST',
    headers: { Cookie: 'c=d' },
    body: '{}',
  });
  const seen = await answer.json();
  expect(seen).toMatchObject({ url: `${platform}/shipments/A%2FB?c=%26`, 'content-length': '2' });
  expect([seen.cookie, answer.headers.get('Set-Cookie')]).toEqual([undefined, null]);
});

test.each([
  ['has stopped', false, 'ECONNREFUSED'],
  ['is the demo itself', true, 'this demo itself'],
])('a platform that %s is a 502, explained in the terminal', async (_, isItself, words) => {
  const printed = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const stopped = await listenWith(new Hono());
  await stopped.close();
  const url = await start(
    createProxy(`${stopped.url}/api`),
    isItself ? Number(new URL(stopped.url).port) : 0,
  );
  expect((await fetch(`${url}/api/workdays/current`)).status).toBe(502);
  expect(printed.mock.calls).toEqual([[expect.stringContaining(words)]]);
  printed.mockRestore();
});

test('each platform keeps a port of its own, however its address is typed', () => {
  const ports = [
    'https://a.example/api',
    'HTTPS://A.example:443/api/',
    'https://b.example/api',
  ].map((typed) => portFor(readApiUrl(typed)));
  expect(ports).toEqual([27911, 27911, 22082]);
});

test.each([
  '',
  'a.example/api',
  'localhost:4000',
  'ftp://a.example',
  'https://me:secret@a.example',
  'https://a.example?key=1',
])('%j is not an address', (typed) =>
  expect(() => readApiUrl(typed)).toThrow(/^Expected the API's address/),
);
