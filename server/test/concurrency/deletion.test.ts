import { expect, test } from 'vitest';
import { DEV_PASSWORD } from '../../dev/factories/accounts.js';
import { runInTransaction } from '../../src/context.js';
import { forumPosts } from '../../src/db/schema/community.js';
import { findAccount } from '../../src/services/members.js';
import { notifyUsers } from '../../src/services/notifications/notifications.js';
import { waitForBlockedQuery } from '../support/locks.js';
import { startTestServer } from '../support/testServer.js';
import { getDate } from '../training/scheduleRequests.js';
import { createOrganization, createSeriesInput } from './organization.js';
import { prepareRequest } from './requests.js';
import { sendSimultaneously } from './simultaneousStart.js';

const server = await startTestServer();

const prepareDeletion = (member) =>
  prepareRequest(member, 'post', '/me/deletion', { password: DEV_PASSWORD, shouldErasePosts: false });

/** Each returns a function that sends a write which involves `member`, and succeeds if it runs first. */
const WRITES = {
  applyTemplateToMember: ({ admin, templateId }, member) =>
    prepareRequest(admin, 'post', `${member.path}/template-applications`, {
      templateId,
      startDate: getDate(1),
    }),
  createWeeklySession: ({ admin }) =>
    prepareRequest(admin, 'post', '/group-sessions', createSeriesInput(admin, 5)),
};

test.each(Object.keys(WRITES))('deleteAccount waits for a running %s', async (operationId) => {
  const organization = await createOrganization(server);
  const [member] = organization.members;

  const responses = await sendSimultaneously(server.context, [
    WRITES[operationId](organization, member),
    prepareDeletion(member),
  ]);

  expect(responses.map(({ status }) => status)).toEqual([200, 204]);
  expect(await findAccount(server.context, member.id)).toBeUndefined();
});

test("a transaction that holds a row of the deletion's cascade can still reference the user", async () => {
  const [member] = (await createOrganization(server)).members;

  const { pendingDeletion } = await runInTransaction(server.context, async (transaction) => {
    await transaction.db.select().from(forumPosts).for('no key update');
    const pendingDeletion = prepareDeletion(member)();
    await waitForBlockedQuery(server.db);
    await notifyUsers(transaction, [member.id], {
      category: 'community',
      title: 'A reply',
      body: '',
      target: { kind: 'community' },
    });
    return { pendingDeletion };
  });

  expect((await pendingDeletion).status).toBe(204);
});

test('deleteAccount times out behind a stalled transaction, and the writes queued behind it succeed', async () => {
  const organization = await createOrganization(server);
  const [member] = organization.members;
  const logError = server.captureErrorLog();

  const responses = await runInTransaction(server.context, async () => {
    const pendingDeletion = prepareDeletion(member)();
    await waitForBlockedQuery(server.db);
    return Promise.all([pendingDeletion, WRITES.createWeeklySession(organization)()]);
  });

  expect(responses.map(({ status }) => status)).toEqual([503, 200]);
  expect(logError).toHaveBeenCalled();
}, 20_000);
