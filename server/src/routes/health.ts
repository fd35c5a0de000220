import { sql } from 'drizzle-orm';
import { defineRoute } from './defineRoute.js';

export const healthRoutes = [
  defineRoute({
    operationId: 'checkHealth',
    summary: 'Answer 204 when the server can reach its database, else 503',
    method: 'get',
    path: '/health',
    access: 'public',
    handle: ({ context }) => context.db.execute(sql`select 1`),
  }),
];
