import { randomUUID } from 'expo-crypto';

import type { MessageAttachment, NewMessage } from '../api/generated';
import { sendSocketRequest } from '../api/socketRequests';
import { getFileUploader, uploadFile } from '../api/uploads';
import { createDurableQueue, type QueueContext } from './durableQueue';
import { cacheMessage } from './messageCache';

export interface QueuedMessage extends Omit<NewMessage, 'recipeId' | 'contentId'> {
  attachment?: MessageAttachment;
  /** Set by staff, to label a refused message whose thread is no longer accessible. */
  memberName?: string;
}

async function deletePhotoCopy({ imageId }: NewMessage): Promise<void> {
  if (imageId) await getFileUploader().deleteCopy(imageId);
}

async function deliverMessage(
  { memberName, attachment, ...message }: QueuedMessage,
  { queryClient, signal }: QueueContext,
): Promise<void> {
  const { imageId, memberId } = message;
  if (imageId) {
    const uri = await getFileUploader().getCopyUri(imageId);
    await uploadFile(uri, { kind: 'message_image', id: imageId, memberId }, { signal });
  }
  // After a sign-out, the socket can belong to another account.
  if (signal.aborted) return;
  const attachmentId = attachment && {
    [attachment.kind === 'recipe' ? 'recipeId' : 'contentId']: attachment.id,
  };
  cacheMessage(queryClient, await sendSocketRequest('message:send', { ...message, ...attachmentId }));
  await deletePhotoCopy(message);
}

/** A message's photo has a local copy under its `imageId` until the message is acknowledged. */
export const messageQueue = createDurableQueue<QueuedMessage>({
  name: 'messages',
  deliver: deliverMessage,
  onDiscard: deletePhotoCopy,
});

export async function enqueueMessage(
  fields: Omit<QueuedMessage, 'id' | 'imageId'>,
  photoUri: string | null,
): Promise<void> {
  const message: QueuedMessage = { ...fields, id: randomUUID() };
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
