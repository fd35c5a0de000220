import { z } from 'zod';
import type { RateLimit } from '../../adapters/rateLimiter.js';
import {
  codeSchema,
  currentPasswordSchema,
  currentUserSchema,
  emailSchema,
} from '../../schemas/accounts/accounts.js';
import { ACCESS } from '../../services/access.js';
import {
  confirmEmail,
  confirmMemberEmail,
  requestConfirmationCode,
} from '../../services/accounts/emailConfirmation.js';
import { defineRoute } from '../defineRoute.js';

const CONFIRMATION_LIMIT: RateLimit = { name: 'emailConfirmation', maxAttempts: 300, windowSeconds: 3600 };

export const emailRoutes = [
  defineRoute({
    operationId: 'requestConfirmationCode',
    summary: "Email a code that confirms the account's address, or a new one",
    method: 'post',
    path: '/me/email/code',
    access: ACCESS.signedIn,
    body: z.object({
      email: emailSchema,
      password: currentPasswordSchema.optional().meta({
        description: 'Required for a new address, once an address is confirmed or the intake is submitted.',
      }),
      isResend: z.boolean().default(false).meta({ description: 'Sends a code that is still valid again.' }),
    }),
    response: currentUserSchema,
    handle: ({ context, actor, body }) => requestConfirmationCode(context, actor, body),
  }),
  defineRoute({
    operationId: 'confirmEmail',
    summary: "Make an address the account's confirmed one, with the code that was sent to it",
    method: 'put',
    path: '/me/email',
    access: ACCESS.signedIn,
    rateLimit: CONFIRMATION_LIMIT,
    body: z.object({ email: emailSchema, code: codeSchema }),
    response: currentUserSchema,
    handle: ({ context, actor, body }) => confirmEmail(context, actor, body.email, body.code),
  }),
  defineRoute({
    operationId: 'confirmMemberEmail',
    summary: "Confirm a member's address without a code",
    method: 'post',
    path: '/members/{memberId}/email-confirmation',
    access: ACCESS.admin,
    body: z.object({ email: emailSchema }),
    handle: ({ context, actor, member, body }) => confirmMemberEmail(context, actor, member.id, body.email),
  }),
];
