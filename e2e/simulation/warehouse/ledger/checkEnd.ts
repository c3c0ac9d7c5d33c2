import { insist } from '../../ledger/violation';
import { describe, type EntryOf, type Sighting } from './entry';
import type { Ledger } from './ledger';
import type { Stock } from './stock';

/** All that was saved has arrived, or was refused or given up in plain sight. */
export function checkEnd(ledgers: readonly Ledger[], stock: Stock) {
  stock.check();
  for (const ledger of ledgers) {
    const [batchId] = ledger.begunBatches();
    insist(!batchId, () => `${ledger.operator}'s scans for ${batchId} never arrived`);
    for (const entry of ledger.entries) {
      const isGivenUp = ['rejected', 'discarded', 'replaced'].includes(entry.standing);
      insist(entry.applied || isGivenUp, () => `${describe(entry)} never arrived`);
      if (entry.kind === 'closing' && entry.applied) ledger.count('Closing arrived');
    }

    const lastScans = new Map<Sighting, EntryOf<'scan'>>();
    for (const scan of ledger.ofKind('scan')) {
      const earlier = lastScans.get(scan.sighting);
      if (earlier?.verdicts.has('unknown') && scan.applied) {
        ledger.count('Unknown code created, and received');
      }
      if (!earlier?.applied) lastScans.set(scan.sighting, scan);
    }
    for (const scan of lastScans.values()) {
      if (scan.sighting.batchId) ledger.count(`Batch parcel ${fateOf(ledger, scan)}`);
    }
  }
}

/** Nobody scans a truck twice, so none of its parcels may drop out unseen. */
function fateOf(ledger: Ledger, receipt: EntryOf<'scan'>) {
  if (receipt.applied) return 'received';
  if (receipt.word === 'takeBack') return 'taken back';
  if (receipt.verdicts.size > 0 || receipt.mayBeDiscarded) return 'flagged';
  const isLater = ({ number, place }: EntryOf<'scan'>) =>
    number === receipt.number && place > receipt.place;
  insist(
    ledger.ofKind('scan').some(isLater),
    () => `${describe(receipt)} of a closed batch was neither received nor flagged`,
  );
  return 'scanned again';
}
