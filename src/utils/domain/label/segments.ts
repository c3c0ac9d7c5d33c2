import { captionsIn } from './captions.ts';
import { slice, type Box, type Line } from './geometry.ts';
import type { Meaning } from './vocabulary.ts';

/** A caption with the text that follows it. Either may be missing. */
export interface Segment extends Line, Meaning {
  caption: string;
  /** The line that it was cut from. */
  line: Line;
  /** Where the caption is, if it stands apart from the text. */
  captionBox?: Box;
  /** A heading with a name right beneath it, so that what stands beside it is someone else's. */
  headsColumn?: boolean;
  /** Read across two columns, with no telling where one ends. */
  isMixed?: boolean;
}

/** After words or a phone, an amount or a weight belongs to a neighbouring column. */
const QUANTITY_AT_THE_END =
  /^((?:(?![.,]\d\d\b|€).){8,}? )(?:(?:€|EUR) ?[\d.,]+|\d[\d.,]*[.,](?:\d+ ?(?:€|EUR|kg)|\d\d))$/;

/** An amount after a date or a count such as 1/1, or a weight after an amount, is in the next column too. */
const QUANTITY_AFTER_A_VALUE =
  /^(?:(?:\d\d?\.\d\d?\.\d{4}\.?|\d+\/\d+) (?=(?:(?:€|EUR) ?)?[\d.,]+[.,]\d\d ?(?:€|EUR)?$)|\D*[\d.,]+[.,]\d\d(?: ?€| EUR)? (?=\d+[.,]\d+ ?kg$))/;

/** Cuts a line before each of its captions. */
export function toSegments(line: Line): Segment[] {
  const { text } = line;
  const captions: (Meaning & { start: number; end: number })[] = captionsIn(text);
  const valueAt = captions.at(-1)?.end ?? 0;
  const beforeQuantity =
    captions.length === 0
      ? QUANTITY_AT_THE_END.exec(text)?.[1]
      : QUANTITY_AFTER_A_VALUE.exec(text.slice(valueAt))?.[0];
  if (beforeQuantity) {
    const quantityAt = valueAt + beforeQuantity.length;
    captions.push({ start: quantityAt, end: quantityAt });
  }
  const starts = captions[0]?.start === 0 ? captions : [{ start: 0, end: 0 }, ...captions];
  return starts.map(({ party, topic, start, end }, index) => {
    const stop = starts[index + 1]?.start ?? text.length;
    const value = text
      .slice(end, stop)
      .replace(/[\s|·•]+$|\s\/\s*$/, '')
      .trim();
    return {
      ...slice(line, start, stop),
      line,
      party,
      topic,
      caption: text.slice(start, end),
      text: value,
    };
  });
}
