import { whyUnreachable } from '../server/apiUrl';
import { createApi, type Input } from '../src/utils/api/client';
import type { Endpoint, ReadingOf } from '../src/utils/api/endpoints';
import type { Reply } from '../src/utils/api/failure';
import { clock } from '../src/utils/device/clock';
import type { Fetch } from '../src/utils/device/types';

/** Ends the check with no verdict on what it had not reached. */
export class CannotCheck extends Error {}

/** The app's reading of an answer, and what came over the wire. */
export type Result<T = unknown> = Reply<T> & {
  route: string;
  status: number;
  headers: Headers;
  bytes: number;
};

export type Caller = <E extends Endpoint>(
  endpoint: E,
  input?: Input<E>,
) => Promise<Result<ReadingOf<E>>>;

/** The app's own client on Node's `fetch`, for one call at a time. */
export function createCaller(apiUrl: string, token?: string): Caller {
  let seen = { status: 0, headers: new Headers(), bytes: 0 };
  let breakdown: string | undefined;

  const watchedFetch: Fetch = async (url, { onProgress, ...request }) => {
    const { status, headers, body } = await fetch(url, request).catch((error: Error) => {
      // An error with no cause is about the request itself, and may quote the token.
      breakdown = error.cause ? whyUnreachable(error) : 'the request could not be made';
      throw error;
    });
    seen = { status, headers, bytes: 0 };
    // The client's timeout and its limit on size both go by these reports.
    const counter = new TransformStream<Uint8Array, Uint8Array>({
      transform(chunk, stream) {
        seen.bytes += chunk.length;
        onProgress({ direction: 'down', bytes: seen.bytes });
        stream.enqueue(chunk);
      },
    });
    return { status, headers, text: () => new Response(body?.pipeThrough(counter)).text() };
  };
  const api = createApi({ apiUrl, clock, fetch: watchedFetch }, token);

  return async (endpoint, input) => {
    breakdown = undefined;
    seen = { status: 0, headers: new Headers(), bytes: 0 };
    const route = `${endpoint.method.toUpperCase()} ${endpoint.path}`;
    const reply = await api(endpoint, input);
    if (!reply.ok && reply.failure.type === 'transient' && reply.failure.fault === 'noAnswer') {
      const why = breakdown ?? 'the answer broke off';
      throw new CannotCheck(
        `No answer from ${apiUrl} to ${route}: ${why}. Check the address, and that the server is running.`,
      );
    }
    if (seen.status === 429) {
      throw new CannotCheck(`${route} answered 429. Wait, or lift the test accounts' rate limit.`);
    }
    return { ...reply, ...seen, route };
  };
}
