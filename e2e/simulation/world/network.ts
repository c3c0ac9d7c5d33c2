import { createApp } from '../../../server/app';
import type { Platform } from '../../../server/platform/state';
import type { Fetch } from '../../../src/utils/device/types';
import type { Fate, Faults } from './faults';
import type { Process } from './process';
import { MINUTE, SECOND, type World } from './world';

/** Never resolved: requests are handed to the stand-in as function calls. */
export const API_URL = 'http://platform.invalid/api';

type Sent = Parameters<Fetch>[1];

/** A request that carries an idempotency key. */
export interface Write {
  key: string;
  method: string;
  path: string;
  /** Whose token it carries. */
  sender: string | undefined;
  /** The JSON text, or the capture that an upload holds. */
  content: string;
}

export interface Wiretap {
  /** Any request that carries a token, reads included. */
  requested(sender: string, route: string): void;
  sent(write: Write): void;
  /** The platform applied it, and not as a repeat. */
  applied(write: Write): void;
  refused(write: Write, status: number): void;
}

interface Answer {
  status: number;
  text: string;
}

const error = (status: number, code: string): Answer => ({
  status,
  text: JSON.stringify({ code, message: 'Injected.' }),
});

const LOGIN_PAGE: Answer = { status: 200, text: '<!doctype html><h1>Sign in to Wi-Fi</h1>' };
const REFUSALS = [error(422, 'invalid'), error(403, 'forbidden'), error(404, 'not_found')] as const;
const TOTALS_CHANGED = error(409, 'totals_changed');

/** Carries requests to the real stand-in, and loses, delays or spoils them on the way. */
export class Network {
  private readonly standIn;
  /** Also of tokens that have expired since. */
  private readonly tokenOwners = new Map<string, string>();
  private readonly appliedKeys = new Set<string>();
  private readonly refusedKeys = new Map<string, Answer>();

  constructor(
    private readonly world: World,
    private readonly faults: Faults,
    private readonly platform: Platform,
    private readonly wiretap: Wiretap,
  ) {
    this.standIn = createApp(platform);
  }

  connect(process: Process): Fetch {
    return (url, sent) =>
      new Promise((resolve, reject) => {
        const { world } = this;
        const { random } = world;
        const path = url.slice(API_URL.length);
        const write = this.asWrite(path, sent);
        const name = [sent.method, path, write?.key].filter(Boolean).join(' ');
        const fate = this.faults.fateOfRequest();
        const hop = () => random.between(10, 400);

        const broken = () => new TypeError('Network request failed');
        const fail = () => process.resume(hop(), `as ${name} fails`, () => reject(broken()));
        const reply = ({ status, text }: Answer) => {
          const read = () =>
            new Promise<string>((whole, cut) =>
              process.resume(1, `reading the reply to ${name}`, () =>
                fate === 'replyCut' ? cut(broken()) : whole(text),
              ),
            );
          const delay = fate === 'replyLate' ? random.between(2 * SECOND, 20 * SECOND) : hop();
          process.resume(delay, `before the reply to ${name}`, () =>
            resolve({ status, headers: new Headers(), text: read }),
          );
        };
        const arrive = (delay: number, then: (answer: Answer) => void) =>
          world.after(delay, async () => {
            const answer = await this.answer(url, sent, write);
            world.note(`  ${name}: ${answer.status}${fate === 'answered' ? '' : `, ${fate}`}`);
            then(answer);
          });
        const neverArrives = (then?: () => void) => {
          world.note(`  ${name}: ${fate}`);
          then?.();
        };

        const journeys: Record<Fate, () => void> = {
          answered: () => arrive(hop(), reply),
          replyLate: () => arrive(hop(), reply),
          replyCut: () => arrive(hop(), reply),
          replyLost: () => arrive(hop(), () => random.chance(0.7) && fail()),
          arrivesLate: () => arrive(random.between(5 * SECOND, 3 * MINUTE), reply),
          gatewayError: () => arrive(hop(), () => reply(error(504, 'unavailable'))),
          unreachable: () => neverArrives(fail),
          swallowed: () => neverArrives(),
          loginPage: () => neverArrives(() => reply(LOGIN_PAGE)),
          serverError: () =>
            neverArrives(() => reply(error(random.oneOf([408, 429, 500, 503]), 'unavailable'))),
        };
        sent.signal.addEventListener('abort', () => reject(new Error('Aborted')));
        // In an event of its own, where the app cannot catch a failed check as a network error.
        world.after(0, () => this.overhear(`${sent.method} ${path}`, sent, write));
        journeys[fate]();
      });
  }

  private overhear(route: string, { headers }: Sent, write?: Write) {
    const sender = this.tokenOwners.get(headers.Authorization ?? '');
    if (sender) this.wiretap.requested(sender, route);
    if (write) this.wiretap.sent(write);
  }

  private asWrite(path: string, { method, headers, body }: Sent): Write | undefined {
    if (method === 'GET' || path === '/auth/sign-in') return undefined;
    const file = body instanceof FormData ? body.get('file') : undefined;
    return {
      key: headers['Idempotency-Key'] ?? '',
      method,
      path,
      sender: this.tokenOwners.get(headers.Authorization ?? ''),
      content: file && typeof file !== 'string' ? file.name : String(body ?? ''),
    };
  }

  private async answer(url: string, sent: Sent, write?: Write): Promise<Answer> {
    if (this.faults.strikes('expiredToken')) {
      this.platform.tokens.clear();
      this.world.note('all tokens expire');
    }
    const answer = (write && this.refusalOf(write)) ?? (await this.askStandIn(url, sent));
    if (!write || answer.status === 401) return answer;

    if (answer.status !== 200) this.wiretap.refused(write, answer.status);
    else if (!this.appliedKeys.has(write.key)) {
      this.appliedKeys.add(write.key);
      this.wiretap.applied(write);
    }
    return answer;
  }

  /** As the contract has it: never for a write that was applied, and the same for every repeat. */
  private refusalOf({ key, path }: Write): Answer | undefined {
    if (this.appliedKeys.has(key)) return undefined;
    if (!this.refusedKeys.has(key) && this.faults.strikes('refusal')) {
      const { random } = this.world;
      const conflicts = path === '/settlements' && random.chance(0.5);
      this.refusedKeys.set(key, conflicts ? TOTALS_CHANGED : random.oneOf(REFUSALS));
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
    return { status: response.status, text: await response.text() };
  }
}
