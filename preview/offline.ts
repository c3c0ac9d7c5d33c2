import type { Plugin } from 'vite';

// A phone has its app installed. This service worker gives the preview the same: it opens offline.
// It asks the network first, so a new build is never hidden by an old one.
const worker = (files: string[]) => `
const FILES = ${JSON.stringify(files)};
addEventListener('install', (event) => {
  skipWaiting();
  event.waitUntil(caches.delete('uruceno.app').then(() => caches.open('uruceno.app')).then((cache) => cache.addAll(FILES)));
});
addEventListener('activate', (event) => event.waitUntil(clients.claim()));
addEventListener('fetch', (event) => {
  const { pathname } = new URL(event.request.url);
  if (FILES.includes(pathname)) event.respondWith(fetch(event.request).catch(() => caches.match(pathname)));
});
`;

export const offline = (): Plugin => ({
  name: 'offline',
  generateBundle(_, bundle) {
    const files = ['/', ...Object.keys(bundle).map((name) => `/${name}`)];
    this.emitFile({ type: 'asset', fileName: 'offline.js', source: worker(files) });
  },
});
