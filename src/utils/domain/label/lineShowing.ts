import type { TextLine } from '../label.ts';
import { squeeze } from '../script.ts';

/** A value's last letters: enough to tell values apart, and short of the prefix that a phone is printed with or without. */
const TAIL_LENGTH = 8;

/** Where on its label a field's value stands, for the operator to check it against. */
export function lineShowing(lines: readonly TextLine[], value: string): TextLine | undefined {
  const tail = squeeze(value).slice(-TAIL_LENGTH);
  return tail ? lines.find(({ text }) => squeeze(text).includes(tail)) : undefined;
}
