import type { ReactNode } from 'react';
import { SaveError } from '../../components/form/SaveError';
import { Confirm } from '../../components/layout/Confirm';
import type { Command } from '../../store/commands/enqueue';
import { useSave } from './useSave';

interface Props {
  title: string;
  confirmLabel: string;
  command: Command;
  onDone: () => void;
  onClose: () => void;
  children: ReactNode;
}

/** Asks before a command that deletes something, and stays open with the reason if it fails. */
export function ConfirmCommand({ command, onDone, onClose, children, ...words }: Props) {
  const { save, saveError } = useSave();

  async function run() {
    if (!(await save(command))) return;
    onDone();
    onClose();
  }

  return (
    <Confirm destructive {...words} onConfirm={run} onCancel={onClose}>
      {children}
      <SaveError message={saveError} />
    </Confirm>
  );
}
