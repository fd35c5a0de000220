import { z } from 'zod';

const dataTopicSchema = z
  .enum([
    'announcements',
    'forum',
    'forumSettings',
    'moderation',
    'submissions',
    'messages',
    'logs',
    'cycle',
    'habits',
    'exercises',
    'groupSessions',
    'notifications',
    'recipes',
    'meals',
    'insights',
  ])
  .meta({ id: 'DataTopic' });

export type DataTopic = z.infer<typeof dataTopicSchema>;

/** Carries no content: the app refetches, and each request applies its own access rule. */
export const dataChangedEvent = {
  name: 'data:changed',
  payload: z
    .object({
      topic: dataTopicSchema,
      memberId: z.uuid().optional().meta({ description: "Set when the change is in one member's data" }),
    })
    .meta({ id: 'DataChangedEvent' }),
};
