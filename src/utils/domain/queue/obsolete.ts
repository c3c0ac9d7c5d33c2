import { awaitsOpening, isDropped, isParcelAction, isQueued, type Action } from './action.ts';
import { collectedIn, unacceptedCash } from '../courier/cash.ts';
import type { Records } from '../model.ts';

/** The actions that these records make unnecessary, and whose keys can therefore be deleted. */
export function obsoleteActions(records: Records, stored: readonly Action[]): Action[] {
  const actions = stored.filter((action) => !isParcelAction(action));
  const absorbed = new Set(records.absorbed);
  const isInRecords = (action: Action) =>
    action.state === 'acknowledged' && absorbed.has(action.id);

  // A settlement of this phone's that the platform has carried all refused cash before it.
  const settlements = actions.filter(
    (action) =>
      action.kind === 'settle' &&
      (isInRecords(action) || action.payload.id === records.settlement?.id),
  );
  const settledThrough = Math.max(0, ...settlements.map(({ seq }) => seq));

  // A day closed from another phone carried none of it, so such cash waits for the next day.
  const collected = collectedIn(records.events);
  const holdsCash = (action: Action) => {
    if (action.kind !== 'recordOutcome') return false;
    const { shipmentId, codCollected } = action.payload;
    return unacceptedCash(new Map([[shipmentId, codCollected ?? 0]]), collected).length > 0;
  };
  // The closed day may be the one before a shift that the records do not show yet.
  const openings = actions.filter((action) => action.kind === 'openDay' && !isInRecords(action));
  const isClosedOut = (action: Action) =>
    records.workDay?.state === 'closed' &&
    absorbed.has(action.id) &&
    !awaitsOpening(action, openings) &&
    !holdsCash(action);

  return actions.filter(
    (action) =>
      isInRecords(action) ||
      (!isQueued(action) && action.seq <= settledThrough) ||
      (isDropped(action) && isClosedOut(action)),
  );
}
