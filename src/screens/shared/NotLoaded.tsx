import { Button } from '../../components/Button';
import { Placeholder } from '../../components/Placeholder';
import { syncNow } from '../../store/commands/pending';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { useMessages } from '../../utils/i18n';
import { SignInOffer } from './SignInOffer';
import { useProblemText } from './useProblemText';

/** Without the platform's records any figure would be a guess, so none is shown. */
export function NotLoaded({ loading, failed }: { loading: string; failed: string }) {
  const isLoading = useAppSelector((state) => state.sync.refreshing);
  const problem = useProblemText();
  return isLoading ? (
    <Placeholder icon="spinner" title={loading} />
  ) : (
    <Placeholder icon="cloud-off-outline" title={failed} body={problem}>
      <SignInOffer inset />
    </Placeholder>
  );
}

export function TryAgain() {
  const t = useMessages();
  const dispatch = useAppDispatch();
  const isLoading = useAppSelector((state) => state.sync.refreshing);
  return <Button label={t.common.tryAgain} busy={isLoading} onPress={() => dispatch(syncNow())} />;
}
