import { formatPhone, phonesIn, splitPhone } from '../phone.ts';

const GAP = '\\W*';
const CAPTION = /\b(?:tel|telefon|mob|mobilni|phone)\b/gi;
/** More digits in a row than a time or a flat has: a number that was mistyped. */
const BROKEN_NUMBER = /(?:\d[ /-]?){7}/;

/** Matches a number however it was written: grouped, with its country code or a trunk prefix. */
function writtenForms(number: string): RegExp {
  const { country = '', national = number.slice(1) } = splitPhone(number) ?? {};
  const prefix = `(?:(?:\\+ ?|00 ?)?${country}${GAP}(?:(?:06?|8)${GAP})?|0${GAP})?`;
  return new RegExp(`(?<!\\d)(?:\\((?=[+\\d]+\\)))?${prefix}${[...national].join(GAP)}`, 'g');
}

/**
 * A phone field as it is saved: every number as E.164, and any remark where it stood. Null if it
 * holds no number, or a mistyped one beside a good one.
 */
export function readPhoneField(line: string): string | null {
  const text = line.normalize('NFKC');
  const numbers = phonesIn(text);
  const replacing = (by: (number: string) => string) =>
    numbers.reduce((rest, number) => rest.replace(writtenForms(number), by(number)), text);

  const remark = replacing(() => ',').replace(CAPTION, '');
  if (numbers.length === 0 || BROKEN_NUMBER.test(remark)) return null;
  return /[\p{L}\d]/u.test(remark) ? replacing((number) => number) : numbers.join(', ');
}

/** A saved phone field, with its numbers as people read them out. */
export const formatPhoneField = (field: string) => field.replace(/\+\d+/g, formatPhone);
