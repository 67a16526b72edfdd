export const chapterKeys = {
  /** The prefix of every Chapter query. */
  all: ['chapters'],
  list: ['chapters', 'list'],
  getChapterKey: (chapterId: string): string[] => ['chapters', 'detail', chapterId],
  getMembersKey: (chapterId: string): string[] => ['chapters', 'members', chapterId],
  getFilesKey: (chapterId: string): string[] => ['chapters', 'files', chapterId],
  /** The prefix of every event and RSVP query. */
  events: ['chapters', 'events'],
  eventLists: ['chapters', 'events', 'list'],
  getEventListKey: (chapterId: string): string[] => ['chapters', 'events', 'list', chapterId],
  getEventKey: (eventId: string): string[] => ['chapters', 'events', 'detail', eventId],
  getRsvpsKey: (eventId: string): string[] => ['chapters', 'events', 'rsvps', eventId],
};
