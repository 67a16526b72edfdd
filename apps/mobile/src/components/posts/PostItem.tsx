import type { Post } from '@tiebeam/contracts';
import { memo, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useStyles } from '../../hooks/useStyles';
import { defineStyles, spacing } from '../../theme';
import { PressableArea } from '../PressableArea';
import { PostActions } from './PostActions';
import { PostExcerpt } from './PostExcerpt';
import { PostHeader } from './PostHeader';
import { PostPhotoGrid } from './PostPhotos';
import { PostProjectLink } from './PostProjectLink';

type Props = { post: Post; hasChapterLink: boolean };

/** A post in a list. A tap outside its controls opens the post; screen readers do that from its text. */
export const PostItem = memo(function PostItem({ post, hasChapterLink }: Props): ReactElement {
  const styles = useStyles(buildStyles);
  const navigation = useStackNavigation();

  function openPost(): void {
    navigation.navigate('Post', { postId: post.id });
  }

  return (
    <Pressable accessible={false} tabIndex={-1} onPress={openPost} style={styles.item}>
      <View style={styles.content}>
        <PostHeader post={post} hasChapterLink={hasChapterLink} />
        {post.text ? (
          <PressableArea accessibilityHint="Opens the post" onPress={openPost}>
            <PostExcerpt text={post.text} />
          </PressableArea>
        ) : null}
        <PostPhotoGrid photos={post.photos} />
        {post.project && <PostProjectLink project={post.project} />}
      </View>
      <PostActions post={post} />
    </Pressable>
  );
});

const buildStyles = defineStyles(({ colors }) => ({
  item: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  content: { gap: spacing.sm },
}));
