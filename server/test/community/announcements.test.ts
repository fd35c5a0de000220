import { randomUUID } from 'node:crypto';
import { expect, test, vi } from 'vitest';
import { deliverAnnouncementJob } from '../../src/services/community/announcements.js';
import { connectUser } from '../messages/support.js';
import { TODAY } from '../support/fakeClock.js';
import { deletePost, editPost, moderatePost, savePost, startForumServer } from './fixtures.js';

const { url, context, lead, createMember, createStaff, createTopic, runJobs } = await startForumServer();

const topicId = await createTopic({ isStaffOnly: true });
const FIELDS = { topicId, body: 'A new class starts on Monday.', isAnnouncement: true };

async function publishAnnouncement(postId = randomUUID()) {
  const { body: post } = await savePost(lead, FIELDS, postId).expect(200);
  await runJobs();
  return post;
}

const listAnnouncements = async (member) =>
  (await member.api.get(`/members/${member.id}/today`).query({ date: TODAY })).body.announcements;
const listNotifications = async (member) =>
  (await member.api.get('/me/notifications')).body.items.filter(({ category }) => category === 'community');
const dismissAnnouncement = (member, post) =>
  member.api.put(`/members/${member.id}/announcements/${post.id}/dismissal`).expect(204);

test("shows an announcement on a member's Today", async () => {
  const member = await createMember();

  const post = await publishAnnouncement();

  expect(await listAnnouncements(member)).toEqual([
    { postId: post.id, authorName: lead.displayName, excerpt: FIELDS.body },
  ]);
});

test('notifies once after a repeated request and a retried job', async () => {
  const member = await createMember();
  const post = await publishAnnouncement();

  await publishAnnouncement(post.id);
  await deliverAnnouncementJob.run(context, { postId: post.id });

  expect(await listNotifications(member)).toMatchObject([{ target: { kind: 'post', postId: post.id } }]);
});

test('does not notify a lapsed member', async () => {
  const member = await createMember({ status: 'lapsed' });

  await publishAnnouncement();

  expect(await listNotifications(member)).toEqual([]);
});

test('is not shown to a member who joins later, even after an edit', async () => {
  const post = await publishAnnouncement();
  const member = await createMember();

  await savePost(lead, { ...FIELDS, body: 'On Tuesday.', version: post.version }, post.id).expect(200);
  await runJobs();

  expect(await listAnnouncements(member)).toEqual([]);
});

test('a dismissal applies to that member only', async () => {
  const [member, otherMember] = [await createMember(), await createMember()];
  const post = await publishAnnouncement();

  await dismissAnnouncement(member, post);

  expect(await listAnnouncements(member)).toEqual([]);
  expect(await listAnnouncements(otherMember)).toHaveLength(1);
});

test("a dismissal refreshes the member's other devices", async () => {
  const member = await createMember();
  const post = await publishAnnouncement();
  const { changeEvents } = await connectUser(url, member);

  await dismissAnnouncement(member, post);

  await vi.waitFor(() => expect(changeEvents).toEqual([{ topic: 'announcements' }]));
});

test('an edit changes the text on open screens', async () => {
  const member = await createMember();
  const post = await publishAnnouncement();
  const { changeEvents } = await connectUser(url, member);

  await editPost(lead, post, 'On Tuesday.');

  await vi.waitFor(() => expect(changeEvents).toContainEqual({ topic: 'announcements' }));
  expect(await listAnnouncements(member)).toMatchObject([{ excerpt: 'On Tuesday.' }]);
});

test('a deletion removes the card and the notification', async () => {
  const member = await createMember();

  await deletePost(lead, await publishAnnouncement());

  expect([await listAnnouncements(member), await listNotifications(member)]).toEqual([[], []]);
});

test('a deletion before the job runs notifies nobody', async () => {
  const member = await createMember();
  await deletePost(lead, (await savePost(lead, FIELDS)).body);

  await runJobs();

  expect(await listNotifications(member)).toEqual([]);
});

test('a hidden announcement leaves Today', async () => {
  const member = await createMember();

  await moderatePost(lead, await publishAnnouncement(), 'hide');

  expect(await listAnnouncements(member)).toEqual([]);
});

test('refuses isAnnouncement from a coach', async () => {
  expect((await savePost(await createStaff('coach'), FIELDS)).body.code).toBe('role_forbidden');
});
