export type FeedRoutes = { Post: { postId: string }; ComposePost: { chapterId?: string } };
