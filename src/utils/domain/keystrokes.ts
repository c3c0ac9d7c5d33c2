/** A scanner types a code in one go. What was typed this long before it is a stray key. */
const PAUSE_MS = 2000;
/** Too long for the next code to begin with it by chance, which would hide that it was cleared. */
const FULL_LENGTH = 200;

/**
 * Cuts codes out of the text field that a handheld scanner types into. A phone silently drops an
 * order to clear a field that has changed meanwhile, so this never counts on one: it remembers how
 * much of the text it has read.
 */
export function watchKeystrokes() {
  let text = '';
  let read = '';
  let changedAt = 0;

  return {
    /** Takes the field's whole text after each change. */
    change(next: string, now: number) {
      if (Math.abs(now - changedAt) > PAUSE_MS) read = text;
      const isBackspace = next === text.slice(0, -1);
      if (!next.startsWith(read)) read = isBackspace ? next : '';
      [text, changedAt] = [next, now];
    },
    /** Ends the code. It is empty for the second key of an ending such as CR LF. */
    end(): string {
      const code = text.slice(read.length);
      read = text;
      return code.trim();
    },
    isTyping: () => text !== read,
    /** The field is worth clearing, and no code would be lost by it. */
    isFull: () => text === read && text.length > FULL_LENGTH,
  };
}
