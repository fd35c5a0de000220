import { z } from 'zod';
import type { RateLimit } from '../adapters/rateLimiter.js';
import { MAX_ERROR_FRAME_COUNT } from '../schemas/common.js';
import { defineRoute } from './defineRoute.js';

const ERROR_REPORT_LIMIT: RateLimit = { name: 'errorReport', maxAttempts: 60, windowSeconds: 3600 };

/** Admits no free text, so that a report cannot carry a message or an email address into the log. */
const identifierSchema = z.string().regex(/^[\w.$<>:-]{1,120}$/);

const errorReportSchema = z
  .object({
    source: identifierSchema,
    name: identifierSchema.optional(),
    code: identifierSchema.optional(),
    frames: z.array(identifierSchema).max(MAX_ERROR_FRAME_COUNT),
    platform: identifierSchema,
    appVersion: identifierSchema.optional(),
  })
  .meta({ id: 'ErrorReport' });

export const errorReportRoutes = [
  defineRoute({
    operationId: 'createErrorReport',
    summary: 'Write an error that the app caught to the server log',
    method: 'post',
    path: '/error-reports',
    access: 'public',
    rateLimit: ERROR_REPORT_LIMIT,
    body: errorReportSchema,
    handle: async ({ context, body }) => context.logger.warn({ report: body }, 'app error'),
  }),
];
