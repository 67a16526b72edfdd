export type ChapterRoutes = {
  Chapter: { chapterId: string; tab?: 'posts' | 'members' | 'files' | 'events' };
  ChapterEvent: { eventId: string };
};
