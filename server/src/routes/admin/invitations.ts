import { z } from 'zod';
import type { RateLimit } from '../../adapters/rateLimiter.js';
import {
  authenticationSchema,
  codeSchema,
  deviceKeySchema,
  displayNameSchema,
  emailSchema,
  newPasswordSchema,
  timezoneSchema,
  unitSystemSchema,
} from '../../schemas/accounts/accounts.js';
import { staffRoleSchema } from '../../schemas/admin/admin.js';
import { idSchema } from '../../schemas/common.js';
import { ACCESS } from '../../services/access.js';
import { inviteStaff, redeemInvitation, revokeInvitation } from '../../services/admin/invitations.js';
import { defineRoute } from '../defineRoute.js';
import { toClient } from '../toClient.js';

const REDEMPTION_LIMIT: RateLimit = { name: 'invitationRedemption', maxAttempts: 60, windowSeconds: 3600 };

export const invitationRoutes = [
  defineRoute({
    operationId: 'inviteStaff',
    summary: 'Email a single-use code that grants a staff role',
    method: 'post',
    path: '/team/invitations',
    access: ACCESS.admin,
    body: z.object({ id: idSchema, email: emailSchema, role: staffRoleSchema }),
    handle: ({ context, actor, body }) => inviteStaff(context, actor, body),
  }),
  defineRoute({
    operationId: 'revokeInvitation',
    summary: 'Void an invitation and its code',
    method: 'delete',
    path: '/team/invitations/{invitationId}',
    access: ACCESS.admin,
    params: z.object({ invitationId: idSchema }),
    handle: ({ context, params }) => revokeInvitation(context, params.invitationId),
  }),
  defineRoute({
    operationId: 'redeemInvitation',
    summary: 'Exchange an invitation code for a staff account, and sign in',
    method: 'post',
    path: '/auth/invitation',
    access: 'public',
    rateLimit: REDEMPTION_LIMIT,
    body: z.object({
      email: emailSchema,
      code: codeSchema,
      password: newPasswordSchema,
      displayName: displayNameSchema,
      timezone: timezoneSchema,
      units: unitSystemSchema,
      canHideHistory: z
        .boolean()
        .default(false)
        .meta({ description: 'Accepts the warning invitee_has_history.' }),
      deviceKey: deviceKeySchema,
    }),
    response: authenticationSchema,
    handle: ({ context, request, body: { deviceKey, ...body } }) =>
      redeemInvitation(context, body, toClient(request, deviceKey)),
  }),
];
