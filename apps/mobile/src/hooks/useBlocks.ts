import { useMutation } from '@tanstack/react-query';
import type { UserSummary } from '@tiebeam/contracts';
import { useCallback } from 'react';
import { createBlock, deleteBlock, fetchBlockedUserPage } from '../lib/api/safety';
import { confirmDestructiveAction } from '../lib/dialogs';
import { safetyKeys } from '../lib/queryKeys/safety';
import { useOverlay } from '../state/OverlayContext';
import { useSession } from '../state/SessionContext';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';

export const BLOCK_EXPLANATION =
  'You will stop following each other, and neither of you can see the other’s profile or posts or send direct messages. They are not notified.';

export function useBlockedUsers(): PagedQuery<UserSummary> {
  const { api } = useSession();
  return usePagedQuery(safetyKeys.blockedUsers, (cursor) => fetchBlockedUserPage(api, cursor));
}

/** Returns a stable function instead of a mutation, which would add a subscription to every list row that can block. */
export function useBlockUser(): (userId: string) => Promise<void> {
  const { api, queryClient } = useSession();
  return useCallback(
    async (userId) => {
      await createBlock(api, userId);
      // A block changes what most resources contain.
      void queryClient.invalidateQueries();
    },
    [api, queryClient],
  );
}

/** `pendingUserId` identifies the user whose unblock request is in flight. */
export function useUnblockUser(): { confirmUnblock(user: UserSummary): void; pendingUserId: string | null } {
  const { api, queryClient } = useSession();
  const { showToast, showError } = useOverlay();
  const unblockUser = useMutation({
    mutationFn: (user: UserSummary) => deleteBlock(api, user.userId),
    onSuccess(_result, user) {
      showToast(`Unblocked ${user.displayName}`);
      void queryClient.invalidateQueries();
    },
    onError: showError,
  });

  function confirmUnblock(user: UserSummary): void {
    confirmDestructiveAction({
      title: `Unblock ${user.displayName}?`,
      message: 'They will be able to find, follow and message you again.',
      confirmLabel: 'Unblock',
      onConfirm: () => unblockUser.mutate(user),
    });
  }

  return { confirmUnblock, pendingUserId: unblockUser.isPending ? unblockUser.variables.userId : null };
}
