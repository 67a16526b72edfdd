import assert from 'node:assert/strict';
import { describe, it, type TestContext } from 'node:test';
import { registerPushToken } from '../../apps/api/test/support/notifications';
import { waitUntil } from '../../apps/api/test/support/waiting';
import { RECOVERY_TIMEOUT_MS, startSingleInstance } from './support/deployment';
import { startFakePushGateway } from './support/fakeServices';

const JOB_COUNT = 4;
const JOB_INDEXES = Array.from({ length: JOB_COUNT }, (_, index) => index);

/** Resolves while an instance is running JOB_COUNT push jobs that wait for the gateway's response. */
async function startPushJobs(test: TestContext) {
  const gateway = await startFakePushGateway(test);
  const deployment = await startSingleInstance(test, { environment: gateway.environment });
  await registerPushToken(deployment.user);
  const followers = await Promise.all(JOB_INDEXES.map(() => deployment.createUser(deployment.instance)));
  for (const follower of followers) await follower.client.put(`/follows/${deployment.user.id}`).expect(204);
  await waitUntil(() => gateway.countRequests() === JOB_COUNT);

  const waitForSecondAttempt = () => waitUntil(() => gateway.countRequests() >= 2 * JOB_COUNT, RECOVERY_TIMEOUT_MS);
  return { ...deployment, gateway, waitForSecondAttempt };
}

describe('a running push job', { concurrency: 4 }, () => {
  it('runs again after SIGKILL', async (test) => {
    const { instance, gateway, startInstance, waitForSecondAttempt } = await startPushJobs(test);

    await instance.stop('SIGKILL');
    await startInstance({ environment: gateway.environment });

    await assert.doesNotReject(waitForSecondAttempt);
  });

  it('completes after SIGTERM', async (test) => {
    const { instance, gateway, databaseClient } = await startPushJobs(test);

    const exitCode = instance.stop('SIGTERM');
    await instance.waitForOutput('Server is draining');
    JOB_INDEXES.forEach(gateway.answerRequest);
    await exitCode;

    const { rows } = await databaseClient.query(
      `SELECT task_identifier FROM graphile_worker.jobs WHERE task_identifier ILIKE '%push%'`,
    );
    assert.deepEqual(rows, []);
  });

  it('runs again in the same process after a hanging database lost its result', async (test) => {
    const { instance, gateway, databaseProxy, waitForSecondAttempt } = await startPushJobs(test);

    databaseProxy.startOutage('hanging');
    JOB_INDEXES.forEach(gateway.answerRequest);
    await instance.waitForOutput('Failed to complete jobs');
    databaseProxy.cutConnections();
    databaseProxy.endOutage();

    await assert.doesNotReject(waitForSecondAttempt);
  });

  it('runs again in the same process after a refusing database lost several results in turn', async (test) => {
    const { instance, gateway, databaseProxy, waitForSecondAttempt } = await startPushJobs(test);

    databaseProxy.startOutage('refusing');
    for (const index of JOB_INDEXES) {
      gateway.answerRequest(index);
      await waitUntil(() => instance.getOutput().match(/Failed to complete jobs/g)?.length === index + 1);
    }
    databaseProxy.endOutage();

    await assert.doesNotReject(waitForSecondAttempt);
  });
});
