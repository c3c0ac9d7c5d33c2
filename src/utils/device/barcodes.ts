import type { Barcode, TargetBarcodeFormat } from 'react-native-vision-camera-barcode-scanner';
import type { SeenCode } from '../domain/aim';

// A new array would rebuild the camera's scanner on every render.
export const BARCODE_FORMATS: TargetBarcodeFormat[] = ['all-formats'];

/** Copies out the codes that are text, and frees the native objects. */
export function takeCodes(barcodes: Barcode[]): SeenCode[] {
  const codes = barcodes.flatMap(({ rawValue, boundingBox }) =>
    rawValue ? { text: rawValue, box: boundingBox } : [],
  );
  barcodes.forEach((barcode) => barcode.dispose());
  return codes;
}
