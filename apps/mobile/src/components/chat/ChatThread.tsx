import type { Conversation } from '@tiebeam/contracts';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOutboxEntries } from '../../hooks/useChatState';
import { useFirstUnreadMessageId } from '../../hooks/useFirstUnreadMessageId';
import { useMessages } from '../../hooks/useMessages';
import { useReadReceipts } from '../../hooks/useReadReceipts';
import { listMessages } from '../../lib/chat/messageCache';
import { buildThreadRows } from '../../lib/chat/threadRows';
import { useSession } from '../../state/SessionContext';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { EmptyListView } from '../EmptyListView';
import { QueryStatusView } from '../QueryStatusView';
import { MessageInput, type MessageInputComponent } from './MessageInput';
import { MessageList } from './MessageList';

type Props = {
  conversation: Conversation;
  /** False while another screen or the chat sheet covers the thread. */
  isVisible: boolean;
  /** BottomSheetTextInput inside a sheet. */
  InputComponent?: MessageInputComponent;
};

/** The messages and the input, for both the Chat screen and the chat sheet. */
export function ChatThread({ conversation, isVisible, InputComponent }: Props): ReactElement {
  const { userId } = useSession();
  const messagesQuery = useMessages(conversation.id);
  const entries = useOutboxEntries();
  const messages = useMemo(() => listMessages(messagesQuery.data), [messagesQuery.data]);
  const firstUnreadId = useFirstUnreadMessageId(conversation, messages);
  const rows = useMemo(
    () => buildThreadRows(conversation, messages, entries, userId, firstUnreadId),
    [conversation, messages, entries, userId, firstUnreadId],
  );
  useReadReceipts(conversation, messages, isVisible);

  return (
    <>
      {rows.length > 0 ? (
        <MessageList rows={rows} query={messagesQuery} canReply={!conversation.isReadOnly} />
      ) : (
        <View style={styles.placeholder}>
          {messagesQuery.data ? (
            <EmptyListView
              icon="chatbubble-outline"
              title="No messages yet"
              message="Write a message, or send a photo or a drawing."
            />
          ) : (
            <QueryStatusView query={messagesQuery} />
          )}
        </View>
      )}
      {conversation.isReadOnly ? (
        <AppText size="small" color="secondaryText" isCentered style={styles.readOnlyNotice}>
          You can no longer send messages in this chat.
        </AppText>
      ) : (
        <MessageInput conversationId={conversation.id} InputComponent={InputComponent} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  placeholder: { flex: 1, justifyContent: 'center', overflow: 'hidden' },
  readOnlyNotice: { padding: spacing.lg },
});
