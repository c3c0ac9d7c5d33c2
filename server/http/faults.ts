import { setTimeout as sleep } from 'node:timers/promises';
import type { HttpBindings } from '@hono/node-server';
import type { Context, MiddlewareHandler } from 'hono';
import * as z from 'zod';
import { endpoints } from '../../src/utils/api/endpoints';
import { authenticate } from '../platform/auth';
import { Refusal } from '../platform/refusal';
import { companyShipment } from '../platform/shipments';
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
  /** `drop` applies the request and then hangs up. `html` answers as a Wi-Fi login page would. */
  reply: z.enum(['drop', 'html']).optional(),
});

export type ArmedFault = z.output<typeof armedFault>;

const FORCED_CODES: Record<number, string> = {
  401: 'unauthorised',
  403: 'account_disabled',
  404: 'not_found',
  409: 'totals_changed',
  413: 'too_large',
  422: 'invalid',
};

async function forcedRefusal(platform: Platform, c: Context, forced: number) {
  const message = `Forced ${forced}.`;
  if (forced !== 409 || !c.req.path.endsWith(endpoints.recordOutcome.path)) {
    return new Refusal(forced, FORCED_CODES[forced] ?? 'unavailable', message);
  }
  const user = authenticate(platform, c.req.header('Authorization'));
  const { shipmentId } = checked(endpoints.recordOutcome.body, parseJson(await c.req.text()));
  return new Refusal(409, 'reassigned', message, companyShipment(platform, user, shipmentId));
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
    if (forced) throw await forcedRefusal(platform, c, forced);
    if (fault?.reply === 'html') return c.html('<!doctype html><h1>Sign in to this network</h1>');
    await next();
    if (fault?.reply === 'drop') c.env.outgoing.destroy();
  };
