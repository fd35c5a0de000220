import { expect, test } from 'vitest';
import { startUpgradedServer } from './upgradedServer.js';

const { signInDemoUser } = await startUpgradedServer((client) =>
  client.query(`update habit_goals set daily_goal = 2750 where habit_key = 'water_ml'`),
);

test('a version 1 goal still applies to past dates after it is changed', async () => {
  const { api, path } = await signInDemoUser('maya');

  await api.patch(`${path}/habit-settings`).send({ goals: { water_ml: 3000 } });

  const { body } = await api.get(`${path}/today`).query({ date: '2026-12-20' });
  expect(body.habitGoals.water_ml).toBe(2750);
});
