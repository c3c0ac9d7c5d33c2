import { App } from './harness/app';
import {
  ALWAYS,
  office,
  refuse,
  SEND_EVENT,
  stopsReported,
  UPLOAD,
  useStandIn,
} from './harness/platform';

useStandIn();

let app: App;
beforeEach(async () => void (app = await App.onShift()));

const secondsOf = (route: string) => app.attemptsAt(route).map(({ second }) => second);

test('attempts are 2, 4, 8 and 16 s apart, the fifth flags, and more follow every 32 s', async () => {
  await refuse('/delivery-events', 503, 7);
  await app.deliver(1);
  await app.wait(29);
  expect(app.queue).toMatchObject([{ state: 'waiting', attempts: 4 }]);
  await app.wait(1);
  expect(app.queue).toMatchObject([{ state: 'flagged', attempts: 5 }]);

  await app.wait(600);
  expect(secondsOf(SEND_EVENT)).toEqual([0, 2, 6, 14, 30, 62, 94, 126]);
  expect(await stopsReported()).toEqual([1]);
});

test('neither new work nor a change of the clock alters a pause', async () => {
  await refuse('/delivery-events', 503, 2);
  await app.deliver(1);
  await app.wait(1);
  app.phone.clock.setWallTime('2026-01-01T00:00');
  await app.deliver(2);
  await app.wait(10);
  expect(secondsOf(SEND_EVENT)).toEqual([0, 2, 6, 6]);
  expect(await stopsReported()).toEqual([1, 2]);
});

test('every attempt has the same body and key, and the photo has a key of its own', async () => {
  await refuse('/delivery-events', 503, 2);
  await app.fail(1);
  const [action] = app.queue;
  await app.wait(2);
  await app.relaunch();

  const attempts = app.attemptsAt(SEND_EVENT);
  expect(attempts.map(({ key }) => key)).toEqual(Array(3).fill(action?.id));
  expect(new Set(attempts.map(({ body }) => body)).size).toBe(1);
  expect(app.attemptsAt(UPLOAD)).toMatchObject([{ key: action?.photoId }]);
  expect(action?.photoId).not.toBe(action?.id);
});

test.each([
  [SEND_EVENT, 15],
  [UPLOAD, 120],
])('%s times out after %i s, which costs an attempt', async (route, seconds) => {
  app.phone.stall(route);
  await app.fail(1);
  await app.wait(seconds - 1);
  expect(app.queue).toMatchObject([{ attempts: 0 }]);
  await app.wait(1);
  expect(app.queue).toMatchObject([{ state: 'waiting', attempts: 1, lastError: 'timeout' }]);
  await app.wait(2);
  expect(await stopsReported()).toEqual([1]);
});

test.each(['GET /workdays/current', 'GET /shipments'])(
  '%s times out after 15 s, and leaves the cached route marked as stale',
  async (route) => {
    app.phone.stall(route);
    await app.retry();
    await app.wait(14);
    expect(app.state.sync).toMatchObject({ refreshing: true, problem: null });
    await app.wait(1);
    expect(app.state.sync).toMatchObject({ refreshing: false, problem: { fault: 'timeout' } });
    expect(app.day.shipments.size).toBe(12);
  },
);

test.each([408, 429, 500, 502, 503])(
  'a %i costs one attempt and is tried again',
  async (status) => {
    await refuse('/delivery-events', status);
    await app.deliver(1);
    expect(app.queue).toMatchObject([{ state: 'waiting', attempts: 1, lastError: 'serverError' }]);
    await app.wait(2);
    expect(await stopsReported()).toEqual([1]);
  },
);

test.each([
  ['/delivery-events', 400, 'invalid'],
  ['/delivery-events', 404, 'notFound'],
  ['/delivery-events', 422, 'invalid'],
  ['/media', 413, 'photoRefused'],
  ['/media', 422, 'photoRefused'],
])('on %s a %i flags at once, and nothing sends it again', async (path, status, lastError) => {
  await refuse(path, status);
  await app.fail(1);
  expect(app.queue).toMatchObject([{ state: 'flagged', attempts: 1, lastError }]);
  await app.wait(120);
  await app.retry();
  await app.relaunch();
  expect(secondsOf(`POST ${path}`)).toEqual([0]);
  expect(await stopsReported()).toEqual([]);
});

test.each([
  ['being offline', () => app.goOffline()],
  ['a 401', () => office('expire-tokens')],
])('%s costs no attempt', async (_, hinder) => {
  await hinder();
  await app.deliver(1);
  await app.wait(600);
  await app.retry();
  expect(app.queue).toMatchObject([{ state: 'waiting', attempts: 0 }]);
});

test('attempts are counted across a restart', async () => {
  await refuse('/delivery-events', 503, ALWAYS);
  await app.deliver(1);
  await app.wait(14);
  await app.relaunch();
  expect(app.queue).toMatchObject([{ state: 'flagged', attempts: 5 }]);
});

test('Retry sends a flagged action without waiting out its pause', async () => {
  await refuse('/delivery-events', 503, 5);
  await app.deliver(1);
  await app.wait(31);
  await app.retry();
  expect(secondsOf(SEND_EVENT).slice(4)).toEqual([30, 31]);
  expect(app.queue).toEqual([]);
});
