import { Screen } from '../../../components/layout/Screen';
import { ScrollArea } from '../../../components/layout/ScrollArea';
import { Notice } from '../../../components/Notice';
import { useAppSelector } from '../../../store/hooks';
import { selectDay } from '../../../store/selectors/day';
import { sumsIn } from '../../../utils/domain/courier/cash';
import type { Action } from '../../../utils/domain/queue/action';
import { useMessages } from '../../../utils/i18n';
import { useAppNavigation } from '../../shared/navigation';
import { RecordNotices } from '../../shared/notices';
import { PendingBanner } from '../../shared/PendingBanner';
import { usePullToRefresh } from '../../shared/usePullToRefresh';
import { Sum } from './Sum';

/** The settlement as it was submitted, while it is on its way. */
export function Submitted({ settling }: { settling: Action<'settle'> }) {
  const t = useMessages();
  const navigation = useAppNavigation();
  const refreshControl = usePullToRefresh();
  const payouts = useAppSelector((state) => selectDay(state).payouts);

  return (
    <Screen
      title={t.settlement.title}
      onBack={navigation.goBack}
      tools={<PendingBanner iconOnly />}
    >
      <ScrollArea
        refreshControl={refreshControl}
        top={
          <>
            <NotYetReceived />
            <RecordNotices />
            <Sum sums={sumsIn(settling.payload, settling.settledEarlier)} payouts={payouts ?? []} />
          </>
        }
      />
    </Screen>
  );
}

export function NotYetReceived({ onView }: { onView?: () => void }) {
  const t = useMessages();
  const date = useAppSelector((state) => selectDay(state).workDay?.date);
  return (
    <Notice
      tone="warning"
      icon="cloud-upload-outline"
      title={date && t.settlement.ofDay(t.date(date))}
      action={onView && { label: t.common.view, onPress: onView }}
    >
      {t.settlement.draft}
    </Notice>
  );
}
