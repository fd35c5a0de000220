import { z } from 'zod';
import { idSchema, versionInputSchema, versionSchema } from '../../schemas/common.js';
import {
  forumTopicInputSchema,
  forumTopicSchema,
  suspensionSchema,
} from '../../schemas/community/community.js';
import { ACCESS, isLeadOrAdmin } from '../../services/access.js';
import { findSuspension } from '../../services/community/suspensions.js';
import { getTopicOrder, listTopics, orderTopics, saveTopic } from '../../services/community/topics.js';
import { calculateVersion } from '../../services/versions.js';
import { defineRoute } from '../defineRoute.js';

export const topicRoutes = [
  defineRoute({
    operationId: 'getForum',
    summary: "Get the topics, archived ones too for a lead, and the caller's suspension",
    method: 'get',
    path: '/forum',
    access: ACCESS.subscriberOrStaff,
    response: z.object({
      topics: z.array(forumTopicSchema),
      topicOrderVersion: versionSchema,
      suspension: suspensionSchema.nullable(),
    }),
    async handle({ context, actor }) {
      const topics = await listTopics(context, { includeArchived: isLeadOrAdmin(actor) });
      return {
        topics,
        topicOrderVersion: calculateVersion(getTopicOrder(topics)),
        suspension: await findSuspension(context, actor.id),
      };
    },
  }),
  defineRoute({
    operationId: 'saveForumTopic',
    summary: 'Create a topic under a client UUID, or update it',
    method: 'put',
    path: '/forum/topics/{topicId}',
    access: ACCESS.lead,
    params: z.object({ topicId: idSchema }),
    body: forumTopicInputSchema,
    handle: ({ context, params, body }) => saveTopic(context, params.topicId, body),
  }),
  defineRoute({
    operationId: 'orderForumTopics',
    summary: 'Set the order of the topics',
    method: 'put',
    path: '/forum/topic-order',
    access: ACCESS.lead,
    body: z.object({ topicIds: z.array(idSchema).min(1).max(500), version: versionInputSchema }),
    handle: ({ context, body }) => orderTopics(context, body.topicIds, body.version),
  }),
];
