import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAttachmentProgress } from '../../hooks/useChatState';
import { useStyles } from '../../hooks/useStyles';
import { useChatClient } from '../../state/ChatContext';
import { defineStyles, radius, spacing } from '../../theme';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { ProgressBar } from '../ProgressBar';

type Props = { clientId: string };

export function AttachmentUploadStatus({ clientId }: Props): ReactElement {
  const styles = useStyles(buildStyles);
  const { outbox } = useChatClient();
  const progress = useAttachmentProgress(clientId);

  return (
    <View style={styles.row}>
      <View style={styles.status}>
        {progress === null ? (
          <AppText size="small" color="secondaryText">
            Waiting to upload
          </AppText>
        ) : (
          <ProgressBar label="Uploading" progress={progress} />
        )}
      </View>
      <IconButton
        icon="close"
        label="Cancel upload"
        color="secondaryText"
        onPress={() => outbox.discardMessage(clientId)}
      />
    </View>
  );
}

const buildStyles = defineStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', borderRadius: radius.md, backgroundColor: colors.surface },
  status: { flex: 1, marginLeft: spacing.md },
}));
