import { sql } from 'drizzle-orm';
import { defineRoute } from './defineRoute.js';

export const healthRoutes = [
  defineRoute({
    operationId: 'checkHealth',
    summary: 'Return 204 when the database is reachable, else 503',
    method: 'get',
    path: '/health',
    access: 'public',
    handle: ({ context }) => context.db.execute(sql`select 1`),
  }),
];
