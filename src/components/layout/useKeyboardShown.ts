import { useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';

function subscribe(onChange: () => void) {
  const listeners = [
    Keyboard.addListener('keyboardDidShow', onChange),
    Keyboard.addListener('keyboardDidHide', onChange),
  ];
  return () => listeners.forEach((listener) => listener.remove());
}

/** An iPhone also reports a keyboard, of little or no height, for a field that raises none. */
const LEAST_HEIGHT = 80;

const isShown = () => Keyboard.isVisible() && (Keyboard.metrics()?.height ?? 0) > LEAST_HEIGHT;

export const useKeyboardShown = () => useSyncExternalStore(subscribe, isShown);
