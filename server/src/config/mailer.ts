import { createTransport } from 'nodemailer';
import type { Settings } from './settings';

export type Mail = { to: string; subject: string; text: string };
export type Mailer = { send(mail: Mail): Promise<void>; close(): void };

const PATIENCE_MS = 10_000;

export function createMailer(settings: Settings): Mailer {
  const transport = createTransport({
    url: settings.SMTP_URL,
    pool: true,
    connectionTimeout: PATIENCE_MS,
    greetingTimeout: PATIENCE_MS,
    socketTimeout: 2 * PATIENCE_MS,
  });
  return {
    async send(mail) {
      await transport.sendMail({ from: settings.MAIL_FROM, ...mail });
    },
    close: () => transport.close(),
  };
}
