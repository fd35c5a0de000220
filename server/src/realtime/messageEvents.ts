import { pageQuerySchema } from '../schemas/common.js';
import {
  messagePageSchema,
  messageSchema,
  newMessageSchema,
  readRequestSchema,
  threadJoinSchema,
  unreadCountsSchema,
} from '../schemas/messages/messages.js';
import { ACCESS, getAccessibleMember } from '../services/access.js';
import { markMessagesRead } from '../services/messages/receipts.js';
import { sendMessage } from '../services/messages/sending.js';
import { listMessages } from '../services/messages/threads.js';
import { defineClientEvent } from './defineClientEvent.js';

const FIRST_PAGE = pageQuerySchema.parse({});

export const messageClientEvents = [
  // Returns the newest page, which includes the messages sent while the app was disconnected.
  defineClientEvent({
    name: 'thread:join',
    access: ACCESS.subscriberOrStaff,
    payload: threadJoinSchema,
    result: messagePageSchema,
    async handle({ context, actor, payload }) {
      const member = await getAccessibleMember(context, actor, payload.memberId);
      return listMessages(context, member.id, FIRST_PAGE);
    },
  }),
  defineClientEvent({
    name: 'message:send',
    access: ACCESS.subscriberOrStaff,
    payload: newMessageSchema,
    result: messageSchema,
    handle: async ({ context, actor, payload }) =>
      sendMessage(context, actor, await getAccessibleMember(context, actor, payload.memberId), payload),
  }),
  defineClientEvent({
    name: 'message:read',
    access: ACCESS.subscriberOrStaff,
    payload: readRequestSchema,
    result: unreadCountsSchema,
    async handle({ context, actor, payload }) {
      const member = await getAccessibleMember(context, actor, payload.memberId);
      return markMessagesRead(context, actor, member, payload.messageId);
    },
  }),
];
