import type { Answer } from './exchange';

const LINK = /<([^<>]*)>([^<]*)/g;
const RELATIONS = /;\s*rel\s*=\s*(?:"([^"]*)"|([^\s;,]+))/i;
const ORIGIN = /^https?:\/\/[^/?#]*/i;

/** The target of `Link: <…>; rel="next"`, as the platform wrote it. */
export function nextLink({ header }: Answer): string | undefined {
  for (const [, target, parameters = ''] of (header('Link') ?? '').matchAll(LINK)) {
    const [, quoted, bare = ''] = RELATIONS.exec(parameters) ?? [];
    if ((quoted ?? bare).toLowerCase().split(/\s+/).includes('next')) return target;
  }
  return undefined;
}

const withoutDefaultPort = (origin: string) =>
  origin.toLowerCase().replace(/^(https:.*):443$|^(http:.*):80$/, '$1$2');

/**
 * Where a link on the page at `url` leads, or undefined if that may be another origin, which must
 * never get the token. React Native's `URL` cannot do this: it appends every link to its base.
 */
export function followLink(url: string, link: string): string | undefined {
  // HTTP stacks read a backslash as a slash and drop white space, and either can change the host.
  if (/[\\\s]/.test(link)) return undefined;
  const origin = ORIGIN.exec(url)?.[0] ?? '';
  const target = link.replace(/#.*/, '').replace(/^\/\//, `${origin.split('//')[0]}//`);

  const named = ORIGIN.exec(target)?.[0];
  if (named) {
    const isOwn = withoutDefaultPort(named) === withoutDefaultPort(origin);
    return isOwn ? origin + target.slice(named.length) : undefined;
  }
  if (/^([^/?]*:|\/\/|$)/.test(target)) return undefined;
  if (target.startsWith('/')) return origin + target;
  const path = url.replace(/\?.*/, '');
  return (target.startsWith('?') ? path : path.replace(/[^/]*$/, '')) + target;
}

/** The length of the whole list, if the answer's headers state it. */
export function totalOf({ header }: Answer): number | undefined {
  const total = /(?:^|\/)(\d+)$/.exec(header('X-Total-Count') ?? header('Content-Range') ?? '');
  return total ? Number(total[1]) : undefined;
}
