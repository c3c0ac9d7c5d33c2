import NetInfo from '@react-native-community/netinfo';
import { AppState, type AppStateStatus } from 'react-native';
import type { Signals } from './types';

// NetInfo would poll a Google host. Only our own requests can tell if the platform is reachable.
NetInfo.configure({ reachabilityShouldRun: () => false });

function onAppState(awaited: AppStateStatus, listener: () => void) {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === awaited) listener();
  });
  return () => subscription.remove();
}

export const signals: Signals = {
  onConnectivity(listener) {
    // An unknown state counts as online, so that it never holds the queue back.
    return NetInfo.addEventListener(({ isConnected }) => listener(isConnected ?? true));
  },

  onForeground: (listener) => onAppState('active', listener),
  onBackground: (listener) => onAppState('background', listener),
};
