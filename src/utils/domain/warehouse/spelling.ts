import { normaliseTrackingNumber, NUMBER_LIMIT } from '../tracking.ts';

// A platform may compare numbers exactly, so the normalised form is for the phone's own keys only.

/** Control characters anywhere, and a symbology prefix such as `]C1`. */
const SCANNER_NOISE = /^[\s\p{Cc}\p{Cf}]*\][a-z][\da-z]|[\p{Cc}\p{Cf}]/giu;

/** A number as its label has it, without what a scanner or a keyboard adds. */
export function asScanned(code: string): string {
  const spelling = code.replace(SCANNER_NOISE, '').trim();
  return spelling.length > NUMBER_LIMIT ? normaliseTrackingNumber(code) : spelling;
}

/** Finds each spelling by its normalised number. Of two for one number, the first wins. */
export const indexSpellings = (spellings: readonly string[]) =>
  new Map([...spellings].reverse().map((one) => [normaliseTrackingNumber(one), one]));

/** Most numbers are spelled as their key, and store nothing more. */
export const storedSpelling = (spelling: string, key: string) =>
  spelling === key ? undefined : spelling;
