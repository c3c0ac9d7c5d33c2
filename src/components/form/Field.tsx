import { useState } from 'react';
import { FormItem, type FormItemProps } from './FormItem';
import { Input, type InputProps } from './Input';

export type FieldProps = FormItemProps & Omit<InputProps, 'invalid' | 'onFocusChange'>;

export function Field({ hint, error, attention, ...input }: FieldProps) {
  const [focused, setFocused] = useState(false);
  return (
    <FormItem label={input.label} hint={hint} error={error} attention={attention || focused}>
      <Input {...input} invalid={Boolean(error)} onFocusChange={setFocused} />
    </FormItem>
  );
}
