import { belongsTo, expectedInVan, type Loading } from '../../utils/domain/courier/vanCheck';
import { tallyOf } from '../../utils/domain/tally';
import type { State } from '../makeStore';
import { createSelector } from './createSelector';
import { selectDay } from './day';
import { selectPastDays } from './pastDays';
import { selectStopsByNumber } from './scan';

// Each takes the phone's date, so that a check is out of sight as soon as it is stale.

export const selectLoading = createSelector(
  [(state: State) => selectPastDays(state)[0]?.id, (_: State, today: string) => today],
  (after, date): Loading => ({ date, after }),
);

const selectScans = (state: State) => state.van;

export const selectStaleVanScans = createSelector([selectScans, selectLoading], (scans, loading) =>
  scans.filter((scan) => !belongsTo(scan, loading)),
);

/** Newest first. */
export const selectScannedInVan = createSelector(
  [selectScans, selectLoading],
  (scans, loading) =>
    new Set(scans.flatMap((one) => (belongsTo(one, loading) ? one.trackingNumber : [])).reverse()),
);

export const selectExpectedInVan = createSelector(
  [selectStopsByNumber, selectDay, selectScannedInVan],
  expectedInVan,
);

export const selectVanTally = createSelector([selectExpectedInVan, selectScannedInVan], tallyOf);
