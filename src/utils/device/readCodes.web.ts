import { BarcodeDetector, prepareZXingModule } from 'barcode-detector/ponyfill';
import wasmUrl from 'zxing-wasm/reader/zxing_reader.wasm?url';
import { aimedAt } from '../domain/aim';
import type { Size } from '../domain/photo';
import { reportAs } from '../report';

// From our own origin and at once: the library would ask a CDN, and only at the first scan,
// when the connection may be gone.
prepareZXingModule({ overrides: { locateFile: () => wasmUrl }, fireImmediately: true }).catch(
  reportAs('barcodes.load'),
);

const detector = new BarcodeDetector();

export async function readCodes(
  picture: HTMLVideoElement | ImageBitmap,
  size: Size,
  view?: Size,
): Promise<string[]> {
  const barcodes = await detector.detect(picture);
  const codes = barcodes.map(({ rawValue, boundingBox }) => ({ text: rawValue, box: boundingBox }));
  return aimedAt(codes, size, view);
}
