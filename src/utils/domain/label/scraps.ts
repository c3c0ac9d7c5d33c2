import { captionsIn } from './captions.ts';
import { overlap, widthPerHeight, type Line } from './geometry.ts';
import { isContactTopic } from './vocabulary.ts';

/** A house number or a legal form, then bits too short to be words. */
const SCRAPS_AFTER_THE_END =
  /^(.*?\p{sc=Latn}{3}\S* (?:(?:\d[\da-z/]*|bb)(?= \D)|d\.o\.o\.?))((?: (?!bb|br|st|ap|ul|k[gmn])(?:[\p{sc=Latn}"][\p{sc=Latn}\d]?\d?|\d{1,4})[.:]?){1,3})$/iu;
/** A given name and a surname, then bits too short to be words. */
const SCRAPS_AFTER_A_NAME =
  /^(\p{sc=Latn}+ [\p{sc=Latn}-]+[iI][cćCĆ])((?: (?!bb|BB|AD|br|BR|put)(?:\p{Ll}{3}|[\p{sc=Latn}"][\p{sc=Latn}\d]?)){1,2}(?: \d)?)$/u;
/** "28 a", "28 L2" and "28 II" are one address. */
const PART_OF_A_NUMBER = /^ (?:[a-fA-F]\d*|[LS]\d+|I{2,3}|I?V)$/;
/** Of the label's width. Only a line that reaches further can have picked up a code printed there. */
const FAR_SIDE = 0.75;
/** No type has letters this wide for its height. */
const WIDEST_TYPE = 1;
/** An echo covers only the tops of letters, so the line itself is at least this much taller. */
const TALLER_THAN_ITS_ECHO = 1.5;

/** The tops of large letters, read once more as a sparse line that begins with nonsense. */
const isEcho = (line: Line, lines: Line[]) =>
  /^\S{1,2} /.test(line.text) &&
  !/[:\d]\S* *\d{3}|\d[.,]\d/.test(line.text) &&
  widthPerHeight(line) > WIDEST_TYPE &&
  lines.some(
    (other) =>
      other.height > TALLER_THAN_ITS_ECHO * line.height &&
      other.middle > line.middle &&
      other.middle - line.middle < (other.height + line.height) / 2 &&
      overlap(other, line),
  );

/** An engine that reads straight across the label adds bits of a QR code or a route code to a line. */
export function withoutScraps(lines: Line[]): Line[] {
  const start = Math.min(...lines.map(({ left }) => left));
  const farSide = start + FAR_SIDE * (Math.max(...lines.map(({ right }) => right)) - start);
  return lines
    .filter((line) => !isEcho(line, lines))
    .map((line) => {
      if (line.right < farSide) return line;
      const [, name] = SCRAPS_AFTER_A_NAME.exec(line.text) ?? [];
      if (name) return { ...line, text: name };
      const [, text, scraps = ''] = SCRAPS_AFTER_THE_END.exec(line.text) ?? [];
      if (!text || PART_OF_A_NUMBER.test(scraps)) return line;
      // After an amount, a letter or two is its currency.
      const isAddress = captionsIn(line.text).every(({ topic }) => !topic || isContactTopic(topic));
      return isAddress ? { ...line, text } : line;
    });
}
