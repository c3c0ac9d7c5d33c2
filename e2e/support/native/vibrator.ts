/** The native module beneath React Native's Vibration, whose own JavaScript runs for real. */
import { Platform } from 'react-native';

const IOS_BUZZ_MS = 400;

/** What the hand feels, past and planned, in the clock's milliseconds. */
export let buzzes: { from: number; to: number }[] = [];

export function resetVibrator() {
  buzzes = [];
}

/** Android stops what is playing. iOS finishes its buzz, and one that overlaps merges with it. */
function play(pattern: number[]) {
  const now = Date.now();
  if (Platform.OS === 'android')
    buzzes = buzzes
      .filter(({ from }) => from < now)
      .map(({ from, to }) => ({ from, to: Math.min(to, now) }));

  let time = now;
  pattern.forEach((length, index) => {
    const last = buzzes.at(-1);
    const isBuzz = index % 2 === 1;
    if (isBuzz && last && last.to >= time) last.to = time + length;
    else if (isBuzz) buzzes.push({ from: time, to: time + length });
    time += length;
  });
}

export const nativeModule = {
  vibrate: (length: number) => play([0, Platform.OS === 'ios' ? IOS_BUZZ_MS : length]),
  vibrateByPattern(pattern: number[]) {
    if (Platform.OS === 'ios') throw new Error('It does not have an iOS implementation');
    play(pattern);
  },
};
