import { BarcodeDetector, prepareZXingModule } from 'barcode-detector/ponyfill';
import wasmUrl from 'zxing-wasm/reader/zxing_reader.wasm?url';

// From our own origin and at once: the library would ask a CDN, and only at the first scan,
// when the connection may be gone.
prepareZXingModule({ overrides: { locateFile: () => wasmUrl }, fireImmediately: true }).catch(
  () => undefined,
);

const detector = new BarcodeDetector();

export async function readCodes(video: HTMLVideoElement): Promise<string[]> {
  const barcodes = await detector.detect(video);
  return barcodes.map(({ rawValue }) => rawValue);
}
