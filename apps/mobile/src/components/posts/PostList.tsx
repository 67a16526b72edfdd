import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import type { Post } from '@tiebeam/contracts';
import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PagedQuery } from '../../hooks/usePagedQuery';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { isAccessError } from '../../lib/errors';
import { useSession } from '../../state/SessionContext';
import { FLOATING_BUTTON_INSET, FloatingButton } from '../FloatingButton';
import { PagedList } from '../PagedList';
import { PostItem } from './PostItem';

/** `chapterId` is set for the posts of one Chapter, which is then the audience of a new post. */
type Props = { query: PagedQuery<Post>; emptyView: ReactElement; chapterId?: string };

/** A list of posts under the button that composes one. */
export function PostList({ query, emptyView, chapterId }: Props): ReactElement {
  const navigation = useStackNavigation();
  const { userId } = useSession();
  const listRef = useRef<FlashListRef<Post>>(null);
  useScrollToTop(listRef);

  // Brings a post that the user has just published into view.
  const firstPost = query.data?.pages[0]?.items[0];
  const ownFirstPostId = firstPost?.authorId === userId ? firstPost.id : null;
  useEffect(() => {
    if (ownFirstPostId) listRef.current?.scrollToTop();
  }, [ownFirstPostId]);

  return (
    <View style={styles.container}>
      <PagedList
        ref={listRef}
        query={query}
        keyExtractor={(post) => post.id}
        getItemType={(post) => (post.photos.length > 0 ? 'photos' : 'text')}
        renderItem={({ item }) => <PostItem post={item} hasChapterLink={chapterId === undefined} />}
        emptyView={emptyView}
        contentContainerStyle={FLOATING_BUTTON_INSET}
      />
      {!isAccessError(query.error) && (
        <FloatingButton icon="add" label="New post" onPress={() => navigation.navigate('ComposePost', { chapterId })} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
