import { FlatList } from 'react-native';
import { Screen } from '../../../components/layout/Screen';
import { Notice } from '../../../components/Notice';
import { SectionHeading } from '../../../components/SectionHeading';
import { useAppSelector } from '../../../store/hooks';
import { selectDay } from '../../../store/selectors/day';
import { selectGoodsBack } from '../../../store/selectors/goodsBack';
import { selectKeptIds } from '../../../store/selectors/keptCash';
import { sumsIn } from '../../../utils/domain/courier/cash';
import type { Action } from '../../../utils/domain/queue/action';
import { useMessages } from '../../../utils/i18n';
import { LIST_PROPS } from '../../shared/lists';
import { useAppNavigation } from '../../shared/navigation';
import { RecordNotices } from '../../shared/notices';
import { PendingBanner } from '../../shared/PendingBanner';
import { usePullToRefresh } from '../../shared/usePullToRefresh';
import { GoodRow } from './GoodRow';
import { ResultBand, Sum } from './Sum';

/** The settlement as it was submitted, while it is on its way. */
export function Submitted({ settling }: { settling: Action<'settle'> }) {
  const t = useMessages();
  const navigation = useAppNavigation();
  const refreshControl = usePullToRefresh();
  const payouts = useAppSelector((state) => selectDay(state).payouts) ?? [];
  const keptIds = useAppSelector(selectKeptIds);
  const goods = useAppSelector(selectGoodsBack);
  const sums = sumsIn(settling.payload, settling.settledEarlier);

  return (
    <Screen
      title={t.settlement.title}
      onBack={navigation.goBack}
      tools={<PendingBanner iconOnly />}
    >
      <FlatList
        {...LIST_PROPS}
        data={goods}
        refreshControl={refreshControl}
        keyExtractor={({ shipmentId }) => shipmentId}
        renderItem={({ item }) => <GoodRow good={item} />}
        ListHeaderComponent={
          <>
            <ResultBand sums={sums} payouts={payouts} />
            <NotYetReceived />
            <RecordNotices />
            <Sum keptIds={keptIds} sums={sums} payouts={payouts} />
            {goods.length > 0 && <SectionHeading>{t.goodsBack.title(goods.length)}</SectionHeading>}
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
