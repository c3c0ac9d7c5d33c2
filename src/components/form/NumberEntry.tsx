import { useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { normaliseTrackingNumber } from '../../utils/domain/tracking';
import { useMessages } from '../../utils/i18n';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { useKeyboardShown } from '../layout/useKeyboardShown';
import { radius, TOUCH_TARGET } from '../theme';
import { FormItem } from './FormItem';
import { Input, type InputProps } from './Input';

/** For every field that takes a tracking number. */
export const NUMBER_INPUT = {
  autoCapitalize: 'characters',
  autoCorrect: false,
  autoComplete: 'off',
} as const;

interface Props extends Pick<InputProps, 'enterKeyHint' | 'submitBehavior'> {
  action: string;
  text: string;
  onChangeText: (text: string) => void;
  /** Gets the number normalised. */
  onEnter: (number: string) => void;
}

export function NumberEntry({ action, text, onChangeText, onEnter, ...input }: Props) {
  const t = useMessages();
  const [wasEmpty, setWasEmpty] = useState(false);
  const isTyping = useKeyboardShown();
  const number = normaliseTrackingNumber(text);
  const error = wasEmpty && !number ? t.form.numberMissing : undefined;

  function submit() {
    setWasEmpty(!number);
    if (number) onEnter(number);
  }

  // The name stands inside the field, which leaves a line more for the list above.
  return (
    <FormItem error={error} attention={wasEmpty}>
      <Input
        {...NUMBER_INPUT}
        {...input}
        label={t.form.enterNumber}
        placeholder={t.form.enterNumber}
        invalid={Boolean(error)}
        variant="button"
        value={text}
        onChangeText={onChangeText}
        onSubmitEditing={submit}
        after={
          <>
            {/* An iPhone's keyboard has no key that closes it, and here it covers the camera. */}
            {isTyping && (
              <IconButton
                icon="keyboard-close"
                color="muted"
                label={t.common.close}
                onPress={() => Keyboard.dismiss()}
              />
            )}
            <Button label={action} onPress={submit} style={styles.action} />
          </>
        }
      />
    </FormItem>
  );
}

const styles = StyleSheet.create({
  action: { minWidth: 80, minHeight: TOUCH_TARGET, borderRadius: radius.sm },
});
