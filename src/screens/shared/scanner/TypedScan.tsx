import { useState } from 'react';
import { NumberEntry } from '../../../components/form/NumberEntry';
import { useMessages } from '../../../utils/i18n';
import type { Scanning } from './useScanner';

/** Empties at once and keeps the keyboard, so that the next number can follow. */
export function TypedScan({ take }: Pick<Scanning, 'take'>) {
  const t = useMessages();
  const [text, setText] = useState('');

  async function enter() {
    setText('');
    if (!(await take(text))) setText((typedSince) => typedSince || text);
  }

  return (
    <NumberEntry
      action={t.warehouse.add}
      enterKeyHint="enter"
      submitBehavior="submit"
      text={text}
      onChangeText={setText}
      onEnter={enter}
    />
  );
}
