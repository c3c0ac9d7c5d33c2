import { displayName } from '../../../app.json';
import { Screen } from '../../components/layout/Screen';
import { ScrollArea } from '../../components/layout/ScrollArea';
import { useAppSelector } from '../../store/hooks';
import { selectIsDayOpen } from '../../store/selectors/day';
import { useMessages } from '../../utils/i18n';
import { HomeTools } from '../shared/HomeTools';
import { NotLoaded, TryAgain } from '../shared/NotLoaded';
import { StorageNotices } from '../shared/notices';
import { OpenDay } from './OpenDay';
import { Route } from './route/Route';

export function Home() {
  const t = useMessages();
  const isLoaded = useAppSelector((state) => state.records !== null);
  const isDayOpen = useAppSelector(selectIsDayOpen);
  if (isLoaded) return isDayOpen ? <Route /> : <OpenDay />;
  return (
    <Screen title={displayName} tools={<HomeTools />} footer={<TryAgain />}>
      <ScrollArea top={<StorageNotices />}>
        <NotLoaded loading={t.trouble.loading} failed={t.trouble.notLoadedTitle} />
      </ScrollArea>
    </Screen>
  );
}
