/** A recognised line and the upright box around it, in any unit. */
export interface TextLine {
  text: string;
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface Box {
  left: number;
  right: number;
  middle: number;
  height: number;
}

export type Line = Box & { text: string };

const STEEPEST_TILT = 0.15;
const SAME_TILT = 0.012;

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
  Math.abs(a.middle - b.middle) < 0.3 * (a.height + b.height);

export const isBelow = (a: Box, b: Box) => a.middle > b.middle && !sameRow(a, b);

export const overlap = (a: Box, b: Box) => a.left < b.right && b.left < a.right;

/** How far two boxes are from sharing a left edge, a centre or a right edge. The first is the commonest. */
export function misalignment(a: Box, b: Box): number {
  const [left, right] = [a.left - b.left, a.right - b.right];
  return Math.min(
    Math.abs(left),
    Math.abs(left + right) / 2 + a.height / 2,
    Math.abs(right) + a.height,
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
    const isStacked = (other: T) => Math.abs(other.left - box.left) < box.height / 2;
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
  // Neighbours are too close for their slope to be exact, but a short label has little else.
  const gap = median(lines.map(({ height }) => height)) * (lines.length > 10 ? 2 : 0.6);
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
  return agreed.length >= Math.max(3, slopes.length / 3) ? median(agreed) : 0;
}

/** Turns the label upright. A tilted line's box is taller than its type, the more so the longer it is. */
export function straighten(lines: readonly TextLine[]): Line[] {
  const rough = tiltOf(lines);
  // On a line that rises, the top of the box belongs to its right end.
  const tilt =
    rough < 0
      ? tiltOf(lines.map((line) => ({ ...line, y: line.y - rough * line.width }))) || rough
      : rough;
  const rise = ({ width }: TextLine) => Math.abs(tilt) * width;
  const enclosesRise = lines.filter((line) => rise(line) > line.height).length <= lines.length / 10;
  return lines.map((line) => {
    const { text, x, y, width, height } = line;
    const [centre, middle] = [x + width / 2, y + height / 2];
    const left = x + tilt * middle;
    return {
      text,
      left,
      right: left + width,
      middle: middle - tilt * centre,
      height: enclosesRise ? Math.max(height - rise(line), height / 4) : height,
    };
  });
}
