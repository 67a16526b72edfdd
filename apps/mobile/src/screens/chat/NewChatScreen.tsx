import type { Person } from '@tiebeam/contracts';
import { useState, type ReactElement } from 'react';
import { ActionItem } from '../../components/ActionItem';
import { PeopleResultList } from '../../components/chat/PeopleResultList';
import { Divider } from '../../components/Divider';
import { PersonItem } from '../../components/PersonItem';
import { SearchInput } from '../../components/SearchInput';
import { Spinner } from '../../components/Spinner';
import { StackScreenLayout } from '../../components/StackScreenLayout';
import { useStartDirectChat } from '../../hooks/useConversations';
import { formatPersonDetails } from '../../lib/formatting';
import type { ScreenProps } from '../../types/navigation';

export function NewChatScreen({ navigation }: ScreenProps<'NewChat'>): ReactElement {
  const [query, setQuery] = useState('');
  const startDirectChat = useStartDirectChat();

  function openChat(userId: string): void {
    startDirectChat.mutate(userId, { onSuccess: (conversationId) => navigation.replace('Chat', { conversationId }) });
  }

  function renderPerson(person: Person): ReactElement {
    const isOpening = startDirectChat.isPending && startDirectChat.variables === person.userId;
    return (
      <PersonItem
        user={person}
        details={[formatPersonDetails(person)]}
        accessory={isOpening && <Spinner aria-label="Opening chat" />}
        onPress={() => openChat(person.userId)}
      />
    );
  }

  return (
    <StackScreenLayout
      title="New chat"
      headerContent={<SearchInput placeholder="Search people" value={query} onChangeText={setQuery} />}
    >
      <ActionItem icon="people-outline" label="New group" hasChevron onPress={() => navigation.navigate('NewGroup')} />
      <Divider />
      <PeopleResultList query={query} renderPerson={renderPerson} />
    </StackScreenLayout>
  );
}
