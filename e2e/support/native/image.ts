/** vision-camera's photos and nitro-image's images, as far as size, files and memory go. */
import type { Image, ImageFormat } from 'react-native-nitro-image';
import type { Size } from 'react-native-vision-camera';

interface SavedImage extends Size {
  format: ImageFormat;
  quality: number | undefined;
}

export class ImageMemory {
  undisposed = new Set<object>();
  files = new Map<string, SavedImage>();
  diskFull = false;

  /** A photo has the sensor's size. Only its image is turned to match the upright phone. */
  photo(sensor: Size) {
    return this.hold({
      ...sensor,
      toImageAsync: async () => this.image({ width: sensor.height, height: sensor.width }),
    });
  }

  hold<T extends object>(object: T) {
    this.undisposed.add(object);
    return { ...object, dispose: () => void this.undisposed.delete(object) };
  }

  image(size: Size): Partial<Image> {
    return this.hold({
      ...size,
      resizeAsync: async (width: number, height: number) => this.image({ width, height }) as Image,
      rotateAsync: async (degrees: number) =>
        this.image(degrees % 180 ? { width: size.height, height: size.width } : size) as Image,
      saveToTemporaryFileAsync: async (format: ImageFormat, quality?: number) => {
        if (this.diskFull) throw new Error('No space left on device');
        const path = `/cache/nitro_image_${this.files.size}.${format}`;
        this.files.set(path, { ...size, format, quality });
        return path;
      },
    });
  }
}
