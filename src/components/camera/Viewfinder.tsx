import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMessages } from '../../utils/i18n';
import { IconButton } from '../IconButton';
import { color, radius, space } from '../theme';
import { AimHint } from './AimHint';
import { Camera } from './Camera';
import { NoCamera } from './NoCamera';
import type { CameraProps, CameraTrouble } from './types';
import { useCameraAccess } from './useCameraAccess';

export interface ViewfinderProps extends Pick<CameraProps, 'active' | 'onCodes' | 'ref'> {
  /** For a screen that says in its own way why there is none. Null once there is one. */
  onTrouble?: (reason: CameraTrouble | null) => void;
  /** Drawn over the picture. */
  children: ReactNode;
}

/** The camera with its torch, or the reason why there is none. */
export function Viewfinder({ onTrouble, children, ...camera }: ViewfinderProps) {
  const t = useMessages();
  const access = useCameraAccess();
  const [torch, setTorch] = useState(false);
  const [broken, setBroken] = useState(false);
  // An interrupted camera stays mounted, so that it comes back by itself.
  const [isInterrupted, setInterrupted] = useState(false);
  const withheld = access === 'denied' || access === 'unavailable' ? access : null;
  const trouble = withheld ?? (broken ? 'unavailable' : null);
  const report = useEffectEvent(() => onTrouble?.(trouble));
  useEffect(() => report(), [trouble]);

  if (trouble) return !onTrouble && <NoCamera reason={trouble} />;
  return (
    <View style={styles.viewfinder}>
      {access === 'granted' && (
        <>
          <Camera
            {...camera}
            torch={torch}
            onError={() => setBroken(true)}
            onInterruption={setInterrupted}
          />
          {isInterrupted ? (
            <View role="alert" style={styles.interrupted}>
              <AimHint>{t.camera.unavailable}</AimHint>
            </View>
          ) : (
            children
          )}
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
  interrupted: { flex: 1, justifyContent: 'center', padding: space.md },
  torch: {
    position: 'absolute',
    top: space.xs,
    right: space.xs,
    borderRadius: radius.round,
    backgroundColor: color.night,
  },
});
