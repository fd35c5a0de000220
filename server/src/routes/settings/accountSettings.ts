import { pipeline } from 'node:stream/promises';
import { z } from 'zod';
import {
  currentPasswordSchema,
  deviceKeySchema,
  newPasswordSchema,
} from '../../schemas/accounts/accounts.js';
import { ACCESS } from '../../services/access.js';
import { changePassword } from '../../services/accounts/passwordChange.js';
import { deleteAccount } from '../../services/settings/accountDeletion.js';
import { createExportArchive, getExportAvailability } from '../../services/settings/accountExport.js';
import { defineRoute } from '../defineRoute.js';

export const accountSettingsRoutes = [
  defineRoute({
    operationId: 'changePassword',
    summary: "Change the caller's password and revoke the other auth sessions",
    method: 'put',
    path: '/me/password',
    access: ACCESS.signedIn,
    body: z.object({
      currentPassword: currentPasswordSchema,
      newPassword: newPasswordSchema,
      deviceKey: deviceKeySchema,
    }),
    handle: ({ context, actor, body }) => changePassword(context, actor, body),
  }),
  defineRoute({
    operationId: 'exportAccountData',
    summary: "Download the caller's data as a ZIP archive of CSV and media files",
    method: 'get',
    path: '/me/export',
    access: ACCESS.anyMember,
    openApi: {
      responses: {
        200: {
          description: 'The archive',
          content: { 'application/zip': { schema: { type: 'string', format: 'binary' } } },
        },
      },
    },
    async handle({ context, actor, response }) {
      const archive = await createExportArchive(context, actor.id);
      await pipeline(archive, response.attachment('sorrel-data.zip'));
    },
  }),
  defineRoute({
    operationId: 'getExportAvailability',
    summary: 'Get the hourly limit of exportAccountData, and the seconds until the next allowed call',
    method: 'get',
    path: '/me/export/availability',
    access: ACCESS.anyMember,
    response: z.object({ maxExportsPerHour: z.int(), waitSeconds: z.int() }),
    handle: ({ context, actor }) => getExportAvailability(context, actor.id),
  }),
  defineRoute({
    operationId: 'deleteAccount',
    summary: "Delete the caller's account and data",
    method: 'post',
    path: '/me/deletion',
    access: ACCESS.signedIn,
    body: z.object({ password: currentPasswordSchema, shouldErasePosts: z.boolean() }),
    handle: ({ context, actor, body }) => deleteAccount(context, actor, body),
  }),
];
