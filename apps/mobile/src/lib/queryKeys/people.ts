import type { FollowListKind, PeopleFilter } from '@tiebeam/contracts';

export const peopleKeys = {
  /** The prefix of every paged list of people. */
  lists: ['people', 'list'],
  getDiscoverKey: (filter: PeopleFilter): unknown[] => ['people', 'list', 'discover', filter],
  getPickerKey: (query: string): string[] => ['people', 'list', 'picker', query],
  getFollowListKey: (userId: string, kind: FollowListKind, query: string): string[] => [
    'people',
    'list',
    kind,
    userId,
    query,
  ],
  getProfileKey: (userId: string): string[] => ['people', 'profile', userId],
  getFollowStatusKey: (userId: string): string[] => ['people', 'followStatus', userId],
  getHandleKey: (handle: string): string[] => ['people', 'handle', handle],
};

export const recommendationKeys = {
  /** The prefix of every recommendation query of one subject. */
  getSubjectKey: (subjectId: string): string[] => ['recommendations', subjectId],
  getPagesKey: (subjectId: string): string[] => ['recommendations', subjectId, 'pages'],
  getAuthoredKey: (subjectId: string): string[] => ['recommendations', subjectId, 'authored'],
};
