import { asc, eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { messages } from '../../src/db/schema/messages.js';
import { startUpgradedServer } from './upgradedServer.js';

/** One message an hour in Ana's thread, from 00:00. Dana is the coach, and Rosa a lead. */
const SENDERS = ['dana', 'ana', 'ana', 'rosa', 'dana', 'dana', 'ana'];

const { db, signInDemoUser } = await startUpgradedServer(async (client) => {
  await client.query(`delete from messages`);
  await client.query(
    `insert into messages (id, member_id, sender_id, is_from_member, body, sent_at)
    select gen_random_uuid(), member.id, sender.id, sender.id = member.id, '',
      timestamptz '2027-01-05T00:00Z' + (position - 1) * interval '1 hour'
    from unnest($1::text[]) with ordinality as senders (name, position)
    join users sender on sender.email = name || '@example.com'
    join users member on member.email = 'ana@example.com'`,
    [SENDERS],
  );
});

test("sets askedAt on the coach's first reply to the first message of the wait", async () => {
  const member = await signInDemoUser('ana');

  const rows = await db
    .select()
    .from(messages)
    .where(eq(messages.memberId, member.id))
    .orderBy(asc(messages.sentAt));

  expect(rows.map(({ askedAt }) => askedAt?.getUTCHours() ?? null)).toEqual([
    null,
    null,
    null,
    null,
    1,
    null,
    null,
  ]);
});
