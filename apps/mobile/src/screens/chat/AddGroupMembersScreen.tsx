import type { Person } from '@tiebeam/contracts';
import { useState, type ReactElement } from 'react';
import { ActionButton } from '../../components/ActionButton';
import { PeopleChecklist } from '../../components/chat/PeopleChecklist';
import { SearchInput } from '../../components/SearchInput';
import { StackScreenLayout } from '../../components/StackScreenLayout';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useConversation } from '../../hooks/useConversations';
import { useAddParticipants } from '../../hooks/useGroupChats';
import { useOverlay } from '../../state/OverlayContext';
import type { ScreenProps } from '../../types/navigation';

export function AddGroupMembersScreen({ route }: ScreenProps<'AddGroupMembers'>): ReactElement {
  const { conversationId } = route.params;
  const closeScreen = useCloseScreen();
  const { showError } = useOverlay();
  const memberIds = useConversation(conversationId).data?.participants?.map((participant) => participant.userId);
  const addParticipants = useAddParticipants(conversationId);
  const [query, setQuery] = useState('');
  const [selectedPeople, setSelectedPeople] = useState<Person[]>([]);

  function addMembers(): void {
    const userIds = selectedPeople.map((person) => person.userId);
    addParticipants.mutate(userIds, { onSuccess: closeScreen, onError: showError });
  }

  return (
    <StackScreenLayout
      title="Add members"
      actions={
        <ActionButton
          label="Add"
          variant="header"
          isBusy={addParticipants.isPending}
          isDisabled={selectedPeople.length === 0}
          onPress={addMembers}
        />
      }
      headerContent={<SearchInput placeholder="Search people" value={query} onChangeText={setQuery} />}
    >
      <PeopleChecklist
        query={query}
        selectedPeople={selectedPeople}
        memberIds={memberIds}
        onChange={setSelectedPeople}
      />
    </StackScreenLayout>
  );
}
