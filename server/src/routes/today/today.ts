import { z } from 'zod';
import { createDateRangeSchema, localDateSchema } from '../../schemas/common.js';
import { daySummarySchema, todaySummarySchema } from '../../schemas/today/today.js';
import { ACCESS } from '../../services/access.js';
import { listDaySummaries } from '../../services/today/daySummaries.js';
import { getTodaySummary } from '../../services/today/today.js';
import { defineRoute } from '../defineRoute.js';

export const todayRoutes = [
  defineRoute({
    operationId: 'getTodaySummary',
    summary: "Get the Today screen's data for the device's local date",
    method: 'get',
    path: '/members/{memberId}/today',
    access: ACCESS.subscriber,
    query: z.object({ date: localDateSchema }),
    response: todaySummarySchema,
    handle: ({ context, member, query }) => getTodaySummary(context, member, query.date),
  }),
  defineRoute({
    operationId: 'listDaySummaries',
    summary: 'List the plan and logs of each day in a range',
    method: 'get',
    path: '/members/{memberId}/days',
    access: ACCESS.history,
    query: createDateRangeSchema(31),
    response: z.array(daySummarySchema),
    handle: ({ context, member, query }) => listDaySummaries(context, member, query),
  }),
];
