import { fieldsOfLinks, fieldsOfRecord, withoutPhones } from './codes/fields.ts';
import { numbersInGs1 } from './codes/gs1.ts';
import { DPD_BARCODE, numbersInRouting } from './codes/routing.ts';
import { toLowerLatin } from './script.ts';

const NOISE = /[\s\p{Cc}\p{Cf}\p{Pd}−]/gu;
/** ISO/IEC 15424: a scanner may put `]`, a letter and a modifier before the data. */
const SYMBOLOGY_PREFIX = /^\][A-Z][\dA-Z]/i;
/** A shorter number turns up in a code by chance, as a postcode, a date or an amount. */
const SHORTEST_CARRIED = 8;
/** The most that a QR code holds. */
const LONGEST_CODE = 7089;

/** A QR code can hold thousands of characters, which no platform would take as a number. */
export const NUMBER_LIMIT = 100;

/** The form in which tracking numbers are compared. Any format is allowed. */
export function normaliseTrackingNumber(raw: string): string {
  // Nearly every number is like this already, and a batch brings thousands.
  if (/^[A-Z\d]*$/.test(raw)) return raw;
  return toLowerLatin(raw.normalize('NFKC'))
    .toUpperCase()
    .replace(NOISE, '')
    .replace(SYMBOLOGY_PREFIX, '');
}

/** Labels also carry QR codes with a link, a phone or a whole address. Takes a normalised code. */
export const looksLikeNumber = (code: string) =>
  code.length <= NUMBER_LIMIT && !/[:;,@?]|^WWW\.|\.[A-Z]{2,}\//.test(code);

/** A link or a record, which no platform has as a number. Stricter than `looksLikeNumber`. */
export const isLinkOrRecord = (code: string) =>
  fieldsOfLinks(code).length > 0 || (code.trim().match(/[;|,"=\n]/g) ?? []).length > 1;

/** Two parcels' numbers mostly share a shape, and two codes on one label mostly do not. */
export const shapeOf = (code: string) => code.replace(/\p{L}/gu, 'A').replace(/\d/g, '0');

/** What a courier reads off a label to tell parcels apart: 0002 of RB100000002ME. */
export const lastDigits = (number: string) => (number.replace(/\D/g, '') || number).slice(-4);

const dataOf = (code: string) => withoutPhones(code.trim().replace(SYMBOLOGY_PREFIX, ''));

/** Whatever stands in a code where carriers put a number, normalised. */
function numbersCarriedBy(code: string): string[] {
  const data = dataOf(code);
  const fields = new Set([...fieldsOfLinks(data), ...fieldsOfRecord(data)]);
  const inFields = [...fields]
    .filter((field) => field.length >= SHORTEST_CARRIED)
    .flatMap((field) => [field, ...numbersInRouting(field), ...numbersInGs1(field)]);
  return [...numbersInGs1(code), ...inFields].map(normaliseTrackingNumber);
}

/**
 * The known number that a code means, normalised: the one that it equals, or else the only one that
 * it carries. `isKnown` is asked about the code's few parts, so a long list costs nothing more.
 */
export function findKnownNumber(code: string, isKnown: (number: string) => boolean): string | null {
  const whole = normaliseTrackingNumber(code);
  if (whole && isKnown(whole)) return whole;
  if (code.length > LONGEST_CODE) return null;

  const counts = (number: string) => number.length >= SHORTEST_CARRIED && isKnown(number);
  const carried = numbersCarriedBy(code).filter(counts);
  const [found] = carried;
  if (!found || carried.some((other) => other !== found)) return null;
  // A second known number anywhere in the code makes it unclear which parcel is meant.
  const words = dataOf(code)
    .split(/[^\p{L}\d]+/u)
    .map(normaliseTrackingNumber);
  return words.some((word) => counts(word) && !found.includes(word)) ? null : found;
}

/** `findKnownNumber` for a plain list. Gives the number as the list spells it. */
export function matchCode(code: string, knownNumbers: readonly string[]): string | null {
  if (code && knownNumbers.includes(code)) return code;
  const spellings = new Map(knownNumbers.map((one) => [normaliseTrackingNumber(one), one]));
  const number = findKnownNumber(code, (one) => spellings.has(one));
  return number && (spellings.get(number) ?? null);
}

/** A hash or a UUID, such as the one in the QR code of every fiscal receipt. */
const isToken = (field: string) => /^[\da-f-]{32,}$/i.test(field) && /[a-f]/i.test(field);

/** A short run of digits could as well be a phone, a date or an order. */
const isClearlyANumber = (field: string) =>
  field.length >= SHORTEST_CARRIED &&
  /\d{6}/.test(field) &&
  /[a-z]|\d{14}/i.test(field) &&
  !isToken(field);

/**
 * What to count, show and send for a scan. A link or a DPD barcode is never itself a number, so
 * even an unknown parcel goes by the only number in it. Any other unknown code stays as scanned.
 */
export function numberMeantBy(code: string, isKnown: (number: string) => boolean): string {
  const known = findKnownNumber(code, isKnown);
  if (known) return known === normaliseTrackingNumber(code) ? code : known;
  if (code.length > LONGEST_CODE) return code;

  const data = dataOf(code);
  const inLink = /\s/.test(data) ? [] : fieldsOfLinks(data);
  const [only, ...others] = new Set(
    [...inLink, DPD_BARCODE.exec(data)?.[1] ?? ''].filter(isClearlyANumber),
  );
  return only && others.length === 0 ? only : code;
}
