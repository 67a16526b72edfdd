import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useContributorAction } from '../../hooks/useContributors';
import { useOverlay } from '../../state/OverlayContext';
import { spacing } from '../../theme';
import { ActionButton } from '../ActionButton';

type Props = { contributorId: string };

/** The Confirm and Decline buttons of a pending request. Either one invalidates every query. */
export function ContributorRequestActions({ contributorId }: Props): ReactElement | null {
  const { showToast } = useOverlay();
  const { mutate, isPending, isSuccess, variables: action } = useContributorAction(contributorId);

  if (isSuccess) return null;
  return (
    <View style={styles.row}>
      <ActionButton
        label="Confirm"
        isBusy={isPending && action === 'confirm'}
        isDisabled={isPending}
        onPress={() => mutate('confirm', { onSuccess: () => showToast('Added to "Worked on" in your profile') })}
        style={styles.button}
      />
      <ActionButton
        label="Decline"
        variant="outlined"
        isBusy={isPending && action === 'remove'}
        isDisabled={isPending}
        onPress={() => mutate('remove', { onSuccess: () => showToast('Request declined') })}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
