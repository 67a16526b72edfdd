import { groupUpdateSchema } from '@tiebeam/contracts';
import type { ReactElement } from 'react';
import { FormInput } from '../../components/FormInput';
import { FormScreenLayout } from '../../components/FormScreenLayout';
import { SinglePhotoField } from '../../components/photos/SinglePhotoField';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useSaveGroupDetails } from '../../hooks/useGroupChats';
import { bindInput } from '../../hooks/useSubmitForm';
import type { ScreenProps } from '../../types/navigation';
import type { DraftPhoto } from '../../types/photos';

export function EditGroupScreen({ route }: ScreenProps<'EditGroup'>): ReactElement {
  const { conversationId, name, photoKey } = route.params;
  const closeScreen = useCloseScreen();
  const saveDetails = useSaveGroupDetails(conversationId);
  const draftName = `group:${conversationId}`;
  const draftForm = useDraftForm<{ name: string; photos: DraftPhoto[] }>({
    draftName,
    initialValues: { name: name ?? '', photos: photoKey ? [{ key: photoKey }] : [] },
    async onSubmit(values) {
      await saveDetails.mutateAsync({ update: groupUpdateSchema.parse(values), photos: values.photos });
      closeScreen();
    },
  });
  const { form } = draftForm;

  return (
    <FormScreenLayout title="Edit group" draftForm={draftForm}>
      <form.Field name="photos">
        {(field) => (
          <SinglePhotoField
            kind="photo"
            destination={draftName}
            photos={field.state.value}
            onChange={field.handleChange}
          />
        )}
      </form.Field>
      <form.Field name="name">{(field) => <FormInput label="Group name" {...bindInput(field)} />}</form.Field>
    </FormScreenLayout>
  );
}
