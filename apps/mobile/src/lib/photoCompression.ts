import { LIMITS } from '@tiebeam/contracts';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

const JPEG_QUALITY = 0.85;

/**
 * Re-encodes a picked image within the size limit and returns the URI of the copy. Small images are
 * re-encoded too, which converts HEIC and drops GPS tags. Call it serially: it decodes the image in full.
 */
export async function compressPhoto(uri: string, keepsTransparency = false): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  // The first render gives the upright dimensions.
  let image = await context.renderAsync();
  try {
    if (Math.max(image.width, image.height) > LIMITS.photoSidePixels) {
      context.resize(
        image.width > image.height ? { width: LIMITS.photoSidePixels } : { height: LIMITS.photoSidePixels },
      );
      const resizedImage = await context.renderAsync();
      image.release();
      image = resizedImage;
    }
    const result = await image.saveAsync({
      format: keepsTransparency ? SaveFormat.PNG : SaveFormat.JPEG,
      compress: JPEG_QUALITY,
    });
    return result.uri;
  } finally {
    image.release();
    context.release();
  }
}
