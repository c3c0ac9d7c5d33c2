import { entriesOf } from './entries.ts';
import { isBelow, LONGEST_INDENT, overlap } from './geometry.ts';
import { isPerson } from './names.ts';
import type { Segment } from './segments.ts';

/** A letter's width over its height, on the narrow side so that a heading is not given its neighbour's room. */
const NARROW_LETTER = 0.4;
/** In line steps from a heading: its own row, the next line, and either end of a block of five centred on it. */
const STEPS = { sameRow: 0.7, nextLine: 1.6, halfABlock: 2.7 };

/** A heading read as one line with a street or a town stands in the margin, and is parted from it. */
function detached(segment: Segment): Segment[] {
  const { party, topic, caption, left, height } = segment;
  const kind = party && !topic ? entriesOf(segment)[0]?.kind : undefined;
  if (kind !== 'street' && kind !== 'place') return [segment];
  const edge = left + NARROW_LETTER * height * caption.length;
  return [
    { ...segment, text: '', right: edge },
    { ...segment, caption: '', party: undefined, left: edge + height },
  ];
}

function raised(heading: Segment, segments: Segment[], pitch: number): Segment {
  if (!heading.party || heading.text) return heading;
  const within = (steps: number) => (other: Segment) =>
    Math.abs(other.middle - heading.middle) < steps * pitch;
  const beneath = segments
    .filter(within(STEPS.nextLine))
    .filter((other) => isBelow(other, heading) && overlap(other, heading));
  const beside = segments
    .filter(within(STEPS.halfABlock))
    .filter(({ left }) => left > heading.right);
  if (
    beneath.some(
      (other) =>
        !other.caption &&
        other.left < heading.left + LONGEST_INDENT * heading.height &&
        isPerson(other.text),
    )
  )
    return { ...heading, headsColumn: true };
  const isInMargin =
    beneath.every(({ party }) => party) &&
    beside.some(within(STEPS.sameRow)) &&
    !beside.some(({ party }) => party);
  const names = beside.filter(
    (other) => other.middle < heading.middle + pitch / 2 && entriesOf(other)[0]?.kind === 'words',
  );
  return isInMargin ? { ...heading, middle: names.at(-1)?.middle ?? heading.middle } : heading;
}

/** A heading in the margin may be level with the middle of its block. Moves each up to the name. */
export function raiseHeadings(segments: Segment[], pitch: number): Segment[] {
  const apart = segments.flatMap(detached);
  return apart.map((segment) => raised(segment, apart, pitch));
}
