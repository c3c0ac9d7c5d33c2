import { memo, useEffect, useRef, type ComponentRef } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Placeholder } from '../../../components/Placeholder';
import { SectionHeading } from '../../../components/SectionHeading';
import { Text } from '../../../components/Text';
import { color, space } from '../../../components/theme';
import { useAppSelector } from '../../../store/hooks';
import {
  selectRouteSections,
  type RouteSection,
  type StatusFilter,
} from '../../../store/selectors/routeList';
import { useMessages } from '../../../utils/i18n';
import { LIST_PROPS } from '../../shared/lists';
import { RecordNotices } from '../../shared/notices';
import { usePullToRefresh } from '../../shared/usePullToRefresh';
import { StopRow } from '../StopRow';
import { Progress } from './Progress';
import { RouteNotices } from './RouteNotices';
import { StatusFilters } from './StatusFilters';

type Item = RouteSection['data'][number];

interface Props {
  query: string;
  filter: StatusFilter;
  onFilter: (filter: StatusFilter) => void;
  onShowAll: () => void;
}

export const RouteList = memo(function RouteList({ query, filter, onFilter, onShowAll }: Props) {
  const t = useMessages();
  const list = useRef<ComponentRef<typeof SectionList<Item, RouteSection>>>(null);
  const sections = useAppSelector((state) => selectRouteSections(state, query, filter));
  const refreshControl = usePullToRefresh();

  useEffect(() => {
    list.current?.getScrollResponder()?.scrollTo({ y: 0, animated: false });
  }, [query]);

  return (
    <SectionList
      {...LIST_PROPS}
      ref={list}
      sections={sections}
      stickySectionHeadersEnabled
      refreshControl={refreshControl}
      keyExtractor={keyOf}
      renderItem={renderItem}
      renderSectionHeader={renderCity}
      ListHeaderComponent={
        <>
          {/* Above the keyboard there is only room for the results. */}
          {!query && <Progress />}
          <RecordNotices />
          <RouteNotices />
          <StatusFilters value={filter} onChange={onFilter} />
        </>
      }
      ListEmptyComponent={
        query || filter !== 'all' ? (
          <Placeholder icon="magnify" title={t.route.noMatch}>
            <Button kind="secondary" label={t.route.showAll} onPress={onShowAll} />
          </Placeholder>
        ) : (
          <Placeholder icon="package-variant" title={t.route.emptyTitle} body={t.route.emptyBody} />
        )
      }
    />
  );
});

const keyOf = (item: Item) => ('stopId' in item ? item.stopId : item.key);

const renderItem = ({ item }: { item: Item }) =>
  'stopId' in item ? <StopRow id={item.stopId} /> : <Neighborhood name={item.neighborhood} />;

const renderCity = ({ section }: { section: RouteSection }) => (
  <City name={section.city} stopCount={section.stopCount} />
);

function Neighborhood({ name }: { name: string | null }) {
  const t = useMessages();
  return <SectionHeading>{name ?? t.route.otherAreas}</SectionHeading>;
}

function City({ name, stopCount }: { name: string; stopCount: number }) {
  const t = useMessages();
  return (
    <View style={styles.city}>
      <Text role="heading" variant="button" color="onBrand">
        {name || t.route.noCity}
      </Text>
      <Text variant="button" color="onBrandMuted" style={styles.count}>
        {stopCount}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  city: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    backgroundColor: color.ink,
  },
  count: { flexShrink: 0 },
});
