import { randomUUID } from 'node:crypto';
import { DEFAULT_TARGET } from '../../dev/factories/coaching.js';
import { getBuiltInExercise } from '../../src/db/exerciseData.js';
import { getTarget } from '../coaching/fixtures.js';
import { createRecipeInput } from '../nutrition/fixtures.js';
import { TODAY } from '../support/fakeClock.js';
import { getDate } from '../training/scheduleRequests.js';
import { FOOD_FIELDS, getBody, LOG_FIELDS, prepareRequest } from './requests.js';

const LUNGE_ID = getBuiltInExercise('reverseLunge').id;

const getWeek = ({ admin, member }) => getBody(admin, `${member.path}/meal-plan`, { from: TODAY });
const getSchedule = ({ admin, member }) =>
  getBody(admin, `${member.path}/schedule`, { from: TODAY, to: getDate(6) });

async function createTargetSave({ admin, member, pick }) {
  const extraCarbsG = pick([10, 20, 60]);
  const { kcal, carbsG } = DEFAULT_TARGET;
  const version = (await getTarget(admin, member.path))?.version;
  return {
    ...DEFAULT_TARGET,
    kcal: kcal + 4 * extraCarbsG,
    carbsG: carbsG + extraCarbsG,
    isDeficitConfirmed: true,
    version,
  };
}

const createCheckIn = (id = randomUUID()) => ({
  id,
  energy: 3,
  hunger: 3,
  stress: 3,
  win: '',
  question: '',
  confirmedDates: [],
});

/** Targets, meals, recipes, programs and check-ins. */
export const PLAN_ACTIONS = {
  async adjustExercise({ admin, coach, member, pick }) {
    const version = (await getBody(admin, `${member.path}/exercises`)).adjustments?.[0]?.version;
    const substituteId = getBuiltInExercise(pick(['gluteBridge', 'hipThrust'])).id;
    return prepareRequest(coach, 'put', `${member.path}/exercises/${LUNGE_ID}/adjustment`, {
      substituteId,
      loadKg: null,
      cue: '',
      acceptedConflicts: [],
      version,
    });
  },
  async saveTrainingProfile({ admin, member, pick }) {
    const version = (await getBody(admin, `${member.path}/exercises`)).profile?.version;
    return prepareRequest(member, 'put', `${member.path}/training-profile`, {
      equipment: [],
      dumbbellsKg: [],
      kettlebellsKg: [],
      soreAreas: [pick(['knee', 'hip'])],
      version,
    });
  },
  reportPain: ({ member }) =>
    prepareRequest(member, 'put', `${member.path}/pain-reports/${member.id}`, {
      ...LOG_FIELDS,
      exerciseId: LUNGE_ID,
      area: 'knee',
      note: '',
    }),
  resolvePainReport: ({ coach, member }) =>
    prepareRequest(coach, 'put', `${member.path}/pain-reports/${member.id}/resolution`),
  async renameExercise({ admin, pick }) {
    const exercise = (await getBody(admin, '/exercises')).find?.(({ id }) => id === LUNGE_ID);
    return (
      exercise &&
      prepareRequest(admin, 'put', `/exercises/${LUNGE_ID}`, {
        ...exercise,
        name: pick(['Back lunge', 'Rear lunge']),
      })
    );
  },
  async saveTarget(participants) {
    const { coach, member, pick } = participants;
    return prepareRequest(
      pick([coach, member]),
      'put',
      `${member.path}/macro-target`,
      await createTargetSave(participants),
    );
  },
  async draftWeek(participants) {
    const version = (await getWeek(participants)).draft?.version;
    return prepareRequest(participants.coach, 'post', `${participants.member.path}/meal-plan/draft`, {
      from: TODAY,
      version,
    });
  },
  async publishMeals(participants) {
    const { admin, coach, member, pick, recipeIds } = participants;
    const meal = (await getWeek(participants)).days?.[0].meals.find(({ slot }) => slot === 'lunch');
    await admin.api
      .put(`${member.path}/meal-plan/draft/${TODAY}/lunch`)
      .send({ recipeId: pick(recipeIds), servings: pick([1, 1.5]), version: meal?.version });
    const version = (await getWeek(participants)).draft?.version;
    return prepareRequest(coach, 'post', `${member.path}/meal-plan/publication`, { version });
  },
  draftWeeklyPlan: ({ coach, member }) =>
    prepareRequest(coach, 'post', '/weekly-plans/drafts', { memberIds: [member.id] }),
  async publishWeeklyPlan({ admin, coach, member, pick }) {
    await admin.api.post('/weekly-plans/drafts').send({ memberIds: [member.id] });
    const { plans } = await getBody(admin, '/weekly-plans', { coachId: coach.id });
    const version = plans?.find((plan) => plan.member.id === member.id)?.version ?? 'absent';
    return prepareRequest(pick([admin, coach]), 'post', '/weekly-plans/publications', {
      plans: [{ memberId: member.id, version }],
    });
  },
  saveCookingPreferences: ({ member, pick }) =>
    prepareRequest(member, 'patch', `${member.path}/cooking-preferences`, { householdSize: pick([1, 4]) }),
  saveMealAdjustment: ({ member, pick, recipeIds }) =>
    prepareRequest(member, 'put', `${member.path}/meals/${TODAY}/dinner/adjustment`, {
      ...LOG_FIELDS,
      status: pick(['planned', 'eating_out', 'skipped']),
      recipeId: pick(recipeIds),
      reducedServings: null,
    }),
  saveRecipeRating: ({ member, pick, recipeIds }) =>
    prepareRequest(member, 'put', `${member.path}/recipe-ratings/${pick(recipeIds)}`, {
      ...LOG_FIELDS,
      rating: pick(['love', 'not_again', null]),
    }),
  async swapMeal({ member, pick }) {
    const path = `${member.path}/meals/${TODAY}/${pick(['lunch', 'dinner'])}`;
    const option = (await getBody(member, `${path}/swap-options`)).options?.[0];
    return option && prepareRequest(member, 'put', path, option);
  },
  generateGroceries: ({ member }) =>
    prepareRequest(member, 'put', `${member.path}/grocery-list`, { from: TODAY, to: getDate(6) }),
  async saveRecipe({ coach, admin, pick, recipeIds }) {
    const path = `/recipes/${pick(recipeIds)}`;
    const { version, title, slots } = await getBody(admin, path);
    const changes = {
      exclusionTags: pick([[], ['soy']]),
      servingMacros: { proteinG: 40, carbsG: pick([30, 60]), fatG: 20 },
    };
    return prepareRequest(coach, 'put', path, createRecipeInput({ version, title, slots, ...changes }));
  },
  applyTemplateToMember: ({ coach, member, templateId, pick }) =>
    prepareRequest(coach, 'post', `${member.path}/template-applications`, {
      templateId,
      startDate: getDate(pick([0, 1, 2])),
    }),
  async applyTemplateToCohort({ admin, member, templateId, pick }) {
    const { cohortId } = await getBody(admin, `${member.path}/membership`);
    return (
      cohortId &&
      prepareRequest(admin, 'post', `/cohorts/${cohortId}/template-applications`, {
        templateId,
        startDate: getDate(pick([0, 1, 2])),
      })
    );
  },
  async saveTemplate({ admin, templateId, pick }) {
    const path = `/program-templates/${templateId}`;
    const { version, days } = await getBody(admin, path);
    const contentIds = days.map((items) => items.map(({ id }) => id)).reverse();
    return prepareRequest(admin, 'put', path, {
      version,
      title: pick(['Week 1', 'Basics']),
      description: '',
      days: contentIds,
    });
  },
  loadStarterLibrary: ({ admin }) => prepareRequest(admin, 'post', '/starter-library'),
  async saveContentItem({ admin, contentId, pick }) {
    const path = `/content-items/${contentId}`;
    const changes = { durationMin: pick([20, 30, 40]), videoId: null, coverId: null };
    return prepareRequest(admin, 'put', path, { ...(await getBody(admin, path)), ...changes });
  },
  async saveProgramDay(participants) {
    const { coach, member, contentId, pick } = participants;
    const { date, version } = pick(await getSchedule(participants));
    return prepareRequest(coach, 'patch', `${member.path}/schedule`, {
      days: [{ date, version, contentIds: pick([[], [contentId]]) }],
    });
  },
  async moveWorkout(participants) {
    const { member, contentId, pick } = participants;
    const days = await getSchedule(participants);
    const fromDate = pick(days.filter(({ items }) => items.length > 0))?.date;
    const toDate = pick(days.filter(({ items }) => items.length === 0))?.date;
    return (
      fromDate &&
      toDate &&
      prepareRequest(member, 'post', `${member.path}/schedule/moves`, { contentId, fromDate, toDate })
    );
  },
  async submitCheckIn({ admin, member, pick }) {
    const [stored] = (await getBody(admin, `${member.path}/check-ins`)).items;
    const checkIn = { ...createCheckIn(stored?.id), energy: pick([2, 3]) };
    return prepareRequest(member, 'post', `${member.path}/check-ins`, checkIn);
  },
  async replyToCheckIn(participants) {
    const { admin, coach, member } = participants;
    await member.api.post(`${member.path}/check-ins`).send(createCheckIn());
    const [checkIn] = (await getBody(admin, `${member.path}/check-ins`)).items;
    const reply = {
      id: member.id,
      reply: 'Good week.',
      target: await createTargetSave(participants),
      mealPlanFrom: null,
    };
    return checkIn && prepareRequest(coach, 'post', `${member.path}/check-ins/${checkIn.id}/reply`, reply);
  },
  createStaffNote: ({ coach, member }) =>
    prepareRequest(coach, 'post', `${member.path}/staff-notes`, {
      id: randomUUID(),
      body: 'Travels in May.',
    }),
  async saveEatenMeal(participants) {
    const { member, pick } = participants;
    const meal = (await getWeek(participants)).days?.[0].meals[0];
    return (
      meal &&
      prepareRequest(member, 'put', `${member.path}/eaten-meals/${TODAY}/${meal.slot}`, {
        ...meal,
        ...FOOD_FIELDS,
        isDeleted: pick([true, false]),
      })
    );
  },
};
