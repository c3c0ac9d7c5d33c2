import { useAppSelector } from '../../store/hooks';
import { selectIsDayOpen } from '../../store/selectors/day';
import type { RefreshProblem } from '../../store/slices/sync';
import type { Action } from '../../utils/domain/queue/action';
import { canDiscard } from '../../utils/domain/queue/kinds';
import { useMessages, type Messages } from '../../utils/i18n';

/** Adds the field that could not be read, or the platform's own words where the app has none. */
export function withDetail(t: Messages, text: string, { fault, detail }: RefreshProblem): string {
  if (!detail) return text;
  if (fault === 'unreadable') return `${text}\n${t.trouble.field(detail)}`;
  return fault === 'invalid' || fault === 'photoRefused' ? `${text}\n${detail}` : text;
}

/** Words an action's last fault, with what the user can do about it now. */
export function useFaultText(): (action: Action | undefined) => string | undefined {
  const t = useMessages();
  const isDayOpen = useAppSelector(selectIsDayOpen);

  return (action) => {
    if (!action?.lastError) return undefined;
    const { lastError: fault, errorDetail: detail } = action;
    if (action.kind === 'reopen' && fault === 'finalised') return t.mend.movedOn;
    if (action.kind === 'receive' && fault === 'duplicate') return t.intake.whichParcel;
    if (fault !== 'dayClosed' || !canDiscard(action)) {
      return withDetail(t, t.fault[fault], { fault, detail });
    }
    return `${t.fault[fault]} ${isDayOpen ? t.pending.correctIntoShift : t.pending.startShiftFirst}`;
  };
}
