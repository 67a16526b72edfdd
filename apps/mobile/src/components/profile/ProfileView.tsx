import type { Profile } from '@tiebeam/contracts';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRefreshProfileSections } from '../../hooks/useProfiles';
import { useProjectPages } from '../../hooks/useProjects';
import { spacing } from '../../theme';
import { PagedList } from '../PagedList';
import { ProjectTile } from '../projects/ProjectTile';
import { RecommendationSection } from '../recommendations/RecommendationSection';
import { SectionTitle } from '../SectionTitle';
import { WorkedOnSection } from '../team/WorkedOnSection';
import { CredentialList } from './CredentialList';
import { ProfileHeader } from './ProfileHeader';

type Props = { profile: Profile; actions: ReactNode; emptyPortfolioView: ReactElement; onRefresh(): Promise<unknown> };

export function ProfileView({ profile, actions, emptyPortfolioView, onRefresh }: Props): ReactElement {
  const projectsQuery = useProjectPages(profile);
  const refreshSections = useRefreshProfileSections(profile.userId);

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
      footer={
        <View style={styles.footer}>
          <WorkedOnSection userId={profile.userId} />
          <RecommendationSection subject={profile} />
        </View>
      }
      onRefresh={() => Promise.all([onRefresh(), refreshSections()])}
    />
  );
}

const styles = StyleSheet.create({
  sections: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
  footer: { gap: spacing.xl, paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.xl },
  leftCell: { paddingLeft: spacing.lg, paddingRight: spacing.md / 2, paddingBottom: spacing.md },
  rightCell: { paddingLeft: spacing.md / 2, paddingRight: spacing.lg, paddingBottom: spacing.md },
});
