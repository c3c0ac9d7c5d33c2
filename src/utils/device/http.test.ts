import { DeviceEventEmitter } from 'react-native';
import { createApi } from '../api/client';
import { endpoints } from '../api/endpoints';
import { clock } from './clock';
import { http } from './http';
import type { Transfer } from './types';

// React Native's own XMLHttpRequest and its Android wrapper run here. Only the native module is
// a fake, and it sends its events as NetworkingModule.kt does.
const mockNative = { sendRequest: jest.fn(), abortRequest: jest.fn() };
jest.mock('react-native/Libraries/Network/NativeNetworkingAndroid', () => ({
  __esModule: true,
  default: { ...mockNative, addListener: jest.fn(), removeListeners: jest.fn() },
}));
jest.mock('react-native/Libraries/Network/RCTNetworking', () =>
  jest.requireActual('react-native/Libraries/Network/RCTNetworking.android.js'),
);
jest.mock('react-native/Libraries/Blob/BlobManager', () => ({ default: { isAvailable: false } }));

beforeAll(() => {
  const real = (name: string) =>
    jest.requireActual(`react-native/Libraries/Network/${name}`).default;
  Object.assign(globalThis, { XMLHttpRequest: real('XMLHttpRequest'), FormData: real('FormData') });
});

// No timer ever fires unless a test says so, as on a locked Android phone.
beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});
afterEach(() => jest.useRealTimers());

const requestId = (): number => mockNative.sendRequest.mock.lastCall[2];
const emit = (event: string, ...values: unknown[]) =>
  DeviceEventEmitter.emit(event, [requestId(), ...values]);
const native = {
  sent: (bytes: number, total: number) => emit('didSendNetworkData', bytes, total),
  headers: (status: number, headers = {}) => emit('didReceiveNetworkResponse', status, headers, ''),
  // Android reads its byte count once, before the first part, and has none for gzip.
  part: (text: string) => emit('didReceiveNetworkIncrementalData', text, -1, -1),
  end: (error: string | null = null, timedOut = false) =>
    emit('didCompleteNetworkResponse', error, timedOut),
};

function start(body?: string | FormData, controller = new AbortController()) {
  const transfers: Transfer[] = [];
  const response = http('https://platform.example/api/media', {
    method: 'POST',
    headers: { Authorization: 'Bearer t' },
    body,
    signal: controller.signal,
    onProgress: (transfer) => transfers.push(transfer),
  });
  return { response, transfers, controller };
}

const api = () => createApi({ apiUrl: 'https://platform.example/api', fetch: http, clock }, 't');

test('gives the whole answer without a timer, and counts its parts as they come', async () => {
  const { response, transfers } = start('{}');
  native.headers(201, { ETag: '"1"', 'content-length': '18' });
  native.part('{"city":"Nik');
  native.part('šić"}');
  native.end();

  const { status, headers, text } = await response;
  expect([status, headers.get('etag'), headers.get('Link'), await text()]).toEqual([
    201,
    '"1"',
    null,
    '{"city":"Nikšić"}',
  ]);
  expect(transfers).toEqual([0, 12, 17].map((bytes) => ({ direction: 'down', bytes, total: 18 })));
  expect(jest.getTimerCount()).toBe(0);
  expect(DeviceEventEmitter.listenerCount('didCompleteNetworkResponse')).toBe(0);
});

test('hands a photo to the system as a file, and tells how much of it has gone', async () => {
  const form = new FormData();
  const file = { uri: 'file:///photos/1.jpg', name: '1.jpg', type: 'image/jpeg' };
  form.append('file', file as never);
  const { response, transfers } = start(form);
  native.sent(100, 400);
  native.sent(400, 400);

  expect(mockNative.sendRequest.mock.lastCall).toEqual([
    'POST',
    'https://platform.example/api/media',
    expect.any(Number),
    [['authorization', 'Bearer t']],
    { formData: [expect.objectContaining({ ...file, fieldName: 'file' })] },
    'text',
    true,
    0,
    true,
  ]);
  expect(transfers).toEqual([100, 400].map((bytes) => ({ direction: 'up', bytes, total: 400 })));
  native.headers(204);
  native.end();
  expect(await (await response).text()).toBe('');
});

test.each([
  ['unexpected end of stream', false],
  ['timeout', true],
])('fails with "%s" instead of giving half an answer', async (message, timedOut) => {
  const { response } = start();
  native.headers(200);
  native.part('[]');
  native.end(message, timedOut);
  await expect(response).rejects.toThrow(message);
});

test('cancels the native request on an abort', async () => {
  const { response, controller } = start();
  controller.abort();
  await expect(response).rejects.toThrow('aborted');
  expect(mockNative.abortRequest.mock.calls).toEqual([[requestId()]]);
});

test('sends nothing once aborted', async () => {
  const controller = new AbortController();
  controller.abort();
  await expect(start('{}', controller).response).rejects.toThrow('aborted');
  expect(mockNative.sendRequest).not.toHaveBeenCalled();
});

describe('under the client', () => {
  test('loads an answer for as long as its parts keep coming', async () => {
    const reply = api()(endpoints.listPayouts);
    native.headers(200);
    for (const part of ['[{"id"', ':1,', '"amount"', ':10}]']) {
      jest.advanceTimersByTime(14_000);
      native.part(part);
    }
    native.end();
    expect(await reply).toMatchObject({ ok: true, data: [{ id: '1', amount: 1000 }] });
    expect(jest.getTimerCount()).toBe(0);
  });

  test.each([
    ['states its length', () => native.headers(200, { 'Content-Length': '150000000' })],
    [
      'grows past the limit',
      () => {
        native.headers(200);
        for (let part = 0; part < 21; part++) native.part(' '.repeat(1_000_000));
      },
    ],
  ])('stops a huge answer as soon as it %s', async (_, arrive) => {
    const reply = api()(endpoints.listShipments);
    arrive();
    expect(await reply).toEqual({ ok: false, failure: { type: 'transient', fault: 'tooLarge' } });
    expect(mockNative.abortRequest).toHaveBeenCalledTimes(1);
  });
});
