import type { OutcomeAction } from '../../utils/domain/queue/action';
import type { State } from '../makeStore';
import { createSelector } from './createSelector';
import { selectQueue } from './outbox';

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
