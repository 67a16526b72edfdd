import type { ReactElement } from 'react';
import { View } from 'react-native';
import { usePhotoPicker } from '../../hooks/usePhotoPicker';
import { useStyles } from '../../hooks/useStyles';
import { useOverlay, type MenuItem } from '../../state/OverlayContext';
import { useSession } from '../../state/SessionContext';
import { defineStyles, radius, spacing } from '../../theme';
import type { DraftPhoto } from '../../types/photos';
import { AppIcon } from '../AppIcon';
import { AppText } from '../AppText';
import { PressableArea } from '../PressableArea';
import { Spinner } from '../Spinner';
import { DraftPhotoImage } from './DraftPhotoImage';

const PREVIEW_SIZE = 72;

type Props = {
  /** A photo is cropped to a circle; a logo keeps its shape and transparency. */
  kind: 'photo' | 'logo';
  /** Identifies the form to `usePhotoPicker`. */
  destination: string;
  /** Holds the photo, or is empty. */
  photos: DraftPhoto[];
  onChange(photos: DraftPhoto[]): void;
};

export function SinglePhotoField({ kind, destination, photos, onChange }: Props): ReactElement {
  const styles = useStyles(buildStyles);
  const { photoUploader } = useSession();
  const { showMenu } = useOverlay();
  const [photo] = photos;
  const label = `${photo ? 'Change' : 'Add'} ${kind}`;

  function replacePhotos(nextPhotos: DraftPhoto[]): void {
    onChange(nextPhotos);
    photoUploader.discardPhotos(photos);
    nextPhotos.forEach(photoUploader.startUpload);
  }

  const picker = usePhotoPicker({
    destination,
    maxCount: 1,
    keepsTransparency: kind === 'logo',
    onPick: (pickedPhoto) => replacePhotos([pickedPhoto]),
  });

  function openMenu(): void {
    const removeItem: MenuItem = {
      label: `Remove ${kind}`,
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () => replacePhotos([]),
    };
    showMenu({ items: photo ? [...picker.menuItems, removeItem] : picker.menuItems });
  }

  return (
    <PressableArea aria-label={label} disabled={picker.isImporting} onPress={openMenu} style={styles.row}>
      <View style={[styles.preview, kind === 'photo' && styles.circle]}>
        {photo ? (
          <DraftPhotoImage photo={photo} size={PREVIEW_SIZE} contentFit={kind === 'logo' ? 'contain' : 'cover'} />
        ) : (
          <AppIcon name="camera-outline" size={26} color="link" />
        )}
      </View>
      <AppText weight="semibold" color="link">
        {label}
      </AppText>
      {picker.isImporting && <Spinner />}
    </PressableArea>
  );
}

const buildStyles = defineStyles(({ colors }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.lg },
  preview: {
    width: PREVIEW_SIZE,
    height: PREVIEW_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
    backgroundColor: colors.mutedSurface,
    overflow: 'hidden',
  },
  circle: { borderRadius: radius.pill },
}));
