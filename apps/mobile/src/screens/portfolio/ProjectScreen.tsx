import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { LinkedText } from '../../components/LinkedText';
import { PersonItem } from '../../components/PersonItem';
import { ProjectActions } from '../../components/projects/ProjectActions';
import { ProjectFacts } from '../../components/projects/ProjectFacts';
import { ProjectGallery } from '../../components/projects/ProjectGallery';
import { QueryStatusScreen } from '../../components/QueryStatusScreen';
import { StackScreenLayout } from '../../components/StackScreenLayout';
import { ProjectTeam } from '../../components/team/ProjectTeam';
import { useProject } from '../../hooks/useProjects';
import { getVisibleData } from '../../lib/queryData';
import { spacing } from '../../theme';
import type { ScreenProps } from '../../types/navigation';

export function ProjectScreen({ navigation, route }: ScreenProps<'Project'>): ReactElement {
  const projectQuery = useProject(route.params.projectId);
  const project = getVisibleData(projectQuery);

  if (!project) return <QueryStatusScreen title="Project" query={projectQuery} />;
  return (
    <StackScreenLayout title="Project" actions={<ProjectActions project={project} />}>
      <ScrollView>
        <ProjectGallery photoKeys={project.photoKeys} />
        <AppText role="heading" size="title" weight="bold" style={styles.title}>
          {project.title}
        </AppText>
        <PersonItem
          user={project.owner}
          details={[`@${project.owner.handle}`]}
          onPress={() => navigation.navigate('Profile', { userId: project.ownerId })}
        />
        <View style={styles.sections}>
          <ProjectFacts project={project} />
          {project.description ? <LinkedText text={project.description} selectable /> : null}
          <ProjectTeam project={project} />
        </View>
      </ScrollView>
    </StackScreenLayout>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
  sections: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingBottom: spacing.xl },
});
