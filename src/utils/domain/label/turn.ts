import type { Corners, Point, TextLine } from './geometry.ts';

/** Clockwise as seen, since y grows downwards. */
export function turnPoint({ x, y }: Point, degrees: number): Point {
  const radians = (degrees * Math.PI) / 180;
  const [cos, sin] = [Math.cos(radians), Math.sin(radians)];
  return { x: x * cos - y * sin, y: x * sin + y * cos };
}

/** The corners of a line that is level and the right way up. */
export const boxCorners = ({ x, y, width, height }: Omit<TextLine, 'text'>): Corners => [
  { x, y },
  { x: x + width, y },
  { x: x + width, y: y + height },
  { x, y: y + height },
];

/** The line once `move` has carried each of its corners, with the upright box around them. */
export function moveLine(line: TextLine, move: (corner: Point) => Point): TextLine {
  const corners = (line.corners ?? boxCorners(line)).map(move);
  const [xs, ys] = [corners.map(({ x }) => x), corners.map(({ y }) => y)];
  const [x, y] = [Math.min(...xs), Math.min(...ys)];
  const [width, height] = [Math.max(...xs) - x, Math.max(...ys) - y];
  return { text: line.text, x, y, width, height, corners };
}
