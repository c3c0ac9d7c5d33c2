import type { Action } from '../../../../src/utils/domain/queue/action';
import { insist, insistEqual } from '../../ledger/violation';
import { standingOf, type Standing } from '../../screen';
import type { Screen } from '../screen';
import {
  describe,
  isPending,
  isTally,
  numberOf,
  sorted,
  type Entry,
  type Order,
  type ParcelEntry,
} from './entry';
import type { Ledger } from './ledger';

type Note = (text: string) => void;

const ORDER_OF: Partial<Record<Action['kind'], Order['kind']>> = {
  receive: 'scan',
  createShipment: 'creation',
  closeBatch: 'closing',
};

/** Enters the save under way once it shows. Any other new action is one that nobody asked for. */
export function enterNewActions(ledger: Ledger, { actions }: Screen, note: Note) {
  for (const { id, kind } of actions) {
    if (ledger.find(id)) continue;
    const { saving } = ledger;
    insist(
      saving && !saving.isEntered && !isTally(saving.deed) && saving.deed.kind === ORDER_OF[kind],
      () => `${ledger.operator} is shown ${kind} ${id}, which no tap of theirs made`,
    );
    const { deed, rightAnswers, times } = saving;
    insist(
      rightAnswers.has('saved'),
      () => `${describe(deed)} was saved, though the answer is ${[...rightAnswers].join(' or ')}`,
    );
    note(`screen: ${describe(ledger.enter(deed, id, [...times]))} is saved`);
    saving.isEntered = true;
  }
}

function isJustified(entry: Entry, standing: Standing) {
  const isFinal = (status: number) => entry.kind === 'scan' && (status === 404 || status === 409);
  const refusals = [...entry.refusals];
  return {
    waiting: false,
    flagged: isPending(entry),
    refused: isPending(entry) && !entry.applied && !refusals.every(isFinal),
    acknowledged: entry.applied,
    rejected: isPending(entry) && refusals.some(isFinal),
    discarded: entry.mayBeDiscarded,
  }[standing];
}

/** Whatever was saved stays in sight until it is cleared, and changes only for a reason. */
export function checkActions(ledger: Ledger, { actions }: Screen, note: Note) {
  const listed = new Map(actions.map((action) => [action.id, action]));
  for (const entry of ledger.entries) {
    const action = listed.get(entry.id);
    if (!action) {
      const isAbsorbed = entry.kind === 'closing' && entry.standing === 'acknowledged';
      insist(
        entry.isGone || entry.mayBeCleared || isAbsorbed,
        () => `${describe(entry)} was ${entry.standing}, and has vanished`,
      );
      entry.isGone = true;
      continue;
    }
    insist(!entry.isGone, () => `${describe(entry)} is listed after its removal`);
    const standing = standingOf(action);
    if (standing === entry.standing) continue;
    note(`screen: ${entry.id} is ${standing} ${action.lastError ?? ''}`);
    insist(
      isJustified(entry, standing),
      () => `${describe(entry)} went from ${entry.standing} to ${standing} for no reason`,
    );
    entry.standing = standing;
  }
}

function rightWords({ kind, standing, refusals }: ParcelEntry): string[] {
  if (standing === 'flagged' || standing === 'refused') return ['stuck'];
  if (kind === 'creation') return ['created'];
  if (standing !== 'rejected') return [standing === 'acknowledged' ? 'received' : 'pending'];
  return [...(refusals.has(404) ? ['unknown'] : []), ...(refusals.has(409) ? ['refused'] : [])];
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
  }

  const count = (...words: string[]) =>
    expected.filter((entry) => rightWords(entry).some((word) => words.includes(word))).length;
  insistEqual(
    'the rows received, pending and flagged',
    [rowGroups.received, rowGroups.pending, rowGroups.flagged].map(({ length }) => length),
    [count('received'), count('pending'), count('stuck', 'unknown', 'refused')],
  );
}
