import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import type { Post } from '@tiebeam/contracts';
import { uploadTestPhoto } from '../support/media';
import { createTestPost, listPostTexts, submitPost } from '../support/posts';
import { createTestProject } from '../support/projects';
import { insertTestBlock, insertTestChapter, insertTestFollow } from '../support/relationships';
import { startTestServer } from '../support/server';
import { createTestUser, type TestUser } from '../support/users';

const server = await startTestServer();
const { pool } = server.context;

const FULL_ACCESS = { isInFeed: true, postStatus: 200, photoStatus: 200 };
const NO_ACCESS = { isInFeed: false, postStatus: 404, photoStatus: 404 };

/** Reads the post through every route that can return it or its photo. */
async function getPostAccess(viewer: TestUser, post: Post) {
  return {
    isInFeed: (await listPostTexts(viewer)).includes(post.text),
    postStatus: (await viewer.client.get(`/posts/${post.id}`)).status,
    photoStatus: (await viewer.client.get(`/media/${post.photoKeys[0]}`)).status,
  };
}

async function createAuthorWithFollower(profileFields: object) {
  const author = await createTestUser(server, profileFields);
  const follower = await createTestUser(server);
  await insertTestFollow(server, follower, author);
  return { author, follower };
}

async function createProfilePost(profileFields: object = {}) {
  const { author, follower } = await createAuthorWithFollower(profileFields);
  return { author, follower, post: await createTestPost(author, { photoKeys: [await uploadTestPhoto(author)] }) };
}

async function createChapterPost(followerState: 'active' | 'invited' | 'none') {
  const { author, follower } = await createAuthorWithFollower({});
  const chapterId = await (followerState === 'none'
    ? insertTestChapter(server, author)
    : insertTestChapter(server, author, [follower], followerState));
  const post = await createTestPost(author, { chapterId, photoKeys: [await uploadTestPhoto(author)] });
  return { author, follower, chapterId, post };
}

function suspendUser(user: TestUser) {
  return pool.query('UPDATE profiles SET is_suspended = true WHERE user_id = $1', [user.id]);
}

describe("a public profile's post", () => {
  it('is visible to a follower', async () => {
    const { follower, post } = await createProfilePost();

    assert.deepEqual(await getPostAccess(follower, post), FULL_ACCESS);
  });

  it('has no photo that a signed-out visitor can read', async () => {
    const { post } = await createProfilePost();

    assert.equal((await server.visitor.get(`/media/${post.photoKeys[0]}`)).status, 404);
  });

  it('is hidden from a user whom the author blocked', async () => {
    const { author, follower, post } = await createProfilePost();

    await insertTestBlock(server, author, follower);

    assert.deepEqual(await getPostAccess(follower, post), NO_ACCESS);
  });

  it('is hidden from a user who blocked the author', async () => {
    const { author, follower, post } = await createProfilePost();

    await insertTestBlock(server, follower, author);

    assert.deepEqual(await getPostAccess(follower, post), NO_ACCESS);
  });

  it('is hidden while its author is suspended', async () => {
    const { author, follower, post } = await createProfilePost();

    await suspendUser(author);

    assert.deepEqual(await getPostAccess(follower, post), NO_ACCESS);
  });
});

describe("a private profile's post", () => {
  it('is hidden from a follower', async () => {
    const { follower, post } = await createProfilePost({ isPublic: false });

    assert.deepEqual(await getPostAccess(follower, post), NO_ACCESS);
  });

  it('is visible to a mutual follower', async () => {
    const { author, follower, post } = await createProfilePost({ isPublic: false });

    await insertTestFollow(server, author, follower);

    assert.deepEqual(await getPostAccess(follower, post), FULL_ACCESS);
  });

  it('is visible to a follower in the same Chapter', async () => {
    const { author, follower, post } = await createProfilePost({ isPublic: false });

    await insertTestChapter(server, author, [follower]);

    assert.deepEqual(await getPostAccess(follower, post), FULL_ACCESS);
  });

  it('is visible to its author', async () => {
    const { author, post } = await createProfilePost({ isPublic: false });

    assert.deepEqual(await getPostAccess(author, post), FULL_ACCESS);
  });
});

describe('a Chapter post', () => {
  it('is visible to an active member', async () => {
    const { follower, post } = await createChapterPost('active');

    assert.deepEqual(await getPostAccess(follower, post), FULL_ACCESS);
  });

  it('is hidden from a non-member', async () => {
    const { follower, post } = await createChapterPost('none');

    assert.deepEqual(await getPostAccess(follower, post), NO_ACCESS);
  });

  it('is hidden from an invitee', async () => {
    const { follower, post } = await createChapterPost('invited');

    assert.deepEqual(await getPostAccess(follower, post), NO_ACCESS);
  });

  it('is hidden from a removed member', async () => {
    const { author, follower, chapterId, post } = await createChapterPost('active');

    await author.client.delete(`/chapters/${chapterId}/members/${follower.id}`).expect(204);

    assert.deepEqual(await getPostAccess(follower, post), NO_ACCESS);
  });

  it('is hidden from a member whom the author blocked', async () => {
    const { author, follower, post } = await createChapterPost('active');

    await insertTestBlock(server, author, follower);

    assert.deepEqual(await getPostAccess(follower, post), NO_ACCESS);
  });

  it('is hidden while its author is suspended', async () => {
    const { author, follower, post } = await createChapterPost('active');

    await suspendUser(author);

    assert.deepEqual(await getPostAccess(follower, post), NO_ACCESS);
  });

  it('has no profile details of a private author who left the Chapter', async () => {
    const admin = await createTestUser(server);
    const author = await createTestUser(server, { isPublic: false, headline: 'Private headline' });
    const chapterId = await insertTestChapter(server, admin, [author]);
    const post = await createTestPost(author, { chapterId, projectId: (await createTestProject(author)).id });
    await author.client.delete(`/chapters/${chapterId}/members/${author.id}`).expect(204);

    const { body } = await admin.client.get(`/posts/${post.id}`);

    assert.deepEqual([body.author.headline, body.project], [undefined, { state: 'restricted' }]);
  });
});

describe('GET /chapters/:id/posts', () => {
  it("lists only that Chapter's posts, newest first", async () => {
    const author = await createTestUser(server);
    const chapterId = await insertTestChapter(server, author);
    await createTestPost(author, { text: 'First', chapterId });
    await createTestPost(author, { text: 'Profile' });
    await createTestPost(author, { text: 'Other Chapter', chapterId: await insertTestChapter(server, author) });
    await createTestPost(author, { text: 'Second', chapterId });

    assert.deepEqual(await listPostTexts(author, `/chapters/${chapterId}/posts`), ['Second', 'First']);
  });

  it('continues from a cursor', async () => {
    const author = await createTestUser(server);
    const chapterId = await insertTestChapter(server, author);
    for (const text of ['A', 'B', 'C']) await createTestPost(author, { text, chapterId });

    const { body } = await author.client.get(`/chapters/${chapterId}/posts?limit=2`);

    assert.deepEqual(await listPostTexts(author, `/chapters/${chapterId}/posts?cursor=${body.nextCursor}`), ['A']);
  });

  it('returns 404 to a removed member', async () => {
    const { author, follower, chapterId } = await createChapterPost('active');

    await author.client.delete(`/chapters/${chapterId}/members/${follower.id}`).expect(204);

    assert.equal((await follower.client.get(`/chapters/${chapterId}/posts`)).status, 404);
  });
});

for (const [description, state, expectedStatus] of [
  ['a non-member', 'none', 404],
  ['an invitee', 'invited', 403],
] as const) {
  describe(description, () => {
    it(`gets ${expectedStatus} for the Chapter's posts`, async () => {
      const { follower, chapterId } = await createChapterPost(state);

      assert.equal((await follower.client.get(`/chapters/${chapterId}/posts`)).status, expectedStatus);
    });

    it(`gets ${expectedStatus} for a new post in the Chapter`, async () => {
      const { follower, chapterId } = await createChapterPost(state);

      assert.equal((await submitPost(follower, { chapterId })).status, expectedStatus);
    });
  });
}
