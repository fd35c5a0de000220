import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { users } from '../../src/db/schema/accounts.js';
import { eraseUserPosts } from '../../src/services/community/posts.js';
import {
  canSeePost,
  deletePost,
  editPost,
  getPost,
  likePost,
  listPosts,
  listReplies,
  pinPost,
  savePost,
  saveReply,
  startForumServer,
} from './fixtures.js';

const { clock, context, db, lead, createMember, createPost, createTopic, listSentNotifications } =
  await startForumServer();

const listBodies = ({ items }) => items.map(({ body }) => body);

async function createPosts(topicId, bodies) {
  const posts = [];
  for (const body of bodies) {
    posts.push((await savePost(lead, { topicId, body })).body);
    clock.advance({ minutes: 1 });
  }
  return posts;
}

describe('a topic', () => {
  test('lists its pinned post once, then the rest newest first', async () => {
    const topicId = await createTopic();
    const [oldestPost] = await createPosts(topicId, ['a', 'b', 'c', 'd']);
    await pinPost(lead, oldestPost);

    const firstPage = await listPosts(lead, topicId, { limit: 2 });
    const secondPage = await listPosts(lead, topicId, { limit: 2, cursor: firstPage.nextCursor });

    expect([listBodies(firstPage), listBodies(secondPage)]).toEqual([['a', 'd', 'c'], ['b']]);
  });

  test('refuses a fourth pin', async () => {
    const posts = await createPosts(await createTopic(), ['a', 'b', 'c', 'd']);

    const responses = await Promise.all(posts.map((post) => pinPost(lead, post)));

    expect(responses.flatMap(({ body }) => body.code ?? [])).toEqual(['pin_limit_reached']);
  });

  test('with isStaffOnly refuses posts from members', async () => {
    const topicId = await createTopic({ isStaffOnly: true });
    const member = await createMember();

    expect((await savePost(member, { topicId })).body.code).toBe('topic_closed');
  });

  test('with isStaffOnly accepts replies from members', async () => {
    const topicId = await createTopic({ isStaffOnly: true });
    const [announcement] = await createPosts(topicId, ['News']);
    const member = await createMember();

    expect((await saveReply(member, announcement)).status).toBe(200);
  });
});

describe('a post', () => {
  test('sent twice is stored once and not marked edited', async () => {
    const { author, post } = await createPost();

    await editPost(author, post, post.body);

    expect((await listPosts(author, post.topic.id)).items).toMatchObject([{ isEdited: false }]);
  });

  test('can be edited by its author', async () => {
    const { author, post } = await createPost();

    const { body } = await editPost(author, post, 'Two push-ups.');

    expect(body).toMatchObject({ body: 'Two push-ups.', isEdited: true });
  });

  test('refuses an edit of a stale version', async () => {
    const { author, post } = await createPost();
    await editPost(author, post, 'From the phone.');

    const { body } = await editPost(author, post, 'From the tablet.');

    expect(body.code).toBe('edit_conflict');
    expect((await getPost(author, post)).body).toBe('From the phone.');
  });

  test('accepts a repeated edit', async () => {
    const { author, post } = await createPost();
    await editPost(author, post, 'Two push-ups.');

    expect((await editPost(author, post, 'Two push-ups.')).status).toBe(200);
  });

  test('takes the text of a create that was corrected before its retry', async () => {
    const { author, post } = await createPost('Frist push-up.');

    const { body } = await savePost(author, { topicId: post.topic.id, body: 'First push-up.' }, post.id);

    expect(body.body).toBe('First push-up.');
  });

  test('keeps an edit when its create arrives again', async () => {
    const { author, post } = await createPost();
    await editPost(author, post, 'Two push-ups.');

    await savePost(author, { topicId: post.topic.id, body: post.body }, post.id).expect(409);

    expect((await getPost(author, post)).body).toBe('Two push-ups.');
  });

  test('refuses a retry that names another topic', async () => {
    const { author, post } = await createPost();

    const { body } = await savePost(author, { topicId: await createTopic(), body: post.body }, post.id);

    expect(body.code).toBe('edit_conflict');
  });

  test('accepts a repeated deletion', async () => {
    const { author, post } = await createPost();
    await deletePost(author, post);

    expect((await deletePost(author, post)).status).toBe(204);
  });

  test('cannot be edited or deleted by anyone else', async () => {
    const { author, post } = await createPost();

    for (const user of [await createMember(), lead]) {
      await editPost(user, post, 'Changed.').expect(404);
      await user.api.delete(`/forum/posts/${post.id}`).expect(404);
    }

    expect((await getPost(author, post)).body).toBe(post.body);
  });

  test('that is deleted disappears', async () => {
    const { author, post } = await createPost();

    await author.api.delete(`/forum/posts/${post.id}`).expect(204);

    expect(await canSeePost(lead, post)).toBe(false);
  });

  test('that is deleted keeps its replies, without its text or author', async () => {
    const { author, post } = await createPost();
    await saveReply(lead, post);

    await author.api.delete(`/forum/posts/${post.id}`).expect(204);

    expect(await getPost(author, post)).toMatchObject({ body: null, author: null, replyCount: 1 });
  });

  test("persists after its author's account is deleted", async () => {
    const { author, post } = await createPost();

    await db.delete(users).where(eq(users.id, author.id));

    expect(await getPost(await createMember(), post)).toMatchObject({ body: post.body, author: null });
  });

  test("is erased with its author's other posts, and nobody else's", async () => {
    const { author, post } = await createPost();
    await saveReply(author, post, "The author's.");
    await saveReply(lead, post, "The lead's.");

    await eraseUserPosts(context, author.id);

    expect((await getPost(lead, post)).body).toBeNull();
    expect(await listReplies(lead, post)).toMatchObject([{ body: "The lead's." }]);
  });
});

describe('a reply', () => {
  test("notifies the post's author, without its text", async () => {
    const { author, post } = await createPost();

    await saveReply(lead, post);

    expect(await listSentNotifications(author.id)).toMatchObject([
      { body: 'Dana Reyes replied to your post.', target: { kind: 'post', postId: post.id } },
    ]);
  });

  test("by the post's author notifies nobody", async () => {
    const { author, post } = await createPost();

    await saveReply(author, post);

    expect(await listSentNotifications(author.id)).toEqual([]);
  });

  test('accepts no nested replies', async () => {
    const { author, post } = await createPost();
    const { body: reply } = await saveReply(lead, post);

    expect((await saveReply(author, reply)).body.code).toBe('invalid_request');
  });
});

describe('a like', () => {
  test('counts once per member', async () => {
    const { post } = await createPost();
    const member = await createMember();

    await Promise.all([likePost(member, post), likePost(member, post)]);

    expect(await getPost(member, post)).toMatchObject({ likeCount: 1, isLiked: true });
  });

  test('can be removed', async () => {
    const { post } = await createPost();
    await likePost(lead, post);

    await likePost(lead, post, false);

    expect(await getPost(lead, post)).toMatchObject({ likeCount: 0, isLiked: false });
  });

  test("by the post's author is refused", async () => {
    const { author, post } = await createPost();

    expect((await likePost(author, post)).body.code).toBe('own_post');
  });
});

describe('a block', () => {
  const setBlock = (member, userId, isBlocked = true) =>
    member.api.put(`/forum/blocks/${userId}`).send({ isBlocked });

  test("hides each member's posts from the other, and from nobody else", async () => {
    const [blocker, blocked] = [await createPost(), await createPost()];

    await setBlock(blocker.author, blocked.author.id).expect(204);

    expect(await canSeePost(blocker.author, blocked.post)).toBe(false);
    expect(await canSeePost(blocked.author, blocker.post)).toBe(false);
    expect(await canSeePost(await createMember(), blocked.post)).toBe(true);
  });

  test('stops the blocked member from replying', async () => {
    const { author, post } = await createPost();
    const blockedMember = await createMember();
    await setBlock(author, blockedMember.id);

    expect((await saveReply(blockedMember, post)).body.code).toBe('not_found');
  });

  test('ends when the blocker removes it', async () => {
    const { author, post } = await createPost();
    const member = await createMember();
    await setBlock(member, author.id);

    await setBlock(member, author.id, false);

    expect(await canSeePost(member, post)).toBe(true);
  });

  test('of staff is refused', async () => {
    expect((await setBlock(await createMember(), lead.id)).body.code).toBe('not_found');
  });
});
