import { createElement } from 'react';
import type { Root } from 'react-dom/client';
import { App } from '../src/App';
import { startStore } from '../src/store/startStore';
import type { Device } from '../src/utils/device/types';

/** `replaced` aborts once another tab has taken over. */
export function startApp(root: Root, device: Device) {
  const { store, stop } = startStore(device);
  root.render(createElement(App, { device, store }));

  // A phone runs one copy of an app. Two tabs would number their actions alike, so the newest wins.
  const takeover = new AbortController();
  const tabs = new BroadcastChannel('uruceno');
  tabs.postMessage('opened');
  tabs.onmessage = () => {
    stop();
    takeover.abort();
    root.render(createElement('p', null, 'Uručeno is open in another tab. Reload to use it here.'));
  };
  return { store, replaced: takeover.signal };
}
