import { useState } from 'react';
import { NumberEntry } from '../../../components/form/NumberEntry';
import { useMessages } from '../../../utils/i18n';
import type { Scanning } from './useScanner';

/** The text of a number field. Entering empties it at once, and a failure puts the text back. */
export function useTypedNumber(take: Scanning['take']) {
  const [text, onChangeText] = useState('');

  async function onEnter() {
    onChangeText('');
    if (!(await take(text))) onChangeText((typedSince) => typedSince || text);
  }

  return { text, onChangeText, onEnter };
}

interface Props {
  text: string;
  onChangeText: (text: string) => void;
  onEnter: () => void;
}

/** Keeps the keyboard, so that the next number can follow. */
export function AddNumber(props: Props) {
  const t = useMessages();
  return (
    <NumberEntry action={t.warehouse.add} enterKeyHint="enter" submitBehavior="submit" {...props} />
  );
}

/** Holds its own text, so that typing renders nothing else. */
export function TypedScan({ take }: Pick<Scanning, 'take'>) {
  return <AddNumber {...useTypedNumber(take)} />;
}
