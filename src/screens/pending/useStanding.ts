import { useAppSelector } from '../../store/hooks';
import { selectAwaitsUndo } from '../../store/selectors/mending';
import { isQueued, isTransient, type Action } from '../../utils/domain/queue/action';
import { useMessages } from '../../utils/i18n';
import { useFaultText } from '../shared/useFaultText';
import { useHoldText } from '../shared/useProblemText';

/** Where an action stands and why, in a sentence or two. */
export function useStanding(action: Action): string {
  const t = useMessages();
  const fault = useFaultText()(action);
  const hold = useHoldText();
  const online = useAppSelector(({ sync }) => sync.online);
  const awaitsUndo = useAppSelector((state) => selectAwaitsUndo(state, action.id));
  const uploaded = useAppSelector(({ sync: { upload } }) =>
    upload?.actionId === action.id ? upload.fraction : undefined,
  );
  const { state, lastError, adopted, resent } = action;

  function reason() {
    // With no answer, nobody knows whether it arrived.
    if (state === 'discarded') {
      return isTransient(lastError) ? t.pending.abandoned : t.pending.discarded;
    }
    // The phone counts the last byte as sent well before the platform has it.
    if (uploaded !== undefined)
      return t.pending.uploading(Math.min(Math.round(uploaded * 100), 99));
    if (lastError && !isTransient(lastError)) return fault;
    if (awaitsUndo) return t.mend.awaitsUndo;
    if (!online) return t.fault.offline;
    if (hold) return hold;
    return !lastError || lastError === 'offline'
      ? t.pending.inLine
      : `${fault} ${t.pending.keepsTrying}`;
  }

  return [adopted && t.pending.adopted, resent && isQueued(action) && t.pending.resent, reason()]
    .filter(Boolean)
    .join(' ');
}
