import { useProblems } from '../../../components/form/useProblems';
import { useAppSelector } from '../../../store/hooks';
import { selectOutcome } from '../../../store/selectors/mending';
import { readReopening } from '../../../utils/domain/courier/reopeningDraft';
import type { OutcomeAction } from '../../../utils/domain/queue/action';
import { subjectOf } from '../../../utils/domain/queue/kinds';
import { useMessages } from '../../../utils/i18n';
import { useDraft, useRestored } from '../../shared/form/useDraft';

export function useReopenForm(outcome: OutcomeAction) {
  const t = useMessages();
  const { draft, isChanged, change } = useDraft(
    'reopening',
    () => ({ eventId: outcome.id, reason: null, cash: null, note: '' }),
    () => [subjectOf(outcome)],
  );
  const { report, problems } = readReopening(draft, outcome);
  const noteProblems = { tooLong: t.form.noteTooLong, explainReason: t.outcome.explainReason };
  return {
    draft,
    report,
    isTouched: isChanged,
    change,
    problems: useProblems({
      reason: problems.reason && t.outcome.reasonMissing,
      cash: problems.cash && t.mend.cashMissing,
      note: problems.note && noteProblems[problems.note],
    }),
  };
}

/** The outcome whose sheet was open on this screen when the app was killed. */
export function useRestoredReopening() {
  const eventId = useRestored('reopening')?.entered.eventId;
  return useAppSelector((state) => (eventId ? selectOutcome(state, eventId) : undefined));
}
