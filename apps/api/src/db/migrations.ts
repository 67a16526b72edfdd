import { runMigrations as runJobQueueMigrations } from 'graphile-worker';
import { runner as runSchemaMigrations } from 'node-pg-migrate';
import type { Logger } from 'pino';
import { MIGRATION_DIRECTORY } from '../directories';
import { createJobLogger } from '../lib/jobLogger';
import { connectClient } from './pool';

export async function applyMigrations(databaseUrl: string, logger: Logger): Promise<void> {
  const client = await connectClient(databaseUrl);
  try {
    // Serializes instances that start together. Closing the connection releases the lock.
    await client.query(`SELECT pg_advisory_lock(hashtext('migrations'))`);
    await runJobQueueMigrations({ connectionString: databaseUrl, logger: createJobLogger(logger) });
    await runSchemaMigrations({
      dbClient: client,
      dir: MIGRATION_DIRECTORY,
      direction: 'up',
      migrationsTable: 'migrations',
      noLock: true,
      log: (message) => logger.debug(message),
    });
  } finally {
    await client.end();
  }
}
