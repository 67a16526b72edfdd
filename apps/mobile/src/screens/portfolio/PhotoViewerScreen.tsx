import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { ZoomablePhoto } from '../../components/photos/ZoomablePhoto';
import { palette, radius, spacing } from '../../theme';
import type { ScreenProps } from '../../types/navigation';

function renderPhoto(photoKey: string, index: number): ReactElement {
  return <ZoomablePhoto photoKey={photoKey} label={`Photo ${index + 1}`} />;
}

export function PhotoViewerScreen({ navigation, route }: ScreenProps<'PhotoViewer'>): ReactElement {
  const { photoKeys, initialIndex } = route.params;
  const insets = useSafeAreaInsets();
  const galleryRef = useRef<GalleryRefType>(null);
  const [index, setIndex] = useState(initialIndex);

  function showPhoto(nextIndex: number): void {
    setIndex(nextIndex);
    galleryRef.current?.setIndex(nextIndex);
  }

  return (
    <View style={styles.screen}>
      <Gallery
        ref={galleryRef}
        data={photoKeys}
        initialIndex={initialIndex}
        renderItem={renderPhoto}
        onIndexChange={setIndex}
      />
      <View style={[styles.controls, { top: insets.top + spacing.sm, left: spacing.sm }]}>
        <IconButton icon="close" label="Close" onPress={navigation.goBack} />
      </View>
      {photoKeys.length > 1 && (
        <View style={[styles.controls, { bottom: insets.bottom + spacing.lg }]}>
          <IconButton
            icon="chevron-back"
            label="Previous photo"
            isDisabled={index === 0}
            onPress={() => showPhoto(index - 1)}
          />
          <AppText size="small" weight="medium" color="onHeader">
            {index + 1} of {photoKeys.length}
          </AppText>
          <IconButton
            icon="chevron-forward"
            label="Next photo"
            isDisabled={index === photoKeys.length - 1}
            onPress={() => showPhoto(index + 1)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: palette.black },
  controls: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    borderRadius: radius.pill,
    backgroundColor: palette.scrim,
  },
});
