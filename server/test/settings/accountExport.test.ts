import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { insertContentItem, insertWorkoutLog } from '../../dev/factories/training.js';
import { foodLogs } from '../../src/db/schema/nutrition.js';
import { addLocalDays } from '../../src/domain/dates.js';
import { START_TIME, TODAY } from '../support/fakeClock.js';
import { startTestServer } from '../support/testServer.js';
import { downloadExport } from './downloadExport.js';

const { context, createMember, db } = await startTestServer();

const createFoodLog = (member, date = TODAY) => ({
  id: randomUUID(),
  memberId: member.id,
  date,
  name: 'Yoghurt',
  proteinG: 20,
  carbsG: 30.1,
  fatG: 10,
  isDeleted: false,
  updatedAt: new Date(START_TIME),
});

describe('food_logs.csv', () => {
  test('has the calories of each log', async () => {
    const member = await createMember();
    await db.insert(foodLogs).values(createFoodLog(member));

    const { readRows } = await downloadExport(member);

    expect(readRows('food_logs')).toMatchObject([{ name: 'Yoghurt', kcal: '290' }]);
  });

  test('has each of 600 logs once, oldest first', async () => {
    const member = await createMember();
    const logs = Array.from({ length: 600 }, (_, index) =>
      createFoodLog(member, addLocalDays(TODAY, -(index % 7))),
    );
    await db.insert(foodLogs).values(logs);
    const toSortKey = ({ date, id }) => `${date} ${id}`;

    const { readRows } = await downloadExport(member);

    expect(readRows('food_logs').map(toSortKey)).toEqual(logs.map(toSortKey).sort());
  });
});

test('workout_logs.csv, which has smaller batches, has each of 45 logs once', async () => {
  const member = await createMember();
  const { id: contentId } = await insertContentItem(context);
  const expectedIds = [];
  for (let index = 0; index < 45; index++)
    expectedIds.push((await insertWorkoutLog(context, { memberId: member.id, contentId, date: TODAY })).id);

  const { readRows } = await downloadExport(member);

  expect(readRows('workout_logs').map(({ id }) => id)).toEqual(expectedIds.sort());
});

describe('getExportAvailability', () => {
  const getAvailability = async (member) => (await member.api.get('/me/export/availability')).body;

  async function createMemberWithExports(exportCount) {
    const member = await createMember();
    await Promise.all(Array.from({ length: exportCount }, () => downloadExport(member)));
    return member;
  }

  test('reports no wait before the tenth export', async () => {
    const member = await createMemberWithExports(9);

    expect(await getAvailability(member)).toEqual({ maxExportsPerHour: 10, waitSeconds: 0 });
  });

  test('reports the rest of the hour after the tenth export', async () => {
    const member = await createMemberWithExports(10);

    expect((await getAvailability(member)).waitSeconds).toBeCloseTo(3600, -2);
  });
});
