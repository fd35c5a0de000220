import { expect, test } from 'vitest';
import { startUpgradedServer } from './upgradedServer.js';

const { signInDemoUser } = await startUpgradedServer(async (client) => {
  const reassignToAdmin = (email: string, eventType: string) =>
    client.query(
      `with profile as (
        update member_profiles set coach_id = (select id from users where email = 'avery@example.com')
        where user_id = (select id from users where email = $1) returning *
      )
      insert into audit_events (id, type, subject_id, coach_id, created_at)
      select gen_random_uuid(), $2, user_id, coach_id, '2030-01-01' from profile`,
      [email, eventType],
    );
  await reassignToAdmin('nora@example.com', 'coach_changed');
  await reassignToAdmin('lena@example.com', 'cohort_changed');
});

test.each([
  ['nora', 'a coach change', true],
  ['lena', 'a cohort change', false],
])('%s, whose latest assignment was %s, has isCoachChosen %s', async (name, _event, isCoachChosen) => {
  const [admin, member] = [await signInDemoUser('avery'), await signInDemoUser(name)];

  expect((await admin.api.get(`${member.path}/membership`)).body).toMatchObject({ isCoachChosen });
});
