import { createTransport } from 'nodemailer';

import type { SmtpConfig } from '../config';
import type { Mailer } from './mailer';

/** nodemailer's defaults are up to 10 minutes, and a client waits 15 s for its code request. */
const SMTP_TIMEOUT_MS = 10_000;

export function createSmtpMailer({ smtpUrl, mailFrom }: SmtpConfig): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendMail(message) {
      await transport.sendMail({ ...message, from: mailFrom });
    },
  };
}
