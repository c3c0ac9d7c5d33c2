import { createHash } from 'node:crypto';
import { Hono, type Context } from 'hono';
import { endpoints, SCAN_AGE_HEADER, type Endpoint } from '../../src/utils/api/endpoints';
import { authenticate, requireRole, signIn } from '../platform/auth';
import { asRead } from '../platform/backup';
import { ownPhoto } from '../platform/photos';
import { invalid } from '../platform/refusal';
import type { Photo, Platform } from '../platform/state';
import { rolesFor } from '../roles';
import { full, type Call, type Dialect, type Route } from './full';
import { checked, parseJson } from './input';
import { plain } from './plain';

export const dialectOf = ({ mode }: Platform): Dialect => (mode === 'plain' ? plain : full);

const tagOf = (text: string) =>
  `"${createHash('sha1').update(text).digest('base64url').slice(0, 12)}"`;

function sendJson(c: Context, text: string) {
  if (!text) return c.body(null, 204);
  // The length lets compression pass over an answer that is too short to gain.
  const length = String(Buffer.byteLength(text));
  return c.body(text, 200, { 'Content-Type': 'application/json', 'Content-Length': length });
}

export const sendPhoto = (c: Context, { bytes }: Photo) =>
  c.body(bytes, 200, { 'Content-Type': 'image/jpeg' });

async function readFile(c: Context) {
  const form = await c.req.formData().catch(() => undefined);
  const part = form?.get('file');
  return part && typeof part !== 'string' ? new Uint8Array(await part.arrayBuffer()) : undefined;
}

/** The routes that the real platform has to offer. */
export function apiRoutes(platform: Platform) {
  const api = new Hono();

  async function serve(c: Context, route: Route, endpoint: Endpoint) {
    const user = authenticate(platform, c.req.header('Authorization'));
    const text = endpoint.body ? await c.req.text() : '';
    const file = route === 'uploadPhoto' ? await readFile(c) : undefined;

    // Nothing below awaits, so two requests with one key cannot both be the first.
    const dialect = dialectOf(platform);
    const isWrite = endpoint.method !== 'get';
    const key = isWrite && dialect.keyOf(endpoint, c.req.header('Idempotency-Key'), text);
    const scope = JSON.stringify([user.id, c.req.method, c.req.path, key]);
    const firstAnswer = platform.answers.get(scope);
    if (firstAnswer !== undefined) return sendJson(c, firstAnswer);

    requireRole(user, rolesFor(endpoint));
    if (endpoint.query) checked(endpoint.query, c.req.query());
    const body = endpoint.body && checked(endpoint.body, dialect.read(route, text));
    if (isWrite && !key && dialect.needsKey) {
      throw invalid('Idempotency-Key', 'Every write needs this header');
    }

    const param = (name: string) => c.req.param(name) ?? c.req.query(name) ?? '';
    const handle = dialect.handlers[route] as (platform: Platform, call: Call) => unknown;
    const call = {
      user,
      body,
      param,
      file,
      url: c.req.url,
      scanAge: c.req.header(SCAN_AGE_HEADER),
    };
    const answer = dialect.write(
      endpoint.answer,
      handle(isWrite ? platform : asRead(platform), call),
    );
    if (key) platform.answers.set(scope, answer);
    // Hashed here, since Hono's own hashing waits on a thread, which a simulation cannot replay.
    if (!isWrite && dialect.savesData) c.header('ETag', tagOf(answer));
    return sendJson(c, answer);
  }

  api.post(endpoints.signIn.path, async (c) =>
    c.json(signIn(platform, checked(endpoints.signIn.body, parseJson(await c.req.text())))),
  );
  for (const route of Object.keys(full.handlers) as Route[]) {
    const { method, path } = endpoints[route];
    api.on(method, path.replace(/\{(\w+)\}/g, ':$1'), (c) => serve(c, route, endpoints[route]));
  }
  api.get('/media/:id', (c) => {
    const user = authenticate(platform, c.req.header('Authorization'));
    requireRole(user, rolesFor(endpoints.uploadPhoto));
    return sendPhoto(c, ownPhoto(asRead(platform), user, c.req.param('id')));
  });
  return api;
}
