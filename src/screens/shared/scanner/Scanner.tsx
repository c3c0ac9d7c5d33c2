import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Viewfinder } from '../../../components/camera/Viewfinder';
import { HandheldScanner } from '../../../components/handheld/HandheldScanner';
import { useKeyboardShown } from '../../../components/layout/useKeyboardShown';
import { color, space, TOUCH_TARGET } from '../../../components/theme';
import { useMessages } from '../../../utils/i18n';
import { Deferred } from '../Deferred';
import { useIsInFront } from '../navigation';
import type { CameraFeed } from './useCamera';
import type { Verdict } from './useScanner';
import { VerdictBar } from './VerdictBar';

interface Props {
  scanning: CameraFeed & { verdict?: Verdict | null };
  /** A sheet is open, so nothing may be counted behind it. */
  isPaused?: boolean;
  /** No list needs the room, so the camera takes it all. */
  fills?: boolean;
  /** The screen gives its own answer below, so there is no bar. */
  isQuiet?: boolean;
  /** What to do about the verdict. */
  children?: ReactNode;
}

/** The camera and its verdict. It never scrolls away, since Android detaches what does. */
export function Scanner({ scanning, isPaused, fills, isQuiet, children }: Props) {
  const t = useMessages();
  const { verdict, trouble, onCodes, onCode, onTrouble } = scanning;
  const isInFront = useIsInFront();
  const isTyping = useKeyboardShown();
  const isShown = !trouble && !isTyping;

  return (
    <>
      {/* It keeps the keys behind a sheet too, or a scanner's Enter would press a button. */}
      {isInFront && <HandheldScanner onCode={(code) => isPaused || onCode(code)} />}
      <View style={[styles.dark, fills ? styles.fill : styles.strip, !isShown && styles.hidden]}>
        {/* A broken camera starts afresh on Retry. A denied one stays, to notice a permission. */}
        {trouble !== 'unavailable' && (
          <Deferred>
            <Viewfinder
              active={isShown && isInFront && !isPaused}
              onCodes={onCodes}
              onTrouble={onTrouble}
            >
              <View style={styles.centreLine} />
            </Viewfinder>
          </Deferred>
        )}
      </View>
      {!isQuiet && (isShown || verdict) && (
        <VerdictBar verdict={verdict ?? t.camera.aim}>{children}</VerdictBar>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  dark: { backgroundColor: color.night },
  fill: { flex: 1 },
  // It shrinks long before the list does, down to the torch's button.
  strip: { flexBasis: '32%', flexShrink: 1000, minHeight: TOUCH_TARGET + 2 * space.xs },
  hidden: { display: 'none' },
  centreLine: {
    position: 'absolute',
    top: '50%',
    left: '22%',
    right: '22%',
    height: 3,
    backgroundColor: color.signal,
  },
});
