import { buildMediaPath, type ProjectDetail } from '@tiebeam/contracts';
import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useProjectTileWidth } from '../../hooks/useProjectTileWidth';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useStyles } from '../../hooks/useStyles';
import { defineStyles, palette, radius, spacing } from '../../theme';
import { AppText } from '../AppText';
import { MediaImage } from '../MediaImage';
import { PressableArea } from '../PressableArea';

type Props = Pick<ProjectDetail, 'photoKeys'>;

export function ProjectGallery({ photoKeys }: Props): ReactElement {
  const styles = useStyles(buildStyles);
  const navigation = useStackNavigation();
  const { width } = useWindowDimensions();
  const tileWidth = useProjectTileWidth();
  const [visibleIndex, setVisibleIndex] = useState(0);

  return (
    <View>
      <FlatList
        data={photoKeys}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        initialNumToRender={2}
        windowSize={3}
        onScroll={({ nativeEvent }) => setVisibleIndex(Math.round(nativeEvent.contentOffset.x / width))}
        renderItem={({ item, index }) => (
          <PressableArea
            aria-label={`Open photo ${index + 1} of ${photoKeys.length}`}
            onPress={() => navigation.navigate('PhotoViewer', { photoKeys, initialIndex: index })}
          >
            {/* The grid's copy of the cover is usually cached, and a small copy arrives first on a weak signal. */}
            <MediaImage path={buildMediaPath(item)} displayWidth={tileWidth} style={[styles.photo, { width }]} />
            <MediaImage path={buildMediaPath(item)} displayWidth={width} style={StyleSheet.absoluteFill} />
          </PressableArea>
        )}
      />
      {photoKeys.length > 1 && (
        <View aria-hidden style={styles.counter}>
          <AppText size="caption" weight="medium" color="onPrimary">
            {visibleIndex + 1} / {photoKeys.length}
          </AppText>
        </View>
      )}
    </View>
  );
}

const buildStyles = defineStyles(({ colors }) => ({
  photo: { aspectRatio: 4 / 3, backgroundColor: colors.mutedSurface },
  counter: {
    position: 'absolute',
    right: spacing.md,
    bottom: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: palette.scrim,
  },
}));
