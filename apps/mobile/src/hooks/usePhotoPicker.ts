import type { ImagePickerAsset } from 'expo-image-picker';
import { useEffect, useEffectEvent, useState } from 'react';
import { pickPhotos, recoverPickedMedia, type MediaSource } from '../lib/mediaPicker';
import { compressPhoto } from '../lib/photoCompression';
import { useAdapters } from '../state/AdaptersContext';
import { useOverlay, type MenuItem } from '../state/OverlayContext';
import { useSession } from '../state/SessionContext';

const DESTINATION_DRAFT_NAME = 'pickerDestination';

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
  const { userId, drafts } = useSession();
  const { showToast } = useOverlay();
  const [isImporting, setIsImporting] = useState(false);

  async function importAssets(assets: ImagePickerAsset[]): Promise<void> {
    await drafts.deleteDraft(DESTINATION_DRAFT_NAME);
    setIsImporting(true);
    if (assets.length > maxCount) showToast(`There is room for ${maxCount} of the ${assets.length} photos.`);
    for (const { uri } of assets.slice(0, maxCount)) {
      try {
        onPick({ storedName: await fileStorage.importFile(userId, await compressPhoto(uri, keepsTransparency)) });
      } catch {
        showToast('A photo could not be read. Try another one.');
      }
    }
    setIsImporting(false);
  }

  function startPick(source: MediaSource): void {
    drafts
      .writeDraft(DESTINATION_DRAFT_NAME, destination)
      .then(() => pickPhotos(source, maxCount))
      .then(importAssets)
      .catch(() => showToast(`The ${source} could not be opened.`));
  }

  const recoverInterruptedPick = useEffectEvent(() => {
    if (drafts.readDraft(DESTINATION_DRAFT_NAME) === destination) void recoverPickedMedia().then(importAssets);
  });
  useEffect(() => recoverInterruptedPick(), []);

  return {
    isImporting,
    menuItems: [
      { label: 'Take photo', icon: 'camera-outline', onPress: () => startPick('camera') },
      { label: 'Choose from library', icon: 'images-outline', onPress: () => startPick('library') },
    ],
  };
}
