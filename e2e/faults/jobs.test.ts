import assert from 'node:assert/strict';
import { describe, it, type TestContext } from 'node:test';
import { registerPushToken } from '../../apps/api/test/support/notifications';
import { waitUntil } from '../../apps/api/test/support/waiting';
import { RECOVERY_TIMEOUT_MS, startSingleInstance } from './support/deployment';
import { startFakePushGateway } from './support/fakeServices';
import { OUTAGE_KINDS } from './support/tcpProxy';

/** Resolves while an instance is running a push job that waits for the gateway's response. */
async function startPushJob(test: TestContext) {
  const gateway = await startFakePushGateway(test);
  const deployment = await startSingleInstance(test, { environment: gateway.environment });
  await registerPushToken(deployment.user);
  const follower = await deployment.createUser(deployment.instance);
  await follower.client.put(`/follows/${deployment.user.id}`).expect(204);
  await waitUntil(() => gateway.countRequests() === 1);

  const waitForSecondAttempt = () => waitUntil(() => gateway.countRequests() >= 2, RECOVERY_TIMEOUT_MS);
  return { ...deployment, gateway, waitForSecondAttempt };
}

describe('a running push job', { concurrency: 4 }, () => {
  it('runs again after SIGKILL', async (test) => {
    const { instance, gateway, startInstance, waitForSecondAttempt } = await startPushJob(test);

    await instance.stop('SIGKILL');
    await startInstance({ environment: gateway.environment });

    await assert.doesNotReject(waitForSecondAttempt);
  });

  it('completes after SIGTERM', async (test) => {
    const { instance, gateway, databaseClient } = await startPushJob(test);

    const exitCode = instance.stop('SIGTERM');
    await instance.waitForOutput('Server is draining');
    gateway.answerRequests();
    await exitCode;

    const { rows } = await databaseClient.query(
      `SELECT task_identifier FROM graphile_worker.jobs WHERE task_identifier ILIKE '%push%'`,
    );
    assert.deepEqual(rows, []);
  });

  for (const outageKind of OUTAGE_KINDS) {
    it(`runs again in the same process after a ${outageKind} database lost its result`, async (test) => {
      const { instance, gateway, databaseProxy, waitForSecondAttempt } = await startPushJob(test);

      databaseProxy.startOutage(outageKind);
      gateway.answerRequests();
      await instance.waitForOutput('Failed to complete jobs');
      databaseProxy.cutConnections();
      databaseProxy.endOutage();

      await assert.doesNotReject(waitForSecondAttempt);
    });
  }
});
