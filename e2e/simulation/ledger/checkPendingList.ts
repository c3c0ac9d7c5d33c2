import type { Action } from '../../../src/utils/domain/queue/action';
import type { Screen } from '../screen';
import type { World } from '../world/world';
import { describe, isApplied, type Deed, type Entry } from './entry';
import type { View } from './view';
import { insist } from './violation';

const DEED_OF: Partial<Record<Action['kind'], Deed['kind']>> = {
  openDay: 'opening',
  recordOutcome: 'outcome',
  addExpense: 'expense',
  editExpense: 'expense',
  deleteExpense: 'deletion',
  settle: 'settlement',
};

/** Enters the save under way once it shows. Any other new action is one that nobody asked for. */
export function enterNewAction(view: View, screen: Screen, world: World) {
  const { ledger, phone } = view;
  let entry: Entry | undefined;
  for (const { id, kind } of screen.ownActions.filter((action) => !ledger.find(action.id))) {
    const { saving } = view;
    insist(
      saving && saving.deed.kind === DEED_OF[kind],
      () => `${ledger.courier} is shown ${kind} ${id}, which no tap of theirs made`,
    );
    const facts = { id, phone, day: screen.day?.id, savedAt: world.now };
    entry = ledger.enter(saving.deed, facts, view.mishaps.isSteadySince(0));
    world.note(`${phone}: ${describe(entry)} is saved`);
    view.saving = null;
  }
  if (view.saving?.inDoubt) view.saving = null;
  return entry;
}

/** What the courier or the platform did that lets an entry leave the list without having arrived. */
function reasonToGo(view: View, entry: Entry, isCorrected: boolean): Entry['givenUp'] {
  if (entry.isDiscarding) return 'discarded';
  if (isCorrected) return 'corrected';
  const { kind, refusals } = entry;
  const isFinal = refusals.has(409) || (kind === 'deletion' && refusals.has(404));
  if (isFinal || (kind === 'settlement' && refusals.size > 0)) return 'refused';
  const wasOpenedElsewhere = view.ledger
    .ofKind('opening')
    .some(({ phone }) => phone !== view.phone);
  return kind === 'opening' && wasOpenedElsewhere ? 'joined' : undefined;
}

/** Whatever was saved is on the platform or in sight, and is given up only for a reason. */
export function checkPendingList(view: View, { queue }: Screen, latest: Entry | undefined) {
  const listed = new Set(queue.map(({ id }) => id));
  const wasListed = new Set(view.screen?.queue.map(({ id }) => id));
  const sameTopic = latest
    ? view.ledger.onTopicOf(latest).filter(({ id }) => wasListed.has(id))
    : [];
  const corrected = sameTopic.filter(({ id }) => !listed.has(id));

  // The correction of work that came from the other phone takes a place that the ledger never saw.
  const isForeign = (id: string) => !view.ownEntries.some((entry) => entry.id === id);
  if (latest && [...wasListed].some((id) => !listed.has(id) && isForeign(id))) latest.place = -1;

  for (const entry of view.ownEntries) {
    if (listed.has(entry.id)) {
      if (entry.givenUp === 'refused') entry.givenUp = undefined;
      continue;
    }
    const isCorrected = corrected.includes(entry);
    if (isCorrected && latest) latest.place = Math.min(latest.place, entry.place);
    if (entry.givenUp || (isApplied(entry) && !entry.isDiscarding && !isCorrected)) continue;
    entry.givenUp = reasonToGo(view, entry, isCorrected);
    insist(
      entry.givenUp,
      () => `${describe(entry)} was shown as saved, and is neither listed nor on the platform`,
    );
  }
}
