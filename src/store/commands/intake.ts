import { batchSubject, scanSubject } from '../../utils/domain/queue/kinds';
import { isLocked, type BatchScan } from '../../utils/domain/warehouse/intake';
import { asScanned, storedSpelling } from '../../utils/domain/warehouse/spelling';
import { normaliseTrackingNumber, NUMBER_LIMIT } from '../../utils/domain/tracking';
import type { State } from '../makeStore';
import { storeIntake } from '../persist/intake';
import {
  selectExpected,
  selectIntake,
  selectScanned,
  selectScans,
  selectUnreceived,
} from '../selectors/intake';
import { selectScanSpelling } from '../selectors/spelling';
import { intakeStored } from '../slices/intake';
import { oneWriteOf, receiptOf } from '../sync/receipts';
import { asCurrentUser, enqueuePlan, type Work } from './enqueue';
import { forgetIntake, tryWrite } from '../persist/commit';

function unlockedBatch(state: State, batchId: string) {
  const intake = selectIntake(state, batchId);
  return intake && !isLocked(intake) ? intake.batch : undefined;
}

/** Takes a code as it was scanned. */
export const countScan = (batchId: string, code: string) =>
  asCurrentUser((owner) => async (dispatch, getState, { device, stamp }) => {
    const state = getState();
    const trackingNumber = normaliseTrackingNumber(code);
    const batch = unlockedBatch(state, batchId);
    if (!batch) return 'batchClosed';
    if (trackingNumber.length > NUMBER_LIMIT) return 'numberTooLong';
    if (selectScanned(state, batchId).has(trackingNumber)) return 'alreadyScanned';

    const { begun, scans } = state.intake;
    const spelling = storedSpelling(asScanned(code), trackingNumber);
    const order = (scans.at(-1)?.order ?? 0) + 1;
    const work = {
      begun: begun.some(({ id }) => id === batchId) ? [] : [batch],
      scans: [{ batchId, trackingNumber, spelling, order, scanned: stamp() }],
    };
    if (!(await dispatch(tryWrite(() => storeIntake(device, owner, work))))) return 'storage';
    dispatch(intakeStored(work));
    return 'saved';
  });

export const removeScan = (batchId: string, trackingNumber: string) =>
  asCurrentUser((owner) => async (dispatch, getState) => {
    const batch = unlockedBatch(getState(), batchId);
    if (!batch) return 'batchClosed';

    const all = selectScans(getState(), batchId);
    const scans = all.filter((scan) => scan.trackingNumber === trackingNumber);
    if (scans.length === 0) return 'ignored';
    if (!(await dispatch(forgetIntake(owner, { begun: [], scans })))) return 'storage';
    // Deleted on its own, since the scan is gone from the disk even if this fails.
    if (all.length === 1) await dispatch(forgetIntake(owner, { begun: [batch], scans: [] }));
    return 'saved';
  });

const receipt = (scan: BatchScan): Work => ({
  subject: scanSubject(scan.trackingNumber),
  decide: ({ state, stamp }) => receiptOf(state, scan, stamp()),
});

const closing = (id: string, note: string, receivesFrom: number | undefined): Work => ({
  subject: batchSubject(id),
  decide({ state }) {
    if (!unlockedBatch(state, id)) return 'batchClosed';
    const scannedTrackingNumbers = selectScans(state, id).map((scan) =>
      selectScanSpelling(state, scan),
    );
    return {
      kind: 'closeBatch',
      payload: { id, scannedTrackingNumbers, note: note.trim() || undefined },
      expected: [...selectExpected(state, id)],
      receivesFrom,
    };
  },
});

/**
 * Receives the scanned parcels and closes the batch. Also corrects a refused closing. The scans
 * stay on the phone until the platform has the closing.
 */
export const closeBatch = (batchId: string, note: string) =>
  enqueuePlan([batchSubject(batchId)], (state) => {
    const { scans, receivesFrom } = oneWriteOf(selectUnreceived(state, batchId));
    return [...scans.map(receipt), closing(batchId, note, receivesFrom)];
  });
