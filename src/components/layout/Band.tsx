import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { color, space } from '../theme';

/** Continues the top bar downwards, for a screen's leading figures. */
export function Band({ children }: { children: ReactNode }) {
  return <View style={styles.band}>{children}</View>;
}

const styles = StyleSheet.create({
  band: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingBottom: space.lg,
    backgroundColor: color.brand,
  },
});
