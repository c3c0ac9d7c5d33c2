import { isOpenIn } from '../../utils/domain/courier/day';
import { runsOf } from '../../utils/domain/lists';
import { createSelector } from './createSelector';
import { selectDay } from './day';
import { selectAreas, selectDrivingOrder } from './plan';
import type { HeadingRow } from './routeRows';

/** One row for each open parcel, in driving order. The first of a group carries its heading. */
export const selectOpenDayRows = createSelector(
  [selectDrivingOrder, selectAreas, selectDay],
  (order, areas, day) => {
    const open = order.filter((id) => isOpenIn(day, id));
    const groups = runsOf(open, (id) => areas.get(id));
    return groups.flatMap(([first, ...rest], index): { id: string; heading?: HeadingRow }[] => {
      const [section, above] = [areas.get(first), areas.get(groups[index - 1]?.[0] ?? '')];
      const heading = section && {
        kind: 'heading' as const,
        key: first,
        section,
        stopCount: rest.length + 1,
        opensCity: section.city !== above?.city,
      };
      return [{ id: first, heading }, ...rest.map((id) => ({ id }))];
    });
  },
);
