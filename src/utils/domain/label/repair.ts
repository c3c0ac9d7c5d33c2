import { squeeze, toLowerLatin } from '../script.ts';

// Everything after `repair` is in Latin script, so the reader's patterns ask for Latin letters.
// Babel spells each `\p{L}` out, which would add 18 KB to the app every time.
const CYRILLIC_WORD = /[\u0400-\u045f]+/g;
const SPACED_CAPITALS = /^(?:\p{Lu} ){4,}\p{Lu}(?!\p{sc=Latn})/u;
/** What the edge of the paper, a rule or a QR code leaves at the ends of a line. */
const LEADING_SPECKS =
  /^[^\p{sc=Latn}\d+€("„]+(?=[\p{sc=Latn}+€(])|^[^\p{sc=Latn}\d+€]+ |^[a-zIO] (?=\p{Lu})/u;
const TRAILING_SPECKS = / (?:[^\p{sc=Latn}\d€$£:/–—-]+|\[\S{1,2}\].*)$/u;
/** Digits with the letters that pass for them, standing apart from other letters. */
const NUMBER = /(^|[^\p{sc=Latn}\d])([\dOoIl][\dOoIl.,/-]*)(?=$|[^\p{sc=Latn}\d]|EUR|[a-c]\b)/gu;

/** A word with fewer is a code such as "L1", whose digit is meant. */
const FEWEST_LETTERS_IN_A_WORD = 3;

function transliterate(word: string): string {
  const latin = toLowerLatin(word);
  if (word === word.toUpperCase()) return latin.toUpperCase();
  return word === word.toLowerCase() ? latin : latin.charAt(0).toUpperCase() + latin.slice(1);
}

const asDigits = (text: string) => text.replace(/o/gi, '0').replace(/[Il]/g, '1');

function asLetters(word: string): string {
  if (
    !/^[01]?\p{sc=Latn}+(?:[01]\p{sc=Latn}+)*[01]?$/u.test(word) ||
    word.replace(/\d/g, '').length < FEWEST_LETTERS_IN_A_WORD
  )
    return word;
  if (/^\d?b+$|^stan\d$/i.test(word)) return word;
  const isCapitals = word === word.toUpperCase();
  return word.replace(/[01]/g, (digit, index: number) => {
    const isCapital = isCapitals || index === 0;
    if (digit === '0') return isCapital ? 'O' : 'o';
    return isCapital ? 'I' : /^[cć]$/.test(word.slice(index + 1)) ? 'i' : 'l';
  });
}

/** Undoes the usual slips of text recognition: O for 0, l for 1 or I, and the reverse. */
export const repair = (text: string): string =>
  text
    .normalize('NFC')
    .replace(/\p{Cf}/gu, '')
    .replace(/\t/g, '   ')
    .replace(/\s/g, ' ')
    .trim()
    .replace(CYRILLIC_WORD, transliterate)
    .replace(/Ð/g, 'Đ')
    .replace(SPACED_CAPITALS, (word) => word.replace(/ /g, ''))
    .replace(LEADING_SPECKS, '')
    .replace(TRAILING_SPECKS, '')
    .replace(/_+$/, '')
    .replace(/\b(d)[.,] ?[o0]{1,2}[.,] ?[o0]{1,2}\b/gi, (_, d: string) =>
      d === 'd' ? 'd.o.o' : 'D.O.O',
    )
    .replace(NUMBER, (all, before: string, number: string) =>
      /\d/.test(number) ? before + asDigits(number) : all,
    )
    .replace(/(\d) ([OIl]{3})(?!\p{sc=Latn})/gu, (all, digit: string, group: string) =>
      group === 'III' ? all : `${digit} ${asDigits(group)}`,
    )
    .replace(/[\p{sc=Latn}\d]+/gu, asLetters)
    .replace(/(^|[ :-])l(?=[bdgklmrsvz]\p{Ll})/gu, '$1I')
    .replace(/(^| )[Il]ija\b/, '$1Ilija')
    .replace(/\b(stan)(?=\d)/i, '$1 ')
    .replace(/\bIrg /, 'Trg ')
    .replace(/\bU[I1]\. (?=.\p{Ll})/u, 'Ul. ');

/** One spelling for the letters that text recognition confuses. */
export const keyOf = (text: string): string =>
  squeeze(text).replace(/[l1]/g, 'i').replace(/0/g, 'o').replace(/rn/g, 'm');

/** Whether at most this many letters were changed, lost or added. */
export function isWithin(slips: number, a: string, b: string): boolean {
  if (a === b) return true;
  if (slips === 0 || Math.abs(a.length - b.length) > slips) return false;
  const [restOfA, restOfB] = [a.slice(1), b.slice(1)];
  if (a[0] === b[0]) return isWithin(slips, restOfA, restOfB);
  return (
    isWithin(slips - 1, restOfA, restOfB) ||
    isWithin(slips - 1, restOfA, b) ||
    isWithin(slips - 1, a, restOfB)
  );
}

/** A Latin engine returns Петровић as "[lerpoBuh": capitals inside words, and -uh for -ић. */
export const looksGarbled = (text: string): boolean =>
  /\p{Ll}\p{Lu}|\p{Lu}{2}\p{Ll}|[[\]]|\p{sc=Latn}{3}u[hk]\b|[OE]B[UMNW][HKR]\b/u.test(text);
