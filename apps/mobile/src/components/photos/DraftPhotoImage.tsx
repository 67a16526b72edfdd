import { buildMediaPath } from '@tiebeam/contracts';
import { Image, type ImageProps } from 'expo-image';
import type { ReactElement } from 'react';
import { useAdapters } from '../../state/AdaptersContext';
import type { DraftPhoto } from '../../types/photos';
import { MediaImage } from '../MediaImage';

type Props = Pick<ImageProps, 'contentFit'> & { photo: DraftPhoto; size: number };

export function DraftPhotoImage({ photo, size, contentFit }: Props): ReactElement {
  const { fileStorage } = useAdapters();
  const imageProps = { contentFit, style: { width: size, height: size } };

  if ('key' in photo) return <MediaImage {...imageProps} path={buildMediaPath(photo.key)} displayWidth={size} />;
  return <Image {...imageProps} source={fileStorage.getFileUri(photo.storedName)} />;
}
