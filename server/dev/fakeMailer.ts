import type { Logger } from 'pino';
import type { Email, Mailer } from '../src/adapters/mailer.js';

export interface FakeMailer extends Mailer {
  sentEmails: Email[];
}

/** Records each email and prints it to the log. */
export function createFakeMailer(logger: Logger): FakeMailer {
  const sentEmails: Email[] = [];
  return {
    sentEmails,
    async send(email) {
      sentEmails.push(email);
      const { to, subject, text } = email;
      logger.warn({ to, subject, text }, 'email printed instead of sent');
    },
  };
}
