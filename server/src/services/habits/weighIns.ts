import { and, asc, desc, eq, isNotNull, sql } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { defineJsonQuery, selectJsonRows } from '../../db/jsonRows.js';
import { definePreparedQuery, isInMemberRange } from '../../db/queries.js';
import { habitEntries } from '../../db/schema/habits.js';
import { intakes } from '../../db/schema/members.js';
import { addLocalDays, type LocalDate, type OpenDateRange, toLocalDate } from '../../domain/dates.js';
import { pickShownValues } from '../../domain/habits/habitValues.js';
import { hasJump, removeOutliers, type WeighIn } from '../../domain/habits/weightOutliers.js';
import { calculateWeeklyRateKg, calculateWeightTrend } from '../../domain/habits/weightTrend.js';
import type { BodyProfile } from '../../domain/nutrition/macroTargets.js';
import { Problem } from '../../problems/index.js';
import { getMemberToday, type Member } from '../members.js';

/** At least 15 days, even with 3 sources a day: a run that outweighs any jump before it. */
const RECENT_ENTRY_COUNT = 45;

const { date, source, value, updatedAt } = habitEntries;

const isWeightEntryInRange = and(
  isInMemberRange(habitEntries),
  sql`${habitEntries.habitKey} = 'weight_kg'`,
  isNotNull(value),
);

const queryWeightEntries = defineJsonQuery(
  'weightEntries',
  selectJsonRows({
    select: { date, source, value },
    from: habitEntries,
    where: isWeightEntryInRange,
    orderBy: [date, updatedAt],
  }),
);

const defineEntryDateQuery = (name: string, order: typeof asc) =>
  definePreparedQuery(name, (db) =>
    db
      .select({ date })
      .from(habitEntries)
      .where(isWeightEntryInRange)
      .orderBy(order(date))
      .offset(sql.placeholder('offset'))
      .limit(1),
  );

const ENTRY_DATE_QUERIES = {
  oldest: defineEntryDateQuery('oldWeightEntryDate', asc),
  newest: defineEntryDateQuery('newWeightEntryDate', desc),
};

/** The date of the `entryCount`th weight entry from one end of `range`; null when there are fewer. */
export async function findWeightEntryDate(
  { db }: Context,
  memberId: string,
  range: OpenDateRange,
  { end, entryCount }: { end: keyof typeof ENTRY_DATE_QUERIES; entryCount: number },
): Promise<LocalDate | null> {
  const [entry] = await ENTRY_DATE_QUERIES[end](db).execute({ memberId, ...range, offset: entryCount - 1 });
  return entry?.date ?? null;
}

/** The entries of every source, oldest first. */
export function listWeightEntries({ db }: Context, memberId: string, range: OpenDateRange) {
  return queryWeightEntries(db, { memberId, ...range });
}

/** Excludes dates that are in the future in every time zone, which an incorrect device clock can produce. */
function getElapsedRange({ clock }: Context): OpenDateRange {
  return { from: null, to: addLocalDays(toLocalDate(clock.now(), 'UTC'), 1) };
}

/** One weigh-in per day, oldest first, including outliers. */
export async function listWeighIns(
  context: Context,
  memberId: string,
  range = getElapsedRange(context),
): Promise<WeighIn[]> {
  const entries = pickShownValues(await listWeightEntries(context, memberId, range));
  return entries.map((entry) => ({ date: entry.date, weightKg: entry.value }));
}

async function findIntake({ db }: Context, memberId: string) {
  const [intake] = await db.select().from(intakes).where(eq(intakes.memberId, memberId));
  return intake;
}

type Intake = typeof intakes.$inferSelect;

function toStartingWeight({ submittedAt, startWeightKg }: Intake): WeighIn {
  return { date: toLocalDate(submittedAt, 'UTC'), weightKg: startWeightKg };
}

/** Reads the whole history only when the recent weigh-ins have a jump, since older ones can then decide. */
async function findLatestKeptWeighIn(context: Context, intake: Intake): Promise<WeighIn | undefined> {
  const { memberId } = intake;
  const range = getElapsedRange(context);
  const from = await findWeightEntryDate(context, memberId, range, {
    end: 'newest',
    entryCount: RECENT_ENTRY_COUNT,
  });
  if (from) {
    const recentWeighIns = await listWeighIns(context, memberId, { ...range, from });
    if (!hasJump(recentWeighIns)) return recentWeighIns.at(-1);
  }
  return removeOutliers(await listWeighIns(context, memberId, range), toStartingWeight(intake)).at(-1);
}

/** The intake answers with the latest weigh-in that is not an outlier, or else the starting weight. */
export async function findBodyProfile(context: Context, memberId: string): Promise<BodyProfile | null> {
  const intake = await findIntake(context, memberId);
  if (!intake) return null;
  const weighIn = await findLatestKeptWeighIn(context, intake);
  return { ...intake, weightKg: weighIn?.weightKg ?? intake.startWeightKg };
}

export async function getBodyProfile(context: Context, memberId: string): Promise<BodyProfile> {
  const profile = await findBodyProfile(context, memberId);
  if (!profile) throw new Problem('intake_required', `member ${memberId} has no intake`);
  return profile;
}

export async function getWeightTrend(context: Context, member: Member) {
  const [intake, weighIns] = await Promise.all([
    findIntake(context, member.id),
    listWeighIns(context, member.id),
  ]);
  const keptWeighIns = removeOutliers(weighIns, intake && toStartingWeight(intake));
  const keptSet = new Set(keptWeighIns);
  return {
    points: calculateWeightTrend(keptWeighIns),
    outliers: weighIns.filter((weighIn) => !keptSet.has(weighIn)),
    weeklyRateKg: calculateWeeklyRateKg(weighIns, getMemberToday(context, member)),
  };
}
