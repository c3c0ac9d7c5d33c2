import { entriesOf } from './entries.ts';
import { isBelow, leastBy, overlap, SAME_EDGE, type Line } from './geometry.ts';
import { toSegments } from './segments.ts';
import { isContactTopic } from './vocabulary.ts';

/** How an address is written, from the top. */
const ADDRESS_ORDER = ['heading', 'words', 'street', 'place', 'phone'];
/** Most labels are set flush left, but not all, so the margin alone is not decisive. */
const MARGIN_VOTES = 2;

/** Where the line belongs in an address, or NaN if it is no part of one. */
function rankOf(line: Line): number {
  const [segment] = toSegments(line);
  const kind = segment && (entriesOf(segment)[0]?.kind ?? (segment.party && 'heading'));
  const isOfAddress = segment && (!segment.topic || isContactTopic(segment.topic));
  return kind && isOfAddress && kind !== 'region' ? ADDRESS_ORDER.indexOf(kind) : NaN;
}

/**
 * Above zero if the page looks upright, and below if upside down. Each two lines in the order of an
 * address vote for it, each two in the reverse order against it, and the straighter margin votes too.
 */
export function votesForUpright(lines: Line[]): number {
  let [order, margin] = [0, 0];
  for (const upper of lines) {
    const beneath = lines.filter((line) => isBelow(line, upper) && overlap(line, upper));
    const lower = leastBy(beneath, ({ middle }) => middle);
    if (!lower) continue;
    const step = rankOf(lower) - rankOf(upper);
    if (Math.abs(step) === 1) order += step;
    const shares = (edge: 'left' | 'right') =>
      Number(Math.abs(lower[edge] - upper[edge]) < SAME_EDGE * upper.height);
    margin += shares('left') - shares('right');
  }
  return order + MARGIN_VOTES * Math.sign(margin);
}
