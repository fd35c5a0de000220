import { randomUUID } from 'node:crypto';
import type { z } from 'zod';
import type { forumTopicInputSchema } from '../../src/schemas/community/community.js';
import { saveTopic } from '../../src/services/community/topics.js';
import type { DevContext } from '../fakeAdapters.js';

export async function insertTopic(
  context: DevContext,
  options: Partial<z.output<typeof forumTopicInputSchema>> = {},
): Promise<string> {
  const topicId = randomUUID();
  await saveTopic(context, topicId, {
    name: topicId.slice(0, 8),
    description: '',
    isStaffOnly: false,
    isArchived: false,
    ...options,
  });
  return topicId;
}
