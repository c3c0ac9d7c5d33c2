import { StyleSheet } from 'react-native';
import { Text } from './Text';
import { color, space } from './theme';

export function SectionHeading({ children }: { children: string }) {
  return (
    <Text role="heading" variant="label" color="brand" style={styles.heading}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  heading: {
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    backgroundColor: color.brandSoft,
  },
});
