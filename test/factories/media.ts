import { randomUUID } from 'node:crypto';

import type { Media, MediaSubmission } from '../../src/api/generated';
import { MEMBER_ID } from './accounts';

export function createMedia(overrides: Partial<Media> = {}): Media {
  const id = overrides.id ?? randomUUID();
  return {
    id,
    kind: 'form_check',
    status: 'ready',
    pose: null,
    width: 720,
    height: 1280,
    durationSeconds: 42,
    sizeBytes: 1_000_000,
    url: `/media/${id}/content?signature=1`,
    thumbnailUrl: null,
    expiresAt: '2100-01-01T00:00:00.000Z',
    ...overrides,
  };
}

export function createSubmission(overrides: Partial<MediaSubmission> = {}): MediaSubmission {
  return {
    id: randomUUID(),
    member: { id: MEMBER_ID, displayName: 'Maya Thompson' },
    kind: 'form_check',
    status: 'pending',
    date: '2027-01-11',
    note: '',
    contentId: null,
    workoutTitle: null,
    exerciseName: 'Goblet squat',
    isPrivate: false,
    createdAt: '2027-01-11T12:00:00.000Z',
    submittedAt: '2027-01-11T12:00:00.000Z',
    files: [createMedia()],
    refusedPhotos: [],
    feedback: [],
    ...overrides,
  };
}

/** A set with a front photo, whose side photo the server refused. */
export function createSetWithRefusedPhoto(): MediaSubmission {
  return createSubmission({
    kind: 'progress_photo',
    exerciseName: null,
    files: [createMedia({ kind: 'progress_photo', pose: 'front', durationSeconds: null })],
    refusedPhotos: [{ id: randomUUID(), pose: 'side', refusalCode: 'media_unsupported' }],
  });
}
