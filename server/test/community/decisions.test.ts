import { describe, expect, test } from 'vitest';
import {
  canSeePost,
  editPost,
  findInQueue,
  getPost,
  listPosts,
  moderatePost,
  pinPost,
  savePost,
  saveReply,
  sendDecision,
  startForumServer,
} from './fixtures.js';

const { clock, lead, createMember, createPost, createStaff, listSentNotifications, reportByMembers } =
  await startForumServer();
const admin = await createStaff('admin');
const reader = await createMember();

/** `queuedPost` is the post as the queue lists it. */
async function createReportedPost(reportCount = 1) {
  const { author, post } = await createPost();
  await reportByMembers(post, reportCount);
  return { author, post, queuedPost: (await findInQueue(lead, post)).post };
}

describe('a stale decision', () => {
  test('does not republish a post that the lead has hidden', async () => {
    const { post, queuedPost } = await createReportedPost(3);
    await sendDecision(lead, queuedPost, 'hide');

    const { body } = await sendDecision(admin, queuedPost, 'dismiss');

    expect(body.code).toBe('edit_conflict');
    expect(await canSeePost(reader, post)).toBe(false);
  });

  test('does not approve text that was edited since', async () => {
    const { author, post, queuedPost } = await createReportedPost();
    await editPost(author, post, 'Skip dinner all week.');

    expect((await sendDecision(lead, queuedPost, 'dismiss')).body.code).toBe('edit_conflict');
  });

  test('does not resolve a report that arrived since', async () => {
    const { post, queuedPost } = await createReportedPost();
    await reportByMembers(post, 1);

    await sendDecision(lead, queuedPost, 'dismiss').expect(409);

    expect((await findInQueue(lead, post)).reports).toHaveLength(2);
  });

  test('conflicts with a concurrent opposite decision', async () => {
    const { queuedPost } = await createReportedPost();

    const responses = await Promise.all([
      sendDecision(lead, queuedPost, 'hide'),
      sendDecision(admin, queuedPost, 'dismiss'),
    ]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });
});

test("a report changes nothing in the author's copy of the post", async () => {
  const { author, post } = await createReportedPost();

  expect(await getPost(author, post)).toEqual({ ...post, moderationVersion: null });
});

describe('the author', () => {
  const listTitles = async (user) => (await listSentNotifications(user.id)).map(({ title }) => title);

  test('is notified once of a Hide that arrives twice', async () => {
    const { author, post, queuedPost } = await createReportedPost();

    await sendDecision(lead, queuedPost, 'hide').expect(200);
    await sendDecision(lead, queuedPost, 'hide').expect(200);

    expect(await listSentNotifications(author.id)).toMatchObject([
      {
        title: 'Your post was hidden',
        body: expect.stringContaining(post.topic.name),
        target: { kind: 'community_guidelines' },
      },
    ]);
  });

  test('is notified when reports hide the post', async () => {
    const { author } = await createReportedPost(3);

    expect(await listTitles(author)).toEqual(['Your post is being reviewed']);
  });

  test('is notified when the post is restored', async () => {
    const { author, queuedPost } = await createReportedPost(3);

    await sendDecision(lead, queuedPost, 'dismiss');

    expect(await listTitles(author)).toContain('Your post is visible');
  });

  test('is not notified of a dismissed report that hid nothing', async () => {
    const { author, queuedPost } = await createReportedPost();

    await sendDecision(lead, queuedPost, 'dismiss');

    expect(await listTitles(author)).toEqual([]);
  });

  test('of a reply is notified when it is hidden', async () => {
    const replyAuthor = await createMember();
    const { body: reply } = await saveReply(replyAuthor, (await createPost()).post);

    await moderatePost(lead, reply, 'hide');

    expect(await listTitles(replyAuthor)).toEqual(['Your reply was hidden']);
  });
});

describe('the pin of a hidden post', () => {
  async function createHiddenPinnedPost() {
    const { post } = await createPost();
    await pinPost(lead, post).expect(204);
    return moderatePost(lead, post, 'hide');
  }

  async function pinNewPosts(topicId, count) {
    for (let index = 0; index < count; index++) {
      await pinPost(lead, (await savePost(lead, { topicId })).body).expect(204);
    }
  }

  test('returns when the Hide is undone', async () => {
    const hiddenPost = await createHiddenPinnedPost();

    await sendDecision(lead, hiddenPost, 'dismiss').expect(200);

    expect((await getPost(reader, hiddenPost)).isPinned).toBe(true);
  });

  test("does not hold the post at the top of the lead's feed", async () => {
    const hiddenPost = await createHiddenPinnedPost();
    clock.advance({ minutes: 1 });
    const { body: newerPost } = await savePost(lead, { topicId: hiddenPost.topic.id });

    const { items } = await listPosts(lead, hiddenPost.topic.id);

    expect(items.map(({ id }) => id)).toEqual([newerPost.id, hiddenPost.id]);
  });

  test('is dropped on restore if the topic has gained 3 other pins', async () => {
    const hiddenPost = await createHiddenPinnedPost();
    await pinNewPosts(hiddenPost.topic.id, 3);

    const restoredPost = await moderatePost(lead, hiddenPost, 'dismiss');

    expect(restoredPost).toMatchObject({ state: 'visible', isPinned: false });
  });
});
