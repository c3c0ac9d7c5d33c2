import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { randomUUID } from 'node:crypto';
import { credentials } from '../../e2e/support/wire/client';
import { DEMO_ACCOUNTS } from '../demo/accounts';
import { demoPlatform } from '../demo/companies';
import type { Desk } from '../demo/protocol';
import { createDemo } from '../demo/site';

// The requests go straight to the stand-in's handler, so no address here is ever looked up.
const OWN = 'http://127.0.0.1:4000';
const LAN = 'http://192.168.1.20:4000';

const site = mkdtempSync(join(tmpdir(), 'uruceno-site-'));
writeFileSync(join(site, 'index.html'), '<head></head>');
afterAll(() => rmSync(site, { recursive: true }));

function start(host?: string) {
  let now = 0;
  const platform = demoPlatform({ now: () => (now += 1000), newId: randomUUID });
  const demo = createDemo(platform, site, host);
  const get = async (url: string, headers = {}) => demo.request(url, { headers });
  const post = async (url: string, body: object, headers = {}) =>
    demo.request(url, { method: 'POST', body: JSON.stringify(body), headers });
  const runOf = async (path = '/') =>
    /name="demo-run" content="(.*?)"/.exec(await (await get(OWN + path)).text())?.[1];
  return { platform, get, post, runOf };
}

describe("the office's guard", () => {
  const PAYOUT = { courier: 'courier2@example.com', amount: '5.00' };
  const READS = [
    '/api/office/arrivals',
    '/api/office/media/photo',
    '/demo/office/desk',
    '/demo/office/label?number=RB100000001ME',
  ];

  async function answers(origin: string, headers: object, host?: string) {
    const { platform, get, post } = start(host);
    platform.photos.set('photo', { ownerId: 'courier', url: '', bytes: new Uint8Array(1) });
    const write = await post(`${origin}/api/office/payouts`, PAYOUT, headers);
    const reads = await Promise.all(READS.map((path) => get(origin + path, headers)));
    const second = platform.accounts.find(({ email }) => email === PAYOUT.courier);
    return {
      statuses: [write, ...reads].map(({ status }) => status),
      payouts: second?.upcomingPayouts.length,
    };
  }

  test.each([
    ['a text/plain POST', OWN, { Origin: 'https://site.example', 'Content-Type': 'text/plain' }],
    ['JSON', OWN, { Origin: 'https://site.example', 'Content-Type': 'application/json' }],
    ['a page on another port', OWN, { Origin: 'http://127.0.0.1:3000' }],
    ['a sandboxed page', OWN, { Origin: 'null' }],
    ['a link or a picture', OWN, { 'Sec-Fetch-Site': 'cross-site' }],
    ['a sibling site', OWN, { 'Sec-Fetch-Site': 'same-site' }],
    ['a picture over plain HTTP', LAN, { Referer: 'http://site.example/' }],
    ['a rebound name', 'http://site.example:4000', { Origin: 'http://site.example:4000' }],
    ['a rebound name that only reads', 'http://localhost.site.example:4000', {}],
  ])('refuses %s from another site', async (_, origin, headers) => {
    expect(await answers(origin, headers, '0.0.0.0')).toEqual({
      statuses: [403, 403, 403, 403, 403],
      payouts: 0,
    });
  });

  test.each([
    ['curl', OWN, { 'Content-Type': 'application/x-www-form-urlencoded' }],
    ['the panel', OWN, { Origin: OWN, 'Sec-Fetch-Site': 'same-origin' }],
    ['a typed address', 'http://localhost:4000', { 'Sec-Fetch-Site': 'none' }],
    ['IPv6', 'http://[::1]:4000', {}],
    ['a phone on the network', LAN, { Origin: LAN, Referer: `${LAN}/demo` }],
    ["the computer's local name", 'http://laptop.local:4000', {}],
    ['the name in HOST', 'http://demo.firm.example:4000', {}],
  ])('admits %s', async (_, origin, headers) => {
    expect(await answers(origin, headers, 'Demo.Firm.example')).toEqual({
      statuses: [204, 200, 200, 200, 200],
      payouts: 1,
    });
  });

  test('has the browser withhold its answers and its panel from other sites', async () => {
    const { get } = start();
    const arrivals = await get(`${OWN}/api/office/arrivals`);
    expect(arrivals.headers.get('Cross-Origin-Resource-Policy')).toBe('same-origin');
    expect((await get(`${OWN}/demo`)).headers.get('X-Frame-Options')).toBe('DENY');
  });

  test("leaves the phones' routes to any name", async () => {
    const answer = await start().post('http://site.example/api/auth/sign-in', credentials('route'));
    expect(answer.status).toBe(200);
  });
});

describe('a run', () => {
  test('ends with a restart or a reset, and not with a restore or a refused reset', async () => {
    const { post, runOf } = start();
    const first = await runOf();
    await post(`${OWN}/api/office/backup`, {});
    await post(`${OWN}/api/office/restore`, {});
    await post(`${OWN}/api/office/reset`, { routeSize: -1 });
    await post(`${OWN}/api/office/reset`, {}, { Origin: 'https://site.example' });
    expect(await runOf()).toBe(first);

    await post(`${OWN}/api/office/reset`, {});
    expect(new Set([first, await runOf(), await start().runOf()]).size).toBe(3);
  });

  test('is named by a refusal too, and not by the page that is kept for offline', async () => {
    const { get, runOf } = start();
    const refusal = await get(`${OWN}/api/workdays/current`);
    expect([refusal.status, refusal.headers.get('X-Demo-Run')]).toEqual([401, await runOf()]);
    expect(await runOf('/?offline')).toBe('');
  });
});

test('every listed account is on the stand-in', async () => {
  const { post } = start();
  const signIns = DEMO_ACCOUNTS.map(({ companyCode, email }) =>
    post(`${OWN}/api/auth/sign-in`, { companyCode, email, password: 'demo' }),
  );
  const statuses = (await Promise.all(signIns)).map(({ status }) => status);
  expect(statuses).toEqual([200, 200, 200, 200, 200, 403, 200, 200]);
});

test('the desk lists arrivals in the order that they came, also while no panel is open', async () => {
  const { get, post } = start();
  const read = async () => (await (await get(`${OWN}/demo/office/desk`)).json()) as Desk;
  async function send(name: string, path: string, body: object) {
    const session = await post(`${OWN}/api/auth/sign-in`, credentials(name));
    const { token } = (await session.json()) as { token: string };
    const headers = { Authorization: `Bearer ${token}`, 'Idempotency-Key': randomUUID() };
    await post(`${OWN}/api${path}`, body, headers);
  }

  expect((await read()).arrivals).toEqual([]);
  await send('operator', '/warehouse/receive', { trackingNumber: 'RB100000041ME' });
  const day = { id: 'day', date: '2027-01-06', openedAt: '2027-01-06T07:00:00Z' };
  await send('courier', '/workdays/open', day);
  expect((await read()).arrivals).toMatchObject([
    { kind: 'shift', courierId: 'courier' },
    { kind: 'received', shipment: { trackingNumber: 'RB100000041ME' } },
  ]);
});
