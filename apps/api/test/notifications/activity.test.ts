import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { runTransaction } from '../../src/db/pool';
import { recordActivity } from '../../src/services/activity';
import { ACTIVITY_SCENARIOS, createSharedChapter } from '../support/activityScenarios';
import { countPushes, createActorAndRecipient, listActivities } from '../support/notifications';
import { insertTestBlock, insertTestChapter } from '../support/relationships';
import { startTestServer } from '../support/server';
import { createTestUser, putProfile, type TestUser } from '../support/users';
import { waitForJobs, waitUntil } from '../support/waiting';

const server = await startTestServer();
const { pool } = server.context;

async function publishPost(author: TestUser, chapterId?: string): Promise<string> {
  return (await author.client.post('/posts').send({ text: 'Topped out', chapterId }).expect(201)).body.id;
}

async function createFollowedUser(followerNames: string[]) {
  const user = await createTestUser(server);
  for (const displayName of followerNames) {
    await ACTIVITY_SCENARIOS.follow(await createTestUser(server, { displayName }), user);
  }
  return user;
}

async function getUnreadCount(user: TestUser) {
  return (await user.client.get('/me/activity/unread-count').expect(200)).body.unreadCount;
}

async function countLockWaiters() {
  const statement = `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`;
  return (await pool.query(statement)).rowCount;
}

describe('recipients', () => {
  it('excludes the user who likes their own post', async () => {
    const author = await createTestUser(server);

    await ACTIVITY_SCENARIOS.like(author, author);

    assert.deepEqual(await listActivities(author), []);
  });

  it('excludes the author of a Chapter post', async () => {
    const author = await createTestUser(server);

    await publishPost(author, await insertTestChapter(server, author));

    assert.deepEqual(await listActivities(author), []);
  });

  it('excludes an invitee from a Chapter post', async () => {
    const { actor, recipient, pushToken } = await createActorAndRecipient(server);

    await publishPost(actor, await insertTestChapter(server, actor, [recipient], 'invited'));

    assert.equal(await countPushes(server, pushToken), 0);
  });

  it('excludes a Chapter member across a block', async () => {
    const { actor, recipient, pushToken } = await createActorAndRecipient(server);
    await insertTestBlock(server, recipient, actor);

    await publishPost(actor, await insertTestChapter(server, actor, [recipient]));

    assert.equal(await countPushes(server, pushToken), 0);
  });

  it('excludes a member who is removed concurrently', async () => {
    const { actor, recipient } = await createActorAndRecipient(server);
    const chapterId = await insertTestChapter(server, actor, [recipient]);
    const postId = await publishPost(actor, chapterId);

    const { recording } = await runTransaction(pool, async (client) => {
      await client.query('DELETE FROM chapter_members WHERE user_id = $1', [recipient.id]);
      const recording = recordActivity(pool, { kind: 'chapterPost', actorId: actor.id, chapterId, postId }, new Date());
      await waitUntil(countLockWaiters);
      return { recording };
    });

    await assert.doesNotReject(recording);
  });
});

describe('repeated actions', () => {
  it('pushes once for like, unlike, like', async () => {
    const { actor, recipient, pushToken } = await createActorAndRecipient(server);
    const { targetId: postId } = await ACTIVITY_SCENARIOS.like(actor, recipient);
    await actor.client.delete(`/posts/${postId}/like`).expect(204);

    await actor.client.put(`/posts/${postId}/like`).expect(204);

    assert.equal(await countPushes(server, pushToken), 1);
  });

  it('pushes once for follow, unfollow, follow', async () => {
    const { actor, recipient, pushToken } = await createActorAndRecipient(server);
    await (await ACTIVITY_SCENARIOS.follow(actor, recipient)).deleteTarget();

    await ACTIVITY_SCENARIOS.follow(actor, recipient);

    assert.equal(await countPushes(server, pushToken), 1);
  });

  it('lists concurrent follows by one user once', async () => {
    const { actor, recipient } = await createActorAndRecipient(server);

    await Promise.all([1, 2, 3].map(() => ACTIVITY_SCENARIOS.follow(actor, recipient)));

    assert.equal((await listActivities(recipient)).length, 1);
  });

  it('does not push a hidden recommendation that its author rewrites', async () => {
    const { actor, recipient, pushToken } = await createActorAndRecipient(server);
    const { deleteTarget } = await ACTIVITY_SCENARIOS.recommendation(actor, recipient);
    await waitForJobs(server);
    const { body } = await recipient.client.get(`/profiles/${recipient.id}/recommendations`);
    await recipient.client.put(`/recommendations/${body.items[0].id}/hidden`).send({ hidden: true });
    await deleteTarget();

    await ACTIVITY_SCENARIOS.recommendation(actor, recipient);

    assert.equal(await countPushes(server, pushToken), 1);
  });
});

describe('GET /me/activity', () => {
  it('pages from the newest activity', async () => {
    const user = await createFollowedUser(['First', 'Second', 'Third']);
    const { body: firstPage } = await user.client.get('/me/activity').query({ limit: 2 });

    const { body } = await user.client.get('/me/activity').query({ cursor: firstPage.nextCursor });

    assert.deepEqual([body.items.length, body.items[0].actor.displayName, body.nextCursor], [1, 'First', null]);
  });

  it('returns 422 for a malformed cursor', async () => {
    const user = await createTestUser(server);

    assert.equal((await user.client.get('/me/activity?cursor=x')).status, 422);
  });

  it('omits a withdrawn like', async () => {
    const { actor, recipient } = await createActorAndRecipient(server);
    const { targetId: postId } = await ACTIVITY_SCENARIOS.like(actor, recipient);

    await actor.client.delete(`/posts/${postId}/like`);

    assert.deepEqual(await listActivities(recipient), []);
  });

  it('omits an actor who has since blocked the recipient', async () => {
    const { actor, recipient } = await createActorAndRecipient(server);
    await ACTIVITY_SCENARIOS.like(actor, recipient);

    await insertTestBlock(server, actor, recipient);

    assert.deepEqual(await listActivities(recipient), []);
  });

  it('omits a suspended actor', async () => {
    const { actor, recipient } = await createActorAndRecipient(server);
    await ACTIVITY_SCENARIOS.like(actor, recipient);

    await pool.query('UPDATE profiles SET is_suspended = true WHERE user_id = $1', [actor.id]);

    assert.deepEqual(await listActivities(recipient), []);
  });

  it('omits an actor who deleted their account', async () => {
    const { actor, recipient } = await createActorAndRecipient(server);
    await ACTIVITY_SCENARIOS.chapterFile(actor, recipient);

    await actor.client.delete('/me').expect(204);

    assert.deepEqual(await listActivities(recipient), []);
  });

  it('omits a Chapter from which the recipient was removed', async () => {
    const { actor, recipient } = await createActorAndRecipient(server);
    const { targetId: chapterId } = await ACTIVITY_SCENARIOS.chapterFile(actor, recipient);

    await actor.client.delete(`/chapters/${chapterId}/members/${recipient.id}`);

    assert.deepEqual(await listActivities(recipient), []);
  });

  it('omits a like of a post in a Chapter that its author has left', async () => {
    const { actor, recipient } = await createActorAndRecipient(server);
    const chapterId = await createSharedChapter(actor, recipient);
    await actor.client.put(`/posts/${await publishPost(recipient, chapterId)}/like`).expect(204);

    await recipient.client.delete(`/chapters/${chapterId}/members/${recipient.id}`);

    assert.deepEqual(await listActivities(recipient), []);
  });

  it('omits the details of a private project from a contributor request', async () => {
    const { actor, recipient } = await createActorAndRecipient(server);
    await ACTIVITY_SCENARIOS.contributorRequest(actor, recipient);

    await putProfile(actor, { isPublic: false });

    const [request] = await listActivities(recipient);
    assert.deepEqual([request?.subjectName, request?.photoKey], ['', null]);
  });

  it('clears pendingContributorId once the request is confirmed', async () => {
    const { actor, recipient } = await createActorAndRecipient(server);
    await ACTIVITY_SCENARIOS.contributorRequest(actor, recipient);
    const [request] = await listActivities(recipient);

    await recipient.client.post(`/contributors/${request?.pendingContributorId}/confirm`).expect(200);

    assert.equal((await listActivities(recipient))[0]?.pendingContributorId, null);
  });
});

describe('unread count', () => {
  it('counts only the listed activities', async () => {
    const user = await createFollowedUser(['First', 'Second']);
    const formerFollower = await createTestUser(server);

    await (await ACTIVITY_SCENARIOS.follow(formerFollower, user)).deleteTarget();

    assert.equal(await getUnreadCount(user), 2);
  });

  it('is cleared by PUT /me/activity/read', async () => {
    const user = await createFollowedUser(['First', 'Second']);

    await user.client.put('/me/activity/read').expect(204);

    assert.equal(await getUnreadCount(user), 0);
  });

  it('keeps the activities after lastActivityId', async () => {
    const user = await createFollowedUser(['First', 'Second']);
    const [, olderActivity] = await listActivities(user);

    await user.client.put('/me/activity/read').send({ lastActivityId: olderActivity?.id }).expect(204);

    assert.equal(await getUnreadCount(user), 1);
  });

  it("is unchanged by another user's read", async () => {
    const user = await createFollowedUser(['First']);
    const otherUser = await createTestUser(server);

    await otherUser.client.put('/me/activity/read').expect(204);

    assert.equal(await getUnreadCount(user), 1);
  });
});
