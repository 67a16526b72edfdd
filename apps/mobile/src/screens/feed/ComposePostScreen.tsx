import { hasPostContent, LIMITS, postFieldsSchema } from '@tiebeam/contracts';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { FormInput } from '../../components/FormInput';
import { FormScreenLayout } from '../../components/FormScreenLayout';
import { PhotoListField } from '../../components/photos/PhotoListField';
import { PostAudienceField } from '../../components/posts/PostAudienceField';
import { PostProjectField } from '../../components/posts/PostProjectField';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useDraftForm } from '../../hooks/useDraftForm';
import { usePhotoPicker } from '../../hooks/usePhotoPicker';
import { usePublishPost } from '../../hooks/usePosts';
import { bindInput, getFieldError } from '../../hooks/useSubmitForm';
import { formatCharacterCount } from '../../lib/formatting';
import type { ScreenProps } from '../../types/navigation';
import type { DraftPhoto } from '../../types/photos';

type PostValues = { chapterId: string | null; text: string; photos: DraftPhoto[]; projectId: string | null };

/** The input has no maxLength, which would silently cut pasted text, so its error shows while typing. */
function findTextError(text: string): string | undefined {
  return postFieldsSchema.shape.text.safeParse(text).error?.issues[0]?.message;
}

export function ComposePostScreen({ route }: ScreenProps<'ComposePost'>): ReactElement {
  const { chapterId = null } = route.params;
  const closeScreen = useCloseScreen();
  const publishPost = usePublishPost();
  // A draft stores only its changes to the initial values. With one draft for each initial audience,
  // text written for a Chapter never reopens with the Feed's audience.
  const draftName = `post:${chapterId ?? 'feed'}`;

  const draftForm = useDraftForm<PostValues>({
    draftName,
    initialValues: { chapterId, text: '', photos: [], projectId: null },
    async onSubmit({ photos, ...fields }, clientId) {
      await publishPost.mutateAsync({ fields: { ...postFieldsSchema.parse(fields), clientId }, photos });
      closeScreen();
    },
  });
  const { form, values, hasDraft } = draftForm;

  const picker = usePhotoPicker({
    destination: draftName,
    maxCount: LIMITS.postPhotoCount - values.photos.length,
    onPick: (photo) => form.pushFieldValue('photos', photo),
  });

  return (
    <FormScreenLayout
      title="New post"
      submitLabel="Post"
      draftForm={draftForm}
      isSubmitDisabled={picker.isImporting || !hasPostContent({ ...values, photoKeys: values.photos })}
    >
      <form.Field name="chapterId">
        {(field) => <PostAudienceField chapterId={field.state.value} onChange={field.handleChange} />}
      </form.Field>
      <form.Field name="text">
        {(field) => (
          <FormInput
            label="Text"
            placeholder="Share progress, a detail or a question"
            {...bindInput(field)}
            error={getFieldError(field) ?? findTextError(field.state.value)}
            hint={formatCharacterCount(field.state.value, LIMITS.postLength)}
            autoFocus={!hasDraft}
            multiline
            style={styles.text}
          />
        )}
      </form.Field>
      <form.Field name="photos">
        {(field) => (
          <PhotoListField
            photos={field.state.value}
            maxCount={LIMITS.postPhotoCount}
            picker={picker}
            onChange={field.handleChange}
          />
        )}
      </form.Field>
      <form.Field name="projectId">
        {(field) => (
          <PostProjectField projectId={field.state.value} error={getFieldError(field)} onChange={field.handleChange} />
        )}
      </form.Field>
    </FormScreenLayout>
  );
}

// Longer text scrolls inside the input, so the counter stays above the keyboard.
const styles = StyleSheet.create({ text: { maxHeight: 220 } });
