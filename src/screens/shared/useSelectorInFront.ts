import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useAppSelector, useAppStore } from '../../store/hooks';
import type { State } from '../../store/makeStore';

/** Rests while its screen lies under another, where it would only slow down each scan. */
export function useSelectorInFront<T>(selector: (state: State) => T): T {
  const isFocused = useIsFocused();
  const store = useAppStore();
  const [resting, setResting] = useState<{ value: T } | null>(null);
  if (isFocused !== (resting === null)) {
    setResting(isFocused ? null : { value: selector(store.getState()) });
  }
  return useAppSelector((state) => (resting ? resting.value : selector(state)));
}
