import { z } from 'zod';
import type { RateLimit } from '../../adapters/rateLimiter.js';
import {
  authenticationSchema,
  codeSchema,
  currentPasswordSchema,
  deviceKeySchema,
  displayNameSchema,
  emailSchema,
  newPasswordSchema,
  timezoneSchema,
  tokenPairSchema,
  unitSystemSchema,
} from '../../schemas/accounts/accounts.js';
import { createTextSchema } from '../../schemas/common.js';
import { refreshAuthSession, signOut } from '../../services/accounts/authSessions.js';
import { signIn } from '../../services/accounts/credentials.js';
import { requestPasswordReset, resetPassword } from '../../services/accounts/passwordReset.js';
import { signUp } from '../../services/accounts/signUp.js';
import { defineRoute } from '../defineRoute.js';
import { toClient } from '../toClient.js';

const SIGN_UP_LIMIT: RateLimit = { name: 'signUp', maxAttempts: 30, windowSeconds: 3600 };
const SIGN_IN_LIMIT: RateLimit = { name: 'signIn', maxAttempts: 300, windowSeconds: 900 };
const PASSWORD_RESET_LIMIT: RateLimit = { name: 'passwordReset', maxAttempts: 60, windowSeconds: 3600 };

const refreshTokenSchema = z.object({ refreshToken: createTextSchema(1, 200) });

export const authRoutes = [
  defineRoute({
    operationId: 'signUp',
    summary: 'Create a member account, email a confirmation code and sign in',
    method: 'post',
    path: '/auth/signup',
    access: 'public',
    rateLimit: SIGN_UP_LIMIT,
    body: z.object({
      email: emailSchema,
      password: newPasswordSchema,
      displayName: displayNameSchema,
      timezone: timezoneSchema,
      units: unitSystemSchema,
      resetCode: codeSchema.optional().meta({
        description: 'Claims an address that an unconfirmed account holds. See requestPasswordReset.',
      }),
      deviceKey: deviceKeySchema,
    }),
    response: authenticationSchema,
    handle: ({ context, request, body: { deviceKey, ...body } }) =>
      signUp(context, body, toClient(request, deviceKey)),
  }),
  defineRoute({
    operationId: 'signIn',
    summary: 'Sign in with email and password',
    method: 'post',
    path: '/auth/signin',
    access: 'public',
    rateLimit: SIGN_IN_LIMIT,
    body: z.object({ email: emailSchema, password: currentPasswordSchema, deviceKey: deviceKeySchema }),
    response: authenticationSchema,
    handle: ({ context, request, body }) =>
      signIn(context, body.email, body.password, toClient(request, body.deviceKey)),
  }),
  defineRoute({
    operationId: 'refreshSession',
    summary: 'Exchange a refresh token for a new token pair',
    method: 'post',
    path: '/auth/refresh',
    access: 'public',
    body: refreshTokenSchema.extend({ deviceKey: deviceKeySchema }),
    response: tokenPairSchema,
    handle: ({ context, body }) => refreshAuthSession(context, body.refreshToken, body.deviceKey),
  }),
  defineRoute({
    operationId: 'signOut',
    summary: 'Revoke the auth session of a refresh token',
    method: 'post',
    path: '/auth/signout',
    access: 'public',
    body: refreshTokenSchema,
    handle: ({ context, body }) => signOut(context, body.refreshToken),
  }),
  defineRoute({
    operationId: 'requestPasswordReset',
    summary: 'Email a six-digit reset code, if the address has an account',
    method: 'post',
    path: '/auth/password-reset/request',
    access: 'public',
    rateLimit: PASSWORD_RESET_LIMIT,
    body: z.object({ email: emailSchema }),
    handle: ({ context, body }) => requestPasswordReset(context, body.email),
  }),
  defineRoute({
    operationId: 'resetPassword',
    summary: 'Set a new password with a reset code, revoke all auth sessions and sign in',
    method: 'post',
    path: '/auth/password-reset/confirm',
    access: 'public',
    rateLimit: PASSWORD_RESET_LIMIT,
    body: z.object({
      email: emailSchema,
      code: codeSchema,
      password: newPasswordSchema,
      deviceKey: deviceKeySchema,
    }),
    response: authenticationSchema,
    handle: ({ context, request, body }) => resetPassword(context, body, toClient(request, body.deviceKey)),
  }),
];
