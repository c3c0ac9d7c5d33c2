import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { color as colors, type, type Color, type Variant } from './theme';

interface Props extends TextProps {
  variant?: Variant;
  color?: Color;
  centered?: boolean;
}

export function Text({ variant = 'body', color = 'ink', centered, style, ...props }: Props) {
  return (
    <NativeText
      maxFontSizeMultiplier={type[variant].maxScale}
      style={[
        styles.text,
        type[variant].style,
        { color: colors[color] },
        centered && styles.centered,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  text: { fontVariant: ['tabular-nums'], flexShrink: 1 },
  centered: { textAlign: 'center' },
});
