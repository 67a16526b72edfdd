import { formatProfession, isFullProfile, joinDetails, type Profile, type RestrictedProfile } from '@tiebeam/contracts';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStyles } from '../../hooks/useStyles';
import { defineStyles, spacing } from '../../theme';
import { AppText } from '../AppText';
import { UserAvatar } from '../UserAvatar';
import { ProfileCounts } from './ProfileCounts';

type Props = { profile: Profile | RestrictedProfile };

export function ProfileHeader({ profile }: Props): ReactElement {
  const styles = useStyles(buildStyles);
  const hasDetails = isFullProfile(profile);
  const details = hasDetails ? [formatProfession(profile.profession), profile.location] : [];

  return (
    <View style={[styles.header, !hasDetails && styles.withoutCounts]}>
      <View style={styles.identity}>
        <UserAvatar user={profile} size={72} />
        <View style={styles.text}>
          <AppText role="heading" size="title" weight="bold" color="onHeader" numberOfLines={4}>
            {profile.displayName}
          </AppText>
          {hasDetails && profile.headline ? (
            <AppText size="small" color="onHeader">
              {profile.headline}
            </AppText>
          ) : null}
          <AppText size="small" color="onHeaderSecondary">
            {joinDetails([...details, profile.isPublic ? null : 'Private'])}
          </AppText>
        </View>
      </View>
      {hasDetails && <ProfileCounts profile={profile} />}
    </View>
  );
}

const buildStyles = defineStyles(({ colors }) => ({
  header: { paddingHorizontal: spacing.lg, backgroundColor: colors.header },
  withoutCounts: { paddingBottom: spacing.lg },
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
}));
