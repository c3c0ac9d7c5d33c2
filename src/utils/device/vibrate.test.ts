import { Platform } from 'react-native';
import { buzzes, resetVibrator } from '../../../e2e/support/native/vibrator';
import { vibrate } from './vibrate';

jest.unmock('react-native/Libraries/Vibration/Vibration');
jest.mock('react-native/Libraries/Vibration/NativeVibration', () => ({
  __esModule: true,
  default: jest.requireActual('../../../e2e/support/native/vibrator').nativeModule,
}));

const ONCE = [80];
const TWICE = [80, 120, 80];
const THRICE = [300, 120, 300, 120, 300];

function felt() {
  jest.runAllTimers();
  return buzzes.map(({ from, to }) => `${from}-${to}`).join(' ');
}

beforeEach(() => {
  jest.useFakeTimers({ now: 0 });
  resetVibrator();
});

test.each([
  ['android', ONCE, '0-80'],
  ['android', TWICE, '0-80 200-280'],
  ['android', THRICE, '0-300 420-720 840-1140'],
  ['ios', ONCE, '0-400'],
  ['ios', TWICE, '0-400 520-920'],
  ['ios', THRICE, '0-400 520-920 1040-1440'],
] as const)('on %s, %j starts at once and keeps its rests', (os, pattern, expected) => {
  jest.replaceProperty(Platform, 'OS', os);
  vibrate(pattern);
  expect(felt()).toBe(expected);
});

test.each([
  ['android', '0-300 410-490 610-690'],
  ['ios', '0-400 410-810 930-1330'],
] as const)('on %s, a new pattern replaces one that is playing', (os, expected) => {
  jest.replaceProperty(Platform, 'OS', os);
  vibrate(THRICE);
  jest.advanceTimersByTime(410);
  vibrate(TWICE);
  expect(felt()).toBe(expected);
});
