import { INTAKE_COUNTS } from '../../../../src/utils/domain/warehouse/intake';
import { insist, insistEqual } from '../../ledger/violation';
import type { BatchView, Screen } from '../screen';
import { describe, isTally, sorted } from './entry';
import type { Ledger } from './ledger';
import type { Stock } from './stock';

/** Every batch with unsent scans is on screen, and every count is the ledger's. */
export function checkBatches(ledger: Ledger, { batches }: Screen, stock: Stock) {
  ledger.batchesShown = batches.map(({ id }) => id);
  followTally(ledger, batches);
  followClosings(ledger);
  followStrays(ledger, batches, stock);
  for (const batchId of ledger.begunBatches()) {
    insist(
      ledger.batchesShown.includes(batchId),
      () => `${batchId} has vanished with the scans ${sorted(ledger.counted(batchId).keys())}`,
    );
  }
  for (const batch of batches) checkBatch(ledger, batch, stock);
}

/** Enters the count or the removal under way once it shows. */
function followTally(ledger: Ledger, batches: BatchView[]) {
  const { saving } = ledger;
  if (!saving || !isTally(saving.deed) || saving.isEntered) return;
  const { deed } = saving;
  const counted = ledger.counted(deed.batchId);
  const shown = batches.find(({ id }) => id === deed.batchId)?.scanned ?? [];
  const isWanted = deed.kind === 'count';
  if (shown.includes(deed.number) !== isWanted || counted.has(deed.number) === isWanted) return;
  // An accepted closing takes the whole batch away, which is not a removal.
  if (!isWanted && isSent(ledger, deed.batchId)) return;

  insist(saving.rightAnswers.has('saved'), () => `${describe(deed)} changed a closed batch`);
  if (isWanted) counted.set(deed.number, { moments: saving.moments, batchId: deed.batchId });
  else counted.delete(deed.number);
  if (!isWanted) ledger.count('Batch scan removed');
  saving.isEntered = true;
}

/** The extras under a number that their parcel has given up. Closing would receive another shipment. */
export const straysOf = (ledger: Ledger, stock: Stock) =>
  ledger.begunBatches().flatMap((batchId) =>
    [...ledger.counted(batchId)].flatMap(([number, sighting]) => {
      const isExtra = !stock.batches.get(batchId)?.expected.includes(number);
      const isStray = sighting.isRenumbered && isExtra && !ledger.isLocked(batchId);
      return isStray ? { batchId, number, sighting } : [];
    }),
  );

function followStrays(ledger: Ledger, batches: BatchView[], stock: Stock) {
  for (const { batchId, number } of straysOf(ledger, stock)) {
    if (batches.find(({ id }) => id === batchId)?.scanned.includes(number)) continue;
    ledger.counted(batchId).delete(number);
    ledger.count('Extra taken off a batch with a corrected number');
  }
}

const isSent = (ledger: Ledger, batchId: string) =>
  ledger
    .ofKind('closing')
    .some(
      (closing) =>
        closing.batchId === batchId &&
        closing.standing === 'acknowledged' &&
        !closing.isGone &&
        [...ledger.counted(batchId).keys()].every((number) => closing.carries.includes(number)),
    );

function followClosings(ledger: Ledger) {
  for (const { batchId } of ledger.ofKind('closing')) {
    if (!isSent(ledger, batchId)) continue;
    ledger.counted(batchId).clear();
    ledger.sentBatches.add(batchId);
  }
}

function checkBatch(ledger: Ledger, batch: BatchView, stock: Stock) {
  const { id } = batch;
  const book = stock.batches.get(id);
  insist(book, () => `${id} is shown, and the office never opened it`);
  insist(!ledger.sentBatches.has(id), () => `${id} is shown after it was sent`);
  insist(
    !batch.isClosedElsewhere || book.history.length > 0,
    () => `${id} is open, and shows as closed`,
  );
  insistEqual(`the lock on ${id}`, batch.isLocked, ledger.isLocked(id));

  const counted = [...ledger.counted(id).keys()];
  const missing = book.expected.filter((number) => !counted.includes(number));
  const extra = counted.filter((number) => !book.expected.includes(number));
  insistEqual(
    `expected, scanned, missing and extra in ${id}`,
    [batch.expected, batch.scanned, batch.missing, batch.extra].map(sorted),
    [book.expected, counted, missing, extra].map(sorted),
  );
  insistEqual(
    `the progress of ${id}`,
    INTAKE_COUNTS.map((name) => sorted(batch.progress[name])),
    [book.expected, counted, missing, extra].map(sorted),
  );
}
