import { IconButton } from '../../components/IconButton';
import { SyncBanner } from '../../components/SyncBanner';
import { useAppSelector } from '../../store/hooks';
import { selectFlaggedCount, selectPendingCount } from '../../store/selectors/outbox';
import { useMessages } from '../../utils/i18n';
import { useAppNavigation } from './navigation';

export function HomeTools() {
  const t = useMessages();
  const navigation = useAppNavigation();
  const pending = useAppSelector(selectPendingCount);
  const flagged = useAppSelector((state) => selectFlaggedCount(state) > 0);
  return (
    <>
      <SyncBanner
        pending={pending}
        flagged={flagged}
        onPress={() => navigation.navigate('Pending')}
      />
      <IconButton
        icon="cog-outline"
        label={t.settings.title}
        onPress={() => navigation.navigate('Settings')}
      />
    </>
  );
}
