import { Image, type ImageProps } from 'expo-image';
import { useMemo, type ReactElement } from 'react';
import { buildPhotoVariantPath } from '../lib/photoVariants';
import { useAdapters } from '../state/AdaptersContext';
import { useSession } from '../state/SessionContext';

type Props = Omit<ImageProps, 'source'> & {
  /** An `avatarUrl`, or the result of `buildMediaPath`. */
  path: string;
  /** The width on screen, in dp. Without it, the photo loads at full size. */
  displayWidth?: number;
};

/** Loads the smallest stored copy of a photo that is sharp at `displayWidth`. */
export function MediaImage({ path, displayWidth, ...imageProps }: Props): ReactElement {
  const { serverUrl } = useAdapters();
  const { authHeaders } = useSession();
  const variantPath = buildPhotoVariantPath(path, displayWidth);
  const source = useMemo(
    () => ({ uri: serverUrl + variantPath, headers: authHeaders, cacheKey: variantPath }),
    [serverUrl, variantPath, authHeaders],
  );

  return <Image cachePolicy="memory-disk" {...imageProps} source={source} recyclingKey={variantPath} />;
}
