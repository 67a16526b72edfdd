import { buildMediaPath, joinDetails, type FileRevision } from '@tiebeam/contracts';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useRemoteFile } from '../../hooks/useRemoteFile';
import { useStyles } from '../../hooks/useStyles';
import { confirmDestructiveAction } from '../../lib/dialogs';
import { formatFileSize, formatRelativeTime } from '../../lib/formatting';
import { defineStyles, radius, spacing } from '../../theme';
import { AppIcon } from '../AppIcon';
import { AppText } from '../AppText';
import { PressableArea } from '../PressableArea';
import { ProgressBar } from '../ProgressBar';
import { cardStyles } from './cardStyles';

type Props = { file: FileRevision; newestRevision: number; renderActions?(shareFile: () => void): ReactNode };

export function RevisionRow({ file, newestRevision, renderActions }: Props): ReactElement {
  const { name, revision, isSuperseded } = file;
  const styles = useStyles(buildStyles);
  const { openFile, shareFile, progress, isAvailableOffline } = useRemoteFile({
    path: buildMediaPath(file.storageKey),
    fileName: name,
  });
  const details = joinDetails([`Rev ${revision}`, formatFileSize(file.sizeBytes), formatRelativeTime(file.createdAt)]);
  const origin = joinDetails([isAvailableOffline ? 'On this phone' : null, file.uploaderName ?? 'Deleted user']);

  function confirmOpening(): void {
    confirmDestructiveAction({
      title: 'This revision is superseded',
      message: `This is revision ${revision}. The newest is revision ${newestRevision}. Do not build from this one.`,
      confirmLabel: 'Open anyway',
      onConfirm: openFile,
    });
  }

  return (
    <View style={cardStyles.actionRow}>
      <PressableArea
        aria-label={isSuperseded ? `${name}, superseded revision ${revision}` : name}
        accessibilityHint={`${details}, ${origin}`}
        onPress={isSuperseded ? confirmOpening : openFile}
        style={[cardStyles.fill, cardStyles.row, cardStyles.content]}
      >
        <View style={styles.iconTile}>
          <AppIcon
            name={isSuperseded ? 'warning-outline' : 'document-text-outline'}
            color={isSuperseded ? 'error' : 'link'}
          />
        </View>
        <View style={cardStyles.fill}>
          {isSuperseded && (
            <AppText size="caption" weight="bold" color="error">
              Superseded
            </AppText>
          )}
          <AppText weight={isSuperseded ? 'regular' : 'semibold'} numberOfLines={3}>
            {name}
          </AppText>
          <AppText size="small" color="secondaryText">
            {details}
          </AppText>
          <AppText size="small" color="secondaryText" numberOfLines={1}>
            {origin}
          </AppText>
          {progress !== null && <ProgressBar label={`Downloading ${name}`} progress={progress} />}
        </View>
      </PressableArea>
      {renderActions?.(shareFile)}
    </View>
  );
}

const buildStyles = defineStyles(({ colors }) => ({
  iconTile: { padding: spacing.md, borderRadius: radius.md, backgroundColor: colors.mutedSurface },
}));
