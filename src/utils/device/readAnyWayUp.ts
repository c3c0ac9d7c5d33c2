import { parseLabel, type TextLine } from '../domain/label';
import { moveLine, turnPoint } from '../domain/label/turn';
import type { Size } from '../domain/photo';

/** Text that is read the wrong way up comes out as nonsense, which fills a field or two at most. */
const CONVINCING_FIELDS = 3;

/** A photo taken with the phone held flat is more often sideways than upside down. */
export const QUARTER_TURNS = [90, 270, 180];

/**
 * For an engine that reads only upright text: tries the photo turned clockwise by each of the angles,
 * until it reads as a label. Failing that, gives the best reading, and the first of equals.
 */
export async function readAnyWayUp(
  angles: readonly number[],
  readTurned: (degrees: number) => Promise<TextLine[]>,
): Promise<TextLine[]> {
  let best = { lines: [] as TextLine[], fields: -1 };
  for (const degrees of angles) {
    const lines = await readTurned(degrees);
    const fields = Object.keys(parseLabel(lines)).length;
    if (fields > best.fields) best = { lines, fields };
    if (fields >= CONVINCING_FIELDS) break;
  }
  return best.lines;
}

/** Carries lines from a turned copy to their places on the photo, which is what the form shows. */
export const turnedBack = (lines: TextLine[], degrees: number, copy: Size, photo: Size) =>
  lines.map((line) =>
    moveLine(line, (corner) => {
      const fromCentre = { x: corner.x - copy.width / 2, y: corner.y - copy.height / 2 };
      const { x, y } = turnPoint(fromCentre, -degrees);
      return { x: x + photo.width / 2, y: y + photo.height / 2 };
    }),
  );
