import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { insertContentItem, insertProgramDay } from '../../dev/factories/training.js';
import { habitEntries } from '../../src/db/schema/habits.js';
import { addLocalDays } from '../../src/domain/dates.js';
import { START_TIME, TODAY } from '../support/fakeClock.js';
import { startTestServer } from '../support/testServer.js';

const { context, createMember } = await startTestServer();

const FLUID_OUNCE_ML = 29.5735295625;

const getEarlierTime = (minuteCount) => new Date(new Date(START_TIME).getTime() - minuteCount * 60_000);

async function createWaterMember() {
  const { id: memberId, api } = await createMember();
  const path = `/members/${memberId}`;
  return {
    memberId,
    addWater: (volumeMl, { id = randomUUID(), minutesAgo = 0, isDeleted = false } = {}) =>
      api
        .put(`${path}/water-additions/${id}`)
        .send({ date: TODAY, volumeMl, isDeleted, updatedAt: getEarlierTime(minutesAgo) })
        .expect(200),
    saveTotal: (value, { minutesAgo = 0 } = {}) =>
      api
        .put(`${path}/habit-entries`)
        .send({ date: TODAY, habitKey: 'water_ml', value, updatedAt: getEarlierTime(minutesAgo) })
        .expect(200),
    async syncWater(value) {
      await api.patch(`${path}/habit-settings`).send({ isHealthSyncEnabled: true });
      const readings = [{ date: TODAY, habitKey: 'water_ml', source: 'health', value }];
      await api.post(`${path}/health-readings`).send({ readings }).expect(200);
    },
    async findManualMl() {
      const { body } = await api.get(`${path}/habit-entries`).query({ from: TODAY, to: TODAY });
      return body.find(({ source }) => source === 'manual')?.value;
    },
    getAdherencePercent: async () => (await api.get(`${path}/progress`)).body.adherencePercent,
  };
}

test('8 fl oz added to a total of 48 fl oz gives 56', async () => {
  const member = await createWaterMember();
  await member.saveTotal(48 * FLUID_OUNCE_ML, { minutesAgo: 5 });

  await member.addWater(8 * FLUID_OUNCE_ML);

  expect(await member.findManualMl()).toBeCloseTo(56 * FLUID_OUNCE_ML);
});

test('counts every concurrent addition', async () => {
  const member = await createWaterMember();

  await Promise.all([3, 0, 2, 1].map((minutesAgo) => member.addWater(250, { minutesAgo })));

  expect(await member.findManualMl()).toBe(1000);
});

test('counts a repeated addition once', async () => {
  const member = await createWaterMember();
  const id = randomUUID();

  await Promise.all([member.addWater(250, { id }), member.addWater(250, { id })]);

  expect(await member.findManualMl()).toBe(250);
});

test('adds to a total that is stored without a tally', async () => {
  const { memberId, addWater, findManualMl } = await createWaterMember();
  await context.db.insert(habitEntries).values({
    memberId,
    date: TODAY,
    habitKey: 'water_ml',
    source: 'manual',
    value: 750,
    updatedAt: getEarlierTime(5),
  });

  await addWater(250);

  expect(await findManualMl()).toBe(1000);
});

test('a total that arrives late keeps the additions made after it', async () => {
  const member = await createWaterMember();
  await member.addWater(250);

  await member.saveTotal(750, { minutesAgo: 5 });

  expect(await member.findManualMl()).toBe(1000);
});

test('the first addition starts from the synced value', async () => {
  const member = await createWaterMember();
  await member.syncWater(500);

  await member.addWater(250);

  expect(await member.findManualMl()).toBe(750);
});

test('undoing the only addition leaves no manual value', async () => {
  const member = await createWaterMember();
  const id = randomUUID();
  await member.syncWater(500);
  await member.addWater(250, { id });

  await member.addWater(250, { id, isDeleted: true });

  expect(await member.findManualMl()).toBeUndefined();
});

test.each([
  [67.6, true],
  [67.5, false],
])('%d fl oz counts toward adherence with a goal of 2000 ml: %s', async (fluidOunces, isCounted) => {
  const member = await createWaterMember();
  const { id: contentId } = await insertContentItem(context);
  await insertProgramDay(context, {
    memberId: member.memberId,
    date: addLocalDays(TODAY, -1),
    contentIds: [contentId],
  });

  await member.saveTotal(fluidOunces * FLUID_OUNCE_ML);

  expect((await member.getAdherencePercent()) > 0).toBe(isCounted);
});
