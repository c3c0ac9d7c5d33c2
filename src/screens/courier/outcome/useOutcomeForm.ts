import { useProblems } from '../../../components/form/useProblems';
import {
  cashOn,
  isAmountFar,
  readLine,
  type LineProblems,
  type SheetLine,
  type SheetParcel,
} from '../../../utils/domain/courier/outcomeDraft';
import type { Outcome } from '../../../utils/domain/model';
import { useMessages, type Messages } from '../../../utils/i18n';
import { usePhoto } from '../../shared/form/usePhoto';
import { useOutcomeDraft } from './useOutcomeDraft';

type LineField = 'whichAmount' | 'amount' | 'takenBack';

const fieldName = (field: LineField, { shipmentId }: SheetLine) => `${field} ${shipmentId}`;

function lineErrors(t: Messages, line: SheetLine, problems: LineProblems) {
  const { codCollected, exchangeTakenBack } = problems;
  const amountErrors =
    codCollected === 'outdated'
      ? { [fieldName('whichAmount', line)]: t.outcome.whichAmountMissing }
      : { [fieldName('amount', line)]: codCollected && t.moneyProblem[codCollected] };
  return Object.entries({
    ...amountErrors,
    [fieldName('takenBack', line)]: exchangeTakenBack && t.outcome.takenBackMissing,
  });
}

/** The sheet's draft, what is wrong with it, and what Save would record. */
export function useOutcomeForm(shipmentId: string, parcel: SheetParcel, outcome: Outcome) {
  const t = useMessages();
  const state = useOutcomeDraft(shipmentId, parcel, outcome);
  const { draft, lines, change } = state;
  const photo = usePhoto(draft.photoId, (photoId) => change({ photoId }));

  const ticked = lines.filter(({ isTicked }) => isTicked);
  const read = (note: string) =>
    ticked.map((line) => ({ line, ...readLine({ ...draft, note }, line, t.outcome.takenBy) }));
  const readings = read(draft.note);
  const found = <Field extends keyof LineProblems>(field: Field) =>
    readings.map(({ problems }) => problems[field]).find(Boolean);

  const noteProblem = found('note');
  const errors: Record<string, string | undefined> = {
    parcels: ticked.length === 0 ? t.outcome.noneTicked : undefined,
    ...Object.fromEntries(readings.flatMap(({ line, problems }) => lineErrors(t, line, problems))),
    reason: found('reason') && t.outcome.reasonMissing,
    photo: found('photoUrl') && t.outcome.photoMissing,
    note: noteProblem && (noteProblem === 'tooLong' ? t.form.noteTooLong : t.outcome[noteProblem]),
  };
  const problems = useProblems(errors);
  const delivered = outcome === 'delivered' ? ticked : [];

  return {
    ...state,
    ticked,
    photo,
    problems,
    problemOf: (field: LineField, line: SheetLine) => problems.of(fieldName(field, line)),
    cash: cashOn(delivered),
    /** The parcels whose amount looks like a slip of the thumb. */
    far: delivered.filter(isAmountFar),
    /** Whether the rules would object to a blank note. */
    needsNote: read('').some((reading) => reading.problems.note?.startsWith('explain')),
    /** Undefined while anything is wrong. */
    outcomes: Object.values(errors).some(Boolean)
      ? undefined
      : readings.map(({ line, report }) => ({
          shipmentId: line.shipmentId,
          parcel: line.parcel,
          report,
          photoId: draft.photoId ?? undefined,
        })),
  };
}

export type OutcomeForm = ReturnType<typeof useOutcomeForm>;
