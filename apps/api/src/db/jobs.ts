import type { JobPayloads } from '../types/jobs';
import type { Queryable } from './pool';

/** The job commits or rolls back with the transaction of `client`. */
export async function enqueueJob<Name extends keyof JobPayloads>(
  client: Queryable,
  name: Name,
  payload: JobPayloads[Name],
  delaySeconds = 0,
): Promise<void> {
  await client.query('SELECT FROM graphile_worker.add_job($1, $2::json, run_at => now() + make_interval(secs => $3))', [
    name,
    JSON.stringify(payload),
    delaySeconds,
  ]);
}
