import { AccessibilityInfo, StyleSheet, View, type Animated } from 'react-native';
import FlashMessage, { hideMessage, showMessage } from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { afterPaint } from '../utils/afterPaint';
import { color, space, TOUCH_TARGET, type } from './theme';

const KINDS = {
  success: { backgroundColor: color.success, duration: 2000 },
  news: { backgroundColor: color.ink, duration: 5000 },
  danger: { backgroundColor: color.danger, duration: 5000 },
};
const BAR_HEIGHT = TOUCH_TARGET + space.sm;

/** Takes down the toast that is showing, if one is. */
let takeDownShown: (() => void) | undefined;

/**
 * Shows a toast, and returns a function that takes it down unless another has replaced it.
 * Whatever must not be missed also needs a lasting place.
 */
export function flash(kind: keyof typeof KINDS, message: string) {
  const { backgroundColor, duration } = KINDS[kind];
  // It slides in from off the screen, so the tap's own answer can go first.
  afterPaint(() => {
    // The library's own timer would go on to hide the toast that replaces this one.
    if (takeDownShown === takeDown) showMessage({ message, backgroundColor, autoHide: false });
  });
  AccessibilityInfo.announceForAccessibility(message);

  function takeDown() {
    if (takeDownShown !== takeDown) return;
    takeDownShown = undefined;
    hideMessage();
  }
  takeDownShown = takeDown;
  setTimeout(takeDown, duration);
  return takeDown;
}

export const clearFlash = () => takeDownShown?.();

/** The default also fades, and half-faded text over the bar's own title cannot be read. */
const slide = (shown: Animated.Value) => ({
  transform: [{ translateY: shown.interpolate({ inputRange: [0, 1], outputRange: [-160, 0] }) }],
});

export function FlashHost() {
  const { top } = useSafeAreaInsets();
  return (
    <View style={styles.host}>
      <FlashMessage
        position="top"
        transitionConfig={slide}
        statusBarHeight={top}
        style={[styles.toast, { minHeight: top + BAR_HEIGHT }]}
        titleStyle={type.button.style}
        titleProps={{ maxFontSizeMultiplier: type.button.maxScale }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // Taps go through to the bar beneath, so a message never makes the courier wait.
  host: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  // In a browser the library's own `box-none` would undo the host's.
  toast: { pointerEvents: 'none' },
});
