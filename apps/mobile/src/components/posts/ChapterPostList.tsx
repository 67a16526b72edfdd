import type { ReactElement } from 'react';
import { useChapterPosts } from '../../hooks/usePosts';
import { EmptyListView } from '../EmptyListView';
import { PostList } from './PostList';

type Props = { chapterId: string };

/** Fills the Posts tab of a Chapter, with its own button to compose a post. */
export function ChapterPostList({ chapterId }: Props): ReactElement {
  const postsQuery = useChapterPosts(chapterId);

  return (
    <PostList
      query={postsQuery}
      chapterId={chapterId}
      emptyView={
        <EmptyListView
          icon="newspaper-outline"
          title="No posts yet"
          message="Tap + to share an update. Only this Chapter's members will see it."
        />
      }
    />
  );
}
