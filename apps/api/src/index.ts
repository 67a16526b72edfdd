import { pino, type Logger } from 'pino';
import { createGorushPushSender } from './adapters/gorushPushSender';
import { createMediaStore } from './adapters/mediaStore';
import { createSmtpMailer } from './adapters/smtpMailer';
import { systemClock } from './adapters/systemClock';
import { ConfigError, parseConfig } from './config';
import { HOUR_MS } from './lib/time';
import { runWithTimeout } from './lib/timeout';
import { deleteAbandonedUploads } from './lib/uploadDirectories';
import { startServer } from './server';

// A dependency that hangs would block shutdown. Supervisors usually send SIGKILL after 30 s.
const SHUTDOWN_TIMEOUT_MS = 25_000;

/** Each host has its own temporary directory, so a job, which runs on one instance, cannot do this. */
function startUploadCleanup(logger: Logger): void {
  function runCleanup(): void {
    deleteAbandonedUploads().catch((error: unknown) => logger.warn({ err: error }, 'Upload cleanup failed'));
  }
  runCleanup();
  setInterval(runCleanup, HOUR_MS);
}

async function main(): Promise<void> {
  const config = parseConfig(process.env);
  const logger = pino();
  if (!config.pushGatewayUrl) logger.warn('Push is off because PUSH_GATEWAY_URL is not set');
  const adapters = {
    mailer: createSmtpMailer(config.smtpUrl, config.mailFrom),
    pushSender: config.pushGatewayUrl ? createGorushPushSender(config.pushGatewayUrl, logger) : null,
    mediaStore: await createMediaStore(config.mediaStore),
    clock: systemClock,
  };
  const server = await startServer(config, adapters, logger);
  startUploadCleanup(logger);

  for (const signal of ['SIGTERM', 'SIGINT']) {
    process.once(signal, () => {
      logger.info({ signal }, 'Server is draining');
      void runWithTimeout(SHUTDOWN_TIMEOUT_MS, server.stop)
        .catch((error: unknown) => logger.error({ err: error }, 'Server did not finish draining'))
        .then(() => process.exit(0));
    });
  }
  logger.info({ port: server.port }, 'Server is listening');
}

main().catch((error: unknown) => {
  console.error(error instanceof ConfigError ? error.message : error);
  process.exit(1);
});
