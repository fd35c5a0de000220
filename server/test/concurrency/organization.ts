import { randomUUID } from 'node:crypto';
import { addDays } from 'date-fns/addDays';
import { sql } from 'drizzle-orm';
import { insertCohort } from '../../dev/factories/accounts.js';
import { insertMacroTarget } from '../../dev/factories/coaching.js';
import { insertTopic } from '../../dev/factories/community.js';
import { insertContentItem } from '../../dev/factories/training.js';
import { findAccount } from '../../src/services/members.js';
import { savePost } from '../community/fixtures.js';
import { sendPhoto } from '../media/fixtures.js';
import { createRecipeInput } from '../nutrition/fixtures.js';
import { START_TIME, TODAY } from '../support/fakeClock.js';

const MEMBER_VARIANTS = [
  { status: 'active' },
  { status: 'onboarding' },
  { status: 'onboarding', cohortId: null, coachId: undefined },
  { status: 'onboarding', intake: null },
];
const STAFF_ROLES = ['coach', 'lead', 'admin'];
const RECIPE_COUNT = 4;

export const createMeetingFields = (daysAhead) => ({
  startsAt: addDays(START_TIME, daysAhead),
  sessionAt: addDays(START_TIME, daysAhead),
  durationMin: 45,
  joinUrl: `https://meet.example.com/${daysAhead}`,
});

export const createSeriesInput = (host, daysAhead) => ({
  ...createMeetingFields(daysAhead),
  id: randomUUID(),
  hostId: host.id,
  title: 'Group coaching',
  description: '',
  isRepeating: true,
});

async function createLibrary({ context }, admin) {
  const recipeIds = Array.from({ length: RECIPE_COUNT }, () => randomUUID());
  for (const recipeId of recipeIds) {
    await admin.api
      .put(`/recipes/${recipeId}`)
      .send(createRecipeInput({ slots: ['lunch', 'dinner'] }))
      .expect(200);
  }
  const { id: contentId } = await insertContentItem(context);
  const templateId = randomUUID();
  await admin.api
    .put(`/program-templates/${templateId}`)
    .send({ title: 'Week 1', description: '', days: [[contentId], [], [], [contentId], [], [], []] });
  return { recipeIds, contentId, templateId, topicId: await insertTopic(context) };
}

/** A member with a target, meals, workouts, a post and a photo set, as far as `options` allow. */
async function createMemberWithData(server, { admin, templateId, topicId }, options) {
  const member = await server.createMember(options);
  const path = `/members/${member.id}`;
  if (options.intake === null) return { ...member, path };

  await insertMacroTarget(server.context, member.id);
  await admin.api.post(`${path}/template-applications`).send({ templateId, startDate: TODAY }).expect(200);
  await admin.api.post(`${path}/meal-plan/draft`).send({ from: TODAY });
  const { draft } = (await admin.api.get(`${path}/meal-plan`).query({ from: TODAY })).body;
  await admin.api.post(`${path}/meal-plan/publication`).send({ version: draft.version }).expect(204);
  await savePost(member, { topicId }).expect(200);
  await sendPhoto(member);
  return { ...member, path };
}

/**
 * Replaces the database's organization with a small one, so that most actions contend for the same rows.
 * No action changes the role of `admin`.
 */
export async function createOrganization(server) {
  const { context, db, createStaff } = server;
  await server.deleteAllAccounts();
  await db.execute(sql`truncate recipes, forum_topics, graphile_worker._private_jobs cascade`);
  const admin = await createStaff('admin');
  const staffUsers = await Promise.all(STAFF_ROLES.map((role) => createStaff(role)));
  const [coach, lead] = staffUsers;
  const organization = { ...(await createLibrary(server, admin)), admin, staffUsers, members: [] };

  await admin.api.post('/group-sessions').send(createSeriesInput(lead, 2)).expect(200);
  const cohortId = await insertCohort(context, {
    coachId: coach.id,
    capacity: 1,
    sessionAt: addDays(START_TIME, 3),
  });
  for (const variant of MEMBER_VARIANTS) {
    const seat = variant.status === 'onboarding' ? { cohortId } : {};
    organization.members.push(
      await createMemberWithData(server, organization, { coachId: coach.id, ...seat, ...variant }),
    );
  }
  return organization;
}

/** Replaces each deleted member and each removed staff user. */
export async function replaceDepartedUsers(server, organization) {
  for (const [index, { id }] of organization.members.entries()) {
    if (await findAccount(server.context, id)) continue;
    organization.members[index] = await createMemberWithData(
      server,
      organization,
      index === 0 ? MEMBER_VARIANTS[0] : { status: 'onboarding', intake: null },
    );
  }
  for (const [index, { id }] of organization.staffUsers.entries()) {
    const account = await findAccount(server.context, id);
    if (!account || account.member)
      organization.staffUsers[index] = await server.createStaff(STAFF_ROLES[index]);
  }
}
