import { Client, Pool, TypeOverrides, types, type PoolClient } from 'pg';
import type { Logger } from 'pino';
import { ConfigError } from '../config';

const POOL_SIZE = 10;
const CONNECTION_TIMEOUT_MS = 5000;
// Together with CONNECTION_TIMEOUT_MS, well below the 20 s after which the app abandons a request.
const QUERY_TIMEOUT_MS = 8000;
// PostgreSQL's own limit, which releases the locks of a statement or transaction whose client is gone.
const SERVER_TIMEOUT_MS = 30_000;
// A new connection must plan every prepared statement again. pg's default is 10 s.
const IDLE_TIMEOUT_MS = 5 * 60_000;
// Probes remove the idle connections to a lost host. The system's default is 2 hours.
const KEEP_ALIVE_DELAY_MS = 10_000;

export type Queryable = Pick<Pool, 'query'>;

/** Rows hold bigint ids as strings and times as ISO 8601 strings, like the API's responses. */
export function createPool(databaseUrl: string, logger: Logger): Pool {
  const typeParsers = new TypeOverrides();
  typeParsers.setTypeParser(types.builtins.TIMESTAMPTZ, (value) => new Date(value).toISOString());

  const pool = new Pool({
    connectionString: databaseUrl,
    max: POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
    // Only in this mode does pg close a connection whose query timed out. It would otherwise return to the pool.
    pipeline: true,
    statement_timeout: SERVER_TIMEOUT_MS,
    idle_in_transaction_session_timeout: SERVER_TIMEOUT_MS,
    idleTimeoutMillis: IDLE_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    // The visibility subqueries inflate cost estimates, so JIT would spend 100 ms compiling a 3 ms statement.
    options: '-c jit=off',
    types: typeParsers,
  });

  // An "error" event without a listener ends the process. The pool emits it for idle clients only.
  function logConnectionError(error: Error): void {
    logger.warn({ reason: error.message }, 'PostgreSQL connection failed');
  }
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return pool;
}

/** Opens a connection outside the pool. A failure is a one-line ConfigError with the host and the cause. */
export async function connectClient(databaseUrl: string): Promise<Client> {
  const client = new Client({ connectionString: databaseUrl, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS });
  try {
    await client.connect();
    return client;
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new ConfigError(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${message || code}); check DATABASE_URL`,
    );
  }
}

export async function runTransaction<Result>(
  pool: Pool,
  runStatements: (client: PoolClient) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  let isConnectionBroken = false;
  try {
    await client.query('BEGIN');
    const result = await runStatements(client);
    await client.query('COMMIT');
    return result;
  } catch (error) {
    await client.query('ROLLBACK').catch(() => {
      isConnectionBroken = true;
    });
    throw error;
  } finally {
    client.release(isConnectionBroken);
  }
}

/** Returns the row of a statement that always produces one, such as INSERT ... RETURNING. */
export function getFirstRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined) throw new Error('Expected the statement to return a row, received none');
  return row;
}

export async function pingDatabase(client: Queryable): Promise<void> {
  await client.query('SELECT 1');
}
