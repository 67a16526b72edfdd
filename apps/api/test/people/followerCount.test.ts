import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { startTestServer } from '../support/server';
import { createTestUser, type TestUser } from '../support/users';

const server = await startTestServer();

async function createFollowers(followee: TestUser, count: number) {
  const followers = await Promise.all(Array.from({ length: count }, () => createTestUser(server)));
  await Promise.all(followers.map((follower) => follower.client.put(`/follows/${followee.id}`).expect(204)));
  return followers;
}

async function getFollowerCount(user: TestUser) {
  return (await user.client.get('/me')).body.profile.followerCount;
}

describe('followerCount', () => {
  it('includes each of several concurrent follows', async () => {
    const user = await createTestUser(server);

    await createFollowers(user, 5);

    assert.equal(await getFollowerCount(user), 5);
  });

  it('ignores a repeated follow', async () => {
    const user = await createTestUser(server);
    const [follower] = await createFollowers(user, 1);

    await follower.client.put(`/follows/${user.id}`).expect(204);

    assert.equal(await getFollowerCount(user), 1);
  });

  it('decreases once for a repeated unfollow', async () => {
    const user = await createTestUser(server);
    const [follower] = await createFollowers(user, 2);

    await Promise.all([1, 2].map(() => follower.client.delete(`/follows/${user.id}`).expect(204)));

    assert.equal(await getFollowerCount(user), 1);
  });
});
