import type { Visit } from './visits.ts';

const REMEMBERED_AREAS = 200;

/** Sorts by the courier's order of areas. An area not in it ends its city, or else the route. */
export function inAreaOrder(visits: readonly Visit[], areaOrder: readonly string[]): Visit[] {
  const ranks = new Map(areaOrder.map((key, rank) => [key, rank]));
  const cityEnds = new Map<string, number>();
  for (const { area } of visits) {
    const rank = ranks.get(area.key);
    if (rank !== undefined) cityEnds.set(area.city, Math.max(rank, cityEnds.get(area.city) ?? 0));
  }
  const rankOf = ({ area }: Visit) =>
    ranks.get(area.key) ?? (cityEnds.get(area.city) ?? areaOrder.length) + 0.5;
  return [...visits].sort((a, b) => rankOf(a) - rankOf(b));
}

/** Today's order of areas, with each area of earlier days kept behind the one that it followed. */
export function rememberAreas(today: readonly string[], earlier: readonly string[]): string[] {
  const keys = [...new Set(today)].slice(0, REMEMBERED_AREAS);
  // What the courier has just put first stays first.
  let index = 1;
  for (const key of earlier) {
    if (keys.includes(key)) index = keys.indexOf(key) + 1;
    else if (keys.length < REMEMBERED_AREAS) keys.splice(index++, 0, key);
  }
  return keys;
}
