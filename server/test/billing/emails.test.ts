import { expect, test } from 'vitest';
import { sendNotificationEmailJob } from '../../src/services/notifications/notificationEmails.js';
import { createEmailFixtures } from '../notifications/fixtures.js';
import { startSmtpServer } from '../support/smtpServer.js';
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

test.each([
  ['failRenewal', "We haven't received your payment"],
  ['hold', 'Your membership is on hold'],
  ['reachTrialNotice', 'Your free trial ends on Jan'],
])('%s reaches an SMTP server with an unsubscribe link', async (action, expectedSubject) => {
  const { mailer, deliveries } = await startSmtpServer();
  const member = await server.createMember({ subscription: { isInTrial: true } });
  await advanceSubscription(member, action);
  await server.runJobs();

  await sendNotificationEmailJob.run({ ...server.context, mailer }, { userId: member.id, list: 'billing' });

  expect(deliveries).toMatchObject([{ recipients: [member.email] }]);
  expect(deliveries[0].source).toContain(`Subject: ${expectedSubject}`);
  expect(deliveries[0].source).toMatch(/^List-Unsubscribe: <http:\S+\/unsubscribe\/\S+>\r$/m);
});
