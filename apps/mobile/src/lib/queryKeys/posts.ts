export const postKeys = {
  /** The prefix of every post query. */
  all: ['posts'],
  /** The prefix of every paged list of posts. */
  lists: ['posts', 'list'],
  feed: ['posts', 'list', 'feed'],
  getChapterPostsKey: (chapterId: string): string[] => ['posts', 'list', 'chapter', chapterId],
  getPostKey: (postId: string): string[] => ['posts', 'detail', postId],
};
