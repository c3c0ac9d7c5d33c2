export interface Point {
  x: number;
  y: number;
}

/** Four points, clockwise from the text's own top left. */
export type Corners = readonly Point[];

/** A recognised line and the upright box around it, in any unit. */
export interface TextLine {
  text: string;
  x: number;
  y: number;
  width: number;
  height: number;
  corners?: Corners;
}

export interface Box {
  left: number;
  right: number;
  middle: number;
  height: number;
}

export type Line = Box & { text: string };

/** A slope of about 12°. A steeper one between two lines is an indent, not a tilt. */
const STEEPEST_TILT = 0.22;
/** Slopes this close are one: a box's edge is a pixel or two off. */
const SAME_TILT = 0.012;
/** A tilt needs this many pairs of lines, and this share of all pairs, lest chance make one. */
const TILT_QUORUM = { pairs: 3, share: 1 / 3 };
/** In line heights. Neighbours are too close for their slope to be exact, but a short label has little else. */
const TILT_BASELINE = { long: 2, short: 0.6, mostLinesOfShort: 10 };
/** If more boxes than this share are lower than their line's rise, the engine gave the type's own height. */
const MOST_FLAT_BOXES = 0.1;
/** Taking the rise off a box leaves at least this share of it, in case the tilt was overrated. */
const LEAST_HEIGHT_KEPT = 0.25;
/** Of two boxes' heights together. Middles that are closer are in one row, whatever accents add. */
const SAME_ROW = 0.3;
/** In line heights. Two edges that are closer are one margin. */
export const SAME_EDGE = 0.5;
/** In line heights. A line that is set in by more is in another column. */
export const LONGEST_INDENT = 2;
/** In line heights. Text is mostly flush left, so a shared centre or right edge proves less. */
const HANDICAP = { centre: 0.5, right: 1 };

export const median = (values: number[]): number =>
  [...values].sort((a, b) => a - b)[Math.floor(values.length / 2)] ?? 0;

export const leastBy = <T>(items: readonly T[], cost: (item: T) => number): T | undefined =>
  items.reduce<T | undefined>(
    (best, item) => (best === undefined || cost(item) < cost(best) ? item : best),
    undefined,
  );

export const letterWidthOf = ({ left, right, text }: Line) => (right - left) / text.length;

export const widthPerHeight = (line: Line) => letterWidthOf(line) / line.height;

export const sameRow = (a: Box, b: Box) =>
  Math.abs(a.middle - b.middle) < SAME_ROW * (a.height + b.height);

export const isBelow = (a: Box, b: Box) => a.middle > b.middle && !sameRow(a, b);

export const overlap = (a: Box, b: Box) => a.left < b.right && b.left < a.right;

/** How far two boxes are from sharing a left edge, a centre or a right edge. */
export function misalignment(a: Box, b: Box): number {
  const [left, right] = [a.left - b.left, a.right - b.right];
  return Math.min(
    Math.abs(left),
    Math.abs(left + right) / 2 + HANDICAP.centre * a.height,
    Math.abs(right) + HANDICAP.right * a.height,
  );
}

/** Where a stretch of the line's characters probably lies. */
export function slice(
  { left, right, middle, height, text }: Line,
  start: number,
  end: number,
): Box {
  const at = (index: number) => left + ((right - left) * index) / text.length;
  return { left: at(start), right: at(end), middle, height };
}

export function inRows<T extends Box>(boxes: readonly T[]): T[][] {
  const rows: T[][] = [];
  for (const box of [...boxes].sort((a, b) => a.middle - b.middle || a.left - b.left)) {
    const row = rows.at(-1);
    const isStacked = (other: T) => Math.abs(other.left - box.left) < SAME_EDGE * box.height;
    if (row?.[0] && sameRow(row[0], box) && !row.some(isStacked)) row.push(box);
    else rows.push([box]);
  }
  return rows.map((row) => row.sort((a, b) => a.left - b.left));
}

/** The usual distance from one line to the next beneath it. */
export function linePitch(boxes: readonly Box[]): number {
  const steps = boxes.flatMap((box) => {
    const beneath = boxes.filter((other) => isBelow(other, box) && overlap(other, box));
    return beneath.length > 0 ? Math.min(...beneath.map(({ middle }) => middle - box.middle)) : [];
  });
  return median(steps);
}

/** Most lines of a label share a left margin, so the slope that most pairs agree on is its tilt. */
function tiltOf(lines: readonly TextLine[]): number {
  const { long, short, mostLinesOfShort } = TILT_BASELINE;
  const gap =
    median(lines.map(({ height }) => height)) * (lines.length > mostLinesOfShort ? long : short);
  const slopes = lines.flatMap((upper) =>
    lines
      .filter(({ y }) => y - upper.y > gap)
      .map(({ x, y }) => (upper.x - x) / (y - upper.y))
      .filter((slope) => Math.abs(slope) < STEEPEST_TILT),
  );
  const votes = new Map<number, number[]>();
  for (const slope of slopes) {
    const nearest = Math.round(slope / SAME_TILT);
    for (const bin of [nearest - 1, nearest, nearest + 1]) {
      if (!votes.get(bin)?.push(slope)) votes.set(bin, [slope]);
    }
  }
  const agreed = leastBy([...votes.values()], ({ length }) => -length) ?? [];
  return agreed.length >= Math.max(TILT_QUORUM.pairs, TILT_QUORUM.share * slopes.length)
    ? median(agreed)
    : 0;
}

/** Takes out the slight tilt that is left on an upright page. A tilted line's box is taller than its type, the more so the longer it is. */
export function straighten(lines: readonly TextLine[]): Line[] {
  const rough = tiltOf(lines);
  // On a line that rises, the top of the box belongs to its right end.
  const tilt =
    rough < 0
      ? tiltOf(lines.map((line) => ({ ...line, y: line.y - rough * line.width }))) || rough
      : rough;
  const rise = ({ width }: TextLine) => Math.abs(tilt) * width;
  const enclosesRise =
    lines.filter((line) => rise(line) > line.height).length <= MOST_FLAT_BOXES * lines.length;
  return lines.map((line) => {
    const { text, x, y, width, height } = line;
    const [centre, middle] = [x + width / 2, y + height / 2];
    const left = x + tilt * middle;
    return {
      text,
      left,
      right: left + width,
      middle: middle - tilt * centre,
      height: enclosesRise ? Math.max(height - rise(line), LEAST_HEIGHT_KEPT * height) : height,
    };
  });
}
