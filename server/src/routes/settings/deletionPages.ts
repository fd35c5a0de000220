import type { Request } from 'express';
import { z } from 'zod';
import type { RateLimit } from '../../adapters/rateLimiter.js';
import type { Context } from '../../context.js';
import type { HtmlDocument } from '../../domain/notifications/html.js';
import { parseInput } from '../../problems/parseInput.js';
import { reportProblem } from '../../problems/problemDetails.js';
import {
  codeSchema,
  currentPasswordSchema,
  emailSchema,
  newPasswordSchema,
} from '../../schemas/accounts/accounts.js';
import { signOut } from '../../services/accounts/authSessions.js';
import { requestPasswordReset, resetPassword } from '../../services/accounts/passwordReset.js';
import { deleteAccountByCredentials } from '../../services/settings/accountDeletion.js';
import { defineRoute } from '../defineRoute.js';
import { pageOptions, sendPage } from '../pages.js';
import { toClient } from '../toClient.js';
import {
  createCodeRequestPage,
  createDeletionPage,
  createNewPasswordPage,
  DELETED_PAGE,
  type FormState,
  getProblemMessage,
} from './deletionPageContent.js';

/** The only paths that accept a URL-encoded body. */
export const FORM_PATHS = ['/account-deletion', '/reset-code', '/new-password'] as const;

const FORM_LIMIT: RateLimit = { name: 'deletionForm', maxAttempts: 60, windowSeconds: 3600 };

/** The fields that a refused form shows again. A browser omits an unchecked checkbox. */
const retainedFieldsSchema = z
  .object({ email: z.string().max(254), shouldErasePosts: z.coerce.boolean().default(false) })
  .catch({ email: '', shouldErasePosts: false });

interface FormRouteOptions {
  operationId: string;
  summary: string;
  path: (typeof FORM_PATHS)[number];
  createPage(state: FormState): HtmlDocument;
  /** Returns the next page. */
  submit(
    context: Context,
    request: Request,
    state: Required<Omit<FormState, 'error'>>,
  ): Promise<HtmlDocument>;
}

/** Answers a problem with the form and its message, instead of JSON. */
function defineFormRoute({ createPage, submit, ...options }: FormRouteOptions) {
  return defineRoute({
    ...pageOptions,
    ...options,
    method: 'post',
    async handle({ context, request, response }) {
      const state = retainedFieldsSchema.parse(request.body);
      try {
        await context.rateLimiter.consume(FORM_LIMIT, request.ip ?? '');
        sendPage(response, await submit(context, request, state));
      } catch (error) {
        const { code, status } = reportProblem(error, context.logger);
        sendPage(response, createPage({ ...state, error: getProblemMessage(code) }), status);
      }
    },
  });
}

const parseForm = <Shape extends z.ZodRawShape>(request: Request, shape: Shape) =>
  parseInput(z.object(shape), request.body, 'body');

/** Google Play requires a way to delete an account without the app, which includes a forgotten password. */
export const deletionPageRoutes = [
  defineRoute({
    ...pageOptions,
    operationId: 'getDeletionPage',
    summary: 'Show the form that deletes an account',
    method: 'get',
    path: '/account-deletion',
    handle: async ({ response }) => sendPage(response, createDeletionPage({})),
  }),
  defineFormRoute({
    operationId: 'submitDeletionForm',
    summary: "Delete the account with the form's email and password",
    path: '/account-deletion',
    createPage: createDeletionPage,
    async submit(context, request, { shouldErasePosts }) {
      const credentials = parseForm(request, { email: emailSchema, password: currentPasswordSchema });
      await deleteAccountByCredentials(context, { ...credentials, shouldErasePosts }, toClient(request));
      return DELETED_PAGE;
    },
  }),
  defineRoute({
    ...pageOptions,
    operationId: 'getResetCodePage',
    summary: 'Show the form that requests a password reset code',
    method: 'get',
    path: '/reset-code',
    handle: async ({ response }) => sendPage(response, createCodeRequestPage({})),
  }),
  defineFormRoute({
    operationId: 'submitResetCodeForm',
    summary: 'Email a reset code, and show the form for a new password',
    path: '/reset-code',
    createPage: createCodeRequestPage,
    async submit(context, request) {
      const { email } = parseForm(request, { email: emailSchema });
      await requestPasswordReset(context, email);
      return createNewPasswordPage({ email });
    },
  }),
  defineFormRoute({
    operationId: 'submitNewPasswordForm',
    summary: 'Set a new password with a reset code, and show the deletion form',
    path: '/new-password',
    createPage: createNewPasswordPage,
    async submit(context, request) {
      const reset = parseForm(request, { email: emailSchema, code: codeSchema, password: newPasswordSchema });
      const { tokens } = await resetPassword(context, reset, toClient(request));
      await signOut(context, tokens.refreshToken);
      return createDeletionPage({ email: reset.email });
    },
  }),
];
