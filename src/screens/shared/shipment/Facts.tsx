import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/Text';
import { color, space } from '../../../components/theme';

interface Props {
  title?: string;
  /** One without a value is left out. */
  facts: [label: string, value: string | null | undefined][];
  children?: ReactNode;
}

export function Facts({ title, facts, children }: Props) {
  return (
    <View style={styles.facts}>
      {title && (
        <Text role="heading" variant="heading">
          {title}
        </Text>
      )}
      {facts
        .filter(([, value]) => value)
        .map(([label, value]) => (
          <View key={label} accessible role="group" aria-label={`${label}: ${value}`}>
            <Text variant="label" color="muted">
              {label}
            </Text>
            <Text selectable>{value}</Text>
          </View>
        ))}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  facts: { gap: space.md, paddingTop: space.lg, borderTopWidth: 1, borderColor: color.line },
});
