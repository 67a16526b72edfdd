import { pino } from 'pino';
import { ConfigError } from './config';
import { connectClient, createPool } from './db/pool';
import { CommandError, runModerationCommand, USAGE } from './moderationCommands';

async function main(commandLine: string[]): Promise<void> {
  if (commandLine.length === 0 || commandLine.includes('--help')) {
    console.log(USAGE);
    return;
  }

  const databaseUrl = process.env.DATABASE_URL;
  if (!databaseUrl) throw new ConfigError('DATABASE_URL is required');
  // Unlike the pool, connectClient reports an unreachable database in one line.
  const client = await connectClient(databaseUrl);
  await client.end();

  const pool = createPool(databaseUrl, pino());
  try {
    console.log(await runModerationCommand(pool, commandLine, new Date()));
  } finally {
    await pool.end();
  }
}

main(process.argv.slice(2)).catch((error: unknown) => {
  console.error(error instanceof ConfigError || error instanceof CommandError ? error.message : error);
  process.exitCode = 1;
});
