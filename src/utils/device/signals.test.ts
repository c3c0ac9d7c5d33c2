import { DeviceEventEmitter } from 'react-native';
import { fakeAppState } from '../../../e2e/support/native/appState';
import { signals } from './signals';

jest.mock('@react-native-community/netinfo/lib/commonjs/internal/nativeModule', () => ({
  configure() {},
  addListener() {},
  removeListeners() {},
  getCurrentState: async () => ({ type: 'cellular', isConnected: true }),
}));

const report = (isConnected: boolean | null) =>
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', { type: 'cellular', isConnected });

test('connectivity is reported at once and on each change, and no host is probed', async () => {
  const fetch = jest.spyOn(globalThis, 'fetch').mockReturnValue(new Promise(() => {}));
  const listener = jest.fn();
  const unsubscribe = signals.onConnectivity(listener);
  await new Promise(setImmediate);
  expect(listener).toHaveBeenLastCalledWith(true);
  report(false);
  expect(listener).toHaveBeenLastCalledWith(false);
  report(null);
  expect(listener).toHaveBeenLastCalledWith(true);
  unsubscribe();
  report(false);
  expect(listener).toHaveBeenLastCalledWith(true);
  expect(fetch).not.toHaveBeenCalled();
});

test('only a return to the front is reported as the foreground', () => {
  const setAppState = fakeAppState();
  const listener = jest.fn();
  const unsubscribe = signals.onForeground(listener);
  setAppState('background');
  setAppState('active');
  unsubscribe();
  setAppState('active');
  expect(listener).toHaveBeenCalledTimes(1);
});

test('a glance at the notifications is not reported as leaving the app', () => {
  const setAppState = fakeAppState();
  const listener = jest.fn();
  signals.onBackground(listener);
  setAppState('inactive');
  expect(listener).not.toHaveBeenCalled();
  setAppState('background');
  expect(listener).toHaveBeenCalledTimes(1);
});
