import { createTransport } from 'nodemailer';
import { z } from 'zod';

export interface Email {
  to: string;
  subject: string;
  text: string;
  html?: string;
  messageId?: string;
  /** Accepts the one-click POST of RFC 8058. */
  unsubscribeUrl?: string;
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

/** True for an SMTP reply of the 5xx class to the recipient or the content, which a retry would receive again. */
export function isPermanentRejection(error: unknown): boolean {
  return z.object({ command: z.enum(['RCPT TO', 'DATA']), responseCode: z.int().min(500) }).safeParse(error)
    .success;
}

/** `prepared` keeps the URL on the header's first line, which some mail providers require. */
function createUnsubscribeHeaders(unsubscribeUrl: string) {
  return {
    'List-Unsubscribe': { prepared: true, value: `<${unsubscribeUrl}>` },
    'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
  };
}

export function createSmtpMailer(config: z.infer<typeof smtpConfigSchema>): Mailer {
  const transport = createTransport({
    url: config.SMTP_URL,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async send({ unsubscribeUrl, ...email }) {
      await transport.sendMail({
        ...email,
        from: { name: 'Sorrel', address: config.MAIL_FROM },
        headers: unsubscribeUrl ? createUnsubscribeHeaders(unsubscribeUrl) : undefined,
      });
    },
  };
}
