import type { Reopening, ReopenReason, Shipment } from '../model.ts';
import { isNoteTooLong } from '../note.ts';
import { isAccepted, isDropped, isQueued, isUnanswered } from '../queue/action.ts';
import { isLater } from '../time.ts';
import type { Journal, Reopened } from './journal.ts';

/** What the courier states when reopening an outcome. */
export type ReopeningReport = Pick<Reopening, 'note' | 'cashHeld'> & { reason: ReopenReason };

/** The rule of a reopening's note, for the form and the platform alike. */
export function checkReopeningNote({ reason, note }: Pick<Reopening, 'reason' | 'note'>) {
  if (isNoteTooLong(note?.trim() ?? '')) return 'tooLong';
  return reason === 'other' && !note?.trim() ? 'explainReason' : undefined;
}

/**
 * Whether this copy of a shipment still shows the outcome only because it was read before the
 * reopening arrived.
 */
function stillShows(shipment: Shipment, { outcome, reopening }: Reopened, journal: Journal) {
  const mayHaveArrived =
    outcome.state === 'acknowledged' || isAccepted(outcome) || isUnanswered(outcome);
  if (!mayHaveArrived || shipment.status !== outcome.payload.outcome) return false;
  if (isQueued(reopening)) return true;
  if (isDropped(reopening)) return false;
  // Both times are the platform's.
  const { syncedAt } = reopening;
  return syncedAt ? isLater(syncedAt, shipment.updatedAt) : journal.isCurrent(reopening);
}

/** The shipment without an outcome that the courier has reopened since this copy was made. */
export const asReopened = <S extends Shipment>(
  shipment: S | undefined,
  reopened: readonly Reopened[],
  journal: Journal,
): S | undefined =>
  shipment && reopened.some((one) => stillShows(shipment, one, journal))
    ? { ...shipment, status: 'out_for_delivery', codCollected: null }
    : shipment;
