import { groupUpdateSchema, type Conversation } from '@tiebeam/contracts';
import type { ReactElement } from 'react';
import { FormInput } from '../../components/FormInput';
import { FormScreenLayout } from '../../components/FormScreenLayout';
import { SinglePhotoField } from '../../components/photos/SinglePhotoField';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useFetchGroup, useSaveGroupDetails } from '../../hooks/useGroupChats';
import { bindInput } from '../../hooks/useSubmitForm';
import type { ScreenProps } from '../../types/navigation';
import type { DraftPhoto } from '../../types/photos';

type GroupFormValues = { name: string; photos: DraftPhoto[] };

function buildFormValues({ name, photoKey }: Pick<Conversation, 'name' | 'photoKey'>): GroupFormValues {
  return { name: name ?? '', photos: photoKey ? [{ key: photoKey }] : [] };
}

export function EditGroupScreen({ route }: ScreenProps<'EditGroup'>): ReactElement {
  const { conversationId } = route.params;
  const closeScreen = useCloseScreen();
  const saveDetails = useSaveGroupDetails(conversationId);
  const fetchGroup = useFetchGroup(conversationId);
  const draftName = `group:${conversationId}`;
  const draftForm = useDraftForm({
    draftName,
    initialValues: buildFormValues(route.params),
    fetchLatestValues: async () => buildFormValues(await fetchGroup()),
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
