import { parsePhoneNumberFromString, type PhoneNumber } from 'libphonenumber-js/min';

const HOME = 'ME';
const LONGEST_ENTRY = 120;
/** Between two digit groups, these end a number that is already whole. */
const LIST_SEPARATOR = /[,;/|\n]/;
/** Where numbers vary in length, an area code such as `+49 1511` can pass for a whole one. */
const LONGEST_AREA_CODE = 5;
/** Digits after a word belong to a remark, and never complete the number before it. */
const UP_TO_A_WORD = /[+\d]\P{L}*/u;

function parse(text: string) {
  const phone = parsePhoneNumberFromString(text.replace(/[^\d+]/g, ''), HOME);
  return phone?.isValid() ? phone : undefined;
}

const isWhole = (phone: PhoneNumber | undefined): phone is PhoneNumber =>
  phone !== undefined && phone.nationalNumber.length > LONGEST_AREA_CODE;

function firstPhone(text: string): PhoneNumber | undefined {
  for (const { 0: gap, index } of text.matchAll(/[^\d+]+|(?=\+)/g)) {
    const head = parse(text.slice(0, index));
    if (!isWhole(head)) continue;
    if (LIST_SEPARATOR.test(gap) || firstPhone(text.slice(index))) return head;
  }
  return parse(text);
}

/** The first number in the text as E.164, Montenegrin unless it names another country. */
export function normalisePhone(text: string): string | null {
  const [digits = ''] = UP_TO_A_WORD.exec(text.slice(0, LONGEST_ENTRY).normalize('NFKC')) ?? [];
  return firstPhone(digits)?.number ?? null;
}

const LONGEST_FIELD = 300;
const MOST_DIGITS = 18;
/** Digits that mean something else, however close to a number they stand. */
const NOT_DIALLED = [
  // 31.12.2027
  /(?:^|[^\d.+-])[0-3]?\d[./-][01]?\d[./-]20\d\d(?!\d)/g,
  // 16:30, 20.00-21.00
  /\b[0-2]?\d(?::[0-5]\d|\.[03]0 ?[-–] ?[0-2]?\d\.[03]0)(?!\d)/g,
  // 9-17h, 16 sati, 2. sprat
  /\b\d\d?(?:[.–-]\d\d?)?\.? ?(?:h|sat[ai]?|[cč]asova|[ap]m|sprat(?! ?\d)|puta)(?!\p{L})/giu,
  // 35,50 €
  /\b[1-9]\d{0,3}(?:[.,]\d\d?)? ?(?:€|eura?\b)/gi,
];
/** A number says that it is one by a zero or a country code. */
const PREFIXED = /^(?:[+0]|382)/;
/** Bare digits pass for a number only if they begin with a Montenegrin network or area. */
const HOME_NETWORK = /^(?:6|20|3[0-3]|4[01]|5[0-2])/;
/** A whole number also ends at a bracket, at a spaced dash and after a long group of digits. */
const ENDING = /\(|\s[-–]\s|\d{7}/;

/** The longest number that these groups of digits begin with, and how many of them it takes. */
function leadingPhone(groups: string[]): { number: string; length: number } | undefined {
  let found;
  let digits = '';
  for (const [index, group] of groups.entries()) {
    if (found && beginWithPrefixed(groups.slice(index))) break;
    digits += group.replace(/[^\d+]/g, '');
    if (digits.length > MOST_DIGITS || digits.lastIndexOf('+') > 0) break;
    const phone = parse(digits);
    if (!isWhole(phone)) continue;
    found = { number: phone.number, length: index + 1 };
    if (LIST_SEPARATOR.test(group) || ENDING.test(group)) break;
  }
  return found;
}

const beginWithPrefixed = (groups: string[]): boolean =>
  PREFIXED.test(groups[0] ?? '') && leadingPhone(groups) !== undefined;

function phonesAmong(groups: string[]): string[] {
  const [first, ...others] = groups;
  if (!first) return [];
  // In `stan 32 067 123 456` the number starts at its zero, though 32 067 123 would be valid too.
  const mayBegin = PREFIXED.test(first) || (HOME_NETWORK.test(first) && !beginWithPrefixed(others));
  const found = mayBegin && leadingPhone(groups);
  return found ? [found.number, ...phonesAmong(groups.slice(found.length))] : phonesAmong(others);
}

/** Every number in a field that may also hold remarks, as E.164, each once and in order. */
export function phonesIn(text: string): string[] {
  const field = text.slice(0, LONGEST_FIELD).normalize('NFKC');
  const numbers = NOT_DIALLED.reduce((rest, remark) => rest.replace(remark, 'remark'), field)
    .split(/\p{L}+/u)
    .flatMap((run) => phonesAmong(run.match(/(?:\+\D{0,2})?\d+[^\d+]*/g) ?? []));
  return [...new Set(numbers)];
}

/**
 * As people read it out: `067 123 456` at home, with the country code otherwise. A text that holds
 * a remark or a second number stays as it is.
 */
export function formatPhone(text: string): string {
  const phone = parse(text);
  if (!phone || /\p{L}/u.test(text) || phonesIn(text)[0] !== phone.number) return text;
  return phone.country === HOME ? phone.formatNational() : phone.formatInternational();
}

/** The country's calling code, and the digits that are dialled within it after a zero. */
export function splitPhone(e164: string): { country: string; national: string } | undefined {
  const phone = parse(e164);
  return phone && { country: phone.countryCallingCode, national: phone.nationalNumber };
}
