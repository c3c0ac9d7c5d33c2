import { isParcelChange, type ParcelChange } from '../../utils/domain/courier/changes';
import { groupBy } from '../../utils/domain/lists';
import type { OutcomeAction } from '../../utils/domain/queue/action';
import type { State } from '../makeStore';
import { selectJournal } from './books';
import { createSelector } from './createSelector';
import { selectDay } from './day';

const NO_CHANGES: ParcelChange[] = [];

const selectChangesByStop = createSelector([(state: State) => state.books.changes], (changes) =>
  groupBy(changes.filter(isParcelChange), ({ id }) => id),
);

/** What the office changed in this stop. Compare it shallowly. */
export const selectStopChanges = (state: State, id: string) =>
  selectChangesByStop(state).get(id) ?? NO_CHANGES;

/** This phone's latest outcome, and another phone's if that is the one that stands. Compare it shallowly. */
export function selectRecorded(state: State, id: string): OutcomeAction[] {
  const outcomes = selectDay(state).unreopened.get(id) ?? [];
  const standing = selectDay(state).outcomes.get(id);
  const latest = outcomes.filter(({ adopted }) => !adopted).pop() ?? outcomes.at(-1);
  const isOfToday = latest && selectJournal(state).isCurrent(latest);
  return outcomes.filter((one) => one === standing || (one === latest && (isOfToday || !standing)));
}
