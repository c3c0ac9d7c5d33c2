import { AppRegistry, AppState } from 'react-native';
import NativeBackgroundSync from './NativeBackgroundSync';
import type { Background } from './types';

/** SyncWorker.kt starts the task by this name. */
const TASK = 'sync';

function nativeModule() {
  if (!NativeBackgroundSync) throw new Error('BackgroundSync is not in this build');
  return NativeBackgroundSync;
}

export const background: Background = {
  begin: async () => nativeModule().begin(),
  end: async () => nativeModule().end(),
  onRun: (task) =>
    AppRegistry.registerHeadlessTask(
      TASK,
      () => () => task({ isInFront: AppState.currentState === 'active' }),
    ),
};
