import { createTransport } from 'nodemailer';
import type { Mailer } from './mailer';

/** nodemailer's default timeouts are minutes long, and exceed that of the sign-in request. */
const SMTP_TIMEOUT_MS = 10_000;

export function createSmtpMailer({ url, from }: { url: string; from: string }): Mailer {
  const transport = createTransport({
    url,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendMail(message) {
      await transport.sendMail({ ...message, from });
    },
  };
}
