import { toLowerLatin } from './script.ts';

const NOISE = /[\s\p{Cc}\p{Cf}\p{Pd}−]/gu;
/** ISO/IEC 15424: a scanner may put `]`, a letter and a modifier before the data. */
const SYMBOLOGY_PREFIX = /^\][A-Z][\dA-Z]/;

/** A QR code can hold thousands of characters, which no platform would take as a number. */
export const NUMBER_LIMIT = 100;

/** The form in which tracking numbers are compared. Any format is allowed. */
export function normaliseTrackingNumber(raw: string): string {
  return toLowerLatin(raw.normalize('NFKC'))
    .toUpperCase()
    .replace(NOISE, '')
    .replace(SYMBOLOGY_PREFIX, '');
}

/** Labels also carry QR codes with a link, a phone or a whole address. Takes a normalised code. */
export const looksLikeNumber = (code: string) =>
  code.length <= NUMBER_LIMIT && !/[:;,@?]|^WWW\.|\.[A-Z]{2,}\//.test(code);

/** Two parcels' numbers mostly share a shape, and two codes on one label mostly do not. */
export const shapeOf = (code: string) => code.replace(/\p{L}/gu, 'A').replace(/\d/g, '0');

/** What a courier reads off a label to tell parcels apart: 0002 of RB100000002ME. */
export const lastDigits = (number: string) => (number.replace(/\D/g, '') || number).slice(-4);
