import type { FollowListKind, Profile } from '@tiebeam/contracts';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFollowerCount } from '../../hooks/useFollows';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { spacing, TOUCH_TARGET_SIZE } from '../../theme';
import { AppText } from '../AppText';
import { PressableArea } from '../PressableArea';

type CountProps = { count: number; noun: string };

function CountText({ count, noun }: CountProps): ReactElement {
  return (
    <AppText size="small" color="onHeader">
      <AppText size="small" weight="bold" color="onHeader">
        {count.toLocaleString('en-US')}
      </AppText>{' '}
      {noun}
    </AppText>
  );
}

type Props = { profile: Profile };

export function ProfileCounts({ profile }: Props): ReactElement {
  const navigation = useStackNavigation();
  const followerCount = useFollowerCount(profile);
  const { userId, displayName, projectCount, followingCount } = profile;

  function openList(kind: FollowListKind): void {
    navigation.navigate('Follows', { userId, displayName, kind });
  }

  return (
    <View style={styles.row}>
      <CountText count={projectCount} noun={projectCount === 1 ? 'project' : 'projects'} />
      <PressableArea onPress={() => openList('followers')} style={styles.target}>
        <CountText count={followerCount} noun={followerCount === 1 ? 'follower' : 'followers'} />
      </PressableArea>
      <PressableArea onPress={() => openList('following')} style={styles.target}>
        <CountText count={followingCount} noun="following" />
      </PressableArea>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.lg },
  target: { minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center' },
});
