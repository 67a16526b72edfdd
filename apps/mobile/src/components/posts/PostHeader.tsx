import { joinDetails, type Post } from '@tiebeam/contracts';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRelativeTime } from '../../hooks/useRelativeTime';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { spacing, TOUCH_TARGET_SIZE } from '../../theme';
import { AppText } from '../AppText';
import { PressableArea } from '../PressableArea';
import { UserAvatar } from '../UserAvatar';
import { PostMenuButton } from './PostMenuButton';

type Props = { post: Post; hasChapterLink?: boolean; onDeleted?(): void };

export function PostHeader({ post, hasChapterLink = true, onDeleted }: Props): ReactElement {
  const navigation = useStackNavigation();
  const relativeTime = useRelativeTime(post.createdAt);
  const chapter = hasChapterLink ? post.chapter : null;
  const caption = chapter ? `in ${chapter.name}` : post.author.headline;
  const openChapter = chapter ? (): void => navigation.navigate('Chapter', { chapterId: chapter.id }) : undefined;

  return (
    <View style={styles.row}>
      <PressableArea
        aria-label={post.author.displayName}
        accessibilityHint={joinDetails([caption, relativeTime])}
        onPress={() => navigation.navigate('Profile', { userId: post.authorId })}
        style={styles.author}
      >
        <UserAvatar user={post.author} size={40} />
        <View style={styles.text}>
          <AppText weight="semibold" numberOfLines={1}>
            {post.author.displayName}
          </AppText>
          <View style={styles.details}>
            {caption ? (
              <AppText
                size="caption"
                color={chapter ? 'link' : 'secondaryText'}
                numberOfLines={1}
                onPress={openChapter}
                style={styles.caption}
              >
                {caption}
              </AppText>
            ) : null}
            <AppText size="caption" color="secondaryText" style={styles.time}>
              {caption ? ` · ${relativeTime}` : relativeTime}
            </AppText>
          </View>
        </View>
      </PressableArea>
      <PostMenuButton post={post} onOpenChapter={openChapter} onDeleted={onDeleted} />
    </View>
  );
}

const styles = StyleSheet.create({
  // The margin aligns the menu's icon, not its touch target, with the content below.
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.md },
  author: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: TOUCH_TARGET_SIZE },
  text: { flex: 1 },
  details: { flexDirection: 'row' },
  caption: { flexShrink: 1 },
  time: { flexShrink: 0 },
});
