import supertest from 'supertest';
import { expect, test } from 'vitest';
import { createApp } from '../../src/app.js';
import { createLogger } from '../../src/logger.js';
import { startTestServer } from '../support/testServer.js';
import { eraseLog, getLog, saveDay, saveSharing, startLog } from './fixtures.js';

const { context, createMember } = await startTestServer();

test('the request log omits every request to the cycle log, rejected ones included', async () => {
  const loggedRoutes: string[] = [];
  const logger = createLogger('info', { write: (line) => loggedRoutes.push(JSON.parse(line).route) });
  const { accessToken } = await createMember();
  const member = {
    api: supertest.agent(createApp({ ...context, logger })).auth(accessToken, { type: 'bearer' }),
  };

  const logId = await startLog(member);
  await saveDay(member, logId).expect(200);
  await saveDay(member, logId, { symptoms: ['unknown'] }).expect(400);
  await saveSharing(member, logId, true).expect(200);
  await getLog(member);
  await eraseLog(member);
  await member.api.get('/me').expect(200);

  await expect.poll(() => loggedRoutes).toEqual(['/me']);
});
