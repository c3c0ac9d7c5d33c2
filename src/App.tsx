import { useEffect, useState } from 'react';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { Root } from './screens/Root';
import { DeviceContext } from './screens/shared/device';
import { launch } from './store/commands/launch';
import { makeStore } from './store/makeStore';
import type { Device } from './utils/device/types';

export function App({ device }: { device: Device }) {
  const [store] = useState(() => makeStore(device));
  useEffect(() => (device.apiUrl ? store.dispatch(launch()) : undefined), [device, store]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar barStyle="light-content" />
        <DeviceContext value={device}>
          <Provider store={store}>
            <Root />
          </Provider>
        </DeviceContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
