import type { Context } from '../../context.js';
import { addLocalDays, type DateRange, toLocalDate } from '../../domain/dates.js';
import type { BodyProfile } from '../../domain/macroTargets.js';
import { removeOutliers, type WeighIn } from '../../domain/weightOutliers.js';
import { calculateWeeklyRateKg, calculateWeightTrend } from '../../domain/weightTrend.js';
import { getMemberToday, type Member } from '../members.js';
import { getIntake, type Intake } from '../onboarding/intakes.js';
import { listShownHabitValues } from './habitValues.js';

/** Leaves out dates that no time zone has reached, which come from a phone with an incorrect clock. */
function getElapsedRange({ clock }: Context): DateRange {
  return { from: '-infinity', to: addLocalDays(toLocalDate(clock.now(), 'UTC'), 1) };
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

function toStartingWeight({ submittedAt, startWeightKg }: Intake): WeighIn {
  return { date: toLocalDate(submittedAt, 'UTC'), weightKg: startWeightKg };
}

/** The intake answers with the latest weigh-in that is not an outlier, or else the starting weight. */
export async function getBodyProfile(context: Context, memberId: string): Promise<BodyProfile> {
  const intake = await getIntake(context, memberId);
  const weighIns = removeOutliers(await listWeighIns(context, memberId), toStartingWeight(intake));
  return { ...intake, weightKg: weighIns.at(-1)?.weightKg ?? intake.startWeightKg };
}

export async function getWeightTrend(context: Context, member: Member) {
  const intake = member.intakeSubmittedAt && (await getIntake(context, member.id));
  const weighIns = await listWeighIns(context, member.id);
  const keptWeighIns = new Set(removeOutliers(weighIns, intake ? toStartingWeight(intake) : undefined));
  return {
    points: calculateWeightTrend([...keptWeighIns]),
    outliers: weighIns.filter((weighIn) => !keptWeighIns.has(weighIn)),
    weeklyRateKg: calculateWeeklyRateKg(weighIns, getMemberToday(context, member)),
  };
}
