import { join } from 'node:path';
import { buildPreview } from '../../../preview/build';
import { photographLabel } from './chromium';

/** Marko Petrović's parcel, which is the one in front of the camera. */
const LABEL_IN_VIEW = 'RB100000001ME';

export const cameraPictureIn = (site: string) => join(site, 'camera.mjpeg');

/** Builds the preview, and puts the camera's picture beside it. */
export async function buildStage(...options: Parameters<typeof buildPreview>): Promise<string> {
  const site = await buildPreview(...options);
  await photographLabel(LABEL_IN_VIEW, cameraPictureIn(site), 'qr');
  return site;
}
