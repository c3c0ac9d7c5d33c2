import { Notice } from '../../../components/Notice';
import { useAppSelector } from '../../../store/hooks';
import { selectDraftDay } from '../../../store/selectors/draft';
import { useMessages } from '../../../utils/i18n';
import { useToday } from '../device';

/** For the top of a form that uses `useDraft`. It shows only if the form came back after a kill. */
export function RestoredNotice({ inset }: { inset?: boolean }) {
  const t = useMessages();
  const today = useToday();
  const from = useAppSelector((state) => state.draft.restoredFrom);
  const day = useAppSelector(selectDraftDay);
  if (!from) return null;
  return (
    <Notice inset={inset} tone={day === 'same' ? 'warning' : 'danger'} icon="history">
      {`${t.draft.restored(t.time(from, today))} ${t.draft.day[day]}`}
    </Notice>
  );
}
