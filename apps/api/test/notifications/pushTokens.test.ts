import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { enqueueJob } from '../../src/db/jobs';
import { ACTIVITY_SCENARIOS } from '../support/activityScenarios';
import {
  countPushes,
  createActorAndRecipient,
  putNotificationPrefs,
  registerPushToken,
} from '../support/notifications';
import { startTestServer } from '../support/server';
import { createTestAccount, createTestUser } from '../support/users';
import { waitForJobs } from '../support/waiting';

const server = await startTestServer();
const { pool } = server.context;

/** Runs the scheduled retries without their delays until none is left, and returns those delays in seconds. */
async function runRetries(): Promise<number[]> {
  await waitForJobs(server);
  const { rows: jobs } = await pool.query(
    'SELECT id, extract(epoch FROM run_at - created_at)::integer AS "delaySeconds" FROM graphile_worker.jobs',
  );
  if (jobs.length === 0) return [];

  await pool.query('SELECT FROM graphile_worker.reschedule_jobs($1, run_at => now())', [jobs.map((job) => job.id)]);
  // Only a new job wakes the worker before its next poll.
  await enqueueJob(pool, 'pushMessages', { messageIds: [] });
  return [...jobs.map((job) => job.delaySeconds), ...(await runRetries())];
}

async function causeFailedPush() {
  const { actor, recipient, pushToken } = await createActorAndRecipient(server);
  server.pushSender.setResult(pushToken, 'error');
  await ACTIVITY_SCENARIOS.like(actor, recipient);
  await waitForJobs(server);
  return { recipient, pushToken };
}

describe('PUT /me/push-token', () => {
  for (const [description, fields] of [
    ['an empty token', { token: '' }],
    ['a token with NUL', { token: 'a\0b' }],
    ['a token of 1,025 characters', { token: 'a'.repeat(1025) }],
    ['an unknown platform', { platform: 'web' }],
  ] as const) {
    it(`returns 422 for ${description}`, async () => {
      const user = await createTestAccount(server);

      const response = await user.client.put('/me/push-token').send({ token: 'a', platform: 'ios', ...fields });

      assert.equal(response.status, 422);
    });
  }

  it('pushes once to a token that is registered twice', async () => {
    const { actor, recipient, pushToken } = await createActorAndRecipient(server);
    await registerPushToken(recipient, pushToken);

    await ACTIVITY_SCENARIOS.like(actor, recipient);

    assert.equal(await countPushes(server, pushToken), 1);
  });

  it("replaces the sign-in's previous token", async () => {
    const { actor, recipient, pushToken } = await createActorAndRecipient(server);
    const newToken = await registerPushToken(recipient);

    await ACTIVITY_SCENARIOS.like(actor, recipient);

    assert.deepEqual([await countPushes(server, pushToken), await countPushes(server, newToken)], [0, 1]);
  });

  it('takes the token from the previous user of the phone', async () => {
    const { actor, recipient, pushToken } = await createActorAndRecipient(server);
    await registerPushToken(await createTestUser(server), pushToken);

    await ACTIVITY_SCENARIOS.like(actor, recipient);

    assert.equal(await countPushes(server, pushToken), 0);
  });

  it('stops pushing only to the phone that signed out', async () => {
    const { actor, recipient, pushToken } = await createActorAndRecipient(server);
    const otherToken = await registerPushToken(await createTestAccount(server, recipient.email));
    await recipient.client.delete('/auth/session').expect(204);

    await ACTIVITY_SCENARIOS.follow(actor, recipient);

    assert.deepEqual([await countPushes(server, pushToken), await countPushes(server, otherToken)], [0, 1]);
  });
});

describe('failed deliveries', () => {
  it('deletes an invalid token', async () => {
    const { actor, recipient, pushToken } = await createActorAndRecipient(server);
    server.pushSender.setResult(pushToken, 'invalidToken');
    await ACTIVITY_SCENARIOS.like(actor, recipient);
    await runRetries();

    await ACTIVITY_SCENARIOS.like(actor, recipient);

    assert.equal(await countPushes(server, pushToken), 1);
  });

  it('retries an error 5 times with backoff', async () => {
    await causeFailedPush();

    assert.deepEqual(await runRetries(), [3, 15, 60, 300, 1500]);
  });

  it('stops retrying after a success', async () => {
    const { pushToken } = await causeFailedPush();
    server.pushSender.setResult(pushToken, 'ok');

    await runRetries();

    assert.equal(await countPushes(server, pushToken), 2);
  });

  it('applies the rules again to a retry', async () => {
    const { recipient, pushToken } = await causeFailedPush();
    await putNotificationPrefs(recipient, { pushEnabled: false });

    await runRetries();

    assert.equal(await countPushes(server, pushToken), 1);
  });

  it('sends no retry to the next user of the phone', async () => {
    const nextUser = await createTestUser(server);
    const { pushToken } = await causeFailedPush();
    await registerPushToken(nextUser, pushToken);

    await runRetries();

    assert.equal(await countPushes(server, pushToken), 1);
  });

  it("sends no duplicate to the user's other phone", async () => {
    const { actor, recipient, pushToken } = await createActorAndRecipient(server);
    const otherToken = await registerPushToken(await createTestAccount(server, recipient.email));
    server.pushSender.setResult(pushToken, 'error');
    await ACTIVITY_SCENARIOS.like(actor, recipient);

    await runRetries();

    assert.equal(await countPushes(server, otherToken), 1);
  });
});
