import * as z from 'zod';
import type { Device } from '../device/types';
import { report, reportCause } from '../report';
import { bodyOf } from './body';
import { classify } from './classify';
import type { BodyOf, Endpoint, ReadingOf } from './endpoints';
import { exchange, type Answer, type Request } from './exchange';
import { transient, type Failure, type Reply } from './failure';
import { encodeJson, faultyField } from './json';
import { MAX_ANSWER_BYTES, MAX_ENTRIES, MAX_PAGES } from './limits';
import { followLink, nextLink, totalOf } from './paging';
import { read } from './reading';

export interface Input<E extends Endpoint> extends Pick<Request, 'signal' | 'onUpload'> {
  params?: Record<string, string>;
  query?: Record<string, string>;
  body?: BodyOf<E>;
  form?: FormData;
  idempotencyKey?: string;
  headers?: Record<string, string>;
}

/** Calls an endpoint. It never throws: whatever goes wrong is in the reply. */
export type Api = <E extends Endpoint>(
  endpoint: E,
  input?: Input<E>,
) => Promise<Reply<ReadingOf<E>>>;

/** An endpoint's last reading, for a conditional request. */
interface Remembered {
  url: string;
  etag: string;
  data: unknown;
  /** The entries in the platform's list. */
  count: number;
}

type Network = Pick<Device, 'apiUrl' | 'fetch' | 'clock'>;

/** What the log calls a request. Its URL may hold a tracking number. */
const placeOf = ({ method, path }: Endpoint) => `${method.toUpperCase()} ${path}`;

export function createApi(device: Network, token?: string): Api {
  const memory = new Map<Endpoint, Remembered>();

  async function call(endpoint: Endpoint, request: Request): Promise<Reply<unknown>> {
    const { url, headers } = request;
    const last = memory.get(endpoint);
    const known = last?.url === url ? last : undefined;
    const sent = await exchange(device, {
      ...request,
      headers: known ? { ...headers, 'If-None-Match': known.etag } : headers,
    });
    if (!sent.ok) return sent;
    const answer = sent.data;
    const hasNext = nextLink(answer) !== undefined;

    if (known && answer.status === 304) {
      const hasGrown = hasNext || (totalOf(answer) ?? 0) > known.count;
      if (!hasGrown) return { ok: true, data: known.data };
      // The list has grown a second page behind an unchanged first.
      memory.delete(endpoint);
      return call(endpoint, request);
    }
    const first = valueOf(device, endpoint, answer);
    if (!first.ok) return first;
    if (endpoint.method !== 'get') return read(endpoint.reader, first.data, answer.status);

    const whole = Array.isArray(first.data)
      ? await allPages(device, endpoint, request, answer, first.data)
      : first;
    if (!whole.ok) return whole;
    const reply = read(endpoint.reader, whole.data, answer.status);
    const etag = answer.header('ETag');
    const count = Array.isArray(whole.data) ? whole.data.length : 0;
    if (reply.ok && etag && answer.status === 200 && !hasNext) {
      memory.set(endpoint, { url, etag, data: reply.data, count });
    } else {
      memory.delete(endpoint);
    }
    return reply;
  }

  return async <E extends Endpoint>(endpoint: E, input: Input<E> = {}) => {
    const request = requestOf(device, token, endpoint, input);
    if (!request.ok) return request;
    const reply = await call(endpoint, request.data);
    if (!reply.ok && !input.signal?.aborted)
      reportCause(placeOf(endpoint), logLineOf(reply.failure));
    return reply as Reply<ReadingOf<E>>;
  };
}

function requestOf<E extends Endpoint>(
  { apiUrl }: Network,
  token: string | undefined,
  endpoint: E,
  { params = {}, query, body, form, idempotencyKey, headers, signal, onUpload }: Input<E>,
): Reply<Request> {
  if (apiUrl === null) return transient('noAnswer');
  const fill = (_: string, name: string) => encodeURIComponent(params[name] ?? '');
  try {
    const path = endpoint.path.replace(/\{(\w+)\}/g, fill);
    const data: Request = {
      url: apiUrl + (query ? `${path}?${new URLSearchParams(query)}` : path),
      method: endpoint.method.toUpperCase(),
      headers: {
        Accept: 'application/json',
        // Both phones' HTTP stacks would otherwise keep recipients' data in a cache of their own.
        'Cache-Control': 'no-store',
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(idempotencyKey && { 'Idempotency-Key': idempotencyKey }),
        ...(endpoint.body && { 'Content-Type': 'application/json' }),
        ...headers,
      },
      body: endpoint.body ? encodeJson(endpoint.body, body) : form,
      maxBytes: MAX_ANSWER_BYTES,
      signal,
      onUpload,
    };
    return { ok: true, data };
  } catch (error) {
    report(`${placeOf(endpoint)} (not sent)`, error);
    const detail = error instanceof z.ZodError ? faultyField(error) : undefined;
    return { ok: false, failure: { type: 'refused', fault: 'invalid', status: 0, detail } };
  }
}

/** The JSON of a success. */
function valueOf({ clock }: Network, endpoint: Endpoint, answer: Answer): Reply<unknown> {
  const { status } = answer;
  const body = bodyOf(answer.text);
  // A Wi-Fi login may answer anything with an empty 200.
  if ('value' in body && !(body.kind === 'empty' && status === 200)) {
    if (status >= 200 && status < 300) return { ok: true, data: body.value };
    if (status === 404 && endpoint.mayBeAbsent) return { ok: true, data: null };
  }
  return { ok: false, failure: classify(answer, body, clock.now()) };
}

/** The whole list that begins with `first`. A part of it is never returned. */
async function allPages(
  device: Network,
  endpoint: Endpoint,
  request: Request,
  first: Answer,
  firstEntries: unknown[],
): Promise<Reply<unknown[]>> {
  const pages = new Map([[request.url, firstEntries]]);
  let { url, maxBytes } = request;
  let answer = first;
  for (let link = nextLink(answer); link !== undefined; link = nextLink(answer)) {
    const next = followLink(url, link);
    if (!next || pages.has(next) || pages.size >= MAX_PAGES) return transient('paged');
    url = next;
    maxBytes -= answer.text.length;
    const sent = await exchange(device, { ...request, url, maxBytes });
    if (!sent.ok) return sent;
    answer = sent.data;
    const page = valueOf(device, endpoint, answer);
    if (!page.ok && page.failure.type !== 'refused') return page;
    const entries = page.ok && (page.data ?? []);
    if (!Array.isArray(entries)) return transient('paged', { status: answer.status });
    pages.set(url, entries);
  }
  const list = [...pages.values()].flat();
  if (list.length > MAX_ENTRIES) return transient('tooLarge');
  const total = totalOf(answer) ?? totalOf(first);
  const isPartial =
    total === undefined ? pages.size === 1 && first.status === 206 : total > list.length;
  return isPartial ? transient('paged') : { ok: true, data: list };
}

/** A refusal's detail stays out of the log: it is the platform's own text. */
function logLineOf(failure: Failure): string {
  if (failure.type === 'unauthorised') return failure.disabled ? 'disabled' : 'unauthorised';
  const more = failure.type === 'transient' ? (failure.detail ?? failure.cause) : undefined;
  return [failure.fault, failure.status, more].filter(Boolean).join(' ');
}
