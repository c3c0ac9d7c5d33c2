import { Notice } from '../../../components/Notice';
import { useAppSelector } from '../../../store/hooks';
import { selectDay } from '../../../store/selectors/day';
import { selectPastDays } from '../../../store/selectors/pastDays';
import { useMessages } from '../../../utils/i18n';
import { useAppNavigation } from '../../shared/navigation';

const LOOKS = {
  draft: { tone: 'warning', icon: 'cloud-upload-outline' },
  submitted: { tone: 'brand', icon: 'clock-outline' },
  confirmed: { tone: 'success', icon: 'check-decagram' },
} as const;

/** How far the office has come with the latest settlement. */
export function SettlementState({ linked }: { linked?: boolean }) {
  const t = useMessages();
  const navigation = useAppNavigation();
  const { workDay } = useAppSelector(selectDay);
  const [last] = useAppSelector(selectPastDays);
  const { date, state } = workDay ? { ...workDay, state: 'draft' as const } : (last ?? {});
  if (!date || (state !== 'draft' && state !== 'submitted' && state !== 'confirmed')) return null;
  return (
    <Notice
      {...LOOKS[state]}
      title={t.settlement.ofDay(t.date(date))}
      action={
        linked
          ? { label: t.common.view, onPress: () => navigation.navigate('Settlement') }
          : undefined
      }
    >
      {t.settlement[state]}
    </Notice>
  );
}
