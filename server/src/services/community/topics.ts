import { asc, eq, not, sql } from 'drizzle-orm';
import type { z } from 'zod';
import type { Context } from '../../context.js';
import { forumTopics } from '../../db/schema/community.js';
import { Problem } from '../../problems/index.js';
import type { forumTopicInputSchema } from '../../schemas/community.js';

export function listTopics({ db }: Context, { includeArchived }: { includeArchived: boolean }) {
  return db
    .select()
    .from(forumTopics)
    .where(includeArchived ? undefined : not(forumTopics.isArchived))
    .orderBy(asc(forumTopics.position), asc(forumTopics.name));
}

export async function getTopic({ db }: Context, topicId: string) {
  const [topic] = await db.select().from(forumTopics).where(eq(forumTopics.id, topicId));
  if (!topic) throw new Problem('not_found', `topic ${topicId} does not exist`);
  return topic;
}

/** Creates the topic at the end of the list, or updates it. */
export async function saveTopic(
  context: Context,
  topicId: string,
  input: z.output<typeof forumTopicInputSchema>,
): Promise<void> {
  const topics = await listTopics(context, { includeArchived: true });
  if (topics.some(({ id, name }) => id !== topicId && name.toLowerCase() === input.name.toLowerCase())) {
    throw new Problem('topic_name_taken', `another topic is named ${input.name}`);
  }
  await context.db
    .insert(forumTopics)
    .values({ ...input, id: topicId, position: (topics.at(-1)?.position ?? 0) + 1 })
    .onConflictDoUpdate({ target: forumTopics.id, set: input });
}

/** Topics that `topicIds` omits follow the listed ones. */
export async function orderTopics({ db }: Context, topicIds: string[]): Promise<void> {
  const index = sql`array_position(${sql.param(topicIds)}::uuid[], ${forumTopics.id})`;
  await db.update(forumTopics).set({ position: sql`coalesce(${index}, ${topicIds.length + 1})` });
}
