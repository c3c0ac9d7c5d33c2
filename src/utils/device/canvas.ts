import type { Size } from '../domain/photo';

// The label benchmark runs these in a page of its own, so each must use nothing outside itself.

/** The photo's size, and how many degrees clockwise its edges lie from level, between −45 and 45. */
export async function measurePhoto(uri: string): Promise<Size & { slant: number }> {
  // Enough to show the paper's edges, its rules and its barcode, in a few milliseconds.
  const SAMPLE_WIDTH = 300;
  const photo = await createImageBitmap(await (await fetch(uri)).blob());
  const size = { width: photo.width, height: photo.height };
  const [width, height] = [SAMPLE_WIDTH, Math.ceil((SAMPLE_WIDTH * size.height) / size.width)];
  const context = new OffscreenCanvas(width, height).getContext('2d');
  if (!context) throw new Error('There is no canvas to draw on');
  // Unblurred, the steps between pixels would pass for level edges.
  context.filter = 'grayscale(1) blur(1px)';
  context.drawImage(photo, 0, 0, width, height);
  photo.close();

  const { data } = context.getImageData(0, 0, width, height);
  const [pixel, row] = [4, 4 * width];
  let [cos, sin] = [0, 0];
  for (let at = row; at < data.length - row; at += pixel) {
    const dx = (data[at + pixel] ?? 0) - (data[at - pixel] ?? 0);
    const dy = (data[at + row] ?? 0) - (data[at - row] ?? 0);
    // Times four, directions that are a quarter turn apart add up.
    const direction = 4 * Math.atan2(dy, dx);
    cos += (dx * dx + dy * dy) * Math.cos(direction);
    sin += (dx * dx + dy * dy) * Math.sin(direction);
  }
  return { ...size, slant: (Math.atan2(sin, cos) / 4) * (180 / Math.PI) };
}

export interface Turn {
  uri: string;
  /** Clockwise. */
  degrees: number;
}

/** A copy turned about its centre, and large enough to lose no corner. */
export async function turnPhoto({ uri, degrees }: Turn): Promise<Size & { uri: string }> {
  const photo = await createImageBitmap(await (await fetch(uri)).blob());
  const radians = (degrees * Math.PI) / 180;
  const [cos, sin] = [Math.abs(Math.cos(radians)), Math.abs(Math.sin(radians))];
  const width = Math.round(photo.width * cos + photo.height * sin);
  const height = Math.round(photo.width * sin + photo.height * cos);
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const context = canvas.getContext('2d');
  if (!context) throw new Error('There is no canvas to draw on');
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.translate(width / 2, height / 2);
  context.rotate(radians);
  context.drawImage(photo, -photo.width / 2, -photo.height / 2);
  photo.close();
  return { uri: canvas.toDataURL('image/jpeg'), width, height };
}
