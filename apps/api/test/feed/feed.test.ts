import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import type { Post } from '@tiebeam/contracts';
import { createTestPost, listPostTexts } from '../support/posts';
import { insertTestBlock, insertTestChapter, insertTestFollow } from '../support/relationships';
import { startTestServer } from '../support/server';
import { createTestUser, type TestUser } from '../support/users';

const server = await startTestServer();

async function createFollowee(follower: TestUser, profileFields = {}) {
  const followee = await createTestUser(server, profileFields);
  await insertTestFollow(server, follower, followee);
  return followee;
}

async function insertUnrelatedPosts(postCount: number) {
  const author = await createTestUser(server);
  await server.context.pool.query(
    `INSERT INTO posts (author_id, text, created_at) SELECT $1, 'Unrelated', now() FROM generate_series(1, $2)`,
    [author.id, postCount],
  );
}

/** Returns the texts of each page, at two posts a page. */
async function listFeedPages(viewer: TestUser, cursor?: string): Promise<string[][]> {
  const { body } = await viewer.client.get('/feed').query({ limit: 2, cursor }).expect(200);
  const texts = body.items.map((post: Post) => post.text);
  return body.nextCursor ? [texts, ...(await listFeedPages(viewer, body.nextCursor))] : [texts];
}

describe('GET /feed', () => {
  it('is empty for a user who follows nobody', async () => {
    await insertUnrelatedPosts(1);
    const viewer = await createTestUser(server);

    assert.deepEqual((await viewer.client.get('/feed')).body, { items: [], nextCursor: null });
  });

  it('includes a post written before the follow', async () => {
    const viewer = await createTestUser(server);
    const author = await createTestUser(server);
    await createTestPost(author, { text: 'Earlier' });

    await insertTestFollow(server, viewer, author);

    assert.deepEqual(await listPostTexts(viewer), ['Earlier']);
  });

  it("lists a followee's post in a shared Chapter once", async () => {
    const viewer = await createTestUser(server);
    const followee = await createFollowee(viewer);
    await createTestPost(followee, { text: 'Once', chapterId: await insertTestChapter(server, followee, [viewer]) });

    assert.deepEqual(await listPostTexts(viewer), ['Once']);
  });

  it('omits a post that an unfollowed fellow member wrote outside the Chapter', async () => {
    const viewer = await createTestUser(server);
    const member = await createTestUser(server);
    await insertTestChapter(server, member, [viewer]);
    await createTestPost(member);

    assert.deepEqual(await listPostTexts(viewer), []);
  });

  for (const query of ['cursor=abc', 'cursor=a&cursor=b', 'limit=0', 'limit=101']) {
    it(`returns 422 for ${query}`, async () => {
      const viewer = await createTestUser(server);

      assert.equal((await viewer.client.get(`/feed?${query}`)).status, 422);
    });
  }
});

// With no newer posts the scan fills a page; behind 200 of them the lookup by author does.
for (const unrelatedPostCount of [0, 200]) {
  describe(`GET /feed behind ${unrelatedPostCount} newer unrelated posts`, () => {
    it('pages through own, followed and Chapter posts, newest first', async () => {
      const viewer = await createTestUser(server);
      const followees = await Promise.all([1, 2, 3, 4].map(() => createFollowee(viewer)));
      const member = await createTestUser(server);
      const chapterId = await insertTestChapter(server, member, [viewer]);
      const authors = [viewer, ...followees, member, followees[0], followees[0], member];
      for (const [index, author] of authors.entries()) {
        await createTestPost(author, { text: `${index}`, chapterId: author === member ? chapterId : null });
      }
      await insertUnrelatedPosts(unrelatedPostCount);

      assert.deepEqual(await listFeedPages(viewer), [['8', '7'], ['6', '5'], ['4', '3'], ['2', '1'], ['0']]);
    });

    it('continues without a gap or a repeat after a new post', async () => {
      const viewer = await createTestUser(server);
      const followee = await createFollowee(viewer);
      for (const text of ['A', 'B', 'C', 'D', 'E']) await createTestPost(followee, { text });
      await insertUnrelatedPosts(unrelatedPostCount);
      const { body: firstPage } = await viewer.client.get('/feed?limit=2');

      await createTestPost(followee, { text: 'F' });

      assert.deepEqual(await listFeedPages(viewer, firstPage.nextCursor), [['C', 'B'], ['A']]);
    });

    it('fills a page past the newer posts of private followees', async () => {
      const viewer = await createTestUser(server);
      const publicFollowee = await createFollowee(viewer);
      for (const text of ['A', 'B', 'C']) await createTestPost(publicFollowee, { text });
      for (const text of ['X', 'Y', 'Z']) {
        await createTestPost(await createFollowee(viewer, { isPublic: false }), { text });
      }
      await insertUnrelatedPosts(unrelatedPostCount);

      assert.deepEqual(await listFeedPages(viewer), [['C', 'B'], ['A']]);
    });

    it("fills a page past a blocked member's newer Chapter posts", async () => {
      const viewer = await createTestUser(server);
      const blockedMember = await createTestUser(server);
      const chapterId = await insertTestChapter(server, viewer, [blockedMember]);
      for (const text of ['A', 'B']) await createTestPost(viewer, { text, chapterId });
      for (const text of ['X', 'Y', 'Z']) await createTestPost(blockedMember, { text, chapterId });
      await insertTestBlock(server, viewer, blockedMember);
      await insertUnrelatedPosts(unrelatedPostCount);

      assert.deepEqual(await listFeedPages(viewer), [['B', 'A']]);
    });
  });
}
