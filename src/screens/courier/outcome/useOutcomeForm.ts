import { useState } from 'react';
import { shallowEqual } from 'react-redux';
import { useProblems } from '../../../components/form/useProblems';
import { useAppSelector } from '../../../store/hooks';
import { selectRefused } from '../../../store/selectors/outbox';
import { needsNewPhoto } from '../../../utils/domain/queue/action';
import { shipmentSubject } from '../../../utils/domain/queue/kinds';
import { FAILURE_REASONS, type Outcome } from '../../../utils/domain/model';
import { readOutcomeDraft, type OutcomeDraft } from '../../../utils/domain/courier/outcome';
import { type Parcel } from '../../../utils/domain/model';
import { useMessages } from '../../../utils/i18n';
import { usePhoto } from '../../shared/usePhoto';

/** The sheet's draft and what is wrong with it. Correcting a refused outcome starts from that one. */
export function useOutcomeForm(shipmentId: string, parcel: Parcel, outcome: Outcome) {
  const t = useMessages();
  const refused = useAppSelector((state) => selectRefused(state, shipmentSubject(shipmentId)));
  const [initial] = useState((): OutcomeDraft => {
    const earlier = refused?.kind === 'recordOutcome' ? refused.payload : undefined;
    const cents = earlier?.outcome === 'delivered' ? (earlier.codCollected ?? 0) : parcel.codAmount;
    return {
      outcome,
      reason: FAILURE_REASONS.find((reason) => reason === earlier?.reason) ?? null,
      amount: cents > 0 ? t.amount(cents) : null,
      takenBack: earlier?.exchangeTakenBack ?? false,
      note: earlier?.note ?? '',
      photoId: (refused && !needsNewPhoto(refused) && refused.photoId) || null,
    };
  });
  const [typed, setTyped] = useState(initial);
  const photo = usePhoto(initial.photoId ?? undefined);

  const draft = { ...typed, photoId: photo.id };
  const read = readOutcomeDraft(draft, parcel);
  const found = 'problems' in read ? read.problems : {};
  const problems = useProblems({
    amount: found.codCollected && t.moneyProblem[found.codCollected],
    takenBack: found.exchangeTakenBack && t.outcome.takenBackMissing,
    reason: found.reason && t.outcome.reasonMissing,
    photo: found.photoUrl && t.outcome.photoMissing,
    note: found.note && (found.note === 'tooLong' ? t.form.noteTooLong : t.outcome[found.note]),
  });

  return {
    draft,
    photo,
    problems,
    /** Undefined while anything is wrong. */
    report: 'report' in read ? read.report : undefined,
    /** Whether the rules would object to a blank note. */
    needsNote: needsNote(draft, parcel),
    isTouched: !shallowEqual(draft, initial),
    change: (changes: Partial<OutcomeDraft>) => setTyped((before) => ({ ...before, ...changes })),
  };
}

function needsNote(draft: OutcomeDraft, parcel: Parcel): boolean {
  const read = readOutcomeDraft({ ...draft, note: '' }, parcel);
  return 'problems' in read && read.problems.note !== undefined;
}
