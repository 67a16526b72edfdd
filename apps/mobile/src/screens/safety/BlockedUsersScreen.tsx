import type { UserSummary } from '@tiebeam/contracts';
import type { ReactElement } from 'react';
import { ActionButton } from '../../components/ActionButton';
import { Divider } from '../../components/Divider';
import { EmptyListView } from '../../components/EmptyListView';
import { PagedList } from '../../components/PagedList';
import { PersonItem } from '../../components/PersonItem';
import { StackScreenLayout } from '../../components/StackScreenLayout';
import { useBlockedUsers, useUnblockUser } from '../../hooks/useBlocks';
import { confirmDestructiveAction } from '../../lib/dialogs';

export function BlockedUsersScreen(): ReactElement {
  const blockedUsersQuery = useBlockedUsers();
  const unblockUser = useUnblockUser();

  function confirmUnblock(user: UserSummary): void {
    confirmDestructiveAction({
      title: `Unblock ${user.displayName}?`,
      message: 'They will be able to find, follow and message you again.',
      confirmLabel: 'Unblock',
      onConfirm: () => unblockUser.mutate(user),
    });
  }

  return (
    <StackScreenLayout title="Blocked">
      <PagedList
        query={blockedUsersQuery}
        keyExtractor={(user) => user.userId}
        ItemSeparatorComponent={Divider}
        renderItem={({ item: user }) => (
          <PersonItem
            user={user}
            details={[`@${user.handle}`]}
            onPress={() => confirmUnblock(user)}
            accessory={
              <ActionButton
                label="Unblock"
                accessibilityLabel={`Unblock ${user.displayName}`}
                variant="outlined"
                isBusy={unblockUser.isPending && unblockUser.variables.userId === user.userId}
                onPress={() => confirmUnblock(user)}
              />
            }
          />
        )}
        emptyView={
          <EmptyListView
            icon="ban-outline"
            title="You have not blocked anyone"
            message="To block someone, open the menu on their profile, post or message."
          />
        }
      />
    </StackScreenLayout>
  );
}
