import type { ReactElement } from 'react';
import { ProjectEditor } from '../../components/projects/ProjectEditor';
import { QueryStatusScreen } from '../../components/QueryStatusScreen';
import { useProject } from '../../hooks/useProjects';
import type { ScreenProps } from '../../types/navigation';

export function EditProjectScreen({ route }: ScreenProps<'EditProject'>): ReactElement {
  const projectQuery = useProject(route.params.projectId);

  if (projectQuery.data) return <ProjectEditor project={projectQuery.data} />;
  return <QueryStatusScreen title="Edit project" query={projectQuery} />;
}
