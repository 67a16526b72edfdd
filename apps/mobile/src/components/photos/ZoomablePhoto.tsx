import { buildMediaPath } from '@tiebeam/contracts';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { fitContainer } from 'react-native-zoom-toolkit';
import { MediaImage } from '../MediaImage';

type Props = { photoKey: string; label: string };

/** Sizes itself to the photo, because the gallery takes its pan limits from its child's size. */
export function ZoomablePhoto({ photoKey, label }: Props): ReactElement {
  const { width, height } = useWindowDimensions();
  const [aspectRatio, setAspectRatio] = useState(width / height);

  function updateAspectRatio({ source }: { source: { width: number; height: number } }): void {
    setAspectRatio(source.width / source.height);
  }

  const imageProps = {
    path: buildMediaPath(photoKey),
    contentFit: 'contain',
    onLoad: updateAspectRatio,
    style: StyleSheet.absoluteFill,
  } as const;
  return (
    <View accessible role="img" aria-label={label} style={fitContainer(aspectRatio, { width, height })}>
      {/* The screen-wide copy is usually cached, so it shows offline and while the full size loads. */}
      <MediaImage {...imageProps} displayWidth={width} />
      <MediaImage {...imageProps} allowDownscaling={false} />
    </View>
  );
}
