import { expect, test } from 'vitest';
import { createEmailFixtures } from '../notifications/fixtures.js';
import { startTestServer } from '../support/testServer.js';
import { createBillingHelpers } from './billingHelpers.js';

const server = await startTestServer();
const { advanceSubscription } = createBillingHelpers(server);
const { listEmailsAfter } = createEmailFixtures(server);

test.each([
  [['failRenewal'], ["We haven't received your payment"]],
  [['hold'], ['Your membership is on hold']],
  [['reachTrialNotice'], ['Your free trial ends on Jan 13']],
  [['failRenewal', 'renew'], []],
  [['hold', 'resume'], []],
  [['reachTrialNotice', 'cancel'], []],
])('%j emails %j', async (actions, expectedSubjects) => {
  const member = await server.createMember({ subscription: { isInTrial: true } });

  for (const action of actions) await advanceSubscription(member, action);

  expect((await listEmailsAfter(5, member)).map(({ subject }) => subject)).toEqual(expectedSubjects);
});
