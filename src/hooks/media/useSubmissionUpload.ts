import { useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useStore } from 'zustand';

import { deleteSubmission, type Media } from '../../api/generated';
import { invalidateOperations } from '../../api/queryKeys';
import type { QueueEntry } from '../../offline/durableQueue';
import {
  activeUploadStore,
  enqueueSubmission,
  uploadQueue,
  type SubmissionUpload,
} from '../../offline/uploadQueue';
import { toLocalDate } from '../../utils/dates';

export type Pose = NonNullable<Media['pose']>;
export type UploadEntry = QueueEntry<SubmissionUpload>;

export function enqueueFormCheck(
  uri: string,
  details: { note: string; exerciseName?: string; contentId?: string },
) {
  const submission = { submissionId: randomUUID(), kind: 'form_check' } as const;
  return enqueueSubmission({ ...submission, title: details.exerciseName ?? 'Form check' }, [
    {
      uri,
      fields: {
        ...submission,
        ...details,
        id: randomUUID(),
        date: toLocalDate(),
        createdAt: new Date().toISOString(),
      },
    },
  ]);
}

export function enqueuePhotoSet(
  photos: { pose: Pose; uri: string }[],
  { date, note, isPrivate }: { date: string; note: string; isPrivate: boolean },
) {
  const submission = { submissionId: randomUUID(), kind: 'progress_photo' } as const;
  const sharedFields = {
    ...submission,
    note,
    date,
    createdAt: new Date().toISOString(),
    photoCount: `${photos.length as 1 | 2 | 3}`,
    isPrivate: `${isPrivate}`,
  } as const;
  return enqueueSubmission(
    { ...submission, title: 'Progress photos' },
    photos.map(({ pose, uri }) => ({ uri, fields: { ...sharedFields, pose, id: randomUUID() } })),
  );
}

/** The state and actions of one queued submission. `percent` is null unless it is being sent. */
export function useSubmissionUpload(entry: UploadEntry) {
  const queryClient = useQueryClient();
  const { submissionId } = entry.payload;
  const percent = useStore(activeUploadStore, (upload) =>
    upload?.submissionId === submissionId ? Math.round(upload.progress * 100) : null,
  );

  async function discard(): Promise<void> {
    await uploadQueue.discard(entry);
    // If this request fails, any part that the server received is listed as failed and can be deleted there.
    await deleteSubmission({ path: { submissionId }, throwOnError: false });
    await invalidateOperations(queryClient, ['listSubmissions']);
  }

  return { percent, discard, retry: () => uploadQueue.retry(entry) };
}
