import { batchSubject } from '../../utils/domain/queue/kinds';
import { isLocked } from '../../utils/domain/warehouse/intake';
import { asScanned, storedSpelling } from '../../utils/domain/warehouse/spelling';
import { normaliseTrackingNumber, NUMBER_LIMIT } from '../../utils/domain/tracking';
import type { State } from '../makeStore';
import { storeIntake } from '../persist/intake';
import { selectIntake, selectScanned, selectScans } from '../selectors/intake';
import { selectSpelling } from '../selectors/spelling';
import { intakeStored } from '../slices/intake';
import { enqueue, asCurrentUser } from './enqueue';
import { forgetIntake, tryWrite } from '../persist/commit';

function unlockedBatch(state: State, batchId: string) {
  const intake = selectIntake(state, batchId);
  return intake && !isLocked(intake) ? intake.batch : undefined;
}

/** Takes a code as it was scanned. */
export const countScan = (batchId: string, code: string) =>
  asCurrentUser((owner) => async (dispatch, getState, { device }) => {
    const state = getState();
    const trackingNumber = normaliseTrackingNumber(code);
    const batch = unlockedBatch(state, batchId);
    if (!batch) return 'batchClosed';
    if (trackingNumber.length > NUMBER_LIMIT) return 'numberTooLong';
    if (selectScanned(state, batchId).has(trackingNumber)) return 'alreadyScanned';

    const { begun, scans } = state.intake;
    const spelling = storedSpelling(asScanned(code), trackingNumber);
    const work = {
      begun: begun.some(({ id }) => id === batchId) ? [] : [batch],
      scans: [{ batchId, trackingNumber, spelling, order: (scans.at(-1)?.order ?? 0) + 1 }],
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

/** Also corrects a refused closing. The scans stay on the phone until the platform has them. */
export const closeBatch = (batchId: string, note: string) =>
  enqueue(batchSubject(batchId), ({ state }) => {
    if (!unlockedBatch(state, batchId)) return 'batchClosed';
    const scannedTrackingNumbers = selectScans(state, batchId).map((scan) =>
      selectSpelling(state, scan.spelling ?? scan.trackingNumber),
    );
    return {
      kind: 'closeBatch',
      payload: { id: batchId, scannedTrackingNumbers, note: note.trim() || undefined },
    };
  });
