import { phonesIn } from '../phone.ts';
import { fold } from '../script.ts';
import { normaliseTrackingNumber } from '../tracking.ts';
import { isBelow, overlap, sameRow } from './geometry.ts';
import type { Segment } from './segments.ts';

/** Capitals and digits in groups, with at least six digits: "Broj paketa: 2" is a count. */
const CAPTIONED_SHAPE = /^(?=(?:\D*\d){6})[A-Z\d]+(?:[ -][A-Z\d]+)*$/;
/** The postal form RB123456785ME, a carrier's letters before nine digits or more, UPS, or ten digits or more. */
const UNCAPTIONED_SHAPE = /^(?:[A-Z]{2,4}\d{9,20}(?:[A-Z]{2})?|1Z[A-Z\d]{16}|\d{10,22})$/;
/** What else has that shape. */
const LOOKALIKES = [
  // A phone with a digit too many or too few
  /^(?:0[2-6]\d{7,9}|(?:00)?38\d{8,11})$/,
  // A bank account, plain or as an IBAN
  /^(?:[A-Z]{2}\d\d\d{16,18}|[5-9]\d{17})$/,
  // A date with a time or a serial number after it
  /^(?:20\d\d[01]\d[0-3]\d|[0-3]\d[01]\d20\d\d)/,
  // A reference with its caption run into it
  /^(?:REF|ORD|INV|RAC|NAR|PO|ID|PIB|PDV|VAT|JMBG?|TEL|MOB|FAX|EAN|SKU)\d+$/,
];
/** Ends a caption that the vocabulary lacks, such as "Customer ID". */
const NUMBER_WORD = /\b(?:no|nr|br|broj|id|number|kod|code|sifra|jmbg?|ean|account)\b/;

/** Whether the words over or before the number may say that it is something else's. */
function isIntroduced(number: Segment, segments: Segment[]): boolean {
  const neighbour = segments
    .slice(0, segments.indexOf(number))
    .filter((other) => sameRow(other, number) || (isBelow(number, other) && overlap(number, other)))
    .at(-1);
  if (!neighbour || neighbour.party) return false;
  const { caption, text } = neighbour;
  return caption ? text === '' : !/\d/.test(text) && NUMBER_WORD.test(fold(text));
}

function standsAlone(segment: Segment, segments: Segment[]): boolean {
  const number = normaliseTrackingNumber(segment.text);
  return (
    !segment.caption &&
    // Hyphens make a reference or a bank account of it.
    /^[A-Z\d ]+$/.test(segment.line.text) &&
    UNCAPTIONED_SHAPE.test(number) &&
    !LOOKALIKES.some((lookalike) => lookalike.test(number)) &&
    !(/^\d+$/.test(number) && phonesIn(segment.text).length > 0) &&
    !isIntroduced(segment, segments)
  );
}

const numbersOf = (segments: Segment[]) => [
  ...new Set(segments.map(({ text }) => normaliseTrackingNumber(text))),
];

/** The tracking number as printed: under its caption, or else the only line with its shape. */
export function findPrintedNumber(segments: Segment[]): string | undefined {
  const captioned = numbersOf(
    segments.filter(({ topic, text }) => topic === 'tracking' && CAPTIONED_SHAPE.test(text)),
  );
  const alone = numbersOf(segments.filter((segment) => standsAlone(segment, segments)));
  const [number, ...others] = captioned.length > 0 ? captioned : alone;
  // A number printed twice and read in two ways has been misread once.
  const isDisputed = alone.some((other) => other !== number && other.length === number?.length);
  return others.length === 0 && !isDisputed ? number : undefined;
}
