import { entriesOf, has, isLandline, isNoise, isSomeoneElse, type Entry } from './entries.ts';
import {
  inRows,
  isBelow,
  leastBy,
  LONGEST_INDENT,
  misalignment,
  overlap,
  sameRow,
  widthPerHeight,
} from './geometry.ts';
import { isCarrier } from './names.ts';
import type { Segment } from './segments.ts';
import { isContactTopic, type Party } from './vocabulary.ts';

/** The lines that describe one party. */
export interface Block {
  party?: Party;
  segments: [Segment, ...Segment[]];
  entries: Entry[];
  /** After another subject has come between, little may still join. */
  state: 'open' | 'interrupted' | 'closed';
}

/** In line steps: how far down a block's next line may be, with some room for uneven spacing. */
const REACH = { adjacent: 1.65, afterBlankLine: 2.3, afterBarcode: 4 };
/** A line step in line heights, as type is usually set. It serves until a block shows its own. */
const USUAL_STEP = 1.3;
/** One step may be a heading's, so it takes two to show a block's own. */
const FEWEST_ROWS_FOR_A_STEP = 3;
/** In line heights. No space between words is this wide, so it lies between columns. */
const COLUMN_GAP = 3;
/** In line heights. A subject that begins further along a line is in a neighbouring column. */
const START_OF_A_LINE = 4;
/** A line whose letters seem this much wider than usual hides a gap between columns. */
const HIDES_A_GAP = 1.45;
/** The usual letter is taken this far up from the narrowest, since many of the wider lines hide a gap. */
const NARROW_LINES = 1 / 3;

const lastOf = ({ segments }: Block) => segments.at(-1) ?? segments[0];

const boxesOf = (segment: Segment) =>
  segment.captionBox ? [segment, segment.captionBox] : [segment];

const sharesColumn = (block: Block, segment: Segment) =>
  block.segments.flatMap(boxesOf).some((box) => boxesOf(segment).some((own) => overlap(box, own)));

const distance = (block: Block, segment: Segment) =>
  Math.min(...block.segments.map((member) => misalignment(segment, member)));

/** Whether each field has a caption of its own, such as "Adresa" or "Grad". */
const isForm = ({ segments }: Block) =>
  segments.some(({ topic }) => topic === 'address' || topic === 'city');

function reach(block: Block, { caption }: Segment, entry?: Entry): number {
  const { party, entries, state } = block;
  if (entries.length === 0) return REACH.afterBarcode;
  if (state === 'interrupted' || (party === 'carrier' && has(entries, 'phone')))
    return REACH.adjacent;
  // A phone after a blank line may be anyone's, unless it is the next field of a form.
  if (entry?.kind === 'phone') {
    const isField = party && caption && isForm(block) && !isLandline(entry);
    return isField ? REACH.afterBlankLine : REACH.adjacent;
  }
  if (caption) return party ? REACH.afterBarcode : REACH.afterBlankLine;
  const isSecondName = entry?.kind === 'words' && has(entries, 'words');
  return party && !isSecondName && !has(entries, 'place') ? REACH.afterBarcode : REACH.adjacent;
}

/** An interrupted block takes only the street that it still lacks, or the next field of a form. */
function resumes(block: Block, { caption, line, captionBox }: Segment, entry?: Entry): boolean {
  if (!has(block.entries, 'street') && entry?.kind === 'street') return true;
  const isField = caption !== '' && (captionBox !== undefined || line.text.startsWith(caption));
  return isField && !isLandline(entry) && (isForm(block) || !has(block.entries, 'street'));
}

function accepts(block: Block, segment: Segment, entry: Entry | undefined, pitch: number): boolean {
  if (
    block.state === 'closed' ||
    (block.state === 'interrupted' && !resumes(block, segment, entry))
  )
    return false;
  const last = lastOf(block);
  const rows = inRows(block.segments).length;
  const ownStep =
    rows >= FEWEST_ROWS_FOR_A_STEP
      ? (last.middle - block.segments[0].middle) / (rows - 1)
      : USUAL_STEP * last.height;
  const gap = (segment.captionBox ?? segment).middle - last.middle;
  return gap <= reach(block, segment, entry) * Math.max(pitch, ownStep);
}

/** The block that the segment continues. One under a heading has the first claim, then one above it. */
function blockFor(
  segment: Segment,
  entry: Entry | undefined,
  blocks: Block[],
  pitch: number,
): Block | undefined {
  const sameLine = blocks.filter((block) => lastOf(block).line === segment.line).at(-1);
  if (sameLine) return sameLine;

  const near = blocks.filter((block) => accepts(block, segment, entry, pitch)).reverse();
  const above = near.filter((block) => sharesColumn(block, segment));
  const beside = near.filter(
    (block) => lastOf(block).left < segment.left && sameRow(lastOf(block), segment),
  );
  const awaitsName = (block: Block) =>
    block.party &&
    block.entries.length === 0 &&
    !lastOf(block).headsColumn &&
    lastOf(block).left < segment.right;
  const isDetail = entry?.kind !== 'words' || segment.caption !== '';
  const inOrderOfClaim = [
    above.filter(({ party }) => party),
    beside.filter(awaitsName),
    above.filter(
      (block) =>
        !isNoise(block.entries) ||
        beside.some((other) => near.indexOf(other) > near.indexOf(block)),
    ),
    isDetail ? beside.filter(({ party }) => party) : [],
    above,
    near.filter(awaitsName),
    isDetail ? beside : [],
  ];
  return leastBy(inOrderOfClaim.find(({ length }) => length > 0) ?? [], (block) =>
    distance(block, segment),
  );
}

/** Whether a wide gap, seen or hidden inside a merged line, parts the segment's entry at `index` from the rest of its row. */
function standsApart(segment: Segment, index: number, block: Block, widestType: number): boolean {
  const row = block.segments.filter((other) => other !== segment && sameRow(other, segment));
  if (isForm(block) || row.some(({ topic }) => topic === 'name')) return false;
  const before = row.filter(({ line, text }) => text && line !== segment.line).at(-1);
  if (before)
    return (segment.captionBox ?? segment).left - before.right > COLUMN_GAP * segment.height;
  const sharesLine = index > 0 || row.some(({ text }) => text);
  return sharesLine && widthPerHeight(segment.line) > widestType;
}

/** Walks down the label, adding each segment to the block that it continues or starting a new one. */
export function toBlocks(segments: Segment[], pitch: number): Block[] {
  const blocks: Block[] = [];
  const shapes = segments.map(({ line }) => widthPerHeight(line)).sort((a, b) => a - b);
  const widestType = HIDES_A_GAP * (shapes[Math.floor(NARROW_LINES * shapes.length)] ?? 0);

  const over = (segment: Segment) =>
    blocks.filter(
      (block) =>
        block.state !== 'closed' && isBelow(segment, lastOf(block)) && sharesColumn(block, segment),
    );
  const straightOver = (segment: Segment) =>
    over(segment).filter(
      (block) =>
        block.entries.length > 0 && distance(block, segment) < LONGEST_INDENT * segment.height,
    );

  function start(segment: Segment, party: Party | undefined, ending: Block[]): Block {
    for (const ended of ending) ended.state = 'closed';
    const block: Block = { party, segments: [segment], entries: [], state: 'open' };
    blocks.push(block);
    return block;
  }

  function interrupt(segment: Segment) {
    if (segment.left > segment.line.left + START_OF_A_LINE * segment.height) return;
    for (const block of straightOver(segment)) {
      if (segment.topic !== 'aside') block.state = 'interrupted';
      if (segment.topic === 'aside' || block.party)
        block.segments.push({ ...lastOf(block), middle: segment.middle });
    }
  }

  function add(segment: Segment, entries: Entry[]) {
    let block = segment.party
      ? start(segment, segment.party, over(segment))
      : (blockFor(segment, entries[0], blocks, pitch) ??
        start(segment, undefined, isNoise(entries) ? [] : straightOver(segment)));
    if (lastOf(block) !== segment) block.segments.push(segment);

    for (const [index, entry] of entries.entries()) {
      const followsCarrier =
        !block.party &&
        entry.kind === 'words' &&
        block.entries.some(({ kind, text }) => kind === 'words' && isCarrier(text));
      if (followsCarrier || isSomeoneElse(block.entries, entry, entries[index + 1])) {
        if (index === 0) block.segments.pop();
        block = start(segment, undefined, [block]);
      }
      const isApart = entry.kind === 'phone' && standsApart(segment, index, block, widestType);
      block.entries.push({ ...entry, isMixed: segment.isMixed, isApart });
      block.state = 'open';
    }
  }

  for (const segment of inRows(segments).flat()) {
    if (segment.topic && !isContactTopic(segment.topic)) {
      interrupt(segment);
      continue;
    }
    const entries = entriesOf(segment);
    if (segment.party || entries.length > 0) add(segment, entries);
  }
  return blocks;
}
