import { Platform, Vibration } from 'react-native';
import { clock } from './clock';
import type { Device, Unsubscribe } from './types';

const IOS_BUZZ_MS = 400;

let cancelNextBuzz: Unsubscribe | undefined;

// iOS has one buzz, of a fixed length. React Native can time a row of them, but after `cancel`
// the old row's timer takes the new one over.
function buzzOnIos([, rest, ...remaining]: readonly number[]) {
  cancelNextBuzz?.();
  Vibration.vibrate();
  if (rest !== undefined && remaining.length > 0)
    cancelNextBuzz = clock.after(IOS_BUZZ_MS + rest, () => buzzOnIos(remaining));
}

export const vibrate: Device['vibrate'] = (pattern) =>
  // Android's pattern starts with a wait.
  Platform.OS === 'ios' ? buzzOnIos(pattern) : Vibration.vibrate([0, ...pattern]);
