import { formatCount, formatProfession, joinDetails, type Profile } from '@tiebeam/contracts';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStyles } from '../../hooks/useStyles';
import { defineStyles, spacing } from '../../theme';
import { AppText } from '../AppText';
import { UserAvatar } from '../UserAvatar';

type Props = { profile: Profile };

export function ProfileHeader({ profile }: Props): ReactElement {
  const styles = useStyles(buildStyles);
  return (
    <View style={styles.header}>
      <View style={styles.identity}>
        <UserAvatar user={profile} size={72} />
        <View style={styles.text}>
          <AppText role="heading" size="title" weight="bold" color="onHeader" numberOfLines={2}>
            {profile.displayName}
          </AppText>
          {profile.headline ? (
            <AppText size="small" color="onHeader">
              {profile.headline}
            </AppText>
          ) : null}
          <AppText size="small" color="onHeaderSecondary">
            {joinDetails([formatProfession(profile.profession), profile.location, profile.isPublic ? null : 'Private'])}
          </AppText>
        </View>
      </View>
      <View style={styles.counts}>
        <AppText size="small" color="onHeader">
          {formatCount(profile.projectCount, 'project')}
        </AppText>
        <AppText size="small" color="onHeader">
          {formatCount(profile.followerCount, 'follower')}
        </AppText>
        <AppText size="small" color="onHeader">
          {profile.followingCount} following
        </AppText>
      </View>
    </View>
  );
}

const buildStyles = defineStyles(({ colors }) => ({
  header: { paddingHorizontal: spacing.lg, backgroundColor: colors.header },
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
  counts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg, paddingVertical: spacing.md },
}));
