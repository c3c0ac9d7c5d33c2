import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { color, space } from '../theme';

/** Continues the top bar downwards, for a screen's leading figures. */
export function Band({ children }: { children: ReactNode }) {
  return <View style={styles.band}>{children}</View>;
}

/** Figures at the two ends of a line, or stacked when they do not fit. */
export function BandRow({ children }: { children: ReactNode }) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.lg,
    rowGap: space.md,
  },
  band: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingBottom: space.lg,
    backgroundColor: color.brand,
  },
});
