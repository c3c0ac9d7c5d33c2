import type { Fetch } from '../../../src/utils/device/types';
import type { Fate, Faults } from './faults';
import { codeOf, jsonError, type Answer, type Gateway, type Sent, type Write } from './gateway';
import type { Moment, Phone } from './phone';
import type { Process } from './process';
import { MINUTE, SECOND, type World } from './world';

/** Never resolved: requests are handed to the stand-in as function calls. */
export const API_URL = 'http://platform.invalid/api';

const PHOTO_BYTES = 400_000;
const PAGE_STATUSES = [200, 401, 403, 404, 405] as const;

const loginPage = (status: number): Answer => ({
  status,
  headers: new Headers({ 'Content-Type': 'text/html' }),
  text: '<!doctype html><h1>Sign in to Wi-Fi</h1>',
});

const broken = () => new TypeError('Network request failed');

/** Carries requests to the platform, and loses, delays or spoils them on the way. */
export class Network {
  constructor(
    private readonly world: World,
    private readonly faults: Faults,
    private readonly gateway: Gateway,
  ) {}

  connect(process: Process, phone: Pick<Phone, 'isCutOff' | 'moment'>): Fetch {
    return (url, sent) =>
      new Promise((resolve, reject) => {
        const { world } = this;
        const { random } = world;
        const path = url.slice(API_URL.length);
        const write = this.asWrite(path, sent, phone.moment);
        const name = [process.name, sent.method, path, write?.key].filter(Boolean).join(' ');
        const fate = phone.isCutOff ? 'unreachable' : this.faults.fateOfRequest();
        const hop = () => random.between(10, 400);

        const fail = () => process.resume(hop(), `as ${name} fails`, () => reject(broken()));
        const reply = ({ status, headers, text }: Answer) => {
          const read = () =>
            new Promise<string>((whole, cut) =>
              process.resume(1, `reading the reply to ${name}`, () =>
                fate === 'replyCut' ? cut(broken()) : whole(text),
              ),
            );
          const delay = fate === 'replyLate' ? random.between(2 * SECOND, 20 * SECOND) : hop();
          process.resume(delay, `before the reply to ${name}`, () => {
            sent.onProgress({ direction: 'down', bytes: text.length });
            resolve({ status, headers, text: read });
          });
        };
        const arrive = (delay: number, then: (answer: Answer) => void) =>
          world.after(delay, async () => {
            const answer = await this.gateway.answer(url, sent, write);
            const code = codeOf(answer);
            const result = [answer.status, code, fate !== 'answered' && fate].filter(Boolean);
            world.note(`  ${name}: ${result.join(', ')}`);
            then(answer);
          });
        const neverArrives = (then?: () => void) => {
          world.note(`  ${name}: ${fate}`);
          then?.();
        };
        const turnedAway = (answer: Answer) => neverArrives(() => reply(answer));

        const journeys: Record<Fate, () => void> = {
          answered: () => arrive(hop(), reply),
          replyLate: () => arrive(hop(), reply),
          replyCut: () => arrive(hop(), reply),
          replyLost: () => arrive(hop(), () => random.chance(0.7) && fail()),
          arrivesLate: () => arrive(random.between(5 * SECOND, 3 * MINUTE), reply),
          gatewayError: () => arrive(hop(), () => reply(jsonError(504, 'unavailable'))),
          unreachable: () => neverArrives(fail),
          swallowed: () => neverArrives(),
          loginPage: () => turnedAway(loginPage(random.oneOf(PAGE_STATUSES))),
          serverError: () => turnedAway(jsonError(random.oneOf([408, 500, 503]), 'unavailable')),
          throttled: () =>
            turnedAway(jsonError(429, 'unavailable', { 'Retry-After': random.between(1, 90) })),
        };
        sent.signal.addEventListener('abort', () => reject(new Error('Aborted')));
        // In an event of its own, where the app cannot catch a failed check as a network error.
        world.after(0, () => this.overhear(`${sent.method} ${path}`, sent, write));
        if (sent.body instanceof FormData && fate !== 'unreachable') {
          this.upload(process, name, sent, journeys[fate]);
        } else journeys[fate]();
      });
  }

  /** Sends a photo at once or piece by piece, unless it hangs on the way or the app gives it up. */
  private upload(process: Process, name: string, { signal, onProgress }: Sent, done: () => void) {
    const { world, faults } = this;
    const isSlow = faults.strikes('slowUpload');
    const pieces = isSlow ? world.random.between(3, 12) : 1;
    const hangsAt = faults.strikes('hungUpload') ? world.random.between(1, pieces) : undefined;
    if (isSlow || hangsAt) world.note(`  ${name}: ${hangsAt ? 'will hang' : 'crawls'}`);

    const send = (piece: number) =>
      process.resume(isSlow ? world.random.between(1, 8) * SECOND : 1, `during ${name}`, () => {
        if (signal.aborted || piece === hangsAt) return;
        const bytes = Math.round((PHOTO_BYTES * piece) / pieces);
        onProgress({ direction: 'up', bytes, total: PHOTO_BYTES });
        if (piece < pieces) send(piece + 1);
        else done();
      });
    send(1);
  }

  private overhear(route: string, sent: Sent, write?: Write) {
    const { gateway } = this;
    const sender = gateway.senderOf(sent);
    if (sender) gateway.wiretap.requested(sender, route);
    if (write) gateway.wiretap.sent(write);
  }

  private asWrite(path: string, sent: Sent, leftAt: Moment): Write | undefined {
    const { method, headers, body } = sent;
    if (method === 'GET' || path === '/auth/sign-in') return undefined;
    const file = body instanceof FormData ? body.get('file') : undefined;
    return {
      key: headers['Idempotency-Key'] ?? '',
      method,
      path,
      sender: this.gateway.senderOf(sent),
      content: file && typeof file !== 'string' ? file.name : String(body ?? ''),
      headers,
      leftAt,
    };
  }
}
