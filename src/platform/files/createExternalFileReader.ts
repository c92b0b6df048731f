import { File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { ExternalFileReader, JpegOptions } from '../../core/files/FilePlatform';

/** Reads a file that a native module wrote to the cache, and deletes it. */
export async function takeTemporaryFile(uri: string): Promise<Uint8Array> {
  const file = new File(uri);
  try {
    return await file.bytes();
  } finally {
    file.delete();
  }
}

/** Decoding applies the EXIF orientation, so the first rendering has the upright size. */
async function readAsJpeg(
  uri: string,
  { maxDimension, quality }: JpegOptions,
): Promise<Uint8Array> {
  const context = ImageManipulator.manipulate(uri);
  const images = [];
  try {
    let image = await context.renderAsync();
    images.push(image);
    if (Math.max(image.width, image.height) > maxDimension) {
      context.resize(
        image.width > image.height ? { width: maxDimension } : { height: maxDimension },
      );
      image = await context.renderAsync();
      images.push(image);
    }
    const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: quality });
    return await takeTemporaryFile(result.uri);
  } finally {
    // A decoded photo takes tens of megabytes that the garbage collector does not see.
    for (const nativeObject of [...images, context]) nativeObject.release();
  }
}

export function createExternalFileReader(): ExternalFileReader {
  return {
    getSizeBytes: async (uri) => new File(uri).size,
    readBytes: async (uri) => new File(uri).bytes(),
    readAsJpeg,
    async deleteCachedCopy(uri) {
      const file = new File(uri);
      if (file.uri.startsWith(Paths.cache.uri) && file.exists) file.delete();
    },
  };
}
