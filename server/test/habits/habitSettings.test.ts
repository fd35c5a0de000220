import { expect, test } from 'vitest';
import { startTestServer } from '../support/testServer.js';

const { createMember } = await startTestServer();

test('returns the default settings for a new member', async () => {
  const { id, api } = await createMember();

  const { body } = await api.get(`/members/${id}/habit-settings`);

  expect(body).toMatchObject({
    goals: { water_ml: 2000, sleep_min: 480, steps: 8000 },
    healthSync: { isEnabled: false, lastSyncedAt: null },
    reminders: Array(5).fill({ isEnabled: false }),
  });
});

test('stores one goal unrounded without changing the others', async () => {
  const { id, api } = await createMember();
  await api.patch(`/members/${id}/habit-settings`).send({ goals: { water_ml: 2500, steps: 10_000 } });

  const { body } = await api
    .patch(`/members/${id}/habit-settings`)
    .send({ goals: { water_ml: 1892.705892 } });

  expect(body.goals).toEqual({ water_ml: 1892.705892, sleep_min: 480, steps: 10_000 });
});

test('replaces the reminder of a habit', async () => {
  const { id, api } = await createMember();
  const reminder = { habitKey: 'water_ml', time: '18:00', isEnabled: true };
  await api.patch(`/members/${id}/habit-settings`).send({ reminder: { ...reminder, time: '09:00' } });

  const { body } = await api.patch(`/members/${id}/habit-settings`).send({ reminder });

  expect(body.reminders.filter(({ isEnabled }: typeof reminder) => isEnabled)).toEqual([
    { ...reminder, isNameShown: false },
  ]);
});

test.each([
  ['a goal of 0', { goals: { steps: 0 } }],
  ['the time 24:00', { reminder: { habitKey: 'steps', time: '24:00', isEnabled: true } }],
])('refuses %s', async (_description, changes) => {
  const { id, api } = await createMember();

  const { body } = await api.patch(`/members/${id}/habit-settings`).send(changes);

  expect(body.code).toBe('invalid_request');
});
