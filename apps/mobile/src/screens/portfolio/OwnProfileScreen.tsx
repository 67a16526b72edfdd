import type { ReactElement } from 'react';
import { Share } from 'react-native';
import { EmptyListView } from '../../components/EmptyListView';
import { IconButton } from '../../components/IconButton';
import { OwnProfileActions } from '../../components/profile/OwnProfileActions';
import { ProfileView } from '../../components/profile/ProfileView';
import { TabScreenLayout } from '../../components/TabScreenLayout';
import { useAccount, useOwnProfile } from '../../hooks/useAccount';
import { useRefreshProfileSections } from '../../hooks/useProfiles';
import { useRefetchOnTabPress } from '../../hooks/useRefetchOnTabPress';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useOverlay } from '../../state/OverlayContext';

export function OwnProfileScreen(): ReactElement {
  const navigation = useStackNavigation();
  const { showError } = useOverlay();
  const { refetch } = useAccount();
  const profile = useOwnProfile();
  const refreshSections = useRefreshProfileSections(profile.userId);
  useRefetchOnTabPress(() => Promise.all([refetch(), refreshSections()]));

  return (
    <TabScreenLayout
      title="Profile"
      actions={
        <>
          <IconButton
            icon="document-text-outline"
            label="Portfolio PDF"
            onPress={() => navigation.navigate('PortfolioPdf')}
          />
          <IconButton
            icon="share-outline"
            label="Share profile link"
            onPress={() => void Share.share({ message: profile.publicUrl }).catch(showError)}
          />
          <IconButton icon="settings-outline" label="Settings" onPress={() => navigation.navigate('Settings')} />
        </>
      }
    >
      <ProfileView
        profile={profile}
        actions={<OwnProfileActions />}
        onRefresh={refetch}
        emptyPortfolioView={
          <EmptyListView
            icon="images-outline"
            title="Show your work"
            message="A title and one photo are enough to start."
            action={{ label: 'Add your first project', onPress: () => navigation.navigate('NewProject') }}
          />
        }
      />
    </TabScreenLayout>
  );
}
