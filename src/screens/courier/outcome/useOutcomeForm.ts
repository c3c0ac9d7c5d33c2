import { useState } from 'react';
import { shallowEqual } from 'react-redux';
import { useProblems } from '../../../components/form/useProblems';
import { useAppSelector } from '../../../store/hooks';
import { selectRefused } from '../../../store/selectors/outbox';
import { selectStop } from '../../../store/selectors/route';
import { expectedAmount, isFarFromDue } from '../../../utils/domain/courier/amountDue';
import { readOutcomeDraft, type OutcomeDraft } from '../../../utils/domain/courier/outcome';
import { NO_PAYMENT, type Payment } from '../../../utils/domain/courier/payment';
import { FAILURE_REASONS, type Outcome, type Parcel } from '../../../utils/domain/model';
import { needsNewPhoto, type Action } from '../../../utils/domain/queue/action';
import { shipmentSubject } from '../../../utils/domain/queue/kinds';
import { useMessages, type Messages } from '../../../utils/i18n';
import { usePhoto } from '../../shared/usePhoto';

interface Opening {
  outcome: Outcome;
  parcel: Parcel;
  payment: Payment;
  refused: Action | undefined;
}

/** How the sheet starts. Correcting a refused outcome starts from that one. */
function openSheet(t: Messages, { outcome, parcel: { codAmount }, payment, refused }: Opening) {
  const corrected = refused?.kind === 'recordOutcome' ? refused.payload : undefined;
  const delivery = corrected?.outcome === 'delivered' ? corrected : undefined;
  // The cash of the delivery that is being corrected is no earlier payment.
  const paidBefore = delivery ? (delivery.paidBefore ?? 0) : payment.onRecord;
  const earlier = { paid: delivery ? paidBefore : payment.paid, onRecord: paidBefore };
  const cents = delivery ? (delivery.codCollected ?? 0) : expectedAmount(codAmount, earlier);
  const isExplained = outcome === 'delivered' && paidBefore > 0;

  const draft: OutcomeDraft = {
    outcome,
    reason: FAILURE_REASONS.find((reason) => reason === corrected?.reason) ?? null,
    amount: cents > 0 || paidBefore > 0 ? t.amount(cents) : null,
    paidBefore,
    takenBack: corrected?.exchangeTakenBack ?? false,
    note: corrected?.note ?? (isExplained ? t.outcome.paidBeforeNote(t.money(paidBefore)) : ''),
    photoId: (refused && !needsNewPhoto(refused) && refused.photoId) || null,
  };
  return { draft, earlier, codAmount };
}

/** The sheet's draft and what is wrong with it. */
export function useOutcomeForm(shipmentId: string, parcel: Parcel, outcome: Outcome) {
  const t = useMessages();
  const refused = useAppSelector((state) => selectRefused(state, shipmentSubject(shipmentId)));
  const payment = useAppSelector(
    (state) => selectStop(state, shipmentId) ?? NO_PAYMENT,
    shallowEqual,
  );
  const [opened] = useState(() => openSheet(t, { outcome, parcel, payment, refused }));
  const [draft, setDraft] = useState(opened.draft);
  // The amount due at the moment when the amount was prefilled, typed or chosen.
  const [knownCod, setKnownCod] = useState(opened.codAmount);
  const photo = usePhoto(draft.photoId, (photoId) =>
    setDraft((before) => ({ ...before, photoId })),
  );

  const isAmountOutdated = outcome === 'delivered' && knownCod !== parcel.codAmount;
  const read = readOutcomeDraft(draft, parcel);
  const found = 'problems' in read ? read.problems : {};
  // Until the courier has said which amount it was, no other complaint about it is of use.
  const [amountProblem, noteProblem] = isAmountOutdated ? [] : [found.codCollected, found.note];
  const problems = useProblems({
    whichAmount: isAmountOutdated ? t.outcome.whichAmountMissing : undefined,
    amount: amountProblem && t.moneyProblem[amountProblem],
    takenBack: found.exchangeTakenBack && t.outcome.takenBackMissing,
    reason: found.reason && t.outcome.reasonMissing,
    photo: found.photoUrl && t.outcome.photoMissing,
    note: noteProblem && (noteProblem === 'tooLong' ? t.form.noteTooLong : t.outcome[noteProblem]),
  });

  const report = 'report' in read && !isAmountOutdated ? read.report : undefined;
  const isFarFrom = (cod: number) => isFarFromDue(report?.codCollected ?? 0, cod, opened.earlier);
  return {
    opened,
    draft,
    photo,
    problems,
    /** Undefined while anything is wrong. */
    report,
    /** The office changed the amount due after the courier's was entered. */
    isAmountOutdated,
    isAmountFar:
      outcome === 'delivered' && isFarFrom(parcel.codAmount) && isFarFrom(opened.codAmount),
    /** Whether the rules would object to a blank note. */
    needsNote: !isAmountOutdated && needsNote(draft, parcel),
    isTouched: !shallowEqual(draft, opened.draft),
    change(changes: Partial<OutcomeDraft>) {
      setDraft((before) => ({ ...before, ...changes }));
      if ('amount' in changes) setKnownCod(parcel.codAmount);
    },
  };
}

export type OutcomeForm = ReturnType<typeof useOutcomeForm>;

function needsNote(draft: OutcomeDraft, parcel: Parcel): boolean {
  const read = readOutcomeDraft({ ...draft, note: '' }, parcel);
  return 'problems' in read && read.problems.note !== undefined;
}
