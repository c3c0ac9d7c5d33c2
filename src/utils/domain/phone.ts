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

function firstPhone(text: string): PhoneNumber | undefined {
  for (const { 0: gap, index } of text.matchAll(/[^\d+]+|(?=\+)/g)) {
    const head = parse(text.slice(0, index));
    if (!head || head.nationalNumber.length <= LONGEST_AREA_CODE) continue;
    if (LIST_SEPARATOR.test(gap) || firstPhone(text.slice(index))) return head;
  }
  return parse(text);
}

/** The first number in the text as E.164, Montenegrin unless it names another country. */
export function normalisePhone(text: string): string | null {
  const [digits = ''] = UP_TO_A_WORD.exec(text.slice(0, LONGEST_ENTRY).normalize('NFKC')) ?? [];
  return firstPhone(digits)?.number ?? null;
}

/** As people read it out: `067 123 456` at home, with the country code otherwise. */
export function formatPhone(text: string): string {
  const phone = parse(text);
  if (!phone) return text;
  return phone.country === HOME ? phone.formatNational() : phone.formatInternational();
}
