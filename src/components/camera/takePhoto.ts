import type { CameraPhotoOutput } from 'react-native-vision-camera';
import { fitPhoto, PHOTO_QUALITY } from '../../utils/domain/photo';

/** Captures a photo, turns it upright and shrinks it. Resolves to a temporary file's address. */
export async function takePhoto(output: CameraPhotoOutput): Promise<string> {
  // Each step holds megabytes of native memory, and an open photo can block the next capture.
  const held: { dispose(): void }[] = [];
  try {
    const photo = await output.capturePhoto({}, {});
    held.push(photo);
    const upright = await photo.toImageAsync();
    held.push(upright);
    const { width, height } = fitPhoto(upright);
    // Resized even when it fits: until it is redrawn, iOS keeps the rotation only as a tag.
    const fitted = await upright.resizeAsync(width, height);
    held.push(fitted);
    return `file://${await fitted.saveToTemporaryFileAsync('jpg', PHOTO_QUALITY)}`;
  } finally {
    held.forEach((object) => object.dispose());
  }
}
