import { z } from 'zod';
import { idSchema, personSchema } from '../../schemas/common.js';
import { ACCESS } from '../../services/access.js';
import { blockMember, listBlockedMembers, unblockMember } from '../../services/community/blocks.js';
import { defineRoute } from '../defineRoute.js';

export const blockRoutes = [
  defineRoute({
    operationId: 'listBlockedMembers',
    summary: 'List the members whom the caller has blocked',
    method: 'get',
    path: '/forum/blocks',
    access: ACCESS.subscriber,
    response: z.array(personSchema),
    handle: ({ context, actor }) => listBlockedMembers(context, actor.id),
  }),
  defineRoute({
    operationId: 'setMemberBlock',
    summary: "Block or unblock a member. While blocked, neither sees the other's posts",
    method: 'put',
    path: '/forum/blocks/{userId}',
    access: ACCESS.subscriber,
    params: z.object({ userId: idSchema }),
    body: z.object({ isBlocked: z.boolean() }),
    handle: ({ context, actor, params, body }) =>
      (body.isBlocked ? blockMember : unblockMember)(context, actor.id, params.userId),
  }),
];
