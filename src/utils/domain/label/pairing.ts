import { isBelow, leastBy, misalignment, overlap, sameRow } from './geometry.ts';
import { endsWithHouseNumber, toParts } from './parts.ts';
import type { Segment } from './segments.ts';
import { isContactTopic, isFigure } from './vocabulary.ts';

/** In line heights: how far a value's right edge may be from its caption's, in a column set flush right. */
const SAME_RIGHT_EDGE = 3;
/** How far beneath its caption a value may be: past one blank line or, in large type, by their two heights. */
const VALUE_REACH = { inSteps: 2, inHeights: 1.5 };

const isValue = (segment?: Segment): segment is Segment => segment?.caption === '';

const isLoneCaption = ({ caption, text }: Segment) => caption !== '' && text === '';

const isCurrency = ({ text }: Segment) => /^(?:€|eur|rsd|din|km|bam|usd|\$|kg)\.?$/i.test(text);

const aboutMoney = ({ topic }: Segment) => topic === 'cod' || topic === 'due' || topic === 'total';

const namesPayer = (question: Segment, answer: Segment) =>
  question.topic === 'remark' &&
  isLoneCaption(question) &&
  answer.party !== undefined &&
  isLoneCaption(answer) &&
  !answer.caption.includes(':');

function suits(caption: Segment, { text }: Segment): boolean {
  if (isFigure(caption.topic)) return /\d/.test(text) && toParts(text)[0]?.kind !== 'street';
  if (aboutMoney(caption)) return /^\W*(?:[a-z]{3} ?)?\d|^(?:ne|no|nema|bez)\b/i.test(text);
  if (caption.topic === 'phone') return /\d{3}/.test(text);
  return true;
}

/** Whether `next` belongs to `last`: a unit set apart from its number, or the party in "Uslugu plaća:   Primalac". */
function completes(last: Segment, next: Segment): boolean {
  if (next.caption) return namesPayer(last, next);
  return isCurrency(next) ? /\d$/.test(last.text) : isCurrency(last);
}

const rejoined = (row: Segment[]) =>
  row.reduce<Segment[]>((joined, next) => {
    const last = joined.at(-1);
    if (!last || !completes(last, next)) return [...joined, next];
    const text = `${last.text} ${next.caption}${next.text}`.trim();
    return [...joined.slice(0, -1), { ...last, text, right: next.right }];
  }, []);

/** A caption cut from a longer line has only an estimated position, unless it ends that line. */
function isPlacedOver(value: Segment, caption: Segment, header: Segment[]): boolean {
  const isCut = header.some((other) => other !== caption && other.line === caption.line);
  if (!isCut) return true;
  const isIndented = value.left > caption.line.left + caption.height;
  if (isContactTopic(caption.topic)) return isIndented || caption === header[0];
  const isLastAndOnly = header.find(isLoneCaption) === header.at(-1);
  return (
    isLastAndOnly &&
    isIndented &&
    Math.abs(value.right - caption.right) < SAME_RIGHT_EDGE * caption.height
  );
}

function valueBelow(caption: Segment, rows: Segment[][], pitch: number): Segment | undefined {
  const header = rows.find((row) => row.includes(caption)) ?? [];
  const isUnder = (other: Segment) =>
    isBelow(other, caption) &&
    (overlap(other, caption) || misalignment(other, caption) < caption.height);
  const row = rows.find((each) => each.some(isUnder)) ?? [];
  const isTable = header.length === row.length && header.every(isLoneCaption);
  const value = isTable
    ? row[header.indexOf(caption)]
    : leastBy(row.filter(isUnder), (other) => misalignment(other, caption));
  if (!isValue(value) || !(isTable || isPlacedOver(value, caption, header))) return undefined;

  const isNear =
    value.middle - caption.middle <=
    Math.max(VALUE_REACH.inSteps * pitch, VALUE_REACH.inHeights * (value.height + caption.height));
  // In "Patike  35,00" the amount is spoken for.
  const isPrice =
    aboutMoney(caption) &&
    header.length === 1 &&
    value !== row[0] &&
    row.some(({ text }) => /^\p{sc=Latn}{4}/u.test(text));
  return isNear && !isPrice ? value : undefined;
}

function valueBeside(caption: Segment, segments: Segment[]): Segment | undefined {
  const toTheRight = segments.filter(
    (other) => other.left > caption.left && sameRow(other, caption),
  );
  return leastBy(toTheRight, ({ left }) => left);
}

/** The one caption that follows its value: "35,50 € pouzećem". */
function valueBefore(caption: Segment, segments: Segment[]): Segment | undefined {
  const before = segments[segments.indexOf(caption) - 1];
  return /^pouze.em$/i.test(caption.caption) && before?.line === caption.line ? before : undefined;
}

/** "Broj" numbers many things, but right after a street that lacks a number it is the house's. */
function withHouseNumber(segment: Segment, index: number, segments: Segment[]): Segment {
  const street = segments[index - 1];
  const isHouseNumber =
    /^(?:broj|br|kbr|no)\W*$/i.test(segment.caption) &&
    endsWithHouseNumber(segment.text) &&
    street?.topic === 'address' &&
    !endsWithHouseNumber(street.text);
  return isHouseNumber ? { ...segment, topic: 'address' } : segment;
}

/** Gives each caption that stands alone the value to its right, or else the one beneath it. */
export function pairCaptions(separated: Segment[][], pitch: number): Segment[] {
  const rows = separated.map(rejoined);
  const segments = rows.flat();
  const captions = segments.filter((segment) => isLoneCaption(segment) && segment.topic);
  const valueOf = new Map<Segment, Segment>();
  const isFree = (caption: Segment, value?: Segment): value is Segment =>
    isValue(value) && suits(caption, value) && ![...valueOf.values()].includes(value);

  for (const caption of captions) {
    const value = valueBeside(caption, segments);
    if (isFree(caption, value)) valueOf.set(caption, value);
  }
  for (const caption of captions.filter(({ topic }) => topic !== 'unknown')) {
    const value = [valueBelow(caption, rows, pitch), valueBefore(caption, segments)].find((each) =>
      isFree(caption, each),
    );
    if (!value) continue;
    if (!valueOf.has(caption)) valueOf.set(caption, value);
    // With an amount both beside and beneath, neither can be trusted.
    else if (aboutMoney(caption) && /[.,]\d\d\b(?!\.| ?kg)/.test(value.text))
      valueOf.delete(caption);
  }

  const captionOf = new Map([...valueOf].map(([caption, value]) => [value, caption]));
  const paired = segments.flatMap((segment) => {
    const owner = captionOf.get(segment);
    if (!owner) return valueOf.has(segment) ? [] : segment;
    const { caption, party, topic } = owner;
    // Another subject interrupts the block above its caption; a party's field joins the one above its value.
    const left = isContactTopic(topic) ? segment.left : Math.min(owner.left, segment.left);
    return { ...segment, left, caption, party, topic, captionBox: owner };
  });
  return paired.map(withHouseNumber);
}
