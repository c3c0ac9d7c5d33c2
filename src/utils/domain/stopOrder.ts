import type { Point } from './points.ts';
import { shorten } from './stopOrder/shorten.ts';
import { distance, sitesOf, type Site } from './stopOrder/sites.ts';

export type { Point };

/** A first path, which always goes on to the nearest site that is left. */
function nearestFirst(sites: Site[], first: Site): Site[] {
  const left = new Set(sites);
  const path = [];
  for (let here: Site | undefined = first; here;) {
    here.position = path.length;
    path.push(here);
    left.delete(here);
    let nearest: Site | undefined;
    let least = Infinity;
    for (const site of left) {
      const length = distance(here, site);
      if (!nearest || length < least) [nearest, least] = [site, length];
    }
    here = nearest;
  }
  return path;
}

/**
 * The points' indexes in an order that is short by straight line and need not end where it began.
 * `start` is the index of the first stop, or else a point from which the path sets out.
 */
export function shortestPath(points: readonly Point[], start?: number | Point): number[] {
  if (start && typeof start === 'object')
    return shortestPath([...points, start], points.length).slice(1);
  const sites = sitesOf(points);
  const origin = sites.find(({ indexes }) => start !== undefined && indexes.includes(start));
  const first = origin ?? sites.find(({ west }) => !west);
  if (!first) return [];

  const path = nearestFirst(sites, first);
  shorten(path, origin ? 1 : 0);
  // Of several points at the first site, the one to start with leads.
  first.indexes.sort((a, b) => Number(b === start) - Number(a === start));
  return path.flatMap(({ indexes }) => indexes);
}
