import { buildMediaPath, joinDetails, type Media } from '@tiebeam/contracts';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStyles } from '../../hooks/useStyles';
import { BUBBLE_CONTENT_WIDTH } from '../../lib/chat/bubbleLayout';
import { formatVideoDuration } from '../../lib/chat/chatFormatting';
import { formatFileSize } from '../../lib/formatting';
import { useAdapters } from '../../state/AdaptersContext';
import { defineStyles, palette, radius, spacing } from '../../theme';
import type { OutboxAttachment } from '../../types/outbox';
import { AppIcon } from '../AppIcon';
import { AppText } from '../AppText';
import { GridPattern } from '../GridPattern';
import { MediaImage } from '../MediaImage';

const MIN_ASPECT_RATIO = 3 / 4;
const MAX_ASPECT_RATIO = 2;

type Props = { attachment: Media | OutboxAttachment };

function computeAspectRatio({ width, height }: Props['attachment']): number {
  return width && height ? Math.min(Math.max(width / height, MIN_ASPECT_RATIO), MAX_ASPECT_RATIO) : 1;
}

/** A photo, video or document, on the server or still on the phone. Its size is known before it loads. */
export function AttachmentPreview({ attachment }: Props): ReactElement {
  const styles = useStyles(buildStyles);
  const { fileStorage } = useAdapters();
  const { kind, name, durationSeconds } = attachment;
  const fileSize = formatFileSize(attachment.sizeBytes);

  if (kind === 'file') {
    return (
      <View style={styles.document}>
        <AppIcon name="document-text-outline" size={28} color="link" />
        <View style={styles.documentText}>
          <AppText size="small" weight="semibold" numberOfLines={2}>
            {name}
          </AppText>
          <AppText size="caption" color="secondaryText">
            {fileSize}
          </AppText>
        </View>
      </View>
    );
  }
  if (kind === 'video') {
    return (
      <View style={styles.video}>
        <GridPattern cellSize={24} opacity={0.06} />
        <AppIcon name="play-circle" size={56} color="onHeader" />
        <AppText size="caption" weight="medium" color="onHeaderSecondary">
          {joinDetails(['Video', durationSeconds && formatVideoDuration(durationSeconds), fileSize])}
        </AppText>
      </View>
    );
  }

  const photoStyle = [styles.photo, { aspectRatio: computeAspectRatio(attachment) }];
  if ('key' in attachment) {
    return <MediaImage path={buildMediaPath(attachment.key)} displayWidth={BUBBLE_CONTENT_WIDTH} style={photoStyle} />;
  }
  return (
    <Image
      source={fileStorage.getFileUri(attachment.storedName)}
      recyclingKey={attachment.storedName}
      style={photoStyle}
    />
  );
}

const buildStyles = defineStyles(({ colors }) => ({
  photo: { borderRadius: radius.md, backgroundColor: colors.border },
  video: {
    minHeight: 132,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
    backgroundColor: palette.ink,
    overflow: 'hidden',
  },
  document: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.sm,
    borderRadius: radius.md,
    backgroundColor: colors.surface,
  },
  documentText: { flex: 1, marginLeft: spacing.sm },
}));
