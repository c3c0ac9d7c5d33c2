import type { Action } from '../../queue/action.ts';
import { ACKNOWLEDGED, REQUEUED } from '../../queue/retry.ts';
import type { Draft } from '../books.ts';
import { cashIn } from '../cash.ts';
import type { Journal } from '../journal.ts';

/** How long reads may lag before work that was sent again counts as lost. */
export const BRIEF_PATIENCE_MS = 10_000;
/** Longer for cash, since giving up on it changes the takings that the platform will check. */
export const LONG_PATIENCE_MS = 5 * 60_000;

/** Sends acknowledged work again under its old key, once. A platform that has it just says so. */
export function resend(draft: Draft, action: Action) {
  if (action.state !== 'acknowledged' || action.resent || action.missing) return;
  const reusesPhoto = action.photoId !== undefined && action.photoUrl !== undefined;
  const resent = { at: draft.now, seq: draft.lastSeq, reusesPhoto };
  draft.update(action, action.isInferred ? { resent } : { ...REQUEUED, resent });
}

/** The platform has this action, whatever the phone last heard of it. */
export const confirm = (draft: Draft, action: Action) =>
  draft.update(action, {
    ...ACKNOWLEDGED,
    resent: undefined,
    missing: undefined,
    // A copy of the shipment that came with a refusal no longer applies.
    officeCopy: action.state === 'acknowledged' ? action.officeCopy : undefined,
  });

/**
 * A restored platform may refuse a delivery that it had accepted. The parcel's other outcomes may hold
 * an `officeCopy` from before the restore, whose cash would now be taken as already settled. This
 * returns them with the refused delivery's copy instead, or with none.
 */
export function renewedCopies({ recorded }: Journal, refused: Action): Action[] {
  if (refused.kind !== 'recordOutcome') return [];
  const { id, payload, officeCopy } = refused;
  return recorded
    .filter((one) => one.id !== id && one.payload.shipmentId === payload.shipmentId)
    .filter((one) => one.officeCopy?.codCollected === cashIn(payload))
    .map((one) => ({ ...one, officeCopy }));
}

/** The open day's settlements that the platform refused after this action was sent again. */
export const refusalsSince = (journal: Journal, { resent }: Action) =>
  journal.settlements.filter(
    (one) => one.state === 'rejected' && journal.isCurrent(one) && resent && one.seq > resent.seq,
  );

/** Whether an action that a read still lacks, though it was sent again, is lost for good. */
export function isLost(draft: Draft, action: Action, patienceMs: number) {
  if (action.state !== 'acknowledged' || !action.resent) return false;
  return (
    Math.abs(draft.now - action.resent.at) >= patienceMs ||
    refusalsSince(draft.journal, action).length > 0
  );
}
