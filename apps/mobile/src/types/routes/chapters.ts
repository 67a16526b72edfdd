export type ChapterTab = 'posts' | 'members' | 'files' | 'events';

export type ChapterRoutes = {
  Chapter: { chapterId: string; tab?: ChapterTab };
  NewChapter: undefined;
  EditChapter: { chapterId: string };
  InviteToChapter: { chapterId: string };
  ChapterEvent: { eventId: string };
  NewEvent: { chapterId: string };
  EditEvent: { eventId: string };
};
