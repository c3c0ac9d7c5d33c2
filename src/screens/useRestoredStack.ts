import type { InitialState, NavigationContainerRef } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { keepPlace } from '../store/commands/draft';
import { useAppStore } from '../store/hooks';
import { draftRestored } from '../store/slices/draft';
import { useDevice } from './shared/device';
import type { Routes } from './shared/navigation';

/** The screens to open on after a kill: those up to a form, or a card left for another app. */
export function useRestoredStack(container: NavigationContainerRef<Routes>) {
  const store = useAppStore();
  const { signals } = useDevice();
  const [initialState] = useState((): InitialState | undefined => {
    const routes = store.getState().draft.current?.screens;
    return routes && { routes };
  });

  useEffect(() => {
    store.dispatch(draftRestored());
    return signals.onBackground(() => {
      const stack = container.getRootState()?.routes ?? [];
      if (stack.at(-1)?.name === 'Shipment') store.dispatch(keepPlace(stack));
    });
  }, [container, signals, store]);

  return initialState;
}
