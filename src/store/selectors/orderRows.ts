import type { Area } from '../../utils/domain/courier/grouping';
import type { RouteStop } from '../../utils/domain/courier/plan/routeStops';
import { runsOf } from '../../utils/domain/lists';
import { createSelector } from './createSelector';
import { selectGroups } from './plan';

export type Move = 'up' | 'down' | 'first';

/** A group, or a whole city, as the courier can move it. */
export interface OrderRow {
  key: string;
  area: Area;
  isCity: boolean;
  stops: RouteStop[];
  /** For each move that is possible, the stops that it goes past. */
  past: Partial<Record<Move, RouteStop[]>>;
}

const around = (list: RouteStop[][], index: number) => ({
  first: index > 0 ? list[0] : undefined,
  up: list[index - 1],
  down: list[index + 1],
});

/** The groups that are still to drive. A city of several has a row of its own above them. */
export const selectOrderRows = createSelector([selectGroups], (groups) => {
  const cities = runsOf(groups, ([{ area }]) => area.city);
  const wholeCities = cities.map((city) => city.flat());

  return cities.flatMap((city, index): OrderRow[] => {
    const rows = city.map((stops) => {
      const [{ ids, area }] = stops;
      const past = around(groups, groups.indexOf(stops));
      return { key: ids[0], area, isCity: false, stops, past };
    });
    if (city.length === 1 || cities.length === 1) return rows;
    const [[{ ids, area }]] = city;
    const past = around(wholeCities, index);
    return [{ key: `city ${ids[0]}`, area, isCity: true, stops: city.flat(), past }, ...rows];
  });
});
