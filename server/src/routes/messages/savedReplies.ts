import { z } from 'zod';
import { idSchema } from '../../schemas/common.js';
import { savedReplyInputSchema, savedReplySchema } from '../../schemas/messages/savedReplies.js';
import { ACCESS } from '../../services/access.js';
import { deleteSavedReply, listSavedReplies, saveSavedReply } from '../../services/messages/savedReplies.js';
import { defineRoute } from '../defineRoute.js';

const savedReplyParamsSchema = z.object({ savedReplyId: idSchema });

export const savedReplyRoutes = [
  defineRoute({
    operationId: 'listSavedReplies',
    summary: "List the caller's saved replies by title",
    method: 'get',
    path: '/me/saved-replies',
    access: ACCESS.staff,
    response: z.array(savedReplySchema),
    handle: ({ context, actor }) => listSavedReplies(context, actor.id),
  }),
  defineRoute({
    operationId: 'saveSavedReply',
    summary: "Create a saved reply under a client UUID, or replace the caller's own",
    method: 'put',
    path: '/me/saved-replies/{savedReplyId}',
    access: ACCESS.staff,
    params: savedReplyParamsSchema,
    body: savedReplyInputSchema,
    response: savedReplySchema,
    handle: ({ context, actor, params, body }) =>
      saveSavedReply(context, actor.id, params.savedReplyId, body),
  }),
  defineRoute({
    operationId: 'deleteSavedReply',
    summary: "Delete one of the caller's saved replies",
    method: 'delete',
    path: '/me/saved-replies/{savedReplyId}',
    access: ACCESS.staff,
    params: savedReplyParamsSchema,
    handle: ({ context, actor, params }) => deleteSavedReply(context, actor.id, params.savedReplyId),
  }),
];
