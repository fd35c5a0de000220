import { z } from 'zod';
import {
  currentUserSchema,
  displayNameSchema,
  timezoneSchema,
  unitSystemSchema,
} from '../../schemas/accounts/accounts.js';
import { ACCESS } from '../../services/access.js';
import { getCurrentUser, updateCurrentUser } from '../../services/accounts/users.js';
import { defineRoute } from '../defineRoute.js';

export const currentUserRoutes = [
  defineRoute({
    operationId: 'getCurrentUser',
    summary: "Get the caller's account, role and member status",
    method: 'get',
    path: '/me',
    access: ACCESS.signedIn,
    response: currentUserSchema,
    handle: ({ context, actor }) => getCurrentUser(context, actor.id),
  }),
  defineRoute({
    operationId: 'updateCurrentUser',
    summary:
      'Change the name, time zone, units or weight visibility, or record that the email prompt was shown',
    method: 'patch',
    path: '/me',
    access: ACCESS.signedIn,
    body: z
      .object({
        displayName: displayNameSchema,
        timezone: timezoneSchema,
        units: unitSystemSchema,
        isWeightHidden: z.boolean().meta({ description: 'Ignored for staff.' }),
        isEmailPromptDue: z.literal(false),
      })
      .partial(),
    response: currentUserSchema,
    handle: ({ context, actor, body }) => updateCurrentUser(context, actor, body),
  }),
];
