import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { grounds, space, type Color } from './theme';

interface Props {
  label: string;
  value: string;
  color?: Color;
  size?: 'aside' | 'heading' | 'figure';
}

/** One line of a sum, as on a till receipt. */
export function SumLine({ label, value, color, size = 'heading' }: Props) {
  const isAside = size === 'aside';
  return (
    <View accessible role="group" aria-label={`${label}: ${value}`} style={styles.line}>
      <Text variant={isAside ? 'aside' : 'body'} color={color}>
        {label}
      </Text>
      <Text variant={isAside ? 'asideStrong' : size} color={color} style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

export function SumRule({ color = 'ink' }: { color?: Color }) {
  return <View style={[styles.rule, grounds[color]]} />;
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.md },
  value: { marginLeft: 'auto' },
  rule: { height: 2, marginVertical: space.xs },
});
