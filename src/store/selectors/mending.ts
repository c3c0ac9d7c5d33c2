import { isOpenIn } from '../../utils/domain/courier/day';
import type { Reopened } from '../../utils/domain/courier/journal';
import { isUnresolved } from '../../utils/domain/model';
import { stands, type Action, type OutcomeAction } from '../../utils/domain/queue/action';
import { shipmentSubject } from '../../utils/domain/queue/kinds';
import type { State } from '../makeStore';
import { selectJournal } from './books';
import { createSelector } from './createSelector';
import { selectDay, selectIsDayOpen } from './day';
import { selectDropped, selectQueue, selectRefused } from './outbox';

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

const selectFailedReopenings = createSelector([selectJournal], ({ actions }) =>
  actions.filter((action) => action.kind === 'reopen').filter((action) => !stands(action)),
);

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
  // An outcome that was inferred from its shipment has an id that the platform does not know.
  const isOffered = state.records?.offers?.includes('reopenings') && !outcome.isInferred;
  const wasRefused = selectFailedReopenings(state).some(
    (one) => one.payload.eventId === outcome.id && one.state === 'rejected',
  );
  return { way: isOffered && isUntouched && !wasRefused ? 'reopen' : 'askOffice', outcome };
}

export const selectOutcome = (state: State, eventId: string) =>
  selectJournal(state).recorded.find(({ id }) => id === eventId);

/** By the id of each reopened outcome. */
export const selectReopenings = createSelector(
  [selectJournal],
  (journal) => new Map(journal.reopened.map(({ outcome, reopening }) => [outcome.id, reopening])),
);

/** What has come between since the courier began to reopen this outcome, if anything has. */
export function selectReopenObstacle(state: State, { id, payload }: OutcomeAction) {
  const reopening = selectReopenings(state).get(id);
  if (reopening) return reopening.adopted ? 'reopenedElsewhere' : undefined;
  if (!selectIsDayOpen(state)) return 'dayNotOpen';
  const mending = selectMending(state, payload.shipmentId);
  return mending?.way === 'reopen' && mending.outcome.id === id ? undefined : 'changed';
}

const NONE: Reopened[] = [];

/** Oldest first. */
export const selectReopened = (state: State, shipmentId: string) =>
  selectDay(state).reopened.get(shipmentId) ?? NONE;

/** Today's reopening of a stop that has had no outcome since. */
export function selectFreshReopening(state: State, shipmentId: string) {
  const day = selectDay(state);
  const reopening = selectReopened(state, shipmentId).at(-1)?.reopening;
  if (!reopening || !isOpenIn(day, shipmentId)) return undefined;
  const isOvertaken = (day.outcomes.get(shipmentId)?.seq ?? 0) > reopening.seq;
  return selectJournal(state).isCurrent(reopening) && !isOvertaken ? reopening : undefined;
}

/** The outcome of a finished stop, if it stands although the courier tried to reopen it. */
export function selectNotReopened(state: State, shipmentId: string) {
  const day = selectDay(state);
  const outcome = day.outcomes.get(shipmentId);
  const hasFailed = selectFailedReopenings(state).some(
    (one) => one.payload.eventId === outcome?.id,
  );
  return hasFailed && !isOpenIn(day, shipmentId) ? outcome : undefined;
}

const eventIdOf = (action: Action) =>
  action.kind === 'reopen' ? action.payload.eventId : action.id;

/**
 * The rejected and discarded actions that the user is shown. An outcome that was reopened since is
 * left out.
 */
export const selectSetbacks = createSelector(
  [selectDropped, selectReopenings],
  (dropped, reopenings) => dropped.filter((action) => !reopenings.has(eventIdOf(action))),
);
