import { doorOf } from '../../utils/domain/courier/doors';
import { groupBy } from '../../utils/domain/lists';
import { isUnresolved } from '../../utils/domain/model';
import { shipmentSubject } from '../../utils/domain/queue/kinds';
import type { State } from '../makeStore';
import { createSelector } from './createSelector';
import { selectRefused } from './outbox';
import { selectStops, totalToCollect, type Stop } from './route';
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

/** The courier's parcels for this shipment's door, finished ones too. */
export const selectDoorStops = (state: State, id: string) =>
  selectStops(state, selectDoors(state).get(id) ?? []).filter(({ withdrawn }) => !withdrawn);

/** The parcels that can be delivered together with this one. A refused outcome is corrected alone. */
export function selectDeliverable(state: State, id: string): Stop[] {
  const isRefused = (one: string) => selectRefused(state, shipmentSubject(one)) !== undefined;
  if (isRefused(id)) return [];
  return selectDoorStops(state, id).filter(
    (stop) => stop.id !== id && isUnresolved(stop) && !isRefused(stop.id),
  );
}

/** What the parcels that are still to be delivered at this door come to. Null if there are none. */
export function selectDueAtDoor(state: State, id: string) {
  const open = selectDoorStops(state, id).filter(isUnresolved);
  return open.length > 0 ? totalToCollect(open) : null;
}
