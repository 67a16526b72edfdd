import { buildEventInput } from './chapters';
import type { RouteFixture } from './routeFixture';
import type { RouteCase } from './routeRequests';

const CHAPTER_MEMBERS_ONLY = { invitee: 403, outsider: 404 };
const CHAPTER_ADMINS_ONLY = { ...CHAPTER_MEMBERS_ONLY, member: 403 };
const CONTENT_READERS_ONLY = { invitee: 404, outsider: 404 };
const CONTENT_AUTHOR_ONLY = { ...CONTENT_READERS_ONLY, member: 403 };

export function listChapterCases(fixture: RouteFixture): RouteCase[] {
  const { callers, chapterId, eventId, postId, fileId, fileKey, projectId, photoKey } = fixture;
  const chapterRead = { parameters: [chapterId], deniedStatuses: CHAPTER_MEMBERS_ONLY };
  const chapterWrite = { parameters: [chapterId], deniedStatuses: CHAPTER_ADMINS_ONLY };
  const eventRead = { parameters: [eventId], deniedStatuses: CHAPTER_MEMBERS_ONLY };
  const eventWrite = { parameters: [eventId], deniedStatuses: CHAPTER_ADMINS_ONLY };
  const postRead = { parameters: [postId], deniedStatuses: CONTENT_READERS_ONLY };
  const chapter = { name: 'Timber', description: 'CLT' };
  const file = { storageKey: fixture.unattachedFileKey, name: 'plan.pdf', previousRevisionId: fileId };
  const post = { text: 'Topped out', photoKeys: [photoKey], projectId, chapterId };
  const event = { ...buildEventInput(), location: 'Site office', notes: 'Bring boots' };
  const eventCursor = { id: eventId, startsAt: event.startsAt, endsAt: event.endsAt, listedAt: event.startsAt };
  const memberCursor = { role: 'admin', state: 'active', userId: '1' };

  return [
    { route: 'POST /chapters', body: chapter },
    { route: 'GET /chapters', cursor: { state: 'active', id: chapterId } },
    { route: 'PUT /chapters/:id', ...chapterWrite, body: chapter },
    // An invitee may read the name and description.
    { route: 'GET /chapters/:id', parameters: [chapterId], caller: 'invitee', deniedStatuses: { outsider: 404 } },
    {
      route: 'POST /chapters/:id/accept',
      parameters: [chapterId],
      caller: 'invitee',
      deniedStatuses: { outsider: 404 },
    },
    { route: 'POST /chapters/:id/members', ...chapterWrite, body: { handle: callers.outsider.handle } },
    { route: 'GET /chapters/:id/members', ...chapterRead, cursor: memberCursor },
    { route: 'POST /posts', body: post, deniedStatuses: CHAPTER_MEMBERS_ONLY },
    { route: 'GET /chapters/:id/posts', ...chapterRead, cursor: postId },
    { route: 'GET /posts/:id', ...postRead },
    { route: 'PUT /posts/:id/like', ...postRead },
    { route: 'DELETE /posts/:id/like', ...postRead },
    { route: 'DELETE /posts/:id', parameters: [postId], deniedStatuses: CONTENT_AUTHOR_ONLY },
    { route: 'POST /chapters/:id/files', ...chapterWrite, body: file },
    { route: 'GET /chapters/:id/files', ...chapterRead, cursor: fileId },
    {
      route: 'GET /media/:key',
      parameters: [fileKey],
      query: { width: '320' },
      caller: 'member',
      deniedStatuses: CONTENT_READERS_ONLY,
      visitorStatus: 404,
    },
    { route: 'DELETE /files/:id', parameters: [fileId], deniedStatuses: CHAPTER_ADMINS_ONLY },
    { route: 'POST /chapters/:id/events', ...chapterWrite, body: event },
    { route: 'GET /chapters/:id/events', ...chapterRead, cursor: eventCursor },
    { route: 'PUT /events/:id', ...eventWrite, body: event },
    { route: 'GET /events/:id', ...eventRead },
    { route: 'PUT /events/:id/rsvp', ...eventRead, body: { answer: 'going' } },
    { route: 'GET /events/:id/rsvps', ...eventRead, cursor: { answer: 'going', userId: '1' } },
    { route: 'GET /events/:id/calendar.ics', ...eventRead },
    { route: 'DELETE /events/:id', ...eventWrite },
    {
      route: 'PATCH /chapters/:id/members/:userId',
      parameters: [chapterId, callers.member.id],
      body: { role: 'admin' },
      deniedStatuses: CHAPTER_ADMINS_ONLY,
    },
    // From here on, the member is the admin.
    { route: 'DELETE /chapters/:id/members/:userId', ...chapterWrite, parameters: [chapterId, callers.owner.id] },
    { route: 'DELETE /chapters/:id', ...chapterWrite, caller: 'member' },
  ];
}

export function listChatCases({ callers, groupId, messageId, otherMemberId, photoKey }: RouteFixture): RouteCase[] {
  const groupRead = { parameters: [groupId], deniedStatuses: { outsider: 404 } };
  const groupWrite = { parameters: [groupId], deniedStatuses: { member: 403, outsider: 404 } };
  const participantWrite = { ...groupWrite, parameters: [groupId, otherMemberId] };
  const newGroup = { kind: 'group', name: 'Site team', userIds: [callers.owner.id, otherMemberId] };
  const groupUpdate = { name: 'Site team', photoKey, addPolicy: 'admins', editPolicy: 'admins' };
  const report = { targetKind: 'message', targetId: messageId, reason: 'Spam or scam', details: 'Repeated' };

  return [
    { route: 'POST /conversations', body: newGroup, caller: 'member', deniedStatuses: { blockedUser: 403 } },
    { route: 'GET /conversations', query: { query: 'site' }, cursor: ['2040-01-01T00:00:00.000Z', groupId] },
    { route: 'GET /conversations/unread-count' },
    { route: 'PATCH /conversations/:id', ...groupWrite, body: groupUpdate },
    { route: 'GET /conversations/:id', ...groupRead },
    { route: 'GET /conversations/:id/messages', ...groupRead, cursor: 5 },
    { route: 'PUT /conversations/:id/mute', ...groupRead, body: { duration: 'hour' } },
    { route: 'DELETE /conversations/:id/mute', ...groupRead },
    { route: 'POST /conversations/:id/participants', ...groupWrite, body: { userIds: [callers.outsider.id] } },
    { route: 'PATCH /conversations/:id/participants/:userId', ...participantWrite, body: { role: 'admin' } },
    { route: 'DELETE /conversations/:id/participants/:userId', ...participantWrite },
    { route: 'POST /reports', body: report, caller: 'member', deniedStatuses: CONTENT_READERS_ONLY },
    { route: 'DELETE /messages/:id', parameters: [messageId], deniedStatuses: CONTENT_AUTHOR_ONLY },
  ];
}
