import type { PostProject } from '@tiebeam/contracts';
import type { ReactElement } from 'react';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { formatProjectDetails } from '../../lib/formatting';
import { LinkCard } from '../LinkCard';

type Props = { project: PostProject };

export function PostProjectLink({ project }: Props): ReactElement {
  const navigation = useStackNavigation();

  if (project.state !== 'available') {
    return <LinkCard title={project.state === 'deleted' ? 'No longer available' : 'Private project'} />;
  }
  return (
    <LinkCard
      title={project.title}
      subtitle={formatProjectDetails(project)}
      photoKey={project.coverKey}
      onPress={() => navigation.navigate('Project', { projectId: project.id })}
    />
  );
}
