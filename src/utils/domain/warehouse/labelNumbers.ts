import { hasCheckDigit } from '../codes/gs1.ts';
import { looksLikeNumber, matchCode, normaliseTrackingNumber, numberMeantBy } from '../tracking.ts';
import { asScanned } from './spelling.ts';

/** From the least trusted to the most. A number in `doubt` is only ever offered as a choice. */
export const NUMBER_SOURCES = ['doubt', 'print', 'barcode'] as const;

/** What may be the parcel's number. There is exactly one, unless the source is `doubt`. */
export interface LabelNumbers {
  numbers: string[];
  source: (typeof NUMBER_SOURCES)[number];
}

/** Bare, with the country, or behind GS1's identifier for a destination (420, or 421 and a country). */
const POSTCODE = /^(?:ME|\(?420\)?|\(?421\)?\d{3})?\d{5}$/;
/** DHL's second barcode: the country, the postcode and the service, shared by many parcels. */
const ROUTING_CODE = /^(?:2L|\(?403\)?)[\dA-Z]+\+\d+$/;

const mayBeNumber = (code: string) =>
  code !== '' && looksLikeNumber(code) && !POSTCODE.test(code) && !ROUTING_CODE.test(code);

/** EAN-8, UPC-A or EAN-13, told by its check digit. Some carriers number parcels that way too. */
export const isProductCode = (code: string) =>
  /^(?:\d{8}|\d{12,13})$/.test(code) && hasCheckDigit(code);

/** Whether two codes are one number, or one of them carries the other. */
export const isSameNumber = (one: string, other: string) =>
  matchCode(one, [other]) !== null || matchCode(other, [one]) !== null;

/** The parcel's own number, from the codes in a photo of its label and the number printed on it. */
export function numbersOnLabel(codes: readonly string[], printed?: string): LabelNumbers {
  const candidates = codes
    .map((code) => asScanned(numberMeantBy(code, (number) => number === printed)))
    .filter((code) => mayBeNumber(normaliseTrackingNumber(code)));
  const scanned = candidates.filter(
    (code, index) => candidates.findIndex((other) => isSameNumber(other, code)) === index,
  );

  const confirmed = scanned.find((number) => normaliseTrackingNumber(number) === printed);
  if (confirmed) return { numbers: [confirmed], source: 'barcode' };

  // A printed number that no barcode bears out was misread, or the barcode is a neighbour's.
  const likely = [...(printed ? [printed] : []), ...scanned.filter((one) => !isProductCode(one))];
  if (likely.length === 1) return { numbers: likely, source: printed ? 'print' : 'barcode' };
  return { numbers: likely.length > 0 ? likely : scanned, source: 'doubt' };
}
