import type { Size } from './photo.ts';
import { shapeOf } from './tracking.ts';

/** A barcode or QR code, with its place in the picture's pixels. */
export interface SeenCode {
  text: string;
  box: { left: number; right: number; top: number; bottom: number };
}

/**
 * The codes' text, starting with the one nearest the centre. A view crops the frame: another
 * parcel's number beyond its edges is left out, while the rest of the same label still counts.
 */
export function aimedAt(codes: SeenCode[], frame: Size, view = frame): string[] {
  const scale = Math.min(frame.width / view.width, frame.height / view.height);
  const placed = codes.map(({ text, box }) => {
    const across = Math.abs(box.left + box.right - frame.width);
    const down = Math.abs(box.top + box.bottom - frame.height);
    const isShown = across <= view.width * scale && down <= view.height * scale;
    return { text, isShown, offset: Math.hypot(across, down) };
  });
  const shownShapes = placed.filter(({ isShown }) => isShown).map(({ text }) => shapeOf(text));
  return placed
    .filter(({ text, isShown }) => isShown || !shownShapes.includes(shapeOf(text)))
    .sort((a, b) => a.offset - b.offset)
    .map(({ text }) => text);
}
