import { and, between, eq, gt } from 'drizzle-orm';
import { programDays, programTemplates } from '../../src/db/schema/training.js';
import { addLocalDays } from '../../src/domain/dates.js';
import { recordAutomaticDraft } from '../../src/services/coaching/weeklyPlanDrafting.js';
import { getMemberToday, type Member } from '../../src/services/members.js';
import { copyMealPlanDays } from '../../src/services/nutrition/mealPlanDrafts.js';
import { createWeekRange } from '../../src/services/nutrition/mealPlanWeek.js';
import { getFirstRow } from '../../src/db/queries.js';
import type { DevContext } from '../fakeAdapters.js';
import type { DemoSeed } from './index.js';
import { TEMPLATES } from './training/library.js';

const PROGRAM_DAYS_LEFT = 4;

async function getTemplateId({ db }: DevContext, { title }: { title: string }): Promise<string> {
  return getFirstRow(await db.select().from(programTemplates).where(eq(programTemplates.title, title))).id;
}

async function endProgram(context: DevContext, member: Member, templateId: string): Promise<void> {
  const lastDate = addLocalDays(getMemberToday(context, member), PROGRAM_DAYS_LEFT);
  const isMemberDay = eq(programDays.memberId, member.id);
  await context.db.delete(programDays).where(and(isMemberDay, gt(programDays.date, lastDate)));
  await context.db.update(programDays).set({ templateId }).where(isMemberDay);
}

/** Drafts for every active member, a program with a successor, one without, and a paused week. */
export const seedWeeklyPlans: DemoSeed = async (context, { members, membersWithHistory }) => {
  const { db } = context;
  const today = getMemberToday(context, members.maya);
  const week = createWeekRange(addLocalDays(today, 7));
  for (const member of membersWithHistory.filter(({ status }) => status === 'active')) {
    // Copying an earlier week is faster than generating one.
    await copyMealPlanDays(context, member, createWeekRange(addLocalDays(today, -14)), [week.from]);
    await recordAutomaticDraft(context, member, week.from);
  }

  const foundationsId = await getTemplateId(context, TEMPLATES.foundations);
  const successorId = await getTemplateId(context, TEMPLATES.strongAndSteady);
  await db.update(programTemplates).set({ successorId }).where(eq(programTemplates.id, foundationsId));
  await endProgram(context, members.jade, foundationsId);
  await endProgram(context, members.ana, successorId);
  await db
    .update(programDays)
    .set({ isPaused: true, pauseReason: 'away' })
    .where(and(eq(programDays.memberId, members.bea.id), between(programDays.date, week.from, week.to)));
};
