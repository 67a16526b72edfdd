import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useChapterUploader, useChapterUploads } from '../../hooks/useChapterFiles';
import { useStyles } from '../../hooks/useStyles';
import { defineStyles, spacing } from '../../theme';
import { AppText } from '../AppText';
import { FieldError } from '../FieldError';
import { IconButton } from '../IconButton';
import { ProgressBar } from '../ProgressBar';

type Props = { chapterId: string };

/** Stays above the scrolling files, so the progress of a revision shows wherever in the list it was started. */
export function UploadList({ chapterId }: Props): ReactElement | null {
  const styles = useStyles(buildStyles);
  const uploader = useChapterUploader();
  const uploads = useChapterUploads(chapterId);

  if (uploads.length === 0) return null;
  return (
    <ScrollView style={styles.list}>
      {uploads.map((upload) => (
        <View key={upload.clientId} style={styles.row}>
          <View style={styles.status}>
            <AppText size="small" weight="semibold" numberOfLines={1} ellipsizeMode="middle">
              {upload.name}
            </AppText>
            {upload.failure ? (
              <FieldError message={upload.failure.message} />
            ) : (
              <ProgressBar label={`Uploading ${upload.name}`} progress={upload.progress} />
            )}
          </View>
          {upload.failure?.isRetryable && (
            <IconButton
              icon="refresh"
              label={`Retry upload of ${upload.name}`}
              color="link"
              onPress={() => uploader.retryUpload(upload)}
            />
          )}
          <IconButton
            icon="close"
            label={`Cancel upload of ${upload.name}`}
            color="secondaryText"
            onPress={() => uploader.cancelUpload(upload)}
          />
        </View>
      ))}
    </ScrollView>
  );
}

const buildStyles = defineStyles(({ colors }) => ({
  list: {
    flexGrow: 0,
    maxHeight: '40%',
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
  },
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  status: { flex: 1, gap: spacing.xs, paddingVertical: spacing.md, paddingLeft: spacing.lg },
}));
