import type { Line, PSM, Worker } from 'tesseract.js';
import type { TextLine } from '../domain/label';
import { boxCorners } from '../domain/label/turn';
import type * as Canvas from './canvas';
import { QUARTER_TURNS, readAnyWayUp, turnedBack } from './readAnyWayUp';

const SETTINGS = {
  // Sparse text: side-by-side columns come as separate lines, as they do from ML Kit.
  tessedit_pageseg_mode: '11' as PSM,
  // Sauvola's local threshold keeps small print in uneven light.
  thresholding_method: '2',
  // A photograph states no resolution, and at the default a table's rules are taken for letters.
  user_defined_dpi: '300',
  debug_file: '/dev/null',
};
/** Out of 100. Barcodes are read as letters, but less surely than this. */
const LEAST_CONFIDENCE = 50;
/** In degrees. The engine levels a photo by itself up to here, unless slanted rules defeat it. */
const SELF_LEVELLED_SLANT = 6;
/** A line this long that is taller than wide runs up or down the photo. */
const FEWEST_VERTICAL_LETTERS = 4;

/** Numbers stay however unsure: a euro sign alone makes the engine so. */
const isText = ({ confidence, text }: Line) => confidence >= LEAST_CONFIDENCE || /\d\d/.test(text);

/** The engine makes out some vertical text, but less of it than in a turned copy. */
const isLevel = ({ text, width, height }: TextLine) =>
  text.length < FEWEST_VERTICAL_LETTERS || width > height;

async function read(worker: Worker, uri: string): Promise<TextLine[]> {
  const { data } = await worker.recognize(uri, { rotateAuto: true }, { blocks: true });
  return (data.blocks ?? [])
    .flatMap(({ paragraphs }) => paragraphs.flatMap(({ lines }) => lines))
    .filter(isText)
    .map(({ text, bbox: { x0, y0, x1, y1 } }) => {
      const box = { x: x0, y: y0, width: x1 - x0, height: y1 - y0 };
      return { text: text.trim(), ...box, corners: boxCorners(box) };
    })
    .filter(isLevel);
}

/** The preview's recognition, which the label benchmark runs too. */
export async function recogniseLines(
  worker: Worker,
  uri: string,
  { measurePhoto, turnPhoto }: typeof Canvas,
): Promise<TextLine[]> {
  const [photo] = await Promise.all([measurePhoto(uri), worker.setParameters(SETTINGS)]);
  const level = -Math.round(photo.slant);
  const upright = Math.abs(level) > SELF_LEVELLED_SLANT ? [level, 0] : [0, level];
  const angles = new Set([...upright, ...QUARTER_TURNS.map((turn) => level + turn)]);

  return readAnyWayUp([...angles], async (degrees) => {
    if (degrees === 0) return read(worker, uri);
    const copy = await turnPhoto({ uri, degrees });
    return turnedBack(await read(worker, copy.uri), degrees, copy, photo);
  });
}
