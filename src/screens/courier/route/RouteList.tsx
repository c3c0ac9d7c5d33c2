import { memo, useCallback, useEffect, useRef } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Placeholder } from '../../../components/Placeholder';
import { useAppSelector } from '../../../store/hooks';
import type { StatusFilter } from '../../../store/selectors/routeList';
import { selectRouteRows, type RouteRow } from '../../../store/selectors/routeRows';
import { useMessages } from '../../../utils/i18n';
import { DeferredRow } from '../../shared/Deferred';
import { LIST_PROPS } from '../../shared/lists';
import { usePullToRefresh } from '../../shared/usePullToRefresh';
import { StopRow } from '../StopRow';
import { GroupHeading } from './GroupHeading';
import { ListTools } from './ListTools';
import { NextStop } from './NextStop';
import { RouteNotices } from './RouteNotices';
import { SAVED_BAR_ROOM } from './SavedBar';
import { useNextInView } from './useNextInView';

interface Props {
  query: string;
  filter: StatusFilter;
  /** Each change brings the next stop into view. */
  movedOn: number;
  onFilter: (filter: StatusFilter) => void;
  onShowAll: () => void;
  onArrange: () => void;
}

export const RouteList = memo(function RouteList(props: Props) {
  const { query, filter, movedOn, onFilter, onShowAll, onArrange } = props;
  const t = useMessages();
  const list = useRef<FlatList<RouteRow>>(null);
  const rows = useAppSelector((state) => selectRouteRows(state, query, filter));
  const refreshControl = usePullToRefresh();
  const { frame, nextStop } = useNextInView(list, movedOn);

  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  const renderItem = useCallback(
    ({ item, index }: { item: RouteRow; index: number }) => {
      if (item.kind === 'heading') return <GroupHeading heading={item} />;
      const [id, ...sameDoor] = item.ids;
      if (item.kind === 'stop') {
        return (
          <DeferredRow index={index}>
            <StopRow id={id} sameDoor={sameDoor} />
          </DeferredRow>
        );
      }
      return (
        <View ref={nextStop} collapsable={false}>
          <NextStop id={id} sameDoor={sameDoor} />
        </View>
      );
    },
    [nextStop],
  );

  return (
    <View ref={frame} collapsable={false} style={styles.frame}>
      <FlatList
        {...LIST_PROPS}
        ref={list}
        data={rows}
        refreshControl={refreshControl}
        renderItem={renderItem}
        ListHeaderComponent={
          <>
            {!query && <RouteNotices />}
            <ListTools query={query} value={filter} onChange={onFilter} onArrange={onArrange} />
          </>
        }
        ListFooterComponent={
          <View style={styles.underBar}>
            {/* During a search the results come first, since the keyboard leaves little room. */}
            {!!query && <RouteNotices />}
          </View>
        }
        ListEmptyComponent={
          query || filter !== 'all' ? (
            <Placeholder icon="magnify" title={t.route.noMatch}>
              <Button kind="secondary" label={t.route.showAll} onPress={onShowAll} />
            </Placeholder>
          ) : (
            <Placeholder
              icon="package-variant"
              title={t.route.emptyTitle}
              body={t.route.emptyBody}
            />
          )
        }
      />
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { flex: 1 },
  underBar: { paddingBottom: SAVED_BAR_ROOM },
});
