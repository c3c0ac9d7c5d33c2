import { createHash, randomUUID } from 'node:crypto';
import { Hono, type Context } from 'hono';
import { proxy } from 'hono/proxy';
import { SCAN_AGE_HEADER } from '../src/utils/api/endpoints';
import { whyUnreachable } from './apiUrl';

/** What a phone sends. A browser's cookies and origin are not the platform's business. */
const FORWARDED = [
  'Accept',
  'Authorization',
  'Cache-Control',
  'Content-Type',
  'Idempotency-Key',
  'If-None-Match',
  SCAN_AGE_HEADER,
];
/** A browser would act on these, which the app never does. */
const WITHHELD = ['Set-Cookie', 'WWW-Authenticate', 'Clear-Site-Data'];

/** A browser keeps data by port, so each platform gets its own and no queue reaches another. */
export const portFor = (apiUrl: string) =>
  20_000 + (createHash('sha1').update(apiUrl).digest().readUInt32BE() % 10_000);

/** The app follows links only on its own origin, so those into the API are moved there. */
const relink = (links: string, page: string, apiUrl: string) =>
  links.replace(/<([^<>]*)>/g, (link, target: string) => {
    const href = URL.canParse(target, page) ? new URL(target, page).href : '';
    return href.startsWith(`${apiUrl}/`) ? `</api${href.slice(apiUrl.length)}>` : link;
  });

/** Passes `/api` on to another platform, so that the preview needs no CORS from it. */
export function createProxy(apiUrl: string) {
  const via = `1.1 ${randomUUID()}`;

  async function forward({ req }: Context) {
    if (req.header('Via') === via) throw new Error('API_URL is the address of this demo itself');
    const { pathname, search } = new URL(req.url);
    const target = apiUrl + pathname.slice('/api'.length) + search;
    // Read whole, since some servers refuse an upload that states no length.
    const body = await req.blob();
    const answer = await proxy(target, {
      method: req.method,
      headers: {
        ...Object.fromEntries(FORWARDED.map((name) => [name, req.header(name)])),
        Via: via,
      },
      body: body.size > 0 ? body : undefined,
      signal: req.raw.signal,
    });
    WITHHELD.forEach((name) => answer.headers.delete(name));
    const links = answer.headers.get('Link');
    if (links) answer.headers.set('Link', relink(links, target, apiUrl));
    return answer;
  }

  return new Hono().all('/api/*', (c) =>
    forward(c).catch((error: unknown) => {
      const message = `No answer from ${apiUrl}: ${whyUnreachable(error)}`;
      if (!c.req.raw.signal.aborted) console.error(message);
      return c.json({ code: 'unavailable', message }, 502);
    }),
  );
}
