import type { ReactElement } from 'react';
import { ProjectEditor } from '../../components/projects/ProjectEditor';

export function NewProjectScreen(): ReactElement {
  return <ProjectEditor />;
}
