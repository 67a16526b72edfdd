import { setTimeout } from 'node:timers/promises';
import type { ServerInstance } from '../../../../dev/api/temporaryServer';

const POLL_INTERVAL_MS = 20;
const TIMEOUT_MS = 20_000;

export async function waitUntil(checkCondition: () => unknown, timeoutMs = TIMEOUT_MS) {
  const deadline = Date.now() + timeoutMs;
  while (!(await checkCondition())) {
    if (Date.now() > deadline) throw new Error(`Condition was false for ${timeoutMs} ms: ${checkCondition}`);
    await setTimeout(POLL_INTERVAL_MS);
  }
}

/** Resolves when no job is due or running. A retry that is scheduled for later is not awaited. */
export function waitForJobs({ context }: ServerInstance) {
  return waitUntil(async () => {
    const { rowCount } = await context.pool.query(
      'SELECT FROM graphile_worker.jobs WHERE locked_at IS NOT NULL OR (run_at <= now() AND attempts < max_attempts)',
    );
    return rowCount === 0;
  });
}
