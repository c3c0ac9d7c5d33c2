import { FlatList } from 'react-native';
import { Entry } from '../../../components/Entry';
import { Screen } from '../../../components/layout/Screen';
import { Placeholder } from '../../../components/Placeholder';
import { useAppSelector } from '../../../store/hooks';
import { selectPastDays } from '../../../store/selectors/pastDays';
import { HISTORY_DAYS, type PastDay } from '../../../utils/domain/courier/history';
import { useMessages } from '../../../utils/i18n';
import { joined } from '../../../utils/i18n/joined';
import { DeferredRow } from '../../shared/Deferred';
import { LIST_PROPS } from '../../shared/lists';
import { useAppNavigation } from '../../shared/navigation';
import { RecordNotices } from '../../shared/notices';
import { usePullToRefresh } from '../../shared/usePullToRefresh';
import { useSyncOnOpen } from '../../shared/useSyncOnOpen';
import { leadingFigure, STATE_LOOKS } from './describeDay';

export function History() {
  const t = useMessages();
  const navigation = useAppNavigation();
  const refreshControl = usePullToRefresh();
  const days = useAppSelector(selectPastDays);
  useSyncOnOpen();

  return (
    <Screen title={t.history.title} onBack={navigation.goBack}>
      <FlatList
        {...LIST_PROPS}
        // These rows have three lines.
        initialNumToRender={8}
        data={days}
        refreshControl={refreshControl}
        renderItem={({ item, index }) => (
          <DeferredRow index={index}>
            <DayRow day={item} />
          </DeferredRow>
        )}
        ListHeaderComponent={<RecordNotices />}
        ListEmptyComponent={
          <Placeholder
            icon="history"
            title={t.history.emptyTitle}
            body={t.history.emptyBody(HISTORY_DAYS)}
          />
        }
      />
    </Screen>
  );
}

function DayRow({ day }: { day: PastDay }) {
  const t = useMessages();
  const navigation = useAppNavigation();
  const { label, value } = leadingFigure(t, day);
  return (
    <Entry
      title={t.date(day.date)}
      amount={value}
      detail={joined([label, day.parcels.length > 0 && t.history.count(day.parcels.length)], ' · ')}
      marks={[{ ...STATE_LOOKS[day.state], label: t.history.state[day.state] }]}
      onPress={() => navigation.navigate('PastDay', { id: day.id })}
    />
  );
}
