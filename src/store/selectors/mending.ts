import { isUnresolved } from '../../utils/domain/model';
import type { OutcomeAction } from '../../utils/domain/queue/action';
import { shipmentSubject } from '../../utils/domain/queue/kinds';
import type { State } from '../makeStore';
import { createSelector } from './createSelector';
import { selectDay, selectIsDayOpen } from './day';
import { selectQueue, selectRefused } from './outbox';

export interface UndoableSave {
  id: string;
  outcomes: OutcomeAction[];
}

export const selectAwaitsUndo = ({ undo }: State, actionId: string) =>
  undo.some(({ actionIds }) => actionIds.includes(actionId));

/** Oldest first. A save whose write failed, or that was undone, has no outcomes and is left out. */
export const selectUndoableSaves = createSelector(
  [(state: State) => state.undo, selectQueue],
  (saves, queue): UndoableSave[] =>
    saves.flatMap(({ id, actionIds }) => {
      const outcomes = queue
        .filter((action) => action.kind === 'recordOutcome')
        .filter((outcome) => actionIds.includes(outcome.id));
      return outcomes.length > 0 ? { id, outcomes } : [];
    }),
);

export const selectLastSave = (state: State) => selectUndoableSaves(state).at(-1);

export type Mending =
  { way: 'undo'; save: UndoableSave } | { way: 'reopen' | 'askOffice'; outcome: OutcomeAction };

/** How a finished stop's outcome can be taken back in the open day. Compare it shallowly. */
export function selectMending(state: State, shipmentId: string): Mending | undefined {
  const { shipments, outcomes } = selectDay(state);
  const [shipment, outcome] = [shipments.get(shipmentId), outcomes.get(shipmentId)];
  const save = selectUndoableSaves(state).find((one) => outcome && one.outcomes.includes(outcome));
  if (save) return { way: 'undo', save };

  const isFinished = shipment && outcome && !isUnresolved(shipment);
  // A refused outcome is corrected instead.
  if (!isFinished || !selectIsDayOpen(state) || selectRefused(state, shipmentSubject(shipmentId))) {
    return undefined;
  }
  const isUntouched = shipment.status === outcome.payload.outcome && !shipment.offRoute;
  const isOffered = state.records?.offers?.includes('reopenings');
  return { way: isOffered && isUntouched ? 'reopen' : 'askOffice', outcome };
}
