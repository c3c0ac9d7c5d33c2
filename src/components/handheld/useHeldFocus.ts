import { useEffect, useRef, type RefObject } from 'react';
import { Keyboard, TextInput } from 'react-native';
import type { InputHandle } from '../form/Input';

/** Well within the time between two scans. */
const CHECK_MS = 50;

/**
 * Keeps the focus in `field` whenever no other text field has it. No event tells that the focus is
 * free, so it is checked on a timer. Returns the function to call when the field gains or loses it.
 */
export function useHeldFocus(field: RefObject<InputHandle | null>) {
  const hasFocus = useRef(false);

  useEffect(() => {
    function isTaken() {
      const holder = TextInput.State.currentlyFocusedInput();
      return Boolean(holder) && holder !== field.current;
    }
    function hold() {
      if (hasFocus.current || isTaken()) return;
      // React Native records a focus that the phone refused, as while a screen slides in, and
      // ignores `focus` until that record is gone.
      field.current?.blur();
      field.current?.focus();
    }
    hold();
    const timer = setInterval(hold, CHECK_MS);
    // Android's back button hides the keyboard and leaves its field focused.
    const hiding = Keyboard.addListener('keyboardDidHide', () => {
      if (isTaken()) Keyboard.dismiss();
    });
    return () => {
      clearInterval(timer);
      hiding.remove();
    };
  }, [field]);

  return (isFocused: boolean) => void (hasFocus.current = isFocused);
}
