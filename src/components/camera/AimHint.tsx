import { StyleSheet } from 'react-native';
import { Text } from '../Text';
import { color, radius, space } from '../theme';

/** A word over the camera's picture, on a ground that keeps it readable. */
export function AimHint({ children }: { children: string }) {
  return (
    <Text variant="bar" color="onBrand" centered style={styles.hint}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  hint: {
    flexShrink: 0,
    alignSelf: 'center',
    overflow: 'hidden',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.md,
    backgroundColor: color.night,
  },
});
