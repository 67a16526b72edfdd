import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pino } from 'pino';
import { createDiskMediaStore } from '../../apps/api/src/adapters/diskMediaStore';
import { createSmtpMailer } from '../../apps/api/src/adapters/smtpMailer';
import { parseConfig, type Config } from '../../apps/api/src/config';
import { startServer, type RunningServer } from '../../apps/api/src/server';
import type { Mail, ServerAdapters } from '../../apps/api/src/types/adapters';
import { createTemporaryDatabase } from './database';
import { FakeClock } from './FakeClock';
import { FakePushSender } from './FakePushSender';
import { findSignInCode, startLoopbackSmtpServer } from './smtpServer';

export type ServerInstance = RunningServer & { url: string };

export type TemporaryServer = ServerInstance & {
  clock: FakeClock;
  pushSender: FakePushSender;
  mediaDirectory: string;
  receivedMails: Mail[];
  findLatestSignInCode(email: string): string | undefined;
  /** Starts another instance on the same database and adapters. The caller stops it. */
  startInstance(): Promise<ServerInstance>;
};

export type TemporaryServerOptions = { environment?: Record<string, string>; logLevel?: 'error' | 'silent' };

async function startInstance(baseConfig: Config, adapters: ServerAdapters, logLevel: string): Promise<ServerInstance> {
  const config = { ...baseConfig, host: '127.0.0.1', port: 0 };
  const server = await startServer(config, adapters, pino({ level: logLevel }));
  // The port is known only once the server listens.
  config.publicUrl = `http://127.0.0.1:${server.port}`;
  return { ...server, url: config.publicUrl };
}

/** Starts the API on a free loopback port, with a database, media directory and SMTP server that `stop` removes. */
export async function startTemporaryServer({
  environment,
  logLevel = 'error',
}: TemporaryServerOptions = {}): Promise<TemporaryServer> {
  const database = await createTemporaryDatabase();
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'tiebeam-media-'));
  const receivedMails: Mail[] = [];
  const smtpServer = await startLoopbackSmtpServer((mail) => receivedMails.push(mail));
  const config = parseConfig({
    DATABASE_URL: database.url,
    PUBLIC_URL: 'http://127.0.0.1',
    AUTH_SECRET: randomBytes(32).toString('hex'),
    SMTP_URL: smtpServer.url,
    MAIL_FROM: 'tiebeam@example.com',
    MEDIA_DIRECTORY: mediaDirectory,
    RATE_LIMIT_PER_MINUTE: '1000000',
    ...environment,
  });
  const adapters = {
    mailer: createSmtpMailer(config.smtpUrl, config.mailFrom),
    pushSender: new FakePushSender(),
    mediaStore: await createDiskMediaStore(mediaDirectory),
    clock: new FakeClock(),
  };
  const instance = await startInstance(config, adapters, logLevel);

  return {
    ...instance,
    clock: adapters.clock,
    pushSender: adapters.pushSender,
    mediaDirectory,
    receivedMails,
    findLatestSignInCode: (email) =>
      receivedMails
        .filter((mail) => mail.to === email)
        .map(findSignInCode)
        .at(-1),
    startInstance: () => startInstance(config, adapters, logLevel),
    async stop() {
      await instance.stop();
      await smtpServer.stop();
      await database.drop();
      await rm(mediaDirectory, { recursive: true, force: true });
    },
  };
}
