import 'react-native-get-random-values';
import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { name } from './app.json';
import { App } from './src/App';
import { startStore } from './src/store/startStore';
import { device } from './src/utils/device';

const { store } = startStore(device);

AppRegistry.registerComponent(name, () => () => createElement(App, { device, store }));
