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

/** No party's details are longer, so two headings say nothing of the rows further down. */
const TALLEST_BLOCK_IN_ROWS = 8;
/** Each word is tried as the cut, which is slow, and two address lines have fewer. */
const MOST_WORDS_IN_A_ROW = 20;
/** How much a text looks like one whole line of an address. The less chance could make it, the higher. */
const WHOLENESS = {
  postcodeThenTown: 3.2,
  phoneOrTown: 3,
  streetOrFirm: 2.5,
  person: 2,
  words: 1.2,
  fragment: 0.5,
  none: 0,
  mixture: -1,
};
/** Below a person's name, neither a row nor its two halves can be trusted. */
const CONVINCING = WHOLENESS.person;
/** Taken off a line that begins as the end of another would: with "bb", a number or "d.o.o.". */
const BEGINS_MIDWAY = 1.5;
/** What a cut costs for each letter that it lies from the column's edge. The cap lets the words decide. */
const MISFIT = { perLetter: 0.15, most: 1.5 };
/** In letters: how far a line may run into the next column and still be its own column's. */
const LONGEST_OVERHANG = 4;
/** A letter's width over its height. A line that seems to have wider ones hides a gap. */
const WIDEST_LETTER = 0.55;
/** Headings are set in capitals or bold, which take this much more room. */
const HEADING_WIDTH = 1.15;
/** Of the label's width. A heading that ends closer to the edge was read together with a rule or a speck. */
const AT_THE_EDGE = 0.1;
const WEB_SHOP = /\w\.(?:me|com)$/i;
const TABLE_CELL =
  /(?:€|EUR) ?\d[\d.,]*|\d[\d.,/-]*(?: ?(?:€|(?:eur|kg|g|kom|rsd|din|km|usd)\b))?(?= |$)|\S+/gi;

function nameWholeness(text: string): number {
  const words = text.split(' ');
  if (words.length === 1) return WEB_SHOP.test(text) ? WHOLENESS.streetOrFirm : WHOLENESS.fragment;
  if (endsAsFirm(text)) return WHOLENESS.streetOrFirm;
  if (words.length === 2) return isPerson(text) ? WHOLENESS.person : WHOLENESS.words;
  // A surname comes first or last, so one in the middle is where two names meet.
  const hasSurnameInside = words.slice(1, -1).some((word) => /i[cć]$/i.test(word));
  return hasSurnameInside && !/i[cć]$/i.test(text) ? WHOLENESS.fragment : WHOLENESS.words;
}

function townWholeness(text: string): number {
  if (/\d{5}.*\d{5}/.test(text)) return WHOLENESS.mixture;
  return /^\d/.test(text) ? WHOLENESS.postcodeThenTown : WHOLENESS.phoneOrTown;
}

function wholeness(text: string): number {
  const { phoneOrTown, streetOrFirm, none, mixture } = WHOLENESS;
  const [part, ...others] = toParts(text).filter(({ kind }) => kind !== 'region');
  if (!part) return mixture;
  if (others.length > 0)
    return part.kind === 'street' && others.length === 1 && others[0]?.value && text.includes(',')
      ? streetOrFirm
      : mixture;
  if (part.kind === 'phone') return part.value && part.text === text ? phoneOrTown : mixture;
  if (part.kind === 'place') return part.value ? townWholeness(text) : none;
  const penalty = /^(?:\p{Ll}+|BB|BR\.?|STAN|\d+) |^d\.?o\.?o/u.test(text) ? BEGINS_MIDWAY : 0;
  if (part.kind === 'street') {
    const isWhole = endsWithHouseNumber(text) && /\p{sc=Latn}{3}/u.test(text);
    return (isWhole && !runsPastHouseNumber(text) ? streetOrFirm : none) - penalty;
  }
  return nameWholeness(text) - penalty;
}

/** The cut that leaves two whole lines; the length expected of the right one settles a tie. */
function bestCut(text: string, expectedLength: number) {
  const gaps = [...text.matchAll(/ /g)];
  if (gaps.length >= MOST_WORDS_IN_A_ROW) return undefined;
  const cuts = gaps.map(({ index }) => {
    const pair: [string, string] = [text.slice(0, index), text.slice(index + 1)];
    const misfit = Math.min(
      MISFIT.most,
      MISFIT.perLetter * Math.abs(pair[1].length - expectedLength),
    );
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
  if (first.party && !second.text && edge - second.right < AT_THE_EDGE * (edge - first.left))
    return (first.left + edge) / 2;
  const length = second.caption.length * HEADING_WIDTH + second.text.length;
  return Math.max(second.left, second.right - length * letterWidth);
}

/** Some engines return side-by-side columns as one line. Returns the rows with those parted again. */
export function separateColumns(segments: Segment[]): Segment[][] {
  const letterWidth =
    Math.min(median(segments.map(({ line }) => widthPerHeight(line))), WIDEST_LETTER) *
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
