import type { Action } from '../../../src/utils/domain/queue/action';
import { standingOf, type Screen } from '../screen';
import { describe, isGivenUp, type Deed } from './entry';
import type { Ledger } from './ledger';
import { insist } from './violation';

const DEED_OF: Partial<Record<Action['kind'], Deed['kind']>> = {
  openDay: 'opening',
  recordOutcome: 'outcome',
  addExpense: 'expense',
  editExpense: 'expense',
  deleteExpense: 'deletion',
  settle: 'settlement',
};

/** An opening names its own day, and a deletion belongs to the day of its expense. */
function dayOf({ kind, payload }: Action, dayOnScreen: string) {
  if (kind === 'openDay') return payload.id;
  return kind === 'deleteExpense' ? payload.workDayId : dayOnScreen;
}

/** Enters the save under way once it shows. Any other new action is one that nobody asked for. */
export function enterNewActions(ledger: Ledger, screen: Screen, note: (text: string) => void) {
  for (const action of screen.actions) {
    if (ledger.find(action.id)) continue;
    const { saving } = ledger;
    insist(
      saving && saving.deed.kind === DEED_OF[action.kind],
      () => `${ledger.courier} is shown ${action.kind} ${action.id}, which no tap of theirs made`,
    );
    const dayId = dayOf(action, saving.dayId);
    note(`screen: ${describe(ledger.enter(saving.deed, action.id, dayId))} is saved`);
    ledger.saving = null;
  }
  if (ledger.saving?.inDoubt) ledger.saving = null;
}

/** Whatever was saved is on the platform or in sight, and is given up only for a reason. */
export function checkPendingList(ledger: Ledger, screen: Screen, note: (text: string) => void) {
  const listed = new Map(screen.actions.map((action) => [action.id, action]));
  for (const entry of ledger.entries) {
    const action = listed.get(entry.id);
    const name = () => describe(entry);

    if (entry.standing === 'replaced') {
      insist(!action, () => `${name()} was corrected, and is still listed`);
    } else if (action) {
      const standing = standingOf(action);
      if (standing === entry.standing) continue;
      note(`screen: ${entry.id} is ${standing} ${action.lastError ?? ''}`);
      const isJustified = {
        waiting: false,
        flagged: !isGivenUp(entry),
        refused: !entry.applied && !isGivenUp(entry),
        acknowledged: entry.applied,
        rejected: entry.refusedByPlatform,
        discarded: entry.mayBeDiscarded,
      }[standing];
      insist(
        isJustified,
        () => `${name()} went from ${entry.standing} to ${standing} for no reason`,
      );
      entry.standing = standing;
      entry.wasFlagged ||= standing === 'flagged' || standing === 'refused';
    } else if (entry.applied) {
      if (!isGivenUp(entry)) entry.standing = 'acknowledged';
    } else {
      // Giving an action up can be the very step that clears it away from a closed day.
      const mayGo = isGivenUp(entry) || entry.mayBeDiscarded || entry.kind === 'settlement';
      insist(
        mayGo && ledger.closing(entry.dayId),
        () => `${name()} was shown as saved, and is neither listed nor on the platform`,
      );
      if (!isGivenUp(entry)) entry.standing = 'discarded';
    }
  }
}
