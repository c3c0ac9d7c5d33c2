import { useCallback, useState } from 'react';
import type { Command, SaveProblem } from '../../store/commands/enqueue';
import { useAppDispatch } from '../../store/hooks';
import { useMessages } from '../../utils/i18n';
import { useDrawnOnce } from './Coverable';

/**
 * Runs a command, resolves to whether its action is on disk, and words the reason if it is not.
 * What `onSaved` does is drawn together with the save, so a form that it closes is not drawn again.
 */
export function useSave() {
  const t = useMessages();
  const dispatch = useAppDispatch();
  const drawnOnce = useDrawnOnce();
  const [problem, setProblem] = useState<SaveProblem | null>(null);

  const save = useCallback(
    (command: Command, onSaved?: () => void) =>
      drawnOnce(async () => {
        const result = await dispatch(command);
        if (result !== 'ignored') setProblem(result === 'saved' ? null : result);
        if (result === 'saved') onSaved?.();
        return result === 'saved';
      }),
    [dispatch, drawnOnce],
  );

  return { save, problem, saveError: problem ? t.saveProblem[problem] : undefined };
}
