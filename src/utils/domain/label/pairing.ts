import { isBelow, leastBy, misalignment, overlap, sameRow } from './geometry.ts';
import { toParts } from './parts.ts';
import type { Segment } from './segments.ts';
import { isContactTopic } from './vocabulary.ts';

const isValue = (segment?: Segment): segment is Segment => segment?.caption === '';

const isLoneCaption = ({ caption, text }: Segment) => caption !== '' && text === '';

const isCurrency = ({ text }: Segment) => /^(?:€|eur|rsd|din|km|bam|usd|\$|kg)\.?$/i.test(text);

const aboutMoney = ({ topic }: Segment) => topic === 'cod' || topic === 'due' || topic === 'total';

function suits(caption: Segment, { text }: Segment): boolean {
  if (caption.topic === 'figure') return /\d/.test(text) && toParts(text)[0]?.kind !== 'street';
  if (aboutMoney(caption)) return /^\W*(?:[a-z]{3} ?)?\d|^(?:ne|no|nema|bez)\b/i.test(text);
  if (caption.topic === 'phone') return /\d{3}/.test(text);
  return true;
}

/** A currency or unit set apart from its number belongs to it all the same. */
const withUnits = (row: Segment[]) =>
  row.reduce<Segment[]>((joined, next) => {
    const last = joined.at(-1);
    const belong =
      last && isValue(next) && (isCurrency(next) ? /\d$/.test(last.text) : isCurrency(last));
    return belong
      ? [...joined.slice(0, -1), { ...last, text: `${last.text} ${next.text}`, right: next.right }]
      : [...joined, next];
  }, []);

function valueBelow(caption: Segment, rows: Segment[][], pitch: number): Segment | undefined {
  const header = rows.find((row) => row.includes(caption)) ?? [];
  const isUnder = (other: Segment) =>
    isBelow(other, caption) &&
    (overlap(other, caption) || misalignment(other, caption) < caption.height);
  const row = rows.find((each) => each.some(isUnder)) ?? [];
  const isTable = header.length === row.length && header.every(isLoneCaption);
  // A caption cut from a longer line has only an estimated position.
  const isCut = header.some((other) => other !== caption && other.line === caption.line);
  if (isCut && !isTable && aboutMoney(caption)) return undefined;
  const value = isTable
    ? row[header.indexOf(caption)]
    : leastBy(row.filter(isUnder), (other) => misalignment(other, caption));
  if (
    !isValue(value) ||
    value.middle - caption.middle > Math.max(2 * pitch, 1.5 * (value.height + caption.height))
  )
    return undefined;
  // In "Patike  35,00" the amount is spoken for.
  const endsAnotherRow =
    row.indexOf(value) > 0 && header.indexOf(caption) === 0 && header.length === 1;
  return endsAnotherRow && aboutMoney(caption) && row.some(({ text }) => /^\p{L}{4}/u.test(text))
    ? undefined
    : value;
}

/** Gives each caption that stands alone the value to its right, or else the one beneath it. */
export function pairCaptions(separated: Segment[][], pitch: number): Segment[] {
  const rows = separated.map(withUnits);
  const segments = rows.flat();
  const captionOf = new Map<Segment, Segment>();
  const isPaired = (caption: Segment) => [...captionOf.values()].includes(caption);
  const captions = segments.filter((segment) => isLoneCaption(segment) && segment.topic);

  for (const caption of captions) {
    const toTheRight = segments.filter(
      (other) => other.left > caption.left && sameRow(other, caption),
    );
    const value = leastBy(toTheRight, ({ left }) => left);
    if (isValue(value) && suits(caption, value) && !captionOf.has(value))
      captionOf.set(value, caption);
  }
  for (const caption of captions.filter(({ topic }) => topic !== 'unknown')) {
    const value = valueBelow(caption, rows, pitch);
    if (!value || !suits(caption, value) || captionOf.has(value)) continue;
    if (!isPaired(caption)) captionOf.set(value, caption);
    else if (aboutMoney(caption) && /[.,]\d\d\b(?!\.| ?kg)/.test(value.text)) {
      // With an amount on either side, neither can be trusted.
      for (const [other, owner] of captionOf) if (owner === caption) captionOf.delete(other);
    }
  }

  return segments.flatMap((segment) => {
    const owner = captionOf.get(segment);
    if (!owner) return isPaired(segment) ? [] : segment;
    const { caption, party, topic } = owner;
    const box = isContactTopic(topic) ? {} : { left: Math.min(owner.left, segment.left) };
    return { ...segment, ...box, caption, party, topic, captionBox: owner };
  });
}
