import { leastBy, median, type Point, type TextLine } from './geometry.ts';
import { tidyLines } from './lines.ts';
import { repair } from './repair.ts';
import { toSegments } from './segments.ts';
import { turnPoint } from './turn.ts';
import { votesForUpright } from './wayUp.ts';

/** A line by its own measures, whichever way it lies. `degrees` is known only from corners. */
interface Strip {
  text: string;
  centre: Point;
  length: number;
  thickness: number;
  degrees?: number;
}

/** Perspective and a curved parcel spread one label's lines by less, and crosswise text lies further off. */
const SAME_DIRECTION_DEGREES = 25;
/** The box of a shorter line says little about its direction. */
const FEWEST_TELLING_LETTERS = 6;
/** Level type is at most this many letter widths tall. What a box has beyond that is slant. */
const TALLEST_TYPE = 2.5;
/** About 9° with usual type, and so safely within what `straighten` can level. */
const STEEPEST_SLANT = 0.12;
/** One odd address or one right-aligned column gives fewer votes than this. */
const DECISIVE_VOTES = 3;
/** Turning leaves rounding errors, which must not decide between lines that are level. */
const PRECISION = 1e6;

const distance = (a: Point, b: Point) => Math.hypot(a.x - b.x, a.y - b.y);
const round = (value: number) => Math.round(value * PRECISION) / PRECISION;
/** From −180 to 180. */
const angleBetween = (from: number, to: number) => ((((to - from) % 360) + 540) % 360) - 180;

function toStrip(
  { text, x, y, width, height, corners = [] }: TextLine,
  isSideways: boolean,
): Strip {
  const [topLeft, topRight, bottomRight, bottomLeft] = corners;
  if (!topLeft || !topRight || !bottomRight || !bottomLeft || !distance(topLeft, topRight)) {
    const [length, thickness] = isSideways ? [height, width] : [width, height];
    return { text, centre: { x: x + width / 2, y: y + height / 2 }, length, thickness };
  }
  return {
    text,
    centre: { x: (topLeft.x + bottomRight.x) / 2, y: (topLeft.y + bottomRight.y) / 2 },
    length: distance(topLeft, topRight),
    thickness: distance(topLeft, bottomLeft),
    degrees: (Math.atan2(topRight.y - topLeft.y, topRight.x - topLeft.x) * 180) / Math.PI,
  };
}

/** The direction that most lines share. Lines count, not letters: a margin's small print is long. */
function prevailingAngle(strips: Strip[]): number | undefined {
  const angles = strips.flatMap(({ degrees }) => degrees ?? []).sort((a, b) => a - b);
  const offsetsNear = (angle: number) =>
    angles
      .map((other) => angleBetween(angle, other))
      .filter((offset) => Math.abs(offset) <= SAME_DIRECTION_DEGREES);
  const commonest = leastBy([...new Set(angles.map(Math.round))], (a) => -offsetsNear(a).length);
  return commonest === undefined ? undefined : commonest + median(offsetsNear(commonest));
}

const isHeading = (text: string) =>
  toSegments({ text: repair(text), left: 0, right: 0, middle: 0, height: 0 }).every(
    (segment) => segment.party && !segment.text,
  );

/** Turns a page that lies at this angle back. Of crosswise text, only a margin's "PRIMALAC" stays. */
function levelled(strips: Strip[], degrees: number): TextLine[] {
  return strips.flatMap(({ text, centre, length, thickness, degrees: own = degrees }) => {
    const isCrosswise = Math.abs(angleBetween(degrees, own)) > SAME_DIRECTION_DEGREES;
    if (isCrosswise && !isHeading(text)) return [];
    const { x, y } = turnPoint(centre, -degrees);
    const width = isCrosswise ? thickness : length;
    return {
      text,
      x: round(x - width / 2),
      y: round(y - thickness / 2),
      width: round(width),
      height: round(thickness),
    };
  });
}

const isTelling = ({ text }: { text: string }) => text.length >= FEWEST_TELLING_LETTERS;

/** The box of a slanted line is too thick for its type, and the more so the longer the line is. */
function liesAtASlant(strips: Strip[]): boolean {
  const telling = strips
    .filter((strip) => isTelling(strip) && strip.length > 0)
    .sort((a, b) => a.length - b.length || a.thickness - b.thickness);
  const slants = telling.map(
    ({ text, length, thickness }) => thickness / length - TALLEST_TYPE / text.length,
  );
  const thicknesses = telling.map(({ thickness }) => thickness);
  const grows =
    median(thicknesses.slice(telling.length / 2)) >
    median(thicknesses.slice(0, telling.length / 2));
  return grows && median(slants) > STEEPEST_SLANT;
}

/**
 * The lines as they would lie on an upright photo. Corners tell the angle. Boxes alone tell only
 * sideways from level, so the result is then two pages if the text does not show which end is up,
 * and none if the label lies at a slant.
 */
export function uprightPages(lines: readonly TextLine[]): TextLine[][] {
  const isSideways = median(lines.filter(isTelling).map((box) => box.height - box.width)) > 0;
  const strips = lines.map((line) => toStrip(line, isSideways));
  const angle = prevailingAngle(strips);
  if (angle !== undefined) return [levelled(strips, angle)];
  if (liesAtASlant(strips)) return [];

  const degrees = isSideways ? 90 : 0;
  const [page, opposite] = [levelled(strips, degrees), levelled(strips, degrees + 180)];
  const votes = votesForUpright(tidyLines(page));
  // Most photos are upright, so a level page needs no proof.
  if (votes >= (isSideways ? DECISIVE_VOTES : 0)) return [page];
  return votes <= -DECISIVE_VOTES ? [opposite] : [page, opposite];
}
