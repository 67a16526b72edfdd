import type { Client } from 'pg';
import type { ServerInstance } from '../../../../dev/api/temporaryServer';
import { connectClient } from '../../src/db/pool';
import { waitUntil } from './waiting';

/** Runs `statement` in a transaction that stays open, holding its locks, until `runWhileOpen` resolves. */
export async function holdTransaction(
  { context }: ServerInstance,
  statement: string,
  runWhileOpen: (client: Client) => Promise<unknown>,
) {
  const client = await connectClient(context.config.databaseUrl);
  try {
    await client.query(`BEGIN; ${statement}`);
    await runWhileOpen(client);
    await client.query('COMMIT');
  } finally {
    await client.end();
  }
}

export function waitForBlockedStatements({ context }: ServerInstance, expectedCount = 1) {
  return waitUntil(async () => {
    const { rowCount } = await context.pool.query(
      `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`,
    );
    return rowCount === expectedCount;
  });
}

/** Terminates the connections to the server's own database that match a condition on `pg_stat_activity`. */
export async function terminateConnections({ context }: ServerInstance, condition: string) {
  await context.pool.query(
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND ${condition}`,
  );
}
