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
