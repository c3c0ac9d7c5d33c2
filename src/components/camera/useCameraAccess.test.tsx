import { act, renderHook } from '@testing-library/react-native';
import { fakeAppState } from '../../../e2e/support/native/appState';
import { hardware, resetHardware } from '../../../e2e/support/native/camera';
import { useCameraAccess } from './useCameraAccess';

jest.mock(
  'react-native-nitro-modules',
  () => jest.requireActual('../../../e2e/support/native/camera').nitroModules,
);

const setAppState = fakeAppState();

beforeEach(resetHardware);

test('the first use asks, and never shows a refusal on the way to access', async () => {
  hardware.permission = 'not-determined';
  const seen = new Set<string>();
  await renderHook(() => seen.add(useCameraAccess()));
  expect([...seen]).toEqual(['asking', 'granted']);
  expect(hardware.prompts).toBe(1);
});

test('a permission already granted is not asked for again', async () => {
  const { result } = await renderHook(useCameraAccess);
  expect(result.current).toBe('granted');
  expect(hardware.prompts).toBe(0);
});

test('a first refusal on Android counts as denied and does not prompt in a loop', async () => {
  hardware.permission = hardware.answer = 'not-determined';
  const { result } = await renderHook(useCameraAccess);
  await act(() => setAppState('active'));
  expect(result.current).toBe('denied');
  expect(hardware.prompts).toBe(1);
});

test("a permission granted in the system's settings is noticed on return", async () => {
  hardware.permission = 'denied';
  const { result } = await renderHook(useCameraAccess);
  expect(result.current).toBe('denied');
  hardware.permission = 'authorized';
  await act(() => setAppState('active'));
  expect(result.current).toBe('granted');
});

test('a phone without a camera is unavailable, and is not asked', async () => {
  hardware.present = false;
  hardware.permission = 'not-determined';
  const { result } = await renderHook(useCameraAccess);
  expect(result.current).toBe('unavailable');
  expect(hardware.prompts).toBe(0);
});
