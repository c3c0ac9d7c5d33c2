import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMessages } from '../../utils/i18n';
import { flash } from '../Flash';
import { Icon } from '../Icon';
import { Screen } from '../layout/Screen';
import { useBackButton } from '../layout/useBackButton';
import { Tappable } from '../Tappable';
import { color, radius, space } from '../theme';
import type { CameraHandle } from './types';
import { Viewfinder } from './Viewfinder';

interface Props {
  active: boolean;
  onCaptured: (uri: string) => Promise<void>;
  onCancel: () => void;
}

/** Covers the form that opened it, which stays mounted, so that a photo never costs the draft. */
export function PhotoCapture({ active, onCaptured, onCancel }: Props) {
  const t = useMessages();
  const camera = useRef<CameraHandle>(null);
  const [busy, setBusy] = useState(false);
  useBackButton(onCancel);

  async function shoot() {
    setBusy(true);
    const uri = await camera.current?.takePhoto().catch(() => undefined);
    if (uri) await onCaptured(uri);
    else flash('danger', t.camera.failed);
    setBusy(false);
  }

  return (
    <View aria-modal role="dialog" aria-label={t.camera.photo} style={styles.cover}>
      <Screen title={t.camera.photo} onBack={onCancel}>
        <Viewfinder ref={camera} active={active}>
          <Tappable label={t.camera.take} disabled={busy} onPress={shoot} style={styles.shutter}>
            <Icon name={busy ? 'timer-sand' : 'camera'} size={32} color="brand" />
          </Tappable>
        </Viewfinder>
      </Screen>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { position: 'absolute', inset: 0, zIndex: 4 },
  shutter: {
    position: 'absolute',
    bottom: space.xl,
    alignSelf: 'center',
    alignItems: 'center',
    width: 80,
    height: 80,
    borderRadius: radius.round,
    borderWidth: 4,
    borderColor: color.brand,
    backgroundColor: color.surface,
  },
});
