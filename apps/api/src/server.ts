import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { Logger } from 'pino';
import { buildHttpApp } from './app';
import type { Config } from './config';
import { applyMigrations } from './db/migrations';
import { createPool } from './db/pool';
import { startJobWorker } from './jobs/worker';
import { startRealtimeServer } from './realtime/realtimeServer';
import type { ServerAdapters } from './types/adapters';
import type { ServerContext } from './types/context';

const DRAIN_TIMEOUT_MS = 10_000;
// A 100 MB upload over a weak mobile connection takes longer than Node's default of 5 minutes.
const REQUEST_TIMEOUT_MS = 60 * 60_000;
const SOCKET_IDLE_TIMEOUT_MS = 120_000;
// Longer than the usual 60 s of a proxy, so the proxy never reuses a connection that is being closed.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

export type RunningServer = { context: ServerContext; httpServer: Server; port: number; stop(): Promise<void> };

/** Stops accepting connections and waits up to DRAIN_TIMEOUT_MS for requests in flight. */
async function drainHttpServer(httpServer: Server): Promise<void> {
  const timer = setTimeout(() => httpServer.closeAllConnections(), DRAIN_TIMEOUT_MS);
  httpServer.keepAliveTimeout = 1;
  await once(httpServer.close(), 'close');
  clearTimeout(timer);
}

export async function startServer(config: Config, adapters: ServerAdapters, logger: Logger): Promise<RunningServer> {
  await applyMigrations(config.databaseUrl, logger);
  const pool = createPool(config.databaseUrl, logger);
  const context: ServerContext = { ...adapters, config, pool, logger };
  const jobWorker = await startJobWorker(context);
  const realtimeServer = await startRealtimeServer(context);

  const httpServer = createServer(
    { requestTimeout: REQUEST_TIMEOUT_MS, keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS },
    buildHttpApp(context),
  );
  httpServer.setTimeout(SOCKET_IDLE_TIMEOUT_MS);
  httpServer.on('upgrade', realtimeServer.handleUpgrade);
  await once(httpServer.listen(config.port, config.host), 'listening');

  return {
    context,
    httpServer,
    port: (httpServer.address() as AddressInfo).port,
    async stop() {
      await Promise.all([drainHttpServer(httpServer), realtimeServer.stop()]);
      await jobWorker.stop();
      await pool.end();
    },
  };
}
