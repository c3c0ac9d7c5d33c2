import type { Cents, DeliveryEvent, FailureReason, Outcome, Parcel, Shipment } from '../model.ts';
import { parseMoney, type MoneyProblem } from '../money.ts';
import { isNoteTooLong } from '../note.ts';

/** What the courier states about a stop. */
export type OutcomeReport = Pick<
  DeliveryEvent,
  'outcome' | 'reason' | 'note' | 'codCollected' | 'paidBefore' | 'exchangeTakenBack'
>;

export interface OutcomeProblems {
  reason?: 'required';
  photoUrl?: 'required';
  codCollected?: MoneyProblem | 'onlyWhenDelivered';
  exchangeTakenBack?: 'required';
  note?: 'tooLong' | 'explainAmount' | 'explainReason';
}

/** The rules of an outcome, for the form and the platform alike. Empty when all hold. */
export function checkOutcome(
  report: OutcomeReport,
  parcel: Pick<Parcel, 'codAmount' | 'type'>,
  hasPhoto: boolean,
): OutcomeProblems {
  const problems: OutcomeProblems = {};
  const note = report.note?.trim() ?? '';
  const collected = report.codCollected ?? 0;

  if (report.outcome === 'delivered') {
    if (collected !== parcel.codAmount && !note) problems.note = 'explainAmount';
    if (parcel.type === 'exchange' && !report.exchangeTakenBack) {
      problems.exchangeTakenBack = 'required';
    }
  } else if (collected > 0) {
    problems.codCollected = 'onlyWhenDelivered';
  }
  if (report.outcome === 'failed') {
    if (!report.reason) problems.reason = 'required';
    if (report.reason === 'other' && !note) problems.note = 'explainReason';
    if (!hasPhoto) problems.photoUrl = 'required';
  }
  if (isNoteTooLong(note)) problems.note = 'tooLong';
  return problems;
}

/** The outcome sheet as typed. */
export interface OutcomeDraft {
  outcome: Outcome;
  reason: FailureReason | null;
  /** Null if nothing was due when the sheet opened. */
  amount: string | null;
  /** What a delivery leaves out of its amount, because it is on record already. */
  paidBefore?: Cents;
  takenBack: boolean;
  note: string;
  photoId: string | null;
}

/** Cash that the courier took stays in the draft, also if the office has since cancelled it. */
export const takesCash = ({ outcome, amount }: OutcomeDraft, parcel: Parcel) =>
  outcome === 'delivered' && (amount !== null || parcel.codAmount > 0);

export const takesItemBack = (outcome: Outcome, parcel: Parcel) =>
  outcome === 'delivered' && parcel.type === 'exchange';

export function readOutcomeDraft(
  draft: OutcomeDraft,
  parcel: Parcel,
): { report: OutcomeReport } | { problems: OutcomeProblems } {
  const { outcome } = draft;
  const amount = takesCash(draft, parcel) ? parseMoney(draft.amount ?? '') : { cents: undefined };
  const report: OutcomeReport = {
    outcome,
    reason: (outcome === 'failed' && draft.reason) || undefined,
    note: draft.note.trim() || undefined,
    // An unreadable amount is its own problem, and asks for no note on top.
    codCollected: 'cents' in amount ? amount.cents : parcel.codAmount,
    paidBefore: (outcome === 'delivered' && draft.paidBefore) || undefined,
    exchangeTakenBack: takesItemBack(outcome, parcel) ? draft.takenBack : undefined,
  };
  const problems = checkOutcome(report, parcel, draft.photoId !== null);
  if ('problem' in amount) problems.codCollected = amount.problem;
  return Object.keys(problems).length > 0 ? { problems } : { report };
}

/** The shipment once an outcome is recorded. */
export const withOutcome = (shipment: Shipment, report: OutcomeReport): Shipment => ({
  ...shipment,
  status: report.outcome,
  codCollected: report.codCollected,
});
