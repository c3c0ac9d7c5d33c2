import type { CameraPhotoOutput } from 'react-native-vision-camera';
import { withNativeObjects } from '../../utils/device/withNativeObjects';
import { fitPhoto, PHOTO_QUALITY } from '../../utils/domain/photo';

/** Captures a photo, turns it upright and shrinks it. Resolves to a temporary file's address. */
export const takePhoto = (output: CameraPhotoOutput): Promise<string> =>
  withNativeObjects(async (hold) => {
    // An open photo can block the next capture.
    const photo = hold(await output.capturePhoto({}, {}));
    const upright = hold(await photo.toImageAsync());
    const { width, height } = fitPhoto(upright);
    // Resized even when it fits: until it is redrawn, iOS keeps the rotation only as a tag.
    const fitted = hold(await upright.resizeAsync(width, height));
    return `file://${await fitted.saveToTemporaryFileAsync('jpg', PHOTO_QUALITY)}`;
  });
