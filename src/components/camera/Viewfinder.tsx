import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMessages } from '../../utils/i18n';
import { IconButton } from '../IconButton';
import { color, radius, space } from '../theme';
import { Camera } from './Camera';
import { NoCamera } from './NoCamera';
import type { CameraProps } from './types';
import { useCameraAccess } from './useCameraAccess';

interface Props extends Pick<CameraProps, 'active' | 'onCodes' | 'ref'> {
  /** What else the courier can do when there is no camera. */
  advice?: string;
  /** Drawn over the picture. */
  children: ReactNode;
}

/** The camera with its torch, or the reason why there is none. */
export function Viewfinder({ advice, children, ...camera }: Props) {
  const t = useMessages();
  const access = useCameraAccess();
  const [torch, setTorch] = useState(false);
  const [broken, setBroken] = useState(false);

  if (access === 'denied') return <NoCamera reason="denied" advice={advice} />;
  if (access === 'unavailable' || broken) return <NoCamera reason="unavailable" advice={advice} />;
  return (
    <View style={styles.viewfinder}>
      {access === 'granted' && (
        <>
          <Camera {...camera} torch={torch} onError={() => setBroken(true)} />
          {children}
          <View style={styles.torch}>
            <IconButton
              icon="flashlight"
              label={t.camera.torch}
              on={torch}
              onPress={() => setTorch(!torch)}
            />
          </View>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  viewfinder: { flex: 1, overflow: 'hidden', backgroundColor: color.night },
  torch: {
    position: 'absolute',
    top: space.md,
    right: space.md,
    borderRadius: radius.round,
    backgroundColor: color.night,
  },
});
