import {
  batchIdOf,
  isQueued,
  isRejectedScan,
  needsCorrection,
  type Action,
  type ClosingAction,
} from './action.ts';
import { DAY, dayNameOf, policyOf, subjectOf, subjectsOf } from './kinds.ts';
import { afterFault } from './retry.ts';

/** A correction keeps its place in the order, which can be ahead of the opening of its new day. */
export const awaitsOpening = (action: Action, openings: readonly Action[]) =>
  action.kind !== 'openDay' && openings.some((opening) => dayNameOf(opening) === dayNameOf(action));

/** The queued actions that need only time. A refused one, and what waits behind it, needs the user. */
export function sendable(queue: readonly Action[]): Action[] {
  const held = new Set<string>();
  return queue.filter((action) => {
    if (needsCorrection(action)) subjectsOf(action).forEach((subject) => held.add(subject));
    return !held.has(DAY) && !held.has(subjectOf(action));
  });
}

/** The office must not see a closed batch whose parcels are still on their way to it. */
export const awaitsItsScans = (
  { payload, receivesFrom }: ClosingAction,
  queue: readonly Action[],
) => receivesFrom !== undefined || sendable(queue).some((other) => batchIdOf(other) === payload.id);

/** The other action as it has to be stored, if correcting `refused` overrules it. */
export function overruled(other: Action, refused: Action, correction: Action): Action[] {
  if (other.seq < refused.seq || other.seq === correction.seq) return [];
  const dropped: Action[] = [{ ...other, state: 'discarded' }];
  // Changes held behind a corrected action were never sent, and would undo the correction.
  if (subjectOf(other) === subjectOf(correction)) return isQueued(other) ? dropped : [];
  // The row would go on saying that the newly created number is unknown.
  if (subjectsOf(correction).includes(subjectOf(other)))
    return isRejectedScan(other) ? dropped : [];

  // A scan that waited for a number which the parcel has now lost would receive another shipment.
  const hasLostItsNumber =
    other.kind === 'receive' && isQueued(other) && subjectsOf(refused).includes(subjectOf(other));
  if (!hasLostItsNumber) return [];
  // A truck may well have brought that other shipment, and nobody would notice it missing.
  return other.batchId ? [{ ...other, ...afterFault(other, 'duplicate') }] : dropped;
}

/** The queued actions that are given up when this one is discarded, itself included. */
export const discardedWith = (action: Action, queue: readonly Action[]) =>
  policyOf(action).discards === 'itsSubject'
    ? queue.filter((other) => other.seq >= action.seq && subjectOf(other) === subjectOf(action))
    : [action];
