import { formatCount, type Post } from '@tiebeam/contracts';
import * as Haptics from 'expo-haptics';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePostLike } from '../../hooks/usePostLike';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { spacing, TOUCH_TARGET_SIZE } from '../../theme';
import { AppIcon } from '../AppIcon';
import { AppText } from '../AppText';
import { PressableArea } from '../PressableArea';

type Props = { post: Post };

export function PostActions({ post }: Props): ReactElement {
  const navigation = useStackNavigation();
  const { isLiked, likeCount, toggleLike } = usePostLike(post);

  function handleLikePress(): void {
    void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);
    toggleLike();
  }

  return (
    <View style={styles.row}>
      <PressableArea
        aria-label={`${isLiked ? 'Unlike' : 'Like'}, ${formatCount(likeCount, 'like')}`}
        onPress={handleLikePress}
        style={styles.action}
      >
        <AppIcon name={isLiked ? 'heart' : 'heart-outline'} color={isLiked ? 'error' : 'secondaryText'} />
        <AppText size="small" color="secondaryText" style={styles.likeCount}>
          {likeCount > 0 ? likeCount.toLocaleString('en-US') : 'Like'}
        </AppText>
      </PressableArea>
      <PressableArea
        aria-label="Share to chat"
        onPress={() => navigation.navigate('ShareToChat', { kind: 'sharedPost', refId: post.id })}
        style={styles.action}
      >
        <AppIcon name="paper-plane-outline" size={20} color="secondaryText" />
        <AppText size="small" color="secondaryText">
          Share
        </AppText>
      </PressableArea>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: TOUCH_TARGET_SIZE,
    paddingRight: spacing.md,
  },
  // Keeps the Share button still when "Like" becomes a number.
  likeCount: { minWidth: 28 },
});
