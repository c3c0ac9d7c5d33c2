import { clock } from '../device/clock';
import type { Fetch, Transfer } from '../device/types';
import { clearLog, readLog } from '../report';
import { createApi } from './client';
import { endpoints } from './endpoints';

beforeEach(() => {
  jest.useFakeTimers();
  clearLog();
});
afterEach(() => jest.useRealTimers());

/** A link on which nothing happens but the progress that the test reports. */
function slowLink() {
  const requests: Parameters<Fetch>[1][] = [];
  const fetch: Fetch = (_, request) =>
    new Promise((_, reject) => {
      requests.push(request);
      request.signal.addEventListener('abort', () => reject(new Error('Aborted')));
    });
  return {
    api: createApi({ apiUrl: 'https://platform.example', fetch, clock }, 't'),
    requests,
    after(seconds: number, transfer: Transfer) {
      jest.advanceTimersByTime(seconds * 1000);
      requests[0]?.onProgress(transfer);
    },
    secondsUntilGivenUp() {
      const start = Date.now();
      expect(requests[0]?.signal.aborted).toBe(false);
      jest.runAllTimers();
      return (Date.now() - start) / 1000;
    },
  };
}

const failed = (fault: string) => ({ ok: false, failure: { type: 'transient', fault } });
const up = (bytes: number): Transfer => ({ direction: 'up', bytes, total: 400_000 });
const down = (bytes: number): Transfer => ({ direction: 'down', bytes });

test('a read is given up 15 s after it last advanced', async () => {
  const link = slowLink();
  const reply = link.api(endpoints.listShipments);
  for (let part = 0; part < 100; part++) link.after(14, down(part * 1000));
  link.after(5, down(99_000));
  expect(link.secondsUntilGivenUp()).toBe(10);
  expect(await reply).toEqual(failed('timeout'));
});

test('a small write waits 15 s for its answer', async () => {
  const link = slowLink();
  const reply = link.api(endpoints.receive, { body: { trackingNumber: 'RB1ME' } });
  link.after(1, { direction: 'up', bytes: 26, total: 26 });
  expect(link.secondsUntilGivenUp()).toBe(15);
  expect(await reply).toEqual(failed('timeout'));
});

test.each([
  ['never starts', [], 120, []],
  ['stops half way', [up(100_000), up(200_000)], 120, [0.25, 0.5]],
  ['has handed over its last byte', [up(100_000), up(400_000)], 420, [0.25, 1]],
  ['has begun to be answered', [up(400_000), down(0)], 15, [1]],
])('an upload that %s', async (_, transfers, seconds, fractions) => {
  const link = slowLink();
  const onUpload = jest.fn();
  const reply = link.api(endpoints.uploadPhoto, { form: new FormData(), onUpload });
  transfers.forEach((transfer) => link.after(59, transfer));
  expect(link.secondsUntilGivenUp()).toBe(seconds);
  expect(await reply).toEqual(failed('timeout'));
  expect(onUpload.mock.calls.flat()).toEqual(fractions);
});

test('a large batch has the patience of an upload', async () => {
  const link = slowLink();
  const body = { scannedTrackingNumbers: Array(10_000).fill('RB100000002ME') };
  const reply = link.api(endpoints.closeBatch, { params: { id: 'b1' }, body });
  link.after(1, up(400_000));
  expect(link.secondsUntilGivenUp()).toBe(420);
  expect(await reply).toEqual(failed('timeout'));
});

test('a cancelled request leaves no timer and no line in the log', async () => {
  const link = slowLink();
  const controller = new AbortController();
  const input = { form: new FormData(), signal: controller.signal };
  const reply = link.api(endpoints.uploadPhoto, input);
  controller.abort();
  expect(await reply).toEqual(failed('noAnswer'));
  link.after(0, up(1));
  expect(await link.api(endpoints.uploadPhoto, input)).toEqual(failed('noAnswer'));
  expect([link.requests.length, jest.getTimerCount(), readLog()]).toEqual([1, 0, '']);
});
