import { z } from 'zod';
import { createPageSchema, idSchema, pageQuerySchema } from '../../schemas/common.js';
import { broadcastInputSchema, broadcastSchema } from '../../schemas/messages/broadcasts.js';
import {
  inboxThreadSchema,
  messagePageSchema,
  threadAnswerSchema,
  threadSchema,
} from '../../schemas/messages/messages.js';
import { ACCESS } from '../../services/access.js';
import { markThreadAnswered } from '../../services/messages/answers.js';
import { sendBroadcast } from '../../services/messages/broadcasts.js';
import { countInboxUnread, listInboxThreads } from '../../services/messages/inbox.js';
import { getThread, listMessages } from '../../services/messages/threads.js';
import { defineRoute } from '../defineRoute.js';

export const threadRoutes = [
  defineRoute({
    operationId: 'getThread',
    summary: "Get the participants of a member's thread",
    method: 'get',
    path: '/members/{memberId}/thread',
    access: ACCESS.history,
    response: threadSchema,
    handle: ({ context, member }) => getThread(context, member),
  }),
  defineRoute({
    operationId: 'markThreadAnswered',
    summary: "Mark a member's messages as read and answered, without sending one",
    method: 'post',
    path: '/members/{memberId}/thread/answer',
    access: ACCESS.staff,
    body: threadAnswerSchema,
    handle: ({ context, member, body }) => markThreadAnswered(context, member, body.seenUntil),
  }),
  defineRoute({
    operationId: 'listMessages',
    summary: "List the messages of a member's thread, newest first",
    method: 'get',
    path: '/members/{memberId}/messages',
    access: ACCESS.history,
    query: pageQuerySchema,
    response: messagePageSchema,
    handle: ({ context, member, query }) => listMessages(context, member.id, query),
  }),
  defineRoute({
    operationId: 'sendBroadcast',
    summary: "Queue one message for several members' threads, under a client UUID",
    method: 'put',
    path: '/broadcasts/{broadcastId}',
    access: ACCESS.staff,
    params: z.object({ broadcastId: idSchema }),
    body: broadcastInputSchema,
    response: broadcastSchema,
    handle: ({ context, actor, params, body }) => sendBroadcast(context, actor, params.broadcastId, body),
  }),
  defineRoute({
    operationId: 'listInboxThreads',
    summary: 'List waiting threads, longest wait first, or answered threads, newest first',
    method: 'get',
    path: '/inbox/threads',
    access: ACCESS.staff,
    query: pageQuerySchema.extend({
      state: z.enum(['waiting', 'answered']),
      scope: z.enum(['mine', 'all']).default('mine'),
    }),
    response: createPageSchema(inboxThreadSchema).meta({ id: 'InboxThreadPage' }),
    handle: ({ context, actor, query }) => listInboxThreads(context, actor, query),
  }),
  defineRoute({
    operationId: 'getInboxUnreadCount',
    summary: 'Count the unread messages in the threads that the caller answers',
    method: 'get',
    path: '/inbox/unread-count',
    access: ACCESS.staff,
    response: z.object({ unreadCount: z.int() }).meta({ id: 'InboxUnreadCount' }),
    handle: async ({ context, actor }) => ({ unreadCount: await countInboxUnread(context, actor) }),
  }),
];
