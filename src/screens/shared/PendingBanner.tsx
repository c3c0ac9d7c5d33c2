import { SyncBanner } from '../../components/SyncBanner';
import { useAppSelector } from '../../store/hooks';
import { selectFlaggedCount, selectPendingCount } from '../../store/selectors/outbox';
import { useAppNavigation } from './navigation';

export function PendingBanner(look: { iconOnly?: boolean; isBrief?: boolean }) {
  const navigation = useAppNavigation();
  const pending = useAppSelector(selectPendingCount);
  const flagged = useAppSelector((state) => selectFlaggedCount(state) > 0);
  return (
    <SyncBanner
      pending={pending}
      flagged={flagged}
      {...look}
      onPress={() => navigation.navigate('Pending')}
    />
  );
}
