import { useCallback } from 'react';
import { flash } from '../../../components/Flash';
import type { Command } from '../../../store/commands/enqueue';
import { useAppDispatch } from '../../../store/hooks';
import { useMessages } from '../../../utils/i18n';

/** Takes a stray scan off and says so. Stable while its arguments are, so that rows can rest. */
export function useRemoveScan(remove: (number: string) => Command, onRemoved: () => void) {
  const t = useMessages();
  const dispatch = useAppDispatch();
  return useCallback(
    async (number: string) => {
      if ((await dispatch(remove(number))) !== 'saved') return;
      flash('news', t.intake.removed(number));
      onRemoved();
    },
    [dispatch, onRemoved, remove, t],
  );
}
