import type { View } from '../demo/controls';
import { FRAME, loadImage } from '../demo/pictures';
import { paintDoorstep } from './doorstep';
import { readLabel } from './standIn';

const CARDBOARD = '#b98d5a';
/** The label is 380 by 536, so this leaves a margin of the parcel around it. */
const LABEL_VIEW = { width: 480, height: 640 };

function painted(paint: (context: CanvasRenderingContext2D) => void) {
  const canvas = Object.assign(document.createElement('canvas'), FRAME);
  paint(canvas.getContext('2d') as CanvasRenderingContext2D);
  return canvas.toDataURL('image/jpeg', 0.9);
}

/** The whole image, as large as fits, on a parcel. */
const onParcel = (image: HTMLImageElement) =>
  painted((context) => {
    const scale = Math.min(FRAME.width / image.width, FRAME.height / image.height);
    const [width, height] = [image.width * scale, image.height * scale];
    context.fillStyle = CARDBOARD;
    context.fillRect(0, 0, FRAME.width, FRAME.height);
    context.drawImage(image, (FRAME.width - width) / 2, (FRAME.height - height) / 2, width, height);
  });

/** A canvas can draw the stand-in's HTML label only from inside an SVG image, where no script runs. */
export async function labelView(number: string): Promise<View> {
  const page = new DOMParser().parseFromString(await readLabel(number), 'text/html');
  page.body.style.cssText = `margin: 0; height: ${LABEL_VIEW.height}px; display: grid; place-content: center; background: none`;
  page.querySelector('article')?.setAttribute('style', 'width: 380px; background: #fff');
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${LABEL_VIEW.width}" height="${LABEL_VIEW.height}"><foreignObject width="100%" height="100%">${new XMLSerializer().serializeToString(page.documentElement)}</foreignObject></svg>`;
  const image = await loadImage(`data:image/svg+xml,${encodeURIComponent(svg)}`);
  return { kind: 'label', name: number, image: onParcel(image) };
}

export const doorstepView = (): View => ({
  kind: 'doorstep',
  name: 'A doorstep',
  image: painted(paintDoorstep),
});

export async function fileView(file: File): Promise<View> {
  const url = URL.createObjectURL(file);
  const image = await loadImage(url).finally(() => URL.revokeObjectURL(url));
  return { kind: 'file', name: file.name, image: onParcel(image) };
}
