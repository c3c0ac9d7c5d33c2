import { setTimeout as sleep } from 'node:timers/promises';
import { delivery, expense, onShift } from '../../e2e/support/wire/bodies';
import {
  anyone,
  arrivals,
  invalid,
  must,
  office,
  refusal,
  standIn,
  useStandIn,
  type Client,
} from '../../e2e/support/wire/client';

jest.mock('node:timers/promises', () => ({ setTimeout: jest.fn() }));

useStandIn();

let courier: Client;
beforeEach(async () => void (courier = await onShift()));

const spend = (headers = {}) => courier('POST /expenses', expense(), headers);
const spent = async () => (await arrivals()).expenses.length;

/** A way to spoil the next expense. It resolves to the headers to send with it. */
type Spoil = (header: string, field: string, value: number) => Promise<object>;

describe.each<[string, Spoil]>([
  ['a header', async (header, _, value) => ({ [header]: String(value) })],
  ['the office', (_, field, value) => office('faults', { [field]: value }).then(() => ({}))],
])('%s', (_, spoil) => {
  test.each([
    [401, 'unauthorised'],
    [403, 'account_disabled'],
    [404, 'not_found'],
    [409, 'totals_changed'],
    [422, 'invalid'],
    [429, 'unavailable'],
    [500, 'unavailable'],
    [503, 'unavailable'],
  ])('forces one %i %s, which applies nothing', async (status, code) => {
    expect(await spend(await spoil('X-Force-Status', 'status', status))).toEqual(
      refusal(status, code),
    );
    expect(await spent()).toBe(0);
    expect((await spend()).status).toBe(200);
  });

  test('delays a request before it is applied', async () => {
    let during: object | undefined;
    jest.mocked(sleep).mockImplementationOnce(async (delay) => {
      during = { delay, spent: await spent() };
    });
    await must(spend(await spoil('X-Delay-Ms', 'delayMs', 20_000)));
    expect(during).toEqual({ delay: 20_000, spent: 0 });
    expect(await spent()).toBe(1);
  });
});

test('a forced 409 on an event carries its shipment, as a real one does', async () => {
  expect(await courier('POST /delivery-events', delivery(), { 'X-Force-Status': '409' })).toEqual(
    refusal(409, 'reassigned', { shipment: expect.objectContaining({ id: 'shipment-1' }) }),
  );
});

test.each([
  ['x-force-status', '200'],
  ['x-force-status', 'teapot'],
  ['x-delay-ms', '-1'],
  ['x-delay-ms', '300001'],
])('%s: %s is refused by name', async (header, value) => {
  expect(await spend({ [header]: value })).toEqual(invalid(header));
});

test('an armed fault strikes its own path, as many times as asked', async () => {
  await office('faults', { path: '/expenses', times: 2, status: 502 });
  const calls = [() => courier('GET /workdays/current'), spend, spend, spend];
  const statuses = [];
  for (const call of calls) statuses.push((await call()).status);
  expect(statuses).toEqual([200, 502, 502, 200]);
});

test('`drop` applies the request and hangs up', async () => {
  await office('faults', { reply: 'drop' });
  await expect(spend()).rejects.toThrow('fetch failed');
  expect(await spent()).toBe(1);
});

test('`html` answers 200 with a login page and applies nothing', async () => {
  await office('faults', { reply: 'html' });
  expect(await spend()).toEqual({ status: 200, body: expect.stringMatching(/^<!doctype html>/) });
  expect(await spent()).toBe(0);
});

test.each(['faults/clear', 'reset'])('%s disarms every fault', async (command) => {
  await office('faults', { times: 100, status: 500 });
  await office(command);
  expect(await anyone('GET /workdays/current')).toEqual(refusal(401, 'unauthorised'));
});

test.each([
  [{ status: 403, reply: 'html' }, 403, 'text/html; charset=UTF-8', null],
  [{ status: 503, reply: 'html', retryAfter: 30 }, 503, 'text/html; charset=UTF-8', '30'],
  [{ status: 429, retryAfter: 3600 }, 429, 'application/json', '3600'],
])('%j sets the status, the kind of body and Retry-After', async (fault, ...expected) => {
  await office('faults', fault);
  const { status, headers } = await fetch(`${standIn().url}/api/workdays/current`);
  expect([status, headers.get('Content-Type'), headers.get('Retry-After')]).toEqual(expected);
});
