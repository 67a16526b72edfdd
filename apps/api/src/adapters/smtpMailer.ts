import { createTransport } from 'nodemailer';
import type { Mailer } from '../types/adapters';

const CONNECTION_TIMEOUT_MS = 5000;
const SOCKET_TIMEOUT_MS = 10_000;

export function createSmtpMailer(smtpUrl: string, fromAddress: string): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: CONNECTION_TIMEOUT_MS,
    greetingTimeout: CONNECTION_TIMEOUT_MS,
    socketTimeout: SOCKET_TIMEOUT_MS,
  });

  return {
    async sendMail(mail) {
      await transport.sendMail({ ...mail, from: fromAddress });
    },
  };
}
