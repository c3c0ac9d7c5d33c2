import { toBlocks } from './label/blocks.ts';
import { findCod } from './label/cod.ts';
import { separateColumns } from './label/columns.ts';
import { linePitch, straighten, type TextLine } from './label/geometry.ts';
import { pairCaptions } from './label/pairing.ts';
import { findParties } from './label/parties.ts';
import { repair } from './label/repair.ts';
import { splitAtGaps, toSegments } from './label/segments.ts';
import type { Cents } from './model.ts';

export type { TextLine };

export interface LabelFields {
  recipientName?: string;
  /** E.164. */
  recipientPhone?: string;
  /** Without the postcode and the city. */
  address?: string;
  city?: string;
  codAmount?: Cents;
  senderName?: string;
}

const LONGEST_LINE = 200;
/** More than any label holds. It bounds the work on a photograph of something else. */
const MOST_LINES = 150;

/** In a fixed order, so that the order in which the engine returned them cannot matter. */
const legible = (lines: readonly TextLine[]) =>
  lines
    .filter(
      ({ text, x, y, width, height }) =>
        text.length <= LONGEST_LINE && Number.isFinite(x + y + width + height),
    )
    .map((line) => ({ ...line, text: repair(line.text) }))
    .filter(({ text }) => /[\p{L}\d]{2}|[\d€]/u.test(text))
    .sort(
      (a, b) =>
        a.y - b.y ||
        a.x - b.x ||
        a.width - b.width ||
        a.height - b.height ||
        Number(a.text > b.text) - Number(a.text < b.text),
    )
    .slice(0, MOST_LINES);

/** Reads a shipping label from its recognised lines. What is missing or in doubt is left out. */
export function parseLabel(recognised: readonly TextLine[]): LabelFields {
  const lines = straighten(legible(recognised)).flatMap(splitAtGaps).slice(0, MOST_LINES);
  const pitch = linePitch(lines);
  const segments = pairCaptions(separateColumns(lines.flatMap(toSegments)), pitch);
  const isShopSlip = segments.some(
    ({ topic, caption }) => topic === 'total' || /narud|porud|order/i.test(caption),
  );
  const { recipient, senderName } = findParties(toBlocks(segments, pitch), isShopSlip);

  const fields: LabelFields = {
    recipientName: recipient?.name,
    recipientPhone: recipient?.phone,
    address: recipient?.address,
    city: recipient?.city,
    codAmount: findCod(segments),
    senderName,
  };
  return Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== undefined));
}
