import { z } from 'zod';
import type { RateLimit } from '../adapters/rateLimiter.js';
import {
  authenticationSchema,
  currentPasswordSchema,
  displayNameSchema,
  emailSchema,
  newPasswordSchema,
  timezoneSchema,
  tokenPairSchema,
  unitSystemSchema,
} from '../schemas/accounts.js';
import { createTextSchema } from '../schemas/common.js';
import { signIn, signUp } from '../services/auth/credentials.js';
import { requestPasswordReset, resetPassword } from '../services/auth/passwordReset.js';
import { refreshSession, signOut } from '../services/auth/sessions.js';
import { defineRoute } from './defineRoute.js';

const SIGN_UP_LIMIT: RateLimit = { name: 'signUp', maxAttempts: 30, windowSeconds: 3600 };
const SIGN_IN_LIMIT: RateLimit = { name: 'signIn', maxAttempts: 300, windowSeconds: 900 };
const PASSWORD_RESET_LIMIT: RateLimit = { name: 'passwordReset', maxAttempts: 60, windowSeconds: 3600 };

const refreshTokenSchema = z.object({ refreshToken: createTextSchema(1, 200) });

export const authRoutes = [
  defineRoute({
    operationId: 'signUp',
    summary: 'Create a member account and sign in',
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
    }),
    response: authenticationSchema,
    handle: ({ context, body }) => signUp(context, body),
  }),
  defineRoute({
    operationId: 'signIn',
    summary: 'Sign in with email and password',
    method: 'post',
    path: '/auth/signin',
    access: 'public',
    rateLimit: SIGN_IN_LIMIT,
    body: z.object({ email: emailSchema, password: currentPasswordSchema }),
    response: authenticationSchema,
    handle: ({ context, body }) => signIn(context, body.email, body.password),
  }),
  defineRoute({
    operationId: 'refreshSession',
    summary: 'Exchange a refresh token for a new token pair',
    method: 'post',
    path: '/auth/refresh',
    access: 'public',
    body: refreshTokenSchema,
    response: tokenPairSchema,
    handle: ({ context, body }) => refreshSession(context, body.refreshToken),
  }),
  defineRoute({
    operationId: 'signOut',
    summary: 'Revoke the session of a refresh token',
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
    summary: 'Set a new password with a reset code, revoke all sessions and sign in',
    method: 'post',
    path: '/auth/password-reset/confirm',
    access: 'public',
    rateLimit: PASSWORD_RESET_LIMIT,
    body: z.object({
      email: emailSchema,
      code: z
        .string()
        .trim()
        .regex(/^\d{6}$/),
      password: newPasswordSchema,
    }),
    response: authenticationSchema,
    handle: ({ context, body }) => resetPassword(context, body),
  }),
];
