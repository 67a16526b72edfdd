import { joinDetails, type Contribution } from '@tiebeam/contracts';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { LinkCard } from '../LinkCard';
import { RemoveContributorButton } from './RemoveContributorButton';

type Props = { contribution: Contribution };

export function ContributionItem({ contribution }: Props): ReactElement {
  const navigation = useStackNavigation();
  const { id, role, owner, project } = contribution;

  // The contributor cannot open this project to leave its team, so the row offers that.
  if (!project) {
    return (
      <View style={styles.row}>
        <View style={styles.card}>
          <LinkCard title={joinDetails([`Private project of ${owner.displayName}`, role])} />
        </View>
        <RemoveContributorButton contributorId={id} label="Leave this team" />
      </View>
    );
  }
  return (
    <LinkCard
      title={project.title}
      subtitle={`${joinDetails([role, project.year])}\nWith ${owner.displayName}`}
      photoKey={project.coverKey}
      onPress={() => navigation.navigate('Project', { projectId: project.id })}
    />
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'center' }, card: { flex: 1 } });
