/**
 * The field is cleared only once its text is this long. The next code cannot begin with all of it
 * by chance, so `change` always notices the clearing.
 */
const FULL_LENGTH = 200;

/**
 * Cuts codes out of the text field that a handheld scanner types into. A phone silently drops an
 * order to clear a field that has changed meanwhile, so this never counts on one: it remembers how
 * much of the text it has read.
 */
export function watchKeystrokes() {
  let text = '';
  let read = '';

  return {
    /** Takes the field's whole text after each change. */
    change(next: string) {
      const isBackspace = next === text.slice(0, -1);
      if (!next.startsWith(read)) read = isBackspace ? next : '';
      text = next;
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
