import { formatCount } from '@tiebeam/contracts';
import type { ReactElement } from 'react';
import { useAccount } from '../../hooks/useAccount';
import { useOutboxEntries } from '../../hooks/useChatState';
import { useSignOut } from '../../hooks/useSignOut';
import { confirmDestructiveAction } from '../../lib/dialogs';
import { ActionItem } from '../ActionItem';

export function SignOutItem(): ReactElement {
  const account = useAccount().data;
  const signOut = useSignOut();
  const unsentCount = useOutboxEntries().length;

  function confirmSignOut(): void {
    const unsentWarning = unsentCount > 0 ? `You will lose ${formatCount(unsentCount, 'unsent message')}. ` : '';
    confirmDestructiveAction({
      title: 'Sign out?',
      message: `${unsentWarning}Your drafts and saved content will be removed from this phone.`,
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
