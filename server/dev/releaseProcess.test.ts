import { createTransport } from 'nodemailer';
import { expect, test } from 'vitest';
import { TEMPLATE_DATABASE_URL } from '../test/support/databaseUrls.js';
import { createReleaseEnvironment } from './releaseProcess.js';

test('SMTP_URL is a server that accepts email', async () => {
  const { SMTP_URL, MAIL_FROM } = await createReleaseEnvironment(TEMPLATE_DATABASE_URL);

  const { accepted } = await createTransport(SMTP_URL).sendMail({
    from: MAIL_FROM,
    to: 'member@example.com',
  });

  expect(accepted).toEqual(['member@example.com']);
});
