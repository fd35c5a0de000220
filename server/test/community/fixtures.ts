import { randomUUID } from 'node:crypto';
import { insertTopic } from '../../dev/factories/community.js';
import { startTestServer } from '../support/testServer.js';

export const savePost = (user, fields, postId = randomUUID()) =>
  user.api.put(`/forum/posts/${postId}`).send({ parentId: null, body: 'First push-up today.', ...fields });
export const saveReply = (user, post, body = 'Well done.') =>
  savePost(user, { topicId: post.topic.id, parentId: post.id, body });
export const editPost = (user, post, body) =>
  savePost(user, { topicId: post.topic.id, parentId: post.parentId, body, version: post.version }, post.id);
export const deletePost = (user, post) => user.api.delete(`/forum/posts/${post.id}`);
export const pinPost = (lead, post) => lead.api.put(`/forum/posts/${post.id}/pin`).send({ isPinned: true });
export const reportPost = (user, post) =>
  user.api.put(`/forum/posts/${post.id}/report`).send({ reason: 'spam', details: '' });
export const likePost = (user, post, isLiked = true) =>
  user.api.put(`/forum/posts/${post.id}/like`).send({ isLiked });
/** Sends a decision on `post` as `lead` loaded it. */
export const sendDecision = (lead, post, decision) =>
  lead.api.put(`/forum/posts/${post.id}/decision`).send({ decision, version: post.moderationVersion });
/** Decides on the current state of `post`, and returns the result. */
export const moderatePost = async (lead, post, decision) =>
  (await sendDecision(lead, await getPost(lead, post), decision).expect(200)).body;
export const findInQueue = async (lead, post) =>
  (await lead.api.get('/forum/moderation-queue?limit=100')).body.items.find(({ id }) => id === post.id);

export const getPost = async (user, post) => (await user.api.get(`/forum/posts/${post.id}`)).body;
export const canSeePost = async (user, post) => (await getPost(user, post)).id === post.id;
export const listPosts = async (user, topicId, query = {}) =>
  (await user.api.get('/forum/posts').query({ topicId, ...query })).body;
export const listReplies = async (user, post) =>
  (await user.api.get(`/forum/posts/${post.id}/replies`)).body.items;

export async function startForumServer() {
  const server = await startTestServer();
  const createTopic = (options?) => insertTopic(server.context, options);
  const createMembers = (count) => Promise.all(Array.from({ length: count }, () => server.createMember()));
  return {
    ...server,
    createTopic,
    lead: await server.createStaff('lead'),
    /** Reports `post` concurrently from `count` new members, and returns them. */
    async reportByMembers(post, count) {
      const reporters = await createMembers(count);
      await Promise.all(reporters.map((reporter) => reportPost(reporter, post).expect(204)));
      return reporters;
    },
    /** A post by a new member in a new topic. */
    async createPost(body?) {
      const author = await server.createMember();
      const { body: post } = await savePost(author, {
        topicId: await createTopic(),
        ...(body && { body }),
      }).expect(200);
      return { author, post };
    },
  };
}
