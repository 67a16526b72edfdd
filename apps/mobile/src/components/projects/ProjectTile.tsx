import { joinDetails, type Project } from '@tiebeam/contracts';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useProjectTileWidth } from '../../hooks/useProjectTileWidth';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { PressableArea } from '../PressableArea';
import { ProjectCover } from './ProjectCover';

type Props = { project: Project };

/** A cell of the two-column portfolio grid. */
export function ProjectTile({ project }: Props): ReactElement {
  const navigation = useStackNavigation();
  const width = useProjectTileWidth();
  const details = joinDetails([project.role, project.year]);

  return (
    <PressableArea
      aria-label={project.title}
      accessibilityHint={details}
      onPress={() => navigation.navigate('Project', { projectId: project.id })}
    >
      <ProjectCover photoKey={project.photoKeys[0]} width={width} />
      <AppText size="small" weight="semibold" numberOfLines={2} style={styles.title}>
        {project.title}
      </AppText>
      {details ? (
        <AppText size="caption" color="secondaryText" numberOfLines={1}>
          {details}
        </AppText>
      ) : null}
    </PressableArea>
  );
}

const styles = StyleSheet.create({ title: { marginTop: spacing.xs } });
