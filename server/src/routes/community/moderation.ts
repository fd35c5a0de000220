import { z } from 'zod';
import {
  createPageSchema,
  createTextSchema,
  pageQuerySchema,
  versionInputSchema,
  versionSchema,
} from '../../schemas/common.js';
import {
  decisionInputSchema,
  flaggedPostSchema,
  forumPostSchema,
  heldTermInputSchema,
  postParamsSchema,
  suspensionSchema,
} from '../../schemas/community/community.js';
import { ACCESS } from '../../services/access.js';
import { addHeldTerm, listHeldTerms, removeHeldTerm } from '../../services/community/heldTerms.js';
import { listModerationQueue, moderatePost } from '../../services/community/moderation.js';
import { setPostPin } from '../../services/community/pins.js';
import { liftSuspension, listSuspensions, suspendPosting } from '../../services/community/suspensions.js';
import { defineRoute } from '../defineRoute.js';

export const moderationRoutes = [
  defineRoute({
    operationId: 'listModerationQueue',
    summary: 'List the reported and held posts, oldest first',
    method: 'get',
    path: '/forum/moderation-queue',
    access: ACCESS.lead,
    query: pageQuerySchema,
    response: createPageSchema(flaggedPostSchema).extend({ totalCount: z.int() }),
    handle: ({ context, actor, query }) => listModerationQueue(context, actor, query),
  }),
  defineRoute({
    operationId: 'moderateForumPost',
    summary: 'Hide a post, or dismiss its reports or hold and make it visible',
    method: 'put',
    path: '/forum/posts/{postId}/decision',
    access: ACCESS.lead,
    params: postParamsSchema,
    body: decisionInputSchema,
    response: forumPostSchema,
    handle: ({ context, actor, params, body }) => moderatePost(context, actor, params.postId, body),
  }),
  defineRoute({
    operationId: 'setForumPostPin',
    summary: 'Pin a post to the top of its topic, or unpin it',
    method: 'put',
    path: '/forum/posts/{postId}/pin',
    access: ACCESS.lead,
    params: postParamsSchema,
    body: z.object({ isPinned: z.boolean() }),
    handle: ({ context, actor, params, body }) => setPostPin(context, actor, params.postId, body.isPinned),
  }),
  defineRoute({
    operationId: 'listForumSuspensions',
    summary: 'List the members who may not post',
    method: 'get',
    path: '/forum/suspensions',
    access: ACCESS.lead,
    response: z.array(suspensionSchema.extend({ version: versionSchema })),
    handle: ({ context }) => listSuspensions(context),
  }),
  defineRoute({
    operationId: 'suspendForumPosting',
    summary: "Suspend a member's posting for a number of days, or with null until it is lifted",
    method: 'put',
    path: '/members/{memberId}/forum-suspension',
    access: ACCESS.lead,
    body: z.object({ dayCount: z.int().min(1).max(365).nullable(), version: versionInputSchema }),
    handle: ({ context, actor, member, body }) => suspendPosting(context, actor, member.id, body),
  }),
  defineRoute({
    operationId: 'liftForumSuspension',
    summary: "Lift a member's posting suspension",
    method: 'delete',
    path: '/members/{memberId}/forum-suspension',
    access: ACCESS.lead,
    handle: ({ context, member }) => liftSuspension(context, member.id),
  }),
  defineRoute({
    operationId: 'listHeldTerms',
    summary: "List the terms that hold a member's post for review",
    method: 'get',
    path: '/forum/held-terms',
    access: ACCESS.lead,
    response: z.array(z.string()),
    handle: ({ context }) => listHeldTerms(context),
  }),
  defineRoute({
    operationId: 'addHeldTerm',
    summary: 'Add a held term. It is stored in lower case, without accents or punctuation',
    method: 'post',
    path: '/forum/held-terms',
    access: ACCESS.lead,
    body: heldTermInputSchema,
    handle: ({ context, body }) => addHeldTerm(context, body.term),
  }),
  defineRoute({
    operationId: 'removeHeldTerm',
    summary: 'Remove a held term',
    method: 'delete',
    path: '/forum/held-terms',
    access: ACCESS.lead,
    // Normalization can make a stored term longer than the text that it came from.
    query: z.object({ term: createTextSchema(1, 1200) }),
    handle: ({ context, query }) => removeHeldTerm(context, query.term),
  }),
];
