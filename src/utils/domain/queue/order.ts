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

/**
 * Whether the action must wait because its day's opening is still queued. A corrected action keeps
 * its place in the queue, which can be ahead of that opening.
 */
export const awaitsOpening = (action: Action, openings: readonly Action[]) =>
  action.kind !== 'openDay' && openings.some((opening) => dayNameOf(opening) === dayNameOf(action));

/**
 * The queued actions that will be sent by themselves: all but the refused ones and those that wait
 * behind them.
 */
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

/**
 * What correcting `refused` does to another action: its changed copy, or nothing if it stays as it
 * is.
 */
export function overruled(other: Action, refused: Action, correction: Action): Action[] {
  if (other.seq < refused.seq || other.seq === correction.seq) return [];
  const dropped: Action[] = [{ ...other, state: 'discarded' }];
  // Changes held behind a corrected action were never sent, and would undo the correction.
  if (subjectOf(other) === subjectOf(correction)) return isQueued(other) ? dropped : [];
  // A scan that was rejected as unknown is dropped, since the correction creates that number.
  if (subjectsOf(correction).includes(subjectOf(other)))
    return isRejectedScan(other) ? dropped : [];

  // The correction gave the parcel another number, so a queued scan of the old one would receive
  // another shipment.
  const hasLostItsNumber =
    other.kind === 'receive' && isQueued(other) && subjectsOf(refused).includes(subjectOf(other));
  if (!hasLostItsNumber) return [];
  // A batch's scan is flagged instead of dropped: the truck may really have brought that other
  // shipment.
  return other.batchId ? [{ ...other, ...afterFault(other, 'duplicate') }] : dropped;
}

/** The queued actions that are given up when this one is discarded, itself included. */
export const discardedWith = (action: Action, queue: readonly Action[]) =>
  policyOf(action).discards === 'itsSubject'
    ? queue.filter((other) => other.seq >= action.seq && subjectOf(other) === subjectOf(action))
    : [action];
