import type { Profile } from '@tiebeam/contracts';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useProjectPages } from '../../hooks/useProjects';
import { spacing } from '../../theme';
import { PagedList } from '../PagedList';
import { ProjectTile } from '../projects/ProjectTile';
import { SectionTitle } from '../SectionTitle';
import { CredentialList } from './CredentialList';
import { ProfileHeader } from './ProfileHeader';

type Props = { profile: Profile; actions: ReactNode; emptyPortfolioView: ReactElement; onRefresh(): Promise<unknown> };

export function ProfileView({ profile, actions, emptyPortfolioView, onRefresh }: Props): ReactElement {
  const projectsQuery = useProjectPages(profile);

  return (
    <PagedList
      query={projectsQuery}
      numColumns={2}
      keyExtractor={(project) => project.id}
      renderItem={({ item, index }) => (
        <View style={index % 2 === 0 ? styles.leftCell : styles.rightCell}>
          <ProjectTile project={item} />
        </View>
      )}
      ListHeaderComponent={
        <>
          <ProfileHeader profile={profile} />
          <View style={styles.sections}>
            {actions}
            <CredentialList credentials={profile.credentials} />
            <SectionTitle title="Portfolio" />
          </View>
        </>
      }
      emptyView={emptyPortfolioView}
      onRefresh={onRefresh}
    />
  );
}

const styles = StyleSheet.create({
  sections: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
  leftCell: { paddingLeft: spacing.lg, paddingRight: spacing.md / 2, paddingBottom: spacing.md },
  rightCell: { paddingLeft: spacing.md / 2, paddingRight: spacing.lg, paddingBottom: spacing.md },
});
