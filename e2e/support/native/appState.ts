import { AppState, type AppStateStatus } from 'react-native';

/** Gives React Native's inert AppState mock a state. Returns the way to change it. */
export function fakeAppState() {
  const listeners = new Set<(state: AppStateStatus) => void>();
  Object.assign(AppState, {
    currentState: 'active',
    addEventListener(_event: 'change', listener: (state: AppStateStatus) => void) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  });
  return (currentState: AppStateStatus) => {
    Object.assign(AppState, { currentState });
    listeners.forEach((listener) => listener(currentState));
  };
}
