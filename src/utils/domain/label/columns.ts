import { inRows, leastBy, median, slice, widthPerHeight } from './geometry.ts';
import { endsAsFirm, isPerson } from './names.ts';
import { endsWithHouseNumber, runsPastHouseNumber, toParts } from './parts.ts';
import type { Segment } from './segments.ts';
import { isContactTopic } from './vocabulary.ts';

interface Columns {
  start: number;
  /** Where the second party's column begins. */
  boundary: number;
  letterWidth: number;
  /** Whether a column of other facts follows. */
  hasThird: boolean;
  lastRow: number;
}

const TALLEST_BLOCK_IN_ROWS = 8;
const MOST_WORDS_IN_A_ROW = 20;
/** Below this wholeness, neither a row nor its two halves can be trusted. */
const CONVINCING = 2;
const LONGEST_OVERHANG = 4;
const WEB_SHOP = /\w\.(?:me|com)$/i;
const TABLE_CELL =
  /(?:€|EUR) ?\d[\d.,]*|\d[\d.,/-]*(?: ?(?:€|(?:eur|kg|g|kom|rsd|din|km|usd)\b))?(?= |$)|\S+/gi;

function nameWholeness(text: string): number {
  const words = text.split(' ');
  if (words.length === 1) return WEB_SHOP.test(text) ? 2.5 : 0.5;
  if (endsAsFirm(text)) return 2.5;
  if (words.length === 2) return isPerson(text) ? 2 : 1.2;
  // A surname comes first or last, so one in the middle is where two names meet.
  const hasSurnameInside = words.slice(1, -1).some((word) => /i[cć]$/i.test(word));
  return hasSurnameInside && !/i[cć]$/i.test(text) ? 0.5 : 1.2;
}

/** How much the text looks like one whole line of an address. */
function wholeness(text: string): number {
  const [part, ...others] = toParts(text).filter(({ kind }) => kind !== 'region');
  if (!part) return -1;
  if (others.length > 0)
    return part.kind === 'street' && others.length === 1 && others[0]?.value && text.includes(',')
      ? 2.5
      : -1;
  if (part.kind === 'phone') return part.value && part.text === text ? 3 : -1;
  if (part.kind === 'place')
    return part.value ? (/^\d/.test(text) ? 3.2 : 3) - Number(/\d{5}.*\d{5}/.test(text)) * 4 : 0;
  const penalty = Number(/^(?:\p{Ll}+|BB|BR\.?|STAN|\d+) |^d\.?o\.?o/u.test(text)) * 1.5;
  if (part.kind === 'street') {
    const isWhole = endsWithHouseNumber(text) && /\p{sc=Latn}{3}/u.test(text);
    return (isWhole && !runsPastHouseNumber(text) ? 2.5 : 0) - penalty;
  }
  return nameWholeness(text) - penalty;
}

/** The cut that leaves two whole lines; the length expected of the right one settles a tie. */
function bestCut(text: string, expectedLength: number) {
  const gaps = [...text.matchAll(/ /g)];
  if (gaps.length >= MOST_WORDS_IN_A_ROW) return undefined;
  const cuts = gaps.map(({ index }) => {
    const pair: [string, string] = [text.slice(0, index), text.slice(index + 1)];
    const misfit = Math.min(1.5, 0.15 * Math.abs(pair[1].length - expectedLength));
    return { pair, misfit, merit: wholeness(pair[0]) + wholeness(pair[1]) };
  });
  const best = leastBy(cuts, ({ merit, misfit }) => misfit - merit);
  return best && best.merit > wholeness(text) ? best : undefined;
}

/** Parts the segments of one line that the engine read across two parties' columns. */
function splitRow(row: Segment[], columns: Columns): Segment[] {
  const { start, boundary, letterWidth, hasThird } = columns;
  const [first, last] = [row[0], row.at(-1)];
  if (!first || !last) return row;
  const toLeft = (segment: Segment) => ({
    ...segment,
    right: Math.min(segment.right, boundary - segment.height),
  });
  const toRight = (segment: Segment) => ({
    ...segment,
    left: boundary,
    right: Math.max(segment.right, boundary + segment.height),
    line: { ...segment.line },
  });
  const spans = last.line.left < (start + boundary) / 2 && last.right > boundary + letterWidth;
  if (!spans) return row;
  const beforeFacts = row.slice(0, -1);
  if (hasThird && first !== last && !isContactTopic(last.topic)) {
    return [...splitRow(beforeFacts, { ...columns, hasThird: false }), last];
  }
  if (first !== last) return [...row.slice(0, -1).map(toLeft), toRight(last)];

  if (last.caption && !isContactTopic(last.topic)) return row;
  const lettersOver = (last.right - boundary) / letterWidth;
  const cut = bestCut(last.text, lettersOver);
  if (!cut) {
    // A detail that runs well into the second column may be either party's.
    const isOfBoth =
      lettersOver > LONGEST_OVERHANG && toParts(last.text).some(({ kind }) => kind !== 'words');
    const whole = { ...last, isMixed: isOfBoth || wholeness(last.text) < CONVINCING };
    return isOfBoth ? [toLeft(whole), toRight(whole)] : [whole];
  }
  const whole = { ...last, isMixed: cut.merit < CONVINCING };
  return [
    toLeft({ ...whole, text: cut.pair[0] }),
    toRight({ ...whole, text: cut.pair[1], caption: '', topic: undefined, party: undefined }),
  ];
}

/** Parts a row of figures under a row of captions, if there is exactly one for each. */
function splitFigures(row: Segment[], header: Segment[]): Segment[] {
  const [first] = row;
  const isHeader =
    header.length > 1 &&
    header.every(({ text }) => !text) &&
    header.some(({ topic }) => topic && !isContactTopic(topic));
  if (!isHeader || !first || row.some(({ line, caption }) => caption || line !== first.line))
    return row;
  const only = { ...first, ...first.line };
  const phone = toParts(only.text).find(({ kind, value }) => kind === 'phone' && value)?.text ?? '';
  // Masked, a phone stays in one piece, and so does a run of words.
  const masked = only.text
    .replace(phone, '#'.repeat(phone.length))
    .replace(/(\p{sc=Latn}{4}) (?=\p{sc=Latn}{4})/gu, '$1_');
  const cells = [...masked.matchAll(TABLE_CELL)];
  if (cells.length !== header.length) return row;
  return cells.map(({ 0: { length }, index }) => ({
    ...only,
    ...slice(only, index, index + length),
    line: { ...only.line },
    text: only.text.slice(index, index + length),
  }));
}

/** Where the second of two headings begins. In a merged line, only its right end is known. */
function boundaryBetween(first: Segment, second: Segment, letterWidth: number, edge: number) {
  if (first.line !== second.line) return second.left;
  // A heading that seems to end at the label's edge was read together with a rule or a speck.
  if (first.party && !second.text && edge - second.right < 0.1 * (edge - first.left))
    return (first.left + edge) / 2;
  const length = second.caption.length * 1.15 + second.text.length;
  return Math.max(second.left, second.right - length * letterWidth);
}

/** Some engines return side-by-side columns as one line. Returns the rows with those parted again. */
export function separateColumns(segments: Segment[]): Segment[][] {
  const letterWidth =
    Math.min(median(segments.map(({ line }) => widthPerHeight(line))), 0.55) *
    median(segments.map(({ height }) => height));
  const edge = Math.max(...segments.map(({ right }) => right));
  const rows = inRows(segments);
  let columns: Columns | undefined;

  return rows.map((row, index) => {
    const [first] = row;
    const headings = row.filter(({ party }) => party);
    // A heading at the end of someone's line starts a second column lower down.
    const [left, second] =
      headings.length === 1 && first && !first.caption && headings[0]?.line === first.line
        ? [first, headings[0]]
        : headings;
    if (left && second && left.party !== second.party && (left.party || !second.text)) {
      const boundary = boundaryBetween(left, second, letterWidth, edge);
      columns = {
        start: left.left,
        boundary,
        letterWidth,
        hasThird: second !== row.at(-1) && !isContactTopic(row.at(-1)?.topic),
        lastRow: index + TALLEST_BLOCK_IN_ROWS,
      };
      return row.map((segment) => {
        if (segment === second) return { ...second, left: boundary };
        return segment === left ? { ...left, right: Math.min(left.right, boundary) } : segment;
      });
    }
    if (left && !left.topic) columns = undefined;
    const parted = splitFigures(row, rows[index - 1] ?? []);
    if (parted !== row || !columns || index > columns.lastRow) return parted;
    const known = columns;
    return [...new Set(row.map(({ line }) => line))].flatMap((line) =>
      splitRow(
        row.filter((segment) => segment.line === line),
        known,
      ),
    );
  });
}
