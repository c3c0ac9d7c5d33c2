import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { color, space } from '../theme';
import { useKeyboardShown } from './useKeyboardShown';

/** Holds the main action under the thumb, clear of the home bar or the keyboard. */
export function Footer({ children }: { children?: ReactNode }) {
  const insets = useSafeAreaInsets();
  const bottom = useKeyboardShown() ? 0 : insets.bottom;
  if (!children) return <View style={{ height: bottom }} />;
  return <View style={[styles.footer, { paddingBottom: bottom + space.md }]}>{children}</View>;
}

const styles = StyleSheet.create({
  footer: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    backgroundColor: color.surface,
    borderTopWidth: 1,
    borderColor: color.line,
  },
});
