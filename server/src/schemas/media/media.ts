import { z } from 'zod';
import {
  MAX_VIDEO_SECONDS,
  MEDIA_KINDS,
  MEDIA_STATUSES,
  PHOTO_REFUSAL_CODES,
  POSES,
  ORGANIZATION_MEDIA_KINDS,
  SUBMISSION_KINDS,
  SUBMISSION_STATUSES,
  VIDEO_TOLERANCE_SECONDS,
} from '../../domain/media/media.js';
import {
  createTextSchema,
  idSchema,
  localDateSchema,
  pageQuerySchema,
  personSchema,
  timestampInputSchema,
  timestampSchema,
} from '../common.js';

export const MAX_COMMENT_COUNT = 20;
export const MAX_SUBMISSION_NOTE_LENGTH = 1000;
export const MAX_FORM_CHECK_NAME_LENGTH = 120;

export const mediaSchema = z
  .object({
    id: z.uuid(),
    kind: z.enum(MEDIA_KINDS),
    status: z.enum(MEDIA_STATUSES),
    pose: z.enum(POSES).nullable(),
    width: z.int().nullable(),
    height: z.int().nullable(),
    durationSeconds: z.number().nullable(),
    sizeBytes: z.int().nullable().meta({ description: 'The stored size, including any thumbnail.' }),
    url: z.string().meta({ description: "Signed, and relative to the API's address. Serves once `ready`." }),
    thumbnailUrl: z.string().nullable(),
    expiresAt: timestampSchema,
  })
  .meta({ id: 'Media' });

const submissionFields = {
  id: idSchema,
  submissionId: idSchema,
  date: localDateSchema.meta({ description: 'The capture date.' }),
  createdAt: timestampInputSchema
    .optional()
    .meta({ description: 'When it was added on the device. Orders submissions of one date.' }),
  note: createTextSchema(0, MAX_SUBMISSION_NOTE_LENGTH).default(''),
};

/** The text parts of an upload. They must precede the `file` part. */
export const uploadFieldsSchema = z
  .discriminatedUnion('kind', [
    z.object({
      kind: z.literal('form_check'),
      ...submissionFields,
      contentId: idSchema.optional(),
      exerciseName: createTextSchema(1, MAX_FORM_CHECK_NAME_LENGTH).optional(),
    }),
    z.object({
      kind: z.literal('progress_photo'),
      ...submissionFields,
      pose: z.enum(POSES),
      photoCount: z.enum(['1', '2', '3']).transform(Number),
      isPrivate: z.enum(['true', 'false']).transform((text) => text === 'true'),
    }),
    z.object({ kind: z.literal('message_image'), id: idSchema, memberId: idSchema }),
    z.object({ kind: z.enum(ORGANIZATION_MEDIA_KINDS), id: idSchema }),
  ])
  .meta({ id: 'UploadFields' });

export type UploadFields = z.output<typeof uploadFieldsSchema>;

const feedbackSchema = z
  .object({
    id: z.uuid(),
    coach: personSchema.nullable(),
    text: z.string(),
    atSeconds: z.number().nullable(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Feedback' });

const refusedPhotoSchema = z
  .object({ id: z.uuid(), pose: z.enum(POSES), refusalCode: z.enum(PHOTO_REFUSAL_CODES) })
  .meta({
    id: 'RefusedPhoto',
    description: 'Replace it with retryMediaUpload, or drop it with deleteMedia.',
  });

export const submissionSchema = z
  .object({
    id: z.uuid(),
    member: personSchema,
    kind: z.enum(SUBMISSION_KINDS),
    status: z.enum(SUBMISSION_STATUSES),
    date: z.iso.date(),
    note: z.string(),
    contentId: z.uuid().nullable(),
    workoutTitle: z.string().nullable(),
    exerciseName: z.string().nullable(),
    isPrivate: z.boolean(),
    createdAt: timestampSchema,
    submittedAt: timestampSchema,
    files: z.array(mediaSchema).meta({ description: 'The files that are ready, photos in pose order.' }),
    refusedPhotos: z.array(refusedPhotoSchema),
    feedback: z.array(feedbackSchema),
  })
  .meta({ id: 'MediaSubmission' });

export const submissionListQuerySchema = pageQuerySchema.extend({
  kind: z.enum(SUBMISSION_KINDS),
  cursor: z
    .string()
    .transform((cursor) => cursor.split('_'))
    .pipe(z.tuple([localDateSchema, timestampInputSchema, idSchema]))
    .transform(([date, createdAt, id]) => ({ date, createdAt, id }))
    .optional(),
});

export type SubmissionListQuery = z.output<typeof submissionListQuerySchema>;

export const reviewInputSchema = z
  .object({
    comments: z
      .array(
        z.object({
          id: idSchema,
          text: createTextSchema(1, 2000),
          atSeconds: z
            .number()
            .min(0)
            .max(MAX_VIDEO_SECONDS + VIDEO_TOLERANCE_SECONDS)
            .nullable(),
        }),
      )
      .min(1)
      .max(MAX_COMMENT_COUNT),
    removedCommentIds: z
      .array(idSchema)
      .max(MAX_COMMENT_COUNT)
      .optional()
      .meta({ description: 'Comments that an earlier attempt may have stored, and the caller has removed.' }),
  })
  .meta({ id: 'ReviewInput' });

export type ReviewInput = z.output<typeof reviewInputSchema>;
