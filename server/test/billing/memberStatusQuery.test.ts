import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { complimentaryGrants } from '../../src/db/schema/billing.js';
import { MEMBER_STATUSES } from '../../src/domain/enums.js';
import { listMembers, selectMemberStatus } from '../../src/services/members.js';
import { startTestServer } from '../support/testServer.js';

const { clock, context, createMember, db } = await startTestServer();

const DAY_MS = 86_400_000;
const start = clock.now();
for (const status of MEMBER_STATUSES) await createMember({ status });
await createMember({ status: 'onboarding', intake: null });
await createMember({ status: 'onboarding', cohortId: null });
await createMember({ activeDayCount: -3 });
const complimentaryMember = await createMember({ status: 'lapsed' });
await db.insert(complimentaryGrants).values({
  userId: complimentaryMember.id,
  lastDate: '2027-01-14',
  endsAt: new Date(start.getTime() + 3 * DAY_MS),
});

test.each([0, 3, 400])('selectMemberStatus equals deriveMemberStatus after %i days', async (dayCount) => {
  const now = new Date(start.getTime() + dayCount * DAY_MS);
  const laterContext = { ...context, clock: { now: () => now } };
  const members = await listMembers(laterContext);

  for (const status of MEMBER_STATUSES) {
    const selected = await listMembers(laterContext, eq(selectMemberStatus(now), status));
    const expectedIds = members.filter((member) => member.status === status).map(({ id }) => id);
    expect(selected.map(({ id }) => id).sort()).toEqual(expectedIds.sort());
  }
});
