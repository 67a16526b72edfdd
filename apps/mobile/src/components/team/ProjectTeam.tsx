import { LIMITS, type ProjectDetail } from '@tiebeam/contracts';
import type { ReactElement } from 'react';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useSession } from '../../state/SessionContext';
import { ActionItem } from '../ActionItem';
import { Panel } from '../Panel';
import { ContributorItem } from './ContributorItem';

type Props = { project: ProjectDetail };

export function ProjectTeam({ project }: Props): ReactElement | null {
  const navigation = useStackNavigation();
  const isOwnProject = useSession().userId === project.ownerId;
  const { contributors } = project;

  if (contributors.length === 0 && !isOwnProject) return null;
  return (
    <Panel title="Project team">
      {contributors.map((contributor) => (
        <ContributorItem key={contributor.id} contributor={contributor} isOwnProject={isOwnProject} />
      ))}
      {isOwnProject && contributors.length < LIMITS.contributorCount && (
        <ActionItem
          icon="person-add-outline"
          label="Add team member"
          detail="Others see them here once they confirm."
          hasChevron
          onPress={() => navigation.navigate('AddContributor', { projectId: project.id })}
        />
      )}
    </Panel>
  );
}
