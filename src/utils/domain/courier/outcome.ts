import type { DeliveryEvent, Parcel, Shipment } from '../model.ts';
import { isNoteTooLong } from '../note.ts';

/** What the courier states about a stop. */
export type OutcomeReport = Pick<
  DeliveryEvent,
  'outcome' | 'reason' | 'note' | 'codCollected' | 'paidBefore' | 'exchangeTakenBack'
>;

export interface OutcomeProblems {
  reason?: 'required';
  photoUrl?: 'required';
  codCollected?: 'onlyWhenDelivered';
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

/** An exchange or a return. The app asks to confirm both, and `checkOutcome` only the exchange. */
export const takesItemBack = ({ type }: Parcel) => type !== 'standard';

/** The shipment once an outcome is recorded. */
export const withOutcome = (shipment: Shipment, report: OutcomeReport): Shipment => ({
  ...shipment,
  status: report.outcome,
  codCollected: report.codCollected,
});
