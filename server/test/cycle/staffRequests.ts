import { checkIns, staffNotes } from '../../src/db/schema/coaching.js';
import { forumPosts } from '../../src/db/schema/community.js';
import { exercises, painReports } from '../../src/db/schema/exercises.js';
import { products } from '../../src/db/schema/foods.js';
import { groupSessions } from '../../src/db/schema/groupSessions.js';
import { mediaFiles, mediaSubmissions } from '../../src/db/schema/media.js';
import { memberProfiles, onboardingCohorts } from '../../src/db/schema/members.js';
import { mealPlanEntries } from '../../src/db/schema/nutrition.js';
import { contentItems, programTemplates } from '../../src/db/schema/training.js';
import { addLocalDays } from '../../src/domain/dates.js';
import { TODAY } from '../support/fakeClock.js';
import { createSampleRequest } from '../support/operations.js';

const TOMORROW = addLocalDays(TODAY, 1);
const UNPLANNED_DATE = addLocalDays(TODAY, 85);
const SESSION_TIME = `${addLocalDays(TODAY, 3)}T18:00:00Z`;
/** The id of each row that the writes create. */
const NEW_ID = '00000000-0000-4000-8000-000000000001';
const COMMON_FIELDS = { version: undefined, limit: 50, joinUrl: 'https://example.com/session' };
const INSIGHT_FILTER = { month: TODAY.slice(0, 7), currencyCode: 'USD' };
const TARGET = { kcal: 1680, proteinG: 140, carbsG: 171, fatG: 46 };

/** The id of a demo row for each input field name, preferring the rows of `memberId`. */
export async function findDemoIds({ db }, memberId: string) {
  async function findRow(table, isMatch = (row) => row.memberId === memberId) {
    const rows = await db.select().from(table);
    return rows.find(isMatch) ?? rows[0];
  }
  const { coachId } = await findRow(memberProfiles, (row) => row.userId === memberId);
  const otherMember = await findRow(memberProfiles, (row) => row.coachId && row.coachId !== coachId);
  const post = await findRow(forumPosts, (row) => row.authorId === memberId && !row.parentId);
  const submission = await findRow(
    mediaSubmissions,
    (row) => row.memberId === memberId && row.kind === 'form_check',
  );
  return {
    memberId,
    memberIds: [memberId],
    coachId,
    hostId: coachId,
    staffId: otherMember.coachId,
    coveringCoachId: otherMember.coachId,
    postId: post.id,
    topicId: post.topicId,
    submissionId: submission.id,
    mediaId: (await findRow(mediaFiles, (row) => row.submissionId === submission.id)).id,
    checkInId: (await findRow(checkIns)).id,
    noteId: (await findRow(staffNotes, (row) => row.memberId === memberId && row.authorId === coachId)).id,
    painReportId: (await findRow(painReports)).id,
    recipeId: (await findRow(mealPlanEntries)).recipeId,
    cohortId: (await findRow(onboardingCohorts, (row) => row.coachId === coachId)).id,
    sessionId: (
      await findRow(groupSessions, (row) => row.kind === 'weekly' && row.startsAt > new Date(TOMORROW))
    ).id,
    pastSessionId: (
      await findRow(groupSessions, (row) => row.kind === 'weekly' && row.startsAt < new Date(TODAY))
    ).id,
    contentId: (await findRow(contentItems)).id,
    exerciseId: (await findRow(exercises)).id,
    templateId: (await findRow(programTemplates)).id,
    barcode: (await findRow(products)).barcode,
  };
}

/** By operation id, the fields whose sample value the operation would reject. Undefined omits a field. */
const listFieldOverrides = ({ contentId, pastSessionId }) => ({
  updateCurrentUser: { timezone: 'UTC' },
  searchRosterMembers: { search: 'maya' },
  listMemberships: { search: 'maya' },
  listInsightMembers: INSIGHT_FILTER,
  exportInsightMembers: INSIGHT_FILTER,
  changeRole: { role: 'lead', handover: undefined },
  draftNextWeekMeals: { target: TARGET, replacesPlannedMeals: true },
  replyToCheckIn: { target: { ...TARGET, version: undefined }, mealPlanFrom: null },
  moderateForumPost: { decision: 'dismiss', version: 'stale' },
  saveForumPost: { postId: NEW_ID, parentId: null },
  deleteForumPost: { postId: NEW_ID },
  createCohort: { id: NEW_ID, sessionAt: SESSION_TIME },
  updateCohort: { cohortId: NEW_ID, sessionAt: SESSION_TIME, capacity: 2 },
  deleteCohort: { cohortId: NEW_ID },
  createWeeklySession: { startsAt: SESSION_TIME },
  updateWeeklySession: { startsAt: SESSION_TIME },
  saveSessionRecording: { sessionId: pastSessionId, mediaId: null },
  publishMealPlan: { confirmedReplacementCount: 100 },
  saveMacroTarget: { ...TARGET, kcal: 1660 },
  generateMealPlan: { from: TOMORROW },
  listMealOptions: { date: TOMORROW },
  saveDraftMeal: { date: TOMORROW },
  removeDraftMeal: { date: TOMORROW },
  copyMealPlanDays: { source: { from: TOMORROW, to: TOMORROW }, startDates: [addLocalDays(TODAY, 2)] },
  getPlannedRecipe: { revisionId: undefined },
  saveRecipe: { recipeId: NEW_ID, photoId: null },
  listContentItems: { availableEquipment: undefined },
  saveContentItem: { contentId: NEW_ID, exercises: [], breathPattern: null, videoId: null, coverId: null },
  saveExercise: { exerciseId: NEW_ID, clipId: null, easierIds: [], harderIds: [] },
  saveExerciseAdjustment: { substituteId: null },
  saveProgramTemplate: { templateId: NEW_ID, successorId: null, days: Array(7).fill([contentId]) },
  saveProgramDays: { days: [{ date: UNPLANNED_DATE, contentIds: [contentId] }] },
});

function replaceFields(sample, values) {
  if (!sample) return sample;
  return Object.fromEntries(
    Object.entries(sample).map(([name, value]) => [name, name in values ? values[name] : value]),
  );
}

/** The sample request of `route`, with `ids` for the fields of the same name and without a `version`. */
export function createStaffRequest(route, ids) {
  const values = { ...ids, ...COMMON_FIELDS, ...listFieldOverrides(ids)[route.operationId] };
  const { params, query, body } = createSampleRequest(route, ids.memberId);
  return {
    params: replaceFields(params, values),
    query: replaceFields(query, values),
    body: replaceFields(body, values),
  };
}
