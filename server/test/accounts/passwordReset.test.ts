import { expect, test } from 'vitest';
import { emailCodes } from '../../src/db/schema/accounts.js';
import { deleteExpiredCredentialsJob } from '../../src/services/accounts/cleanup.js';
import { readCodes } from '../support/emails.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
const { anonymousApi, clock, context, createMember, db, runJobs } = server;

const NEW_PASSWORD = 'a brand new password';

const requestReset = (email) => anonymousApi.post('/auth/password-reset/request').send({ email });
const confirmReset = (email, code, password = NEW_PASSWORD) =>
  anonymousApi.post('/auth/password-reset/confirm').send({ email, code, password });

async function createMemberWithCode() {
  const member = await createMember();
  await requestReset(member.email);
  return { ...member, ...(await readCodes(server, member.email)) };
}

test('the emailed code sets a new password', async () => {
  const { email, code } = await createMemberWithCode();

  await confirmReset(email, code);

  expect((await anonymousApi.post('/auth/signin').send({ email, password: NEW_PASSWORD })).status).toBe(200);
});

test('a reset revokes every earlier auth session', async () => {
  const { email, code, api } = await createMemberWithCode();

  await confirmReset(email, code);

  expect((await api.get('/me')).status).toBe(401);
});

test('a code is single-use', async () => {
  const { email, code } = await createMemberWithCode();
  await confirmReset(email, code);

  expect((await confirmReset(email, code, 'another new password')).body.code).toBe('code_used');
});

test('a reset that is repeated after a lost response signs in', async () => {
  const { id, email, code } = await createMemberWithCode();
  await confirmReset(email, code);

  expect((await confirmReset(email, code)).body.user.id).toBe(id);
});

test('a code expires after 15 minutes', async () => {
  const { email, code } = await createMemberWithCode();

  clock.advance({ minutes: 15 });

  expect((await confirmReset(email, code)).body.code).toBe('code_expired');
});

test('a wrong code and an unknown address get the same response', async () => {
  const { email, wrongCode } = await createMemberWithCode();

  const { body } = await confirmReset(email, wrongCode);

  expect(body.code).toBe('invalid_reset_code');
  expect((await confirmReset('nobody@example.com', wrongCode)).body).toEqual(body);
});

test('of two simultaneous uses of a code, one succeeds', async () => {
  const { email, code } = await createMemberWithCode();

  const responses = await Promise.all([
    confirmReset(email, code),
    confirmReset(email, code, 'another new password'),
  ]);

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 400]);
});

test('an unknown address gets the standard response and no email', async () => {
  const { status } = await requestReset('nobody@example.com');
  await runJobs();

  expect(status).toBe(204);
  expect(context.mailer.sentEmails.map(({ to }) => to)).not.toContain('nobody@example.com');
});

test('the cleanup job deletes expired codes', async () => {
  await createMemberWithCode();
  clock.advance({ days: 2 });

  await deleteExpiredCredentialsJob.run(context);

  expect(await db.$count(emailCodes)).toBe(0);
});
