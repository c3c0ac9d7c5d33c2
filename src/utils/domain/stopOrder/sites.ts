import { longitudeScaleAt, type Point } from '../points.ts';

/** A point on a flat map, which makes its many distances cheap. Points that coincide share one. */
export interface Site {
  x: number;
  y: number;
  indexes: number[];
  /** Where it now is in the path. */
  position: number;
  west?: Site;
  east?: Site;
}

/** The path is open, so a leg beyond either end costs nothing. */
export function distance(a: Site | undefined, b: Site | undefined): number {
  if (!a || !b) return 0;
  const dx = a.x - b.x;
  const dy = a.y - b.y;
  return Math.sqrt(dx * dx + dy * dy);
}

/** The sites in the order of their first points, linked from west to east. */
export function sitesOf(points: readonly Point[]): Site[] {
  const latitude = points.reduce((sum, { lat }) => sum + lat, 0) / points.length;
  const scale = longitudeScaleAt(latitude);
  const sites = new Map<string, Site>();
  points.forEach(({ lat, lng }, index) => {
    const key = `${lat} ${lng}`;
    const site = sites.get(key) ?? { x: lng * scale, y: lat, indexes: [], position: 0 };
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
export function within(radius: number, site: Site): Site[] {
  const found = [];
  for (let other = site.west; other && site.x - other.x < radius; other = other.west) {
    if (distance(site, other) < radius) found.push(other);
  }
  for (let other = site.east; other && other.x - site.x < radius; other = other.east) {
    if (distance(site, other) < radius) found.push(other);
  }
  return found;
}
