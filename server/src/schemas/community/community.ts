import { z } from 'zod';
import {
  MODERATION_DECISIONS,
  normalizeWords,
  POST_STATES,
  REPORT_REASONS,
} from '../../domain/community/community.js';
import { ROLES } from '../../domain/enums.js';
import {
  createTextSchema,
  idSchema,
  personSchema,
  timestampSchema,
  versionInputSchema,
  versionSchema,
} from '../common.js';

export const postParamsSchema = z.object({ postId: idSchema });

export const forumTopicSchema = z
  .object({
    id: z.uuid(),
    name: z.string(),
    description: z.string(),
    isStaffOnly: z.boolean(),
    isArchived: z.boolean(),
    version: versionSchema,
  })
  .meta({ id: 'ForumTopic' });

export const forumTopicInputSchema = z
  .object({
    name: createTextSchema(1, 30),
    description: createTextSchema(0, 140),
    isStaffOnly: z.boolean(),
    isArchived: z.boolean(),
    version: versionInputSchema,
  })
  .meta({ id: 'ForumTopicInput' });

export const forumPostSchema = z
  .object({
    id: z.uuid(),
    topic: z.object({ id: z.uuid(), name: z.string(), isArchived: z.boolean() }),
    parentId: z.uuid().nullable(),
    author: z
      .object({ ...personSchema.shape, role: z.enum(ROLES) })
      .nullable()
      .meta({ description: "Null if the post or the author's account has been deleted." }),
    body: z
      .string()
      .nullable()
      .meta({ description: 'Null for a deleted post that still has replies or open reports.' }),
    state: z.enum(POST_STATES),
    createdAt: timestampSchema,
    isEdited: z.boolean(),
    isPinned: z.boolean(),
    isAnnouncement: z.boolean(),
    likeCount: z.int(),
    replyCount: z.int(),
    isLiked: z.boolean(),
    isReportedByViewer: z.boolean(),
    version: versionSchema,
    moderationVersion: z
      .string()
      .nullable()
      .meta({ description: 'Opaque. Send it with a decision. Null unless the caller is a lead or admin.' }),
  })
  .meta({ id: 'ForumPost' });

export const forumPostInputSchema = z
  .object({
    topicId: idSchema,
    parentId: idSchema.nullable(),
    body: createTextSchema(1, 4000),
    isAnnouncement: z.boolean().optional().meta({
      description: 'True notifies every member and shows the post on Today, once. Lead and admin only.',
    }),
    version: versionInputSchema,
  })
  .refine(({ isAnnouncement, parentId }) => !isAnnouncement || parentId === null, {
    path: ['isAnnouncement'],
    message: 'must not be true with a parentId',
  })
  .meta({ id: 'ForumPostInput' });

export const announcementSchema = z
  .object({ postId: z.uuid(), authorName: z.string(), excerpt: z.string() })
  .meta({ id: 'Announcement' });

export const reportInputSchema = z
  .object({ reason: z.enum(REPORT_REASONS), details: createTextSchema(0, 500) })
  .meta({ id: 'ReportInput' });

export const decisionInputSchema = z
  .object({
    decision: z.enum(MODERATION_DECISIONS),
    version: versionInputSchema
      .unwrap()
      .meta({ description: "The post's moderationVersion. A stale one answers 409 edit_conflict." }),
  })
  .meta({ id: 'ModerationDecisionInput' });

export const flaggedPostSchema = z
  .object({
    id: z.uuid(),
    post: forumPostSchema,
    flaggedAt: timestampSchema,
    heldTerms: z.array(z.string()),
    reports: z.array(
      z.object({
        reporter: personSchema,
        reason: z.enum(REPORT_REASONS),
        details: z.string(),
        reportedBody: z.string().meta({ description: "The post's text at the time of the report." }),
      }),
    ),
  })
  .meta({ id: 'FlaggedPost' });

export const suspensionSchema = z
  .object({ member: personSchema, endsAt: timestampSchema.nullable() })
  .meta({ id: 'ForumSuspension' });

export const heldTermInputSchema = z
  .object({
    term: createTextSchema(1, 60).refine(
      (term) => normalizeWords(term) !== '',
      'must contain a letter or a digit',
    ),
  })
  .meta({ id: 'HeldTermInput' });
