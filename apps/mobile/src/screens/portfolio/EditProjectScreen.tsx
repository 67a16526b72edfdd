import type { ReactElement } from 'react';
import { ProjectEditor } from '../../components/projects/ProjectEditor';
import { QueryStatusView } from '../../components/QueryStatusView';
import { StackScreenLayout } from '../../components/StackScreenLayout';
import { useProject } from '../../hooks/useProjects';
import type { ScreenProps } from '../../types/navigation';

export function EditProjectScreen({ route }: ScreenProps<'EditProject'>): ReactElement {
  const projectQuery = useProject(route.params.projectId);

  if (projectQuery.data) return <ProjectEditor project={projectQuery.data} />;
  return (
    <StackScreenLayout title="Edit project">
      <QueryStatusView query={projectQuery} />
    </StackScreenLayout>
  );
}
