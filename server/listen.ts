import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { getRequestListener } from '@hono/node-server';
import { serveStatic } from '@hono/node-server/serve-static';
import type { Env, Hono } from 'hono';
import { createApp } from './app';
import { demoPlatform } from './demo/companies';
import { createDemo } from './demo/site';
import type { Mode } from './platform/state';

interface Options {
  /** 0 takes any free port. */
  port?: number;
  host?: string;
  /** A folder to serve at `/`. */
  site?: string;
}

/** Serves the app, on loopback unless told otherwise. */
export async function listenWith<E extends Env>(
  app: Hono<E>,
  { port = 0, host = '127.0.0.1', site }: Options = {},
) {
  if (site) app.use(serveStatic({ root: site }));

  const server = createServer(
    // The clean-up hangs up on a client that is still sending, which then never reads its 413.
    getRequestListener(app.fetch, { overrideGlobalObjects: false, autoCleanupIncoming: false }),
  );
  await once(server.listen(port, host), 'listening');
  const name = host.includes(':') ? `[${host}]` : host;
  return {
    url: `http://${name}:${(server.address() as AddressInfo).port}`,
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}

/** Starts the stand-in with the demo companies. With a `site`, that is the demo and its panel. */
export async function listen({ mode, ...options }: Options & { mode?: Mode } = {}) {
  const platform = demoPlatform({ now: () => Date.now(), newId: randomUUID }, { mode });
  const { site, host } = options;
  const app = site ? createDemo(platform, site, host) : createApp(platform, host);
  return { platform, ...(await listenWith(app, options)) };
}

export type StandIn = Awaited<ReturnType<typeof listen>>;
