import { selectHistory } from './books';
import { selectUnaccepted } from './cash';
import { createSelector } from './createSelector';

/** Newest first, by date: the phone may learn late of a day that another phone settled. */
export const selectPastDays = createSelector([selectHistory], ({ days }) =>
  [...days].reverse().sort((a, b) => b.date.localeCompare(a.date)),
);

/**
 * The days in doubt that the courier is still asked about, since no settlement has handed over
 * their cash.
 */
export const selectDaysInDoubt = createSelector(
  [selectPastDays, selectUnaccepted],
  (days, unaccepted) => {
    const held = new Set(unaccepted.map(({ shipmentId }) => shipmentId));
    return days.filter(
      ({ state, parcels }, index) =>
        state === 'inDoubt' &&
        (index === 0 || parcels.some(({ shipmentId }) => held.has(shipmentId))),
    );
  },
);
