import { groupsOf } from '../../utils/domain/courier/plan/routeStops';
import { createSelector } from './createSelector';
import { selectRouteStops } from './plan';
import type { HeadingRow } from './routeRows';

/**
 * One row for each open parcel, in driving order. The first of a group carries its heading. They
 * come from the Route screen's selector, so Start shift has nothing left to compute.
 */
export const selectOpenDayRows = createSelector([selectRouteStops], ({ ahead, later }) => {
  const groups = groupsOf([...ahead, ...later]);
  return groups.flatMap((group, index): { id: string; heading?: HeadingRow }[] => {
    const [{ area }] = group;
    const parcels = group.flatMap(({ ids }) => ids);
    const heading: HeadingRow = {
      kind: 'heading',
      key: area.key,
      section: area,
      stopCount: parcels.length,
      opensCity: area.city !== groups[index - 1]?.[0].area.city,
    };
    return parcels.map((id, at) => (at === 0 ? { id, heading } : { id }));
  });
});
