import { displayName } from '../../../app.json';
import { Button } from '../../components/Button';
import { Screen } from '../../components/layout/Screen';
import { ScrollArea } from '../../components/layout/ScrollArea';
import { Placeholder } from '../../components/Placeholder';
import { syncNow } from '../../store/commands/pending';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectIsDayOpen } from '../../store/selectors/day';
import { useMessages } from '../../utils/i18n';
import { HomeTools } from '../shared/HomeTools';
import { StorageNotices } from '../shared/notices';
import { OpenDay } from './OpenDay';
import { Route } from './route/Route';

export function Home() {
  const isLoaded = useAppSelector((state) => state.records !== null);
  const isDayOpen = useAppSelector(selectIsDayOpen);
  if (!isLoaded) return <NotLoaded />;
  return isDayOpen ? <Route /> : <OpenDay />;
}

/** Without the platform's records any figure would be a guess, so none is shown. */
function NotLoaded() {
  const t = useMessages();
  const dispatch = useAppDispatch();
  const isLoading = useAppSelector((state) => state.sync.refreshing);
  return (
    <Screen
      title={displayName}
      tools={<HomeTools />}
      footer={
        !isLoading && <Button label={t.common.tryAgain} onPress={() => dispatch(syncNow())} />
      }
    >
      <ScrollArea top={<StorageNotices />}>
        {isLoading ? (
          <Placeholder icon="spinner" title={t.trouble.loading} />
        ) : (
          <Placeholder
            icon="cloud-off-outline"
            title={t.trouble.notLoadedTitle}
            body={t.trouble.notLoadedBody}
          />
        )}
      </ScrollArea>
    </Screen>
  );
}
