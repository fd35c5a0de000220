import { z } from 'zod';
import { CONTENT_TYPES } from '../../domain/enums.js';
import { PLAN_UPDATE_KINDS } from '../../domain/messages/messages.js';
import { WORKOUT_STYLES } from '../../domain/training/training.js';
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

const MAX_BODY_LENGTH = 4000;

export const messageTemplateSchema = createTextSchema(1, MAX_BODY_LENGTH).meta({
  description: "`{name}` stands for the member's first name.",
});

const attachmentSchema = z
  .discriminatedUnion('kind', [
    z.object({
      kind: z.literal('recipe'),
      id: z.uuid(),
      title: z.string(),
      pictureId: z.string().nullable(),
      prepMinutes: z.int().nullable(),
    }),
    z.object({
      kind: z.literal('content'),
      id: z.uuid(),
      title: z.string(),
      type: z.enum(CONTENT_TYPES),
      workoutStyle: z.enum(WORKOUT_STYLES).nullable(),
      durationMin: z.int(),
      coverId: z.uuid().nullable(),
      exercises: z.array(z.object({ sets: z.int(), demonstration: z.string().nullable() })),
    }),
  ])
  .meta({ id: 'MessageAttachment' });

export type MessageAttachment = z.output<typeof attachmentSchema>;

export const messageSchema = z
  .object({
    id: z.uuid(),
    memberId: z.uuid(),
    sender: personSchema.nullable().meta({ description: 'Null once the account is deleted.' }),
    isFromMember: z.boolean(),
    body: z.string(),
    image: mediaSchema.nullable(),
    attachment: attachmentSchema.nullable(),
    isBroadcast: z.boolean(),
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
    body: createTextSchema(0, MAX_BODY_LENGTH),
    imageId: idSchema.optional(),
    recipeId: idSchema.optional().meta({ description: 'Staff only.' }),
    contentId: idSchema.optional().meta({ description: 'Staff only.' }),
    seenUntil: seenUntilSchema.optional(),
  })
  .refine(({ body, imageId, recipeId, contentId }) => Boolean(body || imageId || recipeId || contentId), {
    path: ['body'],
    message: 'must not be empty without imageId, recipeId or contentId',
  })
  .refine(({ recipeId, contentId }) => !recipeId || !contentId, {
    path: ['contentId'],
    message: 'must not be combined with recipeId',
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
        recipeId: z.uuid().nullable(),
        contentId: z.uuid().nullable(),
        planUpdate: planUpdateSchema.nullable(),
        sentAt: timestampSchema,
      })
      .meta({ description: "Of a waiting thread, the member's last message." }),
  })
  .meta({ id: 'InboxThread' });
