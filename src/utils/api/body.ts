/** What an answer carries. An empty body has the value null. */
export type Body = { kind: 'json' | 'empty'; value: unknown } | { kind: 'html' | 'text' };

const TAG = /<[a-z!][^<>]*>/i;

/** Judges by the text alone: servers label JSON and plain words as HTML, and the reverse. */
export function bodyOf(text: string): Body {
  // Trimming also drops a byte order mark.
  const content = text.trim();
  if (content === '') return { kind: 'empty', value: null };
  try {
    return { kind: 'json', value: JSON.parse(content) };
  } catch {
    // The client reports this as a garbled answer, with its endpoint and status.
    return { kind: TAG.test(content.slice(0, 2_000)) ? 'html' : 'text' };
  }
}
