import { findPlace } from '../places.ts';
import { isCarrier, isFirm, isName, isPerson } from './names.ts';
import { isFlatDetail, toParts, type Part } from './parts.ts';
import type { Segment } from './segments.ts';
import type { Topic } from './vocabulary.ts';

/** A part of an address, with what its caption says of it. */
export type Entry = Part & {
  topic?: Topic;
  continuesLine?: boolean;
  /** Cut from a line that mixes two columns. */
  isMixed?: boolean;
  /** A wide gap parts it from the rest of its row. */
  isApart?: boolean;
};

export const has = (entries: Entry[], kind: Part['kind']) =>
  entries.some((entry) => entry.kind === kind);

export const isLandline = (entry?: Entry) => /^\+382[^6]/.test(entry?.value ?? '');

/** A title, a logo, or what a barcode was read as. */
export const isNoise = (entries: Entry[]) =>
  entries.every(({ kind, text }) => kind === 'words' && !isName(text));

export function entriesOf({ text, topic }: Segment): Entry[] {
  return toParts(text, topic === 'phone').map((part, index) => {
    if (index > 0) return { ...part, continuesLine: true };
    if (topic === 'name' && (part.kind === 'street' || part.kind === 'place'))
      return { kind: 'words', text: part.text, topic };
    if (topic === 'city' && part.kind === 'words') return { kind: 'place', text: part.text, topic };
    return { ...part, topic };
  });
}

/** Whether the entry names a part of the town. Any plain words may, but only on the town's own line. */
export function isNeighbourhood(town: Entry, { text, continuesLine }: Entry): boolean {
  const separator = continuesLine && !isName(text) ? ', ' : ' ';
  return town.value !== undefined && findPlace(town.value + separator + text) !== null;
}

/** A second name, street or town begins someone else's details. */
export function isSomeoneElse(known: Entry[], entry: Entry, next?: Entry): boolean {
  const town = known.find(({ kind, value }) => kind === 'place' && value);
  const [hasStreet, hasPlace, hasPhone] = [
    has(known, 'street'),
    has(known, 'place'),
    has(known, 'phone'),
  ];
  const followsTown = entry.continuesLine && known.at(-1) === town;
  const isInTown = town && isNeighbourhood(town, { ...entry, continuesLine: followsTown });
  if (entry.kind === 'street')
    return hasStreet && hasPlace && !isFlatDetail(entry.text) && !(followsTown && isInTown);
  if (entry.kind === 'place')
    return Boolean(town && entry.value && !findPlace(`${town.value} ${entry.value}`));
  if (
    entry.kind !== 'words' ||
    entry.topic === 'address' ||
    entry.topic === 'details' ||
    !has(known, 'words')
  )
    return false;

  const isRemarkOnPhone = entry.continuesLine && known.at(-1)?.kind === 'phone';
  if (isInTown || isRemarkOnPhone) return false;
  if (hasPhone) return hasStreet || hasPlace || isFirm(entry.text) || isPerson(entry.text);
  if ((hasStreet && hasPlace) || (town && known[0] !== town)) return true;
  return hasStreet && (isPerson(entry.text) || isCarrier(entry.text) || next?.kind === 'phone');
}
