import { fold, sortKey, toLowerLatin } from './script.ts';

/** The parts of `Ul. Njegoševa br. 28a, stan 3`, folded. */
export interface Address {
  /** `njegoseva` */
  street: string;
  /** `28a`. Empty for `bb`, which means "no number". */
  house: string;
  /** `stan 3` */
  rest: string;
}

/** "Street" and "number", which people write or leave out at will. */
const FILLER = /\b(?:ul|ulica|br|broj)(?: |$|(?=\d))/g;
/**
 * The street's name, then `bb` or a number with its letter, then the rest. A number before a month
 * or a brigade is part of the name: `Bulevar 21. maja`, `Put 8. crnogorske`.
 */
const STREET_AND_HOUSE =
  /^(\P{L}*\p{L}.*?)(?: b ?b\b| ?(\d+)(?!\d| ?(?:\w+uara|marta|aprila|maja|ju[nl]a|avgusta|\w+bra|\w+[cs]ke)\b)(?: ?(\p{L})(?!\S))?)(.*)$/u;

/** Folded text without the words that say nothing about where an address is. */
export const addressWords = (text: string): string => fold(text).replace(FILLER, '').trim();

export function readAddress(text: string): Address {
  const words = addressWords(text);
  const [, street = words, number = '', letter = '', rest = ''] =
    STREET_AND_HOUSE.exec(words) ?? [];
  return { street, house: number + letter, rest: rest.trim() };
}

const INITIAL = /^[^\p{L}\d]*(?:ul(?:ica)?[^\p{L}\d]+)?(dž|dj|lj|nj|\p{L})?/u;
const LAST = '\uffff';

/**
 * Compared with `<`, these keys go by street and then by house, with `bb` last. Streets are filed
 * under their initial in the Montenegrin alphabet. Diacritics after it are ignored, so that
 * Njegoseva and Njegoševa are one street.
 */
export function addressKey(text: string): string {
  const { street, house, rest } = readAddress(text);
  if (!street) return LAST;
  const [, initial = ''] = INITIAL.exec(toLowerLatin(text).normalize('NFC')) ?? [];
  return [initial.replace('dj', 'đ'), street.replace(/ /g, ''), house || LAST, rest]
    .map(sortKey)
    .join(' ');
}
