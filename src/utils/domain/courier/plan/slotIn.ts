import { distance } from '../../points.ts';
import type { Visit } from './visits.ts';

/** The place in a list between two visits. `index` is that of `after`. */
interface Gap {
  index: number;
  before: Visit;
  after: Visit | undefined;
}

/** Where a visit goes among those of its area: by house number, on its own street if that is there. */
export function indexByAddress(visits: readonly Visit[], visit: Visit): number {
  const inArea = visits.filter(({ area }) => area === visit.area);
  const inStreet = inArea.filter(({ street }) => street === visit.street);
  const peers = inStreet.length > 0 ? inStreet : inArea.filter(({ point }) => !point);
  const successor = peers.find(({ address }) => address > visit.address);
  const last = peers.at(-1) ?? inArea.at(-1);
  if (successor) return visits.indexOf(successor);
  return last ? visits.indexOf(last) + 1 : visits.length;
}

/** Undefined if coordinates do not tell. */
function cheapest(gaps: Gap[], { point }: Visit): Gap | undefined {
  if (!point) return undefined;
  const detour = ({ before, after }: Gap) =>
    distance(before.point, point) +
    distance(point, after?.point) -
    distance(before.point, after?.point);
  return gaps
    .filter(({ before, after }) => before.point && (!after || after.point))
    .reduce<Gap | undefined>(
      (best, gap) => (best && detour(best) <= detour(gap) ? best : gap),
      undefined,
    );
}

/** The place for the first visit of an area, which splits no other area and no other city. */
function gapForNewArea(gaps: Gap[], visit: Visit, areaOrder: readonly string[]) {
  const borders = gaps.filter(({ before, after }) => before.area !== after?.area);
  const rankOf = (one: Visit | undefined) => (one ? areaOrder.indexOf(one.area.key) : -1);
  const remembered =
    rankOf(visit) >= 0 && borders.find(({ after }) => rankOf(after) > rankOf(visit));
  if (remembered) return remembered;

  const inCity = borders.filter(({ before, after }) =>
    [before.area.city, after?.area.city].includes(visit.area.city),
  );
  const allowed =
    inCity.length > 0
      ? inCity
      : borders.filter(({ before, after }) => before.area.city !== after?.area.city);
  return cheapest(allowed, visit) ?? allowed.at(-1);
}

function indexFor(ahead: Visit[], visit: Visit, areaOrder: readonly string[]): number {
  const gaps = ahead.map((before, at): Gap => ({ index: at + 1, before, after: ahead[at + 1] }));
  const atDoor = gaps.filter(({ before }) => before.door === visit.door).pop();
  if (atDoor) return atDoor.index;

  const inArea = gaps.filter(
    ({ before, after }) => before.area === visit.area || after?.area === visit.area,
  );
  if (inArea.length === 0) return gapForNewArea(gaps, visit, areaOrder)?.index ?? 0;
  return cheapest(inArea, visit)?.index ?? Math.max(1, indexByAddress(ahead, visit));
}

/**
 * Adds visits among the stops that are still ahead, and moves no other. None goes before the first
 * of those, since the courier may be driving there.
 */
export function slotIn(
  order: readonly Visit[],
  added: readonly Visit[],
  isAhead: (id: string) => boolean,
  areaOrder: readonly string[],
): Visit[] {
  const result = [...order];
  const ahead = order.filter(({ id }) => isAhead(id));
  for (const visit of added) {
    const index = indexFor(ahead, visit, areaOrder);
    const before = ahead[index - 1];
    result.splice(before ? result.indexOf(before) + 1 : result.length, 0, visit);
    ahead.splice(index, 0, visit);
  }
  return result;
}
