import { useRef, useState } from 'react';
import { StyleSheet, TextInput, type TextInputKeyPressEvent } from 'react-native';
import { watchKeystrokes } from '../../utils/domain/keystrokes';
import { useMessages } from '../../utils/i18n';
import type { InputHandle } from '../form/Input';
import { useHeldFocus } from './useHeldFocus';

/** A scanner types a code in one go. Keys that no ending follows for this long are dropped. */
const STRAY_MS = 1500;

/**
 * Listens to a scanner that types, for as long as it is mounted. React Native gives keys only to a
 * focused text field, so this is one that nobody sees and that raises no keyboard.
 */
export function HandheldScanner({ onCode }: { onCode: (code: string) => void }) {
  const t = useMessages();
  const field = useRef<InputHandle>(null);
  const [keys] = useState(watchKeystrokes);
  const stray = useRef<ReturnType<typeof setTimeout>>(undefined);
  const noteFocus = useHeldFocus(field);

  function end() {
    const code = keys.end();
    if (code) onCode(code);
    // `clear` is obeyed only once the field has rendered its last change.
    if (keys.isFull()) setTimeout(() => keys.isFull() && field.current?.clear());
  }

  function change(text: string) {
    keys.change(text);
    // Unlike a reading of the clock, a timer waits behind the keys that a busy phone has queued.
    clearTimeout(stray.current);
    stray.current = setTimeout(keys.end, STRAY_MS);
    // A scanner that is built into the phone may paste the code together with its ending.
    if (/[\t\r\n]$/.test(text)) end();
  }

  function catchTab(event: TextInputKeyPressEvent) {
    if (event.nativeEvent.key !== 'Tab' || !keys.isTyping()) return;
    event.preventDefault();
    end();
  }

  return (
    <TextInput
      ref={field}
      aria-hidden
      aria-label={t.camera.handheld}
      inputMode="none"
      showSoftInputOnFocus={false}
      submitBehavior="submit"
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      caretHidden
      contextMenuHidden
      onChangeText={change}
      onSubmitEditing={end}
      onKeyPress={catchTab}
      onFocus={() => noteFocus(true)}
      // On Android a Tab shows only as the focus moving on.
      onBlur={() => {
        noteFocus(false);
        end();
      }}
      style={styles.unseen}
    />
  );
}

const styles = StyleSheet.create({
  // A field with no size, or with `display: 'none'`, cannot take the focus.
  unseen: { position: 'absolute', top: 0, width: 1, height: 1, padding: 0, opacity: 0 },
});
