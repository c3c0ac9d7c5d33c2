import { useEffect, type RefObject } from 'react';
import { afterPaint } from '../../utils/device/afterPaint';
import type { useHeldFocus as onPhone } from './useHeldFocus';

const isTextField = (element: Element | null) => element?.matches('input, textarea');

/**
 * A browser shows every key to the page, so the field takes the focus only as a code begins or
 * after a tap. Tab, Space and Enter go on working for someone who uses a keyboard.
 */
export const useHeldFocus: typeof onPhone = (field: RefObject<unknown>) => {
  useEffect(() => {
    const input = field.current;
    if (!(input instanceof HTMLInputElement)) return;
    input.setAttribute('tabindex', '-1');

    const hold = () => isTextField(document.activeElement) || input.focus({ preventScroll: true });
    const listening = new AbortController();
    const options = { capture: true, signal: listening.signal };
    document.addEventListener(
      'keydown',
      ({ key, metaKey, ctrlKey, altKey }) => {
        // AltGr, which types @ and brackets, reports both Ctrl and Alt.
        if (/^\S$/.test(key) && !metaKey && ctrlKey === altKey) hold();
      },
      options,
    );
    document.addEventListener('click', ({ detail }) => detail > 0 && afterPaint(hold), options);
    // As on a phone, a tap in the middle of a code does not take the focus.
    document.addEventListener(
      'mousedown',
      (press) => {
        const isOnField = press.target instanceof Element && isTextField(press.target);
        if (document.activeElement === input && !isOnField) press.preventDefault();
      },
      options,
    );
    return () => listening.abort();
  }, [field]);

  return () => undefined;
};
