import type { Screen } from '../screen';
import type { Faults } from '../world/faults';
import type { World } from '../world/world';
import { describe, type Entry, type EntryOf } from './entry';
import type { View } from './view';
import { insist } from './violation';

/** Takes the Undo under way out of the ledger once it shows: all of a save, and none of it sent. */
export function followUndo(view: View, { ownActions }: Screen, world: World) {
  if (!view.undoing) return;
  const { records, inDoubt } = view.undoing;
  const gone = records.filter(({ id }) => !ownActions.some((action) => action.id === id));
  if (gone.length > 0 || inDoubt) view.undoing = null;

  for (const record of gone) {
    const name = describe(record);
    insist(gone.length === records.length, () => `${name} was undone without the rest of its save`);
    insist(record.tries === 0, () => `${name} was undone after it had left the phone`);
    view.ledger.undo(record);
    world.note(`${view.phone}: ${name} is undone`);
  }
}

/** Whether only this phone's courier has decided anything about a parcel, and nothing failed. */
function isUndisputed(view: View, reopening: EntryOf<'reopening'>) {
  const { ledger, phone, mishaps } = view;
  const { shipmentId, eventId, day } = reopening;
  const isMended = (one: Entry) =>
    one.phone === phone &&
    !one.givenUp &&
    (one.kind === 'reopening' ? !view.mayCountOutcomeOf(one) : ledger.reopeningsOf(one).length > 0);
  return (
    // After a restore, the two phones may have different ids for the same day.
    ![day, ledger.find(eventId)?.day].some((one) => mishaps.mayHaveLeftRoute(shipmentId, one)) &&
    ledger.storyOf(shipmentId).every((one) => one.id === eventId || isMended(one))
  );
}

/** A reopened stop is open at once, and until the courier, the office or a refusal ends that. */
export function checkReopened(view: View, { openStops }: Screen, { movedParcels }: Faults) {
  for (const reopening of view.ledger.ofKind('reopening')) {
    const id = reopening.shipmentId;
    if (view.ledger.storyOf(id).at(-1) !== reopening || !isUndisputed(view, reopening)) continue;
    insist(
      movedParcels.has(id) || openStops.some((stop) => stop.id === id),
      () => `${id} is not open after ${describe(reopening)}`,
    );
  }
}
