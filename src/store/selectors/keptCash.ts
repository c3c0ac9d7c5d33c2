import { createSelector } from './createSelector';
import { selectDay } from './day';

/** The parcels whose cash is outside the takings only because their delivery was reopened. */
export const selectKeptIds = createSelector([selectDay], ({ payments }) =>
  [...payments].flatMap(([id, { isKept }]) => (isKept ? id : [])),
);
