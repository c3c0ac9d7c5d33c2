import { useState } from 'react';
import { FormItem, type FormItemProps } from './FormItem';
import { Input, type InputProps } from './Input';

export type FieldProps = FormItemProps &
  Omit<InputProps, 'invalid' | 'onFocusChange'> & { onFocus?: () => void };

export function Field({ hint, error, attention, onFocus, ...input }: FieldProps) {
  const [focused, setFocused] = useState(false);

  function changeFocus(isFocused: boolean) {
    setFocused(isFocused);
    if (isFocused) onFocus?.();
  }

  return (
    <FormItem label={input.label} hint={hint} error={error} attention={attention || focused}>
      <Input {...input} invalid={Boolean(error)} onFocusChange={changeFocus} />
    </FormItem>
  );
}
