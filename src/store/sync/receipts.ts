import type { Action, Intent } from '../../utils/domain/queue/action';
import { scanSubject } from '../../utils/domain/queue/kinds';
import { isoTime } from '../../utils/domain/time';
import type { BatchScan } from '../../utils/domain/warehouse/intake';
import type { Stamp } from '../../utils/domain/warehouse/scanAge';
import { storedSpelling } from '../../utils/domain/warehouse/spelling';
import type { State, Thunk } from '../makeStore';
import { commit } from '../persist/commit';
import { selectScans, selectUnfinishedClosing } from '../selectors/intake';
import { selectRefused } from '../selectors/outbox';
import { selectScanSpelling } from '../selectors/spelling';
import type { Link } from '../services';

// A closed batch's parcels are received by ordinary `receive` actions: its receipts.

/** Storing thousands of actions at once would freeze the screen for seconds. */
const RECEIPTS_PER_WRITE = 100;

/** The scans whose receipts fit into one write, and where the next write goes on. */
export const oneWriteOf = (scans: readonly BatchScan[]) => ({
  scans: scans.slice(0, RECEIPTS_PER_WRITE),
  receivesFrom: scans[RECEIPTS_PER_WRITE]?.order,
});

export function receiptOf(state: State, scan: BatchScan, now: Stamp): Intent<'receive'> {
  // A scan from before 0.5.0 has no time, and counts as made now.
  const { batchId, trackingNumber, scanned = now } = scan;
  const spelling = storedSpelling(selectScanSpelling(state, scan), trackingNumber);
  return { kind: 'receive', payload: { trackingNumber }, spelling, scanned, batchId };
}

/** The closing notes its progress in the same write, so a kill neither drops nor repeats a parcel. */
const storeNextReceipts =
  (link: Link): Thunk<Promise<boolean>> =>
  async (dispatch, getState, { device, stamp }) => {
    const [state, now] = [getState(), stamp()];
    const closing = selectUnfinishedClosing(state);
    if (!closing || !link.isLive()) return false;

    const { payload, receivesFrom: first = 0 } = closing;
    const rest = selectScans(state, payload.id).filter(({ order }) => order >= first);
    const { scans, receivesFrom } = oneWriteOf(rest);
    const fresh = { createdAt: isoTime(now.at), state: 'waiting', attempts: 0 } as const;
    const actions = scans.flatMap((scan, index): Action[] => {
      const [id, seq] = [device.newId(), state.outbox.lastSeq + 1 + index];
      const receipt = { ...receiptOf(state, scan, now), ...fresh, id, seq };
      // A refused scan of the same parcel would hold the receipt back.
      const refused = selectRefused(state, scanSubject(scan.trackingNumber));
      return refused ? [receipt, { ...refused, state: 'discarded' }] : [receipt];
    });
    return dispatch(commit(link.owner, { actions: [...actions, { ...closing, receivesFrom }] }));
  };

/** Stores the receipts that did not fit into the write of their closing. */
export const storeRemainingReceipts =
  (link: Link): Thunk<Promise<void>> =>
  async (dispatch, _getState, { withWriteLock }) => {
    let isStored = true;
    while (isStored) isStored = await withWriteLock(() => dispatch(storeNextReceipts(link)));
  };
