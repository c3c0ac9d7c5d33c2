import { deriveDay } from '../../utils/domain/courier/day';
import type { State } from '../makeStore';
import { createSelector } from './createSelector';
import { selectActions } from './outbox';
import { selectUser } from './session';

export const selectDay = createSelector(
  [(state: State) => state.records, selectActions, (state: State) => selectUser(state)?.id ?? ''],
  deriveDay,
);

export const selectIsDayOpen = (state: State) => selectDay(state).workDay?.state === 'open';

export const selectExpenses = createSelector([selectDay], (day) => [...day.expenses.values()]);

/** Why the latest settlement came back, while its day awaits another review. */
export function selectSettlementRefusal(state: State) {
  const latest = selectActions(state)
    .filter(({ kind }) => kind === 'settle')
    .pop();
  return latest?.state === 'rejected' && selectIsDayOpen(state) ? latest.lastError : undefined;
}
