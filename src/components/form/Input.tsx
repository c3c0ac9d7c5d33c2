import { startTransition, useState, type ComponentRef, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { color, radius, space, TOUCH_TARGET, type, type Variant } from '../theme';

export type InputHandle = ComponentRef<typeof TextInput>;

export interface InputProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  label: string;
  invalid?: boolean;
  variant?: Variant;
  before?: ReactNode;
  after?: ReactNode;
  onFocusChange?: (focused: boolean) => void;
  ref?: Ref<InputHandle>;
}

/** A bordered text box. `Field` gives it a visible label. */
export function Input(props: InputProps) {
  const { label, invalid, variant = 'body', before, after, onFocusChange, ...input } = props;
  const [focused, setFocused] = useState(false);
  // Without a line height: on iOS one pushes a single line off centre.
  const { fontSize, fontWeight } = type[variant].style;

  function changeFocus(isFocused: boolean) {
    // The border can follow the tap that moved the focus.
    startTransition(() => setFocused(isFocused));
    onFocusChange?.(isFocused);
  }

  return (
    <View style={[styles.box, focused && styles.focused, invalid && styles.invalid]}>
      {before}
      <TextInput
        aria-label={label}
        placeholderTextColor={color.muted}
        maxFontSizeMultiplier={type[variant].maxScale}
        onFocus={() => changeFocus(true)}
        onBlur={() => changeFocus(false)}
        style={[styles.input, { fontSize, fontWeight }, input.multiline && styles.multiline]}
        {...input}
      />
      {after}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: color.surface,
    borderWidth: 2,
    borderColor: color.outline,
    borderRadius: radius.md,
  },
  focused: { borderColor: color.brand },
  invalid: { borderColor: color.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    color: color.ink,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 72, maxHeight: 120, textAlignVertical: 'top' },
});
