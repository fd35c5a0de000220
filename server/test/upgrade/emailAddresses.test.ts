import { expect, test } from 'vitest';
import { startUpgradedServer } from './upgradedServer.js';

const { signInDemoUser } = await startUpgradedServer();

test('a version 1 member is prompted until the app records the prompt', async () => {
  const { api } = await signInDemoUser('priya');
  const { body: before } = await api.get('/me');

  const { body: after } = await api.patch('/me').send({ isEmailPromptDue: false });

  expect(before).toMatchObject({ emailStatus: 'unconfirmed', isEmailPromptDue: true });
  expect(after).toMatchObject({ emailStatus: 'unconfirmed', isEmailPromptDue: false });
});

test('a version 1 member edits the intake without confirming the address', async () => {
  const { api, path } = await signInDemoUser('maya');
  const { body: intake } = await api.get(`${path}/intake`);

  const { status } = await api.put(`${path}/intake`).send({ ...intake, ageYears: 31 });

  expect(status).toBe(200);
});

test('the address of a version 1 staff user is confirmed', async () => {
  const { api } = await signInDemoUser('avery');

  expect((await api.get('/me')).body).toMatchObject({ emailStatus: 'confirmed', isEmailPromptDue: false });
});
