import { useState } from 'react';
import type { SaveProblem, SaveResult } from '../../store/commands/enqueue';
import { useAppDispatch } from '../../store/hooks';
import type { Thunk } from '../../store/makeStore';
import { useMessages } from '../../utils/i18n';

/** Runs a command, resolves to whether its action is on disk, and words the reason if it is not. */
export function useSave() {
  const t = useMessages();
  const dispatch = useAppDispatch();
  const [problem, setProblem] = useState<SaveProblem | null>(null);

  async function save(command: Thunk<Promise<SaveResult>>): Promise<boolean> {
    const result = await dispatch(command);
    if (result !== 'ignored') setProblem(result === 'saved' ? null : result);
    return result === 'saved';
  }

  return { save, saveError: problem ? t.saveProblem[problem] : undefined };
}
