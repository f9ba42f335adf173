import { createTransport } from 'nodemailer';
import type { MailConfig } from '../config.js';
import type { Mailer } from './mailer.js';

// A user waits on the sign-in screen, and nodemailer's default timeouts are minutes long.
const SMTP_TIMEOUT_MS = 10_000;

export function createSmtpMailer({ smtpUrl, from }: MailConfig): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });

  return {
    async sendMail(mail) {
      await transport.sendMail({ from, ...mail });
    },
  };
}
