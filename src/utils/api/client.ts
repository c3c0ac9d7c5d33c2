import type { Device } from '../device/types';
import type { AnswerOf, BodyOf, Endpoint } from './endpoints';
import { classify, type Reply } from './failure';
import { decodeJson, encodeJson } from './json';
import { errorBody } from './schemas';

const TIMEOUT_MS = 15_000;
const UPLOAD_TIMEOUT_MS = 120_000;

interface Input<E extends Endpoint> {
  params?: Record<string, string>;
  query?: Record<string, string>;
  body?: BodyOf<E>;
  form?: FormData;
  idempotencyKey?: string;
}

/** Calls an endpoint. It never throws: whatever goes wrong is in the reply. */
export type Api = <E extends Endpoint>(
  endpoint: E,
  input?: Input<E>,
) => Promise<Reply<AnswerOf<E>>>;

function pathOf({ path }: Endpoint, { params = {}, query }: Input<Endpoint>): string {
  const filled = path.replace(/\{(\w+)\}/g, (_, name) => encodeURIComponent(params[name] ?? ''));
  return query ? `${filled}?${new URLSearchParams(query)}` : filled;
}

export function createApi({ apiUrl, fetch, clock }: Device, token?: string): Api {
  return async <E extends Endpoint>(endpoint: E, input: Input<E> = {}) => {
    const { params, query, body, form, idempotencyKey } = input;
    const controller = new AbortController();
    const cancelTimeout = clock.after(form ? UPLOAD_TIMEOUT_MS : TIMEOUT_MS, () =>
      controller.abort(),
    );
    try {
      const response = await fetch(apiUrl + pathOf(endpoint, { params, query }), {
        method: endpoint.method.toUpperCase(),
        headers: {
          Accept: 'application/json',
          // Both phones' HTTP stacks would otherwise keep recipients' data in a cache of their own.
          'Cache-Control': 'no-store',
          ...(token && { Authorization: `Bearer ${token}` }),
          ...(idempotencyKey && { 'Idempotency-Key': idempotencyKey }),
          ...(endpoint.body && { 'Content-Type': 'application/json' }),
        },
        body: endpoint.body ? encodeJson(endpoint.body, body) : form,
        signal: controller.signal,
        onProgress: () => undefined,
      });
      const { status } = response;
      const text = await response.text();
      const isSuccess = status >= 200 && status < 300;
      const data = isSuccess ? decodeJson<E['answer']>(endpoint.answer, text) : undefined;
      return data === undefined
        ? { ok: false, failure: classify(status, decodeJson(errorBody, text)) }
        : { ok: true, data };
    } catch {
      const fault = controller.signal.aborted ? 'timeout' : 'noAnswer';
      return { ok: false, failure: { type: 'transient', fault } };
    } finally {
      cancelTimeout();
    }
  };
}
