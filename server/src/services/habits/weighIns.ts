import { eq } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { intakes } from '../../db/schema/members.js';
import { addLocalDays, type OpenDateRange, toLocalDate } from '../../domain/dates.js';
import { removeOutliers, type WeighIn } from '../../domain/habits/weightOutliers.js';
import { calculateWeeklyRateKg, calculateWeightTrend } from '../../domain/habits/weightTrend.js';
import type { BodyProfile } from '../../domain/nutrition/macroTargets.js';
import { Problem } from '../../problems/index.js';
import { getMemberToday, type Member } from '../members.js';
import { listShownHabitValues } from './habitValues.js';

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
  const rows = await listShownHabitValues(context, memberId, 'weight_kg', range);
  return rows.map(({ date, value }) => ({ date, weightKg: value }));
}

/** `keptWeighIns` omits the outliers, detected with the intake's weight as the starting weight. */
async function loadWeightHistory(context: Context, memberId: string) {
  const [intake] = await context.db.select().from(intakes).where(eq(intakes.memberId, memberId));
  const weighIns = await listWeighIns(context, memberId);
  const startingWeight = intake && {
    date: toLocalDate(intake.submittedAt, 'UTC'),
    weightKg: intake.startWeightKg,
  };
  return { intake, weighIns, keptWeighIns: removeOutliers(weighIns, startingWeight) };
}

/** The intake answers with the latest weigh-in that is not an outlier, or else the starting weight. */
export async function findBodyProfile(context: Context, memberId: string): Promise<BodyProfile | null> {
  const { intake, keptWeighIns } = await loadWeightHistory(context, memberId);
  return intake ? { ...intake, weightKg: keptWeighIns.at(-1)?.weightKg ?? intake.startWeightKg } : null;
}

export async function getBodyProfile(context: Context, memberId: string): Promise<BodyProfile> {
  const profile = await findBodyProfile(context, memberId);
  if (!profile) throw new Problem('intake_required', `member ${memberId} has no intake`);
  return profile;
}

export async function getWeightTrend(context: Context, member: Member) {
  const { weighIns, keptWeighIns } = await loadWeightHistory(context, member.id);
  const keptDates = new Set(keptWeighIns.map(({ date }) => date));
  return {
    points: calculateWeightTrend(keptWeighIns),
    outliers: weighIns.filter(({ date }) => !keptDates.has(date)),
    weeklyRateKg: calculateWeeklyRateKg(weighIns, getMemberToday(context, member)),
  };
}
