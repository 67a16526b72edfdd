import type { ReactElement } from 'react';
import { ActionButton } from '../../components/ActionButton';
import { Divider } from '../../components/Divider';
import { EmptyListView } from '../../components/EmptyListView';
import { PagedList } from '../../components/PagedList';
import { PersonItem } from '../../components/PersonItem';
import { StackScreenLayout } from '../../components/StackScreenLayout';
import { useBlockedUsers, useUnblockUser } from '../../hooks/useBlocks';

export function BlockedUsersScreen(): ReactElement {
  const blockedUsersQuery = useBlockedUsers();
  const { confirmUnblock, pendingUserId } = useUnblockUser();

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
                isBusy={pendingUserId === user.userId}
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
