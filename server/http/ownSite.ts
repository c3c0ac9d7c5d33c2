import { isIP } from 'node:net';
import type { HonoRequest, MiddlewareHandler } from 'hono';

/** Names that no stranger can register, and so point at this computer: one word, or these endings. */
const LOCAL_NAME = /^[^.]+$|\.(localhost|local|internal)$/;

const isOwnName = (name: string, host?: string) =>
  isIP(name) !== 0 || LOCAL_NAME.test(name) || name === host?.toLowerCase();

function isFromAnotherSite(request: HonoRequest) {
  const { host } = new URL(request.url);
  const isOwnPage = (page: string) => URL.canParse(page) && new URL(page).host === host;
  const site = request.header('Sec-Fetch-Site') ?? 'none';
  // To a plain HTTP address on a network, browsers send no Sec-Fetch-Site.
  const page = request.header('Origin') ?? request.header('Referer');
  return !['same-origin', 'none'].includes(site) || (page !== undefined && !isOwnPage(page));
}

/**
 * Guards routes that have no sign-in from other sites' pages. Hono's `csrf` does not fit: it refuses
 * curl, which names no page, and lets every read through. `host` is the address listened on.
 */
export const ownSiteOnly =
  (host?: string): MiddlewareHandler =>
  async (c, next) => {
    const refuse = (message: string) => c.json({ code: 'forbidden', message }, 403);
    // A page can ask for a picture without naming itself. The browser then withholds the answer.
    c.header('Cross-Origin-Resource-Policy', 'same-origin');
    // A site that points its own name at this computer (DNS rebinding) counts as the same origin.
    if (!isOwnName(new URL(c.req.url).hostname, host)) {
      return refuse('Reach the office by IP address or localhost, or set HOST to this name.');
    }
    if (isFromAnotherSite(c.req))
      return refuse("The office takes no requests from other sites' pages.");
    return next();
  };
