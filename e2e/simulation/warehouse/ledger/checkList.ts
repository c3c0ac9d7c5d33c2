import { insist, insistEqual } from '../../ledger/violation';
import { standingOf, type Standing } from '../../screen';
import type { Screen } from '../screen';
import {
  describe,
  FLAGS,
  isPending,
  numberOf,
  rowNameOf,
  sorted,
  type Entry,
  type EntryOf,
  type ParcelEntry,
  type Word,
} from './entry';
import type { Ledger } from './ledger';
import type { Stock } from './stock';

export type Note = (text: string) => void;

function isJustified(entry: Entry, standing: Standing) {
  const isFinal = (status: number) => entry.kind === 'scan' && (status === 404 || status === 409);
  const refusals = [...entry.refusals];
  return {
    waiting: false,
    flagged: isPending(entry),
    refused: isPending(entry) && !entry.applied && !refusals.every(isFinal),
    acknowledged: entry.applied,
    rejected: isPending(entry) && entry.verdicts.size > 0,
    discarded: entry.mayBeDiscarded,
  }[standing];
}

/** Whatever was saved stays in sight until it is cleared, and changes only for a reason. */
export function checkActions(ledger: Ledger, { actions }: Screen, stock: Stock, note: Note) {
  const listed = new Map(actions.map((action) => [action.id, action]));
  for (const entry of ledger.entries) {
    const action = listed.get(entry.id);
    if (!action) {
      insist(
        entry.isGone || entry.mayBeCleared || entry.leavesAs,
        () => `${describe(entry)} was ${entry.standing}, and has vanished`,
      );
      if (!entry.isGone && !entry.mayBeCleared && entry.leavesAs) ledger.count(entry.leavesAs);
      entry.isGone = true;
      continue;
    }
    insist(!entry.isGone, () => `${describe(entry)} is listed after its removal`);
    const standing = standingOf(action);
    if (standing === entry.standing) continue;
    note(`screen: ${entry.id} is ${standing} ${action.lastError ?? ''}`);
    // Whatever the refusal was, a lookup may have shown the parcel to be a take-back.
    const isLookedUp = entry.refusals.has(403) || entry.refusals.has(422);
    if (entry.kind === 'scan' && isLookedUp && stock.isTakeBack(entry.number)) {
      entry.verdicts.add('takeBack');
    }
    insist(
      isJustified(entry, standing),
      () => `${describe(entry)} went from ${entry.standing} to ${standing} for no reason`,
    );
    entry.standing = standing;
    if (standing === 'discarded' && entry.kind === 'creation' && entry.refusals.has(409)) {
      const isAwaited = ledger.rows().get(rowNameOf(entry))?.standing === 'waiting';
      if (isAwaited) ledger.count('Scan freed by discarding a duplicate');
    }
    if (entry.kind === 'scan' && standing === 'rejected') checkRefusalIsHeard(ledger, entry);
  }
}

/** A scan is never refused without a word: its row says so, unless a later scan stands for it. */
function checkRefusalIsHeard(ledger: Ledger, scan: EntryOf<'scan'>) {
  const isLater = ({ number, place }: ParcelEntry) => number === scan.number && place > scan.place;
  insist(
    ledger.rows().get(scan.number) === scan || ledger.ofKind('scan').some(isLater),
    () => `${describe(scan)} was refused, and no row says so`,
  );
}

function rightWords({ kind, standing, verdicts }: ParcelEntry): Word[] {
  if (standing === 'flagged' || standing === 'refused') return ['stuck'];
  if (kind === 'creation') return ['created'];
  if (standing !== 'rejected') return [standing === 'acknowledged' ? 'received' : 'pending'];
  return [...verdicts];
}

/** One row for each parcel, saying what the platform said about it. */
export function checkRows(ledger: Ledger, { rows, rowGroups }: Screen) {
  const expected = [...ledger.rows().values()];
  insistEqual(
    'the rows',
    sorted(rows.map(({ id, number }) => `${id} ${number}`)),
    sorted(expected.map((entry) => `${entry.id} ${numberOf(entry)}`)),
  );
  for (const entry of expected) {
    const word = rows.find(({ id }) => id === entry.id)?.state;
    insist(
      word && rightWords(entry).includes(word),
      () => `${describe(entry)} is ${entry.standing}, and its row says ${word}`,
    );
    if (word !== entry.word && entry.standing === 'rejected') ledger.count(`Row ${word}`);
    entry.word = word;
  }

  const count = (...words: Word[]) =>
    expected.filter(({ word }) => word && words.includes(word)).length;
  insistEqual(
    'the rows received, pending and flagged',
    [rowGroups.received, rowGroups.pending, rowGroups.flagged].map(({ length }) => length),
    [count('received'), count('pending'), count(...FLAGS)],
  );
}
