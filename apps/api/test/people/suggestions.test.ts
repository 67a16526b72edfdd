import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { listAllItems } from '../support/lists';
import { listUserIds } from '../support/people';
import { insertTestBlock, insertTestChapter, insertTestFollow } from '../support/relationships';
import { startTestServer } from '../support/server';
import { createTestUser, type TestUser } from '../support/users';

const server = await startTestServer();

async function isSuggested(viewer: TestUser, member: TestUser) {
  return (await listUserIds(viewer, '/profiles/suggested')).includes(member.id);
}

async function createRankedMembers() {
  const viewer = await createTestUser(server);
  const twoChapterMember = await createTestUser(server);
  const oneChapterMember = await createTestUser(server);
  const earlierJoiner = await createTestUser(server);
  const laterJoiner = await createTestUser(server);
  await insertTestChapter(server, viewer, [twoChapterMember, oneChapterMember]);
  await insertTestChapter(server, viewer, [twoChapterMember]);
  return { viewer, expectedIds: [twoChapterMember.id, oneChapterMember.id, laterJoiner.id, earlierJoiner.id] };
}

describe('GET /profiles/suggested', () => {
  for (const limit of [1, 20]) {
    it(`ranks by shared Chapters, then by recent joiners, in pages of ${limit}`, async () => {
      const { viewer, expectedIds } = await createRankedMembers();

      const userIds = await listUserIds(viewer, '/profiles/suggested', { limit });

      assert.deepEqual(userIds.slice(0, expectedIds.length), expectedIds);
    });
  }

  it('skips nobody when the viewer follows a suggestion between pages', async () => {
    const { viewer, expectedIds } = await createRankedMembers();
    const { body: firstPage } = await viewer.client.get('/profiles/suggested?limit=1');
    await viewer.client.put(`/follows/${expectedIds[0]}`).expect(204);

    const { body } = await viewer.client.get('/profiles/suggested').query({ cursor: firstPage.nextCursor });

    assert.equal(body.items[0].userId, expectedIds[1]);
  });

  it('filters by profession', async () => {
    await createTestUser(server);
    await createTestUser(server, { profession: 'contractor' });

    const people = await listAllItems(await createTestUser(server), '/profiles/suggested', {
      profession: 'contractor',
    });

    assert.deepEqual(new Set(people.map((person) => person.profession)), new Set(['contractor']));
  });

  it('omits the viewer', async () => {
    const viewer = await createTestUser(server);
    await insertTestChapter(server, viewer);

    assert.equal(await isSuggested(viewer, viewer), false);
  });

  for (const [description, insertRelationship] of [
    ['a followee', insertTestFollow],
    ['a blocked user', insertTestBlock],
  ] as const) {
    it(`omits ${description}`, async () => {
      const viewer = await createTestUser(server);
      const member = await createTestUser(server);
      await insertRelationship(server, viewer, member);

      assert.equal(await isSuggested(viewer, member), false);
    });
  }

  for (const [memberState, isExpected] of [
    ['active', true],
    ['invited', false],
  ] as const) {
    it(`${isExpected ? 'includes' : 'omits'} a private profile for an ${memberState} member of its Chapter`, async () => {
      const viewer = await createTestUser(server);
      const member = await createTestUser(server, { isPublic: false });
      await insertTestChapter(server, member, [viewer], memberState);

      assert.equal(await isSuggested(viewer, member), isExpected);
    });
  }
});
