import { PHOTO_WIDTHS } from '@tiebeam/contracts';
import { PixelRatio } from 'react-native';

/** Returns the path of the smallest stored copy that is sharp at `displayWidth` dp. It is also the copy's cache key. */
export function buildPhotoVariantPath(path: string, displayWidth = Infinity): string {
  const variantWidth = PHOTO_WIDTHS.find((width) => width >= displayWidth * PixelRatio.get());
  return variantWidth ? `${path}?width=${variantWidth}` : path;
}
