import { groupBy, runsOf, sortBy } from '../../lists.ts';
import { distance, type Point } from '../../points.ts';
import { shortestPath } from '../../stopOrder.ts';
import { inAreaOrder } from './areaOrder.ts';
import { indexByAddress } from './slotIn.ts';
import { centreOf, type Visit } from './visits.ts';

/** Where a stretch of the route is entered from and left for, as far as that is known. */
interface Ends {
  from?: Point;
  to?: Point;
}

/** The items that have a point, along a short path between the two ends. */
function alongPath<T>(
  items: T[],
  pointOf: (item: T) => Point | undefined,
  { from, to }: Ends,
): T[] {
  const located = items.flatMap((item) => {
    const point = pointOf(item);
    return point ? { item, point } : [];
  });
  const points = located.map(({ point }) => point);
  const startingAt = (start?: Point) =>
    shortestPath(points, start).flatMap((index) => located[index] ?? []);
  const lengthOf = (path: typeof located) =>
    [...path.map(({ point }) => point), to].reduce(
      (sum, point, index) => sum + distance(path[index - 1]?.point ?? from, point),
      0,
    );

  // A path can be tied down at one end only, so each end is tried.
  const forwards = startingAt(from);
  const backwards = to ? startingAt(to).reverse() : forwards;
  return (lengthOf(backwards) < lengthOf(forwards) ? backwards : forwards).map(({ item }) => item);
}

/** Groups without coordinates come last, in the order that they had. */
const unlocated = (groups: Visit[][]) => groups.filter((group) => !centreOf(group));

/** About a screenful. With no more stops than this in any city, the alphabet serves as well. */
const MANY_STOPS = 10;

/** The van most likely sets out from where most of the stops are, so that end comes first. */
function fromBusyEnd(groups: Visit[][]): Visit[][] {
  const path = alongPath(groups, centreOf, {});
  const centre = centreOf(groups.flat());
  const remoteness = (group: Visit[] = []) => distance(centre, centreOf(group));
  if (remoteness(path.at(-1)) < remoteness(path[0])) path.reverse();
  const cities = [...path, ...unlocated(groups)];

  // The busiest city has no place on the path without coordinates, and the day still starts there.
  const [busiest] = [...cities].sort((a, b) => b.length - a.length);
  if (!busiest || centreOf(busiest) || busiest.length <= MANY_STOPS) return cities;
  return [busiest, ...cities.filter((city) => city !== busiest)];
}

/** Orders the inside of each group, from where the last one ended towards the next. */
function throughEach(groups: Visit[][], order: (group: Visit[], ends: Ends) => Visit[]): Visit[] {
  let from: Point | undefined;
  return groups.flatMap((group, index) => {
    const ordered = order(group, { from, to: centreOf(groups[index + 1] ?? []) });
    from = ordered.filter(({ point }) => point).pop()?.point ?? from;
    return ordered;
  });
}

function orderStops(area: Visit[], ends: Ends): Visit[] {
  const byAddress = sortBy(area, ({ address, door, id }) => `${address}\n${door}\n${id}`);
  const path = alongPath(byAddress, ({ point }) => point, ends);
  if (path.length === 0) return byAddress;
  for (const visit of byAddress) {
    if (!visit.point) path.splice(indexByAddress(path, visit), 0, visit);
  }
  return path;
}

const areasIn = (visits: readonly Visit[]) => runsOf(visits, ({ area }) => area);

function orderAreas(city: Visit[], ends: Ends): Visit[] {
  const areas = areasIn(city);
  return [...alongPath(areas, centreOf, ends), ...unlocated(areas)].flat();
}

/** Orders cities, then areas, then stops. It takes the visits as `visitsOf` groups them. */
export function suggestOrder(visits: readonly Visit[], areaOrder: readonly string[]): Visit[] {
  const byArea = throughEach(fromBusyEnd(runsOf(visits, ({ area }) => area.city)), orderAreas);
  return throughEach(areasIn(inAreaOrder(byArea, areaOrder)), orderStops);
}

/** The office's order. A visit that it did not number follows its door or area, or is last. */
export function inSequence(order: readonly Visit[]): Visit[] {
  const numbered = order
    .filter(({ sequence }) => sequence !== undefined)
    .sort((a, b) => (a.sequence ?? 0) - (b.sequence ?? 0));
  const lastAtDoor = new Map(numbered.map(({ door, id }) => [door, id]));
  const lastInArea = new Map(numbered.map(({ area, id }) => [area, id]));
  const followers = groupBy(
    order.filter(({ sequence }) => sequence === undefined),
    ({ door, area }) => lastAtDoor.get(door) ?? lastInArea.get(area) ?? '',
  );
  return [
    ...numbered.flatMap((visit) => [visit, ...(followers.get(visit.id) ?? [])]),
    ...(followers.get('') ?? []),
  ];
}
