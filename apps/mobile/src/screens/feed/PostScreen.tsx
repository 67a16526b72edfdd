import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { LinkedText } from '../../components/LinkedText';
import { PostActions } from '../../components/posts/PostActions';
import { PostHeader } from '../../components/posts/PostHeader';
import { PostPhotoColumn } from '../../components/posts/PostPhotos';
import { PostProjectLink } from '../../components/posts/PostProjectLink';
import { QueryStatusView } from '../../components/QueryStatusView';
import { StackScreenLayout } from '../../components/StackScreenLayout';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { usePost } from '../../hooks/usePosts';
import { getVisibleData } from '../../lib/queryData';
import { spacing } from '../../theme';
import type { ScreenProps } from '../../types/navigation';

export function PostScreen({ route }: ScreenProps<'Post'>): ReactElement {
  const closeScreen = useCloseScreen();
  const postQuery = usePost(route.params.postId);
  const post = getVisibleData(postQuery);

  return (
    <StackScreenLayout title="Post">
      {post ? (
        <ScrollView contentContainerStyle={styles.content}>
          <PostHeader post={post} onDeleted={closeScreen} />
          {post.text ? <LinkedText text={post.text} selectable /> : null}
          <PostPhotoColumn photos={post.photos} />
          {post.project && <PostProjectLink project={post.project} />}
          <PostActions post={post} />
        </ScrollView>
      ) : (
        <QueryStatusView query={postQuery} />
      )}
    </StackScreenLayout>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
