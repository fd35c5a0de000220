import { randomUUID } from 'expo-crypto';

import type { NewMessage } from '../api/generated';
import { sendSocketRequest } from '../api/socketRequests';
import { getFileUploader, uploadFile } from '../api/uploads';
import { createDurableQueue, type QueueContext } from './durableQueue';
import { cacheMessage } from './messageCache';

async function deletePhotoCopy({ imageId }: NewMessage): Promise<void> {
  if (imageId) await getFileUploader().deleteCopy(imageId);
}

async function deliverMessage(message: NewMessage, { queryClient, signal }: QueueContext): Promise<void> {
  const { imageId, memberId } = message;
  if (imageId) {
    const uri = await getFileUploader().getCopyUri(imageId);
    await uploadFile(uri, { kind: 'message_image', id: imageId, memberId }, { signal });
  }
  // After a sign-out, the socket can belong to another account.
  if (signal.aborted) return;
  cacheMessage(queryClient, await sendSocketRequest('message:send', message));
  await deletePhotoCopy(message);
}

/** A message's photo has a local copy under its `imageId` until the message is acknowledged. */
export const messageQueue = createDurableQueue<NewMessage>({
  name: 'messages',
  deliver: deliverMessage,
  onDiscard: deletePhotoCopy,
});

export async function enqueueMessage(memberId: string, body: string, photoUri: string | null): Promise<void> {
  const message: NewMessage = { id: randomUUID(), memberId, body };
  try {
    if (photoUri) {
      message.imageId = randomUUID();
      await getFileUploader().saveCopy(message.imageId, photoUri);
    }
    await messageQueue.enqueue(message);
  } catch (error) {
    await deletePhotoCopy(message);
    throw error;
  }
}
