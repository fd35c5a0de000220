import { expect, test } from 'vitest';
import { startUpgradedServer } from './upgradedServer.js';

const DATE = '2026-06-01';

const { signInDemoUser } = await startUpgradedServer((client) =>
  client.query(`
    insert into food_logs (member_id, id, date, name, grams, protein_g, carbs_g, fat_g, is_deleted, updated_at)
      select id, gen_random_uuid(), '${DATE}', 'Toast', 60, 20, 30, 10, false, now()
      from users where email = 'maya@example.com'`),
);

test('reads a version 1 food log with its macros, and without a slot or fiber', async () => {
  const maya = await signInDemoUser('maya');

  const { body } = await maya.api.get(`/members/${maya.id}/days`).query({ from: DATE, to: DATE });

  expect(body[0].foodLogs).toMatchObject([
    { name: 'Toast', grams: 60, proteinG: 20, kcalWithoutMacros: 0, slot: null, fiberG: null },
  ]);
});
