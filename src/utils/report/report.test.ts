import * as z from 'zod';
import { clearLog, logEntries, onReport, readLog, report, reportAs, restoreLog } from '.';

beforeEach(() => {
  clearLog();
  jest.useFakeTimers({ now: Date.parse('2026-03-02T08:00:00Z') });
});
afterEach(() => jest.useRealTimers());

const PERSONAL = 'Ana Vuković, ana@example.me, +38267123456, https://x.example/RB100000002ME';
const withCode = (message: string, code: unknown) => Object.assign(new Error(message), { code });
const amounts = z.object({ events: z.array(z.object({ amount: z.int() })) });

test.each([
  [new RangeError(PERSONAL), 'RangeError'],
  [new Error(`database or disk is full (code 13) ${PERSONAL}`), 'Error: disk full'],
  [withCode(PERSONAL, 'ENOENT'), 'Error ENOENT: no such file'],
  [withCode(PERSONAL, 'E_CRYPTO_FAILED'), 'Error E_CRYPTO_FAILED'],
  [withCode('User interaction is not allowed.', '-25308'), 'Error -25308: phone locked'],
  [withCode('', 'RB100000002ME'), 'Error'],
  [withCode('', 67123456), 'Error'],
  [Object.assign(new Error(), { name: 'Ana' }), 'Error'],
  [{ code: 'ENOSPC', message: PERSONAL }, 'object ENOSPC: disk full'],
  [PERSONAL, 'string'],
  [undefined, 'undefined'],
  [
    amounts.safeParse({ events: [{ amount: PERSONAL }, {}] }).error,
    'ZodError: events.*.amount invalid_type',
  ],
  [z.record(z.string(), z.int()).safeParse({ RB1ME: '' }).error, 'ZodError: * invalid_type'],
])('a cause is useful and never personal (%#)', (error, cause) => {
  const listener = jest.fn();
  const stop = onReport(listener);
  report('storage.write', error);
  stop();
  report('unheard', error);
  expect(listener.mock.calls).toEqual([[{ place: 'storage.write', cause }]]);
});

test('the log folds repeats, and has the latest last', () => {
  report('photos.keep', new TypeError());
  expect(reportAs('secrets.read', null)(new Error())).toBeNull();
  jest.advanceTimersByTime(60_000);
  report('photos.keep', new TypeError());
  expect(readLog().split('\n')).toEqual([
    '2026-03-02T08:00:00.000Z secrets.read: Error',
    '2026-03-02T08:01:00.000Z photos.keep: TypeError (2 times since 2026-03-02T08:00:00.000Z)',
  ]);
});

test('the log keeps its last 100 entries', () => {
  for (let number = 1; number <= 150; number++) report(`place ${number}`, new Error());
  expect([logEntries().length, logEntries()[0]?.place]).toEqual([100, 'place 51']);
});

test('a stored log is merged once, without its damaged entries', () => {
  report('sync', new Error());
  report('launch', new Error());
  const stored = [...JSON.parse(JSON.stringify(logEntries())), { place: 7 }];
  clearLog();
  jest.advanceTimersByTime(60_000);
  report('sync', new Error());

  [stored, stored, 'damaged'].forEach(restoreLog);
  expect(logEntries().map(({ place, count }) => [place, count])).toEqual([
    ['launch', 1],
    ['sync', 2],
  ]);
});

test('a listener that throws does not break the code that reports', () => {
  const stop = onReport(() => {
    throw new RangeError();
  });
  report('sync', new Error());
  stop();
  expect(logEntries().map(({ place }) => place)).toEqual(['sync', 'report.listener']);
});
