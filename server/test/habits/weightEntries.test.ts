import { expect, test } from 'vitest';
import { habitEntries } from '../../src/db/schema/habits.js';
import { listDates } from '../../src/domain/dates.js';
import { HABIT_SOURCES } from '../../src/domain/enums.js';
import { startTestServer } from '../support/testServer.js';

const { createMember, clock, db } = await startTestServer();

const DATE = '2026-06-05';

async function createSyncingMember() {
  const { id, api } = await createMember();
  const path = `/members/${id}`;
  await api.patch(`${path}/habit-settings`).send({ isHealthSyncEnabled: true });
  const getWeightEntries = async () => (await api.get(`${path}/weight-entries`).expect(200)).body;
  return {
    getWeightEntries,
    listValues: async () => (await getWeightEntries()).entries.map(({ value }) => value),
    syncWeight: (value, date = DATE) =>
      api
        .post(`${path}/health-readings`)
        .send({ readings: [{ date, habitKey: 'weight_kg', source: 'health', value }] })
        .expect(200),
    saveWeight: (value) =>
      api
        .put(`${path}/habit-entries`)
        .send({ date: DATE, habitKey: 'weight_kg', value, updatedAt: clock.now() })
        .expect(200),
    removeWeighIn: (value) =>
      api.post(`${path}/weigh-in-removals`).send({ date: DATE, value, updatedAt: clock.now() }).expect(204),
  };
}

test('a removed weigh-in stays removed when it syncs again', async () => {
  const member = await createSyncingMember();
  await member.syncWeight(95.2);
  await member.removeWeighIn(95.2);

  await member.syncWeight(95.200001);

  expect(await member.listValues()).toEqual([]);
});

test('accepts a different reading for the date of a removal', async () => {
  const member = await createSyncingMember();
  await member.syncWeight(95.2);
  await member.removeWeighIn(95.2);

  await member.syncWeight(70.1);

  expect(await member.listValues()).toEqual([70.1]);
});

test('accepts the removed value on another date', async () => {
  const member = await createSyncingMember();
  await member.removeWeighIn(70.1);

  await member.syncWeight(70.1, '2026-06-06');

  expect(await member.listValues()).toEqual([70.1]);
});

test('a removal that arrives late keeps the reading that replaced it', async () => {
  const member = await createSyncingMember();
  await member.syncWeight(95.2);
  await member.syncWeight(70.1);

  await member.removeWeighIn(95.2);

  expect(await member.listValues()).toEqual([70.1]);
});

test('a removal takes precedence over a concurrent sync', async () => {
  const member = await createSyncingMember();

  await Promise.all([member.syncWeight(95.2), member.removeWeighIn(95.2), member.syncWeight(95.2)]);

  expect(await member.listValues()).toEqual([]);
});

test('a removal keeps a manual entry of the same value', async () => {
  const member = await createSyncingMember();
  await member.saveWeight(70.1);
  await member.syncWeight(70.1);

  await member.removeWeighIn(70.1);

  expect((await member.getWeightEntries()).entries).toMatchObject([{ source: 'manual' }]);
});

test('returns the intake weight as startingWeight', async () => {
  const member = await createSyncingMember();

  expect((await member.getWeightEntries()).startingWeight).toMatchObject({ value: 70 });
});

test('pages through every entry once, without splitting a date', async () => {
  const { id: memberId, api } = await createMember();
  const rows = listDates({ from: '2026-01-01', to: '2026-03-01' }).flatMap((date) =>
    HABIT_SOURCES.map((source) => ({
      memberId,
      date,
      source,
      habitKey: 'weight_kg',
      value: 70,
      updatedAt: clock.now(),
    })),
  );
  await db.insert(habitEntries).values(rows);
  const url = `/members/${memberId}/weight-entries`;

  const { body: firstPage } = await api.get(url);
  const { body: lastPage } = await api.get(url).query({ cursor: firstPage.nextCursor });

  expect([...lastPage.entries, ...firstPage.entries].map(({ date }) => date)).toEqual(
    rows.map(({ date }) => date),
  );
  expect([firstPage.entries.length, lastPage.nextCursor]).toEqual([102, null]);
});
