import { bodyMeasurements, weightGoals } from '../../src/db/schema/progress.js';
import { addLocalDays } from '../../src/domain/dates.js';
import { getIntake } from '../../src/services/intakeAnswers.js';
import { getMemberToday } from '../../src/services/members.js';
import type { DemoSeed } from './index.js';

/** Weekly values in centimeters, oldest first. */
const MEASUREMENTS = [
  ['waist', [81, 80.5, 79.5, 79.5, 78]],
  ['hips', [102, 102, 101.5, 101, 100.5]],
  ['thigh', [58, 58, 57.5, 57.5, 57]],
] as const;

export const seedProgress: DemoSeed = async (context, { members: { maya } }) => {
  const today = getMemberToday(context, maya);
  await context.db.insert(bodyMeasurements).values(
    MEASUREMENTS.flatMap(([site, values]) =>
      values.map((value, index) => ({
        memberId: maya.id,
        site,
        date: addLocalDays(today, 7 * (index - values.length + 1) - 1),
        value,
        updatedAt: context.clock.now(),
      })),
    ),
  );
  const { startWeightKg } = await getIntake(context, maya.id);
  await context.db
    .insert(weightGoals)
    .values({ memberId: maya.id, goalKg: Math.round(startWeightKg - 5), baselineKg: startWeightKg });
};
