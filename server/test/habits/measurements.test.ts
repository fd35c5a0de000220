import { beforeEach, expect, test } from 'vitest';
import { bodyMeasurements } from '../../src/db/schema/progress.js';
import { addLocalDays } from '../../src/domain/dates.js';
import { MAX_LISTED_MEASUREMENT_COUNT } from '../../src/domain/habits/measurements.js';
import { START_TIME, TODAY } from '../support/fakeClock.js';
import { startTestServer } from '../support/testServer.js';

const EARLIER_TIME = new Date(START_TIME.getTime() - 60_000);

const { db, createMember } = await startTestServer();

let member: Awaited<ReturnType<typeof createMember>>;
beforeEach(async () => {
  member = await createMember();
});

const saveWaist = (value: number | null, updatedAt = START_TIME) =>
  member.api.put(`/members/${member.id}/measurements`).send({ site: 'waist', date: TODAY, value, updatedAt });
const listMeasurements = async () =>
  (await member.api.get(`/members/${member.id}/measurements`).expect(200)).body;

test('a repeated save stores one entry', async () => {
  await saveWaist(72.5).expect(200);
  await saveWaist(72.5).expect(200);

  expect(await listMeasurements()).toEqual([{ site: 'waist', date: TODAY, value: 72.5 }]);
});

test('an older write does not restore a cleared value', async () => {
  await saveWaist(null).expect(200);

  expect((await saveWaist(72.5, EARLIER_TIME).expect(200)).body.value).toBeNull();
  expect(await listMeasurements()).toEqual([]);
});

test("a value outside the site's range is refused", async () => {
  expect((await saveWaist(725)).body.code).toBe('invalid_request');
});

test('a long history lists its first entry and the latest ones', async () => {
  const dates = Array.from({ length: 200 }, (_, index) => addLocalDays(TODAY, index - 200));
  await db.insert(bodyMeasurements).values(
    dates.map((date) => ({
      memberId: member.id,
      site: 'waist' as const,
      date,
      value: 80,
      updatedAt: START_TIME,
    })),
  );

  const listedDates = (await listMeasurements()).map(({ date }: { date: string }) => date);

  expect(listedDates).toEqual([dates[0], ...dates.slice(-MAX_LISTED_MEASUREMENT_COUNT)]);
});
