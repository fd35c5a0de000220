import { asc, eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { accessGaps } from '../../src/db/schema/billing.js';
import { startUpgradedServer } from './upgradedServer.js';

/** Each event is `[type, createdAt, endsAt]`, in 2026 and UTC. Each gap is `[firstDate, lastDate]`. */
const CASES = [
  {
    title: 'two announced lapses',
    events: [
      ['purchased', '01-01', '02-01'],
      ['renewal_failed', '02-01', '02-01'],
      ['access_ended', '02-17', '02-17'],
      ['renewed', '02-21', '03-21'],
      ['refunded', '03-02', '03-21'],
      ['access_ended', '03-02', '03-02'],
      ['complimentary_granted', '03-06', '12-31'],
    ],
    expectedGaps: [
      ['02-17', '02-21'],
      ['03-02', '03-06'],
    ],
  },
  {
    title: 'an unannounced lapse with auto-renew off',
    events: [
      ['purchased', '01-01', '02-01'],
      ['auto_renew_off', '01-20', '02-01'],
      ['purchased', '02-05', '03-05'],
    ],
    expectedGaps: [['02-01', '02-05']],
  },
  {
    title: 'an unannounced lapse after the default grace',
    events: [
      ['purchased', '01-01', '02-01'],
      ['renewed', '02-12', '03-12'],
    ],
    expectedGaps: [['02-08', '02-12']],
  },
  {
    title: "an unannounced end of complimentary access, in the member's time zone",
    timezone: 'America/New_York',
    events: [
      ['complimentary_granted', '01-01', '02-01 04:59:59.999'],
      ['purchased', '02-05 02:00', '03-05'],
    ],
    expectedGaps: [['02-01', '02-04']],
  },
  {
    title: 'a lapse in a time zone that PostgreSQL lacks',
    timezone: 'Unknown/Zone',
    events: [
      ['complimentary_granted', '01-01', '02-01'],
      ['purchased', '02-05', '03-05'],
    ],
    expectedGaps: [['02-01', '02-05']],
  },
  {
    title: "a renewal during the store's grace",
    events: [
      ['purchased', '01-01', '02-01'],
      ['renewal_failed', '02-01', '02-01'],
      ['renewed', '02-12', '03-12'],
    ],
    expectedGaps: [],
  },
  {
    title: 'the refund of an older purchase',
    events: [
      ['purchased', '01-01', '02-01'],
      ['purchased', '01-25', '02-25'],
      ['refunded', '02-10', '02-01'],
      ['renewed', '02-25 00:05', '03-25'],
    ],
    expectedGaps: [],
  },
  {
    title: 'a refund during complimentary access',
    events: [
      ['purchased', '01-01', '02-01'],
      ['complimentary_granted', '01-05', '03-01'],
      ['refunded', '01-06', '02-01'],
      ['purchased', '02-20', '03-20'],
    ],
    expectedGaps: [],
  },
];

const toInstant = (text) => `2026-${text}${text.includes(':') ? '' : ' 00:00'}Z`;
const memberIdsByTitle = new Map();

const { db } = await startUpgradedServer(async (client) => {
  const { rows: members } = await client.query(`select id from users where role = 'member'`);
  for (const [index, { title, timezone = 'UTC', events }] of CASES.entries()) {
    const { id } = members[index];
    memberIdsByTitle.set(title, id);
    await client.query('update users set timezone = $2 where id = $1', [id, timezone]);
    await client.query('delete from subscription_events where user_id = $1', [id]);
    for (const [type, createdAt, endsAt] of events) {
      const productId = /^(complimentary|access)_/.test(type) ? null : 'sorrel.monthly';
      await client.query(
        'insert into subscription_events (user_id, type, product_id, created_at, ends_at) values ($1, $2, $3, $4, $5)',
        [id, type, productId, toInstant(createdAt), toInstant(endsAt)],
      );
    }
  }
});

test.each(CASES)('rebuilds the access gaps of $title', async ({ title, expectedGaps }) => {
  const gaps = await db
    .select()
    .from(accessGaps)
    .where(eq(accessGaps.memberId, memberIdsByTitle.get(title)))
    .orderBy(asc(accessGaps.firstDate));

  expect(gaps.map(({ firstDate, lastDate }) => [firstDate.slice(5), lastDate.slice(5)])).toEqual(
    expectedGaps,
  );
});
