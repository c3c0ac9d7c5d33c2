import { createApp } from '../../../server/app';
import type { Platform } from '../../../server/platform/state';
import type { Fetch } from '../../../src/utils/device/types';
import type { Faults } from './faults';
import type { Moment } from './phone';
import type { World } from './world';

export type Sent = Parameters<Fetch>[1];

/** A request that carries an idempotency key. */
export interface Write {
  key: string;
  method: string;
  path: string;
  /** Whose token it carries. */
  sender: string | undefined;
  /** The JSON text, or the capture that an upload holds. */
  content: string;
  headers: Sent['headers'];
  leftAt: Moment;
}

export interface Wiretap {
  /** Any request that carries a token, reads included. */
  requested(sender: string, route: string): void;
  sent(write: Write): void;
  /** The platform accepted it for the first time. */
  applied(write: Write): void;
  refused(write: Write, status: number, code?: string): void;
}

export interface Answer {
  status: number;
  headers: Headers;
  text: string;
}

export const jsonError = (status: number, code: string, headers = {}): Answer => ({
  status,
  headers: new Headers({ 'Content-Type': 'application/json', ...headers }),
  text: JSON.stringify({ code, message: 'Injected.' }),
});

export const codeOf = ({ status, text }: Answer) =>
  status >= 400 ? /"code":"(\w+)"/.exec(text)?.[1] : undefined;

const REFUSALS = [jsonError(422, 'invalid'), jsonError(403, 'forbidden')] as const;
const NOT_FOUND = jsonError(404, 'not_found');
const TOTALS_CHANGED = jsonError(409, 'totals_changed');

/** The platform's front door: the real stand-in, with tokens that expire and made-up refusals. */
export class Gateway {
  private readonly standIn;
  /** Also of tokens that have expired since. */
  private readonly tokenOwners = new Map<string, string>();
  private readonly appliedKeys = new Set<string>();
  private readonly refusedKeys = new Map<string, Answer>();

  constructor(
    private readonly world: World,
    private readonly faults: Faults,
    private readonly platform: Platform,
    readonly wiretap: Wiretap,
  ) {
    this.standIn = createApp(platform);
  }

  senderOf({ headers }: Sent) {
    return this.tokenOwners.get(headers.Authorization ?? '');
  }

  async answer(url: string, sent: Sent, write?: Write): Promise<Answer> {
    if (this.faults.strikes('expiredToken')) {
      this.platform.tokens.clear();
      this.world.note('all tokens expire');
    }
    const answer = (write && this.refusalOf(write)) ?? (await this.askStandIn(url, sent));
    if (!write || answer.status === 401) return answer;

    if (answer.status >= 300) this.wiretap.refused(write, answer.status, codeOf(answer));
    else if (!this.appliedKeys.has(write.key)) {
      this.appliedKeys.add(write.key);
      this.wiretap.applied(write);
    }
    return answer;
  }

  /** As the contract has it: never for a write that was applied, and the same for every repeat. */
  private refusalOf({ key, method, path }: Write): Answer | undefined {
    if (this.appliedKeys.has(key)) return undefined;
    const isSettlement = path === '/settlements';
    if (
      !this.refusedKeys.has(key) &&
      this.faults.strikes(isSettlement ? 'refusedSettlement' : 'refusal')
    ) {
      const { random } = this.world;
      const conflicts = isSettlement && random.chance(0.5);
      // To an edit, a deletion or a reopening, a 404 would be the lie that there is no such record.
      const isNew = method === 'POST' && path !== '/reopenings';
      const refusal = isNew && random.chance(0.3) ? NOT_FOUND : random.oneOf(REFUSALS);
      this.refusedKeys.set(key, conflicts ? TOTALS_CHANGED : refusal);
    }
    return this.refusedKeys.get(key);
  }

  private async askStandIn(url: string, { method, headers, body }: Sent): Promise<Answer> {
    const length = typeof body === 'string' && { 'Content-Length': `${Buffer.byteLength(body)}` };
    const response = await this.standIn.fetch(
      new Request(url, { method, headers: { ...headers, ...length }, body }),
    );
    for (const [token, { user }] of this.platform.tokens) {
      this.tokenOwners.set(`Bearer ${token}`, user.id);
    }
    return { status: response.status, headers: response.headers, text: await response.text() };
  }
}
