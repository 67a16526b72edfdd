import { buildMediaPath, type Photo } from '@tiebeam/contracts';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useStyles } from '../../hooks/useStyles';
import { defineStyles, radius } from '../../theme';
import { MediaImage } from '../MediaImage';
import { PressableArea } from '../PressableArea';

type Props = {
  photo: Photo;
  /** All photos of the post, `photo` included. */
  photos: Photo[];
  width: number;
  height: number;
  /** Drawn over the photo. */
  children?: ReactNode;
};

/** A photo cropped to a fixed box, so the list does not move when it loads. It opens the viewer. */
export function PostPhoto({ photo, photos, width, height, children }: Props): ReactElement {
  const styles = useStyles(buildStyles);
  const navigation = useStackNavigation();
  const index = photos.indexOf(photo);
  const uncroppedWidth = Math.max(width, (height * photo.width) / photo.height);

  function openViewer(): void {
    navigation.navigate('PhotoViewer', { photoKeys: photos.map(({ key }) => key), initialIndex: index });
  }

  return (
    <PressableArea
      aria-label={`Open photo ${index + 1} of ${photos.length}`}
      onPress={openViewer}
      style={[styles.box, { width, height }]}
    >
      <MediaImage path={buildMediaPath(photo.key)} displayWidth={uncroppedWidth} style={StyleSheet.absoluteFill} />
      {children}
    </PressableArea>
  );
}

const buildStyles = defineStyles(({ colors }) => ({
  box: { borderRadius: radius.md, backgroundColor: colors.mutedSurface, overflow: 'hidden' },
}));
