import type { Shipment } from './model.ts';

export interface Point {
  lat: number;
  lng: number;
}

const isDegrees = (value: unknown, limit: number): value is number =>
  typeof value === 'number' && Math.abs(value) <= limit && value !== 0;

/** A shipment's coordinates, if they are real. Platforms write 0 for one that they do not know. */
export const pointOf = ({ lat, lng }: Pick<Shipment, 'lat' | 'lng'>): Point | undefined =>
  isDegrees(lat, 90) && isDegrees(lng, 180) ? { lat, lng } : undefined;

/** A place to call at, on a flat map. Points that coincide share one. */
interface Site {
  x: number;
  y: number;
  indexes: number[];
  /** Where it now is in the path. */
  position: number;
  west?: Site;
  east?: Site;
}

/** The longest run of stops that is tried elsewhere in the path. */
const LONGEST_RUN = 3;
/** A smaller gain is rounding, and taking it could go round in circles. */
const LEAST_GAIN = 1e-9;

/** The path is open, so a leg beyond either end costs nothing. */
function distance(a: Site | undefined, b: Site | undefined): number {
  if (!a || !b) return 0;
  const dx = a.x - b.x;
  const dy = a.y - b.y;
  return Math.sqrt(dx * dx + dy * dy);
}

/** The sites in the order of their first points, linked from west to east. */
function sitesOf(points: readonly Point[]): Site[] {
  // A degree of longitude shrinks with the latitude. Over one day's drive the earth is flat enough.
  const latitude = points.reduce((sum, { lat }) => sum + lat, 0) / points.length;
  const shrink = Math.cos((latitude * Math.PI) / 180);
  const sites = new Map<string, Site>();
  points.forEach(({ lat, lng }, index) => {
    const key = `${lat} ${lng}`;
    const site = sites.get(key) ?? { x: lng * shrink, y: lat, indexes: [], position: 0 };
    site.indexes.push(index);
    sites.set(key, site);
  });
  [...sites.values()]
    .sort((a, b) => a.x - b.x)
    .forEach((site, rank, sorted) => {
      site.west = sorted[rank - 1];
      site.east = sorted[rank + 1];
    });
  return [...sites.values()];
}

/** Looks only as far west and east as the radius reaches, which keeps a long route quick. */
function within(radius: number, site: Site): Site[] {
  const found = [];
  for (let other = site.west; other && site.x - other.x < radius; other = other.west) {
    if (distance(site, other) < radius) found.push(other);
  }
  for (let other = site.east; other && other.x - site.x < radius; other = other.east) {
    if (distance(site, other) < radius) found.push(other);
  }
  return found;
}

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

/** Shortens the path in place until no move helps. The first `fixed` sites stay where they are. */
function shorten(path: Site[], fixed: number): void {
  const unchecked = new Set(path);
  /** The leg that leads to a position. */
  const leg = (position: number) => distance(path[position - 1], path[position]);

  function reverse(from: number, to: number) {
    path
      .slice(from, to)
      .reverse()
      .forEach((site, offset) => (path[(site.position = from + offset)] = site));
    for (const site of [path[from - 1], path[from], path[to - 1], path[to]]) {
      if (site) unchecked.add(site);
    }
  }

  /** 2-opt: drives a stretch the other way round, if that is shorter. */
  function tryReversing(from: number, to: number): boolean {
    if (from < fixed) return false;
    const added = distance(path[from - 1], path[to - 1]) + distance(path[from], path[to]);
    if (!(leg(from) + leg(to) - added > LEAST_GAIN)) return false;
    reverse(from, to);
    return true;
  }

  /** Or-opt: calls at a run of stops just before the position `gap`, if that is shorter. */
  function tryMoving(from: number, to: number, gap: number): boolean {
    if (from < fixed || gap < fixed || to > path.length || (gap >= from && gap <= to)) return false;
    const saved = leg(from) + leg(to) + leg(gap) - distance(path[from - 1], path[to]);
    const forwards = distance(path[gap - 1], path[from]) + distance(path[to - 1], path[gap]);
    const backwards = distance(path[gap - 1], path[to - 1]) + distance(path[from], path[gap]);
    if (!(saved - Math.min(forwards, backwards) > LEAST_GAIN)) return false;
    // The run and the stretch that it jumps swap places: turn each round, then both as one.
    if (forwards < backwards) reverse(from, to);
    reverse(Math.min(gap, to), Math.max(gap, from));
    reverse(Math.min(gap, from), Math.max(gap, to));
    return true;
  }

  /** Tries each move that would put two sites next to each other. */
  function tryJoining({ position: a }: Site, { position: b }: Site): boolean {
    const low = Math.min(a, b);
    const high = Math.max(a, b);
    if (high - low === 1) return false;
    if (tryReversing(low, high) || tryReversing(low + 1, high + 1)) return true;
    for (let length = 1; length <= LONGEST_RUN; length++) {
      for (let gap = b; gap <= b + 1; gap++) {
        if (tryMoving(a, a + length, gap) || tryMoving(a + 1 - length, a + 1, gap)) return true;
      }
    }
    return false;
  }

  // A move puts the sites at its ends back in the set, and the loop then reaches them again.
  for (const site of unchecked) {
    unchecked.delete(site);
    const longerLeg = Math.max(leg(site.position), leg(site.position + 1));
    within(longerLeg, site).some((other) => tryJoining(site, other));
  }
}

/**
 * The points' indexes in an order that is short by straight line and need not end where it began.
 * `start` is the index of the first stop, or else a point from which the path sets out.
 */
export function shortestPath(points: readonly Point[], start?: number | Point): number[] {
  if (start && typeof start === 'object') {
    const fromStart = shortestPath([...points, start], points.length);
    return fromStart.slice(1);
  }
  const sites = sitesOf(points);
  const origin = sites.find(({ indexes }) => start !== undefined && indexes.includes(start));
  const first = origin ?? sites.find(({ west }) => !west);
  if (!first) return [];

  const path = nearestFirst(sites, first);
  shorten(path, origin ? 1 : 0);
  first.indexes.sort((a, b) => Number(b === start) - Number(a === start));
  return path.flatMap(({ indexes }) => indexes);
}
