import { z } from 'zod';
import { createDateRangeSchema } from '../../schemas/common.js';
import { habitEntryInputSchema, habitEntrySchema, savedHabitEntrySchema } from '../../schemas/habits.js';
import { ACCESS } from '../../services/access.js';
import { listHabitEntries, saveManualHabitEntry } from '../../services/habits/habitEntries.js';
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
];
