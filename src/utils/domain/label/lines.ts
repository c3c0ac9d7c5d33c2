import { isBelow, slice, straighten, type Line, type TextLine } from './geometry.ts';
import { toParts } from './parts.ts';
import { repair } from './repair.ts';
import { withoutScraps } from './scraps.ts';
import { toSegments } from './segments.ts';

/** In letters. A label is too narrow for more. */
const LONGEST_LINE = 200;
/** More than any label holds. It bounds the work on a photograph of something else. */
const MOST_LINES = 150;
/** More than any label holds. Each run of digits has to be tried as a phone, which is slow. */
const MOST_DIGITS = 1000;
/** In letters. A shorter line had room to go on, so it was not wrapped. */
const SHORTEST_WRAPPED_LINE = 36;
/** A name, a street and the start of something more. */
const FEWEST_WRAPPED_PARTS = 3;

export const isLegible = ({ text, x, y, width, height, corners = [] }: TextLine) =>
  text.length <= LONGEST_LINE &&
  Number.isFinite(
    corners.reduce((sum, corner) => sum + corner.x + corner.y, x + y + width + height),
  );

/** Sorted, so that the order in which the engine returned them cannot matter. */
const repaired = (lines: readonly TextLine[]) =>
  lines
    .map((line) => ({ ...line, text: repair(line.text) }))
    .filter(({ text }) => /[\p{sc=Latn}\d]{2}|[\d€]/u.test(text))
    .sort(
      (a, b) =>
        a.y - b.y ||
        a.x - b.x ||
        a.width - b.width ||
        a.height - b.height ||
        Number(a.text > b.text) - Number(a.text < b.text),
    )
    .slice(0, MOST_LINES);

function withinDigitLimit(lines: TextLine[]): TextLine[] {
  let digits = 0;
  return lines.filter(({ text }) => {
    digits += text.replace(/\D/g, '').length;
    return digits <= MOST_DIGITS;
  });
}

/** Where the engine kept a wide gap or a table's rule in the text, the line is several. */
const splitAtGaps = (line: Line): Line[] =>
  [...line.text.matchAll(/[^\s|](?:[^\s|]|\s{1,2}(?=[^\s|]))*/g)].map(({ 0: text, index }) => ({
    ...slice(line, index, index + text.length),
    text: text.replace(/\s+/g, ' '),
  }));

/** A long list with commas that ends on neither a town nor a phone goes on in the next line. */
function isUnfinished({ text }: Line): boolean {
  if (
    text.length < SHORTEST_WRAPPED_LINE ||
    text.length > LONGEST_LINE ||
    text.split(', ').length < FEWEST_WRAPPED_PARTS
  )
    return false;
  const last = toParts(text).at(-1);
  return !last?.value || !text.replace(/[.,]$/, '').endsWith(last.text);
}

function joinWrapped(lines: Line[]): Line[] {
  const joined: Line[] = [];
  for (const line of lines) {
    const upper = joined
      .filter((each) => isBelow(line, each) && Math.abs(each.left - line.left) < line.height)
      .at(-1);
    const continues =
      upper &&
      line.middle - upper.middle < upper.height + line.height &&
      isUnfinished(upper) &&
      !toSegments(line)[0]?.caption;
    if (continues)
      Object.assign(upper, {
        text: upper.text + (upper.text.endsWith('-') ? '' : ' ') + line.text,
        middle: line.middle,
      });
    else joined.push({ ...line });
  }
  return joined;
}

/** The lines as they were printed: slips undone, level, without specks, unwrapped and parted at gaps. */
export const tidyLines = (recognised: readonly TextLine[]): Line[] =>
  joinWrapped(withoutScraps(straighten(withinDigitLimit(repaired(recognised)))))
    .flatMap(splitAtGaps)
    .slice(0, MOST_LINES);
