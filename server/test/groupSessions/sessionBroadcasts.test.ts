import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { beforeEach, expect, test } from 'vitest';
import { users } from '../../src/db/schema/accounts.js';
import { notifications } from '../../src/db/schema/notifications.js';
import { broadcastSessionNoticeJob } from '../../src/services/groupSessions/notices.js';
import { processMemberPages } from '../../src/services/members.js';
import { startTestServer } from '../support/testServer.js';

const { clock, context, createMember, db, deleteAllAccounts } = await startTestServer();

const createBroadcast = (fields = {}) => ({
  sessionId: randomUUID(),
  startsAt: clock.now().toISOString(),
  changedAt: clock.now().toISOString(),
  notice: { title: 'New session', body: 'Join us.', idempotencyKey: randomUUID(), ...fields },
});

beforeEach(deleteAllAccounts);

test('a broadcast job that runs twice stores one notification per member', async () => {
  await createMember();
  const broadcast = createBroadcast();

  await broadcastSessionNoticeJob.run(context, broadcast);
  await broadcastSessionNoticeJob.run(context, broadcast);

  expect(await db.$count(notifications)).toBe(1);
});

test('a broadcast that names a deleted user stores no notification', async () => {
  await createMember();

  await broadcastSessionNoticeJob.run(context, createBroadcast({ namedUserId: randomUUID() }));

  expect(await db.$count(notifications)).toBe(0);
});

test('processMemberPages visits each of 1,001 members once', async () => {
  const [user] = await db
    .select()
    .from(users)
    .where(eq(users.id, (await createMember()).id));
  await db.insert(users).values(
    Array.from({ length: 1000 }, (_, index) => ({
      ...user,
      id: randomUUID(),
      email: `${index}@example.com`,
    })),
  );

  const memberIds = [];
  await processMemberPages(context, undefined, async (_, members) => {
    memberIds.push(...members.map(({ id }) => id));
  });

  expect([memberIds.length, new Set(memberIds).size]).toEqual([1001, 1001]);
});
