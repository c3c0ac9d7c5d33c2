import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Device, Fetch } from '../../../src/utils/device/types';
import { FakePhone } from '../../support/fakePhone';
import { VirtualClock } from './virtualClock';

export interface Attempt {
  /** Such as `POST /expenses`. */
  route: string;
  second: number;
  key?: string;
  scanAge?: string;
  body?: string | FormData;
}

/** Whether a request hangs on its way to the stand-in, or its reply on the way back. */
type Leg = 'request' | 'reply';

const forever = () => new Promise<never>(() => undefined);

/** A phone on a virtual clock, which logs what the app sends and writes, and can kill it. */
export class WatchedPhone extends FakePhone {
  override clock = new VirtualClock();
  attempts: Attempt[] = [];
  bytesWritten = 0;
  /** Deleting fails on reaching such a key, with the keys before it gone. */
  undeletable?: RegExp;

  private stalls = new Map<string, { leg: Leg; released: Promise<void> }>();
  private inFlight = new Set<Promise<unknown>>();
  private run = 0;

  get largestValue() {
    return Math.max(...[...this.storage.values()].map((text) => Buffer.byteLength(text)));
  }

  /** The next request on this route hangs, until it times out or the returned function is called. */
  stall(route: string, leg: Leg = 'request') {
    let release: () => void;
    this.stalls.set(route, { leg, released: new Promise((resolve) => (release = resolve)) });
    return () => {
      release();
      return this.rest();
    };
  }

  /** Resolves once the app waits for nothing but a timer or a stalled request. */
  async rest() {
    await nextTurn();
    while (this.inFlight.size > 0) {
      await Promise.allSettled(this.inFlight);
      await nextTurn();
    }
  }

  /** The running app hears no more replies or timers. Its listeners are for its owner to remove. */
  kill() {
    this.run += 1;
    this.clock.cancelAll();
  }

  override device(): Device {
    const device = super.device();
    const { run } = this;
    return {
      ...device,
      uptime: () => this.clock.elapsed,
      fetch: (url, request) =>
        this.send(device.fetch, url, request).finally(() => run === this.run || forever()),
      storage: {
        ...device.storage,
        setMany: (entries) => {
          this.bytesWritten += Buffer.byteLength(Object.entries(entries).flat().join(''));
          return device.storage.setMany(entries);
        },
        removeMany: async (keys) => {
          const stop = keys.findIndex((key) => this.undeletable?.test(key));
          await device.storage.removeMany(stop < 0 ? keys : keys.slice(0, stop));
          if (stop >= 0) throw new Error('disk I/O error');
        },
      },
    };
  }

  private async send(fetch: Fetch, url: string, request: Parameters<Fetch>[1]) {
    const { method, headers, body, signal } = request;
    const route = `${method} ${url.slice(this.apiUrl.length).split('?')[0]}`;
    const second = this.clock.elapsed / 1000;
    const [key, scanAge] = [headers['Idempotency-Key'], headers['Scan-Age-Ms']];
    this.attempts.push({ route, second, key, scanAge, body });

    const stall = this.stalls.get(route);
    this.stalls.delete(route);
    const hangOn = (leg: Leg) =>
      stall?.leg === leg &&
      new Promise((resolve, reject) => {
        signal.addEventListener('abort', reject);
        void stall.released.then(resolve);
      });

    await hangOn('request');
    const exchange = fetch(url, request).then(async (response) => ({
      status: response.status,
      headers: response.headers,
      text: await response.text(),
    }));
    this.inFlight.add(exchange);
    const { text, ...head } = await exchange.finally(() => this.inFlight.delete(exchange));
    await hangOn('reply');
    return { ...head, text: async () => text };
  }
}
