import type { ImagePickerAsset } from 'expo-image-picker';
import { pickPhotos, type MediaSource } from '../lib/mediaPicker';
import { compressPhoto } from '../lib/photoCompression';
import { useAdapters } from '../state/AdaptersContext';
import { useOverlay, type MenuItem } from '../state/OverlayContext';
import { useSession } from '../state/SessionContext';
import { useMediaPicker } from './useMediaPicker';

export type PhotoPicker = { menuItems: MenuItem[]; isImporting: boolean };

type Options = {
  /** Identifies the form, so that a pick that Android interrupted returns to it. */
  destination: string;
  maxCount: number;
  keepsTransparency?: boolean;
  /** Called for each photo, in the order of selection, once it is compressed and in the document directory. */
  onPick(photo: { storedName: string }): void;
};

export function usePhotoPicker({ destination, maxCount, keepsTransparency, onPick }: Options): PhotoPicker {
  const { fileStorage } = useAdapters();
  const { userId } = useSession();
  const { showToast } = useOverlay();

  async function importAssets(assets: ImagePickerAsset[]): Promise<void> {
    if (assets.length > maxCount) showToast(`There is room for ${maxCount} of the ${assets.length} photos.`);
    for (const { uri } of assets.slice(0, maxCount)) {
      try {
        onPick({ storedName: await fileStorage.importFile(userId, await compressPhoto(uri, keepsTransparency)) });
      } catch {
        showToast('A photo could not be read. Try another one.');
      }
    }
  }

  const { startPick, isImporting } = useMediaPicker(destination, importAssets);

  function startPhotoPick(source: MediaSource): void {
    startPick(source, () => pickPhotos(source, maxCount));
  }

  return {
    isImporting,
    menuItems: [
      { label: 'Take photo', icon: 'camera-outline', onPress: () => startPhotoPick('camera') },
      { label: 'Choose from library', icon: 'images-outline', onPress: () => startPhotoPick('library') },
    ],
  };
}
