import { expect, test } from 'vitest';
import { listGroupSessions, putGroupSession } from '../groupSessions/weeklySessionSupport.js';
import { startUpgradedServer } from './upgradedServer.js';

const { signInDemoUser } = await startUpgradedServer((client) =>
  client.query(`
    update group_sessions set title = 'Guest night' where series_date = '2027-01-27';
    update group_sessions set starts_at = '2027-02-04T19:00:00Z' where series_date = '2027-02-03';
    insert into group_sessions (kind, title, duration_min, join_url, starts_at, host_id)
      select 'weekly', 'Former host', 60, 'https://meet.example.com', now() + interval '1 year', id
      from users where email = 'maya@example.com'`),
);
const lead = await signInDemoUser('rosa');

test('keeps per-occurrence title and date overrides through an edit of the series', async () => {
  const [session] = await listGroupSessions(lead);

  await putGroupSession(lead, session, {
    title: 'Coaching hour',
    startsAt: '2027-01-13T20:00:00Z',
    scope: 'following',
  });

  expect((await listGroupSessions(lead)).slice(1, 4)).toMatchObject([
    { title: 'Coaching hour', startsAt: '2027-01-20T20:00:00.000Z' },
    { title: 'Guest night', startsAt: '2027-01-27T20:00:00.000Z' },
    { title: 'Coaching hour', startsAt: '2027-02-04T19:00:00.000Z' },
  ]);
});

test('removes a host who left the team from a future group session', async () => {
  expect((await listGroupSessions(lead)).find(({ title }) => title === 'Former host').host).toBeNull();
});
