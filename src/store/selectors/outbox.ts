import {
  batchIdOf,
  isDropped,
  isQueued,
  isRejectedScan,
  needsCorrection,
} from '../../utils/domain/queue/action';
import { subjectOf } from '../../utils/domain/queue/kinds';
import type { State } from '../makeStore';
import { createSelector } from './createSelector';

/** In replay order. It is a copy, since a frozen list takes three times as long to walk. */
export const selectActions = createSelector([(state: State) => state.outbox.actions], (actions) => [
  ...actions,
]);

export const selectQueue = createSelector([selectActions], (actions) => actions.filter(isQueued));

export const selectQueuedOpenings = createSelector([selectQueue], (queue) =>
  queue.filter(({ kind }) => kind === 'openDay'),
);

/** Without the scans that the platform rejected, which are flagged on the running list. */
export const selectDropped = createSelector([selectActions], (actions) =>
  actions.filter((action) => isDropped(action) && !isRejectedScan(action)),
);

export const selectPendingCount = (state: State) => selectQueue(state).length;

const selectFlagged = createSelector([selectQueue], (queue) =>
  queue.filter(({ state }) => state === 'flagged'),
);

export const selectFlaggedCount = (state: State) => selectFlagged(state).length;

/** The refused action on this subject, whose place the next save takes. */
export const selectRefused = (state: State, subject: string) =>
  selectFlagged(state).find((action) => needsCorrection(action) && subjectOf(action) === subject);

const selectQueuedSubjects = createSelector([selectQueue], (queue) => {
  const states = new Map<string, 'waiting' | 'flagged'>();
  for (const action of queue) {
    const subject = subjectOf(action);
    if (!states.has(subject))
      states.set(subject, action.state === 'flagged' ? 'flagged' : 'waiting');
  }
  return states;
});

/** Undefined once the platform has all that was done to this subject. */
export const selectUnsent = (state: State, subject: string) =>
  selectQueuedSubjects(state).get(subject);

/** The queue as it is listed: a batch's closing stands for its parcels, until one meets trouble. */
export const selectListedQueue = createSelector([selectQueue], (queue) => {
  const closing = new Set(
    queue.flatMap((one) => (one.kind === 'closeBatch' ? one.payload.id : [])),
  );
  return queue.filter((action) => action.attempts > 0 || !closing.has(batchIdOf(action) ?? ''));
});

export const selectUnsentOfBatch = (state: State, batchId: string) =>
  selectQueue(state).filter((action) => batchIdOf(action) === batchId && !needsCorrection(action))
    .length;
