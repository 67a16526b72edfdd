import type { Project } from '@tiebeam/contracts';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Sortable from 'react-native-sortables';
import { useStyles } from '../../hooks/useStyles';
import { defineStyles, radius, spacing } from '../../theme';
import { AppIcon } from '../AppIcon';
import { AppText } from '../AppText';
import { ProjectCover } from './ProjectCover';

const ACCESSIBILITY_ACTIONS = [
  { name: 'moveUp', label: 'Move up' },
  { name: 'moveDown', label: 'Move down' },
];

type Props = { project: Project; onMove(offset: number): void };

export function SortableProjectRow({ project, onMove }: Props): ReactElement {
  const styles = useStyles(buildStyles);
  return (
    <View
      accessible
      role="listitem"
      aria-label={`Reorder ${project.title}`}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) => onMove(nativeEvent.actionName === 'moveUp' ? -1 : 1)}
      style={styles.row}
    >
      <ProjectCover photoKey={project.photoKeys[0]} width={72} />
      <AppText weight="semibold" numberOfLines={2} style={styles.title}>
        {project.title}
      </AppText>
      <Sortable.Handle>
        <View style={styles.handle}>
          <AppIcon name="reorder-three" size={28} color="secondaryText" />
        </View>
      </Sortable.Handle>
    </View>
  );
}

const buildStyles = defineStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.lg,
    backgroundColor: colors.surface,
  },
  title: { flex: 1, marginLeft: spacing.md },
  handle: { width: 64, height: 68, alignItems: 'center', justifyContent: 'center' },
}));
