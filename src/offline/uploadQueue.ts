import { createStore } from 'zustand';

import type { MediaSubmission, UploadFields } from '../api/generated';
import { invalidateOperations } from '../api/queryKeys';
import { getFileUploader, isFileRefusal, uploadFile } from '../api/uploads';
import { createDurableQueue, type QueueContext } from './durableQueue';

export type SubmissionFields = Extract<UploadFields, { kind: MediaSubmission['kind'] }>;

/** One form check or photo set. Each file has a local copy under its `id`. */
export interface SubmissionUpload {
  submissionId: string;
  kind: MediaSubmission['kind'];
  title: string;
  files: SubmissionFields[];
}

interface ActiveUpload {
  submissionId: string;
  progress: number;
  abortController: AbortController;
}

/** The submission that is being sent now. */
export const activeUploadStore = createStore<ActiveUpload | null>(() => null);

async function deleteCopies({ files }: SubmissionUpload): Promise<void> {
  await Promise.all(files.map(({ id }) => getFileUploader().deleteCopy(id)));
}

async function sendFiles(
  { submissionId, files }: SubmissionUpload,
  abortController: AbortController,
): Promise<void> {
  const { signal } = abortController;
  for (const [index, fields] of files.entries()) {
    const onProgress = (fraction: number) =>
      activeUploadStore.setState(
        { submissionId, abortController, progress: (index + fraction) / files.length },
        true,
      );
    const uri = await getFileUploader().getCopyUri(fields.id);
    await uploadFile(uri, fields, { signal, onProgress }).catch((error) => {
      // The server completes the set without a refused photo, and lists it in `refusedPhotos`.
      if (fields.kind !== 'progress_photo' || !isFileRefusal(error)) throw error;
    });
  }
}

async function deliverUpload(upload: SubmissionUpload, { queryClient, signal }: QueueContext): Promise<void> {
  const abortController = new AbortController();
  const abortUpload = () => abortController.abort();
  signal.addEventListener('abort', abortUpload);
  try {
    await sendFiles(upload, abortController);
    await invalidateOperations(queryClient, ['listSubmissions', 'getSubmission']);
    await deleteCopies(upload);
  } finally {
    signal.removeEventListener('abort', abortUpload);
    activeUploadStore.setState(null, true);
  }
}

/** Waits while the phone is offline. A transfer that fails is repeated once, then waits for Retry. */
export const uploadQueue = createDurableQueue<SubmissionUpload>({
  name: 'uploads',
  maxFailureCount: 2,
  deliver: deliverUpload,
  async onDiscard(upload) {
    const activeUpload = activeUploadStore.getState();
    if (activeUpload?.submissionId === upload.submissionId) activeUpload.abortController.abort();
    await deleteCopies(upload);
  },
});

/** Copies each file out of the picker's cache, then queues the submission. A failure leaves no copy. */
export async function enqueueSubmission(
  submission: Omit<SubmissionUpload, 'files'>,
  sources: { uri: string; fields: SubmissionFields }[],
): Promise<void> {
  const upload = { ...submission, files: sources.map(({ fields }) => fields) };
  try {
    for (const { uri, fields } of sources) await getFileUploader().saveCopy(fields.id, uri);
    await uploadQueue.enqueue(upload);
  } catch (error) {
    await deleteCopies(upload);
    throw error;
  }
}
