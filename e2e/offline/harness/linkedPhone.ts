import { setImmediate as nextTurn } from 'node:timers/promises';
import { gunzipSync } from 'node:zlib';
import type { Device, Fetch } from '../../../src/utils/device/types';
import { Pipe, type Flow } from './pipe';
import { WatchedPhone } from './watchedPhone';

export type Server = (request: Request) => Response | Promise<Response>;

type Sent = Parameters<Fetch>[1];

/** Never resolved: requests reach the server as function calls. */
const API_URL = 'http://platform.invalid/api';
/** The request line, and what a phone's HTTP stack adds to the app's headers. */
const REQUEST_HEAD_BYTES = 200;
const ANSWER_HEAD =
  'HTTP/1.1 304 Not Modified\r\nDate: Wed, 06 Jan 2027 08:00:00 GMT\r\n' +
  'Connection: keep-alive\r\nKeep-Alive: timeout=5\r\n\r\n';
const CHUNKING = 'Transfer-Encoding: chunked\r\nfff\r\n\r\n0\r\n\r\n';

const sizeOf = (headers: Headers) =>
  [...headers].reduce((sum, [name, value]) => sum + `${name}: ${value}\r\n`.length, 0);

/** A phone whose link takes virtual time. Each request has a connection of its own. */
export class LinkedPhone extends WatchedPhone {
  readonly up = new Pipe(this.clock);
  readonly down = new Pipe(this.clock);
  roundTripMs = 0;
  /** A socket takes this much at once, and the phone reports it as sent. */
  socketBuffer = 64_000;
  /** As on the wire: compressed, and with headers. */
  bytesDownloaded = 0;
  bytesRead = 0;
  /** How many of the next uploads fill the socket's buffer, and then go nowhere. */
  uploadsToHang = 0;

  private working = new Set<Promise<unknown>>();

  constructor(public server: Server) {
    super(API_URL);
  }

  override async rest() {
    do {
      await Promise.allSettled(this.working);
      await nextTurn();
    } while (this.working.size > 0);
  }

  override kill() {
    super.kill();
    this.up.clear();
    this.down.clear();
  }

  override device(): Device {
    const { storage, ...device } = super.device();
    const getMany: typeof storage.getMany = async (keys) => {
      const values = await storage.getMany(keys);
      this.bytesRead += Buffer.byteLength(Object.entries(values).flat().join(''));
      return values;
    };
    const fetch: Fetch = (url, sent) =>
      new Promise((resolve, reject) => {
        if (!this.hasSignal) throw new TypeError('Network request failed');
        sent.signal.addEventListener('abort', () => reject(new Error('Aborted')));
        this.travel(url, sent).then(resolve, reject);
      });
    return { ...device, fetch, storage: { ...storage, getMany } };
  }

  /** Work that takes real time and no virtual time. */
  private work<T>(job: Promise<T>): Promise<T> {
    this.working.add(job);
    return job.finally(() => this.working.delete(job));
  }

  private async travel(url: string, sent: Sent): ReturnType<Fetch> {
    const { method, signal } = sent;
    const route = `${method} ${new URL(url).pathname.replace('/api', '')}`;
    this.attempts.push({ route, second: this.clock.elapsed / 1000 });
    const draft = new Request(url, { method, headers: sent.headers, body: sent.body });
    const body = await this.work(draft.arrayBuffer());
    const headers = new Headers(draft.headers);
    headers.set('Accept-Encoding', 'gzip');
    headers.set('Content-Length', String(body.byteLength));

    await this.upload(sent, body.byteLength, REQUEST_HEAD_BYTES + sizeOf(headers));
    signal.throwIfAborted();
    const request = new Request(url, { method, headers, body: sent.body && body });
    const answer = await this.work(this.ask(request));
    if (this.roundTripMs > 0) {
      await new Promise<void>((resolve) => this.clock.after(this.roundTripMs, resolve));
    }
    await this.download(sent, answer.size, answer.text.length);
    return { ...answer, text: async () => answer.text };
  }

  private upload({ body, signal, onProgress }: Sent, total: number, head: number) {
    let taken = 0;
    const flow: Flow = { size: head + total, sent: 0 };
    // As on Linux, a full socket takes more only once a third of its buffer is free.
    const fill = () => {
      const room = this.socketBuffer - (head + taken - flow.sent);
      if (taken === total || room < this.socketBuffer / 3 || signal.aborted) return;
      taken = Math.min(total, taken + room);
      onProgress({ direction: 'up', bytes: taken, total });
    };
    // What a closed socket has taken still goes out, and uses the link for nothing.
    signal.addEventListener('abort', () => (flow.size = head + taken));
    fill();
    if (body instanceof FormData && this.uploadsToHang > 0) {
      this.uploadsToHang -= 1;
      return new Promise<never>(() => undefined);
    }
    return this.up.carry(Object.assign(flow, { onAdvance: fill }));
  }

  private async download({ signal, onProgress }: Sent, size: number, textLength: number) {
    const flow: Flow = {
      size,
      sent: 0,
      onAdvance() {
        if (signal.aborted) flow.size = flow.sent;
        else onProgress({ direction: 'down', bytes: Math.floor((textLength * flow.sent) / size) });
      },
    };
    await this.down.carry(flow);
    this.bytesDownloaded += flow.sent;
  }

  private async ask(request: Request) {
    const response = await this.server(request);
    const { status, headers } = response;
    const bytes = Buffer.from(await response.arrayBuffer());
    const isCompressed = headers.get('Content-Encoding') === 'gzip';
    const size =
      ANSWER_HEAD.length + sizeOf(headers) + (isCompressed ? CHUNKING.length : 0) + bytes.length;
    return { status, headers, size, text: String(isCompressed ? gunzipSync(bytes) : bytes) };
  }
}
