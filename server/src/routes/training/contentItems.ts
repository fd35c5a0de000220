import { z } from 'zod';
import { createPageSchema, idSchema } from '../../schemas/common.js';
import {
  contentItemInputSchema,
  contentQuerySchema,
  libraryItemSchema,
  libraryShelfSchema,
  versionedContentItemSchema,
} from '../../schemas/training/content.js';
import { ACCESS, assertAccess } from '../../services/access.js';
import {
  getContentItem,
  listContentItems,
  listLibraryShelves,
  saveContentItem,
  setContentItemArchived,
} from '../../services/training/contentItems.js';
import { countMissingStarterItems, loadStarterLibrary } from '../../services/training/starterLibrary.js';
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
    operationId: 'listLibraryShelves',
    summary: 'List the newest items of each shelf of the Library',
    method: 'get',
    path: '/library-shelves',
    access: ACCESS.subscriberOrStaff,
    response: z.array(libraryShelfSchema),
    handle: ({ context }) => listLibraryShelves(context),
  }),
  defineRoute({
    operationId: 'countMissingStarterItems',
    summary: 'Count the starter workouts and breathwork sessions that the Library lacks',
    method: 'get',
    path: '/starter-library',
    access: ACCESS.lead,
    response: z.object({ missingCount: z.int() }),
    handle: ({ context }) => countMissingStarterItems(context),
  }),
  defineRoute({
    operationId: 'loadStarterLibrary',
    summary: 'Add the missing starter workouts, breathwork sessions and programs',
    method: 'post',
    path: '/starter-library',
    access: ACCESS.lead,
    response: z.object({ addedItemCount: z.int(), addedProgramCount: z.int() }),
    handle: ({ context }) => loadStarterLibrary(context),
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
