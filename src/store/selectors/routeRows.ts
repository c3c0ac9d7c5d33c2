import type { Day } from '../../utils/domain/courier/day';
import type { Area } from '../../utils/domain/courier/grouping';
import { groupsOf, type RouteStop } from '../../utils/domain/courier/plan/routeStops';
import type { State } from '../makeStore';
import { createSelector } from './createSelector';
import { selectDay } from './day';
import { selectNextStop, selectPlan, selectRouteStops } from './plan';
import {
  countByStatus,
  filterOf,
  selectFound,
  selectStatusCounts,
  type StatusCounts,
  type StatusFilter,
} from './routeList';

type Section = Area | 'later' | 'done';

export interface HeadingRow {
  kind: 'heading';
  key: string;
  section: Section;
  stopCount: number;
  /** The group above is in another city. */
  opensCity: boolean;
  /** Absent where there is nothing to fold. */
  fold?: { key: string; isFolded: boolean };
}

export type RouteRow = HeadingRow | { kind: 'stop' | 'next'; key: string; ids: RouteStop['ids'] };

/** A door that matches keeps all of its parcels, and leads with one that matched. */
const matching = (stops: RouteStop[], found: ReadonlySet<string> | null) =>
  found === null
    ? stops
    : stops.flatMap((stop): RouteStop | [] => {
        const match = stop.ids.find((id) => found.has(id));
        return match ? { ...stop, ids: [match, ...stop.ids.filter((id) => id !== match)] } : [];
      });

const byArea = (stops: RouteStop[]) =>
  groupsOf(stops).map((group): [Section, RouteStop[]] => [group[0].area, group]);

function sectionsOf(
  { chosen, ahead, later, finished }: ReturnType<typeof selectRouteStops>,
  day: Day,
  found: ReadonlySet<string> | null,
  filter: StatusFilter,
): [Section, RouteStop[]][] {
  if (filter === 'later') return [['later', matching(later, found)]];
  if (filter !== 'all' && filter !== 'unresolved') {
    return byArea(
      matching(finished, found).filter(({ ids: [id] }) => {
        const shipment = day.shipments.get(id);
        return shipment && filterOf(shipment, day) === filter;
      }),
    );
  }
  const toDrive = chosen ? [chosen, ...ahead.filter((stop) => stop !== chosen)] : ahead;
  const done = (filter === 'all' ? matching(finished, found) : []).map((stop) => ({
    stop,
    seq: day.outcomes.get(stop.ids[0])?.seq ?? 0,
  }));
  return [
    ...byArea(matching(toDrive, found)),
    ['later', matching(later, found)],
    // The latest is the likeliest to be looked at again.
    ['done', done.sort((a, b) => b.seq - a.seq).map(({ stop }) => stop)],
  ];
}

/** The next stop is the first row under the first heading, and no fold hides it. */
export const selectRouteRows = createSelector(
  [
    selectRouteStops,
    selectNextStop,
    selectDay,
    (state: State) => selectPlan(state).folded,
    selectFound,
    (_: State, _query: string, filter: StatusFilter) => filter,
  ],
  (stops, next, day, folded, found, filter) => {
    const isDriving = !found && (filter === 'all' || filter === 'unresolved');
    const rows: RouteRow[] = [];
    const timesSeen = new Map<string, number>();
    let cityAbove: string | undefined;

    for (const [section, members] of sectionsOf(stops, day, found, filter)) {
      if (members.length === 0) continue;
      const { key, city } = typeof section === 'string' ? { key: section, city: '' } : section;
      const canFold = isDriving && members.length > 1;
      const isFolded = canFold && folded.includes(key);
      timesSeen.set(key, (timesSeen.get(key) ?? 0) + 1);
      rows.push({
        kind: 'heading',
        key: `${key}#${timesSeen.get(key)}`,
        section,
        stopCount: members.length,
        opensCity: city !== cityAbove,
        fold: canFold ? { key, isFolded } : undefined,
      });
      cityAbove = city;
      for (const stop of members) {
        const kind = isDriving && stop === next ? 'next' : 'stop';
        if (kind === 'next' || !isFolded) rows.push({ kind, key: stop.ids[0], ids: stop.ids });
      }
    }
    return rows;
  },
);

/** How many parcels each filter would show of those that match the search. */
export const selectFilterCounts = createSelector(
  [selectDay, selectStatusCounts, selectRouteStops, selectFound],
  (day, ofRoute, { later }, found): StatusCounts => ({
    ...(found ? countByStatus(day, found) : ofRoute),
    later: later.flatMap(({ ids }) => ids).filter((id) => found?.has(id) ?? true).length,
  }),
);
