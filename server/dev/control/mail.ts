import { Router } from 'express';
import { z } from 'zod';
import { parseInput } from '../../src/problems/parseInput.js';
import type { DevContext } from '../fakeAdapters.js';

const arrivalsQuerySchema = z.object({ offset: z.coerce.number().int().min(0).optional() });

export function createMailControls({ mailer }: DevContext): Router {
  const router = Router();

  router.get('/emails', (request, response) => {
    response.json(mailer.sentEmails.filter(({ to }) => to === request.query.to));
  });

  /** The emails from `offset` on, and the `nextOffset` to poll with. Without `offset` it returns none. */
  router.get('/emails/arrivals', (request, response) => {
    const nextOffset = mailer.sentEmails.length;
    const { offset = nextOffset } = parseInput(arrivalsQuerySchema, request.query, 'query');
    response.json({ emails: mailer.sentEmails.slice(offset), nextOffset });
  });

  return router;
}
