import { knownShipment } from '../../utils/domain/warehouse/knownShipment';
import { stateOf } from '../../utils/domain/warehouse/runningList';
import type { State } from '../makeStore';
import { createSelector } from './createSelector';
import { selectAnnounced } from './intake';
import { selectActions } from './outbox';
import { selectRow } from './runningList';

export const selectKnownShipment = createSelector(
  [selectActions, (_: State, number: string) => number],
  knownShipment,
);

/** Whether the running list or an open batch has a parcel with this normalised number. */
export function selectIsKnownNumber(state: State, number: string): boolean {
  const row = selectRow(state, number);
  return row ? stateOf(row) !== 'unknown' : selectAnnounced(state).has(number);
}
