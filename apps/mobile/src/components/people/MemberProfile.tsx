import { isFullProfile } from '@tiebeam/contracts';
import type { ReactElement } from 'react';
import { useProfile } from '../../hooks/useProfiles';
import { getVisibleData } from '../../lib/queryData';
import { useSession } from '../../state/SessionContext';
import { EmptyListView } from '../EmptyListView';
import { OwnProfileActions } from '../profile/OwnProfileActions';
import { ProfileView } from '../profile/ProfileView';
import { QueryStatusScreen } from '../QueryStatusScreen';
import { StackScreenLayout } from '../StackScreenLayout';
import { MemberProfileActions } from './MemberProfileActions';
import { PrivateProfileView } from './PrivateProfileView';
import { ProfileMenuButton } from './ProfileMenuButton';

type Props = { userId: string };

/** The whole screen of any member's profile, the user's own included. */
export function MemberProfile({ userId }: Props): ReactElement {
  const isOwnProfile = useSession().userId === userId;
  const profileQuery = useProfile(userId);
  const profile = getVisibleData(profileQuery);

  if (!profile) return <QueryStatusScreen title="Profile" query={profileQuery} />;
  return (
    <StackScreenLayout title={`@${profile.handle}`} actions={<ProfileMenuButton user={profile} />}>
      {isFullProfile(profile) ? (
        <ProfileView
          profile={profile}
          actions={isOwnProfile ? <OwnProfileActions /> : <MemberProfileActions profile={profile} />}
          emptyPortfolioView={<EmptyListView icon="images-outline" title="No projects yet" />}
          onRefresh={profileQuery.refetch}
        />
      ) : (
        <PrivateProfileView profile={profile} />
      )}
    </StackScreenLayout>
  );
}
