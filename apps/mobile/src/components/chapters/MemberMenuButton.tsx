import type { ChapterMember } from '@tiebeam/contracts';
import type { ReactElement } from 'react';
import { useChangeMemberRole, useRemoveMember } from '../../hooks/useChapterMembers';
import { confirmDestructiveAction } from '../../lib/dialogs';
import { useOverlay, type MenuItem } from '../../state/OverlayContext';
import { IconButton } from '../IconButton';

type Props = { member: ChapterMember };

/** An admin's menu for another member or an invitee. */
export function MemberMenuButton({ member }: Props): ReactElement {
  const { showMenu } = useOverlay();
  const changeRole = useChangeMemberRole();
  const removeMember = useRemoveMember();

  function confirmRevocation(): void {
    confirmDestructiveAction({
      title: 'Revoke this invitation?',
      message: `${member.displayName} will no longer be able to join.`,
      confirmLabel: 'Revoke',
      onConfirm: () => removeMember.mutate(member),
    });
  }

  function confirmRemoval(): void {
    confirmDestructiveAction({
      title: `Remove ${member.displayName}?`,
      message: "They will lose access to this Chapter's posts, files and events at once.",
      confirmLabel: 'Remove',
      onConfirm: () => removeMember.mutate(member),
    });
  }

  function buildMenuItems(): MenuItem[] {
    if (member.state === 'invited') {
      return [
        { label: 'Revoke invitation', icon: 'close-circle-outline', isDestructive: true, onPress: confirmRevocation },
      ];
    }
    const isAdmin = member.role === 'admin';
    return [
      {
        label: isAdmin ? 'Remove as admin' : 'Make admin',
        icon: 'shield-outline',
        onPress: () => changeRole.mutate({ ...member, role: isAdmin ? 'member' : 'admin' }),
      },
      { label: 'Remove from Chapter', icon: 'person-remove-outline', isDestructive: true, onPress: confirmRemoval },
    ];
  }

  return (
    <IconButton
      icon="ellipsis-horizontal"
      label={`Options for ${member.displayName}`}
      color="secondaryText"
      onPress={() => showMenu({ title: member.displayName, items: buildMenuItems() })}
    />
  );
}
