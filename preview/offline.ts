import type { Plugin } from 'vite';
import { OFFLINE_PAGE, PANEL_PATH } from '../server/demo/protocol';

// A phone has its app installed. This service worker gives the preview the same: it opens offline.
// It asks the network first, so a new build is never hidden by an old one.
const worker = (files: string[]) => `
const FILES = ${JSON.stringify(files)};
const PAGES = ['/', '${PANEL_PATH}'];
addEventListener('install', (event) => {
  skipWaiting();
  event.waitUntil(caches.delete('uruceno.app').then(() => caches.open('uruceno.app')).then((cache) => cache.addAll(FILES)));
});
addEventListener('activate', (event) => event.waitUntil(clients.claim()));
addEventListener('fetch', (event) => {
  const { pathname } = new URL(event.request.url);
  const file = PAGES.includes(pathname) ? '${OFFLINE_PAGE}' : pathname;
  if (FILES.includes(file)) event.respondWith(fetch(event.request).catch(() => caches.match(file)));
});
`;

export const offline = (): Plugin => ({
  name: 'offline',
  generateBundle(_, bundle) {
    const files = [OFFLINE_PAGE, ...Object.keys(bundle).map((name) => `/${name}`)];
    this.emitFile({ type: 'asset', fileName: 'offline.js', source: worker(files) });
  },
});
