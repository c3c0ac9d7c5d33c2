import {
  closePlatforms,
  json,
  otherPlatform,
  plainShipment,
  raw,
  type Respond,
} from '../../../e2e/support/otherPlatform';
import { createApi } from './client';
import { endpoints } from './endpoints';

afterEach(closePlatforms);

const PAGE = '<!DOCTYPE html><html><body>Log in to the Wi-Fi</body></html>';
const NOON = Date.parse('2026-03-02T12:00:00Z');

async function failureOf(respond: Respond) {
  const { device } = await otherPlatform(respond);
  const api = createApi({ ...device, clock: { ...device.clock, now: () => NOON } }, 'secret');
  const reply = await api(endpoints.receive, { body: { trackingNumber: 'RB1ME' } });
  return reply.ok ? undefined : reply.failure;
}

test.each([200, 201, 400, 401, 403, 404, 405, 409, 413, 422])(
  'a page with status %i is not the word of the platform',
  async (status) => {
    const failure = await failureOf(raw(status, PAGE));
    expect(failure).toEqual({ type: 'transient', fault: 'garbled', status });
  },
);

test.each([
  ['an empty 200', raw(200), 'garbled'],
  ['cut JSON', raw(201, '{"id": "s'), 'garbled'],
  ['plain words with a 403', raw(403, 'Blocked by policy'), 'garbled'],
  ['a 304 that nobody asked for', raw(304), 'garbled'],
  ['a page with a 502', raw(502, PAGE), 'serverError'],
  ['plain words with a 429', raw(429, 'Slow down'), 'serverError'],
  ['a 408', raw(408), 'serverError'],
  ['JSON with a 500', json(500, { code: 'reassigned' }), 'serverError'],
])('%s may pass', async (_, answer, fault) => {
  expect(await failureOf(answer)).toMatchObject({ type: 'transient', fault });
});

test.each([
  ['an empty 401', raw(401), false],
  ['a JSON 401', json(401, { message: '<b>expired</b>' }), false],
  ['plain words labelled HTML', raw(401, 'Unauthorized', { 'Content-Type': 'text/html' }), false],
  ['a disabled account', json(403, { error: 'account_disabled' }), true],
])('%s ends the session', async (_, answer, disabled) => {
  expect(await failureOf(answer)).toEqual({ type: 'unauthorised', disabled });
});

test.each([
  [403, {}, 'notAllowed'],
  [404, {}, 'notFound'],
  [400, { code: 'reassigned' }, 'invalid'],
  [409, { code: 'something_new' }, 'invalid'],
  [409, { error: 'finalised' }, 'finalised'],
  [409, { error: 'Conflict', reason: 'reassigned' }, 'reassigned'],
  [409, { code: 409, error: { code: 'DAY_CLOSED' } }, 'dayClosed'],
  [409, 'reassigned', 'reassigned'],
  [409, { code: 'reassigned', shipment: { id: 's1' } }, 'reassigned'],
])('a %i with %j is refused as %s', async (status, body, fault) => {
  const failure = await failureOf(json(status, body));
  expect(failure).toMatchObject({ type: 'refused', fault, status, shipment: undefined });
});

test('an empty 404 is a refusal', async () => {
  expect(await failureOf(raw(404))).toEqual({ type: 'refused', fault: 'notFound', status: 404 });
});

test('a conflict needs no message, and brings the shipment', async () => {
  const shipment = plainShipment(1, { codAmount: 35.5, courierId: 9 });
  expect(await failureOf(json(409, { code: 'reassigned', shipment }))).toEqual({
    type: 'refused',
    fault: 'reassigned',
    status: 409,
    shipment: { ...shipment, codAmount: 3550, courierId: '9' },
  });
});

test.each([
  [{ code: 'invalid', message: 'Too short' }, 'Too short'],
  [{ field: 'note' }, 'note'],
  [{ field: 'note', message: 'is required' }, 'note: is required'],
  [{ message: 'Invalid', errors: { city: ['is unknown'] } }, 'Invalid; city: is unknown'],
  [{ errors: [{ field: 'city', message: 'is unknown' }, 'No'] }, 'city: is unknown; No'],
  [{ error: 'Bad Request', message: ['a is empty', 'b is empty'] }, 'a is empty; b is empty'],
  [{ title: 'Invalid', detail: 'Check digit' }, 'Check digit'],
  [{ error: 'Bad number' }, 'Bad number'],
  [{ message: 'x'.repeat(5000) }, `${'x'.repeat(199)}…`],
  [{}, undefined],
])('a 422 tells its cause (%#)', async (body, detail) => {
  const failure = await failureOf(json(422, body));
  expect(failure).toEqual({ type: 'refused', fault: 'invalid', status: 422, detail });
});

test.each([400, 422])('a lookup that meets a %i is not "not found"', async (status) => {
  const { api } = await otherPlatform(json(status, { message: 'Check digit' }));
  expect(await api(endpoints.findShipment, { params: { trackingNumber: 'RB1' } })).toEqual({
    ok: false,
    failure: { type: 'refused', fault: 'invalid', status, detail: 'Check digit' },
  });
});

test.each([
  [{ 'Retry-After': '120' }, 120_000],
  [{ 'Retry-After': '86400' }, 3_600_000],
  [{ 'Retry-After': 'Mon, 02 Mar 2026 12:05:00 GMT' }, 300_000],
  [
    { 'Retry-After': 'Tue, 03 Mar 2026 08:01:00 GMT', Date: 'Tue, 03 Mar 2026 08:00:00 GMT' },
    60_000,
  ],
  [{ 'Retry-After': 'Mon, 02 Mar 2026 11:00:00 GMT' }, undefined],
  [{ 'Retry-After': 'soon' }, undefined],
  [{ 'Retry-After': '-5' }, undefined],
  [{}, undefined],
])('a 429 with %j asks for a wait of %p ms', async (headers, retryAfterMs) => {
  const failure = await failureOf((response, request) => {
    response.sendDate = false;
    raw(429, '', headers)(response, request);
  });
  expect(failure).toEqual({ type: 'transient', fault: 'serverError', status: 429, retryAfterMs });
});
