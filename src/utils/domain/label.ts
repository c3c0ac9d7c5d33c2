import { toBlocks } from './label/blocks.ts';
import { findCod, findUncaptionedCod } from './label/cod.ts';
import { separateColumns } from './label/columns.ts';
import { linePitch, type TextLine } from './label/geometry.ts';
import { isLegible, tidyLines } from './label/lines.ts';
import { raiseHeadings } from './label/margins.ts';
import { pairCaptions } from './label/pairing.ts';
import { findParties } from './label/parties.ts';
import { findPrintedNumber } from './label/printedNumber.ts';
import { toSegments } from './label/segments.ts';
import { uprightPages } from './label/upright.ts';
import type { Cents } from './model.ts';

export type { TextLine };

export interface LabelFields {
  recipientName?: string;
  /** E.164. */
  recipientPhone?: string;
  /** The recipient's further numbers, if the label gives several. */
  otherPhones?: string[];
  /** Without the postcode and the city, but with a village or neighbourhood named beside them. */
  address?: string;
  city?: string;
  codAmount?: Cents;
  senderName?: string;
  /** As printed in letters and digits, normalised. A barcode that can be read is the better source. */
  trackingNumber?: string;
}

/** More than any label holds. It bounds the work on a photograph of something else. */
const MOST_SEGMENTS = 200;

function readPage(page: TextLine[]): LabelFields {
  const lines = tidyLines(page);
  const pitch = linePitch(lines);
  const segments = pairCaptions(
    separateColumns(lines.flatMap(toSegments).slice(0, MOST_SEGMENTS)),
    pitch,
  );
  const isShopSlip = segments.some(
    ({ topic, caption }) => topic === 'total' || /narud|porud|order/i.test(caption),
  );
  const blocks = toBlocks(raiseHeadings(segments, pitch), pitch);
  const { recipient, senderName } = findParties(blocks, isShopSlip);
  const [recipientPhone, ...otherPhones] = recipient?.phones ?? [];

  return {
    recipientName: recipient?.name,
    recipientPhone,
    otherPhones: otherPhones.length > 0 ? otherPhones : undefined,
    address: recipient?.address,
    city: recipient?.city,
    codAmount: findCod(segments) ?? (recipient && findUncaptionedCod(segments, blocks)),
    senderName,
    trackingNumber: findPrintedNumber(segments),
  };
}

/** Reads a shipping label from its recognised lines. What is missing or in doubt is left out. */
export function parseLabel(recognised: readonly TextLine[]): LabelFields {
  const [fields = {}, ...rivals] = uprightPages(recognised.filter(isLegible)).map(readPage);
  // Where it is not known which end of the label is up, a field must read the same both ways.
  const isAgreed = (name: keyof LabelFields) =>
    fields[name] !== undefined &&
    rivals.every((rival) => String(rival[name]) === String(fields[name]));
  return Object.fromEntries(
    Object.entries(fields).filter(([name]) => isAgreed(name as keyof LabelFields)),
  );
}
