import { createDocument, type ZodOpenApiOperationObject, type ZodOpenApiPathsObject } from 'zod-openapi';
import { problemDetailsSchema } from './problems/problemDetails.js';
import { clientEvents, serverEvents } from './realtime/events.js';
import type { Route } from './routes/defineRoute.js';
import { routes } from './routes/index.js';
import { limitsSchema } from './schemas/limits.js';

function describeOperation(route: Route): ZodOpenApiOperationObject {
  const successResponse = route.response
    ? { 200: { description: 'Success', content: { 'application/json': { schema: route.response } } } }
    : { 204: { description: 'Success' } };
  return {
    operationId: route.operationId,
    summary: route.summary,
    security: route.access === 'public' ? [] : [{ bearer: [] }],
    'x-access': route.access,
    requestParams: {
      ...(route.params && { path: route.params }),
      ...(route.query && { query: route.query }),
    },
    ...(route.body && {
      requestBody: { required: true, content: { 'application/json': { schema: route.body } } },
    }),
    ...route.openApi,
    responses: {
      ...(route.openApi?.responses ?? successResponse),
      default: { $ref: '#/components/responses/Problem' },
    },
  };
}

export function createOpenApiDocument() {
  const paths: ZodOpenApiPathsObject = {};
  for (const route of routes)
    paths[route.path] = { ...paths[route.path], [route.method]: describeOperation(route) };

  const socketSchemas = [
    ...serverEvents.map(({ payload }) => payload),
    ...clientEvents.flatMap(({ payload, result }) => [payload, result]),
  ];

  return createDocument({
    openapi: '3.1.0',
    info: { title: 'Sorrel API', version: '1' },
    paths,
    components: {
      securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } },
      schemas: Object.fromEntries(
        [limitsSchema, ...socketSchemas].map((schema) => [schema.meta()?.id, schema]),
      ),
      responses: {
        Problem: {
          description: 'Refusal or failure',
          content: { 'application/problem+json': { schema: problemDetailsSchema } },
        },
      },
    },
  });
}
