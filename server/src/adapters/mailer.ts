import { createTransport } from 'nodemailer';
import { z } from 'zod';

export interface Email {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  send(email: Email): Promise<void>;
}

/** Below the shutdown timeout, so that a send to an unresponsive server cannot outlast it. */
const SMTP_TIMEOUT_MS = 15_000;

export const smtpConfigSchema = z.object({
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.email(),
});

export function createSmtpMailer(config: z.infer<typeof smtpConfigSchema>): Mailer {
  const transport = createTransport({
    url: config.SMTP_URL,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async send(email) {
      await transport.sendMail({ ...email, from: { name: 'Sorrel', address: config.MAIL_FROM } });
    },
  };
}
