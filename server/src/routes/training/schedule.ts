import { z } from 'zod';
import { MAX_SCHEDULE_RANGE_DAYS } from '../../domain/training/schedule.js';
import { createDateRangeSchema, idSchema, localDateSchema } from '../../schemas/common.js';
import {
  pauseReasonSchema,
  programDaysInputSchema,
  scheduleDaySchema,
} from '../../schemas/training/training.js';
import { ACCESS } from '../../services/access.js';
import { saveProgramDays } from '../../services/training/programEditing.js';
import {
  getVersionedSchedule,
  listMoveTargets,
  moveScheduledItem,
  pauseDays,
  resumeDays,
} from '../../services/training/schedule.js';
import { defineRoute } from '../defineRoute.js';

const dateRangeSchema = createDateRangeSchema(MAX_SCHEDULE_RANGE_DAYS);
const moveSourceSchema = z.object({ contentId: idSchema, fromDate: localDateSchema });

export const scheduleRoutes = [
  defineRoute({
    operationId: 'getSchedule',
    summary: "List each day's program items, with completions, moves and pauses",
    method: 'get',
    path: '/members/{memberId}/schedule',
    access: ACCESS.subscriberOrStaff,
    query: dateRangeSchema,
    response: z.array(scheduleDaySchema),
    handle: ({ context, member, query }) => getVersionedSchedule(context, member, query),
  }),
  defineRoute({
    operationId: 'saveProgramDays',
    summary: "Replace the items of days from the member's today on, and notify the member once",
    method: 'patch',
    path: '/members/{memberId}/schedule',
    access: ACCESS.planEditor,
    body: programDaysInputSchema,
    handle: ({ context, actor, member, body }) => saveProgramDays(context, actor.id, member.id, body.days),
  }),
  defineRoute({
    operationId: 'listMoveTargets',
    summary: 'List the 7 nearest days that can receive an item',
    method: 'get',
    path: '/members/{memberId}/schedule/move-targets',
    access: ACCESS.subscriber,
    query: moveSourceSchema,
    response: z.array(scheduleDaySchema),
    handle: ({ context, member, query }) => listMoveTargets(context, member, query),
  }),
  defineRoute({
    operationId: 'moveScheduledItem',
    summary: 'Move an unfinished item to today or a later day',
    method: 'post',
    path: '/members/{memberId}/schedule/moves',
    access: ACCESS.subscriber,
    body: moveSourceSchema.extend({ toDate: localDateSchema }),
    handle: ({ context, member, body }) => moveScheduledItem(context, member.id, body),
  }),
  defineRoute({
    operationId: 'pauseDays',
    summary: 'Exclude days from the streak and from adherence, and notify the coach',
    method: 'post',
    path: '/members/{memberId}/schedule/pauses',
    access: ACCESS.subscriber,
    body: z.object({ range: dateRangeSchema, reason: pauseReasonSchema }),
    handle: ({ context, member, body }) => pauseDays(context, member, body.range, body.reason),
  }),
  defineRoute({
    operationId: 'resumeDays',
    summary: 'Remove the pause from days',
    method: 'delete',
    path: '/members/{memberId}/schedule/pauses',
    access: ACCESS.subscriber,
    query: dateRangeSchema,
    handle: ({ context, member, query }) => resumeDays(context, member, query),
  }),
];
