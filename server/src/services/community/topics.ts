import { asc, eq, not, sql } from 'drizzle-orm';
import type { z } from 'zod';
import { type Context, runInTransaction, type TransactionContext } from '../../context.js';
import { forumTopics } from '../../db/schema/community.js';
import { isSameTopicName } from '../../domain/community/community.js';
import { Problem } from '../../problems/index.js';
import type { forumTopicInputSchema } from '../../schemas/community/community.js';
import { announceChange } from '../dataChanges.js';
import { assertNoEditConflict, calculateVersion } from '../versions.js';

type TopicInput = z.output<typeof forumTopicInputSchema>;

function getEditableFields({ name, description, isStaffOnly, isArchived }: TopicInput) {
  return { name, description, isStaffOnly, isArchived };
}

export async function listTopics({ db }: Context, { includeArchived }: { includeArchived: boolean }) {
  const topics = await db
    .select()
    .from(forumTopics)
    .where(includeArchived ? undefined : not(forumTopics.isArchived))
    .orderBy(asc(forumTopics.position), asc(forumTopics.name));
  return topics.map((topic) => ({ ...topic, version: calculateVersion(getEditableFields(topic)) }));
}

export async function getTopic({ db }: Context, topicId: string) {
  const [topic] = await db.select().from(forumTopics).where(eq(forumTopics.id, topicId));
  if (!topic) throw new Problem('not_found', `topic ${topicId} does not exist`);
  return topic;
}

/** Serializes topic writes, whose names and positions depend on all rows. Reads and posts are not blocked. */
async function lockTopics(transaction: TransactionContext): Promise<void> {
  await transaction.db.execute(sql`lock table ${forumTopics} in share row exclusive mode`);
}

/** Creates the topic at the end of the list, or updates it. */
export function saveTopic(context: Context, topicId: string, input: TopicInput): Promise<void> {
  return runInTransaction(context, async (transaction) => {
    await lockTopics(transaction);
    const topics = await listTopics(transaction, { includeArchived: true });
    const topic = topics.find(({ id }) => id === topicId);
    const submitted = getEditableFields(input);
    assertNoEditConflict({ version: input.version, stored: topic && getEditableFields(topic), submitted });

    const isNameTaken = topics.some(({ id, name }) => id !== topicId && isSameTopicName(name, input.name));
    if (isNameTaken && input.name !== topic?.name) {
      throw new Problem('topic_name_taken', `another topic is named ${input.name}`);
    }
    await transaction.db
      .insert(forumTopics)
      .values({ ...submitted, id: topicId, position: (topics.at(-1)?.position ?? 0) + 1 })
      .onConflictDoUpdate({ target: forumTopics.id, set: submitted });
    announceChange(transaction, 'forumSettings', 'everyone');
  });
}

export function getTopicOrder(topics: { id: string }[]): string[] {
  return topics.map(({ id }) => id);
}

/** Topics that `topicIds` omits follow the listed ones. */
export function orderTopics(
  context: Context,
  topicIds: string[],
  version: string | undefined,
): Promise<void> {
  const index = sql`array_position(${sql.param(topicIds)}::uuid[], ${forumTopics.id})`;
  return runInTransaction(context, async (transaction) => {
    await lockTopics(transaction);
    const stored = getTopicOrder(await listTopics(transaction, { includeArchived: true }));
    assertNoEditConflict({ version, stored, submitted: topicIds });
    await transaction.db
      .update(forumTopics)
      .set({ position: sql`coalesce(${index}, ${topicIds.length + 1})` });
    announceChange(transaction, 'forumSettings', 'everyone');
  });
}
