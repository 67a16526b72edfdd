import type { RestrictedProfile } from '@tiebeam/contracts';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useFollowStatus } from '../../hooks/useFollows';
import { spacing } from '../../theme';
import { EmptyListView } from '../EmptyListView';
import { ProfileHeader } from '../profile/ProfileHeader';
import { QueryStatusView } from '../QueryStatusView';
import { ConnectButtons } from './ConnectButtons';

type Props = { profile: RestrictedProfile };

export function PrivateProfileView({ profile }: Props): ReactElement {
  const statusQuery = useFollowStatus(profile.userId);

  return (
    <ScrollView>
      <ProfileHeader profile={profile} />
      <View style={styles.actions}>
        {statusQuery.data ? (
          <ConnectButtons person={{ ...profile, ...statusQuery.data }} />
        ) : (
          <QueryStatusView query={statusQuery} />
        )}
      </View>
      <EmptyListView
        icon="lock-closed-outline"
        title="This profile is private"
        message="You will see their work once you follow each other or share a Chapter."
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({ actions: { padding: spacing.lg } });
