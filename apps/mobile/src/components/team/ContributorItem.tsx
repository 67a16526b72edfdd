import type { Contributor } from '@tiebeam/contracts';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useSession } from '../../state/SessionContext';
import { spacing } from '../../theme';
import { PersonItem } from '../PersonItem';
import { ContributorRequestActions } from './ContributorRequestActions';
import { RemoveContributorButton } from './RemoveContributorButton';

type Props = { contributor: Contributor; isOwnProject: boolean };

export function ContributorItem({ contributor, isOwnProject }: Props): ReactElement {
  const navigation = useStackNavigation();
  const isOwnEntry = useSession().userId === contributor.userId;
  const isPending = contributor.state === 'pending';
  const canRemove = isOwnProject || (isOwnEntry && !isPending);
  const removalLabel = isOwnEntry ? 'Leave this team' : `Remove ${contributor.displayName}`;

  return (
    <View>
      <PersonItem
        user={contributor}
        details={isPending ? [contributor.role, 'Not confirmed yet'] : [contributor.role]}
        accessory={canRemove && <RemoveContributorButton contributorId={contributor.id} label={removalLabel} />}
        onPress={() => navigation.navigate('Profile', { userId: contributor.userId })}
      />
      {isOwnEntry && isPending && (
        <View style={styles.request}>
          <ContributorRequestActions contributorId={contributor.id} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ request: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md } });
