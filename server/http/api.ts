import { Hono, type Context } from 'hono';
import {
  endpoints,
  type AnswerOf,
  type BodyOf,
  type Endpoint,
} from '../../src/utils/api/endpoints';
import { encodeJson } from '../../src/utils/api/json';
import type { User } from '../../src/utils/domain/model';
import { authenticate, requireRole, signIn } from '../platform/auth';
import { closeBatch, openBatches } from '../platform/batches';
import { currentDay, openDay, ownDay, settle } from '../platform/days';
import { deleteExpense, saveExpense } from '../platform/expenses';
import { ownPhoto, storePhoto } from '../platform/photos';
import { invalid } from '../platform/refusal';
import { findShipment, recordOutcome, todaysShipments } from '../platform/shipments';
import type { Photo, Platform } from '../platform/state';
import { createShipment, receive } from '../platform/warehouse';
import { rolesFor } from '../roles';
import { checked, parseJson } from './input';

interface Call<E extends Endpoint> {
  user: User;
  body: BodyOf<E>;
  param(name: string): string;
  file?: Photo['bytes'];
  url: string;
}

const sendJson = (c: Context, text: string) =>
  c.body(text, 200, { 'Content-Type': 'application/json' });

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

  function serve<E extends Endpoint>(endpoint: E, handle: (call: Call<E>) => AnswerOf<E>) {
    api.on(endpoint.method, endpoint.path.replace(/\{(\w+)\}/g, ':$1'), async (c) => {
      const user = authenticate(platform, c.req.header('Authorization'));
      const text = endpoint.body ? await c.req.text() : '';
      const file = endpoint.path === endpoints.uploadPhoto.path ? await readFile(c) : undefined;

      // Nothing below awaits, so two requests with one key cannot both be the first.
      const isWrite = endpoint.method !== 'get';
      const key = c.req.header('Idempotency-Key');
      const scope = JSON.stringify([user.id, c.req.method, c.req.path, key]);
      const firstAnswer = platform.answers.get(scope);
      if (firstAnswer) return sendJson(c, firstAnswer);

      requireRole(user, rolesFor(endpoint));
      if (endpoint.query) checked(endpoint.query, c.req.query());
      const body = (endpoint.body && checked(endpoint.body, parseJson(text))) as BodyOf<E>;
      if (isWrite && !key) throw invalid('Idempotency-Key', 'Every write needs this header');

      const param = (name: string) => c.req.param(name) ?? c.req.query(name) ?? '';
      const result = handle({ user, body, param, file, url: c.req.url });
      const answer = encodeJson<E['answer']>(endpoint.answer, result);
      if (isWrite) platform.answers.set(scope, answer);
      return sendJson(c, answer);
    });
  }

  api.post(endpoints.signIn.path, async (c) =>
    c.json(signIn(platform, checked(endpoints.signIn.body, parseJson(await c.req.text())))),
  );
  serve(endpoints.listShipments, ({ user }) => todaysShipments(platform, user));
  serve(endpoints.findShipment, ({ user, param }) =>
    findShipment(platform, user.companyId, param('trackingNumber')),
  );
  serve(endpoints.currentDay, ({ user }) => currentDay(platform, user));
  serve(
    endpoints.listPayouts,
    ({ user, param }) => ownDay(platform, user, param('workDayId')).payouts,
  );
  serve(endpoints.openDay, ({ user, body }) => openDay(platform, user, body));
  serve(endpoints.recordOutcome, ({ user, body }) => recordOutcome(platform, user, body));
  serve(endpoints.addExpense, ({ user, body }) => saveExpense(platform, user, body));
  serve(endpoints.editExpense, ({ user, body, param }) => {
    if (body.id !== param('id')) throw invalid('id', 'Expected the id in the path');
    return saveExpense(platform, user, body);
  });
  serve(endpoints.deleteExpense, ({ user, param }) => deleteExpense(platform, user, param('id')));
  serve(endpoints.settle, ({ user, body }) => settle(platform, user, body));
  serve(endpoints.uploadPhoto, ({ user, file, url }) =>
    storePhoto(platform, user, new URL('media', url).href, file),
  );
  serve(endpoints.receive, ({ user, body }) => receive(platform, user, body.trackingNumber));
  serve(endpoints.createShipment, ({ user, body }) => createShipment(platform, user, body));
  serve(endpoints.listBatches, ({ user }) => openBatches(platform, user.companyId));
  serve(endpoints.closeBatch, ({ user, body, param }) =>
    closeBatch(platform, user, param('id'), body),
  );
  api.get('/media/:id', (c) => {
    const user = authenticate(platform, c.req.header('Authorization'));
    requireRole(user, rolesFor(endpoints.uploadPhoto));
    return sendPhoto(c, ownPhoto(platform, user, c.req.param('id')));
  });
  return api;
}
