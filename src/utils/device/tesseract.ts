import type { ImageLike, Worker } from 'tesseract.js';
import type { TextLine } from '../domain/label';

/** The preview's recognition, which the label benchmark runs too. */
export async function recogniseLines(worker: Worker, image: ImageLike): Promise<TextLine[]> {
  const { data } = await worker.recognize(image, {}, { blocks: true });
  return (data.blocks ?? [])
    .flatMap(({ paragraphs }) => paragraphs.flatMap(({ lines }) => lines))
    .map(({ text, bbox: { x0, y0, x1, y1 } }) => ({
      text: text.trim(),
      x: x0,
      y: y0,
      width: x1 - x0,
      height: y1 - y0,
    }));
}
