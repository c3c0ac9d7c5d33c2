import { SyncBanner } from '../../components/SyncBanner';
import { useAppSelector } from '../../store/hooks';
import { selectFlaggedCount, selectPendingCount } from '../../store/selectors/outbox';
import { useAppNavigation } from './navigation';

export function PendingBanner() {
  const navigation = useAppNavigation();
  const pending = useAppSelector(selectPendingCount);
  const flagged = useAppSelector((state) => selectFlaggedCount(state) > 0);
  return (
    <SyncBanner
      pending={pending}
      flagged={flagged}
      onPress={() => navigation.navigate('Pending')}
    />
  );
}
