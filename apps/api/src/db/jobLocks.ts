import type { Queryable } from './pool';

/** Shows other instances that the worker is alive, until `client` disconnects or `workerId` is set to ''. */
export async function setConnectionWorkerId(client: Queryable, workerId: string): Promise<void> {
  await client.query(`SELECT set_config('application_name', $1, false)`, [workerId]);
}

/**
 * Releases jobs that graphile-worker would keep locked for 4 hours. A killed worker has no connection; its 10 seconds
 * spare one that is only reconnecting. The 10 minutes cover a lost host, whose connection PostgreSQL still lists.
 */
export async function unlockAbandonedJobs(client: Queryable): Promise<void> {
  await client.query(
    `SELECT graphile_worker.force_unlock_workers(array_agg(DISTINCT locked_by))
     FROM graphile_worker.jobs
     WHERE locked_at < now() - interval '10 minutes'
        OR (locked_at < now() - interval '10 seconds'
            AND NOT EXISTS (SELECT FROM pg_stat_activity WHERE application_name = locked_by))
     HAVING count(*) > 0`,
  );
}
