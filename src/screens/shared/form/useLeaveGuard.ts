import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { dropForm } from '../../../store/commands/draft';
import { useAppDispatch } from '../../../store/hooks';

/**
 * Asks before a form's screen is left with something in it, by whatever gesture or button.
 * `onGone` runs once the guard is down, so that it is free to navigate.
 */
export function useLeaveGuard(hasDraft: boolean, onGone: (saved: boolean) => void) {
  const dispatch = useAppDispatch();
  const [stage, setStage] = useState<'editing' | 'asking' | 'saved' | 'abandoned'>('editing');
  const isOver = stage === 'saved' || stage === 'abandoned';
  const go = useEffectEvent(() => {
    dispatch(dropForm());
    onGone(stage === 'saved');
  });

  usePreventRemove(hasDraft && !isOver, () => setStage('asking'));
  useEffect(() => {
    if (isOver) go();
  }, [isOver]);

  return {
    isAsking: stage === 'asking',
    requestLeave: () => setStage(hasDraft ? 'asking' : 'abandoned'),
    finish: () => setStage('saved'),
    question: { onLeave: () => setStage('abandoned'), onStay: () => setStage('editing') },
  };
}
