import { expect, test } from 'vitest';
import { syncPregnancyReportsJob } from '../../src/services/nutrition/pregnancy.js';
import { startUpgradedServer } from './upgradedServer.js';

const { context, signInDemoUser } = await startUpgradedServer((client) =>
  client.query(`update intakes set is_pregnant_or_breastfeeding = true
    where member_id = (select id from users where email = 'maya@example.com')`),
);

test('raises the deficit of a member who reported a pregnancy to version 1', async () => {
  const { api, path } = await signInDemoUser('maya');

  await syncPregnancyReportsJob.run(context);

  const { body } = await api.get(`${path}/macro-target`);
  expect(body.target).toMatchObject({ kcal: body.pregnancyMinimumKcal, isRaisedForPregnancy: true });
});

test('keeps a version 1 "yes" as a stage with the rules of pregnancy and breastfeeding', async () => {
  const { api, path } = await signInDemoUser('maya');

  expect((await api.get(`${path}/intake`)).body.lifeStage).toBe('pregnant_or_breastfeeding');
});
