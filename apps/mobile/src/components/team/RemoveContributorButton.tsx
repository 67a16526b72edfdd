import type { ReactElement } from 'react';
import { useContributorAction } from '../../hooks/useContributors';
import { confirmDestructiveAction } from '../../lib/dialogs';
import { IconButton } from '../IconButton';

/** `label` names the button, and is the question of its confirmation. */
type Props = { contributorId: string; label: string };

export function RemoveContributorButton({ contributorId, label }: Props): ReactElement {
  const { mutate, isPending, isSuccess } = useContributorAction(contributorId);

  function confirmRemoval(): void {
    confirmDestructiveAction({
      title: `${label}?`,
      message: 'The credit leaves both the project and the profile. The owner of the project can ask again.',
      confirmLabel: 'Remove',
      onConfirm: () => mutate('remove'),
    });
  }

  return (
    <IconButton
      icon="close"
      label={label}
      color="secondaryText"
      isDisabled={isPending || isSuccess}
      onPress={confirmRemoval}
    />
  );
}
