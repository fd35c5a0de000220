import { z } from 'zod';
import type { RateLimit } from '../../adapters/rateLimiter.js';
import { createPageSchema, idSchema, pageQuerySchema } from '../../schemas/common.js';
import {
  forumPostInputSchema,
  forumPostSchema,
  postParamsSchema,
  reportInputSchema,
} from '../../schemas/community/community.js';
import { ACCESS } from '../../services/access.js';
import { dismissAnnouncement } from '../../services/community/announcements.js';
import { getVisiblePost, listPosts, listReplies } from '../../services/community/postQueries.js';
import { deletePost, savePost } from '../../services/community/posts.js';
import { reportPost, setPostLike } from '../../services/community/reactions.js';
import { defineRoute } from '../defineRoute.js';

const POST_LIMIT: RateLimit = { name: 'forumPost', maxAttempts: 30, windowSeconds: 600 };
const REPORT_LIMIT: RateLimit = { name: 'forumReport', maxAttempts: 30, windowSeconds: 3600 };

export const postRoutes = [
  defineRoute({
    operationId: 'listForumPosts',
    summary: 'List the posts of one topic or of all, pinned first and then newest first',
    method: 'get',
    path: '/forum/posts',
    access: ACCESS.subscriberOrStaff,
    query: pageQuerySchema.extend({ topicId: idSchema.optional() }),
    response: createPageSchema(forumPostSchema),
    handle: ({ context, actor, query }) => listPosts(context, actor, query),
  }),
  defineRoute({
    operationId: 'getForumPost',
    summary: 'Get a post',
    method: 'get',
    path: '/forum/posts/{postId}',
    access: ACCESS.subscriberOrStaff,
    params: postParamsSchema,
    response: forumPostSchema,
    handle: ({ context, actor, params }) => getVisiblePost(context, actor, params.postId),
  }),
  defineRoute({
    operationId: 'listForumReplies',
    summary: "List a post's replies, oldest first",
    method: 'get',
    path: '/forum/posts/{postId}/replies',
    access: ACCESS.subscriberOrStaff,
    params: postParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(forumPostSchema),
    handle: ({ context, actor, params, query }) => listReplies(context, actor, params.postId, query),
  }),
  defineRoute({
    operationId: 'saveForumPost',
    summary: "Create a post or reply under a client UUID, or replace the text of the caller's own",
    method: 'put',
    path: '/forum/posts/{postId}',
    access: ACCESS.subscriberOrStaff,
    params: postParamsSchema,
    body: forumPostInputSchema,
    response: forumPostSchema,
    async handle({ context, actor, params, body }) {
      await context.rateLimiter.consume(POST_LIMIT, actor.id);
      return savePost(context, actor, params.postId, body);
    },
  }),
  defineRoute({
    operationId: 'deleteForumPost',
    summary: "Delete the caller's own post. Its replies stay",
    method: 'delete',
    path: '/forum/posts/{postId}',
    access: ACCESS.subscriberOrStaff,
    params: postParamsSchema,
    handle: ({ context, actor, params }) => deletePost(context, actor, params.postId),
  }),
  defineRoute({
    operationId: 'dismissAnnouncement',
    summary: "Remove an announcement from the member's Today",
    method: 'put',
    path: '/members/{memberId}/announcements/{postId}/dismissal',
    access: ACCESS.anyMember,
    params: postParamsSchema,
    handle: ({ context, member, params }) => dismissAnnouncement(context, member.id, params.postId),
  }),
  defineRoute({
    operationId: 'setForumPostLike',
    summary: "Add or remove the caller's like on a post",
    method: 'put',
    path: '/forum/posts/{postId}/like',
    access: ACCESS.subscriberOrStaff,
    params: postParamsSchema,
    body: z.object({ isLiked: z.boolean() }),
    handle: ({ context, actor, params, body }) => setPostLike(context, actor, params.postId, body.isLiked),
  }),
  defineRoute({
    operationId: 'reportForumPost',
    summary: 'Report a post for moderation',
    method: 'put',
    path: '/forum/posts/{postId}/report',
    access: ACCESS.subscriberOrStaff,
    params: postParamsSchema,
    body: reportInputSchema,
    async handle({ context, actor, params, body }) {
      await context.rateLimiter.consume(REPORT_LIMIT, actor.id);
      await reportPost(context, actor, params.postId, body);
    },
  }),
];
