import { pino } from 'pino';
import { createGorushPushSender } from './adapters/gorushPushSender';
import { createMediaStore } from './adapters/mediaStore';
import { createSmtpMailer } from './adapters/smtpMailer';
import { systemClock } from './adapters/systemClock';
import { ConfigError, parseConfig } from './config';
import { startServer } from './server';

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
  logger.info({ port: server.port }, 'Server is listening');

  for (const signal of ['SIGTERM', 'SIGINT']) {
    process.once(signal, () => {
      logger.info({ signal }, 'Server is draining');
      void server.stop().then(() => process.exit(0));
    });
  }
}

main().catch((error: unknown) => {
  console.error(error instanceof ConfigError ? error.message : error);
  process.exit(1);
});
