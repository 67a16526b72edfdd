import { useMutation } from '@tanstack/react-query';
import * as Sharing from 'expo-sharing';
import { useState } from 'react';
import { buildDownloadName } from '../lib/downloadNames';
import { useAdapters } from '../state/AdaptersContext';
import { useOverlay } from '../state/OverlayContext';
import { useSession } from '../state/SessionContext';

type Options = {
  /** The file's path on the server. */
  path: string;
  fileName: string;
  /** True for content that changes under one path, which is then downloaded on every opening. */
  isMutable?: boolean;
};

type FileAction = 'open' | 'share';

type RemoteFile = {
  /** Downloads the file unless it is on the phone, then opens it. */
  openFile(): void;
  /** Downloads the file unless it is on the phone, then shows the share sheet. */
  shareFile(): void;
  /** The downloaded fraction, or null while the file is not being opened. */
  progress: number | null;
  isAvailableOffline: boolean;
};

export function useRemoteFile({ path, fileName, isMutable = false }: Options): RemoteFile {
  const { fileStorage } = useAdapters();
  const { userId, transfers, closeSignal } = useSession();
  const { showError } = useOverlay();
  const [progress, setProgress] = useState(0);
  const storedName = buildDownloadName(userId, path, fileName);
  const isAvailableOffline = !isMutable && fileStorage.hasFile(storedName);

  const opening = useMutation({
    async mutationFn(request: { path: string; action: FileAction }) {
      setProgress(isAvailableOffline ? 1 : 0);
      if (!isAvailableOffline)
        await transfers.downloadFile(request.path, storedName, { onProgress: setProgress, signal: closeSignal });
      if (request.action === 'open') await fileStorage.openFile(storedName);
      else await Sharing.shareAsync(fileStorage.getFileUri(storedName));
    },
    onError: showError,
  });
  // A recycled list row can show another file while the download continues.
  const isOpening = opening.isPending && opening.variables.path === path;

  function startAction(action: FileAction): void {
    if (!isOpening) opening.mutate({ path, action });
  }

  return {
    openFile: () => startAction('open'),
    shareFile: () => startAction('share'),
    progress: isOpening ? progress : null,
    isAvailableOffline,
  };
}
