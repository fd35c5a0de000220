import { sql } from 'drizzle-orm';
import {
  listOpenCohorts,
  listUpcomingCohorts,
  listWaitlistedMembers,
} from '../../src/services/groupSessions/cohorts.js';

/** Each query returns the rows that violate its invariant. The clock is fixed, so every weekly session is upcoming. */
const VIOLATION_QUERIES = {
  'a coach is not staff': sql`select from member_profiles join users on users.id = coach_id where role = 'member'`,
  'a role disagrees with the member profile': sql`select from users left join member_profiles on user_id = users.id
    where (role = 'member') <> (user_id is not null)`,
  'a weekly session has no host on the team': sql`select from group_sessions left join users on users.id = host_id
    where kind = 'weekly' and cancelled_at is null and coalesce(role, 'member') = 'member'`,
  'a series has two sessions on one date': sql`select from group_sessions where series_id is not null
    group by series_id, series_date having count(*) > 1`,
  'an unread count disagrees with the messages': sql`select from threads, lateral (
      select count(*) filter (where is_from_member) as staff_count, count(*) filter (where not is_from_member) as member_count
      from messages where messages.member_id = threads.member_id and read_at is null
    ) as unread where staff_unread_count <> staff_count or member_unread_count <> member_count`,
  'a member has two check-ins on one date': sql`select from check_ins group by member_id, date having count(*) > 1`,
  'a day has one workout twice': sql`select from program_day_items group by member_id, date, content_id having count(*) > 1`,
  'a tick shares its item and date with another workout log': sql`select from workout_logs where not is_deleted
    group by member_id, date, content_id
    having count(*) > 1 and bool_or(rpe is null and duration_seconds is null and exercises = '[]')`,
  'a submission has no file': sql`select from media_submissions
    where not exists (select from media_files where submission_id = media_submissions.id)`,
  'a job has failed': sql`select from graphile_worker.jobs where last_error is not null`,
};

async function listSeatingViolations(context) {
  const hasRows = async (query) => (await context.db.execute(query)).rowCount > 0;
  const cohorts = await listUpcomingCohorts(context);
  const staffIds = (await context.db.execute(sql`select id from users where role <> 'member'`)).rows.map(
    ({ id }) => id,
  );
  // After a lapse or a deletion, a job assigns the waitlist.
  const isSeatingQueued = await hasRows(
    sql`select from graphile_worker.jobs where task_identifier = 'seatWaitlist'`,
  );
  const isBrokenByName = {
    'a cohort is over capacity': cohorts.some(({ seatedCount, capacity }) => seatedCount > capacity),
    'an upcoming cohort has no host on the team': cohorts.some(({ coachId }) => !staffIds.includes(coachId)),
    'a seated member has neither the host nor a chosen coach': cohorts.some(({ coachId, seatedMembers }) =>
      seatedMembers.some((member) => !member.isCoachChosen && member.coachId !== coachId),
    ),
    'a member waits beside a free seat':
      !isSeatingQueued &&
      (await listWaitlistedMembers(context)).length > 0 &&
      (await listOpenCohorts(context)).length > 0,
  };
  return Object.keys(isBrokenByName).filter((name) => isBrokenByName[name]);
}

/** The names of the violated invariants. */
export async function listViolations(context) {
  const violations = await listSeatingViolations(context);
  for (const [name, query] of Object.entries(VIOLATION_QUERIES)) {
    if ((await context.db.execute(query)).rowCount > 0) violations.push(name);
  }
  return violations;
}
