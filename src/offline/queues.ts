import { logOutbox } from './logOutbox';
import { messageQueue } from './messageQueue';
import { uploadQueue } from './uploadQueue';

/** Every durable queue. They open at sign-in, flush on reconnection and are emptied at sign-out. */
export const QUEUES = [logOutbox, messageQueue, uploadQueue];

export function countUnsentEntries(): number {
  return QUEUES.reduce((count, queue) => count + queue.store.getState().length, 0);
}

export function flushQueues(): void {
  for (const queue of QUEUES) void queue.flush();
}
