import { useState, type ReactElement } from 'react';
import { z } from 'zod';
import { useInviteHandles } from '../../hooks/useChapterMembers';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useDraftForm, type DraftForm } from '../../hooks/useDraftForm';
import { bindInput } from '../../hooks/useSubmitForm';
import { splitHandleList, type InvitationFailure } from '../../lib/chapterInvitations';
import { RequestError } from '../../lib/errors';
import { useOverlay } from '../../state/OverlayContext';
import { ActionButton } from '../ActionButton';
import { AppText } from '../AppText';
import { FormBody } from '../FormBody';
import { FormInput } from '../FormInput';

const handleListSchema = z.object({ handles: z.array(z.string()).min(1, 'Enter at least one username.') });

function formatPersonCount(count: number): string {
  return count === 1 ? '1 person' : `${count} people`;
}

function createRefusedHandlesError(failures: InvitationFailure[]): RequestError {
  const message = failures.map((failure) => `${failure.typedHandle}: ${failure.message}`).join('\n');
  return new RequestError(422, 'invalid_input', message, { handles: message });
}

type Props = { chapterId: string };

/** Invites a typed or pasted list of usernames. Refused ones stay in the field for correction. */
export function HandleListForm({ chapterId }: Props): ReactElement {
  const closeScreen = useCloseScreen();
  const { showToast } = useOverlay();
  const inviteHandles = useInviteHandles(chapterId);
  const [invitedCount, setInvitedCount] = useState(0);

  const draftForm: DraftForm<{ handles: string }> = useDraftForm({
    draftName: `chapterInvitations:${chapterId}`,
    initialValues: { handles: '' },
    async onSubmit(values) {
      const { handles } = handleListSchema.parse({ handles: splitHandleList(values.handles) });
      const failures = await inviteHandles.mutateAsync(handles);
      const totalInvitedCount = invitedCount + handles.length - failures.length;
      if (failures.length > 0) {
        setInvitedCount(totalInvitedCount);
        draftForm.form.setFieldValue('handles', failures.map((failure) => failure.typedHandle).join('\n'));
        throw createRefusedHandlesError(failures);
      }
      showToast(`Invited ${formatPersonCount(totalInvitedCount)}`);
      closeScreen();
    },
  });
  const { form, values } = draftForm;
  const handleCount = splitHandleList(values.handles).length;

  return (
    <FormBody draftForm={draftForm}>
      {invitedCount > 0 && (
        <AppText size="small" weight="medium" color="success">
          Invited {formatPersonCount(invitedCount)} so far.
        </AppText>
      )}
      <form.Field name="handles">
        {(field) => (
          <FormInput
            label="Usernames"
            hint="Separate them with commas or new lines. A column from a spreadsheet works too."
            {...bindInput(field)}
            autoCapitalize="none"
            autoCorrect={false}
            multiline
            numberOfLines={8}
          />
        )}
      </form.Field>
      <ActionButton
        label={handleCount > 0 ? `Invite ${formatPersonCount(handleCount)}` : 'Invite'}
        isBusy={draftForm.isSubmitting}
        onPress={draftForm.submit}
      />
    </FormBody>
  );
}
