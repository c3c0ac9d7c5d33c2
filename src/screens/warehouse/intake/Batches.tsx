import { FlatList } from 'react-native';
import { Figure } from '../../../components/Figure';
import { Band, BandRow } from '../../../components/layout/Band';
import { Screen } from '../../../components/layout/Screen';
import { Placeholder } from '../../../components/Placeholder';
import { SectionHeading } from '../../../components/SectionHeading';
import { useAppSelector } from '../../../store/hooks';
import { selectProgress, selectResultProgress } from '../../../store/selectors/intake';
import { isLocked } from '../../../utils/domain/warehouse/intake';
import { useMessages } from '../../../utils/i18n';
import { Deferred } from '../../shared/Deferred';
import { Freshness } from '../../shared/Freshness';
import { LIST_PROPS } from '../../shared/lists';
import type { ScreenProps } from '../../shared/navigation';
import { NotLoaded, TryAgain } from '../../shared/NotLoaded';
import { RecordNotices } from '../../shared/notices';
import { usePullToRefresh } from '../../shared/usePullToRefresh';
import { useSelectorInFront } from '../../shared/useSelectorInFront';
import { useSyncOnOpen } from '../../shared/useSyncOnOpen';
import { BatchRow } from './BatchRow';

export function Batches({ navigation }: ScreenProps<'Batches'>) {
  const t = useMessages();
  const batches = useSelectorInFront(selectProgress);
  const results = useSelectorInFront(selectResultProgress);
  const isLoaded = useAppSelector((state) => state.records !== null);
  const refreshControl = usePullToRefresh();
  const openCount = batches.filter(({ intake }) => !isLocked(intake)).length;
  const isBegun = batches.some(({ count }) => count.scanned.length > 0);
  useSyncOnOpen();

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
            {isBegun && <SectionHeading>{t.intake.ownCount}</SectionHeading>}
          </>
        }
        ListFooterComponent={
          <Deferred>
            {results.length > 0 && <SectionHeading>{t.intake.results}</SectionHeading>}
            {results.map((result) => (
              <BatchRow key={result.intake.batch.id} {...result} />
            ))}
          </Deferred>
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
