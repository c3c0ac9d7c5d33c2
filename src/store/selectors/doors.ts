import { doorOf } from '../../utils/domain/courier/doors';
import { groupBy } from '../../utils/domain/courier/journal';
import { createSelector } from './createSelector';
import { selectListed } from './routeList';

/** By shipment id, the ids of all the parcels for its door, itself included. */
export const selectDoors = createSelector([selectListed], (listed) => {
  const doors = new Map<string, string[]>();
  for (const parcels of groupBy(listed, doorOf).values()) {
    const ids = parcels.map(({ id }) => id);
    for (const id of ids) doors.set(id, ids);
  }
  return doors;
});
