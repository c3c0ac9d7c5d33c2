import { inRows, isBelow, leastBy, misalignment, overlap, sameRow, type Box } from './geometry.ts';
import { isCarrier, isFirm, isPerson } from './names.ts';
import { hasStreetWord, toParts, type Part } from './parts.ts';
import type { Segment } from './segments.ts';
import { findPlace } from '../places.ts';
import { isContactTopic, type Party, type Topic } from './vocabulary.ts';

export type Entry = Part & { topic?: Topic };

/** The lines that describe one party. */
export interface Block {
  party?: Party;
  segments: [Segment, ...Segment[]];
  entries: Entry[];
  /** After another subject has come between, only a captioned field may still join. */
  state: 'open' | 'interrupted' | 'closed';
}

const lastOf = ({ segments }: Block) => segments.at(-1) ?? segments[0];

const has = ({ entries }: Block, kind: Part['kind']) =>
  entries.some((entry) => entry.kind === kind);

const boxesOf = (segment: Segment): Box[] =>
  segment.captionBox ? [segment, segment.captionBox] : [segment];

const sharesColumn = (block: Block, segment: Segment) =>
  block.segments.flatMap(boxesOf).some((box) => boxesOf(segment).some((own) => overlap(box, own)));

const distance = (block: Block, segment: Segment) =>
  Math.min(...block.segments.map((member) => misalignment(segment, member)));

function entriesOf({ text, topic }: Segment): Entry[] {
  return toParts(text, topic === 'phone').map((part, index) => {
    if (index > 0) return part;
    if (topic === 'name' && (part.kind === 'street' || part.kind === 'place'))
      return { kind: 'words', text: part.text, topic };
    if (topic === 'city' && part.kind === 'words') return { kind: 'place', text: part.text, topic };
    return { ...part, topic };
  });
}

/** A second name, street or town begins someone else's details. */
function isSomeoneElse(block: Block, entry: Entry, next?: Entry): boolean {
  const place = block.entries.find(({ kind, value }) => kind === 'place' && value);
  const isAddressed = has(block, 'place') && has(block, 'street');
  if (entry.kind === 'street')
    return isAddressed && !(hasStreetWord(entry.text) && /^(?:stan|sprat|ulaz)/i.test(entry.text));
  if (entry.kind === 'place')
    return Boolean(place && entry.value && !findPlace(`${place.value} ${entry.value}`));
  if (entry.kind !== 'words' || !has(block, 'words') || entry.topic === 'address') return false;
  if (place && findPlace(`${place.value} ${entry.text}`)) return false;
  if (has(block, 'phone') && !has(block, 'street') && !has(block, 'place'))
    return isFirm(entry.text) || isPerson(entry.text);
  if (isAddressed || has(block, 'phone') || (place && block.entries[0] !== place)) return true;
  return (
    has(block, 'street') &&
    (isPerson(entry.text) || isCarrier(entry.text) || next?.kind === 'phone')
  );
}

/** How many of the block's own line steps may lie before the segment. */
function reach(block: Block, segment: Segment, [entry]: Entry[]): number {
  if (block.entries.length === 0) return 4;
  // A landline that stands apart is more likely the carrier's.
  if (entry?.kind === 'phone')
    return block.party && segment.caption && !/^\+382[^6]/.test(entry.value ?? '') ? 2.6 : 1.6;
  if (!block.party) return segment.caption ? 2.6 : 1.7;
  return segment.caption || !has(block, 'place') ? 3.5 : 1.7;
}

function accepts(block: Block, segment: Segment, entries: Entry[], pitch: number): boolean {
  if (block.state === 'interrupted') {
    const isForm = block.segments.some(({ topic }) => topic === 'address' || topic === 'city');
    const isLandline = /^\+382[^6]/.test(entries[0]?.value ?? '');
    if (!segment.caption || isLandline || (!isForm && has(block, 'street'))) return false;
  }
  const last = lastOf(block);
  const step = Math.max(pitch, 1.3 * Math.min(last.height, segment.height * 1.5));
  const top = segment.captionBox?.middle ?? segment.middle;
  return block.state !== 'closed' && top - last.middle <= reach(block, segment, entries) * step;
}

function blockFor(
  segment: Segment,
  entries: Entry[],
  blocks: Block[],
  pitch: number,
): Block | undefined {
  const sameLine = blocks.filter((block) => lastOf(block).line === segment.line).at(-1);
  if (sameLine) return sameLine;
  const near = blocks.filter((block) => accepts(block, segment, entries, pitch));
  const above = near.filter((block) => sharesColumn(block, segment));
  const beside = near.filter(
    (block) => lastOf(block).left < segment.left && sameRow(lastOf(block), segment),
  );
  const waiting = near.filter(
    (block) => block.party && block.entries.length === 0 && lastOf(block).left < segment.right,
  );
  const isDetail = entries[0]?.kind !== 'words' || segment.caption !== '';
  const closest = (candidates: Block[]) =>
    leastBy([...candidates].reverse(), (block) => distance(block, segment));
  return (
    closest(above.filter(({ party }) => party)) ??
    closest(waiting.filter((block) => beside.includes(block))) ??
    closest(above) ??
    closest(waiting) ??
    (isDetail ? closest(beside) : undefined)
  );
}

/** A heading in the margin may be level with the middle of its block. Moves it up to the name. */
function raised(heading: Segment, segments: Segment[], pitch: number): Segment {
  if (!heading.party || heading.text) return heading;
  const isNear = (other: Segment, steps: number) =>
    Math.abs(other.middle - heading.middle) < steps * pitch;
  const hasOwnColumn = segments.some(
    (other) =>
      isBelow(other, heading) && isNear(other, 1.6) && overlap(other, heading) && !other.party,
  );
  const beside = segments.filter((other) => other.left > heading.right && isNear(other, 2.7));
  if (
    hasOwnColumn ||
    beside.some(({ party }) => party) ||
    !beside.some((other) => isNear(other, 0.7))
  )
    return heading;
  const names = beside.filter(
    (other) => other.middle < heading.middle + pitch / 2 && entriesOf(other)[0]?.kind === 'words',
  );
  return { ...heading, middle: names.at(-1)?.middle ?? heading.middle };
}

/** Walks down the label, adding each segment to the block that it continues or starting a new one. */
export function toBlocks(segments: Segment[], pitch: number): Block[] {
  const blocks: Block[] = [];
  const start = (segment: Segment, party?: Party) => {
    const block: Block = { party, segments: [segment], entries: [], state: 'open' };
    blocks.push(block);
    return block;
  };
  const endedBy = (segment: Segment) =>
    blocks.filter(
      (block) =>
        block.state !== 'closed' && isBelow(segment, lastOf(block)) && sharesColumn(block, segment),
    );

  for (const row of inRows(segments.map((segment) => raised(segment, segments, pitch)))) {
    for (const segment of row) {
      const { party, topic } = segment;
      if (topic && !isContactTopic(topic)) {
        for (const block of endedBy(segment).filter(
          (each) => distance(each, segment) < 2 * segment.height,
        )) {
          if (topic !== 'aside' && block.entries.length > 0) block.state = 'interrupted';
          if (topic === 'aside' || block.party)
            block.segments.push({ ...lastOf(block), middle: segment.middle });
        }
        continue;
      }
      const entries = entriesOf(segment);
      if (party) for (const block of endedBy(segment)) block.state = 'closed';
      else if (entries.length === 0) continue;

      let block = party
        ? start(segment, party)
        : (blockFor(segment, entries, blocks, pitch) ?? start(segment));
      for (const [index, entry] of entries.entries()) {
        if (
          isSomeoneElse(block, entry, entries[index + 1]) &&
          !(index > 0 && entry.kind === 'words' && entries[index - 1]?.kind === 'phone')
        ) {
          block.state = 'closed';
          block = start(segment);
        }
        block.entries.push(entry);
      }
      if (lastOf(block) !== segment) block.segments.push(segment);
    }
  }
  return blocks;
}
