import iconFont from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf?url';
import { createElement } from 'react';
import { createRoot } from 'react-dom/client';
import { App } from '../src/App';
import { startStore } from '../src/store/startStore';
import { device } from '../src/utils/device';

const icons = new FontFace('MaterialDesignIcons', `url(${iconFont})`);
document.fonts.add(icons);
void icons.load();

const { store, stop } = startStore(device);
const root = createRoot(document.getElementById('root') as HTMLElement);
root.render(createElement(App, { device, store }));

// A phone runs one copy of an app. Two tabs would number their actions alike, so the newest wins.
const tabs = new BroadcastChannel('uruceno');
tabs.postMessage('opened');
tabs.onmessage = () => {
  stop();
  root.render(createElement('p', null, 'Uručeno is open in another tab. Reload to use it here.'));
};

// Absent on a plain HTTP address other than this computer's own.
void navigator.serviceWorker?.register('/offline.js');
