import { setTimeout as sleep } from 'node:timers/promises';
import type { HttpBindings } from '@hono/node-server';
import type { Context, MiddlewareHandler } from 'hono';
import type { ContentfulStatusCode } from 'hono/utils/http-status';
import * as z from 'zod';
import { endpoints, type Endpoint } from '../../src/utils/api/endpoints';
import type { Shipment } from '../../src/utils/domain/model';
import { authenticate } from '../platform/auth';
import { Refusal } from '../platform/refusal';
import { companyShipment, findShipment } from '../platform/shipments';
import type { Platform } from '../platform/state';
import { checked, parseJson } from './input';

const delay = z.coerce.number().int().min(0).max(300_000);
const status = z.coerce.number().int().min(400).max(599);

const forcing = z.object({ 'x-delay-ms': delay.optional(), 'x-force-status': status.optional() });

export const armedFault = z.object({
  /** Applies to requests whose path, after `/api`, starts with this. */
  path: z.string().default('/'),
  times: z.int().min(1).default(1),
  delayMs: delay.optional(),
  status: status.optional(),
  /** `drop` applies the request and then hangs up. `html` answers with a page, under `status`. */
  reply: z.enum(['drop', 'html']).optional(),
  /** Seconds, for the `Retry-After` header. */
  retryAfter: z.int().min(0).optional(),
});

export type ArmedFault = z.output<typeof armedFault>;

const LOGIN_PAGE = '<!doctype html><h1>Sign in to this network</h1>';

const FORCED_CODES: Record<number, string> = {
  401: 'unauthorised',
  403: 'account_disabled',
  404: 'not_found',
  413: 'too_large',
  422: 'invalid',
};

/** The conflict that the route could really answer with, and its shipment where it carries one. */
async function forcedConflict(platform: Platform, c: Context, message: string) {
  const { recordOutcome, receive, createShipment, listBatches } = endpoints;
  const posts = ({ path }: Endpoint) => c.req.method === 'POST' && c.req.path === `/api${path}`;
  const user = () => authenticate(platform, c.req.header('Authorization'));
  const body = async () => parseJson(await c.req.text());
  const conflict = (code: string, shipment?: Shipment) => new Refusal(409, code, message, shipment);

  if (posts(recordOutcome)) {
    const courier = user();
    const { shipmentId } = checked(recordOutcome.body.pick({ shipmentId: true }), await body());
    return conflict('reassigned', companyShipment(platform, courier, shipmentId));
  }
  if (posts(receive)) {
    const { companyId } = user();
    const { trackingNumber } = checked(receive.body, await body());
    return conflict('not_receivable', findShipment(platform, companyId, trackingNumber));
  }
  if (posts(createShipment)) return conflict('duplicate');
  return conflict(c.req.path.startsWith(`/api${listBatches.path}`) ? 'conflict' : 'totals_changed');
}

async function forcedRefusal(platform: Platform, c: Context, forced: number) {
  const message = `Forced ${forced}.`;
  if (forced === 409) return forcedConflict(platform, c, message);
  return new Refusal(forced, FORCED_CODES[forced] ?? 'unavailable', message);
}

/** Delays and spoils requests, as their headers ask or as the office has armed. */
export const faults =
  (platform: Platform, armed: ArmedFault[]): MiddlewareHandler<{ Bindings: HttpBindings }> =>
  async (c, next) => {
    const headers = checked(forcing, c.req.header());
    const fault = armed.find(
      ({ path, times }) => times > 0 && c.req.path.startsWith(`/api${path}`),
    );
    if (fault) fault.times -= 1;

    const delayMs = headers['x-delay-ms'] ?? fault?.delayMs;
    const forced = headers['x-force-status'] ?? fault?.status;
    if (delayMs) await sleep(delayMs, undefined, { ref: false });
    if (fault?.retryAfter !== undefined) c.header('Retry-After', String(fault.retryAfter));
    if (fault?.reply === 'html') return c.html(LOGIN_PAGE, (forced ?? 200) as ContentfulStatusCode);
    if (forced) throw await forcedRefusal(platform, c, forced);
    await next();
    if (fault?.reply === 'drop') c.env.outgoing.destroy();
  };
