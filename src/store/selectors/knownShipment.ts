import { knownShipment } from '../../utils/domain/warehouse/knownShipment';
import { stateOf } from '../../utils/domain/warehouse/runningList';
import type { State } from '../makeStore';
import { createSelector } from './createSelector';
import { selectAnnounced } from './intake';
import { selectActions } from './outbox';
import { selectRow } from './runningList';

const theNumber = (_: State, number: string) => number;

export const selectKnownShipment = createSelector([selectActions, theNumber], knownShipment);

/** Has its own memory, since a scanner asks about its parcel while another one's screen is open. */
export const selectKnownCity = createSelector(
  [selectActions, theNumber],
  (actions, number) => knownShipment(actions, number)?.shipment.city,
);

/** Whether the running list or an open batch has a parcel with this normalised number. */
export function selectIsKnownNumber(state: State, number: string): boolean {
  const row = selectRow(state, number);
  return row ? stateOf(row) !== 'unknown' : selectAnnounced(state).has(number);
}
