import { expect, test } from 'vitest';
import { DEV_PASSWORD } from '../../dev/factories/accounts.js';
import { readCodes } from '../support/emails.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
const { anonymousApi, createMember, createStaff } = server;

const submitForm = (path: string, fields: object) => anonymousApi.post(path).type('form').send(fields);
const getSignInStatus = async (email: string, password = DEV_PASSWORD) =>
  (await anonymousApi.post('/auth/signin').send({ email, password })).status;

test('serves the form without authentication', async () => {
  const { type, text } = await anonymousApi.get('/account-deletion').expect(200);

  expect(type).toBe('text/html');
  expect(text).toContain('<form method="post" action="account-deletion"');
});

test('deletes the account of the email and password', async () => {
  const { email } = await createMember();

  await submitForm('/account-deletion', { email: ` ${email.toUpperCase()}`, password: DEV_PASSWORD }).expect(
    200,
  );

  expect(await getSignInStatus(email)).toBe(400);
});

test('keeps the account after a wrong password', async () => {
  const { email } = await createMember();

  const { text } = await submitForm('/account-deletion', { email, password: 'wrong' }).expect(400);

  expect(text).toContain('That email or password');
  expect(await getSignInStatus(email)).toBe(200);
});

test('keeps shouldErasePosts checked in a refused form', async () => {
  const { text } = await submitForm('/account-deletion', { email: 'a@example.com', shouldErasePosts: 'on' });

  expect(text).toMatch(/name="shouldErasePosts" checked/);
});

test('escapes the email in a refused form', async () => {
  const { text } = await submitForm('/account-deletion', { email: '"><b>', password: 'wrong' }).expect(400);

  expect(text).toContain('value="&#34;&#62;&#60;b&#62;"');
});

test('explains the refusal to a coach with members', async () => {
  const coach = await createStaff('coach');
  await createMember({ coachId: coach.id });

  const { text } = await submitForm('/account-deletion', { email: coach.email, password: DEV_PASSWORD });

  expect(text).toContain('Hand them over');
});

test('deletes an account after a password reset', async () => {
  const { email } = await createMember();
  const password = 'a brand new password';
  await submitForm('/reset-code', { email }).expect(200);
  const { code } = await readCodes(server, email);
  await submitForm('/new-password', { email, code, password }).expect(200);

  await submitForm('/account-deletion', { email, password }).expect(200);

  expect(await getSignInStatus(email, password)).toBe(400);
});
