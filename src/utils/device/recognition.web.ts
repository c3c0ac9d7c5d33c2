import languageUrl from '@tesseract.js-data/hrv/4.0.0_best_int/hrv.traineddata.gz?url';
import { createWorker, OEM, type Worker } from 'tesseract.js';
import corePath from 'tesseract.js-core/tesseract-core-simd-lstm.wasm.js?url';
import workerPath from 'tesseract.js/dist/worker.min.js?url';
import * as canvas from './canvas';
import { readCodes } from './readCodes.web';
import { recogniseLines } from './tesseract';
import type { Recognition } from './types';

const startWorker = () =>
  new Promise<Worker>((resolve, reject) => {
    createWorker('hrv', OEM.LSTM_ONLY, {
      // The library would ask a CDN for each of the three.
      workerPath,
      corePath,
      langPath: languageUrl.slice(0, languageUrl.lastIndexOf('/')),
      // The service worker keeps them already.
      cacheMethod: 'none',
      // When the language fails to load, `createWorker` never settles and only this is called.
      errorHandler: reject,
    }).then(resolve, reject);
  });

let worker: Promise<Worker> | undefined;

export const recognition: Recognition = {
  async readText(uri) {
    worker ??= startWorker().catch((cause: unknown) => {
      worker = undefined;
      throw new Error('Text recognition did not start', { cause });
    });
    return recogniseLines(await worker, uri, canvas);
  },

  async readCodes(uri) {
    const photo = await createImageBitmap(await (await fetch(uri)).blob());
    return readCodes(photo, photo).finally(() => photo.close());
  },
};
