import type { ReactElement } from 'react';
import { useRemoteFile } from '../../hooks/useRemoteFile';
import { ActionItem } from '../ActionItem';

export function ExportDataItem(): ReactElement {
  const { shareFile, progress } = useRemoteFile({
    path: '/me/export',
    fileName: 'tiebeam-export.zip',
    isMutable: true,
  });
  const isDownloading = progress !== null;

  return (
    <ActionItem
      icon="download-outline"
      label="Export my data"
      detail={isDownloading ? 'Downloading. Keep Tiebeam open.' : 'A zip of your work, messages and photos'}
      isBusy={isDownloading}
      onPress={shareFile}
    />
  );
}
