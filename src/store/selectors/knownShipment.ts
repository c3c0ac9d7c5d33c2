import { knownShipment } from '../../utils/domain/warehouse/knownShipment';
import type { State } from '../makeStore';
import { createSelector } from './createSelector';
import { selectActions } from './outbox';

export const selectKnownShipment = createSelector(
  [selectActions, (_: State, number: string) => number],
  knownShipment,
);
