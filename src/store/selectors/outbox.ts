import {
  isDropped,
  isQueued,
  isRejectedScan,
  needsCorrection,
  subjectOf,
} from '../../utils/domain/queue/action';
import { obsoleteActions } from '../../utils/domain/queue/obsolete';
import type { State } from '../makeStore';
import { createSelector } from './createSelector';

export const selectStoredActions = createSelector([(state: State) => state.outbox.bySeq], (bySeq) =>
  Object.values(bySeq),
);

/** Still on disk, though the records have made them unnecessary. */
export const selectObsolete = createSelector(
  [(state: State) => state.records, selectStoredActions],
  (records, actions) => new Set(records ? obsoleteActions(records, actions) : []),
);

export const selectActions = createSelector(
  [selectStoredActions, selectObsolete],
  (actions, obsolete) =>
    obsolete.size > 0 ? actions.filter((action) => !obsolete.has(action)) : actions,
);

export const selectQueue = createSelector([selectActions], (actions) => actions.filter(isQueued));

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
