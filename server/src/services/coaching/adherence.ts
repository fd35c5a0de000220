import { millisecondsInDay } from 'date-fns/constants';
import { type SQL, sql } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { definePreparedQuery, getFirstRow } from '../../db/queries.js';
import { accessGaps } from '../../db/schema/billing.js';
import { habitGoals } from '../../db/schema/habits.js';
import { programDayItems, programDays, workoutLogs } from '../../db/schema/training.js';
import { type Adherence, ADHERENCE_DAY_COUNT, calculateAdherence } from '../../domain/adherence.js';
import { countDaysBetween, toLocalDate } from '../../domain/dates.js';
import { HABIT_TYPES, WATER_GOAL_TOLERANCE_ML } from '../../domain/habits.js';
import { getMemberToday, type Member } from '../members.js';
import { selectShownHabitValues } from './habitValues.js';
import { type DatedMember, memberBatch, toBatchParameters } from './memberBatch.js';

/** This week and the week before it. */
const HISTORY_DAY_COUNT = 2 * ADHERENCE_DAY_COUNT;

const { memberId, today, gapStartDate } = memberBatch;
const firstDate = sql`${today} - ${HISTORY_DAY_COUNT - 1}`.inlineParams();
const historyOffsets = sql`generate_series(0, ${HISTORY_DAY_COUNT - 1})`.inlineParams();
const isInHistory = sql`member_id = ${memberId} and date between ${firstDate} and ${today}`;
/** The goal on `water.date`. */
const waterGoal = sql`coalesce(
  (select daily_goal from ${habitGoals}
    where member_id = ${memberId} and habit_key = 'water_ml' and effective_from <= water.date
    order by effective_from desc limit 1),
  ${HABIT_TYPES.water_ml.defaultDailyGoal}
)`.inlineParams();

/** Paused dates, and those of stored access gaps and of the open one. A date can repeat. */
const pausedDates = sql`(
  select date from ${programDays} where ${isInHistory} and is_paused
  union all
  select ${today} - day_offset from (
    select first_date, last_date from ${accessGaps} where member_id = ${memberId} and last_date >= ${firstDate}
    union all
    select ${gapStartDate}, ${today} where ${gapStartDate} is not null
  ) gap
  join ${historyOffsets} day_offset on ${today} - day_offset between first_date and last_date
) paused_date`;

/** The day offsets of the rows, as JSON because the driver parses that faster than an array. */
const selectOffsets = (rows: SQL) => sql<number[]>`to_json(array(select ${today} - date from ${rows}))`;

export const adherenceColumns = {
  scheduledItemOffsets: selectOffsets(sql`${programDayItems} where ${isInHistory}`),
  completedItemOffsets: selectOffsets(sql`(
    select date, content_id from ${programDayItems} where ${isInHistory}
    intersect
    select date, content_id from ${workoutLogs} where ${isInHistory} and not is_deleted
  ) completed_item`),
  waterGoalOffsets: selectOffsets(
    sql`${selectShownHabitValues({ habitKey: sql`'water_ml'`, memberId, from: firstDate, to: today })} water
      where value >= ${waterGoal} - ${sql`${WATER_GOAL_TOLERANCE_ML}`.inlineParams()}`,
  ),
  pausedOffsets: selectOffsets(pausedDates),
};

/** -1 before activation. An activation older than the history is not converted to her time zone. */
export function getActivationOffset({ member, today }: DatedMember): number {
  if (!member.activatedAt) return -1;
  const approximateOffset = (Date.parse(today) - member.activatedAt.getTime()) / millisecondsInDay;
  if (approximateOffset > HISTORY_DAY_COUNT + 1) return Infinity;
  return countDaysBetween(toLocalDate(member.activatedAt, member.timezone), today);
}

const adherenceQuery = definePreparedQuery('adherence', (db) =>
  db.select(adherenceColumns).from(memberBatch.table),
);

/** Her adherence over the 7 days that end `endOffset` days before her today. */
export async function getAdherence(context: Context, member: Member, endOffset = 0): Promise<Adherence> {
  const datedMember = { member, today: getMemberToday(context, member) };
  const offsets = getFirstRow(await adherenceQuery(context.db).execute(toBatchParameters([datedMember])));
  return calculateAdherence(offsets, getActivationOffset(datedMember), endOffset);
}
