import { expect, test } from 'vitest';
import version1Logs from '../../../rule-cases/version1Logs.json' with { type: 'json' };
import { startUpgradedServer } from './upgradedServer.js';

const { signInDemoUser } = await startUpgradedServer();

test.each(version1Logs)('accepts a $kind log that version 1 queued', async ({ method, path, body }) => {
  const member = await signInDemoUser('maya');

  const response = await member.api[method](member.path + path).send(body);

  expect([200, 204]).toContain(response.status);
});
