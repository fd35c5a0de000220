import { logOutbox } from './logOutbox';
import { messageQueue } from './messageQueue';
import { uploadQueue } from './uploadQueue';

/** Every durable queue. They open at sign-in, flush on reconnection and are emptied at sign-out. */
export const QUEUES = [logOutbox, messageQueue, uploadQueue];

export function countUnsentEntries() {
  const problems = QUEUES.flatMap((queue) => queue.store.getState().map(({ problem }) => problem));
  const pendingCount = problems.filter((problem) => problem === null).length;
  return { pendingCount, deadLetteredCount: problems.length - pendingCount };
}

export function flushQueues(): void {
  for (const queue of QUEUES) void queue.flush();
}
