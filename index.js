import 'react-native-get-random-values';
import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { name } from './app.json';
import { App } from './src/App';
import { startStore } from './src/store/startStore';
import { device } from './src/utils/device';
import { background } from './src/utils/device/background';

// Android also loads this file with no screen, to run the background task on this same store.
const { store } = startStore(device, background);

AppRegistry.registerComponent(name, () => () => createElement(App, { device, store }));
