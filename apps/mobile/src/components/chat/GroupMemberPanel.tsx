import { formatCount, isAllowedByPolicy, joinDetails, type Conversation, type Participant } from '@tiebeam/contracts';
import type { ReactElement } from 'react';
import { usePromoteParticipant, useRemoveParticipant } from '../../hooks/useGroupChats';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { confirmDestructiveAction } from '../../lib/dialogs';
import { useOverlay, type MenuItem } from '../../state/OverlayContext';
import { ActionItem } from '../ActionItem';
import { IconButton } from '../IconButton';
import { Panel } from '../Panel';
import { PersonItem } from '../PersonItem';

type Props = { conversation: Conversation; viewer: Participant };

export function GroupMemberPanel({ conversation, viewer }: Props): ReactElement {
  const { id: conversationId, participants = [] } = conversation;
  const navigation = useStackNavigation();
  const { showMenu, showError } = useOverlay();
  const promoteParticipant = usePromoteParticipant(conversationId);
  const removeParticipant = useRemoveParticipant(conversationId);

  function openMemberMenu({ userId, displayName, role }: Participant): void {
    const promoteItem: MenuItem = {
      label: 'Make admin',
      icon: 'shield-checkmark-outline',
      onPress: () => promoteParticipant.mutate(userId, { onError: showError }),
    };
    const removeItem: MenuItem = {
      label: 'Remove from group',
      icon: 'person-remove-outline',
      isDestructive: true,
      onPress: () =>
        confirmDestructiveAction({
          title: `Remove ${displayName}?`,
          message: 'They will no longer see this group or its messages.',
          confirmLabel: 'Remove',
          onConfirm: () => removeParticipant.mutate(userId),
        }),
    };
    showMenu({ title: displayName, items: role === 'admin' ? [removeItem] : [promoteItem, removeItem] });
  }

  function renderMember(member: Participant): ReactElement {
    const isViewer = member.userId === viewer.userId;
    const optionsButton = (
      <IconButton
        icon="ellipsis-horizontal"
        label={`Options for ${member.displayName}`}
        color="secondaryText"
        onPress={() => openMemberMenu(member)}
      />
    );
    return (
      <PersonItem
        key={member.userId}
        user={member}
        details={[joinDetails([member.role === 'admin' ? 'Admin' : null, isViewer ? 'You' : `@${member.handle}`])]}
        accessory={viewer.role === 'admin' && !isViewer && optionsButton}
        onPress={() => navigation.navigate('Profile', { userId: member.userId })}
      />
    );
  }

  return (
    <Panel title={formatCount(participants.length, 'member')}>
      {isAllowedByPolicy(conversation.addPolicy, viewer.role) && (
        <ActionItem
          icon="person-add-outline"
          label="Add members"
          hasChevron
          onPress={() => navigation.navigate('AddGroupMembers', { conversationId })}
        />
      )}
      {participants.map(renderMember)}
    </Panel>
  );
}
