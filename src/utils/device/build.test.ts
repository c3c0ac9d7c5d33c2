import type * as Build from './build';

interface Settings {
  debug: boolean;
  url?: string;
  os?: 'android' | 'ios';
  emulator?: boolean;
}

function apiUrlOf({ debug, url, os = 'android', emulator = false }: Settings) {
  jest.resetModules();
  jest.doMock('react-native', () => ({ Platform: { OS: os } }));
  jest.doMock('react-native-device-info', () => ({
    getVersion: () => '0.1.0',
    isEmulatorSync: () => emulator,
  }));
  jest.replaceProperty(process, 'env', { ...process.env, API_URL: url });
  Object.assign(globalThis, { __DEV__: debug });
  return jest.requireActual<typeof Build>('./build').apiUrl;
}

test('a release uses its https address, without a trailing slash', () => {
  expect(apiUrlOf({ debug: false, url: 'https://api.test/v1/' })).toBe('https://api.test/v1');
});

test('a release refuses http', () => {
  expect(apiUrlOf({ debug: false, url: 'http://api.test/v1' })).toBeNull();
});

test.each([undefined, '', 'https://', 'api.test'])('a release given %p has no address', (url) => {
  expect(apiUrlOf({ debug: false, url })).toBeNull();
});

test.each([
  ['the Android emulator', 'android', true, 'http://10.0.2.2:4000/api'],
  ['an Android phone on USB', 'android', false, 'http://localhost:4000/api'],
  ['the iOS simulator', 'ios', true, 'http://localhost:4000/api'],
] as const)('a debug build on %s finds the stand-in', (_name, os, emulator, expected) => {
  expect(apiUrlOf({ debug: true, os, emulator })).toBe(expected);
});

test('a debug build takes any address that it is given', () => {
  expect(apiUrlOf({ debug: true, url: 'http://api.test/v1' })).toBe('http://api.test/v1');
});
