import { selectHistory } from './books';
import { createSelector } from './createSelector';

/** Newest first, by date: the phone may learn late of a day that another phone settled. */
export const selectPastDays = createSelector([selectHistory], ({ days }) =>
  [...days].reverse().sort((a, b) => b.date.localeCompare(a.date)),
);
