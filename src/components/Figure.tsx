import { View } from 'react-native';
import { Text } from './Text';
import type { Color } from './theme';

interface Props {
  label: string;
  value: string;
  size?: 'display' | 'figure' | 'heading';
  color?: Color;
}

/** A number that matters, under its name. */
export function Figure({ label, value, size = 'figure', color = 'ink' }: Props) {
  return (
    <View accessible role="group" aria-label={`${label}: ${value}`}>
      <Text variant="label" color={color.startsWith('onBrand') ? 'onBrandMuted' : 'muted'}>
        {label}
      </Text>
      <Text variant={size} color={color}>
        {value}
      </Text>
    </View>
  );
}
