import TextRecognition from '@react-native-ml-kit/text-recognition';
import { Images } from 'react-native-nitro-image';
import { createBarcodeScanner } from 'react-native-vision-camera-barcode-scanner';
import { aimedAt } from '../domain/aim';
import { BARCODE_FORMATS, takeCodes } from './barcodes';
import type { Recognition } from './types';
import { withNativeObjects } from './withNativeObjects';

// Android may give a line no frame, and its text is still worth having.
const NO_FRAME = { left: 0, top: 0, width: 0, height: 0 };

export const recognition: Recognition = {
  async readText(uri) {
    const { blocks } = await TextRecognition.recognize(uri);
    return blocks
      .flatMap(({ lines }) => lines)
      .map(({ text, frame: { left, top, width, height } = NO_FRAME }) => ({
        text,
        x: left,
        y: top,
        width,
        height,
      }));
  },

  readCodes: (uri) =>
    withNativeObjects(async (hold) => {
      const image = hold(await Images.loadFromFileAsync(uri));
      const scanner = hold(createBarcodeScanner({ barcodeFormats: BARCODE_FORMATS }));
      return aimedAt(takeCodes(await scanner.scanCodesInImageAsync(image)), image);
    }),
};
