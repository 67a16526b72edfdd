import type { Photo } from '@tiebeam/contracts';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { palette, spacing } from '../../theme';
import { AppText } from '../AppText';
import { PostPhoto } from './PostPhoto';

const MIN_ASPECT_RATIO = 3 / 4;
const MAX_ASPECT_RATIO = 3;
const GRID_ASPECT_RATIO = 3 / 2;
const GRID_GAP = spacing.xs;
const MAX_GRID_PHOTO_COUNT = 3;

type Props = { photos: Photo[] };

function useContentWidth(): number {
  return useWindowDimensions().width - 2 * spacing.lg;
}

function clampAspectRatio({ width, height }: Photo): number {
  return Math.min(Math.max(width / height, MIN_ASPECT_RATIO), MAX_ASPECT_RATIO);
}

/** Every photo at full width. */
export function PostPhotoColumn({ photos }: Props): ReactElement[] {
  const width = useContentWidth();
  return photos.map((photo, index) => (
    <PostPhoto key={index} photo={photo} photos={photos} width={width} height={width / clampAspectRatio(photo)} />
  ));
}

/** The first photo beside the next one or two, with a count of the rest. */
export function PostPhotoGrid({ photos }: Props): ReactElement {
  const width = useContentWidth();
  const [firstPhoto, ...sidePhotos] = photos.slice(0, MAX_GRID_PHOTO_COUNT);
  if (!firstPhoto || sidePhotos.length === 0) return <PostPhotoColumn photos={photos} />;

  const height = width / GRID_ASPECT_RATIO;
  const sideWidth = (width - GRID_GAP) / (sidePhotos.length + 1);
  const sideHeight = (height + GRID_GAP) / sidePhotos.length - GRID_GAP;
  const hiddenCount = photos.length - MAX_GRID_PHOTO_COUNT;

  return (
    <View style={styles.grid}>
      <PostPhoto photo={firstPhoto} photos={photos} width={width - GRID_GAP - sideWidth} height={height} />
      <View style={styles.sideColumn}>
        {sidePhotos.map((photo, index) => (
          <PostPhoto key={index} photo={photo} photos={photos} width={sideWidth} height={sideHeight}>
            {hiddenCount > 0 && photo === sidePhotos.at(-1) && (
              <View style={styles.overlay}>
                <AppText size="title" weight="semibold" color="onPrimary">
                  +{hiddenCount}
                </AppText>
              </View>
            )}
          </PostPhoto>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', gap: GRID_GAP },
  sideColumn: { gap: GRID_GAP },
  overlay: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: palette.scrim },
});
