import { toBlocks } from './label/blocks.ts';
import { findCod, findUncaptionedCod } from './label/cod.ts';
import { separateColumns } from './label/columns.ts';
import { linePitch, type TextLine } from './label/geometry.ts';
import { tidyLines } from './label/lines.ts';
import { raiseHeadings } from './label/margins.ts';
import { pairCaptions } from './label/pairing.ts';
import { findParties } from './label/parties.ts';
import { findPrintedNumber } from './label/printedNumber.ts';
import { toSegments } from './label/segments.ts';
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
  /** As printed in letters and digits, normalised. A barcode that can be read is the better source. */
  trackingNumber?: string;
}

const MOST_SEGMENTS = 200;

/** Reads a shipping label from its recognised lines. What is missing or in doubt is left out. */
export function parseLabel(recognised: readonly TextLine[]): LabelFields {
  const lines = tidyLines(recognised);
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

  const fields: LabelFields = {
    recipientName: recipient?.name,
    recipientPhone: recipient?.phone,
    address: recipient?.address,
    city: recipient?.city,
    codAmount: findCod(segments) ?? (recipient && findUncaptionedCod(segments, blocks)),
    senderName,
    trackingNumber: findPrintedNumber(segments),
  };
  return Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== undefined));
}
