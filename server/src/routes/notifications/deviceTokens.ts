import { z } from 'zod';
import { createTextSchema } from '../../schemas/common.js';
import { ACCESS } from '../../services/access.js';
import { getActorAuthSession } from '../../services/accounts/authSessions.js';
import { saveDeviceToken } from '../../services/notifications/deviceTokens.js';
import { defineRoute } from '../defineRoute.js';

export const deviceTokenRoutes = [
  defineRoute({
    operationId: 'saveDeviceToken',
    summary: "Register the device's push token for the current auth session",
    method: 'put',
    path: '/me/device-token',
    access: ACCESS.signedIn,
    body: z
      .object({ token: createTextSchema(1, 512), platform: z.enum(['ios', 'android']) })
      .meta({ id: 'DeviceToken' }),
    async handle({ context, actor, body }) {
      const { sessionId } = await getActorAuthSession(context, actor);
      await saveDeviceToken(context, sessionId, body);
    },
  }),
];
