import type { QueryClient, QueryKey } from '@tanstack/react-query';

import type { DataChangedEvent } from './generated';
import { isKeyOfOperations, parseQueryKey, type OperationId } from './queryKeys';

/** Events that arrive within this delay share one refetch. */
const BATCH_DELAY_MS = 300;

/** A `data:changed` event, or a `notification:new` event that many users receive at once. */
type ChangeEvent = DataChangedEvent | { topic: 'broadcast'; memberId?: undefined };
type Topic = ChangeEvent['topic'];

interface TopicRule {
  operationIds: OperationId[];
  /** For a topic that reaches many apps: the longest random extra delay, which spreads their requests. */
  maxJitterMs?: number;
  /** Unmounted queries of these operations are removed, so that withdrawn data does not show before a refetch. */
  removedOperationIds?: OperationId[];
}

const NOTIFICATION_OPERATIONS: OperationId[] = ['listNotifications', 'getUnreadNotificationCount'];
const ROSTER_OPERATIONS: OperationId[] = ['listRosterMembers', 'getMemberOverview'];

/** Operations whose responses hold, or derive from, the cycle log. */
export const CYCLE_DERIVED_OPERATIONS: OperationId[] = [
  'getWeightTrend',
  'getCheckIn',
  'getCheckInForm',
  'getWeeklyAdjustment',
  'getOwnExpenditure',
];

const TOPIC_RULES: Record<Topic, TopicRule> = {
  announcements: { operationIds: ['getTodaySummary', ...NOTIFICATION_OPERATIONS], maxJitterMs: 15_000 },
  broadcast: {
    operationIds: [...NOTIFICATION_OPERATIONS, 'getTodaySummary', 'listGroupSessions', 'getGroupSession'],
    maxJitterMs: 15_000,
  },
  cycle: {
    operationIds: ['getCycleLog', ...CYCLE_DERIVED_OPERATIONS],
    removedOperationIds: CYCLE_DERIVED_OPERATIONS,
  },
  forum: { operationIds: ['listForumPosts', 'getForumPost', 'listForumReplies'], maxJitterMs: 4_000 },
  forumSettings: { operationIds: ['getForum', 'listForumPosts'], maxJitterMs: 4_000 },
  groupSessions: { operationIds: ['listGroupSessions', 'getGroupSession'], maxJitterMs: 4_000 },
  insights: { operationIds: ['getInsights', 'getContentRanking', 'listInsightMembers'] },
  moderation: { operationIds: ['listModerationQueue', 'listForumPosts', 'getForumPost', 'listForumReplies'] },
  notifications: { operationIds: NOTIFICATION_OPERATIONS },
  recipes: { operationIds: ['listRecipes'], maxJitterMs: 4_000 },
  meals: {
    operationIds: [
      'getTodaySummary',
      'listDaySummaries',
      'listUpcomingRecipes',
      'getPlannedRecipe',
      'getGroceryList',
      'getMealPlanWeek',
    ],
    maxJitterMs: 4_000,
  },
  submissions: {
    operationIds: [
      'listSubmissions',
      'getSubmission',
      'listReviewQueue',
      ...ROSTER_OPERATIONS,
      ...NOTIFICATION_OPERATIONS,
    ],
  },
  messages: { operationIds: ['getThread', 'listMessages', 'listInboxThreads', ...ROSTER_OPERATIONS] },
  exercises: { operationIds: ['getMemberCatalog', ...ROSTER_OPERATIONS] },
  habits: { operationIds: ['getHabitSettings', 'getTodaySummary'] },
  logs: {
    operationIds: [
      'getTodaySummary',
      'listDaySummaries',
      'listHabitEntries',
      'getMemberOverview',
      'getProgressSummary',
      'getResults',
      'listMeasurements',
      'getWeightEntries',
      'getWeightTrend',
      'getSchedule',
      'listWorkoutDays',
      'listWorkoutHistory',
      'listExerciseSummaries',
      'listExerciseHistory',
    ],
  },
};

function isAffected(queryKey: QueryKey, { topic, memberId }: ChangeEvent): boolean {
  const { operationId, request } = parseQueryKey(queryKey);
  const keyMemberId = request.path?.memberId;
  const isOtherMember = memberId && keyMemberId && keyMemberId !== memberId;
  return TOPIC_RULES[topic].operationIds.includes(operationId) && !isOtherMember;
}

/** Turns change events into invalidations, with at most one pending per topic. */
export function createChangeScheduler(queryClient: QueryClient) {
  const batches = new Map<Topic, { events: ChangeEvent[]; timer: ReturnType<typeof setTimeout> }>();

  async function refetchBatch(topic: Topic, events: ChangeEvent[]): Promise<void> {
    batches.delete(topic);
    const filters = {
      predicate: ({ queryKey }: { queryKey: QueryKey }) =>
        events.some((event) => isAffected(queryKey, event)),
    };
    const { removedOperationIds = [] } = TOPIC_RULES[topic];
    queryClient.removeQueries({
      type: 'inactive',
      predicate: (query) =>
        filters.predicate(query) && isKeyOfOperations(query.queryKey, removedOperationIds),
    });
    // Invalidation alone lets a query's first request finish, whose response can predate the change.
    await queryClient.cancelQueries({ ...filters, type: 'active' });
    await queryClient.invalidateQueries(filters);
  }

  function scheduleRefetch(event: ChangeEvent): void {
    const { topic } = event;
    // A newer server can emit a topic that this release does not know.
    if (!(topic in TOPIC_RULES)) return;
    const pendingBatch = batches.get(topic);
    if (pendingBatch) return void pendingBatch.events.push(event);
    const events = [event];
    const delayMs = BATCH_DELAY_MS + Math.random() * (TOPIC_RULES[topic].maxJitterMs ?? 0);
    batches.set(topic, { events, timer: setTimeout(() => void refetchBatch(topic, events), delayMs) });
  }

  function cancelRefetches(): void {
    for (const { timer } of batches.values()) clearTimeout(timer);
    batches.clear();
  }

  return { scheduleRefetch, cancelRefetches };
}
