import { belongsTo, expectedInVan, type Loading } from '../../utils/domain/courier/vanCheck';
import { byNumber } from '../../utils/domain/search';
import { tallyOf } from '../../utils/domain/tally';
import type { State } from '../makeStore';
import { createSelector } from './createSelector';
import { selectDay } from './day';
import { selectPastDays } from './pastDays';
import { selectDrivingOrder } from './plan';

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

/** In driving order, which is the order that the courier knows them in from Open day and Route. */
const selectStopsToLoad = createSelector([selectDrivingOrder, selectDay], (order, { shipments }) =>
  byNumber(order.flatMap((id) => shipments.get(id) ?? [])),
);

export const selectExpectedInVan = createSelector(
  [selectStopsToLoad, selectDay, selectScannedInVan],
  expectedInVan,
);

export const selectVanTally = createSelector([selectExpectedInVan, selectScannedInVan], tallyOf);
