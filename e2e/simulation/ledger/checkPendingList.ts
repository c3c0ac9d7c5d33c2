import type { Action } from '../../../src/utils/domain/queue/action';
import type { Screen } from '../screen';
import type { Faults } from '../world/faults';
import type { World } from '../world/world';
import { describe, isApplied, topicOf, type Deed, type Entry } from './entry';
import type { View } from './view';
import { insist } from './violation';

const DEED_OF: Partial<Record<Action['kind'], Deed['kind']>> = {
  openDay: 'opening',
  recordOutcome: 'outcome',
  reopen: 'reopening',
  addExpense: 'expense',
  editExpense: 'expense',
  deleteExpense: 'deletion',
  settle: 'settlement',
};

/** Enters the save under way once it shows. Any other new action is one that nobody asked for. */
export function enterNewActions(view: View, screen: Screen, world: World): Entry[] {
  const { ledger, phone, saving } = view;
  const fresh = screen.ownActions.filter(({ id }) => !ledger.find(id));
  if (fresh.length > 0 || saving?.inDoubt) view.saving = null;

  return fresh.map(({ id, kind }, index) => {
    const deed = saving?.deeds[index];
    insist(
      saving && deed && deed.kind === DEED_OF[kind],
      () => `${ledger.courier} is shown ${kind} ${id}, which no tap of theirs made`,
    );
    const { deeds, awaitsUndo } = saving;
    insist(
      fresh.length === deeds.length,
      () => `${fresh.length} of ${deeds.map(describe).join(' ')} were saved`,
    );
    const facts = { id, phone, day: screen.day?.id, savedAt: world.now, awaitsUndo };
    const entry = ledger.enter(deed, facts, view.mishaps.isSteadySince(0));
    world.note(`${phone}: ${describe(entry)} is saved`);
    return entry;
  });
}

/** What the courier or the platform did that lets an entry leave the list without having arrived. */
function reasonToGo(
  view: View,
  entry: Entry,
  isCorrected: boolean,
  lost: Faults['lostPhotos'],
): Entry['givenUp'] {
  if (entry.isDiscarding) return 'discarded';
  if (isCorrected) return 'corrected';
  const { kind, refusals } = entry;
  const isFinal = refusals.has(409) || (kind === 'deletion' && refusals.has(404));
  const hasNoForm = kind === 'settlement' || kind === 'reopening';
  if (isFinal || (hasNoForm && refusals.size > 0)) return 'refused';
  // Nobody is asked to correct an outcome that they have withdrawn.
  const needsCorrection = refusals.size > 0 || entry.photos.some((one) => one && lost.has(one));
  if (needsCorrection && view.ledger.reopeningsOf(entry).length > 0) return 'discarded';
  const wasOpenedElsewhere = view.ledger
    .ofKind('opening')
    .some(({ phone }) => phone !== view.phone);
  return kind === 'opening' && wasOpenedElsewhere ? 'joined' : undefined;
}

/** Whatever was saved is on the platform or in sight, and is given up only for a reason. */
export function checkPendingList(
  view: View,
  { queue }: Screen,
  saved: Entry[],
  { lostPhotos }: Faults,
) {
  const listed = new Set(queue.map(({ id }) => id));
  const wasListed = new Set(view.screen?.queue.map(({ id }) => id));
  const hasLeft = (id: string) => wasListed.has(id) && !listed.has(id);
  function takePlace(correction: Entry, place: number) {
    correction.place = Math.min(correction.place, place);
    for (const entry of saved) entry.awaitsUndo = () => false;
  }

  // The correction of work that came from the other phone takes a place that the ledger never saw.
  const isForeign = (id: string) => !view.ownEntries.some((entry) => entry.id === id);
  if ([...wasListed].filter(hasLeft).some(isForeign)) saved.forEach((one) => takePlace(one, -1));

  for (const entry of view.ownEntries) {
    if (listed.has(entry.id)) {
      if (entry.givenUp === 'refused') entry.givenUp = undefined;
      continue;
    }
    const correction = saved.find((one) => hasLeft(entry.id) && topicOf(one) === topicOf(entry));
    if (correction) takePlace(correction, entry.place);
    // A restored platform may refuse a reopening that it once accepted.
    const isRevoked = entry.kind === 'reopening' && entry.refusals.size > 0;
    const isDone = isApplied(entry) && !entry.isDiscarding && !correction && !isRevoked;
    if (entry.givenUp || isDone) continue;
    entry.givenUp = reasonToGo(view, entry, correction !== undefined, lostPhotos);
    insist(
      entry.givenUp,
      () => `${describe(entry)} was shown as saved, and is neither listed nor on the platform`,
    );
  }
}
