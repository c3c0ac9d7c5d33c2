import { useCallback, useSyncExternalStore } from 'react';
import { useAppStore } from '../../store/hooks';
import type { State } from '../../store/makeStore';
import { afterPaint } from '../../utils/device/afterPaint';
import { useAppNavigation } from './navigation';

/**
 * Rests while its screen lies under another, where it would only slow down each scan. The selector
 * must give the same value for the same state.
 */
export function useSelectorInFront<T>(selector: (state: State) => T): T {
  const store = useAppStore();
  const navigation = useAppNavigation();
  const subscribe = useCallback(
    (onChange: () => void) => {
      const stops = [
        store.subscribe(() => navigation.isFocused() && onChange()),
        navigation.addListener('focus', () => afterPaint(onChange)),
      ];
      return () => stops.forEach((stop) => stop());
    },
    [navigation, store],
  );
  return useSyncExternalStore(subscribe, () => selector(store.getState()));
}
