import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { contributorInputSchema, type UserSummary } from '@tiebeam/contracts';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAddContributor } from '../../hooks/useContributors';
import { useDraftForm } from '../../hooks/useDraftForm';
import { bindInput } from '../../hooks/useSubmitForm';
import { useOverlay } from '../../state/OverlayContext';
import { spacing } from '../../theme';
import { ActionButton } from '../ActionButton';
import { AppText } from '../AppText';
import { ErrorNotice } from '../ErrorNotice';
import { FormInput } from '../FormInput';
import { ModalSheet } from '../ModalSheet';

type Props = { projectId: string; member: UserSummary; onAdded(): void; onClose(): void };

export function ContributorRoleSheet({ projectId, member, onAdded, onClose }: Props): ReactElement {
  const { showToast } = useOverlay();
  const addContributor = useAddContributor(projectId);
  const { form, submit, isSubmitting, errorMessage } = useDraftForm({
    draftName: `contributor:${projectId}:${member.userId}`,
    initialValues: { role: '' },
    async onSubmit({ role }) {
      await addContributor.mutateAsync(contributorInputSchema.parse({ userId: member.userId, role }));
      showToast(`Request sent to ${member.displayName}`);
      onAdded();
    },
  });

  return (
    <ModalSheet onClose={onClose}>
      <View style={styles.content}>
        <AppText role="heading" size="heading" weight="semibold" numberOfLines={2}>
          Add {member.displayName}
        </AppText>
        <form.Field name="role">
          {(field) => (
            <FormInput
              label="Role on this project"
              {...bindInput(field)}
              InputComponent={BottomSheetTextInput}
              placeholder="Such as Structural engineer"
              hint="They are asked to confirm before anyone else sees it."
              returnKeyType="send"
              onSubmitEditing={submit}
            />
          )}
        </form.Field>
        <ErrorNotice message={errorMessage} />
        <ActionButton label="Send request" isBusy={isSubmitting} onPress={submit} />
      </View>
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
