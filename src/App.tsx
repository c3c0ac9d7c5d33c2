import { StatusBar } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { Root } from './screens/Root';
import { DeviceContext } from './screens/shared/device';
import type { Store } from './store/makeStore';
import type { Device } from './utils/device/types';

/** The store is made outside React, since sending goes on while no screen is mounted. */
export function App({ device, store }: { device: Device; store: Store }) {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <StatusBar barStyle="light-content" />
      <DeviceContext value={device}>
        <Provider store={store}>
          <Root />
        </Provider>
      </DeviceContext>
    </SafeAreaProvider>
  );
}
