import { FlatList } from 'react-native';
import { Blocker } from '../../components/Blocker';
import { Figure } from '../../components/Figure';
import { Band, BandRow } from '../../components/layout/Band';
import { Screen } from '../../components/layout/Screen';
import { Placeholder } from '../../components/Placeholder';
import { SaveError } from '../../components/form/SaveError';
import { startShift } from '../../store/commands/day';
import { useAppSelector } from '../../store/hooks';
import { selectOutstanding } from '../../store/selectors/cash';
import { selectDay } from '../../store/selectors/day';
import { selectOpenDayRows } from '../../store/selectors/openDay';
import { selectPastDays } from '../../store/selectors/pastDays';
import type { Action } from '../../utils/domain/queue/action';
import { useMessages } from '../../utils/i18n';
import { joined } from '../../utils/i18n/joined';
import { ChangeList } from '../shared/ChangeList';
import { Freshness } from '../shared/Freshness';
import { HomeTools } from '../shared/HomeTools';
import { LIST_PROPS } from '../shared/lists';
import { useAppNavigation } from '../shared/navigation';
import { RecordNotices } from '../shared/notices';
import { SlowButton } from '../shared/SlowButton';
import { useFaultText } from '../shared/useFaultText';
import { usePullToRefresh } from '../shared/usePullToRefresh';
import { useSave } from '../shared/useSave';
import { DayState } from './history/DayState';
import { HistoryTool } from './history/HistoryTool';
import { useDoubts } from './history/useDoubts';
import { GroupHeading } from './route/GroupHeading';
import { NotYetReceived } from './settlement/Submitted';
import { StopRow } from './StopRow';
import { UnacceptedCash } from './UnacceptedCash';
import { VanCheckLine } from './van/VanCheckLine';

export function OpenDay() {
  const t = useMessages();
  const navigation = useAppNavigation();
  const { save, saveError } = useSave();
  const refreshControl = usePullToRefresh();
  const stops = useAppSelector(selectOpenDayRows);
  const codTotal = useAppSelector(selectOutstanding);
  const settling = useAppSelector((state) => selectDay(state).settling);
  const [latest] = useAppSelector(selectPastDays);
  const doubts = useDoubts();
  const viewSettlement = () => navigation.navigate('Settlement');

  return (
    <Screen
      title={t.openDay.title}
      tools={
        <>
          <HistoryTool />
          <HomeTools isCrowded />
        </>
      }
      overlay={doubts.question}
      footer={
        <>
          <SaveError message={saveError} />
          {settling && <SettlementFirst settling={settling} />}
          <SlowButton
            icon="play"
            label={t.openDay.start}
            disabled={settling !== undefined}
            onPress={() => save(startShift())}
          />
        </>
      }
    >
      <FlatList
        {...LIST_PROPS}
        data={stops}
        refreshControl={refreshControl}
        renderItem={({ item: { id, heading } }) => (
          <>
            {heading && <GroupHeading heading={heading} />}
            <StopRow id={id} />
          </>
        )}
        ListHeaderComponent={
          <>
            <Band>
              <BandRow>
                <Figure color="onBrand" label={t.openDay.assigned} value={String(stops.length)} />
                <Figure color="onBrand" label={t.openDay.codTotal} value={t.money(codTotal)} />
              </BandRow>
              <Freshness />
            </Band>
            <RecordNotices />
            {settling ? (
              <NotYetReceived onView={viewSettlement} />
            ) : (
              <>
                {latest && !doubts.days.includes(latest) && (
                  <DayState day={latest} onView={viewSettlement} />
                )}
                {doubts.notices}
                <UnacceptedCash linked />
              </>
            )}
            <ChangeList />
            {!settling && stops.length > 0 && <VanCheckLine />}
          </>
        }
        ListEmptyComponent={
          settling ? undefined : (
            <Placeholder
              icon="package-variant"
              title={t.route.emptyTitle}
              body={t.route.emptyBody}
            />
          )
        }
      />
    </Screen>
  );
}

function SettlementFirst({ settling }: { settling: Action }) {
  const t = useMessages();
  const isOnline = useAppSelector((state) => state.sync.online);
  const cause = useFaultText()(settling);
  return (
    <Blocker>
      {isOnline ? joined([t.openDay.sendFirst, cause], ' ') : t.openDay.connectFirst}
    </Blocker>
  );
}
