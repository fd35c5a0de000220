import { beforeEach, expect, test } from 'vitest';
import { postPlanUpdate } from '../../src/services/messages/sending.js';
import { TODAY } from '../support/fakeClock.js';
import { startTestServer } from '../support/testServer.js';
import { connectUser } from './support.js';

const { url, context, clock, createMember, createStaff, deleteAllAccounts } = await startTestServer();

beforeEach(deleteAllAccounts);

async function createWaitingMember(options) {
  const member = await createMember(options);
  const memberApp = await connectUser(url, member);
  const { result: message } = await memberApp.sendMessage(member.id, 'Hello');
  clock.advance({ hours: 1 });
  return { ...member, memberApp, message };
}

const getInbox = async (staff, query) => (await staff.api.get('/inbox/threads').query(query)).body;
const listMemberIds = async (staff, query) =>
  (await getInbox(staff, query)).items.map(({ member }) => member.id);
const getUnreadCount = async (staff) => (await staff.api.get('/inbox/unread-count')).body.unreadCount;

test('pages waiting threads by their first unanswered message', async () => {
  const coach = await createStaff('coach');
  const first = await createWaitingMember({ coachId: coach.id });
  const second = await createWaitingMember({ coachId: coach.id });
  await first.memberApp.sendMessage(first.id, 'Are you there?');

  const firstPage = await getInbox(coach, { state: 'waiting', limit: 1 });

  expect(firstPage.items).toMatchObject([
    { member: { id: first.id }, unreadCount: 2, lastMessage: { body: 'Are you there?' } },
  ]);
  expect(await listMemberIds(coach, { state: 'waiting', cursor: firstPage.nextCursor })).toEqual([second.id]);
});

test('a thread that was read is still waiting', async () => {
  const coach = await createStaff('coach');
  const member = await createWaitingMember({ coachId: coach.id });

  await (await connectUser(url, coach)).markRead(member.message);

  expect((await getInbox(coach, { state: 'waiting' })).items).toMatchObject([{ unreadCount: 0 }]);
});

test('a plan update does not answer a thread', async () => {
  const coach = await createStaff('coach');
  const member = await createWaitingMember({ coachId: coach.id });

  await postPlanUpdate(context, coach.id, member.id, { kind: 'targets', from: TODAY, to: null });

  expect(await listMemberIds(coach, { state: 'waiting' })).toEqual([member.id]);
});

test('a plan update does not replace the preview of a waiting thread', async () => {
  const coach = await createStaff('coach');
  const member = await createWaitingMember({ coachId: coach.id });

  await postPlanUpdate(context, coach.id, member.id, { kind: 'meal_plan', from: TODAY, to: TODAY });

  expect((await getInbox(coach, { state: 'waiting' })).items).toMatchObject([
    { lastMessage: { body: 'Hello', planUpdate: null } },
  ]);
});

test("a lead's message does not replace the preview of a waiting thread", async () => {
  const coach = await createStaff('coach');
  const member = await createWaitingMember({ coachId: coach.id });

  await (await connectUser(url, await createStaff('lead'))).sendMessage(member.id, 'Well done');

  expect((await getInbox(coach, { state: 'waiting' })).items).toMatchObject([
    { lastMessage: { body: 'Hello' } },
  ]);
});

test("scope 'all' lists only assigned members' threads for a coach", async () => {
  const coach = await createStaff('coach');
  await createWaitingMember({ coachId: (await createStaff('coach')).id });
  await createWaitingMember({ status: 'onboarding', cohortId: null });

  expect(await listMemberIds(coach, { state: 'waiting', scope: 'all' })).toEqual([]);
  expect(await getUnreadCount(coach)).toBe(0);
});

test("a lead's inbox has only waitlisted members' threads by default", async () => {
  const lead = await createStaff('lead');
  await createWaitingMember({ coachId: (await createStaff('coach')).id });
  const waitlisted = await createWaitingMember({ status: 'onboarding', cohortId: null });

  expect(await getUnreadCount(lead)).toBe(1);
  expect(await listMemberIds(lead, { state: 'waiting' })).toEqual([waitlisted.id]);
});

test("scope 'all' lists every coach's threads for a lead", async () => {
  const lead = await createStaff('lead');
  const coached = await createWaitingMember({ coachId: (await createStaff('coach')).id });
  const waitlisted = await createWaitingMember({ status: 'onboarding', cohortId: null });

  expect(await listMemberIds(lead, { state: 'waiting', scope: 'all' })).toEqual([coached.id, waitlisted.id]);
});

test("a waitlisted member's contact is the lead, not the admin", async () => {
  await createStaff('admin');
  const lead = await createStaff('lead');
  const member = await createMember({ status: 'onboarding', cohortId: null });

  const { body } = await member.api.get(`/members/${member.id}/thread`);

  expect(body).toMatchObject({ hasCoach: false, contact: { id: lead.id } });
});
