import type { Conversation } from '@tiebeam/contracts';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOutboxEntries } from '../../hooks/useChatState';
import { useFirstUnreadMessageId } from '../../hooks/useFirstUnreadMessageId';
import { useMessages } from '../../hooks/useMessages';
import { useReadReceipts } from '../../hooks/useReadReceipts';
import { listMessages } from '../../lib/chat/messageCache';
import { buildMessageListRows } from '../../lib/chat/messageListRows';
import { useSession } from '../../state/SessionContext';
import { EmptyListView } from '../EmptyListView';
import { QueryStatusView } from '../QueryStatusView';
import { MessageInput, type MessageInputComponent } from './MessageInput';
import { MessageList } from './MessageList';
import { ReadOnlyNotice } from './ReadOnlyNotice';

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
    () => buildMessageListRows(conversation, messages, entries, userId, firstUnreadId),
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
        <ReadOnlyNotice conversation={conversation} />
      ) : (
        <MessageInput conversationId={conversation.id} InputComponent={InputComponent} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  placeholder: { flex: 1, justifyContent: 'center', overflow: 'hidden' },
});
