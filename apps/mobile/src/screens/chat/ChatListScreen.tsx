import { useState, type ReactElement } from 'react';
import { PushPermissionPrompt } from '../../components/activity/PushPermissionPrompt';
import { ConnectingIndicator } from '../../components/chat/ConnectingIndicator';
import { ConversationItem } from '../../components/chat/ConversationItem';
import { UndeliverableMessageList } from '../../components/chat/UndeliverableMessageList';
import { Divider } from '../../components/Divider';
import { EmptyListView } from '../../components/EmptyListView';
import { FLOATING_BUTTON_INSET, FloatingButton } from '../../components/FloatingButton';
import { PagedList } from '../../components/PagedList';
import { SearchInput } from '../../components/SearchInput';
import { TabScreenLayout } from '../../components/TabScreenLayout';
import { useConversations } from '../../hooks/useConversations';
import { useStackNavigation } from '../../hooks/useStackNavigation';

export function ChatListScreen(): ReactElement {
  const navigation = useStackNavigation();
  const [query, setQuery] = useState('');
  const conversationsQuery = useConversations(query);

  function startChat(): void {
    navigation.navigate('NewChat');
  }

  return (
    <TabScreenLayout
      title="Chats"
      actions={<ConnectingIndicator />}
      headerContent={<SearchInput placeholder="Search chats" value={query} onChangeText={setQuery} />}
    >
      <PagedList
        query={conversationsQuery}
        keyExtractor={(conversation) => conversation.id}
        renderItem={({ item }) => <ConversationItem conversation={item} />}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={
          <>
            <UndeliverableMessageList />
            {query === '' && <PushPermissionPrompt />}
          </>
        }
        contentContainerStyle={FLOATING_BUTTON_INSET}
        emptyView={
          <EmptyListView
            icon="chatbubbles-outline"
            title={query.trim() ? 'No chats with that name' : 'No chats yet'}
            message="Message a colleague or a client, or start a group for your site team."
            action={{ label: 'Start a chat', onPress: startChat }}
          />
        }
      />
      <FloatingButton icon="create-outline" label="New chat" onPress={startChat} />
    </TabScreenLayout>
  );
}
