import { z } from 'zod';
import { measurementInputSchema, measurementSchema } from '../../schemas/habits/measurements.js';
import { ACCESS } from '../../services/access.js';
import { listMeasurements, saveMeasurement } from '../../services/habits/measurements.js';
import { defineRoute } from '../defineRoute.js';

export const measurementRoutes = [
  defineRoute({
    operationId: 'listMeasurements',
    summary: 'List the first and the recent body measurements of each site, oldest first',
    method: 'get',
    path: '/members/{memberId}/measurements',
    access: ACCESS.history,
    response: z.array(measurementSchema),
    handle: ({ context, member }) => listMeasurements(context, member),
  }),
  defineRoute({
    operationId: 'saveMeasurement',
    summary: "Set or clear a day's measurement of one site; the newer updatedAt wins",
    method: 'put',
    path: '/members/{memberId}/measurements',
    access: ACCESS.queuedLog,
    body: measurementInputSchema,
    response: measurementSchema,
    handle: ({ context, member, body }) => saveMeasurement(context, member, body),
  }),
];
