import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { dropForm } from '../../../store/commands/draft';
import { useAppDispatch } from '../../../store/hooks';
import { useAppNavigation } from '../navigation';

/**
 * Asks before a form's screen is left with something in it, by whatever gesture or button.
 * `onGone` runs once, when the form is saved or given up, and is free to navigate.
 */
export function useLeaveGuard(hasDraft: boolean, onGone: (saved: boolean) => void) {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const [isAsking, setIsAsking] = useState(false);
  // Not state, which would draw the whole form once more on its way out.
  const isOpen = useRef(true);

  usePreventRemove(hasDraft, ({ data }) =>
    isOpen.current ? setIsAsking(true) : navigation.dispatch(data.action),
  );
  // A save may end after its form has gone, and must not close the screen beneath.
  useEffect(() => {
    isOpen.current = true;
    return () => void (isOpen.current = false);
  }, []);

  function close(saved: boolean) {
    if (!isOpen.current) return;
    isOpen.current = false;
    dispatch(dropForm());
    onGone(saved);
  }

  return {
    isAsking,
    requestLeave: () => (hasDraft ? setIsAsking(true) : close(false)),
    finish: () => close(true),
    question: { onLeave: () => close(false), onStay: () => setIsAsking(false) },
  };
}
