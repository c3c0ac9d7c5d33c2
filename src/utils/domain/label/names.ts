import { fold } from '../script.ts';

const LEGAL_FORM = /\b(?:d ?o ?o|a d|ad|ltd|llc|gmbh|str|szr)$/;
const TRADE =
  /\b(?:d ?o ?o|shop|store|butik|trade|market|online|studio|apoteka|knjizara|sport|moda|me|com)\b/;
const CARRIER =
  /\b(?:posta|post|pak+et\w*|dhl|ups|gls|fedex|brz[aio]|kargo|cargo|parcel)\b|e(?:x|ks)pres|kurir|courier|dostav|deliver|logisti|sped|trans(?:port)?\b/;

/** A line with a larger share of one- and two-letter words is specks, not language. */
const MOST_SCRAPS = 0.7;
/** A letter three times, six consonants, five digits, nineteen letters, or only upright strokes. */
const NO_WORD = /([a-z])\1\1|[^aeiouyr\d]{6}|\d{5}|.{19}|^[ilmnu]{4,}$/;

export const endsAsFirm = (text: string) => LEGAL_FORM.test(fold(text));

export const isFirm = (text: string) => endsAsFirm(text) || TRADE.test(fold(text));

export const isCarrier = (text: string) => CARRIER.test(fold(text));

/** Knows only the commonest endings of surnames, so `false` proves nothing. A street named after one ends in -ića. */
export const isPerson = (text: string) =>
  /^[a-z]+(?: [a-z]+){1,3}$/.test(fold(text)) &&
  /\w\w(?:ic|aj|ov|ev)\b/.test(fold(text)) &&
  !isFirm(text);

export const isName = (text: string) => isPerson(text) || isFirm(text) || isCarrier(text);

export function isMostlyScraps(text: string): boolean {
  const words = text.split(' ');
  return (
    words.filter((word) => /^\p{sc=Latn}{1,2}$/u.test(word)).length > MOST_SCRAPS * words.length
  );
}

/** Tells words from what a barcode or a logo is read as. */
export function isWording(text: string): boolean {
  const words = fold(text).split(' ');
  return (
    /^[\p{sc=Latn}\d .,&'’"„“”()/+-]+$/u.test(text) &&
    (/\w&\w/.test(text) ||
      words.some((word) => /^[a-z]{3,}\d{0,3}$/.test(word) && /[aeiouy]/.test(word))) &&
    !words.some((word) => NO_WORD.test(word))
  );
}
