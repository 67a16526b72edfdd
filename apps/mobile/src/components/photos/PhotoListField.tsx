import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { PhotoPicker } from '../../hooks/usePhotoPicker';
import { useStyles } from '../../hooks/useStyles';
import { moveItem } from '../../lib/arrays';
import { getPhotoId } from '../../lib/photoUploader';
import { useOverlay, type MenuItem } from '../../state/OverlayContext';
import { useSession } from '../../state/SessionContext';
import { defineStyles, radius, spacing } from '../../theme';
import type { DraftPhoto } from '../../types/photos';
import { AppIcon } from '../AppIcon';
import { FieldError } from '../FieldError';
import { FieldLabel } from '../FieldLabel';
import { PressableArea } from '../PressableArea';
import { Spinner } from '../Spinner';
import { DraftPhotoTile } from './DraftPhotoTile';

const COLUMN_COUNT = 4;

type Props = {
  photos: DraftPhoto[];
  maxCount: number;
  picker: PhotoPicker;
  /** Marks the first photo as the cover. */
  hasCover?: boolean;
  error?: string;
  onChange(photos: DraftPhoto[]): void;
};

export function PhotoListField({ photos, maxCount, picker, hasCover = false, error, onChange }: Props): ReactElement {
  const styles = useStyles(buildStyles);
  const { photoUploader } = useSession();
  const { showMenu } = useOverlay();
  const rowWidth = useWindowDimensions().width - 2 * spacing.lg;
  const tileSize = Math.floor((rowWidth - (COLUMN_COUNT - 1) * spacing.sm) / COLUMN_COUNT);

  function removePhoto(removedPhoto: DraftPhoto): void {
    onChange(photos.filter((photo) => photo !== removedPhoto));
    photoUploader.discardPhotos([removedPhoto]);
  }

  function buildMenuItems(photo: DraftPhoto, index: number): MenuItem[] {
    const items: MenuItem[] = [];
    if (hasCover && index > 0)
      items.push({ label: 'Make cover', icon: 'star-outline', onPress: () => onChange(moveItem(photos, index, 0)) });
    if (index > 0)
      items.push({
        label: 'Move earlier',
        icon: 'arrow-back',
        onPress: () => onChange(moveItem(photos, index, index - 1)),
      });
    if (index < photos.length - 1)
      items.push({
        label: 'Move later',
        icon: 'arrow-forward',
        onPress: () => onChange(moveItem(photos, index, index + 1)),
      });
    items.push({
      label: 'Remove photo',
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () => removePhoto(photo),
    });
    return items;
  }

  return (
    <View style={styles.field}>
      <FieldLabel>
        Photos · {photos.length} of {maxCount}
      </FieldLabel>
      {/* A menu opened during an import would act on an outdated list. */}
      <View style={[styles.grid, picker.isImporting && styles.locked]}>
        {photos.map((photo, index) => (
          <DraftPhotoTile
            key={getPhotoId(photo)}
            photo={photo}
            label={`Photo ${index + 1}`}
            size={tileSize}
            isCover={hasCover && index === 0}
            menuItems={buildMenuItems(photo, index)}
          />
        ))}
        {photos.length < maxCount && (
          <PressableArea
            aria-label="Add photos"
            disabled={picker.isImporting}
            onPress={() => showMenu({ items: picker.menuItems })}
            style={[styles.addTile, { width: tileSize, height: tileSize }]}
          >
            {picker.isImporting ? <Spinner /> : <AppIcon name="camera-outline" size={26} color="link" />}
          </PressableArea>
        )}
      </View>
      <FieldError message={error} />
    </View>
  );
}

const buildStyles = defineStyles(({ colors }) => ({
  field: { gap: spacing.xs },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  locked: { pointerEvents: 'none' },
  addTile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.link,
    borderRadius: radius.md,
  },
}));
