import type { Conversation, Participant } from '@tiebeam/contracts';
import type { ReactElement } from 'react';
import { useRemoveParticipant } from '../../hooks/useGroupChats';
import { useMuteMenu } from '../../hooks/useMuteMenu';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { confirmDestructiveAction } from '../../lib/dialogs';
import { ActionItem } from '../ActionItem';
import { Panel } from '../Panel';

const LEAVE_WARNING = 'You will no longer see this group or its messages.';
const LAST_ADMIN_WARNING = `${LEAVE_WARNING} The longest-standing member will become its admin.`;

type Props = { conversation: Conversation; viewer: Participant };

export function GroupActionPanel({ conversation, viewer }: Props): ReactElement {
  const navigation = useStackNavigation();
  const { muteItem, muteStatus } = useMuteMenu(conversation);
  const removeParticipant = useRemoveParticipant(conversation.id);

  function confirmLeaving(): void {
    const otherMembers = conversation.participants?.filter(({ userId }) => userId !== viewer.userId) ?? [];
    const needsNewAdmin = otherMembers.length > 0 && otherMembers.every(({ role }) => role !== 'admin');
    confirmDestructiveAction({
      title: 'Leave this group?',
      message: needsNewAdmin ? LAST_ADMIN_WARNING : LEAVE_WARNING,
      confirmLabel: 'Leave',
      onConfirm: () => removeParticipant.mutate(viewer.userId, { onSuccess: () => navigation.popToTop() }),
    });
  }

  return (
    <Panel>
      <ActionItem {...muteItem} detail={muteStatus} />
      <ActionItem
        icon="exit-outline"
        label="Leave group"
        isDestructive
        isBusy={removeParticipant.isPending}
        onPress={confirmLeaving}
      />
    </Panel>
  );
}
