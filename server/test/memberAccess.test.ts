import { expect, test } from 'vitest';
import { routes } from '../src/routes/index.js';
import { callOperation, createSampleRequest } from './support/operations.js';
import { startTestServer } from './support/testServer.js';

const { anonymousApi, createMember, createStaff } = await startTestServer();

/** The callers authorized for an active member's data. */
const ACCESS_TABLE = [
  {
    expectedCallers: ['member', 'assigned coach', 'lead', 'admin'],
    operationIds: [
      'getCheckIn',
      'getCurrentMacroTarget',
      'getGroceryList',
      'getHabitSettings',
      'getIntake',
      'getMemberCatalog',
      'getPlannedRecipe',
      'getProgressSummary',
      'getSchedule',
      'getResults',
      'getSharedRecipe',
      'getThread',
      'getWeightEntries',
      'getWeightTrend',
      'listCheckIns',
      'listDaySummaries',
      'listExerciseHistory',
      'listExerciseSummaries',
      'listHabitEntries',
      'listMacroTargets',
      'listMeasurements',
      'getCookingPreferences',
      'listRatedRecipes',
      'listMessages',
      'listSubmissions',
      'listWorkoutDays',
      'listWorkoutHistory',
      'saveCustomHabit',
      'saveMacroTarget',
    ],
  },
  {
    expectedCallers: ['assigned coach', 'lead', 'admin'],
    operationIds: [
      'applyTemplateToMember',
      'confirmPlan',
      'copyMealPlanDays',
      'createStaffNote',
      'deleteStaffNote',
      'discardMealPlanDraft',
      'draftNextWeekMeals',
      'generateMealPlan',
      'getMealPlanWeek',
      'getMemberOverview',
      'getTargetSuggestion',
      'getWeeklyAdjustment',
      'listMealOptions',
      'listStaffNotes',
      'markPregnancyReviewed',
      'markThreadAnswered',
      'previewTemplateForMember',
      'publishMealPlan',
      'removeDraftMeal',
      'replyToCheckIn',
      'resolvePainReport',
      'saveDraftMeal',
      'saveExerciseAdjustment',
      'saveProgramDays',
    ],
  },
  {
    expectedCallers: ['member'],
    operationIds: [
      'dismissAnnouncement',
      'generateGroceryList',
      'getCheckInForm',
      'getTodaySummary',
      'listOwnFoods',
      'listRecentFoods',
      'listSwapOptions',
      'listUpcomingRecipes',
      'listMoveTargets',
      'moveScheduledItem',
      'pauseDays',
      'removeSyncedWeighIn',
      'resumeDays',
      'saveEatenMeal',
      'saveFoodLog',
      'saveGroceryCheck',
      'saveCountAddition',
      'saveHabitEntry',
      'saveHealthReadings',
      'saveIntake',
      'saveManualGroceryItem',
      'getOwnExpenditure',
      'saveMeasurement',
      'saveOwnFood',
      'savePainReport',
      'saveTrainingProfile',
      'saveWaterAddition',
      'saveWeightGoal',
      'deleteWeightGoal',
      'saveWorkoutLog',
      'submitCheckIn',
      'swapMeal',
      'saveMealAdjustment',
      'saveRecipeRating',
      'updateCookingPreferences',
      'uncheckGroceries',
      'updateHabitSettings',
      'verifyPurchase',
    ],
  },
  { expectedCallers: ['member', 'admin'], operationIds: ['getSubscription', 'listSubscriptionEvents'] },
  { expectedCallers: ['lead', 'admin'], operationIds: ['liftForumSuspension', 'suspendForumPosting'] },
  {
    expectedCallers: ['admin'],
    operationIds: [
      'assignCoach',
      'confirmMemberEmail',
      'endComplimentaryAccess',
      'getMembership',
      'grantComplimentaryAccess',
      'moveToCohort',
    ],
  },
];

const coach = await createStaff('coach');
const member = await createMember({ coachId: coach.id });
const apiByCaller = {
  member: member.api,
  'another member': (await createMember({ coachId: coach.id })).api,
  'assigned coach': coach.api,
  'another coach': (await createStaff('coach')).api,
  lead: (await createStaff('lead')).api,
  admin: (await createStaff('admin')).api,
  anonymous: anonymousApi,
};

const isRefused = ({ status, body }) =>
  status === 401 ||
  body.detail?.endsWith('may not call this operation') ||
  body.detail === `member ${member.id} does not exist`;

test('the table lists every member-scoped operation', () => {
  const memberRoutes = routes.filter(({ path }) => path.includes('{memberId}'));

  expect(ACCESS_TABLE.flatMap(({ operationIds }) => operationIds).sort()).toEqual(
    memberRoutes.map(({ operationId }) => operationId).sort(),
  );
});

test.each(
  ACCESS_TABLE.flatMap(({ operationIds, expectedCallers }) =>
    operationIds.map((id) => [id, expectedCallers]),
  ),
)('%s admits only %j', async (operationId, expectedCallers) => {
  const route = routes.find((candidate) => candidate.operationId === operationId);
  const admittedCallers = [];

  for (const [caller, api] of Object.entries(apiByCaller)) {
    const response = await callOperation(api, route, createSampleRequest(route, member.id));
    expect(response.status, caller).toBeLessThan(500);
    if (!isRefused(response)) admittedCallers.push(caller);
  }

  expect(admittedCallers).toEqual(expectedCallers);
});

test.each([
  'applyTemplateToMember',
  'confirmPlan',
  'copyMealPlanDays',
  'draftNextWeekMeals',
  'generateMealPlan',
  'publishMealPlan',
  'removeDraftMeal',
  'saveDraftMeal',
  'saveExerciseAdjustment',
  'saveMacroTarget',
  'saveProgramDays',
])('%s refuses a coach when the member has lapsed', async (operationId) => {
  const route = routes.find((candidate) => candidate.operationId === operationId);
  const lapsedMember = await createMember({ coachId: coach.id, status: 'lapsed' });

  const { body } = await callOperation(coach.api, route, createSampleRequest(route, lapsedMember.id));

  expect(body.code).toBe('member_not_subscribed');
});

test("another member's id answers 404", async () => {
  expect((await apiByCaller['another member'].get(`/members/${member.id}/intake`)).status).toBe(404);
});
