import type { JobPayloads } from '../types/jobs';
import type { Queryable } from './pool';

/** The job commits or rolls back with the transaction of `client`. */
export async function enqueueJob<Name extends keyof JobPayloads>(
  client: Queryable,
  name: Name,
  payload: JobPayloads[Name],
): Promise<void> {
  await client.query('SELECT FROM graphile_worker.add_job($1, $2::json)', [name, JSON.stringify(payload)]);
}
