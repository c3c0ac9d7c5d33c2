import { useCallback, useState } from 'react';
import { Screen } from '../../../components/layout/Screen';
import { useKeyboardShown } from '../../../components/layout/useKeyboardShown';
import type { StatusFilter } from '../../../store/selectors/routeList';
import { useMessages } from '../../../utils/i18n';
import { HomeTools } from '../../shared/HomeTools';
import { VanCheckTool } from '../van/VanCheckTool';
import { RouteList } from './RouteList';
import { RouteMenu } from './RouteMenu';
import { SearchBar } from './SearchBar';
import { useSearch } from './useSearch';

export function Route() {
  const t = useMessages();
  const search = useSearch();
  const [filter, setFilter] = useState<StatusFilter>('all');
  const isTyping = useKeyboardShown();
  const { clear } = search;

  const showAll = useCallback(() => {
    clear();
    setFilter('all');
  }, [clear]);

  return (
    <Screen
      title={t.route.title}
      tools={
        <>
          <VanCheckTool />
          <HomeTools />
        </>
      }
      footer={!isTyping && <RouteMenu />}
    >
      <SearchBar {...search} />
      <RouteList query={search.query} filter={filter} onFilter={setFilter} onShowAll={showAll} />
    </Screen>
  );
}
