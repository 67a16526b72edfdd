import { createProjectPhotosSchema, LIMITS, projectFieldsSchema, type Project } from '@tiebeam/contracts';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { useDraftForm } from '../../hooks/useDraftForm';
import { usePhotoPicker } from '../../hooks/usePhotoPicker';
import { useSaveProject } from '../../hooks/useProjects';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { bindInput, getFieldError } from '../../hooks/useSubmitForm';
import { fetchProject } from '../../lib/api/projects';
import { useSession } from '../../state/SessionContext';
import { spacing } from '../../theme';
import type { DraftPhoto } from '../../types/photos';
import { FormInput } from '../FormInput';
import { FormScreenLayout } from '../FormScreenLayout';
import { PhotoListField } from '../photos/PhotoListField';

const projectFormSchema = projectFieldsSchema.extend({ photos: createProjectPhotosSchema(z.custom<DraftPhoto>()) });

type ProjectValues = Pick<Project, 'title' | 'role' | 'type' | 'location' | 'description'> & {
  year: string;
  photos: DraftPhoto[];
};

function buildProjectValues(project: Project | undefined): ProjectValues {
  return {
    photos: project?.photoKeys.map((key): DraftPhoto => ({ key })) ?? [],
    title: project?.title ?? '',
    role: project?.role ?? '',
    type: project?.type ?? '',
    location: project?.location ?? '',
    year: String(project?.year ?? ''),
    description: project?.description ?? '',
  };
}

/** Without `project`, the editor creates one. */
type Props = { project?: Project };

export function ProjectEditor({ project }: Props): ReactElement {
  const navigation = useStackNavigation();
  const { api } = useSession();
  const saveProject = useSaveProject(project?.id);
  const draftName = `project:${project?.id ?? 'new'}`;

  const draftForm = useDraftForm({
    draftName,
    initialValues: buildProjectValues(project),
    fetchLatestValues: project && (() => fetchProject(api, project.id).then(buildProjectValues)),
    async onSubmit(values, clientId) {
      const { photos, ...fields } = projectFormSchema.parse(values);
      await saveProject.mutateAsync({ fields: { ...fields, clientId }, photos });
      if (navigation.isFocused()) navigation.popTo('Tabs', { screen: 'OwnProfile' });
    },
  });
  const { form, values } = draftForm;

  const picker = usePhotoPicker({
    destination: draftName,
    maxCount: LIMITS.projectPhotoCount - values.photos.length,
    onPick: (photo) => form.pushFieldValue('photos', photo),
  });

  return (
    <FormScreenLayout
      title={project ? 'Edit project' : 'New project'}
      draftForm={draftForm}
      isSubmitDisabled={picker.isImporting}
    >
      <form.Field name="photos">
        {(field) => (
          <PhotoListField
            photos={field.state.value}
            maxCount={LIMITS.projectPhotoCount}
            picker={picker}
            hasCover
            error={getFieldError(field)}
            onChange={field.handleChange}
          />
        )}
      </form.Field>
      <form.Field name="title">
        {(field) => <FormInput label="Title" {...bindInput(field)} autoCapitalize="words" />}
      </form.Field>
      <View style={styles.row}>
        <form.Field name="role">
          {(field) => <FormInput label="Role" {...bindInput(field)} containerStyle={styles.column} />}
        </form.Field>
        <form.Field name="type">
          {(field) => <FormInput label="Type" {...bindInput(field)} containerStyle={styles.column} />}
        </form.Field>
      </View>
      <View style={styles.row}>
        <form.Field name="location">
          {(field) => (
            <FormInput label="Location" {...bindInput(field)} autoCapitalize="words" containerStyle={styles.column} />
          )}
        </form.Field>
        <form.Field name="year">
          {(field) => (
            <FormInput label="Year" {...bindInput(field)} inputMode="numeric" containerStyle={styles.column} />
          )}
        </form.Field>
      </View>
      <form.Field name="description">
        {(field) => <FormInput label="Description" {...bindInput(field)} multiline />}
      </form.Field>
    </FormScreenLayout>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: spacing.md }, column: { flex: 1 } });
