import { z } from 'zod';
import { createDateRangeSchema, idSchema, localDateSchema } from '../../schemas/common.js';
import {
  countAdditionInputSchema,
  habitEntryInputSchema,
  habitEntrySchema,
  savedHabitEntrySchema,
  waterAdditionInputSchema,
  weighInRemovalSchema,
  weightEntriesSchema,
} from '../../schemas/habits/habits.js';
import { ACCESS } from '../../services/access.js';
import {
  listHabitEntries,
  saveCountAddition,
  saveManualHabitEntry,
} from '../../services/habits/habitEntries.js';
import { saveAddition } from '../../services/habits/tallies.js';
import { getWeightEntries, removeSyncedWeighIn } from '../../services/habits/weightEntries.js';
import { defineRoute } from '../defineRoute.js';

export const habitEntryRoutes = [
  defineRoute({
    operationId: 'listHabitEntries',
    summary: 'List manual and synced habit entries in a date range',
    method: 'get',
    path: '/members/{memberId}/habit-entries',
    access: ACCESS.history,
    query: createDateRangeSchema(92),
    response: z.array(habitEntrySchema),
    handle: ({ context, member, query }) => listHabitEntries(context, member.id, query),
  }),
  defineRoute({
    operationId: 'saveHabitEntry',
    summary: "Set or clear a day's manual value; the newer updatedAt wins",
    method: 'put',
    path: '/members/{memberId}/habit-entries',
    access: ACCESS.queuedLog,
    body: habitEntryInputSchema,
    response: savedHabitEntrySchema,
    handle: ({ context, member, body }) => saveManualHabitEntry(context, member, body),
  }),
  defineRoute({
    operationId: 'saveWaterAddition',
    summary: "Add to a day's water, or undo an addition; each id counts once, in any order",
    method: 'put',
    path: '/members/{memberId}/water-additions/{additionId}',
    access: ACCESS.queuedLog,
    params: z.object({ additionId: idSchema }),
    body: waterAdditionInputSchema,
    response: savedHabitEntrySchema,
    handle: ({ context, member, params, body: { volumeMl, ...log } }) =>
      saveAddition(context, member, {
        ...log,
        id: params.additionId,
        habitKey: 'water_ml',
        amount: volumeMl,
      }),
  }),
  defineRoute({
    operationId: 'saveCountAddition',
    summary: 'Add 1 to a counted habit, or undo an addition; each id counts once, in any order',
    method: 'put',
    path: '/members/{memberId}/count-additions/{additionId}',
    access: ACCESS.queuedLog,
    params: z.object({ additionId: idSchema }),
    body: countAdditionInputSchema,
    response: savedHabitEntrySchema,
    handle: ({ context, member, params, body }) =>
      saveCountAddition(context, member, { ...body, id: params.additionId }),
  }),
  defineRoute({
    operationId: 'getWeightEntries',
    summary:
      'Get a page of manual and synced weight entries, from the latest dates back, and the starting weight',
    method: 'get',
    path: '/members/{memberId}/weight-entries',
    access: ACCESS.history,
    query: z.object({ cursor: localDateSchema.optional() }),
    response: weightEntriesSchema,
    handle: ({ context, member, query }) => getWeightEntries(context, member, query.cursor),
  }),
  defineRoute({
    operationId: 'removeSyncedWeighIn',
    summary: 'Remove a synced weigh-in; later syncs skip the same date and value',
    method: 'post',
    path: '/members/{memberId}/weigh-in-removals',
    access: ACCESS.queuedLog,
    body: weighInRemovalSchema,
    handle: ({ context, member, body }) => removeSyncedWeighIn(context, member, body),
  }),
];
