import type { Person } from '@tiebeam/contracts';
import { useState, type ReactElement } from 'react';
import { ActionButton } from '../../components/ActionButton';
import { ConversationChecklist } from '../../components/chat/ConversationChecklist';
import { PeopleChecklist } from '../../components/chat/PeopleChecklist';
import { SearchInput } from '../../components/SearchInput';
import { StackScreenLayout } from '../../components/StackScreenLayout';
import { TabStrip } from '../../components/TabStrip';
import { useShareToChat } from '../../hooks/useShareToChat';
import { useOverlay } from '../../state/OverlayContext';
import type { ScreenProps } from '../../types/navigation';

const TABS = [
  { value: 'chats', label: 'Recent chats' },
  { value: 'people', label: 'People' },
] as const;

export function ShareToChatScreen({ navigation, route }: ScreenProps<'ShareToChat'>): ReactElement {
  const { showToast } = useOverlay();
  const shareToChat = useShareToChat(route.params.kind, route.params.refId);
  const [tab, setTab] = useState<'chats' | 'people'>('chats');
  const [query, setQuery] = useState('');
  const [conversationIds, setConversationIds] = useState<string[]>([]);
  const [people, setPeople] = useState<Person[]>([]);
  const recipientCount = conversationIds.length + people.length;

  function showResult(targetIds: string[]): void {
    const [conversationId, ...otherIds] = targetIds;
    if (conversationId && otherIds.length === 0) {
      navigation.replace('Chat', { conversationId });
      return;
    }
    navigation.goBack();
    showToast(`Sending to ${targetIds.length} chats`);
  }

  function sendItem(): void {
    shareToChat.mutate({ conversationIds, userIds: people.map((person) => person.userId) }, { onSuccess: showResult });
  }

  return (
    <StackScreenLayout
      title="Share to chat"
      actions={
        <ActionButton
          label={recipientCount > 1 ? `Send (${recipientCount})` : 'Send'}
          variant="header"
          isBusy={shareToChat.isPending}
          isDisabled={recipientCount === 0 || shareToChat.isSuccess}
          onPress={sendItem}
        />
      }
      headerContent={<SearchInput placeholder="Search by name" value={query} onChangeText={setQuery} />}
    >
      <TabStrip label="Recipients" options={TABS} value={tab} onChange={setTab} />
      {tab === 'chats' ? (
        <ConversationChecklist
          query={query}
          selectedIds={conversationIds}
          onChange={setConversationIds}
          onFindPeople={() => setTab('people')}
        />
      ) : (
        <PeopleChecklist query={query} selectedPeople={people} onChange={setPeople} />
      )}
    </StackScreenLayout>
  );
}
