import { unlink } from '@dr.pogodin/react-native-fs';
import TextRecognition from '@react-native-ml-kit/text-recognition';
import { Images } from 'react-native-nitro-image';
import { createBarcodeScanner } from 'react-native-vision-camera-barcode-scanner';
import { aimedAt } from '../domain/aim';
import type { TextLine } from '../domain/label';
import { PHOTO_QUALITY } from '../domain/photo';
import { reportAs } from '../report';
import { BARCODE_FORMATS, takeCodes } from './barcodes';
import { QUARTER_TURNS, readAnyWayUp, turnedBack } from './readAnyWayUp';
import type { Recognition } from './types';
import { withNativeObjects } from './withNativeObjects';

// Android may give a line no frame, and its text is still worth having.
const NO_FRAME = { left: 0, top: 0, width: 0, height: 0 };

/** A photo is stored with no rotation tag, so both platforms measure in its pixels as shown. */
async function readLines(uri: string): Promise<TextLine[]> {
  const { blocks } = await TextRecognition.recognize(uri);
  return blocks
    .flatMap(({ lines }) => lines)
    .map(({ text, frame: { left, top, width, height } = NO_FRAME, cornerPoints }) => ({
      text,
      x: left,
      y: top,
      width,
      height,
      corners: cornerPoints,
    }));
}

const readTurnedCopy = (uri: string, degrees: number) =>
  withNativeObjects(async (hold) => {
    const photo = hold(await Images.loadFromFileAsync(uri));
    const copy = hold(await photo.rotateAsync(degrees));
    const path = await copy.saveToTemporaryFileAsync('jpg', PHOTO_QUALITY);
    const lines = await readLines(`file://${path}`).finally(() => unlink(path));
    return turnedBack(lines, degrees, copy, photo);
  });

export const recognition: Recognition = {
  // Android reads text at any angle. iOS is reported to read it only upright (googlesamples/mlkit 790).
  readText: (uri) =>
    readAnyWayUp([0, ...QUARTER_TURNS], (degrees) =>
      degrees === 0
        ? readLines(uri)
        : readTurnedCopy(uri, degrees).catch(reportAs('label.turn', [])),
    ),

  readCodes: (uri) =>
    withNativeObjects(async (hold) => {
      const image = hold(await Images.loadFromFileAsync(uri));
      const scanner = hold(createBarcodeScanner({ barcodeFormats: BARCODE_FORMATS }));
      return aimedAt(takeCodes(await scanner.scanCodesInImageAsync(image)), image);
    }),
};
