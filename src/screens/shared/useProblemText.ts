import { useAppSelector } from '../../store/hooks';
import type { RefreshProblem } from '../../store/slices/sync';
import { isTransient } from '../../utils/domain/queue/fault';
import { useMessages, type Messages } from '../../utils/i18n';
import { useToday } from './device';
import { withDetail } from './useFaultText';

function causeOf(t: Messages, { fault }: RefreshProblem): string {
  if (fault === 'storage') return t.trouble.diskFull;
  if (fault === 'offline' || fault === 'unexpected') return t.trouble[fault];
  // The words for the other refusals speak of something that the user entered.
  return isTransient(fault) || fault === 'notAllowed' ? t.fault[fault] : t.trouble.refused;
}

/** Why a read failed. */
export const problemText = (t: Messages, problem: RefreshProblem) =>
  withDetail(t, causeOf(t, problem), problem);

/** Set while the platform has asked for a pause. */
export function useHoldText(): string | undefined {
  const t = useMessages();
  const today = useToday();
  const until = useAppSelector((state) => state.sync.heldUntil);
  return until ? t.trouble.held(t.time(until, today)) : undefined;
}

/** Why the last refresh failed, if it did. */
export function useProblemText(): string | undefined {
  const t = useMessages();
  const hold = useHoldText();
  const problem = useAppSelector((state) => state.sync.problem);
  if (!problem) return undefined;
  return (problem.fault === 'serverError' && hold) || problemText(t, problem);
}
