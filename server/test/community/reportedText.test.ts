import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { DEV_PASSWORD } from '../../dev/factories/accounts.js';
import { users } from '../../src/db/schema/accounts.js';
import { forumReports } from '../../src/db/schema/community.js';
import { downloadExport } from '../settings/downloadExport.js';
import {
  canSeePost,
  deletePost,
  editPost,
  findInQueue,
  moderatePost,
  reportPost,
  sendDecision,
  startForumServer,
} from './fixtures.js';

const { db, lead, createMember, createPost, reportByMembers } = await startForumServer();

const REPORTED_BODY = 'Just skip dinner all week.';

async function createReportedPost() {
  const { author, post } = await createPost(REPORTED_BODY);
  const [reporter] = await reportByMembers(post, 1);
  return { author, post, reporter };
}

const selectReports = (post) => db.select().from(forumReports).where(eq(forumReports.postId, post.id));
const deleteAccount = (user, shouldErasePosts) =>
  user.api.post('/me/deletion').send({ password: DEV_PASSWORD, shouldErasePosts });

test('each report keeps the text that it was made on, beside the current text', async () => {
  const { author, post } = await createReportedPost();
  const { body: editedPost } = await editPost(author, post, 'Skip lunch too.');
  await reportByMembers(post, 1);

  await editPost(author, editedPost, 'Eat well!').expect(200);

  const flaggedPost = await findInQueue(lead, post);
  expect(flaggedPost.post.body).toBe('Eat well!');
  expect(flaggedPost.reports.map(({ reportedBody }) => reportedBody).sort()).toEqual([
    REPORTED_BODY,
    'Skip lunch too.',
  ]);
});

test('a deleted post stays in the queue with its reported text and author', async () => {
  const { author, post } = await createReportedPost();

  await deletePost(author, post).expect(204);

  expect(await findInQueue(lead, post)).toMatchObject({
    post: { body: null, author: { id: author.id } },
    reports: [{ reportedBody: REPORTED_BODY }],
  });
});

test('a deleted post with an open report is hidden from members', async () => {
  const { author, post, reporter } = await createReportedPost();

  await deletePost(author, post);

  expect(await canSeePost(reporter, post)).toBe(false);
});

test('a decision removes a deleted post from the queue', async () => {
  const { author, post } = await createReportedPost();
  await deletePost(author, post);

  await sendDecision(lead, (await findInQueue(lead, post)).post, 'dismiss').expect(200);

  expect(await findInQueue(lead, post)).toBeUndefined();
});

test.each(['hide', 'dismiss'])('the decision to %s erases the reported text', async (decision) => {
  const { post } = await createReportedPost();

  await moderatePost(lead, post, decision);

  expect(await selectReports(post)).toMatchObject([{ reportedBody: null, reportedAuthorId: null }]);
});

test("a deleted post leaves the queue with its only reporter's account", async () => {
  const { author, post, reporter } = await createReportedPost();
  await deletePost(author, post);

  await db.delete(users).where(eq(users.id, reporter.id));

  expect(await findInQueue(lead, post)).toBeUndefined();
});

test("the reporter's export omits the reported text", async () => {
  const { reporter } = await createReportedPost();

  const { allText, readRows } = await downloadExport(reporter);

  expect(readRows('forum_reports')).toHaveLength(1);
  expect(allText).not.toContain(REPORTED_BODY);
});

test('account deletion with erasure removes the reported text of an already deleted post', async () => {
  const { author, post } = await createReportedPost();
  await deletePost(author, post);

  await deleteAccount(author, true).expect(204);

  expect(await selectReports(post)).toMatchObject([{ reportedBody: null }]);
  expect(await findInQueue(lead, post)).toBeUndefined();
});

test('a report concurrent with an erasure leaves no text', async () => {
  const { author, post } = await createReportedPost();
  const reporter = await createMember();

  const [, { status }] = await Promise.all([
    deleteAccount(author, true).expect(204),
    reportPost(reporter, post),
  ]);

  expect([204, 404]).toContain(status);
  expect(JSON.stringify(await selectReports(post))).not.toContain(REPORTED_BODY);
});
