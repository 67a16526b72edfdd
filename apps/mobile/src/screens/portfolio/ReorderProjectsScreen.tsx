import type { Project } from '@tiebeam/contracts';
import * as Haptics from 'expo-haptics';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { DraftNotice } from '../../components/DraftNotice';
import { EmptyListView } from '../../components/EmptyListView';
import { ErrorNotice } from '../../components/ErrorNotice';
import { SortableProjectRow } from '../../components/projects/SortableProjectRow';
import { QueryStatusView } from '../../components/QueryStatusView';
import { StackScreenLayout } from '../../components/StackScreenLayout';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useAllOwnProjects, useSaveProjectOrder } from '../../hooks/useProjects';
import { moveItem } from '../../lib/arrays';
import { spacing } from '../../theme';

/** Orders `projects` by `draftIds`. Projects added since the draft was made come last. */
function applyDraftOrder(projects: Project[], draftIds: string[]): Project[] {
  const draftedProjects = draftIds.flatMap((id) => projects.find((project) => project.id === id) ?? []);
  return [...draftedProjects, ...projects.filter((project) => !draftIds.includes(project.id))];
}

export function ReorderProjectsScreen(): ReactElement {
  const closeScreen = useCloseScreen();
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();
  const projectsQuery = useAllOwnProjects();
  const saveOrder = useSaveProjectOrder();
  const storedProjects = projectsQuery.data ?? [];

  const draftForm = useDraftForm<{ projectIds: string[] }>({
    draftName: 'projectOrder',
    initialValues: { projectIds: [] },
    async onSubmit({ projectIds }) {
      // Without a drag, saving the cached order could revert a newer one.
      if (projectIds.length > 0) {
        await saveOrder.mutateAsync(applyDraftOrder(storedProjects, projectIds).map((project) => project.id));
      }
      closeScreen();
    },
  });
  const { form, values, submit, isSubmitting, errorMessage, hasDraft, discardDraft } = draftForm;
  const projects = applyDraftOrder(storedProjects, values.projectIds);

  function changeOrder(orderedProjects: Project[]): void {
    form.setFieldValue(
      'projectIds',
      orderedProjects.map((project) => project.id),
    );
  }

  if (projects.length < 2) {
    return (
      <StackScreenLayout title="Reorder portfolio">
        {projectsQuery.data ? (
          <EmptyListView
            icon="swap-vertical"
            title="Nothing to reorder yet"
            message="Add two or more projects, then arrange them here."
          />
        ) : (
          <QueryStatusView query={projectsQuery} />
        )}
      </StackScreenLayout>
    );
  }
  return (
    <StackScreenLayout
      title="Reorder portfolio"
      actions={<ActionButton label="Save" variant="header" isBusy={isSubmitting} onPress={submit} />}
    >
      <ErrorNotice message={errorMessage} style={styles.notice} />
      <Animated.ScrollView ref={scrollViewRef} contentContainerStyle={styles.content}>
        <AppText size="small" color="secondaryText">
          Drag a project by its handle. Visitors see the top one first.
        </AppText>
        <Sortable.Grid
          data={projects}
          columns={1}
          rowGap={spacing.sm}
          customHandle
          dragActivationDelay={0}
          activeItemScale={1.03}
          overDrag="vertical"
          scrollableRef={scrollViewRef}
          onDragStart={() => void Haptics.selectionAsync()}
          onDragEnd={({ data }) => changeOrder(data)}
          renderItem={({ item, index }) => (
            <SortableProjectRow
              project={item}
              onMove={(offset) => changeOrder(moveItem(projects, index, index + offset))}
            />
          )}
        />
        {hasDraft && <DraftNotice onDiscard={discardDraft} />}
      </Animated.ScrollView>
    </StackScreenLayout>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: spacing.lg, marginTop: spacing.sm },
  content: { gap: spacing.md, padding: spacing.lg },
});
