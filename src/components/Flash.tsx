import { AccessibilityInfo, StyleSheet, View, type Animated } from 'react-native';
import FlashMessage, { hideMessage, showMessage } from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { color, space, TOUCH_TARGET, type } from './theme';

const KINDS = {
  success: { backgroundColor: color.success, duration: 1800 },
  news: { backgroundColor: color.ink, duration: 5000 },
  danger: { backgroundColor: color.danger, duration: 5000 },
};
const BAR_HEIGHT = TOUCH_TARGET + space.sm;

/** A passing word at the top of the screen. Whatever must not be missed also has a lasting place. */
export function flash(kind: keyof typeof KINDS, message: string) {
  showMessage({ message, ...KINDS[kind] });
  AccessibilityInfo.announceForAccessibility(message);
}

export const clearFlash = () => hideMessage();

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
        style={{ minHeight: top + BAR_HEIGHT }}
        titleStyle={type.button.style}
        titleProps={{ maxFontSizeMultiplier: type.button.maxScale }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // Taps go through to the bar beneath, so a message never makes the courier wait.
  host: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
