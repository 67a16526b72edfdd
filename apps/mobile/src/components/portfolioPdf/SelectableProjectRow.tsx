import { joinDetails, type Project } from '@tiebeam/contracts';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { PressableArea } from '../PressableArea';
import { ProjectCover } from '../projects/ProjectCover';
import { SelectionMark } from '../SelectionMark';

type Props = { project: Project; isSelected: boolean; onToggle(): void };

export function SelectableProjectRow({ project, isSelected, onToggle }: Props): ReactElement {
  const details = joinDetails([project.type, project.year]);
  return (
    <PressableArea
      role="checkbox"
      aria-label={project.title}
      aria-checked={isSelected}
      onPress={onToggle}
      style={styles.row}
    >
      <ProjectCover photoKey={project.photoKeys[0]} width={80} />
      <View style={styles.text}>
        <AppText weight="semibold" numberOfLines={2}>
          {project.title}
        </AppText>
        {details ? (
          <AppText size="small" color="secondaryText" numberOfLines={1}>
            {details}
          </AppText>
        ) : null}
      </View>
      <SelectionMark isSelected={isSelected} />
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
});
