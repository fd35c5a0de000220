import { expect, test } from 'vitest';
import { eraseUserPosts } from '../../src/services/community/posts.js';
import { connectSocket } from '../support/testServer.js';
import { deletePost, editPost, moderatePost, startForumServer } from './fixtures.js';

const { context, url, lead, createMember, createPost, createTopic, reportByMembers } =
  await startForumServer();
const reader = await createMember();

/** Returns the array to which the topic of each `data:changed` event for `user` is appended. */
async function recordTopics(user) {
  const topics = [];
  const socket = await connectSocket(url, user.accessToken);
  socket.on('data:changed', ({ topic }) => topics.push(topic));
  return topics;
}

test.each([
  ['hidden by the lead', ({ post }) => moderatePost(lead, post, 'hide')],
  ['hidden by reports', ({ post }) => reportByMembers(post, 3)],
  ['edited', ({ author, post }) => editPost(author, post, 'Changed.')],
  ['deleted', ({ author, post }) => deletePost(author, post)],
  ['erased with its account', ({ author }) => eraseUserPosts(context, author.id)],
])('a post that is %s is announced to other members', async (_description, changePost) => {
  const fixture = await createPost();
  const topics = await recordTopics(reader);

  await changePost(fixture);

  await expect.poll(() => topics).toEqual(['forum']);
});

test('a first report is announced to the lead', async () => {
  const { post } = await createPost();
  const topics = await recordTopics(lead);

  await reportByMembers(post, 1);

  await expect.poll(() => topics).toEqual(['moderation']);
});

test('a first report is not announced to the author', async () => {
  const { author, post } = await createPost();
  const topics = await recordTopics(author);

  await reportByMembers(post, 1);
  // Events arrive in order, so the topic's event marks the end of the report's.
  await createTopic();

  await expect.poll(() => topics).toEqual(['forumSettings']);
});
