import { useState } from 'react';
import type { Command, SaveProblem } from '../../store/commands/enqueue';
import { useAppDispatch } from '../../store/hooks';
import { useMessages } from '../../utils/i18n';

/** Runs a command, resolves to whether its action is on disk, and words the reason if it is not. */
export function useSave() {
  const t = useMessages();
  const dispatch = useAppDispatch();
  const [problem, setProblem] = useState<SaveProblem | null>(null);

  async function save(command: Command): Promise<boolean> {
    const result = await dispatch(command);
    if (result !== 'ignored') setProblem(result === 'saved' ? null : result);
    return result === 'saved';
  }

  return { save, problem, saveError: problem ? t.saveProblem[problem] : undefined };
}
