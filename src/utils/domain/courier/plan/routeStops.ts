import { runsOf, sortBy } from '../../lists.ts';
import type { Area } from '../grouping.ts';
import { rememberAreas } from './areaOrder.ts';
import type { Plan, PlanMark } from './plan.ts';

/** One call of the van: the open parcels for a door, or one finished parcel. */
export interface RouteStop {
  ids: [string, ...string[]];
  area: Area;
}

interface Route {
  order: readonly string[];
  areas: ReadonlyMap<string, Area>;
  /** By shipment id, the ids of all the parcels for its door. */
  doors: ReadonlyMap<string, readonly string[]>;
  /** By shipment id, the marks that still apply. */
  marks: ReadonlyMap<string, PlanMark>;
  isOpen: (id: string) => boolean;
}

/** Sorts the route's stops by what is to be done with them. `ahead` is in the plan's order. */
export function sortStops({ order, areas, doors, marks, isOpen }: Route) {
  const [ahead, finished]: [RouteStop[], RouteStop[]] = [[], []];
  const later: { stop: RouteStop; time: string }[] = [];
  const gathered = new Set<string>();
  let chosen: RouteStop | undefined;

  for (const id of order) {
    const area = areas.get(id);
    if (!area || gathered.has(id)) continue;
    const stop: RouteStop = { ids: [id], area };
    if (!isOpen(id)) {
      finished.push(stop);
      continue;
    }
    let mark = marks.get(id);
    for (const other of doors.get(id) ?? []) {
      if (other === id || !isOpen(other)) continue;
      stop.ids.push(other);
      gathered.add(other);
      mark ??= marks.get(other);
    }
    if (mark?.kind === 'later') later.push({ stop, time: mark.time ?? '24:00' });
    else ahead.push(stop);
    if (mark?.kind === 'next') chosen = stop;
  }
  const byTime = sortBy(later, ({ time }) => time).map(({ stop }) => stop);
  return { chosen, ahead, later: byTime, finished };
}

export const groupsOf = (stops: readonly RouteStop[]) => runsOf(stops, ({ area }) => area);

/**
 * Moves whole groups to just before or after another. Each is named by the ids of its parcels. The
 * finished and postponed stops among them go along.
 */
export function moveStops(
  plan: Plan,
  moved: ReadonlySet<string>,
  side: 'before' | 'after',
  neighbor: ReadonlySet<string>,
): Plan {
  const runs = runsOf(plan.order, ({ area }) => area);
  const holds = (ids: ReadonlySet<string>) => (run: Plan['order']) =>
    run.some(({ id }) => ids.has(id));
  const going = runs.filter(holds(moved));
  const staying = runs.filter((run) => !going.includes(run));
  const isNeighbor = staying.map(holds(neighbor));
  if (!isNeighbor.includes(true)) return plan;

  const index = side === 'before' ? isNeighbor.indexOf(true) : isNeighbor.lastIndexOf(true) + 1;
  staying.splice(index, 0, ...going);
  const areaOrder = rememberAreas(
    staying.map(([{ area }]) => area),
    plan.areaOrder,
  );
  return { ...plan, order: staying.flat(), areaOrder, isRearranged: true };
}
