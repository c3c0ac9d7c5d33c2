import { Vibration } from 'react-native';
import type * as native from './vibrate';

export const vibrate: typeof native.vibrate = (pattern) => Vibration.vibrate([...pattern]);
