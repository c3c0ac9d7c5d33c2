import type { ImageLike, Line, PSM, RecognizeOptions, Worker } from 'tesseract.js';
import type { TextLine } from '../domain/label';

const SETTINGS = {
  // Sparse text: side-by-side columns come as separate lines, as they do from ML Kit.
  tessedit_pageseg_mode: '11' as PSM,
  // Sauvola's local threshold keeps small print in uneven light.
  thresholding_method: '2',
  // A photograph states no resolution, and at the default a table's rules are taken for letters.
  user_defined_dpi: '300',
  debug_file: '/dev/null',
};
const LEAST_CONFIDENCE = 50;
/** Slanted rules can defeat the engine's own levelling, and then it finds hardly any text. */
const TURNS_IN_RADIANS = [0.06, -0.06];
const FEWEST_CHARACTERS = 80;

/** Barcodes are read as unsure letters. Numbers stay: a euro sign alone makes the engine unsure. */
const isText = ({ confidence, text }: Line) => confidence >= LEAST_CONFIDENCE || /\d\d/.test(text);

async function read(
  worker: Worker,
  image: ImageLike,
  options: Partial<RecognizeOptions>,
): Promise<TextLine[]> {
  const { data } = await worker.recognize(image, options, { blocks: true });
  return (data.blocks ?? [])
    .flatMap(({ paragraphs }) => paragraphs.flatMap(({ lines }) => lines))
    .filter(isText)
    .map(({ text, bbox: { x0, y0, x1, y1 } }) => ({
      text: text.trim(),
      x: x0,
      y: y0,
      width: x1 - x0,
      height: y1 - y0,
    }));
}

const charactersIn = (lines: TextLine[]) => lines.reduce((sum, { text }) => sum + text.length, 0);

/** The preview's recognition, which the label benchmark runs too. */
export async function recogniseLines(worker: Worker, image: ImageLike): Promise<TextLine[]> {
  await worker.setParameters(SETTINGS);
  let best = await read(worker, image, { rotateAuto: true });
  if (charactersIn(best) >= FEWEST_CHARACTERS) return best;

  for (const rotateRadians of TURNS_IN_RADIANS) {
    const turned = await read(worker, image, { rotateRadians });
    // A label that is merely short reads about the same each time, and best when level.
    if (charactersIn(turned) > 1.5 * charactersIn(best)) best = turned;
  }
  return best;
}
