import { randomUUID } from 'node:crypto';
import { insertDailyFoodLogs, insertMacroTarget } from '../../dev/factories/coaching.js';
import { confirmedFoodDays } from '../../src/db/schema/coaching.js';
import { habitEntries } from '../../src/db/schema/habits.js';
import { addLocalDays, listDates } from '../../src/domain/dates.js';
import { START_TIME, TODAY } from '../support/fakeClock.js';

const LOG_PATH = '/me/cycle-log';
/** In days after `TODAY`. Each period has 1 kg of water on its first 5 days. */
const PERIOD_START_DAYS = [-60, -32, -4];
const PERIOD_DATES = PERIOD_START_DAYS.flatMap((day) =>
  listDates({ from: addLocalDays(TODAY, day), to: addLocalDays(TODAY, day + 4) }),
);

export const getLog = async (member) => (await member.api.get(LOG_PATH).expect(200)).body.log;
export const startLog = async (member) => (await member.api.put(LOG_PATH).expect(200)).body.log.id;
export const eraseLog = (member) => member.api.delete(LOG_PATH).expect(204);
export const saveSharing = (member, logId, isShared) => member.api.patch(LOG_PATH).send({ logId, isShared });
export const saveDay = (member, logId, fields = {}) =>
  member.api
    .put(`${LOG_PATH}/days`)
    .send({ logId, date: TODAY, isPeriod: true, symptoms: [], updatedAt: START_TIME, ...fields });

/** Turns the log on, logs the periods of `insertWaterHistory`, and returns the log's id. */
export async function logPeriods(member) {
  const logId = await startLog(member);
  for (const date of PERIOD_DATES) await saveDay(member, logId, { date, symptoms: ['cramps'] }).expect(200);
  return logId;
}

/** 11 weeks at 1,650 kcal and −0.3 kg a week, which is an expenditure of 1,980 kcal, plus water. */
export async function insertWaterHistory(context, memberId) {
  const dates = listDates({ from: addLocalDays(TODAY, -76), to: TODAY });
  await insertMacroTarget(context, memberId);
  await insertDailyFoodLogs(context, memberId, { from: dates[0], to: TODAY }, 1650);
  await context.db.insert(confirmedFoodDays).values(dates.map((date) => ({ memberId, date })));
  await context.db.insert(habitEntries).values(
    dates.map((date, index) => ({
      memberId,
      date,
      habitKey: 'weight_kg',
      source: 'manual',
      value: 72 - (0.3 / 7) * index + (PERIOD_DATES.includes(date) ? 1 : 0),
      updatedAt: START_TIME,
    })),
  );
}

export async function submitCheckIn(member, id = randomUUID()) {
  const confirmedDates = listDates({ from: addLocalDays(TODAY, -20), to: addLocalDays(TODAY, -1) });
  const { body } = await member.api
    .post(`/members/${member.id}/check-ins`)
    .send({ id, energy: 4, hunger: 2, stress: 3, win: '', question: '', confirmedDates })
    .expect(200);
  return body.id;
}
