import { randomUUID } from 'node:crypto';
import { insertTopic } from '../../dev/factories/community.js';
import { startTestServer } from '../support/testServer.js';

export const savePost = (user, fields, postId = randomUUID()) =>
  user.api.put(`/forum/posts/${postId}`).send({ parentId: null, body: 'First push-up today.', ...fields });
export const saveReply = (user, post, body = 'Well done.') =>
  savePost(user, { topicId: post.topic.id, parentId: post.id, body });
export const editPost = (user, post, body) =>
  savePost(user, { topicId: post.topic.id, parentId: post.parentId, body }, post.id);
export const reportPost = (user, post) =>
  user.api.put(`/forum/posts/${post.id}/report`).send({ reason: 'spam', details: '' });
export const likePost = (user, post, isLiked = true) =>
  user.api.put(`/forum/posts/${post.id}/like`).send({ isLiked });
export const moderatePost = (lead, post, decision) =>
  lead.api.put(`/forum/posts/${post.id}/decision`).send({ decision }).expect(204);

export const getPost = async (user, post) => (await user.api.get(`/forum/posts/${post.id}`)).body;
export const canSeePost = async (user, post) => (await getPost(user, post)).id === post.id;
export const listPosts = async (user, topicId, query = {}) =>
  (await user.api.get('/forum/posts').query({ topicId, ...query })).body;
export const listReplies = async (user, post) =>
  (await user.api.get(`/forum/posts/${post.id}/replies`)).body.items;

export async function startForumServer() {
  const server = await startTestServer();
  const createTopic = (options?) => insertTopic(server.context, options);
  return {
    ...server,
    createTopic,
    lead: await server.createStaff('lead'),
    createMembers: (count) => Promise.all(Array.from({ length: count }, () => server.createMember())),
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
