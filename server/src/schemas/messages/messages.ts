import { z } from 'zod';
import { PLAN_UPDATE_KINDS } from '../../domain/messages/messages.js';
import { memberStatusSchema } from '../accounts/accounts.js';
import {
  createPageSchema,
  createTextSchema,
  idSchema,
  personSchema,
  timestampInputSchema,
  timestampSchema,
} from '../common.js';
import { mediaSchema } from '../media/media.js';

const planUpdateSchema = z
  .object({ kind: z.enum(PLAN_UPDATE_KINDS), from: z.string(), to: z.string().nullable() })
  .meta({ id: 'PlanUpdate' });

export const messageSchema = z
  .object({
    id: z.uuid(),
    memberId: z.uuid(),
    sender: personSchema.nullable().meta({ description: 'Null once the account is deleted.' }),
    isFromMember: z.boolean(),
    body: z.string(),
    image: mediaSchema.nullable(),
    planUpdate: planUpdateSchema.nullable(),
    sentAt: timestampSchema,
    readAt: timestampSchema.nullable(),
  })
  .meta({ id: 'Message' });

export const messagePageSchema = createPageSchema(messageSchema).meta({
  id: 'MessagePage',
  description: 'Newest first.',
});

const seenUntilSchema = timestampInputSchema.meta({
  description: "The `sentAt` of the newest message on the caller's screen. Later messages keep waiting.",
});

export const threadAnswerSchema = z.object({ seenUntil: seenUntilSchema }).meta({ id: 'ThreadAnswer' });

export const newMessageSchema = z
  .object({
    id: idSchema,
    memberId: idSchema,
    body: createTextSchema(0, 4000),
    imageId: idSchema.optional(),
    seenUntil: seenUntilSchema.optional(),
  })
  .refine(({ body, imageId }) => body !== '' || imageId !== undefined, {
    path: ['body'],
    message: 'must not be empty without imageId',
  })
  .meta({ id: 'NewMessage' });

export type NewMessage = z.output<typeof newMessageSchema>;

export const unreadCountsSchema = z
  .object({ memberUnreadCount: z.int(), staffUnreadCount: z.int() })
  .meta({ id: 'ThreadUnreadCounts' });

export const threadSchema = z
  .object({
    member: personSchema,
    memberStatus: memberStatusSchema,
    hasCoach: z.boolean(),
    isWeightHidden: z.boolean(),
    contact: personSchema
      .nullable()
      .meta({ description: 'The coach on duty for the member; without a coach, a lead.' }),
    waitingSince: timestampSchema.nullable(),
  })
  .meta({ id: 'Thread' });

export const threadJoinSchema = z.object({ memberId: idSchema }).meta({ id: 'ThreadJoin' });

export const readRequestSchema = z
  .object({ memberId: idSchema, messageId: idSchema })
  .meta({ id: 'ReadRequest', description: "Marks the other side's messages read, up to `messageId`." });

export const messageCreatedEvent = {
  name: 'message:new',
  payload: z.object({ message: messageSchema, counts: unreadCountsSchema }).meta({ id: 'MessageCreated' }),
};

export const messagesReadEvent = {
  name: 'message:read',
  payload: z
    .object({
      memberId: z.uuid(),
      isReadByMember: z.boolean(),
      lastSentAt: timestampSchema.meta({ description: 'The `sentAt` of the newest message that was read.' }),
      readAt: timestampSchema,
      counts: unreadCountsSchema,
    })
    .meta({ id: 'MessagesRead' }),
};

export const inboxThreadSchema = z
  .object({
    member: personSchema,
    coach: personSchema.nullable(),
    waitingSince: timestampSchema.nullable(),
    unreadCount: z.int(),
    lastMessage: z
      .object({
        senderId: z.uuid().nullable(),
        isFromMember: z.boolean(),
        body: z.string(),
        planUpdate: planUpdateSchema.nullable(),
        sentAt: timestampSchema,
      })
      .meta({ description: "Of a waiting thread, the member's last message." }),
  })
  .meta({ id: 'InboxThread' });
