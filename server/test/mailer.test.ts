import { expect, test } from 'vitest';
import { startSmtpServer } from './support/smtpServer.js';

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
