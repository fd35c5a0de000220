import { z } from 'zod';
import { createPageSchema, idSchema, pageQuerySchema, versionInputSchema } from '../../schemas/common.js';
import {
  groupSessionDetailSchema,
  groupSessionSchema,
  newWeeklySessionSchema,
  sessionScopeSchema,
  sessionUpdateResultSchema,
  weeklySessionUpdateSchema,
} from '../../schemas/groupSessions/groupSessions.js';
import { ACCESS } from '../../services/access.js';
import { getGroupSession, listGroupSessions } from '../../services/groupSessions/listing.js';
import { updateWeeklySession } from '../../services/groupSessions/sessionUpdates.js';
import {
  cancelWeeklySession,
  createWeeklySession,
  saveRecording,
} from '../../services/groupSessions/weeklySessions.js';
import { defineRoute } from '../defineRoute.js';

const sessionParamsSchema = z.object({ sessionId: idSchema });

export const groupSessionRoutes = [
  defineRoute({
    operationId: 'listGroupSessions',
    summary: 'List the upcoming or past group sessions that the caller may attend',
    method: 'get',
    path: '/group-sessions',
    access: ACCESS.subscriberOrStaff,
    query: pageQuerySchema.extend({
      period: z.enum(['upcoming', 'past']),
      kind: groupSessionSchema.shape.kind.optional(),
    }),
    response: createPageSchema(groupSessionDetailSchema).meta({ id: 'GroupSessionPage' }),
    handle: ({ context, actor, query }) => listGroupSessions(context, actor, query),
  }),
  defineRoute({
    operationId: 'getGroupSession',
    summary: 'Get a group session that the caller may attend',
    method: 'get',
    path: '/group-sessions/{sessionId}',
    access: ACCESS.subscriberOrStaff,
    params: sessionParamsSchema,
    response: groupSessionDetailSchema,
    handle: ({ context, actor, params }) => getGroupSession(context, actor, params.sessionId),
  }),
  defineRoute({
    operationId: 'createWeeklySession',
    summary: 'Schedule one group coaching session, or a weekly series',
    method: 'post',
    path: '/group-sessions',
    access: ACCESS.lead,
    body: newWeeklySessionSchema,
    response: groupSessionDetailSchema,
    async handle({ context, actor, body }) {
      await createWeeklySession(context, actor, body);
      return getGroupSession(context, actor, body.id);
    },
  }),
  defineRoute({
    operationId: 'updateWeeklySession',
    summary: 'Apply the changed fields to a group session, or also to the later ones of its series',
    method: 'put',
    path: '/group-sessions/{sessionId}',
    access: ACCESS.lead,
    params: sessionParamsSchema,
    body: weeklySessionUpdateSchema,
    response: sessionUpdateResultSchema,
    handle: ({ context, actor, params, body }) => updateWeeklySession(context, actor, params.sessionId, body),
  }),
  defineRoute({
    operationId: 'cancelWeeklySession',
    summary: 'Cancel a group session, or also the later ones of its series, and notify attendees',
    method: 'post',
    path: '/group-sessions/{sessionId}/cancellation',
    access: ACCESS.lead,
    params: sessionParamsSchema,
    body: z.object({ scope: sessionScopeSchema, version: versionInputSchema }),
    handle: ({ context, actor, params, body }) => cancelWeeklySession(context, actor, params.sessionId, body),
  }),
  defineRoute({
    operationId: 'saveSessionRecording',
    summary: "Set a weekly group session's recording to an uploaded video, or remove it with null",
    method: 'put',
    path: '/group-sessions/{sessionId}/recording',
    access: ACCESS.lead,
    params: sessionParamsSchema,
    body: z.object({ mediaId: idSchema.nullable(), version: versionInputSchema }),
    handle: ({ context, actor, params, body }) => saveRecording(context, actor, params.sessionId, body),
  }),
];
