import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { color as colors, space, type Color } from './theme';

interface Props {
  label: string;
  value: string;
  color?: Color;
  size?: 'heading' | 'figure';
}

/** One line of a sum, as on a till receipt. */
export function SumLine({ label, value, color, size = 'heading' }: Props) {
  return (
    <View accessible role="group" aria-label={`${label}: ${value}`} style={styles.line}>
      <Text color={color}>{label}</Text>
      <Text variant={size} color={color} style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

export function SumRule({ color = 'ink' }: { color?: Color }) {
  return <View style={[styles.rule, { backgroundColor: colors[color] }]} />;
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.md },
  value: { marginLeft: 'auto' },
  rule: { height: 2, marginVertical: space.xs },
});
