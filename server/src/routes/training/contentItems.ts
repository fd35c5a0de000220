import { z } from 'zod';
import { createPageSchema, idSchema } from '../../schemas/common.js';
import {
  contentItemInputSchema,
  contentQuerySchema,
  libraryItemSchema,
  versionedContentItemSchema,
} from '../../schemas/training/content.js';
import { ACCESS, assertAccess } from '../../services/access.js';
import {
  getContentItem,
  listContentItems,
  saveContentItem,
  setContentItemArchived,
} from '../../services/training/contentItems.js';
import { defineRoute } from '../defineRoute.js';

const contentParamsSchema = z.object({ contentId: idSchema });

export const contentItemRoutes = [
  defineRoute({
    operationId: 'listContentItems',
    summary: 'Search the Library, newest first; only a lead lists archived items',
    method: 'get',
    path: '/content-items',
    access: ACCESS.subscriberOrStaff,
    query: contentQuerySchema,
    response: createPageSchema(libraryItemSchema),
    handle({ context, actor, query }) {
      if (query.status === 'archived') assertAccess(actor, ACCESS.lead);
      return listContentItems(context, query);
    },
  }),
  defineRoute({
    operationId: 'getContentItem',
    summary: 'Get a workout or mindfulness session',
    method: 'get',
    path: '/content-items/{contentId}',
    access: ACCESS.subscriberOrStaff,
    params: contentParamsSchema,
    response: versionedContentItemSchema,
    handle: ({ context, params }) => getContentItem(context, params.contentId),
  }),
  defineRoute({
    operationId: 'saveContentItem',
    summary: 'Create or edit a content item',
    method: 'put',
    path: '/content-items/{contentId}',
    access: ACCESS.lead,
    params: contentParamsSchema,
    body: contentItemInputSchema,
    response: versionedContentItemSchema,
    handle: ({ context, params, body }) => saveContentItem(context, params.contentId, body),
  }),
  defineRoute({
    operationId: 'setContentItemArchived',
    summary: 'Remove a content item from the Library, or restore it',
    method: 'put',
    path: '/content-items/{contentId}/archive',
    access: ACCESS.lead,
    params: contentParamsSchema,
    body: z.object({ isArchived: z.boolean() }),
    handle: ({ context, params, body }) => setContentItemArchived(context, params.contentId, body.isArchived),
  }),
];
