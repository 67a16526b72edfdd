import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import type { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import type { Mail } from '../../apps/api/src/types/adapters';

export type LoopbackSmtpServer = { url: string; stop(): Promise<void> };

async function parseMail(stream: Readable): Promise<Mail> {
  const { to, subject = '', text = '' } = await PostalMime.parse(await buffer(stream));
  return { to: to?.[0]?.address ?? '', subject, text };
}

export function findSignInCode(mail: Mail): string | undefined {
  return mail.text.match(/sign-in code is (\d{6})/)?.[1];
}

/** Starts an SMTP server on a free loopback port that passes each message to `onMail` and delivers nothing. */
export async function startLoopbackSmtpServer(onMail: (mail: Mail) => void): Promise<LoopbackSmtpServer> {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, _session, callback): void {
      parseMail(stream)
        .then(onMail)
        .then(() => callback(), callback);
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    stop: () => new Promise((resolve) => smtpServer.close(() => resolve())),
  };
}
