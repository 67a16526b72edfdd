import type { ReactElement } from 'react';
import { useAccount } from '../../hooks/useAccount';
import { useSignOut } from '../../hooks/useSignOut';
import { confirmDestructiveAction } from '../../lib/dialogs';
import { ActionItem } from '../ActionItem';

export function SignOutItem(): ReactElement {
  const account = useAccount().data;
  const signOut = useSignOut();

  function confirmSignOut(): void {
    confirmDestructiveAction({
      title: 'Sign out?',
      message: 'Your drafts and saved content will be removed from this phone.',
      confirmLabel: 'Sign out',
      onConfirm: () => signOut.mutate(),
    });
  }

  return (
    <ActionItem
      icon="log-out-outline"
      label="Sign out"
      detail={account?.email}
      isBusy={signOut.isPending}
      onPress={confirmSignOut}
    />
  );
}
