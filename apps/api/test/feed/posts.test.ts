import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, it } from 'node:test';
import { createImage, postMedia, uploadTestPhoto } from '../support/media';
import { createTestPost, listPostTexts, submitPost } from '../support/posts';
import { createTestProject } from '../support/projects';
import { startTestServer } from '../support/server';
import { createTestUser } from '../support/users';

const server = await startTestServer();

describe('POST /posts', () => {
  it('returns the post with its author', async () => {
    const author = await createTestUser(server, { displayName: 'Tomas', headline: 'Structural engineer' });

    const { id, createdAt, ...fields } = await createTestPost(author, { text: '  Deck poured.\n<b>Curing</b> ' });

    assert.deepEqual(fields, {
      authorId: author.id,
      author: {
        userId: author.id,
        handle: author.handle,
        displayName: 'Tomas',
        avatarUrl: null,
        headline: 'Structural engineer',
      },
      text: 'Deck poured.\n<b>Curing</b>',
      photoKeys: [],
      photos: [],
      projectId: null,
      project: null,
      chapterId: null,
      chapter: null,
      likeCount: 0,
      isLiked: false,
    });
  });

  it('returns photos in the given order with their sizes', async () => {
    const author = await createTestUser(server);
    const wideKey = await uploadTestPhoto(author, createImage(60, 40));
    const tallKey = await uploadTestPhoto(author, createImage(30, 50));

    const post = await createTestPost(author, { text: undefined, photoKeys: [tallKey, wideKey] });

    assert.deepEqual(post.photos, [
      { key: tallKey, width: 30, height: 50 },
      { key: wideKey, width: 60, height: 40 },
    ]);
  });

  it('accepts a linked project as the only content', async () => {
    const author = await createTestUser(server);
    const fields = { title: 'Footbridge', type: 'Infrastructure', location: 'Portland', year: 2026 };
    const project = await createTestProject(author, fields);

    const post = await createTestPost(author, { text: null, projectId: project.id });

    assert.deepEqual(post.project, { state: 'available', id: project.id, coverKey: project.photoKeys[0], ...fields });
  });

  it('counts an emoji as one of the 2,000 characters', async () => {
    assert.equal((await submitPost(await createTestUser(server), { text: '🏗'.repeat(2000) })).status, 201);
  });

  for (const [photoCount, expectedStatus] of [
    [10, 201],
    [11, 422],
  ]) {
    it(`returns ${expectedStatus} for ${photoCount} photos`, async () => {
      const author = await createTestUser(server);
      const photoKeys = Array(photoCount).fill(await uploadTestPhoto(author));

      assert.equal((await submitPost(author, { photoKeys })).status, expectedStatus);
    });
  }

  for (const [description, fields] of Object.entries({
    'blank text and no other content': { text: ' \n ' },
    '2,001 characters': { text: 'a'.repeat(2001) },
    'a NUL character': { text: 'a\0b' },
    'text that is not a string': { text: 7 },
    'photoKeys that is not a list': { photoKeys: 'key' },
    'an unknown photo': { photoKeys: [randomUUID()] },
    'an unknown project': { projectId: '999999' },
    'an empty chapterId': { chapterId: '' },
    'a chapterId beyond bigint': { chapterId: '9'.repeat(30) },
  })) {
    it(`returns 422 on the field for ${description}`, async () => {
      const response = await submitPost(await createTestUser(server), fields);

      assert.deepEqual([response.status, Object.keys(response.body.error.fields)], [422, Object.keys(fields)]);
    });
  }

  it("returns 422 for another user's photo", async () => {
    const photoKeys = [await uploadTestPhoto(await createTestUser(server))];

    assert.equal((await submitPost(await createTestUser(server), { photoKeys })).status, 422);
  });

  it('returns 422 for a file used as a photo', async () => {
    const author = await createTestUser(server);
    const { body: file } = await postMedia(author, Buffer.from('%PDF'), 'file', 'plan.pdf');

    assert.equal((await submitPost(author, { photoKeys: [file.key] })).status, 422);
  });

  it("returns 422 for another user's project", async () => {
    const project = await createTestProject(await createTestUser(server));

    assert.equal((await submitPost(await createTestUser(server), { projectId: project.id })).status, 422);
  });

  it('returns the first post for a repeated clientId', async () => {
    const author = await createTestUser(server);
    const clientId = randomUUID();
    const post = await createTestPost(author, { clientId });

    const response = await submitPost(author, { clientId });

    assert.deepEqual([response.status, response.body.id], [200, post.id]);
  });

  it('creates one post for concurrent requests with one clientId', async () => {
    const author = await createTestUser(server);
    const clientId = randomUUID();

    const responses = await Promise.all([1, 2, 3].map(() => submitPost(author, { clientId })));

    assert.deepEqual(responses.map((response) => response.status).sort(), [200, 200, 201]);
  });
});

describe('GET /posts/:id', () => {
  it('marks a deleted project as deleted', async () => {
    const author = await createTestUser(server);
    const project = await createTestProject(author);
    const post = await createTestPost(author, { projectId: project.id });
    await author.client.delete(`/projects/${project.id}`).expect(204);

    const response = await author.client.get(`/posts/${post.id}`);

    assert.deepEqual(response.body.project, { state: 'deleted' });
  });

  for (const postId of ['999999', 'abc', '9'.repeat(30)]) {
    it(`returns 404 for the id ${postId}`, async () => {
      const viewer = await createTestUser(server);

      assert.equal((await viewer.client.get(`/posts/${postId}`)).status, 404);
    });
  }
});

describe('DELETE /posts/:id', () => {
  it('removes the post from the feed', async () => {
    const author = await createTestUser(server);
    const post = await createTestPost(author);
    await author.client.put(`/posts/${post.id}/like`).expect(204);

    await author.client.delete(`/posts/${post.id}`).expect(204);

    assert.deepEqual(await listPostTexts(author), []);
  });

  it("ends other users' access to its photos", async () => {
    const author = await createTestUser(server);
    const viewer = await createTestUser(server);
    const photoKey = await uploadTestPhoto(author);
    const post = await createTestPost(author, { photoKeys: [photoKey] });

    await author.client.delete(`/posts/${post.id}`).expect(204);

    assert.equal((await viewer.client.get(`/media/${photoKey}`)).status, 404);
  });

  it('returns 403 to a user who is not the author', async () => {
    const post = await createTestPost(await createTestUser(server));
    const viewer = await createTestUser(server);

    assert.equal((await viewer.client.delete(`/posts/${post.id}`)).status, 403);
  });
});
