import type { MiddlewareHandler } from 'hono';
import { tooLarge } from '../platform/refusal';

async function readUpTo(maxBytes: number, body: ReadableStream<Uint8Array>) {
  const reader = body.getReader();
  const chunks: Uint8Array[] = [];
  let size = 0;
  while (size <= maxBytes) {
    const { done, value } = await reader.read();
    if (done) return Buffer.concat(chunks);
    chunks.push(value);
    size += value.length;
  }
  reader.releaseLock();
  body.pipeTo(new WritableStream()).catch(() => undefined);
  return null;
}

/**
 * Refuses a body as soon as it is known to be too large, and lets the rest of it drain. Hono's own
 * limit leaves the rest unread, which breaks the next request on the same connection.
 */
export const limit =
  (maxBytes: number, words: string): MiddlewareHandler =>
  async (c, next) => {
    const declared = c.req.header('Content-Length');
    if (Number(declared) > maxBytes) throw tooLarge(words);

    if (declared === undefined && c.req.raw.body) {
      const body = await readUpTo(maxBytes, c.req.raw.body);
      if (!body) throw tooLarge(words);
      // The Node adapter's request is a look-alike that the constructor cannot copy.
      const { url, method, headers } = c.req.raw;
      c.req.raw = new Request(url, { method, headers, body });
    }
    return next();
  };
