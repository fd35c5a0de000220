import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { onTestFinished } from 'vitest';
import { createSmtpMailer } from '../../src/adapters/mailer.js';

/** Starts a local SMTP server for one test. It refuses its first recipients with `replyCodes`, in order. */
export async function startSmtpServer(replyCodes: number[] = []) {
  const deliveries: { recipients: string[]; source: string }[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo(_address, _smtpSession, finish) {
      const responseCode = replyCodes.shift();
      finish(responseCode ? Object.assign(new Error('recipient refused'), { responseCode }) : undefined);
    },
    async onData(stream, { envelope }, finish) {
      deliveries.push({
        recipients: envelope.rcptTo.map(({ address }) => address),
        source: await text(stream),
      });
      finish();
    },
  });
  await once(smtpServer.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => smtpServer.close());
  const SMTP_URL = `smtp://127.0.0.1:${smtpServer.server.address().port}`;
  return { deliveries, mailer: createSmtpMailer({ SMTP_URL, MAIL_FROM: 'hello@example.com' }) };
}
