import { AccessibilityInfo, StyleSheet, View, type Animated } from 'react-native';
import FlashMessage, { hideMessage, showMessage } from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { afterPaint } from '../utils/device/afterPaint';
import { color, space, TOUCH_TARGET, type } from './theme';

const KINDS = {
  success: { backgroundColor: color.success, duration: 2000 },
  news: { backgroundColor: color.ink, duration: 5000 },
  danger: { backgroundColor: color.danger, duration: 5000 },
};
const BAR_HEIGHT = TOUCH_TARGET + space.sm;

export interface Toast {
  isShown(): boolean;
  /** Does nothing once another toast has replaced this one. */
  takeDown(): void;
}

let shown: Toast | undefined;

/** Shows a toast. Whatever must not be missed also needs a lasting place. */
export function flash(kind: keyof typeof KINDS, message: string): Toast {
  const { backgroundColor, duration } = KINDS[kind];
  const toast: Toast = {
    isShown: () => shown === toast,
    takeDown() {
      if (!toast.isShown()) return;
      shown = undefined;
      hideMessage();
    },
  };
  shown = toast;
  // It slides in from off the screen, so the tap's own answer can go first.
  afterPaint(() => {
    // The library's own timer would go on to hide the toast that replaces this one.
    if (toast.isShown()) showMessage({ message, backgroundColor, autoHide: false });
  });
  AccessibilityInfo.announceForAccessibility(message);
  setTimeout(toast.takeDown, duration);
  return toast;
}

export const clearFlash = () => shown?.takeDown();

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
