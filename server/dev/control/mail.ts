import { addHours } from 'date-fns/addHours';
import { Router } from 'express';
import { z } from 'zod';
import { MAILING_LISTS } from '../../src/domain/notifications/notificationRules.js';
import { parseInput } from '../../src/problems/parseInput.js';
import { sendNotificationEmailJob } from '../../src/services/notifications/notificationEmails.js';
import type { DevContext } from '../fakeAdapters.js';

const arrivalsQuerySchema = z.object({ offset: z.coerce.number().int().min(0).optional() });
const sendBodySchema = z.object({ userId: z.uuid() });
/** Past the delay of every category, and long enough to include a daytime hour in every time zone. */
const SIMULATED_HOUR_OFFSETS = [2, 14];

export function createMailControls(context: DevContext): Router {
  const { mailer } = context;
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

  /** Sends the notification emails that `userId` would receive within the next hours. */
  router.post('/emails/send-due', async (request, response) => {
    const { userId } = parseInput(sendBodySchema, request.body, 'body');
    for (const hourOffset of SIMULATED_HOUR_OFFSETS) {
      const clock = { now: () => addHours(context.clock.now(), hourOffset) };
      for (const list of MAILING_LISTS)
        await sendNotificationEmailJob.run({ ...context, clock }, { userId, list });
    }
    response.status(204).end();
  });

  return router;
}
