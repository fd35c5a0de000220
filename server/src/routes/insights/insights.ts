import { pipeline } from 'node:stream/promises';
import type { Response } from 'express';
import { z } from 'zod';
import { toPage } from '../../db/pagination.js';
import { rankContent } from '../../domain/insights/contentRanking.js';
import { createPageSchema, pageQuerySchema } from '../../schemas/common.js';
import {
  contentRankingSchema,
  insightMemberSchema,
  insightReportSchema,
  insightsSchema,
  memberGroupQuerySchema,
} from '../../schemas/insights/insights.js';
import { ACCESS } from '../../services/access.js';
import { formatReportCsv, generateGroupCsv } from '../../services/insights/exports.js';
import { listGroupMembers } from '../../services/insights/memberGroups.js';
import { getContentCompletion, getInsights } from '../../services/insights/storedReports.js';
import { defineRoute } from '../defineRoute.js';

const CSV_RESPONSE = {
  responses: {
    200: { description: 'UTF-8 with a byte order mark', content: { 'text/csv': { schema: z.string() } } },
  },
};

/** The compressor would otherwise hold back the first byte until the last batch. */
async function* flushEachBatch(batches: AsyncIterable<string>, response: Response) {
  for await (const batch of batches) {
    yield batch;
    response.flush();
  }
}

export const insightRoutes = [
  defineRoute({
    operationId: 'getInsights',
    summary: "Get the organization's figures, with months in the caller's time zone",
    method: 'get',
    path: '/insights',
    access: ACCESS.lead,
    response: insightsSchema,
    handle: ({ context, actor }) => getInsights(context, actor.timezone),
  }),
  defineRoute({
    operationId: 'getContentRanking',
    summary: 'Get the most and least finished content',
    method: 'get',
    path: '/insights/content',
    access: ACCESS.lead,
    response: contentRankingSchema,
    async handle({ context }) {
      const { items, calculatedAt } = await getContentCompletion(context);
      return { ...rankContent(items), calculatedAt };
    },
  }),
  defineRoute({
    operationId: 'exportInsightReport',
    summary: 'Download one report as CSV',
    method: 'get',
    path: '/insights/export',
    access: ACCESS.lead,
    query: z.object({ report: insightReportSchema }),
    openApi: CSV_RESPONSE,
    async handle({ context, actor, query: { report }, response }) {
      const csv = await formatReportCsv(context, actor, report);
      response.attachment(`sorrel-${report}.csv`).send(csv);
    },
  }),
  defineRoute({
    operationId: 'listInsightMembers',
    summary: 'List the members behind a figure, newest account first',
    method: 'get',
    path: '/insights/members',
    access: ACCESS.lead,
    query: memberGroupQuerySchema.extend(pageQuerySchema.shape),
    response: createPageSchema(insightMemberSchema),
    async handle({ context, actor, query }) {
      const rows = await listGroupMembers(context, actor, { ...query, limit: query.limit + 1 });
      return toPage(rows, query.limit, ({ createdAt }) => createdAt);
    },
  }),
  defineRoute({
    operationId: 'exportInsightMembers',
    summary: 'Download the members behind a figure as CSV',
    method: 'get',
    path: '/insights/members/export',
    access: ACCESS.lead,
    query: memberGroupQuerySchema,
    openApi: CSV_RESPONSE,
    handle: ({ context, actor, query, response }) =>
      pipeline(
        flushEachBatch(generateGroupCsv(context, actor, query), response),
        response.attachment('sorrel-members.csv'),
      ),
  }),
];
