import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { createTestProject } from '../support/projects';
import { insertTestFollow } from '../support/relationships';
import { createTestContent } from '../support/safety';
import { startTestServer } from '../support/server';
import { openTestSocket } from '../support/sockets';
import { createTestUser, createUserPair, type TestUser } from '../support/users';

const server = await startTestServer();

function putBlock(blocker: TestUser, blockedUser: { id: string }) {
  return blocker.client.put(`/blocks/${blockedUser.id}`);
}

async function listBlockedIds(user: TestUser, query = {}) {
  const { body } = await user.client.get('/blocks').query(query).expect(200);
  return body.items.map((item) => item.userId);
}

async function requestContribution(owner: TestUser, contributor: TestUser): Promise<string> {
  const { id } = await createTestProject(owner);
  const fields = { userId: contributor.id, role: 'Engineer' };
  return (await owner.client.post(`/projects/${id}/contributors`).send(fields).expect(201)).body.id;
}

async function listContributorStates(contributorIds: string[]) {
  const { rows } = await server.context.pool.query('SELECT state FROM contributors WHERE id = ANY ($1)', [
    contributorIds,
  ]);
  return rows.map((row) => row.state);
}

describe('PUT /blocks/:userId', () => {
  it("hides each user's profile from the other", async () => {
    const [blocker, blockedUser] = await createUserPair(server);

    await putBlock(blocker, blockedUser).expect(204);

    await blocker.client.get(`/profiles/${blockedUser.id}`).expect(404);
    await blockedUser.client.get(`/profiles/${blocker.id}`).expect(404);
  });

  it('ends follows in both directions', async () => {
    const [blocker, blockedUser] = await createUserPair(server);
    await insertTestFollow(server, blocker, blockedUser);
    await insertTestFollow(server, blockedUser, blocker);

    await putBlock(blocker, blockedUser);

    const { profile } = (await blocker.client.get('/me')).body;
    assert.deepEqual([profile.followerCount, profile.followingCount], [0, 0]);
  });

  it('keeps follows with other users', async () => {
    const [blocker, blockedUser] = await createUserPair(server);
    await insertTestFollow(server, blocker, await createTestUser(server));

    await putBlock(blocker, blockedUser);

    assert.equal((await blocker.client.get('/me')).body.profile.followingCount, 1);
  });

  it('leaves no follow that was made concurrently', async () => {
    const [blocker, blockedUser] = await createUserPair(server);

    await Promise.all([blockedUser.client.put(`/follows/${blocker.id}`), putBlock(blocker, blockedUser)]);

    assert.equal((await blocker.client.get('/me')).body.profile.followerCount, 0);
  });

  it('withdraws pending contributor requests in both directions', async () => {
    const [blocker, blockedUser] = await createUserPair(server);
    const requestIds = [
      await requestContribution(blocker, blockedUser),
      await requestContribution(blockedUser, blocker),
    ];

    await putBlock(blocker, blockedUser);

    assert.deepEqual(await listContributorStates(requestIds), []);
  });

  it('keeps a confirmed contribution', async () => {
    const [blocker, blockedUser] = await createUserPair(server);
    const contributorId = await requestContribution(blocker, blockedUser);
    await blockedUser.client.post(`/contributors/${contributorId}/confirm`);

    await putBlock(blocker, blockedUser);

    assert.deepEqual(await listContributorStates([contributorId]), ['confirmed']);
  });

  it('announces that their direct chat is read-only', async () => {
    const [blocker, blockedUser] = await createUserPair(server);
    await createTestContent(server, 'message', blockedUser, blocker);
    const socket = await openTestSocket(server, blockedUser);

    await putBlock(blocker, blockedUser);

    const { conversationId } = await socket.waitForEvent('conversationChanged');
    assert.equal((await blockedUser.client.get(`/conversations/${conversationId}`)).body.isReadOnly, true);
  });

  it('stores a repeated block once', async () => {
    const [blocker, blockedUser] = await createUserPair(server);
    await putBlock(blocker, blockedUser);

    await putBlock(blocker, blockedUser).expect(204);

    assert.deepEqual(await listBlockedIds(blocker), [blockedUser.id]);
  });

  it('lets two users block each other concurrently', async () => {
    const [firstUser, secondUser] = await createUserPair(server);

    const responses = await Promise.all([putBlock(firstUser, secondUser), putBlock(secondUser, firstUser)]);

    assert.deepEqual(
      responses.map((response) => response.status),
      [204, 204],
    );
  });

  it("returns 422 for the caller's own id", async () => {
    const user = await createTestUser(server);

    await putBlock(user, user).expect(422);
  });

  for (const userId of ['999999', 'abc', '9'.repeat(30)]) {
    it(`returns 404 for the id ${userId}`, async () => {
      await putBlock(await createTestUser(server), { id: userId }).expect(404);
    });
  }
});

describe('DELETE /blocks/:userId', () => {
  it('makes the profile visible again', async () => {
    const [blocker, blockedUser] = await createUserPair(server);
    await putBlock(blocker, blockedUser);

    await blocker.client.delete(`/blocks/${blockedUser.id}`).expect(204);

    await blocker.client.get(`/profiles/${blockedUser.id}`).expect(200);
  });

  it('does not let the blocked user lift the block', async () => {
    const [blocker, blockedUser] = await createUserPair(server);
    await putBlock(blocker, blockedUser);

    await blockedUser.client.delete(`/blocks/${blocker.id}`).expect(204);

    assert.deepEqual(await listBlockedIds(blocker), [blockedUser.id]);
  });
});

describe('GET /blocks', () => {
  it('does not reveal who blocked the caller', async () => {
    const [blocker, blockedUser] = await createUserPair(server);
    await putBlock(blocker, blockedUser);

    assert.deepEqual(await listBlockedIds(blockedUser), []);
  });

  it('pages from the newest block to the oldest', async () => {
    const blocker = await createTestUser(server);
    const [laterUser, earlierUser] = await createUserPair(server);
    await putBlock(blocker, earlierUser);
    await putBlock(blocker, laterUser);

    const { nextCursor } = (await blocker.client.get('/blocks?limit=1')).body;

    assert.deepEqual(await listBlockedIds(blocker, { cursor: nextCursor }), [earlierUser.id]);
  });
});
