import { Screen } from '../../../components/layout/Screen';
import { ScrollArea } from '../../../components/layout/ScrollArea';
import { useAppSelector } from '../../../store/hooks';
import { selectDay } from '../../../store/selectors/day';
import { selectPastDays } from '../../../store/selectors/pastDays';
import { sumsIn } from '../../../utils/domain/courier/cash';
import { useMessages } from '../../../utils/i18n';
import { useAppNavigation } from '../../shared/navigation';
import { RecordNotices } from '../../shared/notices';
import { usePullToRefresh } from '../../shared/usePullToRefresh';
import { UnacceptedCash } from '../UnacceptedCash';
import { SettlementState } from './SettlementState';
import { Sum } from './Sum';

/**
 * The settlement as it was submitted, and how far the office has come with it. It has no button at
 * the bottom: a double tap there would go on to Start shift.
 */
export function Submitted() {
  const t = useMessages();
  const navigation = useAppNavigation();
  const refreshControl = usePullToRefresh();
  const { settling, payouts } = useAppSelector(selectDay);
  const [last] = useAppSelector(selectPastDays);
  const settlement = settling
    ? { sums: sumsIn(settling.payload, settling.settledEarlier), payouts: payouts ?? [] }
    : last;

  return (
    <Screen title={t.settlement.title} onBack={navigation.goBack}>
      <ScrollArea
        refreshControl={refreshControl}
        top={
          settlement && (
            <>
              <SettlementState />
              <RecordNotices />
              <Sum {...settlement} />
              <UnacceptedCash />
            </>
          )
        }
      />
    </Screen>
  );
}
