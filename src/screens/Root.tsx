import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet, View } from 'react-native';
import { FlashHost } from '../components/Flash';
import { Layer } from '../components/layout/Layer';
import { TapShield } from '../components/layout/TapShield';
import { color } from '../components/theme';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectOwner, selectUser } from '../store/selectors/session';
import { draftDropped } from '../store/slices/draft';
import { LanguageContext } from '../utils/i18n';
import { report } from '../utils/report';
import { Navigator } from './Navigator';
import { useDevice } from './shared/device';
import { SignIn } from './SignIn';
import { Crashed, NoServerAddress, StorageUnreadable } from './Trouble';

export function Root() {
  const language = useAppSelector((state) => state.settings.language);
  const dispatch = useAppDispatch();

  function onCrash(error: unknown) {
    report('render', error);
    // The draft may be the cause, and every new try would open on it again.
    dispatch(draftDropped());
  }

  return (
    <LanguageContext value={language}>
      {/* The store and its sync loop live above this, so a crash here leaves the queue running. */}
      <ErrorBoundary FallbackComponent={Crashed} onError={onCrash}>
        <TapShield>
          <Gate />
        </TapShield>
      </ErrorBoundary>
      <FlashHost />
    </LanguageContext>
  );
}

function Gate() {
  const { apiUrl } = useDevice();
  const phase = useAppSelector((state) => state.disk.phase);
  const hasEnded = useAppSelector((state) => state.session.ended !== null);
  const role = useAppSelector((state) => selectUser(state)?.role);
  const owner = useAppSelector(selectOwner);

  if (!apiUrl) return <NoServerAddress />;
  if (phase === 'opening') return <View style={styles.launch} />;
  if (phase === 'failed') return <StorageUnreadable />;
  if (!role) return <SignIn />;
  return (
    <>
      {/* The same user finds an open form intact beneath sign-in. For another, the key changes. */}
      <Layer covered={hasEnded}>
        <Navigator key={`${owner}:${role}`} role={role} />
      </Layer>
      {hasEnded && (
        <View style={StyleSheet.absoluteFill}>
          <SignIn />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ launch: { flex: 1, backgroundColor: color.brand } });
