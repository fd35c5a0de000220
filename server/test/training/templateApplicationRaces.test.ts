import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, test } from 'vitest';
import { insertCohort } from '../../dev/factories/accounts.js';
import { insertContentItem } from '../../dev/factories/training.js';
import { runInTransaction } from '../../src/context.js';
import { users } from '../../src/db/schema/accounts.js';
import { subscriptions } from '../../src/db/schema/billing.js';
import { lockMembers } from '../../src/services/locks.js';
import { START_TIME } from '../support/fakeClock.js';
import { waitForBlockedQuery } from '../support/locks.js';
import { startTestServer } from '../support/testServer.js';
import { postApplication, putTemplate } from './templateRequests.js';

const { context, createMember, createStaff } = await startTestServer();
const lead = await createStaff('lead');
const legs = await insertContentItem(context, { title: 'Legs' });
const WEEK = [[legs.id], [], [], [], [], [], []];

let cohortId;
let member;
beforeEach(async () => {
  cohortId = await insertCohort(context, { sessionAt: START_TIME, capacity: 8 });
  member = await createMember({ cohortId });
});

const createTemplate = (days = WEEK) => putTemplate(lead, days);
const applyTemplate = (...args) => postApplication(lead, `/members/${member.id}`, ...args);
const applyToCohort = (...args) => postApplication(lead, `/cohorts/${cohortId}`, ...args);

describe.each([
  ['is deleted', ({ db }) => db.delete(users).where(eq(users.id, member.id)), 'not_found'],
  [
    'lapses',
    ({ db }) =>
      db
        .update(subscriptions)
        .set({ activeUntil: START_TIME, accessEndsAt: START_TIME })
        .where(eq(subscriptions.userId, member.id)),
    'member_not_subscribed',
  ],
])('a member who %s while the application waits for the lock', (_, changeMember, expectedCode) => {
  async function applyDuringChange(apply) {
    const templateId = await createTemplate();
    let responseBody;
    await runInTransaction(context, async (transaction) => {
      await lockMembers(transaction, [member.id]);
      responseBody = apply(templateId).then(({ body }) => body);
      await waitForBlockedQuery(context.db);
      await changeMember(transaction);
    });
    return responseBody;
  }

  test('is refused', async () => {
    expect((await applyDuringChange(applyTemplate)).code).toBe(expectedCode);
  });

  test('is skipped in a cohort', async () => {
    await createMember({ cohortId });

    expect((await applyDuringChange(applyToCohort)).memberCount).toBe(1);
  });
});
