import { chapterInputSchema, type ChapterSummary } from '@tiebeam/contracts';
import type { ReactElement } from 'react';
import { useSaveChapter } from '../../hooks/useChapters';
import { useDraftForm } from '../../hooks/useDraftForm';
import { bindInput } from '../../hooks/useSubmitForm';
import { fetchChapter } from '../../lib/api/chapters';
import { useSession } from '../../state/SessionContext';
import { FormInput } from '../FormInput';
import { FormScreenLayout } from '../FormScreenLayout';

function buildChapterValues(chapter: ChapterSummary | undefined): { name: string; description: string } {
  return { name: chapter?.name ?? '', description: chapter?.description ?? '' };
}

/** Without `chapter`, the editor creates one. */
type Props = { chapter?: ChapterSummary; onSaved(chapterId: string): void };

export function ChapterEditor({ chapter, onSaved }: Props): ReactElement {
  const { api } = useSession();
  const saveChapter = useSaveChapter(chapter?.id);
  const draftForm = useDraftForm({
    draftName: `chapter:${chapter?.id ?? 'new'}`,
    initialValues: buildChapterValues(chapter),
    fetchLatestValues: chapter && (() => fetchChapter(api, chapter.id).then(buildChapterValues)),
    async onSubmit(values, clientId) {
      const savedChapter = await saveChapter.mutateAsync(chapterInputSchema.parse({ ...values, clientId }));
      onSaved(savedChapter.id);
    },
  });
  const { form } = draftForm;

  return (
    <FormScreenLayout
      title={chapter ? 'Edit Chapter' : 'New Chapter'}
      submitLabel={chapter ? 'Save' : 'Create'}
      draftForm={draftForm}
    >
      <form.Field name="name">
        {(field) => (
          <FormInput
            label="Name"
            {...bindInput(field)}
            placeholder="Your firm, team or project"
            autoCapitalize="words"
          />
        )}
      </form.Field>
      <form.Field name="description">
        {(field) => (
          <FormInput
            label="Description"
            hint="Chapters are unlisted. People you invite see only the name and description until they accept."
            {...bindInput(field)}
            multiline
          />
        )}
      </form.Field>
    </FormScreenLayout>
  );
}
