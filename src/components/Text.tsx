import { memo } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { inks, type, type Color, type Variant } from './theme';

interface Props extends TextProps {
  variant?: Variant;
  color?: Color;
  centered?: boolean;
}

export const Text = memo(function Text(props: Props) {
  const { variant = 'body', color = 'ink', centered, style, ...rest } = props;
  return (
    <NativeText
      maxFontSizeMultiplier={type[variant].maxScale}
      style={[styles.text, type[variant].style, inks[color], centered && styles.centered, style]}
      {...rest}
    />
  );
});

const styles = StyleSheet.create({
  text: { fontVariant: ['tabular-nums'], flexShrink: 1 },
  centered: { textAlign: 'center' },
});
