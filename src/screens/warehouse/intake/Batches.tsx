import { useEffect } from 'react';
import { FlatList } from 'react-native';
import type { Mark } from '../../../components/Chips';
import { Entry } from '../../../components/Entry';
import { Figure } from '../../../components/Figure';
import { Band, BandRow } from '../../../components/layout/Band';
import { Screen } from '../../../components/layout/Screen';
import { unsentMark } from '../../../components/marks';
import { Placeholder } from '../../../components/Placeholder';
import { syncNow } from '../../../store/commands/pending';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectProgress, type BatchProgress } from '../../../store/selectors/intake';
import { isLocked, type Intake } from '../../../utils/domain/warehouse/intake';
import { useMessages, type Messages } from '../../../utils/i18n';
import { Freshness } from '../../shared/Freshness';
import { LIST_PROPS } from '../../shared/lists';
import { useAppNavigation, type ScreenProps } from '../../shared/navigation';
import { NotLoaded, TryAgain } from '../../shared/NotLoaded';
import { RecordNotices } from '../../shared/notices';
import { usePullToRefresh } from '../../shared/usePullToRefresh';
import { useSelectorInFront } from '../../shared/useSelectorInFront';

export function Batches({ navigation }: ScreenProps<'Batches'>) {
  const t = useMessages();
  const dispatch = useAppDispatch();
  const batches = useSelectorInFront(selectProgress);
  const isLoaded = useAppSelector((state) => state.records !== null);
  const refreshControl = usePullToRefresh();
  const openCount = batches.filter(({ intake }) => !isLocked(intake)).length;

  // The lorry at the door may have been announced a minute ago.
  useEffect(() => dispatch(syncNow()), [dispatch]);

  return (
    <Screen title={t.intake.title} onBack={navigation.goBack} footer={!isLoaded && <TryAgain />}>
      <FlatList
        {...LIST_PROPS}
        data={batches}
        keyExtractor={({ intake }) => intake.batch.id}
        renderItem={({ item }) => <BatchRow {...item} />}
        refreshControl={refreshControl}
        ListHeaderComponent={
          <>
            {isLoaded && (
              <Band>
                <BandRow>
                  <Figure color="onBrand" label={t.intake.openBatches} value={String(openCount)} />
                  <Freshness />
                </BandRow>
              </Band>
            )}
            <RecordNotices />
          </>
        }
        ListEmptyComponent={
          isLoaded ? (
            <Placeholder
              icon="clipboard-check-outline"
              title={t.intake.emptyTitle}
              body={t.intake.emptyBody}
            />
          ) : (
            <NotLoaded loading={t.intake.loading} failed={t.intake.notLoadedTitle} />
          )
        }
      />
    </Screen>
  );
}

function marksOf(t: Messages, { closing, isClosedElsewhere }: Intake): Mark[] {
  if (closing?.state === 'flagged') return [unsentMark(t, 'flagged')];
  if (closing) {
    return [{ icon: 'lock', tone: 'neutral', label: t.intake.closed }, unsentMark(t, 'waiting')];
  }
  return isClosedElsewhere
    ? [{ icon: 'alert-circle', tone: 'warning', label: t.intake.closedElsewhere }]
    : [];
}

function BatchRow({ intake, count }: BatchProgress) {
  const t = useMessages();
  const navigation = useAppNavigation();
  const { id } = intake.batch;
  const progress = t.intake.progress(count.scanned.length, count.expected.length);
  const gaps = t.intake.gaps(count.missing.length, count.extra.length);
  return (
    <Entry
      title={t.intake.batch(id)}
      // With an extra parcel, five scanned of five expected would read as complete.
      detail={count.extra.length > 0 ? `${progress}: ${gaps}` : progress}
      marks={marksOf(t, intake)}
      receded={isLocked(intake)}
      onPress={() => navigation.navigate('Batch', { id })}
    />
  );
}
