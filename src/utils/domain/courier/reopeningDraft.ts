import { REOPEN_REASONS, type ReopenReason } from '../model.ts';
import type { Intent } from '../queue/action.ts';
import { cashIn } from './cash.ts';
import { checkReopeningNote, type ReopeningReport } from './reopening.ts';

export const CASH_ANSWERS = ['held', 'notHeld'] as const;

/** What the courier has entered on the Reopen sheet. */
export interface ReopeningDraft {
  eventId: string;
  reason: ReopenReason | null;
  cash: (typeof CASH_ANSWERS)[number] | null;
  note: string;
}

/** The reasons that can be true of this outcome. */
export function reasonsToReopen({ payload, parcel }: Intent<'recordOutcome'>): ReopenReason[] {
  const isDelivery = payload.outcome === 'delivered';
  const fits: Partial<Record<ReopenReason, boolean>> = {
    // An amount of 0.00 may be the wrong one too.
    wrong_amount: isDelivery && cashIn(payload) + parcel.codAmount > 0,
    recipient_came: !isDelivery,
  };
  return REOPEN_REASONS.filter((reason) => fits[reason] ?? true);
}

/** What is still wrong with a draft, and its report once nothing is. */
export function readReopening(draft: ReopeningDraft, { payload }: Intent<'recordOutcome'>) {
  const { reason, cash, note } = draft;
  const problems = {
    reason: reason ? undefined : 'required',
    cash: cash || cashIn(payload) === 0 ? undefined : 'required',
    note: checkReopeningNote({ reason: reason ?? '', note }),
  } as const;
  const report: ReopeningReport | undefined =
    reason && !problems.cash && !problems.note
      ? { reason, note: note.trim() || undefined, cashHeld: cash === 'held' }
      : undefined;
  return { problems, report };
}
