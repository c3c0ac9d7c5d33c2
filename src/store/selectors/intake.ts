import { sortBy } from '../../utils/domain/lists';
import { tallyOf } from '../../utils/domain/tally';
import {
  hasScans,
  isLocked,
  listIntakes,
  listResults,
  numberSet,
  scannedNumbers,
  sentBatchIds,
  unreceivedScans,
  type BatchScan,
  type Intake,
  type IntakeWork,
} from '../../utils/domain/warehouse/intake';
import type { State } from '../makeStore';
import { createSelector, KEEP_IF_EQUAL } from './createSelector';
import { selectActions } from './outbox';

const selectOpen = (state: State) => state.records?.batches ?? null;
const selectBegun = (state: State) => state.intake.begun;
const selectAllScans = (state: State) => state.intake.scans;

/** The batch on screen, once the platform has stopped listing it. */
function selectShown(state: State) {
  const { shown } = state.intake;
  return selectOpen(state)?.some(({ id }) => id === shown?.id) ? undefined : shown;
}

const selectClosings = createSelector(
  [selectActions],
  (actions) => actions.filter((action) => action.kind === 'closeBatch'),
  KEEP_IF_EQUAL,
);

export const selectSentClosings = (state: State) =>
  selectClosings(state).filter((closing) => closing.state === 'acknowledged');

/** A closing that has yet to store some of its receipts. */
export const selectUnfinishedClosing = (state: State) =>
  selectClosings(state).find(({ receivesFrom }) => receivesFrom !== undefined);

const selectSentIds = createSelector([selectClosings, selectAllScans], sentBatchIds, KEEP_IF_EQUAL);

/** Counting that the platform has in full, and that the phone can therefore delete. */
export function selectSentIntake(state: State): IntakeWork {
  const ids = selectSentIds(state);
  return {
    begun: selectBegun(state).filter(({ id }) => ids.includes(id)),
    scans: selectAllScans(state).filter(({ batchId }) => ids.includes(batchId)),
  };
}

/** An interrupted deletion can leave a begun batch with no scans, which is not listed. */
const selectCounted = createSelector(
  [selectBegun, selectAllScans],
  (begun, scans) => begun.filter(({ id }) => hasScans(id, scans)),
  KEEP_IF_EQUAL,
);

export const selectIntakes = createSelector(
  [selectOpen, selectCounted, selectShown, selectClosings, selectSentIds],
  (open, counted, shown, closings, sentIds) =>
    listIntakes(open, shown ? [...counted, shown] : counted, closings).filter(
      ({ batch }) => !sentIds.includes(batch.id),
    ),
);

const selectAllResults = createSelector([selectClosings], listResults);

/** The batches that the platform has closed with all of this phone's scans, for a day. */
const selectResults = createSelector([selectAllResults, selectSentIds], (results, sentIds) =>
  results.filter(({ batch }) => sentIds.includes(batch.id)),
);

export function selectIntake(state: State, batchId: string) {
  const isIt = ({ batch }: Intake) => batch.id === batchId;
  return selectIntakes(state).find(isIt) ?? selectResults(state).find(isIt);
}

/** Batches with scans that only this phone has, and that no closing carries yet. */
export const selectUnclosedCount = (state: State) =>
  selectIntakes(state).filter(
    ({ batch, closing }) => !closing && hasScans(batch.id, selectAllScans(state)),
  ).length;

const selectBatch = (state: State, batchId: string) => selectIntake(state, batchId)?.batch;

/** This phone's scans of one batch, oldest first. */
export const selectScans = createSelector(
  [selectAllScans, (_: State, batchId: string) => batchId],
  (scans, batchId) => scans.filter((scan) => scan.batchId === batchId),
);

/** The scans that closing this batch would receive. */
export const selectUnreceived = createSelector([selectScans, selectClosings], unreceivedScans);

export const selectExpected = createSelector([selectBatch], (batch) =>
  numberSet(batch?.expectedTrackingNumbers ?? []),
);

/** What the platform already holds for an open batch cannot be removed from here. */
export const selectScannedElsewhere = createSelector([selectBatch], (batch) =>
  numberSet(batch?.scannedTrackingNumbers ?? []),
);

export const selectScanned = createSelector([selectScans, selectScannedElsewhere], scannedNumbers);

export const selectIntakeCount = createSelector([selectExpected, selectScanned], tallyOf);

const progressOf = (intakes: Intake[], scans: BatchScan[] = []) =>
  intakes.map((intake) => {
    const { id, expectedTrackingNumbers, scannedTrackingNumbers } = intake.batch;
    const own = scans.filter(({ batchId }) => batchId === id);
    const scanned = scannedNumbers(own, numberSet(scannedTrackingNumbers));
    return { intake, count: tallyOf(numberSet(expectedTrackingNumbers), scanned) };
  });

/** For every batch at once, since the selectors above remember only one. */
export const selectProgress = createSelector([selectIntakes, selectAllScans], progressOf);

/** The batches that can still be scanned, those with scans first. */
export const selectBatchesAtHand = createSelector([selectProgress], (batches) =>
  sortBy(
    batches.filter(({ intake }) => !isLocked(intake)),
    ({ count }) => (count.scanned.length > 0 ? 'begun' : 'untouched'),
  ),
);

export const selectResultProgress = createSelector([selectResults], progressOf);

export type BatchProgress = ReturnType<typeof selectProgress>[number];

/** Numbers that the office has announced, in any open batch. */
export const selectAnnounced = createSelector([selectOpen], (open) =>
  numberSet(open?.flatMap((batch) => batch.expectedTrackingNumbers) ?? []),
);
