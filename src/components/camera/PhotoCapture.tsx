import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMessages } from '../../utils/i18n';
import { reportAs } from '../../utils/report';
import { flash } from '../Flash';
import { Icon } from '../Icon';
import { Screen } from '../layout/Screen';
import { useBackButton } from '../layout/useBackButton';
import { Tappable } from '../Tappable';
import { color, radius, space } from '../theme';
import { AimHint } from './AimHint';
import type { CameraHandle } from './types';
import { Viewfinder, type ViewfinderProps } from './Viewfinder';

interface Props extends Pick<ViewfinderProps, 'active' | 'onTrouble'> {
  title?: string;
  hint?: string;
  footer?: ReactNode;
  onCaptured: (uri: string) => Promise<void>;
  onCancel: () => void;
}

/** Covers the form that opened it, which stays mounted, so that a photo never costs the draft. */
export function PhotoCapture(props: Props) {
  const t = useMessages();
  const { title = t.camera.photo, hint, footer, onCaptured, onCancel, ...viewfinder } = props;
  const camera = useRef<CameraHandle>(null);
  const [busy, setBusy] = useState(false);
  useBackButton(onCancel);

  async function shoot() {
    setBusy(true);
    const uri = await camera.current?.takePhoto().catch(reportAs('camera.photo'));
    if (uri) await onCaptured(uri);
    else flash('danger', t.camera.failed);
    setBusy(false);
  }

  return (
    <View aria-modal role="dialog" aria-label={title} style={styles.cover}>
      <Screen title={title} onBack={onCancel} footer={footer}>
        <Viewfinder ref={camera} {...viewfinder}>
          {hint && (
            <View style={styles.hint}>
              <AimHint>{hint}</AimHint>
            </View>
          )}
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
  // Clear of the torch.
  hint: { marginTop: space.lg, marginHorizontal: 68 },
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
