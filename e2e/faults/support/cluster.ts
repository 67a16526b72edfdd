import assert from 'node:assert/strict';
import type { TestContext } from 'node:test';
import { setTimeout } from 'node:timers/promises';
import type { Deployment } from './deployment';
import { LOOPBACK_HOST, startTcpProxy } from './tcpProxy';

const FAULT_DURATION_MS = 300;
const INSTANCE_OPTIONS = { environment: { RATE_LIMIT_PER_MINUTE: '1000000' } };

/** Starts two instances behind a round-robin load balancer. Each of `faults` resolves once its cause is gone. */
export async function startCluster(test: TestContext, { startInstance, databaseProxy }: Deployment) {
  const instances = await Promise.all([startInstance(INSTANCE_OPTIONS), startInstance(INSTANCE_OPTIONS)]);
  let connectionCount = 0;
  const loadBalancer = await startTcpProxy(() => {
    connectionCount += 1;
    return { host: LOOPBACK_HOST, port: instances[connectionCount % instances.length].port };
  });
  test.after(loadBalancer.stop);

  async function replaceOlderInstance(signal: 'SIGKILL' | 'SIGTERM') {
    const [instance] = instances.splice(0, 1);
    const exitCode = await instance.stop(signal);
    assert.ok(!exitCode, `The instance exited with code ${exitCode}`);
    instances.push(await startInstance(INSTANCE_OPTIONS));
  }

  async function dropResponses(proxy: typeof loadBalancer) {
    proxy.discardResponses();
    await setTimeout(FAULT_DURATION_MS);
    proxy.cutConnections();
  }

  async function refuseDatabaseConnections() {
    databaseProxy.startOutage('refusing');
    await setTimeout(FAULT_DURATION_MS);
    databaseProxy.endOutage();
  }

  const faults = [
    () => replaceOlderInstance('SIGKILL'),
    () => replaceOlderInstance('SIGTERM'),
    () => dropResponses(loadBalancer),
    () => dropResponses(databaseProxy),
    refuseDatabaseConnections,
  ];
  return { url: `http://${loadBalancer.address}`, instances, faults };
}
