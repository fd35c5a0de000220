import { expect, test } from 'vitest';
import { passwordResetCodes } from '../src/db/schema/accounts.js';
import { deleteExpiredCredentialsJob } from '../src/services/auth/cleanup.js';
import { startTestServer } from './support/testServer.js';

const { anonymousApi, clock, context, createMember, db, runJobs } = await startTestServer();

const NEW_PASSWORD = 'a brand new password';

const requestReset = (email) => anonymousApi.post('/auth/password-reset/request').send({ email });
const confirmReset = (email, code) =>
  anonymousApi.post('/auth/password-reset/confirm').send({ email, code, password: NEW_PASSWORD });

async function createMemberWithCode() {
  const member = await createMember();
  await requestReset(member.email);
  await runJobs();
  const [code] = context.mailer.sentEmails.findLast(({ to }) => to === member.email).text.match(/\d{6}/);
  return { ...member, code, wrongCode: code === '000000' ? '000001' : '000000' };
}

test('the emailed code sets a new password', async () => {
  const { email, code } = await createMemberWithCode();

  await confirmReset(email, code);

  expect((await anonymousApi.post('/auth/signin').send({ email, password: NEW_PASSWORD })).status).toBe(200);
});

test('a reset revokes every earlier session', async () => {
  const { email, code, api } = await createMemberWithCode();

  await confirmReset(email, code);

  expect((await api.get('/me')).status).toBe(401);
});

test('a code works once', async () => {
  const { email, code } = await createMemberWithCode();
  await confirmReset(email, code);

  expect((await confirmReset(email, code)).body.code).toBe('invalid_reset_code');
});

test('a code expires after 15 minutes', async () => {
  const { email, code } = await createMemberWithCode();

  clock.advance({ minutes: 15 });

  expect((await confirmReset(email, code)).body.code).toBe('invalid_reset_code');
});

test.each([
  [4, 200],
  [5, 400],
])('after %i wrong codes the right one answers %i', async (attemptCount, expectedStatus) => {
  const { email, code, wrongCode } = await createMemberWithCode();

  await Promise.all(Array.from({ length: attemptCount }, () => confirmReset(email, wrongCode)));

  expect((await confirmReset(email, code)).status).toBe(expectedStatus);
});

test('an unknown address gets the usual answer and no email', async () => {
  const { status } = await requestReset('nobody@example.com');
  await runJobs();

  expect(status).toBe(204);
  expect(context.mailer.sentEmails.map(({ to }) => to)).not.toContain('nobody@example.com');
});

test('the sixth request for one address in an hour is refused', async () => {
  await Promise.all(Array.from({ length: 5 }, () => requestReset('eager@example.com')));

  expect((await requestReset('eager@example.com')).body.code).toBe('rate_limited');
});

test('the cleanup job deletes expired codes', async () => {
  await createMemberWithCode();
  clock.advance({ minutes: 16 });

  await deleteExpiredCredentialsJob.run(context);

  expect(await db.$count(passwordResetCodes)).toBe(0);
});
