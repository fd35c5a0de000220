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

export const smtpConfigSchema = z.object({
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.email(),
});

export function createSmtpMailer(config: z.infer<typeof smtpConfigSchema>): Mailer {
  const transport = createTransport(config.SMTP_URL);
  return {
    async send(email) {
      await transport.sendMail({ ...email, from: { name: 'Sorrel', address: config.MAIL_FROM } });
    },
  };
}
