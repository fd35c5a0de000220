import { subDays } from 'date-fns/subDays';
import { staffNotes } from '../../src/db/schema/coaching.js';
import { macroTargets } from '../../src/db/schema/macroTargets.js';
import { addLocalDays } from '../../src/domain/dates.js';
import { suggestTarget } from '../../src/domain/nutrition/macroTargets.js';
import { getBodyProfile } from '../../src/services/habits/weighIns.js';
import { getMemberToday } from '../../src/services/members.js';
import { syncPregnancyReportsJob } from '../../src/services/nutrition/pregnancy.js';
import type { DemoSeed } from './index.js';
import { DEMO_HISTORY_DAYS } from './people.js';

const EASING_IN_DAYS = 14;
const EASING_IN_CARBS_G = 25;

/** Seeds a higher-carb target for each member's first two weeks, then the suggested target. */
const seedTargets: DemoSeed = async (context, { membersWithHistory }) => {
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

const seedStaffNotes: DemoSeed = async ({ db, clock }, { members, staff }) => {
  const notes = [
    [
      members.maya,
      staff.dana,
      3,
      "Her sister's wedding is in six weeks. She likes clear numbers and short messages.",
    ],
    [members.maya, staff.rosa, 20, 'Knee is fine on box squats. Keep lunges shallow.'],
    [members.maya, staff.dana, 38, 'Cooks for two, mostly on Sundays.'],
    [members.jade, staff.dana, 9, 'Works night shifts every third week, and logging drops then.'],
    [members.tess, staff.dana, 1, 'Baby is five months old. Her midwife has cleared her for strength work.'],
  ] as const;
  await db.insert(staffNotes).values(
    notes.map(([member, author, daysAgo, body]) => ({
      memberId: member.id,
      authorId: author.id,
      createdAt: subDays(clock.now(), daysAgo),
      body,
    })),
  );
};

export const seedCoaching: DemoSeed = async (context, people) => {
  await seedTargets(context, people);
  await seedStaffNotes(context, people);
  await syncPregnancyReportsJob.run(context);
};
