import { expect, test } from 'vitest';
import { startTestServer } from '../support/testServer.js';

const { createMember, clock } = await startTestServer();

const DATE = '2027-01-05';

async function createSyncingMember() {
  const { id, api } = await createMember();
  const setSyncEnabled = (isHealthSyncEnabled: boolean) =>
    api.patch(`/members/${id}/habit-settings`).send({ isHealthSyncEnabled }).expect(200);
  await setSyncEnabled(true);
  return {
    setSyncEnabled,
    syncReadings: (...readings: object[]) =>
      api.post(`/members/${id}/health-readings`).send({
        readings: readings.map((reading) => ({
          date: DATE,
          habitKey: 'water_ml',
          source: 'health',
          ...reading,
        })),
      }),
    saveManualValue: (value: number | null) =>
      api
        .put(`/members/${id}/habit-entries`)
        .send({ date: DATE, habitKey: 'water_ml', value, updatedAt: clock.now() })
        .expect(200),
    async listValues() {
      const { body } = await api.get(`/members/${id}/habit-entries`).query({ from: DATE, to: DATE });
      return body.map(({ source, value }: { source: string; value: number }) => `${source} ${value}`).sort();
    },
  };
}

test('keeps a manual value beside a newer synced one', async () => {
  const member = await createSyncingMember();
  await member.saveManualValue(1500);

  await member.syncReadings({ value: 500 });

  expect(await member.listValues()).toEqual(['health 500', 'manual 1500']);
});

test('leaves the synced value when the manual one is cleared', async () => {
  const member = await createSyncingMember();
  await member.syncReadings({ value: 500 });
  await member.saveManualValue(1500);

  await member.saveManualValue(null);

  expect(await member.listValues()).toEqual(['health 500']);
});

test('replaces the synced value of a day when its source changes', async () => {
  const member = await createSyncingMember();
  await member.syncReadings({ value: 500 });

  await member.syncReadings({ value: 750, source: 'wearable' });

  expect(await member.listValues()).toEqual(['wearable 750']);
});

test('keeps a synced value when a later sync has no data', async () => {
  const member = await createSyncingMember();
  await member.syncReadings({ value: 500 });

  await member.syncReadings().expect(200);

  expect(await member.listValues()).toEqual(['health 500']);
});

test('skips a reading dated in the future', async () => {
  const { id, api } = await createMember();
  const date = '2199-01-01';
  await api.patch(`/members/${id}/habit-settings`).send({ isHealthSyncEnabled: true });

  await api
    .post(`/members/${id}/health-readings`)
    .send({ readings: [{ date, habitKey: 'weight_kg', source: 'health', value: 70 }] })
    .expect(200);

  expect((await api.get(`/members/${id}/weight-entries`)).body.entries).toEqual([]);
});

test('skips an out-of-range reading and stores the others', async () => {
  const member = await createSyncingMember();

  await member.syncReadings({ habitKey: 'weight_kg', value: 12 }, { value: 500 });

  expect(await member.listValues()).toEqual(['health 500']);
});

test('stores one row when a request repeats a day', async () => {
  const member = await createSyncingMember();

  await member.syncReadings({ value: 500 }, { value: 600 });

  expect(await member.listValues()).toEqual(['health 600']);
});

test('stores one row when two syncs run concurrently', async () => {
  const member = await createSyncingMember();

  await Promise.all([
    member.syncReadings({ value: 500 }).expect(200),
    member.syncReadings({ value: 500 }).expect(200),
  ]);

  expect(await member.listValues()).toEqual(['health 500']);
});

test('records the time of the sync', async () => {
  const member = await createSyncingMember();

  const { body } = await member.syncReadings();

  expect(body).toEqual({ isEnabled: true, lastSyncedAt: clock.now().toISOString() });
});

test('refuses readings after sync is switched off', async () => {
  const member = await createSyncingMember();
  await member.setSyncEnabled(false);

  const { body } = await member.syncReadings({ value: 500 });

  expect(body.code).toBe('health_sync_disabled');
});
