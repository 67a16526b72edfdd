import type { Conversation } from '@tiebeam/contracts';
import type { ReactElement } from 'react';
import { useConversations } from '../../hooks/useConversations';
import { formatLastMessage } from '../../lib/chat/chatFormatting';
import { getConversationIdentity } from '../../lib/chat/conversations';
import { useSession } from '../../state/SessionContext';
import { EmptyListView } from '../EmptyListView';
import { PagedList } from '../PagedList';
import { RecipientOption } from './RecipientOption';

type Props = { query: string; selectedIds: string[]; onChange(selectedIds: string[]): void; onFindPeople(): void };

export function ConversationChecklist({ query, selectedIds, onChange, onFindPeople }: Props): ReactElement {
  const { userId } = useSession();

  function renderRecipient(conversation: Conversation): ReactElement {
    const isSelected = selectedIds.includes(conversation.id);
    return (
      <RecipientOption
        recipient={getConversationIdentity(conversation, userId)}
        detail={formatLastMessage(conversation, userId)}
        isSelected={isSelected}
        isDisabled={conversation.isReadOnly}
        onToggle={() =>
          onChange(isSelected ? selectedIds.filter((id) => id !== conversation.id) : [...selectedIds, conversation.id])
        }
      />
    );
  }

  return (
    <PagedList
      query={useConversations(query)}
      keyExtractor={(conversation) => conversation.id}
      renderItem={({ item }) => renderRecipient(item)}
      emptyView={
        <EmptyListView
          icon="chatbubbles-outline"
          title="No chats found"
          action={{ label: 'Find people', onPress: onFindPeople }}
        />
      }
    />
  );
}
