const PHOTO_LONG_EDGE = 1600;
export const PHOTO_QUALITY = 80;

export interface Size {
  width: number;
  height: number;
}

/** The size at which a picture is stored. A small one is never enlarged. */
export function fitPhoto({ width, height }: Size): Size {
  const scale = Math.min(1, PHOTO_LONG_EDGE / Math.max(width, height));
  return { width: Math.round(width * scale), height: Math.round(height * scale) };
}
