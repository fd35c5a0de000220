import { macroTargets } from '../../src/db/schema/macroTargets.js';
import { addLocalDays } from '../../src/domain/dates.js';
import { suggestTarget } from '../../src/domain/macroTargets.js';
import { getBodyProfile } from '../../src/services/macroTargets.js';
import { getMemberToday } from './history.js';
import type { DemoSeed } from './index.js';
import { DEMO_HISTORY_DAYS } from './people.js';

const EASING_IN_DAYS = 14;
const EASING_IN_CARBS_G = 25;

/** Each member eased in with extra carbs for two weeks, and has had her suggested target since. */
export const seedCoaching: DemoSeed = async (context, { membersWithHistory }) => {
  for (const member of membersWithHistory) {
    const { target } = suggestTarget(await getBodyProfile(context, member.id));
    const startDate = addLocalDays(getMemberToday(context, member), -DEMO_HISTORY_DAYS);
    const row = { ...target, memberId: member.id, setBy: member.coachId };
    await context.db.insert(macroTargets).values([
      {
        ...row,
        kcal: target.kcal + 4 * EASING_IN_CARBS_G,
        carbsG: target.carbsG + EASING_IN_CARBS_G,
        effectiveFrom: startDate,
      },
      { ...row, effectiveFrom: addLocalDays(startDate, EASING_IN_DAYS) },
    ]);
  }
};
