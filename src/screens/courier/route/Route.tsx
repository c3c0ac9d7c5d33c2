import { useCallback, useState } from 'react';
import { Screen } from '../../../components/layout/Screen';
import { useKeyboardShown } from '../../../components/layout/useKeyboardShown';
import type { StatusFilter } from '../../../store/selectors/routeList';
import { useMessages } from '../../../utils/i18n';
import { Coverable, Live } from '../../shared/Coverable';
import { HomeTools } from '../../shared/HomeTools';
import { VanCheckTool } from '../van/VanCheckTool';
import { OrderSheet } from './OrderSheet';
import { ProgressFigures, ProgressLine } from './Progress';
import { RouteList } from './RouteList';
import { RouteMenu } from './RouteMenu';
import { SavedBar } from './SavedBar';
import { SearchBar } from './SearchBar';
import { useMovedOn } from './useMovedOn';
import { useResequencedAlert } from './useResequencedAlert';
import { useSearch } from './useSearch';

export function Route() {
  const t = useMessages();
  const search = useSearch();
  const [filter, setFilter] = useState<StatusFilter>('all');
  const [isArranging, setIsArranging] = useState(false);
  const [movedOn, setMovedOn] = useState(0);
  const isTyping = useKeyboardShown();
  const { clear } = search;

  const showAll = useCallback(() => {
    clear();
    setFilter('all');
  }, [clear]);
  const arrange = useCallback(() => setIsArranging(true), []);

  useResequencedAlert();
  // Neither a search nor a filter may hide the next stop when the courier comes back for it.
  useMovedOn(() => {
    clear();
    if (filter !== 'unresolved') setFilter('all');
    setMovedOn((times) => times + 1);
  });

  return (
    <Screen
      title={t.route.title}
      tools={
        <>
          <VanCheckTool />
          <HomeTools isCrowded />
        </>
      }
      summary={<ProgressFigures />}
      footer={!isTyping && <RouteMenu />}
      overlay={isArranging && <OrderSheet onClose={() => setIsArranging(false)} />}
    >
      <SearchBar {...search} />
      <ProgressLine />
      <Coverable covered={isArranging}>
        <RouteList
          query={search.query}
          filter={filter}
          movedOn={movedOn}
          onFilter={setFilter}
          onShowAll={showAll}
          onArrange={arrange}
        />
      </Coverable>
      <Live>
        <SavedBar />
      </Live>
    </Screen>
  );
}
