import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { notifications } from '../../src/db/schema/notifications.js';
import { startUpgradedServer } from './upgradedServer.js';

const ID = '5b9a4172-a2d5-4ad3-8580-d01e21dbb005';
const OTHER_ID = 'a12140c0-fb80-4980-8aff-3b45a281151b';
const DATE = '2027-01-20';
const QUEUED_NOTIFICATION_ID = '366a1761-7cd9-44ee-8908-1648e291fb03';
const UNKNOWN_PATH = '/members/not-an-id/"retired"';

const CONVERSIONS = [
  ['/settings', { kind: 'settings' }],
  ['/subscription', { kind: 'subscription' }],
  ['/today', { kind: 'today' }],
  ['/week', { kind: 'training_week' }],
  ['/meals', { kind: 'meals' }],
  [`/meals/plan?date=${DATE}`, { kind: 'meals', date: DATE }],
  ['/targets', { kind: 'macro_targets' }],
  ['/check-in', { kind: 'check_in_form' }],
  [`/check-ins/${ID}`, { kind: 'check_in', checkInId: ID }],
  ['/form-checks', { kind: 'form_checks' }],
  [`/submissions/${ID}`, { kind: 'submission', submissionId: ID }],
  ['/reviews', { kind: 'reviews' }],
  ['/messages', { kind: 'messages' }],
  ['/sessions', { kind: 'group_sessions' }],
  [`/sessions/${ID}`, { kind: 'group_session', sessionId: ID }],
  ['/community', { kind: 'community' }],
  ['/community/guidelines', { kind: 'community_guidelines' }],
  [`/community/posts/${ID}`, { kind: 'post', postId: ID }],
  ['/manage/moderation', { kind: 'moderation' }],
  ['/roster', { kind: 'roster' }],
  [`/members/${ID}`, { kind: 'member', memberId: ID }],
  [`/members/${ID}?tab=plan`, { kind: 'member_plan', memberId: ID }],
  [`/members/${ID}/program`, { kind: 'member_program', memberId: ID }],
  [`/members/${ID}/messages`, { kind: 'member_thread', memberId: ID }],
  [`/members/${ID}/check-ins/${OTHER_ID}`, { kind: 'member_check_in', memberId: ID, checkInId: OTHER_ID }],
  ['/manage/team', { kind: 'team' }],
  [`/team/${ID}`, { kind: 'team_member', staffId: ID }],
  [`/sessions/${ID.toUpperCase()}`, { kind: 'group_session', sessionId: ID }],
  [UNKNOWN_PATH, { kind: 'notifications' }],
];

const { db, signInDemoUser, listSentNotifications } = await startUpgradedServer(async (client) => {
  await client.query(
    `insert into notifications (user_id, category, title, body, path, created_at)
    select id, 'plan', path, '', path, '2030-01-01' from users, unnest($1::text[]) as path
    where email = 'avery@example.com'`,
    [CONVERSIONS.map(([path]) => path)],
  );
  await client.query(
    `insert into notifications (id, user_id, category, title, body, path, created_at)
    select $1, id, 'plan', 'Queued', '', '/week', now() from users where email = 'maya@example.com'`,
    [QUEUED_NOTIFICATION_ID],
  );
  await client.query(`select graphile_worker.add_job('deliverNotifications', $1)`, [
    { notificationIds: [QUEUED_NOTIFICATION_ID] },
  ]);
});

test.each(CONVERSIONS)('converts the path %s to %j', async (path, expectedTarget) => {
  const { api } = await signInDemoUser('avery');

  const { body } = await api.get('/me/notifications').query({ limit: CONVERSIONS.length });

  expect(body.items.find(({ title }) => title === path).target).toEqual(expectedTarget);
});

test('recognizes every path in the version 1 demo seed', async () => {
  const fallbackRows = await db
    .select()
    .from(notifications)
    .where(eq(notifications.target, { kind: 'notifications' }));

  expect(fallbackRows.map(({ title }) => title)).toEqual([UNKNOWN_PATH]);
});

test('delivers a notification that version 1 queued, with its target', async () => {
  const member = await signInDemoUser('maya');

  expect(await listSentNotifications(member.id)).toContainEqual(
    expect.objectContaining({ id: QUEUED_NOTIFICATION_ID, target: { kind: 'training_week' } }),
  );
});
