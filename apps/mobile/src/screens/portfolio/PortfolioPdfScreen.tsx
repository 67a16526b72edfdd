import type { ReactElement } from 'react';
import { EmptyListView } from '../../components/EmptyListView';
import { PortfolioPdfForm } from '../../components/portfolioPdf/PortfolioPdfForm';
import { QueryStatusView } from '../../components/QueryStatusView';
import { StackScreenLayout } from '../../components/StackScreenLayout';
import { useAllOwnProjects } from '../../hooks/useProjects';
import type { ScreenProps } from '../../types/navigation';

export function PortfolioPdfScreen({ navigation }: ScreenProps<'PortfolioPdf'>): ReactElement {
  const projectsQuery = useAllOwnProjects();
  const projects = projectsQuery.data;

  function renderContent(): ReactElement {
    if (!projects) return <QueryStatusView query={projectsQuery} />;
    if (projects.length > 0) return <PortfolioPdfForm projects={projects} />;
    return (
      <EmptyListView
        icon="document-text-outline"
        title="A portfolio for your next bid"
        message="Add a project, then share your work as a PDF from here."
        action={{ label: 'Add a project', onPress: () => navigation.navigate('NewProject') }}
      />
    );
  }

  return <StackScreenLayout title="Portfolio PDF">{renderContent()}</StackScreenLayout>;
}
