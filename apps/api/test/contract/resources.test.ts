import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { listAllItems } from '../support/lists';
import { createPopulatedAccount } from '../support/populatedAccount';
import { startTestServer } from '../support/server';

const server = await startTestServer();
const { user, peer, projectId, postId, chapterId, directId, groupId } = await createPopulatedAccount(server);

const UTC_TIME = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/;

const USER_FIELDS = 'userId handle displayName avatarUrl';
const PROJECT_FIELDS = 'id ownerId title role type location year description photoKeys position createdAt updatedAt';
const POST_FIELDS = 'id authorId text photoKeys projectId chapterId likeCount createdAt';
const CHAPTER_FIELDS = 'id name description createdBy createdAt';
const CONVERSATION_FIELDS =
  'id kind name photoKey addPolicy editPolicy lastMessageAt unreadCount lastMessage mutedUntil';

const FIELDS_BY_RESOURCE_PATH = {
  '/me': 'id email profile',
  '/me/card': 'userId template accentHex shownFields phone email website logoKey',
  '/me/notification-prefs': 'userId pushEnabled categories',
  [`/profiles/${peer.id}`]: `${USER_FIELDS} profession headline location credentials isPublic publicUrl card projectCount followerCount followingCount isFollowing projects`,
  [`/projects/${projectId}`]: `${PROJECT_FIELDS} contributors`,
  [`/posts/${postId}`]: POST_FIELDS,
  [`/chapters/${chapterId}`]: CHAPTER_FIELDS,
  [`/conversations/${groupId}`]: `${CONVERSATION_FIELDS} participants`,
};

const ITEM_FIELDS_BY_LIST_PATH = {
  '/profiles': USER_FIELDS,
  '/profiles/suggested': USER_FIELDS,
  '/blocks': USER_FIELDS,
  '/me/activity': 'id kind targetId actor isRead createdAt',
  '/feed': POST_FIELDS,
  '/chapters': CHAPTER_FIELDS,
  '/conversations': CONVERSATION_FIELDS,
  [`/profiles/${user.id}/projects`]: PROJECT_FIELDS,
  [`/profiles/${user.id}/followers`]: USER_FIELDS,
  [`/profiles/${user.id}/following`]: USER_FIELDS,
  [`/profiles/${peer.id}/recommendations`]: 'id authorId subjectId text relationship createdAt hidden',
  [`/chapters/${chapterId}/members`]: 'chapterId userId role state',
  [`/chapters/${chapterId}/posts`]: POST_FIELDS,
  [`/chapters/${chapterId}/files`]: 'id chapterId uploaderId name sizeBytes storageKey createdAt',
  [`/chapters/${chapterId}/events`]: 'id chapterId title startsAt endsAt location notes',
  [`/conversations/${directId}/messages`]:
    'id conversationId senderId clientId kind body mediaKey refId createdAt status sequence',
};

function listMissingFields(resource: object, fieldNames: string) {
  return fieldNames.split(' ').filter((fieldName) => !(fieldName in resource));
}

/** Returns the fields, at any depth, that are not camelCase, or hold a non-string id or a non-UTC time. */
function listMalformedFields(json: string) {
  const fieldNames: string[] = [];
  JSON.parse(json, (name, value) => {
    const isMalformedId = /^id$|Id$/.test(name) && value !== null && typeof value !== 'string';
    const isMalformedTime = name.endsWith('At') && value !== null && !UTC_TIME.test(value);
    if (name.includes('_') || isMalformedId || isMalformedTime) fieldNames.push(name);
    return value;
  });
  return fieldNames;
}

function formatRoute(path: string) {
  return `GET ${path.replace(/\d+/, ':id')}`;
}

describe('the documented fields', () => {
  for (const [path, fieldNames] of Object.entries(FIELDS_BY_RESOURCE_PATH)) {
    it(`are in ${formatRoute(path)}`, async () => {
      const { body } = await user.client.get(path).expect(200);

      assert.deepEqual(listMissingFields(body, fieldNames), []);
    });
  }

  for (const [path, fieldNames] of Object.entries(ITEM_FIELDS_BY_LIST_PATH)) {
    it(`are in an item of ${formatRoute(path)}`, async () => {
      const { body } = await user.client.get(path).expect(200);

      assert.deepEqual(listMissingFields(body.items[0], fieldNames), []);
    });
  }
});

describe('names, ids and times', () => {
  for (const path of Object.keys({ ...FIELDS_BY_RESOURCE_PATH, ...ITEM_FIELDS_BY_LIST_PATH })) {
    it(`are well-formed in ${formatRoute(path)}`, async () => {
      const { text } = await user.client.get(path).expect(200);

      assert.deepEqual(listMalformedFields(text), []);
    });
  }
});

describe('paging one item at a time', () => {
  for (const path of Object.keys(ITEM_FIELDS_BY_LIST_PATH)) {
    it(`returns the single full page of ${formatRoute(path)}`, async () => {
      const items = await listAllItems(user, path, { limit: 1 });

      assert.deepEqual((await user.client.get(path)).body, { items, nextCursor: null });
    });
  }
});
