import type { ImagePickerAsset } from 'expo-image-picker';
import { useEffect, useEffectEvent, useState } from 'react';
import { recoverPickedMedia, type MediaSource } from '../lib/mediaPicker';
import { useOverlay } from '../state/OverlayContext';
import { useSession } from '../state/SessionContext';

const DESTINATION_DRAFT_NAME = 'pickerDestination';

type MediaPicker = {
  startPick(source: MediaSource, pickAssets: (source: MediaSource) => Promise<ImagePickerAsset[]>): void;
  isImporting: boolean;
};

/** `destination` identifies the form or chat, so that a pick that Android interrupted returns to it. */
export function useMediaPicker(
  destination: string,
  importAssets: (assets: ImagePickerAsset[]) => Promise<void>,
): MediaPicker {
  const { drafts } = useSession();
  const { showToast } = useOverlay();
  const [isImporting, setIsImporting] = useState(false);

  async function finishPick(assets: ImagePickerAsset[]): Promise<void> {
    await drafts.deleteDraft(DESTINATION_DRAFT_NAME);
    setIsImporting(true);
    await importAssets(assets).finally(() => setIsImporting(false));
  }

  const recoverInterruptedPick = useEffectEvent(() => {
    if (drafts.readDraft(DESTINATION_DRAFT_NAME) === destination) void recoverPickedMedia().then(finishPick);
  });
  useEffect(() => recoverInterruptedPick(), []);

  return {
    isImporting,
    startPick(source, pickAssets) {
      drafts
        .writeDraft(DESTINATION_DRAFT_NAME, destination)
        .then(() => pickAssets(source))
        .then(finishPick)
        .catch(() => showToast(`The ${source} could not be opened.`));
    },
  };
}
