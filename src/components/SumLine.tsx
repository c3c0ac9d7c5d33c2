import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { color, space } from './theme';

/** One line of a sum, as on a till receipt. */
export function SumLine({ label, value }: { label: string; value: string }) {
  return (
    <View accessible role="group" aria-label={`${label}: ${value}`} style={styles.line}>
      <Text>{label}</Text>
      <Text variant="heading" style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

export const SumRule = () => <View style={styles.rule} />;

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.md },
  value: { marginLeft: 'auto' },
  rule: { height: 2, marginVertical: space.xs, backgroundColor: color.ink },
});
