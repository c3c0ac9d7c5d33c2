import { Notice } from '../../../components/Notice';
import { useAppSelector } from '../../../store/hooks';
import { selectDay } from '../../../store/selectors/day';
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
  const { workDay, settlement } = useAppSelector(selectDay);
  if (!workDay || !settlement) return null;
  return (
    <Notice
      {...LOOKS[settlement.state]}
      title={t.settlement.ofDay(t.date(workDay.date))}
      action={
        linked
          ? { label: t.common.view, onPress: () => navigation.navigate('Settlement') }
          : undefined
      }
    >
      {t.settlement[settlement.state]}
    </Notice>
  );
}
