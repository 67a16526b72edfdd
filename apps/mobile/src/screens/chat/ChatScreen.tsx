import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { ChatOptionsButton } from '../../components/chat/ChatOptionsButton';
import { ChatThread } from '../../components/chat/ChatThread';
import { ChatTitle } from '../../components/chat/ChatTitle';
import { QueryStatusScreen } from '../../components/QueryStatusScreen';
import { StackScreenLayout } from '../../components/StackScreenLayout';
import { useConversation } from '../../hooks/useConversations';
import { getVisibleData } from '../../lib/queryData';
import { useChatHead } from '../../state/ChatHeadContext';
import type { ScreenProps } from '../../types/navigation';

export function ChatScreen({ route }: ScreenProps<'Chat'>): ReactElement {
  const conversationQuery = useConversation(route.params.conversationId);
  const conversation = getVisibleData(conversationQuery);
  const isFocused = useIsFocused();
  const { isSheetOpen } = useChatHead();

  if (!conversation) return <QueryStatusScreen title="Chat" query={conversationQuery} />;
  return (
    <StackScreenLayout
      title={<ChatTitle conversation={conversation} variant="header" />}
      actions={<ChatOptionsButton conversation={conversation} />}
    >
      <KeyboardAvoidingView behavior="padding" automaticOffset style={styles.content}>
        <ChatThread key={conversation.id} conversation={conversation} isVisible={isFocused && !isSheetOpen} />
      </KeyboardAvoidingView>
    </StackScreenLayout>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
