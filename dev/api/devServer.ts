import { randomBytes } from 'node:crypto';
import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { pino } from 'pino';
import { createMediaStore } from '../../apps/api/src/adapters/mediaStore';
import { createSmtpMailer } from '../../apps/api/src/adapters/smtpMailer';
import { systemClock } from '../../apps/api/src/adapters/systemClock';
import { parseConfig } from '../../apps/api/src/config';
import { startServer, type RunningServer } from '../../apps/api/src/server';
import type { Mail } from '../../apps/api/src/types/adapters';
import { seedDemoData } from '../seed';
import { createDatabaseIfMissing, DATABASE_URL } from './database';
import { FakePushSender, type RecordedPush } from './FakePushSender';
import { addPreviewSupport } from './previewSupport';
import { findSignInCode, startLoopbackSmtpServer } from './smtpServer';

/** Returns the address at which a phone on the same network reaches this machine. */
function getLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  return addresses.find((address) => address?.family === 'IPv4' && !address.internal)?.address ?? 'localhost';
}

function printMail(mail: Mail): void {
  const code = findSignInCode(mail);
  console.log(code ? `Sign-in code for ${mail.to}: ${code}` : `Mail to ${mail.to}: ${mail.subject}\n${mail.text}`);
}

function printPush({ data, title, body }: RecordedPush): void {
  console.log(`Push to user ${data.recipientId}: ${title}: ${body}`);
}

export async function startDevServer(): Promise<RunningServer> {
  await createDatabaseIfMissing(DATABASE_URL);
  const smtpServer = await startLoopbackSmtpServer(printMail);
  const config = parseConfig({
    PUBLIC_URL: `http://${getLanAddress()}:${process.env.PORT || 3000}`,
    AUTH_SECRET: randomBytes(32).toString('hex'),
    MAIL_FROM: 'Tiebeam <tiebeam@example.com>',
    MEDIA_DIRECTORY: path.join(import.meta.dirname, '../.data/media'),
    ...process.env,
    DATABASE_URL,
    SMTP_URL: smtpServer.url,
  });
  const adapters = {
    mailer: createSmtpMailer(config.smtpUrl, config.mailFrom),
    pushSender: new FakePushSender(printPush),
    mediaStore: await createMediaStore(config.mediaStore),
    clock: systemClock,
  };

  const server = await startServer(config, adapters, pino({ level: 'warn' }));
  addPreviewSupport(server.httpServer);
  await seedDemoData(server.context);
  return server;
}
