import { useBottomSheetScrollableCreator } from '@gorhom/bottom-sheet';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAllOwnProjects } from '../../hooks/useProjects';
import { formatProjectDetails } from '../../lib/formatting';
import { spacing } from '../../theme';
import { EmptyListView } from '../EmptyListView';
import { LinkCard } from '../LinkCard';
import { ModalSheet } from '../ModalSheet';
import { QueryStatusView } from '../QueryStatusView';
import { SheetTitle } from '../SheetTitle';

type Props = { onSelect(projectId: string): void; onClose(): void };

/** Lets the user choose one of their projects. */
export function PostProjectSheet({ onSelect, onClose }: Props): ReactElement {
  const projectsQuery = useAllOwnProjects();
  const SheetScrollView = useBottomSheetScrollableCreator();

  return (
    <ModalSheet height="60%" onClose={onClose}>
      <SheetTitle>Your projects</SheetTitle>
      <FlashList
        data={projectsQuery.data}
        keyExtractor={(project) => project.id}
        renderScrollComponent={SheetScrollView}
        renderItem={({ item: project }) => (
          <View style={styles.row}>
            <LinkCard
              title={project.title}
              subtitle={formatProjectDetails(project)}
              photoKey={project.photoKeys[0]}
              onPress={() => onSelect(project.id)}
            />
          </View>
        )}
        ListEmptyComponent={
          projectsQuery.data ? (
            <EmptyListView
              icon="images-outline"
              title="No projects yet"
              message="Add a project on your Profile, then link it here."
            />
          ) : (
            <QueryStatusView query={projectsQuery} />
          )
        }
      />
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
