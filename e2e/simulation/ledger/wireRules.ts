import type { Write } from '../world/gateway';
import { insist } from './violation';

const WAREHOUSE_ROUTE = /^POST \/shipments$|^\w+ \/(warehouse|intake-batches)/;
const LOOKUP = /^GET \/shipments\/[^/]+$/;

/** The demo accounts are named for their role. */
export function checkRole(sender: string, route: string) {
  insist(
    LOOKUP.test(route) || sender.startsWith('operator') === WAREHOUSE_ROUTE.test(route),
    () => `${route} was sent with ${sender}'s token`,
  );
}

/** A key carries one payload, however often it is sent. */
export class Payloads {
  private readonly byKey = new Map<string, string>();

  /** Says whether the key is new. */
  enter({ key, method, path, content }: Write): boolean {
    const payload = `${method} ${path} ${content}`;
    const earlier = this.byKey.get(key);
    insist(
      earlier === undefined || earlier === payload,
      () => `key ${key} carried two payloads:\n  ${earlier}\n  ${payload}`,
    );
    this.byKey.set(key, payload);
    return earlier === undefined;
  }
}
