import type { Books } from '../../utils/domain/courier/books';
import { indexHistory } from '../../utils/domain/courier/history';
import { readJournal } from '../../utils/domain/courier/journal';
import { neededPhotos } from '../../utils/domain/courier/retention';
import type { State } from '../makeStore';
import { photoOf } from '../persist/draft';
import { createSelector } from './createSelector';
import { selectActions } from './outbox';
import { selectUser } from './session';

export const selectHistory = createSelector([(state: State) => state.books.days], indexHistory);

const NO_ACTIONS: never[] = [];

/** An operator's thousands of scans belong to no work day. */
const selectCourierActions = (state: State) =>
  selectUser(state)?.role === 'operator' ? NO_ACTIONS : selectActions(state);

export const selectJournal = createSelector([selectCourierActions, selectHistory], readJournal);

export const selectNeededPhotos = createSelector(
  [
    selectJournal,
    (state: State) => photoOf(state.draft.current),
    (state: State) => photoOf(state.draft.stored),
  ],
  neededPhotos,
);

export const selectCourierId = (state: State) => selectUser(state)?.id ?? '';

export const selectBooks = (state: State): Books => ({
  courierId: selectCourierId(state),
  actions: selectActions(state),
  lastSeq: state.outbox.lastSeq,
  history: selectHistory(state),
  changes: state.books.changes,
  records: state.records,
});

export const selectUnseenChanges = createSelector(
  [(state: State) => state.books.changes],
  (changes) => changes.filter(({ seen }) => !seen),
);
