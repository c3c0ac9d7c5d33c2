// Who took a parcel travels as the first line of its note, as in "Taken by: Ana, next door".

export function takenByLine(caption: string, name: string): string {
  const oneLine = name.trim().replace(/\s+/g, ' ');
  return oneLine && `${caption}: ${oneLine}`;
}

/** Takes the caption in every language, since the courier may have switched since. */
export function splitTakenBy(note: string, captions: readonly string[]) {
  const [first = '', ...rest] = note.split('\n');
  const start = captions.map((caption) => `${caption}: `).find((one) => first.startsWith(one));
  return start
    ? { takenBy: first.slice(start.length), note: rest.join('\n') }
    : { takenBy: null, note };
}
