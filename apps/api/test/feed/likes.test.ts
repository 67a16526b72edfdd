import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { listActivityKinds } from '../support/notifications';
import { createTestPost } from '../support/posts';
import { insertTestBlock, insertTestChapter } from '../support/relationships';
import { startTestServer } from '../support/server';
import { createTestUser, type TestUser } from '../support/users';

const server = await startTestServer();

async function createPostWithViewer(authorFields: object = {}) {
  const author = await createTestUser(server, authorFields);
  const post = await createTestPost(author);
  return { author, viewer: await createTestUser(server), postId: post.id, likePath: `/posts/${post.id}/like` };
}

async function getLikeState(viewer: TestUser, postId: string) {
  const { body } = await viewer.client.get(`/posts/${postId}`).expect(200);
  return { likeCount: body.likeCount, isLiked: body.isLiked };
}

describe('PUT /posts/:id/like', () => {
  it('counts a repeated like once', async () => {
    const { viewer, postId, likePath } = await createPostWithViewer();
    await viewer.client.put(likePath).expect(204);

    await viewer.client.put(likePath).expect(204);

    assert.deepEqual(await getLikeState(viewer, postId), { likeCount: 1, isLiked: true });
  });

  it('leaves isLiked false for other viewers', async () => {
    const { author, viewer, postId, likePath } = await createPostWithViewer();

    await viewer.client.put(likePath).expect(204);

    assert.deepEqual(await getLikeState(author, postId), { likeCount: 1, isLiked: false });
  });

  it('returns 404 for a post that the user may not see', async () => {
    const { viewer, likePath } = await createPostWithViewer({ isPublic: false });

    assert.equal((await viewer.client.put(likePath)).status, 404);
  });

  it('returns 403 to a blocked user', async () => {
    const { author, viewer, likePath } = await createPostWithViewer();
    await insertTestBlock(server, author, viewer);

    assert.equal((await viewer.client.put(likePath)).status, 403);
  });
});

describe('DELETE /posts/:id/like', () => {
  it('counts a repeated removal once', async () => {
    const { author, viewer, postId, likePath } = await createPostWithViewer();
    for (const user of [author, viewer]) await user.client.put(likePath).expect(204);
    await viewer.client.delete(likePath).expect(204);

    await viewer.client.delete(likePath).expect(204);

    assert.deepEqual(await getLikeState(viewer, postId), { likeCount: 1, isLiked: false });
  });
});

describe('likeCount', () => {
  it('counts each of 20 concurrent likes', async () => {
    const { author, postId, likePath } = await createPostWithViewer();
    const users = await Promise.all(Array.from({ length: 20 }, () => createTestUser(server)));

    await Promise.all(users.map((user) => user.client.put(likePath).expect(204)));

    assert.equal((await getLikeState(author, postId)).likeCount, 20);
  });

  it('equals the number of likes after concurrent toggles', async () => {
    const { author, postId, likePath } = await createPostWithViewer();
    const users = await Promise.all(Array.from({ length: 8 }, () => createTestUser(server)));
    const methods = ['put', 'delete', 'put', 'delete', 'put'] as const;

    await Promise.all(users.flatMap((user) => methods.map((method) => user.client[method](likePath).expect(204))));

    const { rowCount } = await server.context.pool.query('SELECT FROM likes WHERE post_id = $1', [postId]);
    assert.equal((await getLikeState(author, postId)).likeCount, rowCount);
  });

  it("excludes a deleted user's like", async () => {
    const { author, viewer, postId, likePath } = await createPostWithViewer();
    await viewer.client.put(likePath).expect(204);

    await server.context.pool.query('DELETE FROM users WHERE id = $1', [viewer.id]);

    assert.equal((await getLikeState(author, postId)).likeCount, 0);
  });
});

describe('activity', () => {
  it('tells an author of a like', async () => {
    const { author, viewer, likePath } = await createPostWithViewer();

    await viewer.client.put(likePath).expect(204);

    assert.deepEqual(await listActivityKinds(author), ['like']);
  });

  it("omits an author's like of their own post", async () => {
    const { author, likePath } = await createPostWithViewer();

    await author.client.put(likePath).expect(204);

    assert.deepEqual(await listActivityKinds(author), []);
  });

  it('tells a member of a Chapter post', async () => {
    const author = await createTestUser(server);
    const member = await createTestUser(server);

    await createTestPost(author, { chapterId: await insertTestChapter(server, author, [member]) });

    assert.deepEqual(await listActivityKinds(member), ['chapterPost']);
  });
});
