import { describe, expect, test } from 'vitest';
import {
  canSeePost,
  editPost,
  findInQueue,
  getPost,
  likePost,
  listReplies,
  moderatePost,
  reportPost,
  saveReply,
  startForumServer,
} from './fixtures.js';

const { clock, lead, createMember, createPost, createStaff, listSentNotifications, reportByMembers } =
  await startForumServer();
const reader = await createMember();

describe('reports', () => {
  test('from one member three times hide nothing', async () => {
    const { post } = await createPost();

    await Promise.all([1, 2, 3].map(() => reportPost(reader, post).expect(204)));

    expect(await canSeePost(reader, post)).toBe(true);
    expect((await findInQueue(lead, post)).reports).toHaveLength(1);
  });

  test('from two members queue the post with their reasons and leave it visible', async () => {
    const { post } = await createPost();

    await reportByMembers(post, 2);

    expect(await findInQueue(lead, post)).toMatchObject({
      post: { state: 'visible' },
      reports: [{ reason: 'spam' }, { reason: 'spam' }],
    });
  });

  test('from three members at once hide the post from everyone but lead and admin', async () => {
    const { author, post } = await createPost();
    const viewers = [author, reader, await createStaff('coach'), lead, await createStaff('admin')];

    await reportByMembers(post, 3);

    expect(await Promise.all(viewers.map((viewer) => canSeePost(viewer, post)))).toEqual([
      false,
      false,
      false,
      true,
      true,
    ]);
  });

  test('that hide a post notify the lead once', async () => {
    const { post } = await createPost();
    const newLead = await createStaff('lead');

    await reportByMembers(post, 3);

    expect(await listSentNotifications(newLead.id)).toMatchObject([{ target: { kind: 'moderation' } }]);
  });

  test("of the caller's own post are refused", async () => {
    const { author, post } = await createPost();

    expect((await reportPost(author, post)).body.code).toBe('own_post');
  });
});

describe('a hidden post', () => {
  test('is absent from every response, with its replies', async () => {
    const { author, post } = await createPost('Secret words.');
    const { body: reply } = await saveReply(reader, post, 'Quoting secret words.');
    await lead.api.put(`/forum/posts/${post.id}/pin`).send({ isPinned: true });
    await reportByMembers(post, 3);

    const responses = [
      await author.api.get('/forum/posts?limit=100'),
      await author.api.get(`/forum/posts?topicId=${post.topic.id}`),
      await author.api.get(`/forum/posts/${post.id}`),
      await author.api.get(`/forum/posts/${post.id}/replies`),
      await author.api.get(`/forum/posts/${reply.id}`),
      await editPost(author, post, post.body),
      await editPost(reader, reply, reply.body),
    ];

    for (const { text } of responses) expect(text).not.toMatch(/secret words/i);
  });

  test('accepts no like, reply or report', async () => {
    const { post } = await createPost();
    await moderatePost(lead, post, 'hide');

    for (const actOnPost of [likePost, saveReply, reportPost])
      expect((await actOnPost(reader, post)).status).toBe(404);
  });

  test('that is a reply is neither listed nor counted', async () => {
    const { author, post } = await createPost();
    const { body: reply } = await saveReply(author, post);

    await reportByMembers(reply, 3);

    expect(await listReplies(reader, post)).toEqual([]);
    expect((await getPost(reader, post)).replyCount).toBe(0);
  });
});

describe('a decision', () => {
  test.each([
    ['hide', false],
    ['dismiss', true],
  ])('to %s removes the post from the queue', async (decision, isVisible) => {
    const { post } = await createPost();
    await reportByMembers(post, 3);

    await moderatePost(lead, post, decision);

    expect(await findInQueue(lead, post)).toBeUndefined();
    expect(await canSeePost(reader, post)).toBe(isVisible);
  });

  test('to dismiss stops those reporters from counting again', async () => {
    const { post } = await createPost();
    const reporters = await reportByMembers(post, 3);
    await moderatePost(lead, post, 'dismiss');

    for (const reporter of reporters) await reportPost(reporter, post).expect(204);
    await reportByMembers(post, 2);

    expect(await canSeePost(reader, post)).toBe(true);
  });

  test('to dismiss lets three new reporters hide the post', async () => {
    const { post } = await createPost();
    await reportByMembers(post, 3);
    await moderatePost(lead, post, 'dismiss');

    await reportByMembers(post, 3);

    expect(await canSeePost(reader, post)).toBe(false);
  });
});

describe('a held term', async () => {
  await lead.api.post('/forum/held-terms').send({ term: ' Detox  Tea ' }).expect(204);

  test('shows the post only to its author and the lead, with the term', async () => {
    const { author, post } = await createPost('Try this DETOX-tea!');

    expect([await canSeePost(author, post), await canSeePost(reader, post)]).toEqual([true, false]);
    expect(await findInQueue(lead, post)).toMatchObject({
      post: { state: 'held' },
      heldTerms: ['detox tea'],
    });
  });

  test('holds a post that gains it in an edit', async () => {
    const { author, post } = await createPost();

    await editPost(author, post, 'Buy detox tea.');

    expect(await canSeePost(reader, post)).toBe(false);
  });

  test('stops hiding the replies of a post once its author deletes it', async () => {
    const { author, post } = await createPost();
    await saveReply(reader, post);
    await editPost(author, post, 'Buy detox tea.');

    await author.api.delete(`/forum/posts/${post.id}`).expect(204);

    expect(await listReplies(reader, post)).toHaveLength(1);
  });

  test('sends no notification for a held reply', async () => {
    const { author, post } = await createPost();

    await saveReply(reader, post, 'Skip the detox tea.');
    expect(await listSentNotifications(author.id)).toEqual([]);
  });

  test("sends a held reply's notification when the lead approves it", async () => {
    const { author, post } = await createPost();
    const { body: reply } = await saveReply(reader, post, 'Skip the detox tea.');

    await moderatePost(lead, reply, 'dismiss');

    expect(await listSentNotifications(author.id)).toHaveLength(1);
  });

  test('holds nothing once it is removed', async () => {
    await lead.api.post('/forum/held-terms').send({ term: 'kale' });

    await lead.api.delete('/forum/held-terms').query({ term: 'kale' }).expect(204);

    expect((await createPost('More kale.')).post.state).toBe('visible');
  });
});

describe('a suspension', () => {
  async function createSuspendedAuthor(dayCount) {
    const { author, post } = await createPost();
    await lead.api.put(`/members/${author.id}/forum-suspension`).send({ dayCount }).expect(204);
    return { author, post };
  }

  test('refuses replies and edits', async () => {
    const { author, post } = await createSuspendedAuthor(1);

    expect((await saveReply(author, post)).body.code).toBe('posting_suspended');
    expect((await editPost(author, post, 'Changed.')).body.code).toBe('posting_suspended');
  });

  test('is returned to the member with endsAt', async () => {
    const { author } = await createSuspendedAuthor(1);

    expect((await author.api.get('/forum')).body.suspension.endsAt).toBe('2027-01-12T12:00:00.000Z');
  });

  test('is shortened by another moderator only with its version', async () => {
    const { author } = await createSuspendedAuthor(null);
    const { api } = await createStaff('lead');
    const shortenSuspension = (version) =>
      api.put(`/members/${author.id}/forum-suspension`).send({ dayCount: 1, version });
    const { body: suspensions } = await api.get('/forum/suspensions');
    const { version } = suspensions.find(({ member }) => member.id === author.id);

    expect((await shortenSuspension(undefined)).body.code).toBe('edit_conflict');
    expect((await shortenSuspension(version)).status).toBe(204);
  });

  test('expires automatically', async () => {
    const { author, post } = await createSuspendedAuthor(1);

    clock.advance({ hours: 24 });

    expect((await saveReply(author, post)).status).toBe(200);
  });

  test('notifies the member once when it is sent twice', async () => {
    const { author } = await createSuspendedAuthor(7);

    await lead.api.put(`/members/${author.id}/forum-suspension`).send({ dayCount: 7 }).expect(204);

    expect(await listSentNotifications(author.id)).toHaveLength(1);
  });

  test('notifies the member once when it is lifted twice', async () => {
    const { author } = await createSuspendedAuthor(null);

    await Promise.all(
      [1, 2].map(() => lead.api.delete(`/members/${author.id}/forum-suspension`).expect(204)),
    );

    const notifications = await listSentNotifications(author.id);
    expect(notifications.filter(({ title }) => title === 'You can post again')).toHaveLength(1);
  });

  test('ends when the lead lifts it', async () => {
    const { author, post } = await createSuspendedAuthor(null);

    await lead.api.delete(`/members/${author.id}/forum-suspension`).expect(204);

    expect((await saveReply(author, post)).status).toBe(200);
  });
});
