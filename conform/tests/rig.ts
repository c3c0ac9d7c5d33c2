import { randomUUID } from 'node:crypto';
import { Hono } from 'hono';
import { createApp } from '../../server/app';
import { demoPlatform } from '../../server/demo/companies';
import { listenWith } from '../../server/listen';
import type { Mode, Platform } from '../../server/platform/state';
import { conform } from '../run';
import type { Environment } from '../settings';

type Json = Record<string, unknown>;

export interface Exchange {
  /** Such as `GET /shipments`. */
  route: string;
  body: Json;
  headers: Headers;
  platform: Platform;
  /** The stand-in's answer, to this request or to one with another body. */
  pass(body?: Json): Promise<Response>;
}

/** Answers in the stand-in's place, or leaves the request to it. */
export type Defect = (
  exchange: Exchange,
) => Response | Promise<Response | undefined> | undefined | false;

const running: { close(): Promise<void> }[] = [];
export const stopAll = () => Promise.all(running.splice(0).map((server) => server.close()));

/** A stand-in on loopback, behind the defect. */
export async function platformWith(mode: Mode, defect?: Defect) {
  const platform = demoPlatform({ now: () => Date.now(), newId: randomUUID }, { mode });
  const standIn = createApp(platform);
  const routes: string[] = [];
  const front = new Hono().all('*', async ({ req }) => {
    const { url, method } = req;
    const headers = new Headers(req.header());
    if (defect) headers.delete('Accept-Encoding');
    const bytes = method === 'GET' ? undefined : await req.arrayBuffer();
    const isJson = headers.get('Content-Type') === 'application/json';
    const body = isJson ? JSON.parse(new TextDecoder().decode(bytes)) : {};
    const pass = async (other?: Json) =>
      standIn.fetch(
        new Request(url, { method, headers, body: other ? JSON.stringify(other) : bytes }),
      );
    const route = `${method} ${req.path.replace('/api', '')}`;
    routes.push(route);
    return (await defect?.({ route, body, headers, platform, pass })) || pass();
  });
  const server = await listenWith(front);
  running.push(server);
  return { platform, routes, url: `${server.url}/api` };
}

export async function run(args: string[], environment: Environment = {}) {
  const lines: string[] = [];
  const code = await conform(args, environment, (line) => lines.push(line));
  const text = lines.join('\n');
  const section = (heading: string) =>
    text.split('\n\n').find((part) => part.startsWith(heading)) ?? '';
  const titles = (heading: string) => section(heading).match(/(?<=^ {2}- ).*/gm) ?? [];
  return { code, text, section, titles };
}
