import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { insertContentItem } from '../../dev/factories/training.js';
import { workoutLogs } from '../../src/db/schema/training.js';
import { MAX_WORKOUT_LOGS_PER_DAY } from '../../src/domain/training/training.js';
import { TODAY } from '../support/fakeClock.js';
import { createClient, startFaultServer } from './faultServer.js';

const { context, createMember, db, startProcess } = await startFaultServer();

const LOG_COUNT = 4000;

/** The largest logs that the API accepts, all on one date, with no exercise name in common. */
async function insertLargeLogs(memberId) {
  const { id: contentId } = await insertContentItem(context);
  const sets = JSON.stringify(Array(20).fill({ loadKg: 123.456789012345, reps: 999 }));
  await db.execute(sql`
    insert into ${workoutLogs} (member_id, id, date, content_id, completed_at, updated_at, is_deleted, exercises)
    select ${memberId}, gen_random_uuid(), ${TODAY}, ${contentId}, now(), now(), false, (
      select jsonb_agg(jsonb_build_object(
        'exerciseId', gen_random_uuid(), 'name', rpad(log_index || '-' || exercise_index, 60, 'x'), 'measure', 'reps', 'sets', ${sets}::jsonb
      )) from generate_series(1, 30) as exercise_index
    ) from generate_series(1, ${LOG_COUNT}) as log_index`);
}

test('serves Progress, records and Today concurrently with 4,000 large logs stored', async () => {
  const member = await createMember();
  await insertLargeLogs(member.id);
  const api = createClient(await startProcess(), member);
  const getResource = (resource, query = {}) => api.get(`/members/${member.id}/${resource}`).query(query);
  const range = { from: TODAY, to: TODAY };

  const [today, ...otherResponses] = await Promise.all([
    getResource('today', { date: TODAY }),
    getResource('progress'),
    getResource('workout-logs', { limit: 100 }),
    getResource('exercise-summaries'),
    getResource('workout-days', range),
    getResource('schedule', range),
    getResource('days', range),
  ]);

  expect(otherResponses.map(({ status }) => status)).toEqual(Array(6).fill(200));
  expect(today.body.day.workoutLogs).toHaveLength(MAX_WORKOUT_LOGS_PER_DAY);
}, 120_000);
