import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import * as Sharing from 'expo-sharing';
import type { RefObject } from 'react';
import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { explainDeniedPermission } from '../lib/dialogs';
import { useAdapters } from '../state/AdaptersContext';
import { useOverlay } from '../state/OverlayContext';

type ViewRef = RefObject<View | null>;

async function captureImage(viewRef: ViewRef): Promise<string> {
  const location = await captureRef(viewRef, { format: 'png' });
  // iOS returns a path, and Android a URI.
  return location.startsWith('/') ? `file://${location}` : location;
}

export function useShareViewImage(viewRef: ViewRef): UseMutationResult<void, Error, void> {
  const { showError } = useOverlay();
  return useMutation({
    mutationFn: async () => Sharing.shareAsync(await captureImage(viewRef), { mimeType: 'image/png' }),
    onError: showError,
  });
}

export function useSaveViewImage(viewRef: ViewRef): UseMutationResult<void, Error, void> {
  const { photoLibrary } = useAdapters();
  const { showToast, showError } = useOverlay();
  return useMutation({
    async mutationFn() {
      const result = await photoLibrary.saveImage(await captureImage(viewRef));
      if (result === 'saved') showToast('Saved to your photos');
      else
        explainDeniedPermission('Photo access is off', 'To save this image, allow Tiebeam to add photos in Settings.');
    },
    onError: showError,
  });
}
