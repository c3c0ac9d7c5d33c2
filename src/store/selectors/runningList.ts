import { batchIdOf, isParcelAction, isQueued } from '../../utils/domain/queue/action';
import { isoTime, startOfDate } from '../../utils/domain/time';
import { isAwaited } from '../../utils/domain/warehouse/awaited';
import { acceptedRows, groupRows, runningList } from '../../utils/domain/warehouse/runningList';
import type { State } from '../makeStore';
import { createSelector } from './createSelector';
import { selectActions } from './outbox';

const selectRowsByKey = createSelector([selectActions], runningList);

export const selectRow = (state: State, number: string) => selectRowsByKey(state).get(number);

export const selectRows = createSelector([selectRowsByKey], (rows) => [...rows.values()]);

export const selectRowGroups = createSelector([selectRows], groupRows);

/** The received rows that were scanned on this date or, by a clock that was ahead, after it. */
export const selectReceivedCount = createSelector(
  [selectRowGroups, (_: State, date: string) => date],
  ({ received }, date) => {
    const midnight = isoTime(startOfDate(date));
    return received.filter(({ createdAt }) => createdAt >= midnight).length;
  },
);

/** Created on this phone, and not known to have been received by anyone. */
export const selectCreatedRows = createSelector([selectRows], (rows) => rows.filter(isAwaited));

/**
 * Sent creations that are not yet received. Clearing the list loses their issued numbers, which may
 * be on no parcel yet.
 */
export const selectSentCreationCount = (state: State) =>
  selectCreatedRows(state).filter((row) => !isQueued(row)).length;

export const selectAcceptedRows = (state: State) => acceptedRows(selectActions(state));

/** What clearing the list removes. A discarded closing tells which of a batch's scans are received. */
export const selectClearable = (state: State) =>
  selectActions(state).filter((action) =>
    action.kind === 'closeBatch'
      ? action.state === 'discarded' &&
        !state.intake.scans.some(({ batchId }) => batchId === action.payload.id)
      : isParcelAction(action) && !isQueued(action),
  );

/** How many of the parcels that this batch's closing sent are flagged on the list. */
export const selectFlaggedOfBatch = (state: State, batchId: string) =>
  selectRowGroups(state).flagged.filter((row) => batchIdOf(row) === batchId).length;
