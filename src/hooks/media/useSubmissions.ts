import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import type { MediaSubmission, RefusedPhoto } from '../../api/generated';
import {
  deleteMediaMutation,
  deleteSubmissionMutation,
  getSubmissionOptions,
  listReviewQueueInfiniteOptions,
  listReviewQueueOptions,
  listSubmissionsInfiniteOptions,
  reviewSubmissionMutation,
  setPhotoSetDateMutation,
  setPhotoSetPrivacyMutation,
} from '../../api/generated/@tanstack/react-query.gen';
import { invalidateOperations } from '../../api/queryKeys';
import { useQueueEntries } from '../../offline/durableQueue';
import { uploadQueue } from '../../offline/uploadQueue';
import { showErrorToast } from '../showErrorToast';
import { usePagedQuery } from '../usePagedQuery';
import { useUpload } from './useUpload';

/** A member's submissions, newest first. One that this phone is still sending is in `uploads` instead. */
export function useSubmissions(memberId: string, kind: MediaSubmission['kind']) {
  const query = usePagedQuery(listSubmissionsInfiniteOptions({ path: { memberId }, query: { kind } }));
  const uploads = useQueueEntries(uploadQueue).filter(({ payload }) => payload.kind === kind);
  const submissions = query.data?.filter(
    ({ id }) => !uploads.some(({ payload }) => payload.submissionId === id),
  );
  return { query, submissions, uploads };
}

export function useSubmission(submissionId: string) {
  return useQuery(getSubmissionOptions({ path: { submissionId } }));
}

export function useDeleteSubmission() {
  return useMutation({
    ...deleteSubmissionMutation(),
    meta: { awaitedOperations: ['listSubmissions'] },
    onError: showErrorToast,
  });
}

export function useDeletePhoto() {
  return useMutation({
    ...deleteMediaMutation(),
    meta: { awaitedOperations: ['getSubmission'] },
    onError: showErrorToast,
  });
}

/** Uploads another file in place of a refused photo of `photoSet`. */
export function useReplacePhoto(photoSet: MediaSubmission, { id, pose }: RefusedPhoto) {
  const queryClient = useQueryClient();
  const { start, ...upload } = useUpload(() =>
    invalidateOperations(queryClient, ['listSubmissions', 'getSubmission']),
  );
  // The retry operation reads only `id`. The other fields apply if the photo was deleted meanwhile.
  const fields = {
    kind: 'progress_photo',
    id,
    pose,
    submissionId: photoSet.id,
    date: photoSet.date,
    photoCount: '1',
    isPrivate: `${photoSet.isPrivate}`,
  } as const;
  return { ...upload, start: (uri: string) => start({ uri, fields }) };
}

export function useSetPhotoSetDate() {
  return useMutation({
    ...setPhotoSetDateMutation(),
    meta: { awaitedOperations: ['getSubmission'] },
    onError: showErrorToast,
  });
}

export function useSetPhotoSetPrivacy() {
  return useMutation({
    ...setPhotoSetPrivacyMutation(),
    meta: { awaitedOperations: ['getSubmission'] },
    onError: showErrorToast,
  });
}

export function useReviewQueue() {
  return usePagedQuery(listReviewQueueInfiniteOptions());
}

export function usePendingReviewCount(): number {
  return useQuery(listReviewQueueOptions({ query: { limit: 1 } })).data?.totalCount ?? 0;
}

export function useReviewSubmission() {
  return useMutation(reviewSubmissionMutation());
}
