import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';
import { createSmtpMailer } from './mailer.js';

async function startSmtpServer() {
  const deliveries = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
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

test('delivers an email over SMTP', async () => {
  const { deliveries, mailer } = await startSmtpServer();

  await mailer.send({ to: 'maya@example.com', subject: 'Your code', text: '123456' });

  expect(deliveries).toEqual([
    { recipients: ['maya@example.com'], source: expect.stringContaining('123456') },
  ]);
});

test('a line break in the subject adds no header', async () => {
  const { deliveries, mailer } = await startSmtpServer();

  await mailer.send({ to: 'maya@example.com', subject: 'Hi\r\nBcc: other@example.com', text: '' });

  expect(deliveries[0].source).not.toMatch(/^Bcc:/m);
});
