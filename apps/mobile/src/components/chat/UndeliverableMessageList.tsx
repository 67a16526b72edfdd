import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOutboxEntries } from '../../hooks/useChatState';
import { useConversation } from '../../hooks/useConversations';
import { useMessageMenu } from '../../hooks/useMessageMenu';
import { formatEntryPreview } from '../../lib/chat/chatFormatting';
import { isRejected } from '../../lib/chat/outboxStatus';
import { isAccessError } from '../../lib/errors';
import { spacing } from '../../theme';
import type { OutboxEntry } from '../../types/outbox';
import { AppIcon } from '../AppIcon';
import { AppText } from '../AppText';
import { Panel } from '../Panel';
import { PressableArea } from '../PressableArea';

type Props = { entry: OutboxEntry };

function UndeliverableMessage({ entry }: Props): ReactElement | null {
  const { openUnsentMessageMenu } = useMessageMenu();
  const { error } = useConversation(entry.conversationId);
  const title = `Not sent: ${formatEntryPreview(entry)}`;

  if (!isAccessError(error)) return null;
  return (
    <Panel style={styles.panel}>
      <PressableArea onPress={() => openUnsentMessageMenu(entry)} style={styles.row}>
        <AppIcon name="alert-circle-outline" color="error" />
        <View style={styles.text}>
          <AppText size="small" weight="semibold" numberOfLines={2}>
            {title}
          </AppText>
          <AppText size="caption" color="secondaryText">
            You are no longer in that group.
          </AppText>
        </View>
        <AppIcon name="ellipsis-horizontal" color="secondaryText" />
      </PressableArea>
    </Panel>
  );
}

/** The unsent messages whose chat can no longer be opened, so that the user can copy or delete them. */
export function UndeliverableMessageList(): ReactElement[] {
  return useOutboxEntries()
    .filter(isRejected)
    .map((entry) => <UndeliverableMessage key={entry.clientId} entry={entry} />);
}

const styles = StyleSheet.create({
  panel: { marginHorizontal: spacing.lg, marginTop: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  text: { flex: 1 },
});
