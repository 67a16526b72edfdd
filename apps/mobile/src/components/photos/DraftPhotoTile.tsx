import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useUploadState } from '../../hooks/useUploadState';
import { useOverlay, type MenuItem } from '../../state/OverlayContext';
import { useSession } from '../../state/SessionContext';
import { palette, radius, spacing } from '../../theme';
import type { DraftPhoto } from '../../types/photos';
import { AppIcon } from '../AppIcon';
import { AppText } from '../AppText';
import { PressableArea } from '../PressableArea';
import { ProgressBar } from '../ProgressBar';
import { DraftPhotoImage } from './DraftPhotoImage';

type Props = { photo: DraftPhoto; label: string; size: number; isCover: boolean; menuItems: MenuItem[] };

/** Uploads its photo while the user fills in the rest of the form. */
export function DraftPhotoTile({ photo, label, size, isCover, menuItems }: Props): ReactElement {
  const { photoUploader } = useSession();
  const { showMenu } = useOverlay();
  const isOnline = useIsOnline();
  const uploadState = useUploadState(photo);
  const hasFailed = uploadState?.status === 'failed';

  useEffect(() => {
    if (isOnline) photoUploader.startUpload(photo);
  }, [isOnline, photoUploader, photo]);

  function openMenu(): void {
    const retryItem: MenuItem = {
      label: 'Retry upload',
      icon: 'refresh',
      onPress: () => photoUploader.startUpload(photo),
    };
    showMenu({ title: label, items: hasFailed ? [retryItem, ...menuItems] : menuItems });
  }

  return (
    <PressableArea aria-label={hasFailed ? `${label}, upload failed` : label} onPress={openMenu} style={styles.tile}>
      <DraftPhotoImage photo={photo} size={size} />
      {isCover && !uploadState && (
        <View style={styles.badge}>
          <AppText size="caption" color="onPrimary" allowFontScaling={false}>
            Cover
          </AppText>
        </View>
      )}
      {uploadState?.status === 'uploading' && (
        <View style={styles.overlay}>
          <ProgressBar label={`Uploading ${label}`} progress={uploadState.progress} />
        </View>
      )}
      {hasFailed && (
        <View style={styles.overlay}>
          <AppIcon name="refresh" color="onPrimary" />
          <AppText size="caption" color="onPrimary" allowFontScaling={false}>
            Retry
          </AppText>
        </View>
      )}
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  tile: { borderRadius: radius.md, overflow: 'hidden' },
  badge: {
    position: 'absolute',
    left: spacing.xs,
    bottom: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.sm,
    backgroundColor: palette.scrim,
  },
  overlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.sm,
    backgroundColor: palette.scrim,
  },
});
