import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAllOwnProjects } from '../../hooks/useProjects';
import { spacing } from '../../theme';
import { ActionButton } from '../ActionButton';
import { FieldError } from '../FieldError';
import { FieldLabel } from '../FieldLabel';
import { IconButton } from '../IconButton';
import { LinkCard } from '../LinkCard';
import { PostProjectSheet } from './PostProjectSheet';

type Props = { projectId: string | null; error?: string; onChange(projectId: string | null): void };

export function PostProjectField({ projectId, error, onChange }: Props): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const project = useAllOwnProjects().data?.find(({ id }) => id === projectId);

  function openSheet(): void {
    setIsSheetOpen(true);
  }

  function selectProject(selectedId: string): void {
    setIsSheetOpen(false);
    onChange(selectedId);
  }

  return (
    <View style={styles.field}>
      <FieldLabel>Project</FieldLabel>
      {projectId ? (
        <View style={styles.row}>
          <View style={styles.card}>
            <LinkCard title={project?.title ?? 'Linked project'} photoKey={project?.photoKeys[0]} onPress={openSheet} />
          </View>
          <IconButton icon="close" label="Remove project link" color="secondaryText" onPress={() => onChange(null)} />
        </View>
      ) : (
        <ActionButton label="Link a project" icon="link-outline" variant="outlined" onPress={openSheet} />
      )}
      <FieldError message={error} />
      {isSheetOpen && <PostProjectSheet onSelect={selectProject} onClose={() => setIsSheetOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center' },
  card: { flex: 1 },
});
