export const NOTE_LIMIT = 500;

/** Counts as people do: an emoji is one character, not two. */
export const noteLength = (note: string) => [...note.trim()].length;

export const isNoteTooLong = (note: string) => noteLength(note) > NOTE_LIMIT;
