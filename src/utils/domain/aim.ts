export interface Size {
  width: number;
  height: number;
}

/** A barcode or QR code, with its place in the picture's pixels. */
export interface SeenCode {
  text: string;
  box: { left: number; right: number; top: number; bottom: number };
}

/** The codes' text, starting with the one that the camera is aimed at. */
export function nearestCentreFirst(codes: SeenCode[], { width, height }: Size): string[] {
  const offset = ({ box }: SeenCode) =>
    Math.hypot(box.left + box.right - width, box.top + box.bottom - height);
  return [...codes].sort((a, b) => offset(a) - offset(b)).map(({ text }) => text);
}
