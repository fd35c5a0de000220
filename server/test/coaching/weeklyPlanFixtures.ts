import { randomUUID } from 'node:crypto';
import { absences } from '../../src/db/schema/absences.js';
import { draftWeeklyPlanJob } from '../../src/services/coaching/weeklyPlanDrafting.js';
import { createMemberWithTarget } from '../nutrition/fixtures.js';

/** A coached member without meals, whose next week is January 12 to 18. */
export async function createPlanningMember(server, memberOptions = {}) {
  const fixture = await createMemberWithTarget(server, memberOptions);
  const { coach, member } = fixture;
  const getPlan = async (staff = coach) =>
    (await staff.api.get('/weekly-plans').expect(200)).body.plans.find(
      (plan) => plan.member.id === member.id,
    );

  return {
    ...fixture,
    getPlan,
    runDraftJob: () => draftWeeklyPlanJob.run(server.context, { memberId: member.id }),
    async publishPlan({ version }, staff = coach) {
      const plans = [{ memberId: member.id, version }];
      return (await staff.api.post('/weekly-plans/publications').send({ plans }).expect(200)).body[0].outcome;
    },
    /** Starts an absence of `coach`, and returns the covering coach. */
    async startCover() {
      const cover = await server.createStaff('coach');
      await server.db.insert(absences).values({
        id: randomUUID(),
        coachId: coach.id,
        coveringCoachId: cover.id,
        firstDate: '2027-01-10',
        lastDate: '2027-01-14',
        startsAt: new Date('2027-01-10T00:00:00Z'),
        endsAt: new Date('2027-01-15T00:00:00Z'),
      });
      return cover;
    },
  };
}

/** Four recipes that add up to the 1,659 kcal target of `createMemberWithTarget`, in several variants. */
export async function createBalancedRecipes(server) {
  const { createRecipe } = await createMemberWithTarget(server, { status: 'onboarding' });
  for (const slot of ['breakfast', 'lunch', 'dinner', 'snack']) {
    for (let index = 0; index < 7; index++) {
      await createRecipe({ slots: [slot], servingMacros: { proteinG: 35, carbsG: 43, fatG: 11.5 } });
    }
  }
}
