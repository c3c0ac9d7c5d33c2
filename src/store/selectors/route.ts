import { shipmentSubject } from '../../utils/domain/queue/action';
import type { Shipment } from '../../utils/domain/model';
import type { State } from '../makeStore';
import { createSelector } from './createSelector';
import { selectDay } from './day';
import { selectActions, selectUnsent } from './outbox';

/** A shipment with what this phone knows about it. Flat, so that rows can compare it shallowly. */
export interface Stop extends Shipment {
  unsent?: 'waiting' | 'flagged';
  changedByOffice: boolean;
  /** No longer this courier's. */
  withdrawn: boolean;
}

const selectConflicted = createSelector([selectActions], (actions) => {
  const conflicted = new Set<string>();
  for (const action of actions) {
    if (action.kind !== 'recordOutcome') continue;
    if (action.state === 'rejected') conflicted.add(action.payload.shipmentId);
    else conflicted.delete(action.payload.shipmentId);
  }
  return conflicted;
});

export function selectStop(state: State, id: string): Stop | undefined {
  const { shipments, withdrawn } = selectDay(state);
  const shipment = shipments.get(id) ?? withdrawn.get(id);
  return (
    shipment && {
      ...shipment,
      unsent: selectUnsent(state, shipmentSubject(id)),
      changedByOffice: selectConflicted(state).has(id),
      withdrawn: !shipments.has(id),
    }
  );
}
