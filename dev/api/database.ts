import { randomBytes } from 'node:crypto';
import { escapeIdentifier, type Client } from 'pg';
import { connectClient } from '../../apps/api/src/db/pool';

export const DATABASE_URL = process.env.DATABASE_URL || 'postgres://postgres:postgres@localhost:5432/tiebeam_dev';

export type TemporaryDatabase = { url: string; drop(): Promise<void> };

function buildDatabaseUrl(databaseName: string): string {
  const url = new URL(DATABASE_URL);
  url.pathname = databaseName;
  return url.href;
}

async function runAsAdministrator(runStatements: (client: Client) => Promise<unknown>): Promise<void> {
  const client = await connectClient(buildDatabaseUrl('postgres'));
  try {
    await runStatements(client);
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const databaseName = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
  await runAsAdministrator(async (client) => {
    const { rowCount } = await client.query('SELECT FROM pg_database WHERE datname = $1', [databaseName]);
    if (rowCount === 0) {
      await client.query(`CREATE DATABASE ${escapeIdentifier(databaseName)} ENCODING 'UTF8' TEMPLATE template0`);
    }
  });
}

/** Creates an empty database on the server that DATABASE_URL names. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const databaseName = `tiebeam_test_${randomBytes(6).toString('hex')}`;
  const url = buildDatabaseUrl(databaseName);
  await createDatabaseIfMissing(url);
  return {
    url,
    drop: () => runAsAdministrator((client) => client.query(`DROP DATABASE ${databaseName} WITH (FORCE)`)),
  };
}
