import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  date,
  doublePrecision,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import {
  MEDIA_KINDS,
  MEDIA_STATUSES,
  PHOTO_REFUSAL_CODES,
  POSES,
  SUBMISSION_KINDS,
  SUBMISSION_STATUSES,
} from '../../domain/media/media.js';
import { createTimestampColumn } from '../columns.js';
import { createAuthorIdColumn, createAuthorIndex, createOwnerIdColumn, users } from './accounts.js';

export const mediaKindEnum = pgEnum('media_kind', MEDIA_KINDS);
export const mediaStatusEnum = pgEnum('media_status', MEDIA_STATUSES);
export const submissionKindEnum = pgEnum('submission_kind', SUBMISSION_KINDS);
export const submissionStatusEnum = pgEnum('submission_status', SUBMISSION_STATUSES);
export const poseEnum = pgEnum('pose', POSES);

/** A form check with its video, or a photo set with one photo per pose. */
export const mediaSubmissions = pgTable(
  'media_submissions',
  {
    id: uuid().primaryKey(),
    memberId: createOwnerIdColumn(),
    kind: submissionKindEnum().notNull(),
    status: submissionStatusEnum().notNull(),
    /** The number of files that must be ready or refused before the status becomes `pending`. */
    fileCount: integer().notNull(),
    /** The capture date. Lists sort by it, then by `createdAt`. */
    date: date().notNull(),
    note: text().notNull(),
    /** The workout that a form check came from. Not a foreign key: content items reference media. */
    contentId: uuid(),
    exerciseName: text(),
    isPrivate: boolean().notNull(),
    /** The creation time on the device, which can be long before the upload. */
    createdAt: createTimestampColumn().notNull(),
    /** When it last entered the review queue; the queue's sort key. */
    submittedAt: createTimestampColumn().notNull(),
  },
  (table) => [
    index().on(table.memberId, table.kind, table.date, table.createdAt, table.id),
    index('media_submissions_queue_index')
      .on(table.submittedAt, table.id)
      .where(sql`${table.status} = 'pending' and not ${table.isPrivate}`),
    index('media_submissions_member_queue_index')
      .on(table.memberId, table.submittedAt)
      .where(sql`${table.status} = 'pending' and not ${table.isPrivate}`),
    check('only_photos_are_private', sql`${table.kind} = 'progress_photo' or not ${table.isPrivate}`),
  ],
);

const createSubmissionIdColumn = () => uuid().references(() => mediaSubmissions.id, { onDelete: 'cascade' });

export const mediaFiles = pgTable(
  'media_files',
  {
    id: uuid().primaryKey(),
    kind: mediaKindEnum().notNull(),
    status: mediaStatusEnum().notNull(),
    /** The member who owns the file; null for organization media. */
    memberId: uuid().references(() => users.id, { onDelete: 'cascade' }),
    uploadedBy: createAuthorIdColumn(),
    submissionId: createSubmissionIdColumn(),
    pose: poseEnum(),
    /** Whether a submission, message, content item or group session uses the file. Unattached files expire. */
    isAttached: boolean().notNull(),
    /** New for each upload attempt, so that a superseded attempt cannot overwrite a later one. */
    storageKey: uuid().notNull().unique(),
    /** Why a progress photo was refused. It stays set until a replacement is ready. */
    refusalCode: text({ enum: PHOTO_REFUSAL_CODES }),
    /** The stored size, or during the upload the maximum for the kind. Null until it is measured. */
    sizeBytes: bigint({ mode: 'number' }),
    /** True for a video that was stored before uploads were checked for `hev1`, until `remuxStoredVideosJob` runs. */
    isRemuxCheckDue: boolean().notNull().default(false),
    width: integer(),
    height: integer(),
    durationSeconds: doublePrecision(),
    uploadStartedAt: createTimestampColumn().notNull(),
  },
  (table) => [
    unique().on(table.submissionId, table.pose),
    index().on(table.memberId),
    index().on(table.uploadedBy),
  ],
);

/** A reference to a media file from another table. It becomes null when the file is deleted. */
export const createMediaIdColumn = () => uuid().references(() => mediaFiles.id, { onDelete: 'set null' });

export const feedback = pgTable(
  'feedback',
  {
    id: uuid().primaryKey(),
    submissionId: createSubmissionIdColumn().notNull(),
    coachId: createAuthorIdColumn(),
    text: text().notNull(),
    /** The position in the video that the comment refers to. */
    atSeconds: doublePrecision(),
    createdAt: createTimestampColumn().notNull(),
  },
  (table) => [index().on(table.submissionId), createAuthorIndex(table.coachId)],
);
