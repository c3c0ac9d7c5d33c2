import { deriveDay } from '../../utils/domain/courier/day';
import type { State } from '../makeStore';
import { selectCourierId, selectHistory, selectJournal } from './books';
import { createSelector } from './createSelector';

/** Without the time of the refresh, so that one with no news derives nothing again. */
const selectRoute = createSelector(
  [(state: State) => state.records?.shipments, (state: State) => state.records?.payouts ?? null],
  (shipments, payouts) => (shipments ? { shipments, payouts } : null),
);

export const selectDay = createSelector(
  [selectRoute, selectJournal, selectHistory, selectCourierId],
  deriveDay,
);

export const selectIsDayOpen = (state: State) => selectDay(state).workDay?.state === 'open';

export const selectExpenses = createSelector([selectDay], (day) => [...day.expenses.values()]);

/** The open day's latest settlement, if it came back and the day awaits another review. */
export const selectRefusedSettlement = createSelector([selectJournal], (journal) => {
  const latest = journal.settlements.filter(journal.isCurrent).pop();
  return latest?.state === 'rejected' ? latest : undefined;
});
