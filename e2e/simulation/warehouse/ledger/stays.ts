import { DAY } from '../../world/world';
import { isPending, isUnflagged, rowNameOf, type Entry, type ParcelEntry } from './entry';
import type { Ledger } from './ledger';
import type { Stock } from './stock';

export const beginStay = (time: number) => ({ days: 0, earliest: time, latest: time });

/** Its row is sent, flags nothing, and is not of a shipment that has yet to be received. */
export const needsNothing = (row: ParcelEntry, stock: Stock) =>
  isUnflagged(row) && (row.kind === 'scan' || stock.statuses.get(row.issued ?? '') !== 'created');

/** Follows the phone's clock, and marks what has stayed long enough to leave by itself. */
export function followStays(ledger: Ledger, time: number, stock: Stock) {
  const kept = ledger.entries.filter(({ isGone }) => !isGone);
  for (const entry of kept) {
    const stay = (entry.stay ??= beginStay(time));
    stay.earliest = Math.min(stay.earliest, time);
    stay.latest = Math.max(stay.latest, time);
    if (time - stay.earliest >= DAY) Object.assign(stay, { days: stay.days + 1, earliest: time });
  }

  const answered = kept.filter((entry) => !isPending(entry) && !entry.leavesAs);
  // What was given up shows nowhere, and is dated by when it was made.
  if (!answered.some(({ stay, standing }) => stay?.days || standing === 'discarded')) return;
  const rows = ledger.rows();
  for (const entry of answered) {
    const row = entry.kind === 'closing' ? undefined : rows.get(rowNameOf(entry));
    entry.leavesAs = row === entry ? leaveOfRow(row, stock) : leaveOfHidden(entry, row, stock);
  }
}

function leaveOfRow(row: ParcelEntry, stock: Stock) {
  const days = row.stay?.days ?? 0;
  if (isPending(row) || days === 0) return undefined;
  if (needsNothing(row, stock)) return 'Row left after a day';
  return days > 1 ? 'Row flagged or awaited, left after two days' : undefined;
}

function leaveOfHidden(entry: Entry, row: ParcelEntry | undefined, stock: Stock) {
  const isOver =
    entry.standing === 'discarded' || entry.stay?.days || (row && leaveOfRow(row, stock));
  return isOver ? 'Action with no row left' : undefined;
}
