import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import type { z } from 'zod';
import { announcementRecipients, forumPosts } from '../../src/db/schema/community.js';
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

/** Shows the post on the Today of `members` only, without the job that notifies every member. */
export async function insertAnnouncement({ db }: DevContext, postId: string, members: { id: string }[]) {
  await db.update(forumPosts).set({ isAnnouncement: true }).where(eq(forumPosts.id, postId));
  await db.insert(announcementRecipients).values(members.map(({ id }) => ({ memberId: id, postId })));
}
